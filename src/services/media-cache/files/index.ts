import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { MediaFiles } from '../types';

export function createMediaFiles(): MediaFiles {
  // Only names are ever remembered, because iOS moves the app's folder between launches.
  const folder = new Directory(Paths.cache, 'media');
  return {
    // `folder.list()` would hold up the first screen while it made a native object for every file.
    names: async () => (folder.exists ? readDirectoryAsync(folder.uri) : []),
    async open(name) {
      const file = new File(folder, name);
      return file.exists ? { uri: file.uri, bytes: file.size, text: () => file.text() } : undefined;
    },
    async write(name, body) {
      folder.create({ idempotent: true, intermediates: true });
      const unfinished = () => new File(folder, 'unfinished');
      try {
        unfinished().write(body);
        await unfinished().move(new File(folder, name), { overwrite: true });
      } finally {
        if (unfinished().exists) unfinished().delete();
      }
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
