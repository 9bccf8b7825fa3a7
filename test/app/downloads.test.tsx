import { fireEvent, screen } from 'expo-router/testing-library';
import { Image } from 'expo-image';
import { CACHE_CAP_BYTES } from '@/lib/cache-policy';
import { fakeDownload } from '../support/fake-media';
import { fakeApi, fakeStorage } from '../support/fake-services';
import { inventSite } from '../support/fixture-catalogue';
import { pressControl, settle } from '../support/render-app';
import { CAPE, createTripCatalogue, renderTrip } from '../support/saved-trip';

const countReadySites = () => screen.queryAllByText('Ready offline').length;

/** Serves every file, except that `handleRequest` answers the first request for the narration. */
function interceptNarrationOnce(handleRequest) {
  const serveFile = fakeDownload();
  const serveNarration = jest.fn(serveFile).mockImplementationOnce(handleRequest);
  return jest.fn((url, options) => (url.endsWith('.m4a') ? serveNarration(url, options) : serveFile(url, options)));
}

const stallUntilAborted = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

async function startDownload(overrides = {}) {
  const app = await renderTrip('/saved', overrides);
  await pressControl(/^Download for offline/);
  return app;
}

const startStalledDownload = () => startDownload({ download: interceptNarrationOnce(stallUntilAborted) });

async function clearCache() {
  await pressControl('Settings');
  await pressControl('Clear cache');
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Clear cache' });
  fireEvent.press(confirmButton);
  await settle();
}

describe('Download for offline', () => {
  test('shows the size before it fetches anything', async () => {
    const { services } = await renderTrip('/saved');
    expect(screen.getByRole('button', { name: /^Download for offline, 500 kB/ })).toBeTruthy();
    expect(services.download).not.toHaveBeenCalled();
  });

  test('shows a file count when the catalogue has no sizes', async () => {
    await renderTrip('/saved', { api: fakeApi(createTripCatalogue({ media: undefined })) });
    expect(screen.getByRole('button', { name: /^Download for offline, 5 files/ })).toBeTruthy();
  });

  test('is not offered when the files exceed the cache cap', async () => {
    const catalogue = createTripCatalogue();
    catalogue.media[CAPE.narrationPath].bytes = CACHE_CAP_BYTES;
    await renderTrip('/saved', { api: fakeApi(catalogue) });
    expect(screen.getByText('Too much to keep offline')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /offline/ })).toBeNull();
  });

  test('shows its progress and marks only the complete sites', async () => {
    await startStalledDownload();
    expect(screen.getByRole('progressbar', { name: 'Download progress' })).toHaveAccessibilityValue({ now: 20 });
    expect(countReadySites()).toBe(2);
  });

  test('aborts the open request when cancelled', async () => {
    const { services } = await startStalledDownload();
    await pressControl('Cancel download');
    const [, { signal }] = services.download.mock.calls.find(([url]) => url.endsWith('.m4a'));
    expect(signal.aborted).toBe(true);
  });

  test('fetches only the missing files when resumed', async () => {
    const { services } = await startStalledDownload();
    await pressControl('Cancel download');
    services.download.mockClear();
    await pressControl('Resume download, 400 kB left');
    expect(services.download).toHaveBeenCalledTimes(1);
    expect(countReadySites()).toBe(3);
  });

  test('can be resumed after a network failure', async () => {
    await startDownload({
      download: interceptNarrationOnce(() => Promise.reject(new Error('Network request failed'))),
    });
    await pressControl(/^Resume download, Stopped with 400 kB left/);
    expect(screen.getByText('Your saved sites work offline')).toBeTruthy();
  });

  test('offers only the remainder after a relaunch', async () => {
    const { services, view } = await startStalledDownload();
    view.unmount();
    await renderTrip('/saved', { mediaFiles: services.mediaFiles });
    expect(screen.getByRole('button', { name: /^Download for offline, 400 kB/ })).toBeTruthy();
  });

  test('makes the rows load their pictures from the device', async () => {
    await startDownload();
    const sources = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
    expect(sources).toEqual(Array(3).fill(expect.stringContaining('file:///kept/')));
  });
});

describe('Download the whole island', () => {
  test('caches sites that are not saved', async () => {
    await renderTrip('/settings', { storage: fakeStorage() });
    await pressControl(/^Download the whole island, 500 kB/);
    expect(screen.getByText('The whole island works offline')).toBeTruthy();
    expect(screen.getByText('500 kB of 300 MB')).toBeTruthy();
  });

  test('stops early when every request fails', async () => {
    const sites = Array.from({ length: 100 }, (_, index) => inventSite(`site-${index}`));
    const download = jest.fn().mockRejectedValue(new Error('Network request failed'));
    await renderTrip('/settings', { api: fakeApi(createTripCatalogue({ sites })), download });
    await pressControl(/^Download the whole island/);
    expect(screen.getByText(/^Stopped with 100 files left/)).toBeTruthy();
    expect(download.mock.calls.length).toBeLessThan(20);
  });
});

describe('Clear cache', () => {
  test('empties the media cache and the image library’s cache', async () => {
    const { services } = await startDownload();
    await clearCache();
    expect(await services.mediaFiles.names()).toEqual([]);
    expect(services.clearShownPictures).toHaveBeenCalled();
  });

  test('keeps the downloads when its confirmation is cancelled', async () => {
    await startDownload();
    await pressControl('Settings');
    await pressControl('Clear cache');
    await pressControl('Cancel');
    expect(screen.getByText('500 kB of 300 MB')).toBeTruthy();
  });

  test('resets a download that is running', async () => {
    await startStalledDownload();
    await clearCache();
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /^Download for offline, 500 kB/ })).toBeTruthy();
  });

  test('reports a file that cannot be deleted', async () => {
    const { services } = await startDownload();
    jest.spyOn(services.mediaFiles, 'remove').mockRejectedValue(new Error('Permission denied'));
    await clearCache();
    expect(screen.getByText(/could not be cleared/)).toBeTruthy();
  });
});
