import * as v from 'valibot';
import { flag, optionalText } from './parts';

export const video360 = v.object({
  illustrated: flag,
  description: optionalText,
  ko: v.optional(v.object({ description: optionalText })),
});

export const docentVideo = v.object({
  illustrated: flag,
  captions: v.optional(v.object({ en: optionalText, ko: optionalText })),
});
