import { defineStore, hookFor } from './define-store';

const TAB_BAR_HEIGHT = 84;

type DockState = {
  /** The total height that content keeps free at the bottom of the screen: `barsHeight` plus `noticeHeight`. */
  height: number;
  barsHeight: number;
  noticeHeight: number;
  setBarsHeight(barsHeight: number): void;
  setNoticeHeight(noticeHeight: number): void;
};

const dockStore = defineStore<DockState>((set, get) => ({
  height: TAB_BAR_HEIGHT,
  barsHeight: TAB_BAR_HEIGHT,
  noticeHeight: 0,
  setBarsHeight: (barsHeight) => set({ barsHeight, height: barsHeight + get().noticeHeight }),
  setNoticeHeight: (noticeHeight) => set({ noticeHeight, height: get().barsHeight + noticeHeight }),
}));

export const useDock = hookFor(dockStore);
