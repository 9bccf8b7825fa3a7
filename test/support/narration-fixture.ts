import { screen } from 'expo-router/testing-library';
import { writeVtt } from '@/lib/transcript';
import { fakeDownload, hashedPath } from './fake-media';
import { fakeApi } from './fake-services';
import { fixtureCatalogue } from './fixture-catalogue';
import { pressControl, renderApp, settle } from './render-app';

/** Each sentence lasts 20 s. */
export const SENTENCES = {
  en: ['The cape faces east.', 'A lantern stands on top.', 'The path is level.'],
  ko: ['곶은 동쪽을 향합니다.', '꼭대기에 등불이 있습니다.', '길은 평평합니다.'],
};
/** The interval at which `fakeAudio` reports its status. */
export const STATUS_INTERVAL_MS = 250;

/** A backend where Lantern Cape has a full narration, and Kite Museum only a `narrationPath`. */
export function createNarrationBackend({ englishAudio = 'English audio', hasKoreanRecording = false } = {}) {
  const bodies = {};
  const media = {};
  function addFile(name, body, credit?) {
    const path = hashedPath(`media/lantern-cape/${name}`, body);
    bodies[path] = body;
    media[path] = { bytes: Buffer.byteLength(body), credit };
    return path;
  }
  function addTranscript(language) {
    const cues = SENTENCES[language].map((text, index) => ({ text, startS: index * 20, endS: (index + 1) * 20 }));
    return addFile(`narration.${language}.vtt`, writeVtt(cues));
  }

  const narrationPath = addFile('narration.en.m4a', englishAudio);
  const koreanRecording = hasKoreanRecording && {
    audioPath: addFile('narration.ko.m4a', 'Korean audio', '예시 박물관'),
    durationS: 60,
  };
  const narration = {
    en: { audioPath: narrationPath, transcriptPath: addTranscript('en'), durationS: 60, synthetic: true },
    ko: { transcriptPath: addTranscript('ko'), ...koreanRecording },
  };
  const catalogue = fixtureCatalogue({ media });
  Object.assign(catalogue.sites[0], { narrationPath, narration });
  catalogue.sites[2].narrationPath = 'media/kite-museum/narration.m4a';
  return { api: fakeApi(catalogue), download: fakeDownload(bodies) };
}

export async function renderPlayer(overrides = {}, siteId = 'lantern-cape') {
  const { services } = await renderApp(`/site/${siteId}?tab=media`, { ...createNarrationBackend(), ...overrides });
  return services;
}

/** Restarts the app with only what the device stores, as after the process is killed. */
export function relaunchPlayer({ storage, mediaFiles, catalogueCopy }, overrides = {}) {
  screen.unmount();
  jest.clearAllTimers();
  return renderPlayer({ storage, mediaFiles, catalogueCopy, ...overrides });
}

/** Makes every media request fail. Returns the function that restores the connection. */
export function disconnectBackend({ api, download }) {
  const mocks = [api.signedUrl, download];
  const implementations = mocks.map((mock) => mock.getMockImplementation());
  for (const mock of mocks) mock.mockRejectedValue(new TypeError('Network request failed'));
  return () => mocks.forEach((mock, index) => mock.mockImplementation(implementations[index]));
}

export async function startPlayback() {
  await pressControl('Play narration');
  await settle(STATUS_INTERVAL_MS);
}

export const getLastSound = ({ audio }) => audio.sounds.at(-1);
