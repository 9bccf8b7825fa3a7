import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const CELL_M = 40_075_017 / 2 ** 20;

/** An invented cone where four tiles meet at latitude 0, longitude 0. */
export const CONE = { centre: { lat: 0, lng: 0 }, radiusM: 4000, heightM: 2000 };

export async function writeConeTiles(tilesDir) {
  for (const tileX of [1023, 1024]) {
    await mkdir(path.join(tilesDir, `11/${tileX}`), { recursive: true });
    for (const tileY of [1023, 1024]) {
      const pixels = Buffer.alloc(512 * 512 * 3);
      for (let index = 0; index < 512 * 512; index++) {
        const x = (tileX - 1024) * 512 + (index % 512) + 0.5;
        const y = (tileY - 1024) * 512 + Math.floor(index / 512) + 0.5;
        const metres = CONE.heightM * Math.max(0, 1 - (Math.hypot(x, y) * CELL_M) / CONE.radiusM);
        pixels.writeUIntBE(Math.round((metres + 10_000) * 10), index * 3, 3);
      }
      await sharp(pixels, { raw: { width: 512, height: 512, channels: 3 } })
        .webp({ lossless: true, effort: 0 })
        .toFile(path.join(tilesDir, `11/${tileX}/${tileY}.png`));
    }
  }
}
