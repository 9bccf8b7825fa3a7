import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { SiteCheck } from './site-checks';

export const COVER = { width: 1200, height: 800 };
const COVER_NAMES = ['cover.jpg', 'cover.png', 'cover.svg'];
const MAX_MB = 20;

export function findCover(dir: string): string | undefined {
  return COVER_NAMES.map((name) => join(dir, name)).find((file) => statSync(file, { throwIfNoEntry: false })?.isFile());
}

export const checkCover: SiteCheck = async ({ dir }, { problem }) => {
  const file = findCover(dir);
  const size = `${COVER.width} × ${COVER.height}`;
  if (!file)
    return problem({ file: dir }, `the site has no picture; add a cover.svg, cover.png or cover.jpg of ${size}`);
  if (statSync(file).size > MAX_MB * 1e6) return problem({ file }, `the picture is over ${MAX_MB} MB`);
  try {
    // From bytes, because sharp remembers a path's size even after the file has changed.
    const { width, height } = (await sharp(await readFile(file)).metadata()).autoOrient;
    if (width < COVER.width || Math.abs(width / height - COVER.width / COVER.height) > 0.01) {
      problem({ file }, `the picture is ${width} × ${height}; it must be ${size}, or larger in the same shape`);
    }
  } catch {
    problem({ file }, 'this cannot be read as a picture');
  }
};
