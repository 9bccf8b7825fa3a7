import { act, fireEvent, screen } from 'expo-router/testing-library';
import { CACHE_CAP_BYTES } from '@/lib/cache-policy';
import { mediaCacheStore } from '@/store/use-media-cache';
import { fakeCatalogueCopy } from '../support/fake-services';
import {
  createNarrationBackend,
  disconnectBackend,
  getLastSound,
  relaunchPlayer,
  renderPlayer,
  SENTENCES,
  startPlayback,
  STATUS_INTERVAL_MS,
} from '../support/narration-fixture';
import { pressControl, settle } from '../support/render-app';

const CACHED_URI = expect.stringMatching(/^file:\/\/\/kept\//);
const STREAM_URI = expect.stringMatching(/^file:\/\/\/fixture\//);
const OFFLINE_MESSAGE = 'Narration unavailable offline';

const failSource = (services) => act(async () => getLastSound(services).report('failed'));

function createOfflineBackend() {
  const backend = createNarrationBackend();
  return { backend, reconnectBackend: disconnectBackend(backend) };
}

async function relaunchAfterFirstPlay(overrides = {}) {
  const firstLaunch = await renderPlayer();
  await startPlayback();
  return relaunchPlayer(firstLaunch, overrides);
}

describe('caching', () => {
  test('the first play streams before anything is cached', async () => {
    const services = await renderPlayer();
    await pressControl('Play narration');
    expect(getLastSound(services).uri).toEqual(STREAM_URI);
    expect(screen.queryByText(/Saved for offline/)).toBeNull();
    await settle(STATUS_INTERVAL_MS);
    expect(screen.getByText(/Saved for offline/)).toBeTruthy();
  });

  test('after one play, the audio and the transcript are available offline', async () => {
    const services = await relaunchAfterFirstPlay(createOfflineBackend().backend);
    await pressControl(SENTENCES.en[1]);
    expect(getLastSound(services)).toMatchObject({ uri: CACHED_URI, state: 'playing', positionS: 20 });
  });

  test('cached audio starts synchronously with the tap', async () => {
    const services = await relaunchAfterFirstPlay();
    fireEvent.press(screen.getByRole('button', { name: 'Play narration' }));
    expect(getLastSound(services).uri).toEqual(CACHED_URI);
  });

  test('a seek switches from the stream to the file cached since', async () => {
    const services = await renderPlayer();
    await startPlayback();
    disconnectBackend(services);
    await pressControl(SENTENCES.en[2]);
    expect(services.audio.sounds).toMatchObject([{ uri: CACHED_URI, state: 'playing', positionS: 40 }]);
  });

  test('a changed recording is fetched again', async () => {
    const backend = createNarrationBackend({ englishAudio: 'New audio' });
    const services = await relaunchAfterFirstPlay({ ...backend, catalogueCopy: fakeCatalogueCopy() });
    await startPlayback();
    expect(getLastSound(services).uri).toEqual(STREAM_URI);
    expect([...services.mediaFiles.kept.values()].map(String)).toContain('New audio');
  });

  test('a download that needs the whole cache does not evict the playing narration', async () => {
    const services = await renderPlayer();
    await startPlayback();
    services.download.mockResolvedValue({ body: { length: CACHE_CAP_BYTES }, type: '', sha256: '' });
    const { keep } = mediaCacheStore(services).getState();
    await expect(keep('media/kite-museum/narration.m4a')).rejects.toThrow('no room');
    expect(screen.getByText(/Saved for offline/)).toBeTruthy();
  });

  test('playback streams when the disk is full', async () => {
    const services = await renderPlayer();
    services.mediaFiles.write = () => Promise.reject(new Error('ENOSPC'));
    await startPlayback();
    await pressControl('Forward 10 seconds');
    expect(getLastSound(services)).toMatchObject({ uri: STREAM_URI, state: 'playing' });
    expect(screen.queryByText(/Saved for offline/)).toBeNull();
  });

  test('a failed download is retried at the next play', async () => {
    const services = await renderPlayer();
    await pressControl('Play narration');
    const reconnectBackend = disconnectBackend(services);
    await settle(STATUS_INTERVAL_MS);
    await pressControl('Pause narration');
    reconnectBackend();
    await startPlayback();
    expect(screen.getByText(/Saved for offline/)).toBeTruthy();
  });

  test('playback streams when the system has removed the cached file', async () => {
    const services = await relaunchAfterFirstPlay();
    services.mediaFiles.kept.clear();
    services.audio.outcome = (uri) => (uri.startsWith('file:///kept/') ? 'failed' : 'playing');
    await startPlayback();
    expect(getLastSound(services)).toMatchObject({ uri: STREAM_URI, state: 'playing' });
  });

  test('playback streams when the cached file cannot be decoded', async () => {
    const services = await relaunchAfterFirstPlay();
    await startPlayback();
    await failSource(services);
    expect(getLastSound(services)).toMatchObject({ uri: STREAM_URI, state: 'playing' });
  });
});

describe('signed URLs', () => {
  async function renderWithoutCaching() {
    const services = await renderPlayer();
    services.download.mockRejectedValue(new Error('Connection reset'));
    // The cache signs URLs too. Numbering them identifies the one that the player was given.
    let urlCount = 0;
    services.api.signedUrl.mockImplementation(async () => ({
      url: `https://guide.example/audio?signature=${++urlCount}`,
      expiresAt: '2027-01-01T00:00:00Z',
    }));
    return services;
  }

  test('an expired URL is replaced, and playback continues at the same position', async () => {
    const services = await renderWithoutCaching();
    await pressControl(SENTENCES.en[1]);
    await failSource(services);
    expect(getLastSound(services)).toMatchObject({
      uri: 'https://guide.example/audio?signature=2',
      state: 'playing',
      positionS: 20,
    });
  });

  test('a seek after a long pause gets a new URL', async () => {
    const services = await renderWithoutCaching();
    await startPlayback();
    await pressControl('Pause narration');
    const expiredUri = getLastSound(services).uri;
    await pressControl('Forward 10 seconds');
    await failSource(services);
    await pressControl('Play narration');
    expect(getLastSound(services)).toMatchObject({ state: 'playing', positionS: 10.25 });
    expect(getLastSound(services).uri).not.toBe(expiredUri);
  });

  test('a URL that is expired only by the device clock is used as it is', async () => {
    const services = await renderWithoutCaching();
    jest.setSystemTime(new Date('2040-01-01'));
    await startPlayback();
    expect(getLastSound(services)).toMatchObject({ uri: 'https://guide.example/audio?signature=1', state: 'playing' });
  });

  test('a URL is requested again only once', async () => {
    const services = await renderWithoutCaching();
    services.audio.outcome = () => 'failed';
    await pressControl('Play narration');
    await settle(5000);
    expect(services.api.signedUrl).toHaveBeenCalledTimes(2);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeTruthy();
  });

  test('a pause while the URL is being signed prevents playback', async () => {
    const services = await renderPlayer();
    services.api.signedUrl.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2000, { url: 'late' })),
    );
    await pressControl('Play narration');
    await pressControl('Pause narration');
    await settle(5000);
    expect(services.audio.sounds).toEqual([]);
  });
});

