import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { BreakingEvent, PushDevice, PushPermission } from './pushService';

/** The server names this channel in every Android alert. */
const ANDROID_CHANNEL_ID = 'breaking';

export function createNativePushDevice(): PushDevice {
  let currentToken: string | undefined;

  Notifications.setNotificationHandler({
    // Android shows no banner for a silent notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      await createAndroidChannel();
      currentToken ??= String((await Notifications.getDevicePushTokenAsync()).data);
      return currentToken;
    },

    onTokenChange(handler) {
      // The listener also fires for every token request, so only a different token counts as a rotation.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        const isRotation = currentToken !== undefined && currentToken !== data;
        currentToken = String(data);
        if (isRotation) handler();
      });
      return () => subscription.remove();
    },

    onBreaking: subscribeToAlerts,
  };
}

function subscribeToAlerts(handler: (event: BreakingEvent) => void): () => void {
  function emitEvent(kind: BreakingEvent['kind'], notification: Notifications.Notification) {
    const documentNumber = notification.request.content.data?.documentNumber;
    if (typeof documentNumber === 'string') handler({ kind, documentNumber });
  }

  function handleResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    emitEvent('opened', response.notification);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => emitEvent('received', notification)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Breaking orders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Reads `status`, because `granted` ignores Android's per-app notification switch. */
function toPushPermission({ status }: Notifications.NotificationPermissionsStatus): PushPermission {
  return status === 'granted' ? 'granted' : 'denied';
}
