import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildOrders } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import { getButton, listCardNumbers, openTab, pressButton, typeText } from '../../support/userActions';

beforeEach(async () => {
  await launchApp(
    buildOrders({ title: 'Adjusting Tariffs on Rope', legalStatus: 'amended' }, { title: 'Planting Trees' }),
  );
  await openTab('Browse');
});

test.each(['EO 90001', 'Signed Mar 1, 2030', 'Amended', 'Impact 3', /AI\s+This order tells agencies/])(
  'a card shows %s',
  (text) => {
    expect(within(getButton(/^Adjusting Tariffs/)).getByText(text)).toBeOnTheScreen();
  },
);

test('typing narrows the list', async () => {
  await typeText('Search orders', 'tarif');

  expect(listCardNumbers()).toEqual([90001]);
});

test('the matching word is highlighted', async () => {
  await typeText('Search orders', 'tarif');

  expect(screen.getByTestId('highlight')).toHaveTextContent('Tariffs');
});

test('an oversized search gets a message that names the limit', async () => {
  await typeText('Search orders', 'rope '.repeat(5000));

  expect(screen.getByText(/longer than 1,000 characters/)).toBeOnTheScreen();
});

test('the Android back button closes the filter sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Filters');

  act(() => void addListener.mock.lastCall[1]());

  expect(screen.queryByText('Reset')).toBeNull();
});
