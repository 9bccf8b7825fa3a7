import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { MediaFiles } from '../types';

export function createMediaFiles(): MediaFiles {
  // Only file names are stored, because iOS moves the app's container between launches.
  const directory = new Directory(Paths.cache, 'media');
  // A new object each time, because `move` changes the URI of the object that it is called on.
  const getTempFile = () => new File(directory, 'download.tmp');
  return {
    // `directory.list()` is synchronous and creates a native object for every file, which would delay launch.
    names: async () => (directory.exists ? readDirectoryAsync(directory.uri) : []),
    async open(name) {
      const file = new File(directory, name);
      return file.exists ? { uri: file.uri, bytes: file.size, text: () => file.text() } : undefined;
    },
    async write(name, body) {
      directory.create({ idempotent: true, intermediates: true });
      try {
        getTempFile().write(body);
        // On a full disk, Android can write part of `body` without throwing.
        const { size } = getTempFile();
        if (size !== body.length) throw new Error(`Wrote ${size} of ${body.length} bytes of ${name}`);
        await getTempFile().move(new File(directory, name), { overwrite: true });
      } finally {
        if (getTempFile().exists) getTempFile().delete();
      }
    },
    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
