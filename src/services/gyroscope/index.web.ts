import { createOrientationService } from '../orientation';
import type { GyroscopeService } from './types';

/** A browser's orientation events are already gyroscope-fused. */
export const createGyroscopeService: () => GyroscopeService = createOrientationService;
