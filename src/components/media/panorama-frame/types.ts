import type { Ref } from 'react';

export type FrameHandle = { postMessage(message: string): void };

/** Hosts the 360° page, whose only channel to the app is `postMessage` and `onMessage`. */
export type PanoramaFrameProps = {
  html: string;
  title: string;
  ref: Ref<FrameHandle>;
  onMessage(message: string): void;
  /** The page failed to load, or the system terminated its process. */
  onError(): void;
};
