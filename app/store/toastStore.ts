import { createStore } from 'zustand';

const TOAST_DURATION_MS = 8000;

interface ToastContent {
  message: string;
  onRetry?(): void;
}

interface ToastState {
  toast: ToastContent | null;
  showToast(toast: ToastContent): void;
  /** Does nothing when another toast has replaced `toast`. */
  hideToast(toast: ToastContent): void;
}

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    toast: null,

    showToast(toast) {
      clearTimeout(timer);
      timer = setTimeout(() => get().hideToast(toast), TOAST_DURATION_MS);
      set({ toast });
    },

    hideToast(toast) {
      if (get().toast === toast) set({ toast: null });
    },
  }));
}
