import { lazy } from 'react';

// Reanimated and Gesture Handler are large, and no first screen needs them.
const load = () => import('./animated');

export const SlidingPanel = lazy(async () => ({ default: (await load()).SlidingPanel }));
export const SwipeAway = lazy(async () => ({ default: (await load()).SwipeAway }));
