import { writeFile } from 'node:fs/promises';
import { checkSize, type Limit } from './limits';

/** Wikimedia rejects requests that have no descriptive User-Agent. */
const HEADERS = { 'user-agent': 'Jeongnang/1.0 (media import for a barrier-free guide to Jeju)' };

async function* limitSize(chunks: AsyncIterable<Uint8Array>, maxMb: number) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    checkSize(byteCount, maxMb);
    yield chunk;
  }
}

/** `timeoutS` covers the whole transfer, including the body. */
export async function downloadFile(url: URL, outputFile: string, { maxMb, timeoutS }: Limit): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`it took over ${timeoutS} s`)), timeoutS * 1000);
  try {
    const { ok, status, headers, body } = await fetch(url, { headers: HEADERS, signal: controller.signal });
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    checkSize(Number(headers.get('content-length')), maxMb);
    await writeFile(outputFile, limitSize(body, maxMb));
  } catch (error) {
    // A network error's message is only "fetch failed"; the reason is in its cause.
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`the download failed: ${cause?.message || message}`, { cause: error });
  } finally {
    clearTimeout(timer);
    // Releases the connection when the body was not consumed.
    controller.abort();
  }
}
