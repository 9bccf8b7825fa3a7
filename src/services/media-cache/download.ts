import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { RefusedError, type Bytes, type Download } from './types';

/** A slow connection may take as long as it needs, but not fall silent for longer than this. */
const SILENCE_LIMIT_MS = 15_000;

function joined(chunks: Uint8Array[], length: number): Bytes {
  const body = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return body;
}

async function sha256(body: Bytes): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, body));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const download: Download = async (url, { maxBytes, signal }) => {
  const request = new AbortController();
  const abort = () => request.abort();
  let silence = setTimeout(abort, SILENCE_LIMIT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const { status, headers, body: stream } = await fetch(url, { signal: request.signal });
    if (status === 401 || status === 403) throw new RefusedError(`The backend answered ${status}`);
    if (status !== 200 || !stream) throw new Error(`The backend answered ${status}`);

    const reader = stream.getReader();
    const chunks: Uint8Array[] = [];
    let length = 0;
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(abort, SILENCE_LIMIT_MS);
      chunks.push(read.value);
      length += read.value.length;
      if (length > maxBytes) throw new Error('The download is larger than expected');
    }
    if (length < Number(headers.get('content-length'))) throw new Error('The download was cut short');

    const body = joined(chunks, length);
    return { body, type: headers.get('content-type') ?? '', sha256: await sha256(body) };
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
  }
};
