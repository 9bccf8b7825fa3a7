import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { COVER } from '../content/check-cover';
import { AREAS } from './areas';
import { LIGHTS } from './lights';
import { MOTIFS } from './motifs';
import { bright, createSheet, type Pen } from './pen';
import { type PlacedMotif, readScene, type Scene } from './scene';
import { times } from './shapes';
import { illustratedSites } from './site-folders';

function placeMotif(pen: Pen, { motif, at: [x, y], size, colour, flip, turn, row, reflected }: PlacedMotif) {
  const stamp = pen.stamp(() => MOTIFS[motif](pen, colour));
  const facing = flip ? -1 : 1;
  const copies = row
    ? times(row.count, (n) => ({
        left: x + row.width * ((n + pen.random(-0.25, 0.25)) / (row.count - 1) - 0.5),
        scale: size * pen.random(0.8, 1.15),
      }))
    : [{ left: x, scale: size }];
  if (reflected)
    pen.faint(0.32, () => copies.forEach(({ left, scale }) => stamp(left, y, [scale * facing, -scale * 0.8])));
  for (const { left, scale } of copies) stamp(left, y, flip ? [-scale, scale] : scale, turn);
}

export function drawCover({ light, backdrop, cover }: Scene): string {
  const sheet = createSheet(LIGHTS[light]);
  const { box, fade } = sheet.pen('sky');
  const [high, middle, low] = LIGHTS[light].sky;
  box(0, 0, COVER.width, COVER.height, fade(...(backdrop ?? [high, middle, low, low]).map(bright)));
  for (const layer of cover) {
    // Each layer has its own seed, so that adding or moving one leaves the others as they were.
    if (layer.motif) placeMotif(sheet.pen(`${layer.motif} ${layer.at[0]}`, layer), layer);
    else AREAS[layer.area](sheet.pen(layer.outline, layer), layer.outline, layer.colour);
  }
  return sheet.toSvg(0, 0, COVER.width, COVER.height);
}

/** Writes cover.svg from scene.yaml, for the given sites or for all. A scene with no `cover` is left alone. */
export async function drawCovers(contentDir: string, ids?: string[]): Promise<void> {
  for (const siteDir of await illustratedSites(contentDir, ids)) {
    const scene = readScene(siteDir);
    if (scene.cover.length > 0) await writeFile(path.join(siteDir, 'cover.svg'), drawCover(scene));
  }
}
