import { z } from 'zod';
import { FACILITY_KINDS, FEATURE_VALUES, FEATURES, MAIN_OBSTACLES, SITE_TYPES } from '../../src/lib/vocabulary';
import { bilingual, id, position, sourceIds } from './common';
import { hoursFile } from './hours-file';

const fact = z.strictObject({ note: bilingual, sources: sourceIds });
const recommendation = z.enum(['yes', 'companion', 'no']).optional();

export const facilityFile = z.strictObject({
  kind: z.enum(FACILITY_KINDS),
  name: bilingual,
  accessible: z.boolean().optional(),
  position: position.optional(),
  note: bilingual.optional(),
  hours: hoursFile.omit({ source: true }).optional(),
  source: id,
});

export const siteFile = z.strictObject({
  name: bilingual,
  type: z.enum(SITE_TYPES),
  tags: z.array(z.enum(['headland', 'olle'])).optional(),
  setting: z.enum(['outdoor', 'indoor', 'mixed']),
  position,
  address: bilingual,
  description: bilingual,
  sources: sourceIds,
  phone: z
    .strictObject({
      number: z.string().regex(/^(0\d{1,3}-\d{3,4}|1\d{3})-\d{4}$/, 'write one number with hyphens: 064-710-7911'),
      source: id,
    })
    .optional(),
  hours: hoursFile.optional(),
  stepFree: fact
    .extend({ extent: z.enum(['main', 'part', 'outdoorOnly', 'indoorOnly']), companion: z.literal(true).optional() })
    .optional(),
  obstacle: fact.extend({ kind: z.enum(MAIN_OBSTACLES), avoidable: z.boolean() }).optional(),
  features: z.partialRecord(
    z.enum(FEATURES),
    fact.extend({ value: z.enum(FEATURE_VALUES), conflict: z.literal(true).optional() }),
  ),
  recommended: z
    .strictObject({
      source: id,
      wheelchair: recommendation,
      visual: recommendation,
      hearing: recommendation,
      senior: recommendation,
      stroller: recommendation,
    })
    .optional(),
  support: z.partialRecord(z.enum(['visual', 'hearing', 'stroller']), fact).optional(),
  dependsOnSound: z.boolean().optional(),
  facilities: z.array(facilityFile).optional(),
});

export type SiteFile = z.infer<typeof siteFile>;
export type FacilityFile = z.infer<typeof facilityFile>;
