import { defineStore, hookFor } from './define-store';

/** How much of the screen's foot the floating bars cover, so that content and toasts can stay clear of them. */
const dockStore = defineStore<{ height: number; measure(height: number): void }>((set) => ({
  height: 84,
  measure: (height) => set({ height }),
}));

export const useDock = hookFor(dockStore);
