import type { MediaPart } from './part';
import { picturePart } from './picture';

/** A later part's fields replace an earlier one's, and a file that no field names any more is left out. */
export const MEDIA_PARTS: MediaPart[] = [picturePart];
