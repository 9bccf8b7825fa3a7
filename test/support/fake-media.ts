import { createHash } from 'node:crypto';

const sha256 = (body) => createHash('sha256').update(body).digest('hex');

/** The path under which `body` would be published, for a name such as `media/lantern-cape/narration.m4a`. */
export const hashedPath = (name, body) => name.replace(/\.\w+$/, `.${sha256(body).slice(0, 12)}$&`);

export const downloaded = (body, type = '') => ({ body: Buffer.from(body), type, sha256: sha256(body) });

/** Serves `bodies` by path. A path that is not among them gets as many bytes as the catalogue lists, or else 1,000. */
export const fakeDownload = (bodies = {}) =>
  jest.fn(async (url, { maxBytes }) => {
    const path = url.slice(url.indexOf('media/')).replace(/\?.*/, '');
    return downloaded(bodies[path] ?? Buffer.alloc(maxBytes < 300_000_000 ? maxBytes : 1000));
  });

export function fakeMediaFiles(kept = new Map()) {
  return {
    kept,
    names: async () => [...kept.keys()],
    async open(name) {
      const body = kept.get(name);
      return body && { uri: `file:///kept/${name}`, bytes: body.length, text: async () => body.toString() };
    },
    write: async (name, body) => void kept.set(name, Buffer.from(body)),
    remove: async (name) => void kept.delete(name),
  };
}

/** Each sound is a minute long and plays by the clock. `report` sends a status as the system would. */
export function fakeAudio() {
  const audio = {
    sounds: [],
    /** What a sound that is asked to play does: 'playing', 'waiting' or 'failed'. */
    outcome: (_uri) => 'playing',
    restoreSession: jest.fn(async () => {}),
    start(uri, { startS, rate, nowPlaying, onStatus }) {
      const clock = setInterval(() => {
        if (sound.state === 'playing') sound.positionS += sound.rate / 4;
        if (sound.state !== 'paused') sound.report(sound.positionS >= 60 ? 'ended' : sound.state);
      }, 250);
      const sound = {
        uri,
        rate,
        nowPlaying,
        positionS: startS,
        state: audio.outcome(uri),
        report(state) {
          sound.state = state;
          onStatus({ state, positionS: sound.positionS, durationS: 60 });
        },
        playSource(sourceUri, positionS) {
          Object.assign(sound, { uri: sourceUri, positionS });
          sound.play();
        },
        play: () => void (sound.state = audio.outcome(sound.uri)),
        pause: () => void (sound.state = 'paused'),
        seek: (seconds) => void (sound.positionS = seconds),
        setRate: (next) => void (sound.rate = next),
        close() {
          sound.state = 'closed';
          clearInterval(clock);
        },
      };
      audio.sounds.push(sound);
      return sound;
    },
  };
  return audio;
}

export const fakeDeviceVoice = (isAvailable = false) => ({
  isAvailable: async () => isAvailable,
  speak: jest.fn(),
  stop: jest.fn(),
});
