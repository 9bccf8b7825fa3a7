import type { Pose } from '@/lib/pose';
import type { Permissioned } from '../permission';

/** Only some browsers ask for permission, and they ask only during a tap. Elsewhere the request is granted at once. */
export type OrientationService = Permissioned & {
  /** Gives smoothed poses, many a second, until the returned function is called. Poses may follow `onMissing`. */
  watch(onPose: (pose: Pose) => void, onMissing?: () => void): () => void;
};
