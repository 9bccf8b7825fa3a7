import { z } from 'zod';
import { bilingual } from '../formats/common';
import { AREA_NAMES } from './areas';
import { LIGHT_NAMES } from './lights';
import { MOTIF_NAMES } from './motifs';
import { PAINT_NAMES } from './paints';
import { PROP_NAMES } from './props';
import { readSiteFile } from './site-folders';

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

const propName = z.enum(PROP_NAMES);
const prop = z.union([propName, z.tuple([propName, paint])], 'write a motif from props.ts, or [motif, paint]');

const around = z.strictObject({
  setting: z.enum(['open', 'forest', 'market', 'gallery', 'aquarium']),
  colour: paint,
  landmark: prop,
  motifs: z.array(prop).min(1).max(8),
});

const layer = z.discriminatedUnion('motif', [placedMotif, placedArea], 'the kit has no such motif');

/** A site with a picture of its own needs only `alt`. */
const sceneFile = z.strictObject({
  alt: bilingual,
  light: z.enum(LIGHT_NAMES).default('morning'),
  backdrop: z.tuple([paint, paint]).optional(),
  cover: z.array(layer).max(60).default([]),
  around: around.optional(),
});

export type Scene = z.infer<typeof sceneFile>;
export type Around = z.infer<typeof around>;
export type PlacedMotif = z.infer<typeof placedMotif>;

export const readScene = (siteDir: string): Scene => readSiteFile(siteDir, 'scene.yaml', sceneFile);
