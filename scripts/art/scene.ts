import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { bilingual } from '../formats/common';
import { AREA_NAMES } from './areas';
import { LIGHT_NAMES } from './lights';
import { MOTIF_NAMES } from './motifs';
import { PAINT_NAMES } from './paints';

const paint = z.enum(PAINT_NAMES);
const coordinate = z.number().min(-2000).max(3000);
const finish = { colour: paint.optional(), haze: z.number().min(0).max(1).optional(), lit: z.boolean().optional() };

const placedMotif = z.strictObject({
  motif: z.enum(MOTIF_NAMES),
  at: z.tuple([coordinate, coordinate]),
  size: z.number().positive().max(5).default(1),
  ...finish,
  flip: z.boolean().optional(),
  turn: z.number().optional(),
  row: z.strictObject({ count: z.int().min(2).max(30), width: z.number().positive() }).optional(),
  reflected: z.boolean().optional(),
});

const placedArea = z.strictObject({
  motif: z.undefined().optional(),
  area: z.enum(AREA_NAMES),
  ...finish,
  outline: z
    .string()
    .max(1000)
    .regex(/^M(?!.*\d{5})[-\d LQTCSMZ]+$/, 'write an SVG path in whole numbers, with M, L, Q, T, C, S and Z'),
});

const prop = z.union([z.string(), z.tuple([z.string(), paint])]);

export const sceneFile = z.strictObject({
  alt: bilingual,
  light: z.enum(LIGHT_NAMES),
  backdrop: z.tuple([paint, paint]).optional(),
  cover: z
    .array(z.discriminatedUnion('motif', [placedMotif, placedArea], 'the kit has no such motif'))
    .min(1)
    .max(60),
  around: z.strictObject({
    setting: z.enum(['open', 'forest', 'market', 'gallery', 'aquarium']),
    colour: paint,
    landmark: prop,
    motifs: z.array(prop).min(1).max(8),
  }),
});

export type Scene = z.infer<typeof sceneFile>;
export type PlacedMotif = z.infer<typeof placedMotif>;

export async function readScene(siteDir: string): Promise<Scene> {
  const file = path.join(siteDir, 'scene.yaml');
  const result = sceneFile.safeParse(parse(await readFile(file, 'utf8')));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}
