import { turnBetween, type Pose } from '@/lib/pose';
import { defineStore, hookFor } from './define-store';

const HEADING_HYSTERESIS_DEG = 10;
/** Keeps `accuracy` at `poor` after the last poor reading, so that a borderline compass does not flicker the hint. */
const POOR_ACCURACY_HOLD_MS = 2000;

type CompassState = {
  /** Changes on every frame: subscribe to it, and never select it in a component. */
  pose: Pose | null;
  accuracy: Pose['compass'] | 'pending';
  /** The pose's bearing with hysteresis, stable enough for text. Null without a compass. */
  stableHeading: number | null;
  /** Runs the sensors until the returned function is called. */
  startUpdates(): () => void;
};

const IDLE = { pose: null, accuracy: 'pending', stableHeading: null } as const;

export const compassStore = defineStore<CompassState>((set, get, { orientation }) => {
  let lastPoorReadingAt = -Infinity;
  const handleMissing = () => set({ ...IDLE, accuracy: 'none' });

  function handlePose(pose: Pose) {
    if (pose.compass === 'none') return handleMissing();
    if (pose.compass === 'poor') lastPoorReadingAt = Date.now();
    const { stableHeading } = get();
    const hasTurned =
      stableHeading === null || Math.abs(turnBetween(stableHeading, pose.bearing)) >= HEADING_HYSTERESIS_DEG;
    set({
      pose,
      accuracy: Date.now() - lastPoorReadingAt < POOR_ACCURACY_HOLD_MS ? 'poor' : 'good',
      stableHeading: hasTurned ? pose.bearing : stableHeading,
    });
  }

  return {
    ...IDLE,
    startUpdates() {
      const stopWatching = orientation.watch(handlePose, handleMissing);
      return () => {
        stopWatching();
        set(IDLE);
      };
    },
  };
});

export const useCompass = hookFor(compassStore);
