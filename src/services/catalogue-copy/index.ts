import { Directory, File, Paths } from 'expo-file-system';
import type { CatalogueCopy } from './types';

const serialOf = (file: File | undefined) => parseInt(file?.name ?? '', 10) || 0;

export function createCatalogueCopy(): CatalogueCopy {
  // The system may purge the cache folder, but not this one.
  const folder = new Directory(Paths.document, 'catalogue');
  const newestFirst = () =>
    (folder.exists ? folder.list() : [])
      .filter((entry) => entry instanceof File)
      .sort((a, b) => serialOf(b) - serialOf(a));

  return {
    async read(parse) {
      for (const file of newestFirst()) {
        const copy = await file.text().then(parse, () => undefined);
        if (copy) return copy;
      }
      return undefined;
    },
    // Overwriting is not atomic on iOS, so each copy gets a new name and the old ones go only afterwards.
    async write(text) {
      const older = newestFirst();
      folder.create({ idempotent: true });
      new File(folder, `${serialOf(older[0]) + 1}.json`).write(text);
      for (const file of older) file.delete();
    },
  };
}
