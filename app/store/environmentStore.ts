import { createStore } from 'zustand';
import type { Services } from '@/services/services';
import { toCalendarDate } from '@/utils/dates';

interface EnvironmentState {
  isOnline: boolean;
  /** Epoch milliseconds, updated once a minute. */
  now: number;
  /** The device's calendar date. */
  today: string;
  updateTime(): void;
  /** Asks the operating system for the connection state, and returns `isOnline`. */
  updateConnection(): Promise<boolean>;
}

export type EnvironmentStore = ReturnType<typeof createEnvironmentStore>;

export function createEnvironmentStore({ device, network }: Services) {
  function readTime() {
    const now = device.getNow();
    return { now, today: toCalendarDate(now) };
  }

  return createStore<EnvironmentState>((set) => ({
    isOnline: true,
    ...readTime(),
    updateTime: () => set(readTime()),

    async updateConnection() {
      const isOnline = await network.checkIsOnline();
      set({ isOnline });
      return isOnline;
    },
  }));
}
