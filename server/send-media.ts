import type { FastifyReply, FastifyRequest } from 'fastify';
import fresh from 'fresh';
import { createReadStream } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import parseRange from 'range-parser';
import { refuse } from './replies';

export type PublishedFile = { location: string; type: string; size: number; etag: string; modified: string };

/** Twice Node's default, which halves the thread-pool round trips of a large range. */
const READ_CHUNK_BYTES = 128 * 1024;

/** The one range to send. Anything that a server may ignore, such as several ranges, gets the whole file. */
function chooseRange({ range, 'if-range': ifRange }: IncomingHttpHeaders, { size, etag }: PublishedFile) {
  // A hashed path never changes, so an If-Range date always holds. Only a foreign tag does not.
  if (!range?.startsWith('bytes=') || (ifRange?.includes('"') && ifRange !== etag)) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  // "The last N bytes" of a shorter file is all of it.
  if (ranges === -1) return /^bytes=-[1-9]/.test(range) ? undefined : 'outside';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/**
 * Not @fastify/static: its ETag is weak and made from the file's time, so it differs between copies of the server and
 * no player may resume with it. Ours is the content's hash.
 */
export function sendMedia(
  { method, headers }: FastifyRequest,
  reply: FastifyReply,
  file: PublishedFile,
  cache: string,
) {
  const { etag, size } = file;
  const ifMatch = headers['if-match'];
  if (ifMatch && ifMatch !== '*' && !ifMatch.includes(etag)) return refuse(reply, 412, 'The file has another ETag.');

  const validators = { etag, 'last-modified': file.modified, 'cache-control': cache };
  if (fresh(headers, validators)) return reply.code(304).headers(validators).send();

  const range = chooseRange(headers, file);
  if (range === 'outside') {
    return refuse(reply.header('content-range', `bytes */${size}`), 416, 'The range lies outside the file.');
  }
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  const length = range ? range.end - range.start + 1 : size;
  reply.headers(validators).headers({ 'accept-ranges': 'bytes', 'content-type': file.type, 'content-length': length });
  if (method === 'HEAD') return reply.send();
  return reply.send(createReadStream(file.location, { ...range, highWaterMark: READ_CHUNK_BYTES }));
}
