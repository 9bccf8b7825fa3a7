import { Image } from 'expo-image';

/** expo-image keeps its own copies of the pictures that it has shown. */
export const clearShownPictures = (): Promise<unknown> =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
