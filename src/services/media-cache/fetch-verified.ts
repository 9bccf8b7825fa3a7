import { HASH_LENGTH, isPublicMedia } from '@/lib/catalogue/media';
import type { Api } from '../api';
import { RefusedError, type Download, type Downloaded } from './types';

const HASH_IN_PATH = new RegExp(`\\.([0-9a-f]{${HASH_LENGTH}})\\.\\w+$`);

export const hashIn = (path: string) => HASH_IN_PATH.exec(path)?.[1];

type Options = { api: Api; download: Download; bytes?: number; capBytes: number; signal?: AbortSignal };

/** Downloads a catalogue's file, and rejects unless what arrives is that file, whole. */
export async function fetchVerified(path: string, options: Options): Promise<Downloaded> {
  const { api, download, bytes, capBytes, signal } = options;
  if (bytes !== undefined && bytes > capBytes) throw new Error(`${path} is larger than the cache`);
  const from = (url: string) => download(url, { maxBytes: bytes ?? capBytes, signal });
  const signed = async () => from((await api.signedUrl(path)).url);

  // The backend's refusal says that a URL has expired. The device's clock may be wrong, so it is never asked.
  const file = await (isPublicMedia(path) ? from(api.publicUrl(path)) : signed()).catch((error: unknown) => {
    if (error instanceof RefusedError) return signed();
    throw error;
  });

  const whole = file.body.length > 0 && file.body.length === (bytes ?? file.body.length);
  // Without a hash, only its type gives away the sign-in page of a hotel's Wi-Fi.
  const genuine = file.sha256.startsWith(hashIn(path) ?? '') && !file.type.startsWith('text/html');
  if (!whole || !genuine) throw new Error(`What arrived is not ${path}`);
  return file;
}
