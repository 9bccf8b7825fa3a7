import * as v from 'valibot';
import { flag, optionalNumber, optionalText } from './parts';

const track = v.object({
  /** Missing where only the script exists, for the device's own voice to read. */
  audioPath: optionalText,
  /** WebVTT. With no audio of its own it is timed to the English, which a device with no voice plays beside it. */
  transcriptPath: optionalText,
  durationS: optionalNumber,
  synthetic: flag,
});

export const narration = v.object({ en: v.optional(track), ko: v.optional(track) });

export type Narration = v.InferOutput<typeof narration>;
