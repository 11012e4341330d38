import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../support/orders';
import { launchApp, TestPhone } from '../../support/testPhone';
import {
  addNote,
  confirmDialog,
  listCardNumbers,
  openOrder,
  openTab,
  pressButton,
  saveOrder,
} from '../../support/userActions';
import storedVersion1 from './userDataVersion1.json';

const DISK_FULL = new Error('SQLITE_FULL: database or disk is full');

function createPhoneWithUserData(entries) {
  const phone = new TestPhone();
  for (const [key, value] of Object.entries(entries)) {
    phone.userStorage.items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return phone;
}

test('a version 1 note opens', async () => {
  await createPhoneWithUserData(storedVersion1).launchApp();

  await openTab('Saved');

  expect(screen.getByText('Ask payroll 👍🏽')).toBeOnTheScreen();
});

test('a version 1 appearance applies', async () => {
  const phone = await createPhoneWithUserData(storedVersion1).launchApp();

  expect(phone.device.setNativeAppearance).toHaveBeenCalledWith('dark');
});

test('version 1 alert settings register the same install', async () => {
  const phone = await createPhoneWithUserData(storedVersion1).launchApp();

  expect(phone.server.registrations.get(storedVersion1.preferences.state.installId).topics).toEqual([
    'trade',
  ]);
});

test('a cache of another version is not read', async () => {
  const phone = await launchApp();
  const { items } = phone.cacheStorage;
  items.set('archive', JSON.stringify({ ...JSON.parse(items.get('archive')), version: 99 }));

  await phone.relaunchApp({ isOnline: false });

  expect(screen.getByText('Couldn’t load the orders')).toBeOnTheScreen();
});

test.each([
  ['truncated', '{"version":1,"value":{"orders":[{"docum'],
  ['wrongly shaped', '{"version":1,"value":{"orders":[null]}}'],
])('a %s cache is discarded and fetched again', async (_description, text) => {
  const phone = new TestPhone();
  phone.cacheStorage.items.set('archive', text);
  await phone.launchApp();

  await phone.relaunchApp({ isOnline: false });

  expect(listCardNumbers()).toEqual([90001]);
});

test.each([
  ['truncated', '{"version":1,"state":{"savedOrders":[{"note":"Ask pay'],
  ['newer', '{"version":2,"state":{"savedOrders":[]}}'],
])('%s user data is never overwritten', async (_description, text) => {
  const phone = await createPhoneWithUserData({ 'saved-orders': text }).launchApp();

  await saveOrder();

  expect(screen.getByText('Couldn’t read your saved orders and notes.')).toBeOnTheScreen();
  expect(phone.userStorage.items.get('saved-orders')).toBe(text);
});

test('"Try again" restores the notes after a failed read', async () => {
  const phone = await createPhoneWithUserData({ 'saved-orders': '' }).launchApp();
  phone.userStorage.items.set('saved-orders', JSON.stringify(storedVersion1['saved-orders']));
  await openTab('Saved');

  await pressButton('Try again');

  expect(screen.getByText('Ask payroll 👍🏽')).toBeOnTheScreen();
});

test('starting over keeps a copy of the unreadable data', async () => {
  const phone = await createPhoneWithUserData({ 'saved-orders': '{"damaged' }).launchApp();

  await pressButton('Start over');
  await confirmDialog('Yes, start over');

  expect(screen.queryByText(/Couldn’t read/)).toBeNull();
  expect([...phone.userStorage.items.values()]).toContain('{"damaged');
});

test('a note typed while the stored ones were unreadable is merged with them', async () => {
  const phone = await createPhoneWithUserData({ 'saved-orders': '' }).launchApp();
  await saveOrder();
  await addNote('Call Sam');
  phone.userStorage.items.set('saved-orders', JSON.stringify(storedVersion1['saved-orders']));

  await pressButton('Try again');

  expect(phone.userStorage.items.get('saved-orders')).toMatch(/Ask payroll.*Call Sam/);
});

test('a failed write of a note is shown', async () => {
  const phone = await launchApp();
  await saveOrder();
  jest.spyOn(phone.userStorage, 'setItem').mockRejectedValue(DISK_FULL);

  await addNote('Ask payroll');

  expect(screen.getByText('Couldn’t store your saved orders and notes.')).toBeOnTheScreen();
});

test('"Try again" stores the note after a failed write', async () => {
  const phone = await launchApp();
  await saveOrder();
  jest.spyOn(phone.userStorage, 'setItem').mockRejectedValueOnce(DISK_FULL);
  await addNote('Ask payroll');

  await pressButton('Try again');

  expect(phone.userStorage.items.get('saved-orders')).toContain('Ask payroll');
});

test('a failed write of the cache is shown, and the orders stay readable', async () => {
  const phone = new TestPhone();
  jest.spyOn(phone.cacheStorage, 'setItem').mockRejectedValue(DISK_FULL);

  await phone.launchApp();

  expect(screen.getByText(/Couldn’t keep orders for offline reading/)).toBeOnTheScreen();
  expect(listCardNumbers()).toEqual([90001]);
});

test('a screen that fails to render offers a way back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp([buildOrder({ provisions: [null] })]);
  await openOrder();

  await pressButton('Go back');

  expect(listCardNumbers()).toEqual([90001]);
  logError.mockRestore();
});
