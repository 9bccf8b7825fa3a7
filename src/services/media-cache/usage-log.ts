import type { Storage } from '../storage';

const COUNT_KEY = 'mediaUses';
const keyOf = (path: string) => `mediaUse.${path}`;

/** On a full device the order goes stale, which must not stop a kept file from playing. */
function unlessRefused(write: () => void) {
  try {
    write();
  } catch {}
}

/** The order in which files were last used. Uses are counted, not timed, since a traveller's clock may jump. */
export function createUsageLog(storage: Storage) {
  const read = (key: string) => Number(storage.get(key)) || 0;
  return {
    last: (path: string) => read(keyOf(path)),
    mark: (path: string) =>
      unlessRefused(() => {
        const count = String(read(COUNT_KEY) + 1);
        storage.set(COUNT_KEY, count);
        storage.set(keyOf(path), count);
      }),
    forget: (path: string) => unlessRefused(() => storage.remove(keyOf(path))),
  };
}
