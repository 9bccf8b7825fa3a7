import * as z from 'zod/mini';
import { CAUTIONS, MAIN_OBSTACLES, SITE_TYPES, SUIT_QUALIFIERS, SUIT_REASONS, TRAVELLER_TYPES } from '../vocabulary';
import { narration } from './narration';
import { id, knownRecords, knownWords, latitude, longitude, optionalText, optionalWord, sourcedNote } from './parts';
import { schedule, weeklyRow } from './schedule';
import { docentVideo, video360 } from './video';

const traveller = z.enum(TRAVELLER_TYPES);
const nullableText = z.nullable(z.string());

const suit = z.object({ traveller, qualifiers: knownWords(SUIT_QUALIFIERS), reasons: knownWords(SUIT_REASONS) });

export const site = z.object({
  id,
  name: z.string(),
  type: z.enum(SITE_TYPES),
  lat: latitude,
  lng: longitude,
  address: z.string(),
  phone: nullableText,
  description: z.string(),
  hours: z.array(weeklyRow),
  closedNote: nullableText,
  barrierFree: z.boolean(),
  travellerTypes: knownWords(TRAVELLER_TYPES),
  photoPath: z.string(),
  video360Path: nullableText,
  docentVideoPath: nullableText,
  narrationPath: nullableText,
  routeId: nullableText,
  updatedAt: z.string(),

  ko: z.optional(
    z.object({
      name: optionalText,
      address: optionalText,
      description: optionalText,
      closedNote: optionalText,
      photoAlt: optionalText,
    }),
  ),
  sources: z.optional(z.array(z.string())),
  schedule: z.optional(schedule),
  hoursSource: optionalText,
  stepFree: z.optional(z.object(sourcedNote)),
  cautions: z.optional(knownWords(CAUTIONS)),
  obstacle: z.optional(z.object({ kind: optionalWord(MAIN_OBSTACLES), avoidable: z.boolean(), ...sourcedNote })),
  suits: z.optional(knownRecords('traveller', TRAVELLER_TYPES, suit)),
  support: z.optional(knownRecords('traveller', TRAVELLER_TYPES, z.object({ traveller, ...sourcedNote }))),
  thumbnailPath: optionalText,
  photoAlt: optionalText,
  /** The picture's average colour, shown while it loads. */
  photoColor: optionalText,
  narration: z.optional(narration),
  video360: z.optional(video360),
  docentVideo: z.optional(docentVideo),
});

export type Site = z.infer<typeof site>;
export type Suit = z.infer<typeof suit>;
