import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, Linking, PixelRatio, Platform, Share } from 'react-native';
import type { Device } from './services';

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getNow: () => Date.now(),
  getFontScale: () => PixelRatio.getFontScale(),
  createUuid: randomUUID,

  async openInAppBrowser(url) {
    await openBrowserAsync(url);
  },

  async shareLink(title, url) {
    // Android's share sheet ignores `url`.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },

  openSystemSettings: () => Linking.openSettings(),
  playSelectionHaptic: () => void selectionAsync(),
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
