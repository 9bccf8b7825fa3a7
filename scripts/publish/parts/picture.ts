import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Site } from '../../../src/lib/catalogue';
import { COVER, findCover } from '../../content/check-cover';
import { fingerprint } from '../../media/fingerprint';
import type { MediaPart, MediaTools } from './part';

const HEADER = { ...COVER, quality: 84 };
/** Tried in turn until one is small enough. Softening a busy photo looks better than starving it of bits. */
const THUMBNAIL_TRIES = [
  ...[84, 65, 45].map((quality) => ({ quality, blur: false })),
  ...[0.7, 1, 2, 4].map((blur) => ({ quality: 45, blur })),
];
const THUMBNAIL = { size: 300, maxBytes: 15_000, tries: THUMBNAIL_TRIES };

const open = (picture: Buffer) => sharp(picture).autoOrient().flatten({ background: 'white' });

const makeHeader = (picture: Buffer) =>
  open(picture).resize(HEADER.width, HEADER.height).webp({ quality: HEADER.quality }).toBuffer();

async function makeThumbnail(picture: Buffer): Promise<Buffer> {
  for (const { quality, blur } of THUMBNAIL.tries) {
    const thumbnail = await open(picture)
      .resize(THUMBNAIL.size, THUMBNAIL.size)
      .blur(blur)
      .webp({ quality })
      .toBuffer();
    if (thumbnail.length <= THUMBNAIL.maxBytes) return thumbnail;
  }
  throw new Error(`the picture is too grainy for a thumbnail of ${THUMBNAIL.maxBytes / 1000} kB`);
}

const averageColour = (picture: Buffer) =>
  sharp(picture).resize(1, 1, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();

/** Makes a site's header, thumbnail and placeholder colour from any picture, cropped about its centre. */
export async function addPictures(
  picture: Buffer,
  { add, cached }: MediaTools,
  credit?: string,
): Promise<Pick<Site, 'photoPath' | 'thumbnailPath' | 'photoColor'>> {
  const source = fingerprint(picture);
  const header = await cached({ source, HEADER }, () => makeHeader(picture));
  const thumbnail = await cached({ source, THUMBNAIL }, () => makeThumbnail(picture));
  const colour = await cached({ source, colour: 'average' }, () => averageColour(header));
  return {
    photoPath: await add('header.webp', header, credit),
    thumbnailPath: await add('thumbnail.webp', thumbnail, credit),
    photoColor: `#${colour.toString('hex')}`,
  };
}

export const picturePart: MediaPart = async ({ dir, folder: { alt } }, tools) => {
  const cover = findCover(dir);
  // `checkCover` has already said what is wrong with a cover that cannot be used.
  if (!cover || tools.findings.hasProblemIn(cover)) return {};
  return { ...(await addPictures(await readFile(cover), tools)), photoAlt: alt?.en, ko: { photoAlt: alt?.ko } };
};
