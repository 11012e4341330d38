import AsyncStorage from '@react-native-async-storage/async-storage';
import SqliteStorage from 'expo-sqlite/kv-store';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDevice } from './nativeDevice';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import type { Services } from './services';

/** Push is left to the entry point, because importing expo-notifications fails in Expo Go on Android. */
export const nativeServices: Omit<Services, 'api' | 'pushDevice'> = {
  userStorage: AsyncStorage,
  // The archive exceeds the 2 MB that AsyncStorage can read back as one value on Android.
  cacheStorage: SqliteStorage,
  network: nativeNetworkMonitor,
  device: nativeDevice,
  DatePicker: NativeDatePicker,
};
