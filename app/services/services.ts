import type { ComponentType } from 'react';
import type { ApiClient } from '@/api/apiClient';
import type { PushDevice } from './pushService';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  /** Returns the function that removes the listener. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface Device {
  appVersion: string;
  /** Epoch milliseconds. */
  getNow(): number;
  /** The user's text size, where 1 is the default. */
  getFontScale(): number;
  createUuid(): string;
  /** Rejects when the phone has no browser. */
  openInAppBrowser(url: string): Promise<void>;
  shareLink(title: string, url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  playSelectionHaptic(): void;
  /** Applies the appearance to what the system draws: keyboard, date picker and share sheet. */
  setNativeAppearance(appearance: Appearance): void;
}

export interface DatePickerProps {
  accessibilityLabel: string;
  value: string;
  minDate: string;
  maxDate: string;
  onChange(date: string): void;
}

/** Everything outside the app's own code. Each entry point supplies its own. */
export interface Services {
  api: ApiClient;
  /** Holds what the user created: saved orders, notes and preferences. */
  userStorage: KeyValueStorage;
  /** Holds what can be downloaded again. */
  cacheStorage: KeyValueStorage;
  network: NetworkMonitor;
  pushDevice: PushDevice;
  device: Device;
  DatePicker: ComponentType<DatePickerProps>;
}
