import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { fakeStorage } from '../support/fake-services';
import { disconnectBackend, getLastSound, startPlayback } from '../support/narration-fixture';
import { pressControl, settle } from '../support/render-app';
import { CAPTIONS, docentDriver, panoramaDriver, renderMediaTab, startVideo } from '../support/video-fixture';

describe('the video cards', () => {
  test('label illustrated videos as such', async () => {
    await renderMediaTab();
    expect(screen.getByText('Illustrated view, not a recording')).toBeTruthy();
    expect(screen.getByText('Illustrated · Synthetic voice')).toBeTruthy();
  });

  test('credit imported media', async () => {
    const media = {
      'media/lantern-cape/360.mp4': { bytes: 1, credit: 'Example Studio, CC BY 4.0' },
      'media/lantern-cape/photo.webp': { bytes: 1, credit: 'Example Archive, CC0' },
    };
    await renderMediaTab({ media, siteFields: { video360: { illustrated: false } } });
    expect(screen.getByText('Video: Example Studio, CC BY 4.0')).toBeTruthy();
    expect(screen.getByText('Photo, cropped: Example Archive, CC0')).toBeTruthy();
    expect(screen.queryByText('Illustrated view, not a recording')).toBeNull();
  });

  test('offer both videos as text without loading either', async () => {
    const { api, loadPanoramaPage } = await renderMediaTab();
    await pressControl('Read a description');
    await pressControl('Read the video as text');
    expect(screen.getByText('North: the sea at 1.5 km.')).toBeTruthy();
    expect(screen.getByText(CAPTIONS.en.join(' '))).toBeTruthy();
    expect(api.signedUrl).not.toHaveBeenCalled();
    expect(loadPanoramaPage).not.toHaveBeenCalled();
  });

  test('are replaced by a notice when a site has no videos', async () => {
    await renderMediaTab({ siteFields: { video360Path: null, docentVideoPath: null } });
    expect(screen.getByText('This site has no videos yet.')).toBeTruthy();
  });
});

describe('the docent player', () => {
  const selectCaptions = async (name) => {
    fireEvent.press(screen.getByRole('radio', { name }));
    await settle();
  };

  test('shows the caption for the current position by default', async () => {
    await renderMediaTab();
    await startVideo(docentDriver);
    expect(screen.getByTestId('caption')).toHaveTextContent(CAPTIONS.en[0]);
    await docentDriver.emitPosition(25);
    expect(screen.getByTestId('caption')).toHaveTextContent(CAPTIONS.en[1]);
  });

  test('switches the captions to Korean and off', async () => {
    await renderMediaTab();
    await startVideo(docentDriver);
    await selectCaptions('한국어');
    expect(screen.getByTestId('caption')).toHaveTextContent(CAPTIONS.ko[0]);
    await selectCaptions('Off');
    expect(screen.queryByTestId('caption')).toBeNull();
  });

  test('scales the captions with the text size setting', async () => {
    async function getCaptionFontSize(textScale) {
      await renderMediaTab({ storage: fakeStorage({ 'settings.textScale': String(textScale) }) });
      await startVideo(docentDriver);
      return StyleSheet.flatten(screen.getByTestId('caption').props.style).fontSize;
    }
    const defaultFontSize = await getCaptionFontSize(1);
    screen.unmount();
    expect(await getCaptionFontSize(1.6)).toBe(Math.round(defaultFontSize * 1.6));
  });

  test('reloads failed captions on Retry', async () => {
    const reconnect = disconnectBackend(await renderMediaTab());
    await pressControl('Docent video');
    expect(screen.getByText('Captions unavailable offline')).toBeTruthy();
    reconnect();
    await pressControl('Retry');
    expect(screen.getByRole('button', { name: CAPTIONS.en[0] })).toBeTruthy();
  });

  test('plays from a sentence of the transcript', async () => {
    await renderMediaTab();
    await startVideo(docentDriver);
    await pressControl('Pause video');
    await pressControl(CAPTIONS.en[1]);
    expect(docentDriver.getPlayer()).toMatchObject({ currentTime: 20, playing: true });
  });

  test('restarts when played after the end', async () => {
    await renderMediaTab();
    await startVideo(docentDriver);
    docentDriver.getPlayer().currentTime = 40;
    await docentDriver.emitEvent('playToEnd');
    await pressControl('Play video');
    expect(docentDriver.getPlayer()).toMatchObject({ currentTime: 0, playing: true });
  });

  test('keeps its player and captions in full screen', async () => {
    await renderMediaTab();
    await startVideo(docentDriver);
    const player = docentDriver.getPlayer();
    await pressControl('Full screen');
    expect(docentDriver.getPlayer()).toBe(player);
    expect(screen.getByTestId('caption')).toHaveTextContent(CAPTIONS.en[0]);
  });

  test('exits full screen without closing on the system Back action', async () => {
    const exitFullScreen = jest.fn();
    await renderMediaTab({ enterFullScreen: () => exitFullScreen });
    await startVideo(docentDriver);
    await pressControl('Full screen');
    fireEvent(screen.getByRole('button', { name: 'Exit full screen' }), 'requestClose');
    expect(exitFullScreen).toHaveBeenCalledTimes(1);
    expect(docentDriver.isPlaying()).toBe(true);
  });

  test('releases its player on closing, and does not call it when the narration starts', async () => {
    const services = await renderMediaTab();
    await startVideo(docentDriver);
    const player = docentDriver.getPlayer();
    await pressControl('Close');
    expect(player.released).toBe(true);
    await startPlayback();
    expect(getLastSound(services).state).toBe('playing');
  });
});

