import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/testPhone';
import { addNote, clearCache, openOrder, openTab, pressButton, saveOrder } from '../../support/userActions';

async function openSavedOrderOffline(phone) {
  await phone.relaunchApp({ isOnline: false });
  await openTab('Saved');
  await pressButton('Improving Harbor Signs');
}

test('a saved order keeps its full text offline after Clear cache', async () => {
  const phone = await launchApp();
  await saveOrder();
  await phone.setIsOnline(false);
  await clearCache();

  await openSavedOrderOffline(phone);
  await pressButton('Read the full text here');

  expect(screen.getByText(/shall repaint harbor signs/)).toBeOnTheScreen();
});

test('an order saved offline keeps its summary after Clear cache', async () => {
  const phone = await launchApp();
  await phone.setIsOnline(false);
  await saveOrder();
  await clearCache();

  await openSavedOrderOffline(phone);

  expect(screen.getByText(/report on their progress every year/)).toBeOnTheScreen();
});

test('the text of an order saved offline is fetched at the next sync', async () => {
  const phone = await launchApp();
  await phone.setIsOnline(false);
  await openOrder();
  await pressButton('Save order');
  await phone.relaunchApp({ isOnline: true });

  await openSavedOrderOffline(phone);
  await pressButton('Read the full text here');

  expect(screen.getByText(/shall repaint harbor signs/)).toBeOnTheScreen();
});

test('a note stays beside its title when the whole cache is lost', async () => {
  const phone = await launchApp();
  await saveOrder();
  await addNote('Ask payroll');
  phone.cacheStorage.items.clear();

  await phone.relaunchApp({ isOnline: false });
  await openTab('Saved');

  expect(screen.getByText('Improving Harbor Signs')).toBeOnTheScreen();
  expect(screen.getByText('Ask payroll')).toBeOnTheScreen();
});
