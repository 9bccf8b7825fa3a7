import * as z from 'zod/mini';
import { flag, optionalNumber, optionalText } from './parts';

const track = z.object({
  /** Missing where only the script exists, for the device's own voice to read. */
  audioPath: optionalText,
  /** WebVTT. With no audio of its own it is timed to the English, which a device with no voice plays beside it. */
  transcriptPath: optionalText,
  durationS: optionalNumber,
  synthetic: flag,
});

export const narration = z.object({ en: z.optional(track), ko: z.optional(track) });

export type Narration = z.infer<typeof narration>;
