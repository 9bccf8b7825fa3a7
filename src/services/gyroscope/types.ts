import type { Pose } from '@/lib/pose';
import type { Permission } from '../permission';

/** Where the back of the device points. `bearing` has an arbitrary origin, so only its changes are meaningful. */
export type Direction = Pick<Pose, 'bearing' | 'pitch'>;

export type GyroscopeService = {
  /** Prompts only in Safari, which requires the call to be made during a user gesture. */
  requestPermission(): Promise<Permission>;
  /** Emits directions until the returned function is called. */
  watch(onDirection: (direction: Direction) => void, onUnavailable: () => void): () => void;
};
