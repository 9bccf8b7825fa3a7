import type { LatLng } from '@/lib/geo';
import { defineStore, hookFor } from './define-store';

export type MapSelection = { kind: 'site' | 'facility'; id: string };

type MapFocusState = {
  selection: MapSelection | null;
  /** Shows the saved sites in place of the filtered ones. */
  savedOnly: boolean;
  /** What the camera was last asked to bring into view. */
  target: readonly LatLng[] | null;
  focus(change: Partial<Omit<MapFocusState, 'focus'>>): void;
};

const mapFocusStore = defineStore<MapFocusState>((set) => ({
  selection: null,
  savedOnly: false,
  target: null,
  focus: (change) => set(change),
}));

export const useMapFocus = hookFor(mapFocusStore);
