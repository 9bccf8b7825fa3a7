import * as v from 'valibot';
import type { Fix } from '@/lib/position';
import type { Course } from '@/lib/route/course';
import { INITIAL_PROGRESS, updateProgress, type Progress, type TrackingStatus } from '@/lib/route/follow';
import type { Hazard } from '@/lib/route/verdict';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';
import { positionStore } from './use-position';

const FIX_TIMEOUT_MS = 30_000;

export type FollowStatus = TrackingStatus | 'noFix' | 'offIsland' | 'noPermission' | 'paused';

type Preferences = { speechEnabled: boolean };

type FollowState = Editable<Preferences> & {
  status: FollowStatus;
  progress: Progress;
  /** Tracks the position along `course`. The returned function pauses tracking and keeps `progress`. */
  startTracking(course: Course, hazards: Hazard[], onWarnings: (warnings: Hazard[], atM: number) => void): () => void;
  resetProgress(): void;
};

const INITIAL_STATE = { status: 'noFix', progress: INITIAL_PROGRESS } as const;

const followStore = defineStore<FollowState>((set, get, services) => ({
  ...editable(
    storedFields<Preferences>(services, 'follow', { speechEnabled: v.boolean() }, { speechEnabled: true }),
    set,
  ),
  ...INITIAL_STATE,
  resetProgress: () => set(INITIAL_STATE),
  startTracking(course, hazards, onWarnings) {
    const position = positionStore(services);
    // Only the cached fix is checked for age: a live one is current even if its GPS time differs from the clock.
    const cachedFix = position.getState().here;
    let staleFix = cachedFix && Date.now() - cachedFix.at > FIX_TIMEOUT_MS ? cachedFix : null;
    let fixTimer: ReturnType<typeof setTimeout> | undefined;

    function expireFix(fix: Fix) {
      staleFix = fix;
      set({ status: 'noFix' });
    }

    function handlePosition() {
      const { here: fix, permission, whereabouts } = position.getState();
      clearTimeout(fixTimer);
      if (permission && permission !== 'granted') return set({ status: 'noPermission' });
      if (whereabouts === 'away') return set({ status: 'offIsland' });
      if (!fix || fix === staleFix) return set({ status: 'noFix' });

      const { progress, warnings } = updateProgress(course, hazards, get().progress, fix);
      set({ progress, status: progress.status });
      if (warnings.length > 0) onWarnings(warnings, progress.atM);
      fixTimer = setTimeout(() => expireFix(fix), FIX_TIMEOUT_MS);
    }

    const unsubscribe = position.subscribe(handlePosition);
    handlePosition();
    return () => {
      clearTimeout(fixTimer);
      unsubscribe();
      if (get().status !== 'arrived') set({ status: 'paused' });
    };
  },
}));

export const useFollow = hookFor(followStore);
