import { act, screen } from 'expo-router/testing-library';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeechService } from '@/services/speech';
import { setAppState } from '../support/app-state';
import { fakeStorage } from '../support/fake-services';
import { pressControl, renderApp, settle } from '../support/render-app';

const MICROPHONE = 'Search by voice';
const GRANTED = { status: 'granted', canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
const DENIED = { status: 'denied', canAskAgain: false };

const queryMicrophone = () => screen.queryByRole('button', { name: MICROPHONE });
const getQuery = () => screen.getByRole('searchbox').props.value;
const emitEvent = (name, payload?) => act(async () => recogniser.emit(name, payload));
const emitTranscript = (transcript) => emitEvent('result', { results: [{ transcript }] });

async function emitFailure(error) {
  await emitEvent('error', { error });
  await emitEvent('end');
}

async function renderSearch({ url = '/explore', permission = GRANTED, ...overrides } = {}) {
  recogniser.getPermissionsAsync.mockResolvedValue(permission);
  const { services } = await renderApp(url, { speech: createSpeechService(), ...overrides });
  return services;
}

async function startListening(options?) {
  const services = await renderSearch(options);
  await pressControl(MICROPHONE);
  return services;
}

beforeEach(() => {
  jest.clearAllMocks();
  recogniser.listeners.clear();
});

test.each(['/', '/explore'])('on %s the final transcript fills the field without its punctuation', async (url) => {
  await startListening({ url });
  await emitTranscript('Driftwood Beach.');
  await emitEvent('end');
  expect(getQuery()).toBe('Driftwood Beach');
  expect(screen.queryByText('Listening…')).toBeNull();
});

test("the recogniser gets the app's language and the site names", async () => {
  await renderSearch({ storage: fakeStorage({ 'settings.language': '"ko"' }) });
  await pressControl('음성으로 검색');
  expect(recogniser.start.mock.calls).toMatchObject([
    [{ lang: 'ko-KR', interimResults: true, contextualStrings: ['Lantern Cape', 'Driftwood Beach', 'Kite Museum'] }],
  ]);
});

test('partial words show while listening', async () => {
  await startListening();
  await emitTranscript('Drift');
  expect(screen.getByText('Listening…')).toBeTruthy();
  expect(screen.getByText('Drift')).toBeTruthy();
});

test('listening stops at 8 s', async () => {
  await startListening();
  await settle(7999);
  expect(recogniser.stop).not.toHaveBeenCalled();
  await settle(1);
  expect(recogniser.stop).toHaveBeenCalledTimes(1);
});

test('a recogniser that never ends is aborted, and its partial transcript is used', async () => {
  await startListening();
  await emitTranscript('Kite');
  await settle(10_000);
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  expect(getQuery()).toBe('Kite');
});

test.each([
  ['Cancel', () => pressControl('Cancel')],
  ['leaving the app', () => setAppState('background').then(() => setAppState('active'))],
])('%s aborts recognition and leaves the query unchanged', async (_, interrupt) => {
  await startListening();
  await emitTranscript('Kite');
  await interrupt();
  await emitFailure('aborted');
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  expect(getQuery()).toBe('');
});

test.each([
  ['no-speech', 'Nothing was heard'],
  ['network', 'Voice search needs a connection'],
  ['service-not-allowed', 'Speech recognition is not available'],
  ['audio-capture', 'The microphone could not be used'],
])('the error %s is shown and announced as "%s"', async (error, expectedMessage) => {
  const { announce } = await startListening();
  await emitFailure(error);
  expect(screen.getByRole('heading', { name: expectedMessage })).toBeTruthy();
  expect(announce).toHaveBeenCalledWith(expectedMessage);
});

test('a not-allowed error without an end event ends the session', async () => {
  await startListening();
  await emitEvent('error', { error: 'not-allowed' });
  expect(screen.getByText('The microphone is off')).toBeTruthy();
});

test('a negative availability check is final on Android, and ignored on iOS, where it tests another locale', async () => {
  recogniser.isRecognitionAvailable.mockReturnValue(false);
  await startListening();
  recogniser.isRecognitionAvailable.mockReturnValue(true);
  expect(screen.getByText(Platform.OS === 'ios' ? 'Listening…' : 'Speech recognition is not available')).toBeTruthy();
});

test('Try again starts a new session', async () => {
  await startListening();
  await emitFailure('no-speech');
  await pressControl('Try again');
  expect(recogniser.start).toHaveBeenCalledTimes(2);
});

describe('permission', () => {
  test('granting the first request starts listening', async () => {
    recogniser.requestPermissionsAsync.mockResolvedValueOnce(GRANTED);
    await startListening({ permission: UNDETERMINED });
    expect(recogniser.start).toHaveBeenCalledTimes(1);
  });

  test('denying the first request hides the button', async () => {
    recogniser.requestPermissionsAsync.mockResolvedValueOnce(DENIED);
    await startListening({ permission: UNDETERMINED });
    expect(queryMicrophone()).toBeNull();
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('granting it later in the system settings brings the button back', async () => {
    await renderSearch({ permission: DENIED });
    expect(queryMicrophone()).toBeNull();
    await setAppState('background');
    recogniser.getPermissionsAsync.mockResolvedValue(GRANTED);
    await setAppState('active');
    expect(queryMicrophone()).not.toBeNull();
  });
});

describe('narration', () => {
  test('pauses when listening starts', async () => {
    const { audio } = await renderSearch({ url: '/site/lantern-cape?tab=media' });
    await pressControl('Play narration');
    await pressControl('Back');
    expect(audio.sounds).toMatchObject([{ state: 'playing' }]);
    await pressControl(MICROPHONE);
    expect(audio.sounds).toMatchObject([{ state: 'paused' }]);
  });

  test.each([
    ['a result', () => emitTranscript('Kite')],
    ['an error', () => emitEvent('error', { error: 'network' })],
    ['Cancel', () => pressControl('Cancel')],
  ])('has its audio session restored after %s, once the microphone is released', async (_, finishSession) => {
    const { audio } = await startListening();
    await finishSession();
    expect(audio.restoreSession).not.toHaveBeenCalled();
    await emitEvent('end');
    expect(audio.restoreSession).toHaveBeenCalledTimes(1);
  });
});
