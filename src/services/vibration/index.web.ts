import type { Vibrate } from './types';

const PATTERNS_MS = { warning: [400, 300, 400], status: [50, 100, 50] };

export const vibrate: Vibrate = (kind) => {
  // Safari has no Vibration API, and Chromium logs an error for a call before the first user gesture.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(PATTERNS_MS[kind]);
};
