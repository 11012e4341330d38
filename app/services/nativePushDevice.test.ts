import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushDevice } from './nativePushDevice';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const buildNotification = (data) => ({ request: { content: { data } } });
const handler = jest.fn();

beforeEach(() => jest.clearAllMocks());

test('the channel exists before the permission prompt on Android only', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });

  await createNativePushDevice().requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['breaking'] : []);
});

test('notifications that are switched off for the app count as denied', async () => {
  expect(await createNativePushDevice().getPermission()).toBe('denied');
});

test.each([
  ['first-token', 0],
  ['second-token', 1],
])('the token event "%s" after "first-token" reports %i rotations', async (data, expectedCount) => {
  const device = createNativePushDevice();
  device.onTokenChange(handler);
  await device.getToken();

  Notifications.addPushTokenListener.mock.lastCall[0]({ data });

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test('the alert that launched the app is reported as opened', () => {
  const notification = buildNotification({ documentNumber: '2030-90001' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  createNativePushDevice().onBreaking(handler);

  expect(handler).toHaveBeenCalledWith({ kind: 'opened', documentNumber: '2030-90001' });
});

test('a notification without a document number is ignored', () => {
  createNativePushDevice().onBreaking(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification(null));

  expect(handler).not.toHaveBeenCalled();
});
