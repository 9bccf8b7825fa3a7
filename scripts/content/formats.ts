import { z } from 'zod';
import { bilingual, id, position } from '../formats/common';
import { facilityFile } from '../formats/site-file';

const month = z.coerce.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/, 'write a year or a month: 2026 or 2026-07');

export const sourcesFile = z.record(
  id,
  z.strictObject({ publisher: bilingual, title: bilingual, date: month, until: month.optional() }),
);

export const publicFacilitiesFile = z.array(facilityFile.extend({ id, position }));

/** The rest of scene.yaml describes the 360° view. */
export const sceneAlt = z.object({ alt: bilingual });

export type SourcesFile = z.infer<typeof sourcesFile>;
export type PublicFacility = z.infer<typeof publicFacilitiesFile>[number];
