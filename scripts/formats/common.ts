import { z } from 'zod';
import type { LatLng } from '../../src/lib/geo';

export const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'use lower-case letters, digits and hyphens');
const words = z.string().trim().min(1, 'the text is empty');
export const bilingual = z.strictObject({ en: words, ko: words });
export const sourceIds = z.array(id).min(1, 'name at least one source');
/** Latitude, then longitude. */
export const position = z.tuple([z.number(), z.number()]);

export type Bilingual = z.infer<typeof bilingual>;

export const toLatLng = ([lat, lng]: z.infer<typeof position>): LatLng => ({ lat, lng });