describe('the 360° player', () => {
  async function toggleGyroscope() {
    fireEvent.press(screen.getByRole('switch', { name: 'Gyroscope' }));
    await settle();
  }

  test('lets its page navigate nowhere', async () => {
    await renderMediaTab();
    await startVideo(panoramaDriver);
    const { source, originWhitelist, onShouldStartLoadWithRequest } = panoramaDriver.getWebViewProps();
    const urls = [
      source.baseUrl,
      'https://guide.example/',
      'tel:0640007911',
      'file:///fixture/page.html',
      'data:text/html,',
    ];
    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
    // react-native-webview would pass any URL outside the whitelist to the system browser.
    expect(originWhitelist).toEqual(['*']);
  });

  test('sends the URL once when the page is ready before it', async () => {
    const { api } = await renderMediaTab();
    const signedUrl = { url: 'https://guide.example/late.mp4', expiresAt: '2100-01-01T00:00:00Z' };
    api.signedUrl.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, signedUrl)));
    await pressControl(panoramaDriver.label);
    await panoramaDriver.emitEvent({ type: 'ready' });
    await settle(1000);
    expect(panoramaDriver.getCommands('load')).toMatchObject([{ url: signedUrl.url }]);
  });

  test('ignores malformed messages from the page', async () => {
    await renderMediaTab();
    await pressControl(panoramaDriver.label);
    for (const event of [null, 'loaded', { type: 'unknown' }, { type: 'status' }])
      await panoramaDriver.emitEvent(event);
    expect(screen.getByLabelText('Video position')).toBeDisabled();
  });

  test('reloads when the system terminates the WebView process', async () => {
    await renderMediaTab();
    await startVideo(panoramaDriver);
    const { onContentProcessDidTerminate, onRenderProcessGone } = panoramaDriver.getWebViewProps();
    act(Platform.OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone);
    await settle();
    await panoramaDriver.emitLoaded();
    expect(panoramaDriver.getUrl()).toMatch(/signature=2$/);
  });

  test('does not blame the connection when WebGL is unavailable', async () => {
    await renderMediaTab();
    await pressControl(panoramaDriver.label);
    await panoramaDriver.emitEvent({ type: 'unsupported' });
    expect(screen.getByText('This device cannot draw 360° video')).toBeTruthy();
  });

  test('starts paused when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderMediaTab();
    await startVideo(panoramaDriver);
    expect(panoramaDriver.getCommands('load', 'play')).toMatchObject([{ type: 'load', reduceMotion: true }]);
  });

  test.each([
    { illustrated: true, expectedCount: 1 },
    { illustrated: false, expectedCount: 0 },
  ])(
    'names the compass direction only for an illustrated video ($illustrated)',
    async ({ illustrated, expectedCount }) => {
      await renderMediaTab({ siteFields: { video360: { illustrated } } });
      await startVideo(panoramaDriver);
      await panoramaDriver.emitEvent({ type: 'bearing', bearing: 90 });
      expect(screen.queryAllByText('Facing east')).toHaveLength(expectedCount);
    },
  );

  test('follows the relative rotation of the device across north', async () => {
    const { gyroscope } = await renderMediaTab();
    await startVideo(panoramaDriver);
    await toggleGyroscope();
    gyroscope.turnTo(350, -30);
    gyroscope.turnTo(10, -25);
    expect(panoramaDriver.getCommands('move')).toEqual([{ type: 'move', delta: { yaw: 20, pitch: 5 } }]);
  });

  test.each([
    ['switching off', toggleGyroscope],
    ['closing', () => pressControl('Close')],
  ])('stops the gyroscope on %s', async (_name, stop) => {
    const { gyroscope } = await renderMediaTab();
    await startVideo(panoramaDriver);
    await toggleGyroscope();
    expect(gyroscope.watchers.size).toBe(1);
    await stop();
    expect(gyroscope.watchers.size).toBe(0);
  });

  test('turns the switch off with a reason when the device has no gyroscope', async () => {
    const { gyroscope } = await renderMediaTab();
    gyroscope.watch = (_onDirection, onUnavailable) => onUnavailable();
    await startVideo(panoramaDriver);
    await toggleGyroscope();
    expect(screen.getByRole('switch', { name: 'Gyroscope', checked: false })).toHaveTextContent(/reports no movement/);
  });
});
