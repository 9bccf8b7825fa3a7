import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '../../src/lib/palette';

const FORMATS = ['jpeg', 'png', 'webp', 'tiff'];
const PHOTO = { minWidth: 600, minHeight: 400, maxSide: 2400 };
const PANORAMA = { minHeight: 720, minSpanDeg: 300, toleranceDeg: 3 };
const TOUR_FRAME = { width: 3072, height: 1536 };

async function openPicture(file: string) {
  // From a buffer, because sharp caches by path and successive downloads reuse one path.
  const picture = sharp(await readFile(file));
  const metadata = await picture.metadata().catch(() => undefined);
  if (!metadata || !FORMATS.includes(metadata.format)) throw new Error('it is not a JPEG, PNG, WebP or TIFF picture');
  return { picture: picture.autoOrient().flatten({ background: 'white' }), ...metadata.autoOrient };
}

/** sharp writes no EXIF, XMP or IPTC by default, which strips the location and camera data. */
async function writeJpeg(picture: Sharp, outputFile: string): Promise<void> {
  try {
    await picture.jpeg({ quality: 90 }).toFile(outputFile);
  } catch (cause) {
    throw new Error(`the picture cannot be converted: ${(cause as Error).message.split('\n')[0]}`, { cause });
  }
}

export async function convertPhoto(inputFile: string, outputFile: string): Promise<void> {
  const { picture, width, height } = await openPicture(inputFile);
  const { minWidth, minHeight, maxSide } = PHOTO;
  if (width < minWidth || height < minHeight) {
    throw new Error(`it is ${width} × ${height}, and a photo needs at least ${minWidth} × ${minHeight}`);
  }
  await writeJpeg(picture.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }), outputFile);
}

/** A panorama that spans under 360° is padded behind the viewer, because stretching would distort its angles. */
export async function convertPanorama(inputFile: string, outputFile: string): Promise<void> {
  const { picture, width, height } = await openPicture(inputFile);
  const { minHeight, minSpanDeg, toleranceDeg } = PANORAMA;
  // An equirectangular picture's height spans 180°.
  const spanDeg = (180 * width) / height;
  if (spanDeg < minSpanDeg || spanDeg > 360 + toleranceDeg || height < minHeight) {
    const rule = `about twice as wide as it is high, and at least ${minHeight} high`;
    throw new Error(`it is ${width} × ${height}, and a panorama is equirectangular: ${rule}`);
  }
  const fit = spanDeg < 360 - toleranceDeg ? 'contain' : 'fill';
  await writeJpeg(picture.resize({ ...TOUR_FRAME, fit, background: PALETTES.light.ink }), outputFile);
}
