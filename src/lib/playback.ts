export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;
export type Speed = (typeof SPEEDS)[number];

/** The same as the lock screen's buttons. */
export const SKIP_S = 10;

/** One tap switches between the two everyday speeds, and leads back to normal from any other. */
export const switchedSpeed = (speed: Speed): Speed => (speed === 1 ? 1.25 : 1);

export function minutesAndSeconds(seconds: number) {
  const whole = Math.max(0, Math.floor(seconds));
  return { minutes: Math.floor(whole / 60), seconds: whole % 60 };
}

/** "1:22" */
export function playTime(totalS: number): string {
  const { minutes, seconds } = minutesAndSeconds(totalS);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
