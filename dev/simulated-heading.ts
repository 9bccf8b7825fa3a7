import { createStore } from 'zustand';
import { turnBetween, wrapDegrees, type Pose } from '@/lib/pose';

const FRAME_INTERVAL_MS = 16;
const EASING_FACTOR = 0.2;
const MIN_STEP_DEG = 0.01;
const MAX_PITCH_DEG = 25;
/** The yaw and pitch step of each key, in degrees. */
const KEY_ROTATIONS: Record<string, [number, number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, 3],
  ArrowDown: [0, -3],
};

const targetPose = { bearing: 40, pitch: 0 };

/** Eases towards `targetPose` while a watch is active. */
export const simulatedPoseStore = createStore(() => ({ ...targetPose }));

export function rotateDevice(yawDeg: number, pitchDeg: number) {
  targetPose.bearing = wrapDegrees(targetPose.bearing + yawDeg);
  targetPose.pitch = Math.max(-MAX_PITCH_DEG, Math.min(MAX_PITCH_DEG, targetPose.pitch + pitchDeg));
}

function advancePose() {
  const { bearing, pitch } = simulatedPoseStore.getState();
  const yawStep = turnBetween(bearing, targetPose.bearing) * EASING_FACTOR;
  const pitchStep = (targetPose.pitch - pitch) * EASING_FACTOR;
  if (Math.hypot(yawStep, pitchStep) < MIN_STEP_DEG) return;
  simulatedPoseStore.setState({ bearing: wrapDegrees(bearing + yawStep), pitch: pitch + pitchStep });
}

export function watchSimulatedPose(onPose: (pose: Omit<Pose, 'compass'>) => void) {
  const timer = setInterval(() => {
    advancePose();
    onPose(simulatedPoseStore.getState());
  }, FRAME_INTERVAL_MS);

  function handleKeyDown({ key }: KeyboardEvent) {
    const rotation = KEY_ROTATIONS[key];
    if (rotation) rotateDevice(...rotation);
  }

  globalThis.document?.addEventListener('keydown', handleKeyDown);
  return () => {
    clearInterval(timer);
    globalThis.document?.removeEventListener('keydown', handleKeyDown);
  };
}
