import { act, screen } from 'expo-router/testing-library';
import { writeVtt } from '@/lib/transcript';
import { fakeDownload } from './fake-media';
import { fakeApi } from './fake-services';
import { fixtureCatalogue } from './fixture-catalogue';
import { pressControl, renderApp, settle } from './render-app';

/** Each cue lasts 20 s. */
export const CAPTIONS = {
  en: ['This is Lantern Cape.', 'It has a rest area.'],
  ko: ['등불곶입니다.', '쉼터가 있습니다.'],
};
export const URL_LIFETIME_MS = 60_000;

/** Opens the Media tab of Lantern Cape, whose videos are illustrated unless `siteFields` overrides that. */
export async function renderMediaTab({ siteFields = {}, media = {}, ...serviceOverrides } = {}) {
  const captions = { en: 'media/lantern-cape/docent.en.vtt', ko: 'media/lantern-cape/docent.ko.vtt' };
  const createVtt = (texts) =>
    writeVtt(texts.map((text, index) => ({ text, startS: index * 20, endS: (index + 1) * 20 })));
  const download = fakeDownload({ [captions.en]: createVtt(CAPTIONS.en), [captions.ko]: createVtt(CAPTIONS.ko) });

  const catalogue = fixtureCatalogue({ media });
  Object.assign(catalogue.sites[0], {
    video360: { illustrated: true, description: 'North: the sea at 1.5 km. South: a lantern.' },
    docentVideo: { illustrated: true, captions },
    ...siteFields,
  });
  const api = fakeApi(catalogue);
  api.signedUrl.mockImplementation(async (path) => ({
    url: `https://guide.example/${path}?signature=${api.signedUrl.mock.calls.length}`,
    expiresAt: new Date(Date.now() + URL_LIFETIME_MS).toISOString(),
  }));

  const { services } = await renderApp('/site/lantern-cape?tab=media', { api, download, ...serviceOverrides });
  return services;
}

/** Drives the docent player in place of expo-video. */
export const docentDriver = {
  label: 'Docent video',
  getPlayer: () => screen.UNSAFE_getByType('VideoView').props.player,
  getUrl: () => docentDriver.getPlayer().source,
  getSeekPosition: () => docentDriver.getPlayer().currentTime,
  isPlaying: () => docentDriver.getPlayer().playing,
  async emitEvent(name, event?) {
    act(() => docentDriver.getPlayer().emit(name, event));
    await settle();
  },
  emitLoaded: () => docentDriver.emitEvent('statusChange', { status: 'readyToPlay' }),
  emitError: () => docentDriver.emitEvent('statusChange', { status: 'error' }),
  emitBuffering: () => docentDriver.emitEvent('statusChange', { status: 'loading' }),
  emitPosition: (currentTime) => docentDriver.emitEvent('timeUpdate', { currentTime }),
};

/** Drives the 360° player in place of the page in its WebView. */
export const panoramaDriver = {
  label: 'Look around in 360°',
  getWebViewProps: () => screen.UNSAFE_getByType('WebView').props,
  getCommands: (...types) =>
    panoramaDriver
      .getWebViewProps()
      .postMessage.mock.calls.map(([message]) => JSON.parse(message))
      .filter(({ type }) => types.includes(type)),
  getUrl: () => panoramaDriver.getCommands('load').at(-1).url,
  getSeekPosition: () => panoramaDriver.getCommands('seek').at(-1).positionS,
  isPlaying: () => panoramaDriver.getCommands('play', 'pause').at(-1)?.type === 'play',
  async emitEvent(event) {
    act(() => panoramaDriver.getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
    await settle();
  },
  async emitLoaded() {
    await panoramaDriver.emitEvent({ type: 'ready' });
    await panoramaDriver.emitEvent({ type: 'loaded', durationS: 40 });
  },
  emitError: () => panoramaDriver.emitEvent({ type: 'error' }),
  emitBuffering: () => panoramaDriver.emitEvent({ type: 'status', isPlaying: true, isBuffering: true, positionS: 0 }),
  emitPosition: (positionS) =>
    panoramaDriver.emitEvent({ type: 'status', isPlaying: true, isBuffering: false, positionS }),
};

export async function startVideo(driver) {
  await pressControl(driver.label);
  await driver.emitLoaded();
}