describe('with no connection and nothing cached', () => {
  test('the message is shown and announced', async () => {
    const { announce } = await renderPlayer(createOfflineBackend().backend);
    await pressControl('Play narration');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeTruthy();
    expect(announce.mock.calls).toEqual([[OFFLINE_MESSAGE]]);
  });

  test('Retry loads the audio and the transcript once the connection is back', async () => {
    const { backend, reconnectBackend } = createOfflineBackend();
    const services = await renderPlayer(backend);
    await pressControl('Play narration');
    reconnectBackend();
    await pressControl('Retry');
    await settle(STATUS_INTERVAL_MS);
    expect(getLastSound(services).state).toBe('playing');
    expect(screen.getByText(SENTENCES.en[0])).toBeTruthy();
  });

  test('Retry on the transcript loads it without playing', async () => {
    const { backend, reconnectBackend } = createOfflineBackend();
    const { audio } = await renderPlayer(backend);
    expect(screen.getByText('Transcript unavailable offline')).toBeTruthy();
    reconnectBackend();
    await pressControl('Retry');
    expect(screen.getByText(SENTENCES.en[0])).toBeTruthy();
    expect(audio.sounds).toEqual([]);
  });

  test('a stream that never starts times out', async () => {
    const { audio } = await renderPlayer();
    audio.outcome = () => 'waiting';
    await pressControl('Play narration');
    await settle(1000);
    expect(screen.getByLabelText('Loading…')).toBeTruthy();
    await settle(24_000);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeTruthy();
  });
});
