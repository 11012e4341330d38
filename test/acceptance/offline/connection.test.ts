import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/utils/dates';
import { buildOrder, NOW } from '../../support/orders';
import { launchApp, TestPhone } from '../../support/testPhone';
import { getButton, isRefreshEnabled, listCardNumbers, openTab } from '../../support/userActions';

async function launchOfflineWithoutCache() {
  const phone = new TestPhone();
  phone.network.setIsOnline(false);
  return phone.launchApp();
}

test('acceptance 10: offline, Browse shows the bar and the list, and refresh is disabled', async () => {
  const phone = await launchApp();
  expect(isRefreshEnabled()).toBe(true);

  await phone.relaunchApp({ isOnline: false });
  await openTab('Browse');

  expect(screen.getByText('Offline — showing data from 3:00 PM')).toBeOnTheScreen();
  expect(listCardNumbers()).toEqual([90001]);
  expect(isRefreshEnabled()).toBe(false);
});

test.each(['Home', 'Saved', 'Settings'])('%s shows the offline bar', async (tab) => {
  const phone = await launchApp();

  await phone.setIsOnline(false);
  await openTab(tab);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('the offline bar includes the day of an older sync', async () => {
  const phone = await launchApp();
  jest.setSystemTime(NOW + 3 * DAY_MS);

  await phone.relaunchApp({ isOnline: false });

  expect(screen.getByText('Offline — showing data from Mar 6, 3:00 PM')).toBeOnTheScreen();
});

test('reconnecting syncs by itself', async () => {
  const phone = await launchApp();
  await phone.setIsOnline(false);
  phone.server.storeOrders([buildOrder({ eoNumber: 90002 })]);

  await phone.setIsOnline(true);

  expect(listCardNumbers()).toEqual([90002, 90001]);
});

test('a first launch without a connection shows the full-screen retry', async () => {
  await launchOfflineWithoutCache();

  expect(screen.getByText('Couldn’t load the orders')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test.each([
  ['Saved', 'Save orders to find them here'],
  ['Settings', 'Appearance'],
])('%s is reachable from the full-screen retry', async (tab, expectedText) => {
  await launchOfflineWithoutCache();

  await openTab(tab);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
