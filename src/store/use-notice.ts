import type { ParseKeys } from 'i18next';
import { defineStore, hookFor } from './define-store';

export type Notice = {
  message: ParseKeys;
  values?: Record<string, string | number>;
  /** A notice with an action stays until it is answered or dismissed, however long reaching it takes. */
  action?: { label: ParseKeys; run(): void };
  /** Disables the timeout of a notice that has no action. */
  persistent?: boolean;
  onDismiss?(): void;
};

type NoticeState = { notice: Notice | null; show(notice: Notice): void; answer(): void; dismiss(): void };

/** The one toast, which is also read out to screen readers. */
export const noticeStore = defineStore<NoticeState>((set, get) => ({
  notice: null,
  show: (notice) => set({ notice }),
  answer() {
    const action = get().notice?.action;
    set({ notice: null });
    action?.run();
  },
  dismiss() {
    get().notice?.onDismiss?.();
    set({ notice: null });
  },
}));

export const useNotice = hookFor(noticeStore);
