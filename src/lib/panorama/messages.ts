import * as v from 'valibot';
import type { ViewDelta } from './view';

// The protocol between the app and the 360° page. Each message is serialised as JSON.

export type PageCommand =
  | { type: 'load'; url: string; reduceMotion: boolean }
  | { type: 'play' | 'pause' | 'recentre' }
  | { type: 'seek'; positionS: number }
  /** `step` is animated and scaled by the zoom (buttons, keys). `move` is applied exactly and at once (gyroscope). */
  | { type: 'step' | 'move'; delta: ViewDelta };

export const pageEventSchema = v.union([
  v.object({ type: v.picklist(['ready', 'error', 'unsupported']) }),
  // JSON serialises an unknown duration (NaN or Infinity) as null.
  v.object({ type: v.literal('loaded'), durationS: v.fallback(v.number(), 0) }),
  v.object({ type: v.literal('status'), isPlaying: v.boolean(), isBuffering: v.boolean(), positionS: v.number() }),
  v.object({ type: v.literal('bearing'), bearing: v.number() }),
]);

export type PageEvent = v.InferOutput<typeof pageEventSchema>;
