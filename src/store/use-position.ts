import { isOnIsland } from '@/lib/island/on-island';
import { FIX_INTERVAL_MS, isDue, type Fix } from '@/lib/position';
import type { Permission } from '@/services/permission';
import { defineStore, hookFor } from './define-store';

type PositionState = {
  /** Null until the first check. */
  permission: Permission | null;
  /** No fix yet is `unknown`, never `away`. `unavailable` means that the device could not find one. */
  whereabouts: 'unknown' | 'unavailable' | 'island' | 'away';
  /** The position, only while it is on the island. */
  here: Fix | null;
  /** Checks the permission without prompting and, if granted, follows the position. */
  resume(): Promise<void>;
  pause(): void;
  ask(): Promise<Permission>;
};

export const positionStore = defineStore<PositionState>((set, _get, { position }) => {
  let active = false;
  let stopWatching: (() => void) | undefined;
  let last: Fix | null = null;
  let heldBack: ReturnType<typeof setTimeout> | undefined;

  function accept(fix: Fix) {
    last = fix;
    set(isOnIsland(fix) ? { whereabouts: 'island', here: fix } : { whereabouts: 'away', here: null });
  }

  function onFix(fix: Fix) {
    clearTimeout(heldBack);
    if (isDue(last, fix)) accept(fix);
    // A device that has come to rest may send nothing more, so its last word is delayed, not dropped.
    else heldBack = setTimeout(() => accept(fix), FIX_INTERVAL_MS);
  }

  async function onError() {
    const permission = await position.checkPermission();
    if (permission !== 'granted') follow(permission);
    else if (!last) set({ whereabouts: 'unavailable', here: null });
  }

  function stop() {
    clearTimeout(heldBack);
    stopWatching?.();
    stopWatching = undefined;
    last = null;
  }

  function follow(permission: Permission) {
    stop();
    set(permission === 'granted' ? { permission } : { permission, whereabouts: 'unknown', here: null });
    if (permission === 'granted' && active) stopWatching = position.watch(onFix, onError);
    return permission;
  }

  return {
    permission: null,
    whereabouts: 'unknown',
    here: null,
    async resume() {
      active = true;
      follow(await position.checkPermission());
    },
    pause() {
      active = false;
      stop();
    },
    ask: () => position.requestPermission().then(follow),
  };
});

export const usePosition = hookFor(positionStore);
