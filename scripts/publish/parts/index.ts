import { importedPart } from './imported';
import { narrationPart } from './narration';
import type { MediaPart } from './part';
import { picturePart } from './picture';
import { docentPart, video360Part } from './video';

/** A later part's fields replace an earlier one's, and a file that no field names any more is left out. */
export const MEDIA_PARTS: MediaPart[] = [picturePart, narrationPart, video360Part, docentPart, importedPart];
