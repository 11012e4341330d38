import { screen, within } from '@testing-library/react-native';
import { buildOrder, buildOrders, repeatOptions, backdateByDays } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import { listCardNumbers, openOrder, openTab, pressButton, typeText } from '../../support/userActions';

const getRecentList = () => within(screen.getByTestId('recent-orders'));

test('acceptance 3: 12 orders by the third day use condensed cards', async () => {
  await launchApp(buildOrders(...repeatOptions(12)));

  expect(getRecentList().getAllByTestId('order-row')).toHaveLength(12);
});

test('acceptance 3: 4 orders by the third day use full cards', async () => {
  await launchApp(buildOrders(...repeatOptions(4)));

  expect(getRecentList().getAllByTestId('order-card')).toHaveLength(4);
});

test('a week without orders shows the latest ones', async () => {
  await launchApp([buildOrder(backdateByDays(60))]);

  expect(screen.getByText('Latest orders')).toBeOnTheScreen();
  expect(listCardNumbers()).toEqual([90001]);
});

test('acceptance 4: the Trade tile opens the Trade orders of the last 30 days', async () => {
  await launchApp(
    buildOrders(
      { topics: ['trade'], ...backdateByDays(30) },
      { topics: ['trade'], ...backdateByDays(29) },
      { topics: ['health'], ...backdateByDays(5) },
      { topics: ['health', 'trade'], ...backdateByDays(0) },
    ),
  );

  await pressButton('Trade, 2 orders in the last 30 days');

  expect(listCardNumbers()).toEqual([90004, 90002]);
});

test('a tile replaces the search text in Browse', async () => {
  await launchApp();
  await openTab('Browse');
  await typeText('Search orders', 'zeppelin');
  await openTab('Home');

  await pressButton(/^Government, 1 order/);

  expect(listCardNumbers()).toEqual([90001]);
});

test('a tile shows the list when Browse was left on an order', async () => {
  await launchApp();
  await openOrder();
  await openTab('Home');

  await pressButton(/^Government, 1 order/);

  expect(screen.getByTestId('result-count')).toHaveTextContent('1 order');
});

test('Topic Trend says when the last 30 days have no order', async () => {
  await launchApp([buildOrder(backdateByDays(30))]);

  expect(screen.getByText('No orders in the last 30 days')).toBeOnTheScreen();
});

test('Topic Trend says when the orders have no topics yet', async () => {
  await launchApp([buildOrder({ impactScore: null })]);

  expect(screen.getByText('1 order, no topics yet')).toBeOnTheScreen();
});

test('a date under Coming up opens its order', async () => {
  await launchApp([buildOrder({ keyDates: [{ date: '2030-03-20', kind: 'deadline', sourceSpans: [] }] })]);

  await pressButton(/^Deadline Mar 20, 2030/);

  expect(screen.getByText('Key dates')).toBeOnTheScreen();
});

test('Coming up is hidden without a future date', async () => {
  await launchApp([buildOrder({ keyDates: [{ date: '2030-03-05', kind: 'deadline', sourceSpans: [] }] })]);

  expect(screen.queryByText('Coming up')).toBeNull();
});

test('the welcome card leads to the topic list', async () => {
  await launchApp();

  await pressButton('Choose topics');

  expect(screen.getByRole('checkbox', { name: 'Trade' })).toBeOnTheScreen();
});

test('a dismissed welcome card stays dismissed after a relaunch', async () => {
  const phone = await launchApp();
  await pressButton('Got it');

  await phone.relaunchApp();

  expect(screen.queryByText(/Hereby is independent/)).toBeNull();
});
