import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fakeDeviceVoice } from '../support/fake-media';
import { fakeStorage } from '../support/fake-services';
import {
  createNarrationBackend,
  disconnectBackend,
  getLastSound,
  relaunchPlayer,
  renderPlayer,
  SENTENCES,
} from '../support/narration-fixture';
import { pressControl, settle } from '../support/render-app';

const PLAY_LABEL = '해설 재생';
const PAUSE_LABEL = '해설 일시 정지';
const ENGLISH_AUDIO_NOTICE = /소리는 영어로 나옵니다/;

const renderInKorean = (overrides = {}) =>
  renderPlayer({
    storage: fakeStorage({ 'settings.language': '"ko"' }),
    deviceVoice: fakeDeviceVoice(true),
    ...overrides,
  });

const getSpokenTexts = ({ deviceVoice }) => deviceVoice.speak.mock.calls.map(([text]) => text);
const emitUtteranceEvent = ({ deviceVoice }, handlerName) =>
  act(async () => deviceVoice.speak.mock.lastCall[1][handlerName]());

async function startSpeaking() {
  const services = await renderInKorean();
  await pressControl(PLAY_LABEL);
  await emitUtteranceEvent(services, 'onStart');
  return services;
}

describe('with a Korean device voice', () => {
  test('the voice is labelled as synthetic', async () => {
    await renderInKorean();
    expect(screen.getByText('기기의 합성 음성')).toBeTruthy();
  });

  test('each sentence is spoken in order, and then playback ends', async () => {
    const services = await startSpeaking();
    for (let index = 0; index < SENTENCES.ko.length; index++) await emitUtteranceEvent(services, 'onDone');
    expect(getSpokenTexts(services)).toEqual(SENTENCES.ko);
    expect(services.audio.sounds).toEqual([]);
    expect(screen.getByRole('button', { name: PLAY_LABEL })).toBeTruthy();
  });

  test('the audio session is configured first, so that the silent switch does not mute the voice', async () => {
    const { audio, deviceVoice } = await startSpeaking();
    expect(audio.restoreSession.mock.invocationCallOrder[0]).toBeLessThan(
      deviceVoice.speak.mock.invocationCallOrder[0],
    );
  });

  test('the skip buttons move by one sentence', async () => {
    const services = await startSpeaking();
    await pressControl('다음 문장');
    await pressControl('이전 문장');
    expect(getSpokenTexts(services)).toEqual([SENTENCES.ko[0], SENTENCES.ko[1], SENTENCES.ko[0]]);
  });

  test('a forward step of the seek bar inside a long sentence moves to the next one', async () => {
    const services = await startSpeaking();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await settle();
    expect(getSpokenTexts(services).at(-1)).toBe(SENTENCES.ko[1]);
  });

  test('the highlight waits for a voice that is slower than the cue times', async () => {
    await startSpeaking();
    await settle(30_000);
    expect(screen.getByRole('button', { name: SENTENCES.ko[0], selected: true })).toBeTruthy();
  });

  test('a speed change applies to the current sentence', async () => {
    const { deviceVoice } = await startSpeaking();
    await pressControl(/1.25배속으로 바꾸기/);
    expect(deviceVoice.speak).toHaveBeenLastCalledWith(SENTENCES.ko[0], expect.objectContaining({ rate: 1.25 }));
  });

  // Which event follows `stop` differs between speech engines.
  test.each(['onStopped', 'onDone', 'onError'])(
    'after a pause and %s, play repeats the sentence',
    async (handlerName) => {
      const services = await startSpeaking();
      await pressControl(PAUSE_LABEL);
      expect(services.deviceVoice.stop).toHaveBeenCalledTimes(1);
      await emitUtteranceEvent(services, handlerName);
      await pressControl(PLAY_LABEL);
      expect(getSpokenTexts(services)).toEqual([SENTENCES.ko[0], SENTENCES.ko[0]]);
    },
  );

  test('after one play it works offline', async () => {
    const backend = createNarrationBackend();
    disconnectBackend(backend);
    const services = await relaunchPlayer(await startSpeaking(), { ...backend, deviceVoice: fakeDeviceVoice(true) });
    await pressControl(PLAY_LABEL);
    expect(getSpokenTexts(services)).toEqual([SENTENCES.ko[0]]);
  });

  test('a speech error falls back to the English audio', async () => {
    const services = await startSpeaking();
    await emitUtteranceEvent(services, 'onError');
    expect(getLastSound(services).uri).toContain('narration.en.');
    expect(screen.getByText(ENGLISH_AUDIO_NOTICE)).toBeTruthy();
  });

  test('a voice that never starts falls back to the English audio', async () => {
    const services = await renderInKorean();
    await pressControl(PLAY_LABEL);
    await settle(9000);
    expect(getLastSound(services).uri).toContain('narration.en.');
  });
});

test('a device with no Korean voice gets the Korean text and the English audio', async () => {
  const services = await renderInKorean({ deviceVoice: fakeDeviceVoice(false) });
  expect(screen.getByText(ENGLISH_AUDIO_NOTICE)).toBeTruthy();
  await pressControl(SENTENCES.ko[1]);
  expect(getLastSound(services)).toMatchObject({ uri: expect.stringContaining('narration.en.'), positionS: 20 });
});

test('a Korean recording replaces the device voice, and shows its credit', async () => {
  const services = await renderInKorean(createNarrationBackend({ hasKoreanRecording: true }));
  expect(screen.getByText('예시 박물관')).toBeTruthy();
  await pressControl(PLAY_LABEL);
  expect(getLastSound(services).uri).toContain('narration.ko.');
  expect(services.deviceVoice.speak).not.toHaveBeenCalled();
});
