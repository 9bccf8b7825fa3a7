import * as v from 'valibot';
import { CAUTIONS, MAIN_OBSTACLES, SITE_TYPES, SUIT_QUALIFIERS, SUIT_REASONS, TRAVELLER_TYPES } from '../vocabulary';
import { narration } from './narration';
import { id, knownRecords, knownWords, latitude, longitude, optionalText, optionalWord, sourcedNote } from './parts';
import { schedule, weeklyRow } from './schedule';
import { docentVideo, video360 } from './video';

const traveller = v.picklist(TRAVELLER_TYPES);
const nullableText = v.nullable(v.string());

const suit = v.object({ traveller, qualifiers: knownWords(SUIT_QUALIFIERS), reasons: knownWords(SUIT_REASONS) });

export const site = v.object({
  id,
  name: v.string(),
  type: v.picklist(SITE_TYPES),
  lat: latitude,
  lng: longitude,
  address: v.string(),
  phone: nullableText,
  description: v.string(),
  hours: v.array(weeklyRow),
  closedNote: nullableText,
  barrierFree: v.boolean(),
  travellerTypes: knownWords(TRAVELLER_TYPES),
  photoPath: v.string(),
  video360Path: nullableText,
  docentVideoPath: nullableText,
  narrationPath: nullableText,
  routeId: nullableText,
  updatedAt: v.string(),

  ko: v.optional(
    v.object({
      name: optionalText,
      address: optionalText,
      description: optionalText,
      closedNote: optionalText,
      photoAlt: optionalText,
    }),
  ),
  sources: v.optional(v.array(v.string())),
  schedule: v.optional(schedule),
  hoursSource: optionalText,
  stepFree: v.optional(v.object(sourcedNote)),
  cautions: v.optional(knownWords(CAUTIONS)),
  obstacle: v.optional(v.object({ kind: optionalWord(MAIN_OBSTACLES), avoidable: v.boolean(), ...sourcedNote })),
  suits: v.optional(knownRecords('traveller', TRAVELLER_TYPES, suit)),
  support: v.optional(knownRecords('traveller', TRAVELLER_TYPES, v.object({ traveller, ...sourcedNote }))),
  thumbnailPath: optionalText,
  photoAlt: optionalText,
  /** The picture's average colour, shown while it loads. */
  photoColor: optionalText,
  narration: v.optional(narration),
  video360: v.optional(video360),
  docentVideo: v.optional(docentVideo),
});

export type Site = v.InferOutput<typeof site>;
export type Suit = v.InferOutput<typeof suit>;
