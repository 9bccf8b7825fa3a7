import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { LatLng } from '../../src/lib/geo';

const ZOOM = 11;
const TILE_SIZE = 512;
const WORLD_SIZE = TILE_SIZE * 2 ** ZOOM;
const RADIANS = Math.PI / 180;

/** Values row by row from the north-west corner. A cell is about 32 m wide on Jeju. */
export interface Grid {
  width: number;
  height: number;
  values: Float32Array;
}

export interface Heights {
  /** Metres above the sea. */
  grid: Grid;
  /** Metres above the sea, interpolated between cells; 0 beyond the tiles. Too coarse to give a path's slope. */
  heightAt(lat: number, lng: number): number;
  /** Where a position lies on the grid. The centre of the first cell is (0.5, 0.5). */
  pointAt(lat: number, lng: number): { x: number; y: number };
  positionAt(x: number, y: number): LatLng;
}

async function findTiles(tilesDir: string) {
  const files = await readdir(tilesDir, { recursive: true });
  const tiles = files.flatMap((file) => {
    const [, zoom, x, y] = /^(\d+)[\\/](\d+)[\\/](\d+)\.(?:png|webp)$/i.exec(file) ?? [];
    return Number(zoom) === ZOOM ? [{ file: path.join(tilesDir, file), x: Number(x), y: Number(y) }] : [];
  });
  if (tiles.length === 0) throw new Error(`${tilesDir} has no terrain tiles named ${ZOOM}/<x>/<y>.png.`);
  return tiles;
}

async function pasteTile(grid: Grid, file: string, left: number, top: number) {
  const { data, info } = await sharp(file)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: unknown) => {
      throw new Error(`${file} is not a readable picture.`, { cause });
    });
  if (info.width !== TILE_SIZE || info.height !== TILE_SIZE) {
    throw new Error(`${file} is ${info.width} × ${info.height} px; a terrain tile is ${TILE_SIZE} px square.`);
  }
  for (let y = 0; y < TILE_SIZE; y++) {
    for (let x = 0; x < TILE_SIZE; x++) {
      // Terrain-RGB counts tenths of a metre up from 10 km below the sea.
      const tenths = data.readUIntBE((y * TILE_SIZE + x) * 3, 3);
      grid.values[(top + y) * grid.width + left + x] = tenths / 10 - 10_000;
    }
  }
}

/** Reads ground heights from a folder of terrain-RGB tiles, laid out as `<zoom>/<x>/<y>.png`. */
export async function loadHeights(tilesDir: string): Promise<Heights> {
  const tiles = await findTiles(tilesDir);
  const lefts = tiles.map((tile) => tile.x * TILE_SIZE);
  const tops = tiles.map((tile) => tile.y * TILE_SIZE);
  const left = Math.min(...lefts);
  const top = Math.min(...tops);
  const width = Math.max(...lefts) - left + TILE_SIZE;
  const height = Math.max(...tops) - top + TILE_SIZE;
  const grid = { width, height, values: new Float32Array(width * height) };
  await Promise.all(tiles.map(({ file, x, y }) => pasteTile(grid, file, x * TILE_SIZE - left, y * TILE_SIZE - top)));

  const cell = (x: number, y: number) => (x >= 0 && x < width ? (grid.values[y * width + x] ?? 0) : 0);
  const pointAt = (lat: number, lng: number) => ({
    x: (lng / 360 + 0.5) * WORLD_SIZE - left,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)) * WORLD_SIZE - top,
  });

  return {
    grid,
    pointAt,
    heightAt(lat, lng) {
      const point = pointAt(lat, lng);
      const x = point.x - 0.5;
      const y = point.y - 0.5;
      const column = Math.floor(x);
      const row = Math.floor(y);
      const along = (line: number) => cell(column, line) * (column + 1 - x) + cell(column + 1, line) * (x - column);
      return along(row) * (row + 1 - y) + along(row + 1) * (y - row);
    },
    positionAt: (x, y) => ({
      lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * (top + y)) / WORLD_SIZE))) / RADIANS,
      lng: ((left + x) / WORLD_SIZE - 0.5) * 360,
    }),
  };
}
