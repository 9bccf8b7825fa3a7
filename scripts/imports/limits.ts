import type { Kind } from './list';

export type Limit = { maxMb: number; timeoutS: number };

export const LIMITS: Record<Kind, Limit> = {
  photo: { maxMb: 40, timeoutS: 60 },
  panorama: { maxMb: 40, timeoutS: 60 },
  recording: { maxMb: 200, timeoutS: 300 },
  video: { maxMb: 2000, timeoutS: 1200 },
  video360: { maxMb: 2000, timeoutS: 1200 },
};

export function checkSize(byteCount: number, maxMb: number) {
  if (byteCount > maxMb * 1e6) throw new Error(`it is over the limit of ${maxMb} MB`);
}
