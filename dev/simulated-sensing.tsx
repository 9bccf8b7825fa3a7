import type { Services } from '@/services';

export const simulateSensing = (_device: Services): Partial<Services> => ({});

export function SensingControls() {
  return null;
}
