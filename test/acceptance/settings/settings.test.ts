import { screen } from '@testing-library/react-native';
import { darkTheme } from '@/theme/theme';
import { launchApp } from '../../support/testPhone';
import {
  addNote,
  clearCache,
  followTopic,
  getButton,
  openOrder,
  openTab,
  pressButton,
  saveOrder,
  selectRadio,
} from '../../support/userActions';

let phone;

beforeEach(async () => {
  phone = await launchApp();
  await openTab('Settings');
});

test.each(['Version 1.2.3', 'Updated 3:00 PM', /not affiliated with, endorsed or sponsored/])(
  'Settings shows %s',
  (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test.each([
  ['Summaries and scores', 'Ceremonial or administrative.'],
  ['Data source', /published since 1994/],
  ['Privacy', /no accounts/],
  ['Independence', /information and education only/],
])('the page "%s" opens', async (title, expectedText) => {
  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the dark appearance applies to the app and to the system’s controls', async () => {
  await selectRadio('Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkTheme.colors.text });
  expect(phone.device.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

test('a followed topic is kept after a relaunch', async () => {
  await followTopic('Health');

  await phone.relaunchApp();
  await openTab('Settings');

  expect(getButton('Followed topics. Health')).toBeOnTheScreen();
});

test('Clear cache removes the archive and the texts of unsaved orders', async () => {
  await openOrder();
  await phone.setIsOnline(false);

  await clearCache();

  expect(await phone.cacheStorage.getAllKeys()).toEqual([]);
});

test('Clear cache leaves the user’s data as it was', async () => {
  await followTopic('Health');
  await saveOrder();
  await addNote('Ask payroll');
  await phone.setIsOnline(false);
  const expectedItems = new Map(phone.userStorage.items);

  await clearCache();

  expect(phone.userStorage.items).toEqual(expectedItems);
});

test('Clear cache downloads everything again when online', async () => {
  phone.fetch.mockClear();

  await clearCache();

  expect(phone.fetch.mock.calls.map(([request]) => request.url)).toEqual(['http://127.0.0.1/orders']);
});

test('Clear cache warns when offline', async () => {
  await phone.setIsOnline(false);

  await pressButton('Clear cache');

  expect(screen.getByText(/You’re offline, so only your saved orders/)).toBeOnTheScreen();
});
