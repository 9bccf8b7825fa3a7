import type { ComponentType } from 'react';
import type { Permissioned } from '../permission';

export type PictureProps = { onError(): void };

export type CameraService = Permissioned & {
  /** Never prompts, and never starts the camera. */
  isPresent(): Promise<boolean>;
  /** Fills its parent with what the back camera sees. The camera runs only while this is mounted. */
  Picture: ComponentType<PictureProps>;
};
