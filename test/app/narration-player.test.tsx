import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { TAB_ROLE } from '@/components/ui/access-props';
import { soundFocusStore } from '@/store/use-sound-focus';
import { fakeCatalogueCopy, fakeStorage } from '../support/fake-services';
import {
  createNarrationBackend,
  getLastSound,
  relaunchPlayer,
  renderPlayer,
  SENTENCES,
  startPlayback,
} from '../support/narration-fixture';
import { pressControl, settle } from '../support/render-app';

const getSeekBar = () => screen.getByRole('adjustable', { name: 'Narration position' });
const adjustSeekBar = (actionName) => fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName } });
const queryMiniPlayer = () => screen.queryByRole('button', { name: 'Open the narration of Lantern Cape' });

async function navigateTo(url) {
  act(() => router.push(url));
  await settle();
}

describe('player', () => {
  test('acceptance 7: a site without narration has no player', async () => {
    await renderPlayer({}, 'driftwood-beach');
    expect(screen.getByRole(TAB_ROLE, { name: 'Media', selected: true })).toBeTruthy();
    expect(screen.queryByText('Docent narration')).toBeNull();
  });

  test('does not play until asked', async () => {
    const { audio } = await renderPlayer();
    await settle(5000);
    expect(audio.sounds).toEqual([]);
  });

  test('labels a synthetic voice', async () => {
    await renderPlayer();
    expect(screen.getByText('Synthetic voice')).toBeTruthy();
  });

  test('shows elapsed and total time', async () => {
    await renderPlayer();
    await startPlayback();
    await settle(7000);
    expect(screen.getByText('0:07', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.getByText('1:00', { includeHiddenElements: true })).toBeTruthy();
  });

  test('takes the duration from the file when the catalogue has only a narrationPath', async () => {
    await renderPlayer({}, 'kite-museum');
    await startPlayback();
    expect(getSeekBar()).toHaveAccessibilityValue({ text: /of 1 minute 0 seconds$/ });
  });

  test('skips by 10 seconds, and not past the start', async () => {
    const services = await renderPlayer();
    await pressControl('Play narration');
    await pressControl('Forward 10 seconds');
    expect(getLastSound(services).positionS).toBe(10);
    await pressControl('Back 10 seconds');
    await pressControl('Back 10 seconds');
    expect(getLastSound(services).positionS).toBe(0);
  });

  test('passes the site name and picture to the lock screen', async () => {
    const services = await renderPlayer();
    await startPlayback();
    expect(getLastSound(services).nowPlaying).toEqual({
      title: 'Lantern Cape',
      artist: 'Jeongnang',
      artworkUrl: expect.stringContaining('lantern-cape/photo.webp'),
    });
  });

  test('reflects a pause from the lock screen', async () => {
    const services = await renderPlayer();
    await startPlayback();
    act(() => getLastSound(services).report('paused'));
    expect(screen.getByRole('button', { name: 'Play narration' })).toBeTruthy();
  });
});

describe('speed', () => {
  test('one tap switches between 1× and 1.25×', async () => {
    const services = await renderPlayer();
    await startPlayback();
    await pressControl('Speed 1×. Switch to 1.25×');
    expect(getLastSound(services).rate).toBe(1.25);
    await pressControl('Speed 1.25×. Switch to 1×');
    expect(getLastSound(services).rate).toBe(1);
  });

  test.each([0.75, 1.5, 2])('%s× is one step further', async (speed) => {
    const services = await renderPlayer();
    await startPlayback();
    await pressControl('More speeds');
    fireEvent.press(screen.getByRole('radio', { name: `${speed}×` }));
    expect(getLastSound(services).rate).toBe(speed);
  });

  test('choosing 1.25× while paused stays paused', async () => {
    const services = await renderPlayer();
    await startPlayback();
    await pressControl('Pause narration');
    await pressControl(/Switch to 1.25×/);
    await settle(1000);
    expect(getLastSound(services)).toMatchObject({ state: 'paused', rate: 1.25 });
  });

  test('persists across launches', async () => {
    const firstLaunch = await renderPlayer();
    await pressControl(/Switch to 1.25×/);
    const services = await relaunchPlayer(firstLaunch);
    await startPlayback();
    expect(getLastSound(services).rate).toBe(1.25);
  });
});

describe('seek bar', () => {
  test('a screen reader moves the audio from 0:30 to 0:40 without touch events', async () => {
    const services = await renderPlayer();
    await pressControl(SENTENCES.en[1]);
    await pressControl('Forward 10 seconds');
    adjustSeekBar('increment');
    expect(getLastSound(services).positionS).toBe(40);
    expect(getSeekBar()).toHaveAccessibilityValue({ text: '40 seconds of 1 minute 0 seconds' });
  });

  test('a drag seeks only on release', async () => {
    const services = await renderPlayer();
    await pressControl('Play narration');
    const getSliderProps = () => screen.UNSAFE_getByType('Slider').props;
    act(() => getSliderProps().onSlidingStart(0));
    act(() => getSliderProps().onValueChange(45));
    expect(getLastSound(services).positionS).toBe(0);
    act(() => getSliderProps().onSlidingComplete(45));
    expect(getLastSound(services).positionS).toBe(45);
  });

  test('the advancing time is not announced', async () => {
    const { announce } = await renderPlayer();
    await startPlayback();
    for (let second = 0; second < 5; second++) await settle(1000);
    // TalkBack announces every value change. VoiceOver reads the value only on focus.
    const expectedValue = Platform.OS === 'android' ? /^0 seconds/ : /^5 seconds/;
    expect(getSeekBar()).toHaveAccessibilityValue({ text: expectedValue });
    expect(screen.queryByText('0:05')).toBeNull();
    expect(announce).not.toHaveBeenCalled();
  });
});

describe('resuming', () => {
  test('continues from the paused position after a relaunch', async () => {
    const firstLaunch = await renderPlayer();
    await pressControl('Play narration');
    await settle(8000);
    await pressControl('Pause narration');
    const services = await relaunchPlayer(firstLaunch);
    await pressControl('Play narration');
    expect(getLastSound(services).positionS).toBe(8);
  });

  test('replays at most 3 seconds after the app is killed during playback', async () => {
    const firstLaunch = await renderPlayer();
    await pressControl('Play narration');
    await settle(20_000);
    const services = await relaunchPlayer(firstLaunch);
    await pressControl('Play narration');
    expect(getLastSound(services).positionS).toBe(18);
  });

  test('starts from 0 after the narration has ended', async () => {
    const services = await renderPlayer();
    await pressControl(SENTENCES.en[2]);
    await settle(21_000);
    await pressControl('Play narration');
    expect(services.audio.sounds).toMatchObject([{ state: 'closed' }, { positionS: 0 }]);
  });

  test('starts from 0 when the recording has changed', async () => {
    const firstLaunch = await renderPlayer();
    await pressControl(SENTENCES.en[1]);
    const backend = createNarrationBackend({ englishAudio: 'New audio' });
    const services = await relaunchPlayer(firstLaunch, { ...backend, catalogueCopy: fakeCatalogueCopy() });
    await pressControl('Play narration');
    expect(getLastSound(services).positionS).toBe(0);
  });

  test('falls back to the defaults when stored values are corrupt', async () => {
    const storage = fakeStorage({ 'narration.speed': '9', 'narration.bookmarks': '{"lantern-cape":' });
    const services = await renderPlayer({ storage });
    await pressControl('Play narration');
    expect(getLastSound(services)).toMatchObject({ rate: 1, positionS: 0 });
  });
});

describe('transcript', () => {
  test('is readable without playing', async () => {
    await renderPlayer();
    for (const sentence of SENTENCES.en) expect(screen.getByText(sentence)).toBeTruthy();
  });

  test('plays from the sentence that is tapped', async () => {
    const services = await renderPlayer();
    await pressControl(SENTENCES.en[2]);
    expect(getLastSound(services)).toMatchObject({ state: 'playing', positionS: 40 });
  });

  test('highlights the sentence being spoken', async () => {
    await renderPlayer();
    await startPlayback();
    expect(screen.getByRole('button', { name: SENTENCES.en[0], selected: true })).toBeTruthy();
    await settle(20_000);
    expect(screen.getByRole('button', { name: SENTENCES.en[1], selected: true })).toBeTruthy();
  });
});

describe('mini-player', () => {
  test('appears only once the full player is off screen', async () => {
    const services = await renderPlayer();
    await startPlayback();
    expect(queryMiniPlayer()).toBeNull();
    await navigateTo('/explore');
    expect(queryMiniPlayer()).toBeTruthy();
    expect(getLastSound(services).state).toBe('playing');
  });

  test('opens the full player', async () => {
    await renderPlayer();
    await startPlayback();
    await navigateTo('/explore');
    await pressControl('Open the narration of Lantern Cape');
    expect(screen).toHavePathnameWithParams('/site/lantern-cape?tab=media');
  });

  test('Close stops playback and removes it', async () => {
    const services = await renderPlayer();
    await startPlayback();
    await navigateTo('/explore');
    await pressControl('Close narration');
    expect(getLastSound(services).state).toBe('closed');
    expect(queryMiniPlayer()).toBeNull();
  });
});

describe('sound focus', () => {
  test('a second narration closes the first', async () => {
    const { audio } = await renderPlayer();
    await startPlayback();
    await navigateTo('/site/kite-museum?tab=media');
    await startPlayback();
    expect(audio.sounds).toMatchObject([{ state: 'closed' }, { state: 'playing' }]);
  });

  test('the narration pauses when a video or the microphone takes the focus', async () => {
    const services = await renderPlayer();
    await startPlayback();
    act(() => void soundFocusStore(services).getState().take(jest.fn()));
    expect(getLastSound(services).state).toBe('paused');
  });

  test('resuming from the lock screen stops the holder of the focus', async () => {
    const services = await renderPlayer();
    await startPlayback();
    const stopVideo = jest.fn();
    act(() => void soundFocusStore(services).getState().take(stopVideo));
    await act(async () => getLastSound(services).report('playing'));
    expect(stopVideo).toHaveBeenCalledTimes(1);
  });
});
