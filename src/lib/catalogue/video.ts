import * as z from 'zod/mini';
import { flag, optionalText } from './parts';

export const video360 = z.object({
  illustrated: flag,
  description: optionalText,
  ko: z.optional(z.object({ description: optionalText })),
});

export const docentVideo = z.object({
  illustrated: flag,
  captions: z.optional(z.object({ en: optionalText, ko: optionalText })),
});
