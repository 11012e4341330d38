import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/api/apiClient';
import { FakeApiServer } from '../../../dev/fakes/FakeApiServer';
import { buildOrder, buildOrders } from '../../support/orders';
import { advanceTime, launchApp, TestPhone } from '../../support/testPhone';
import { listCardNumbers, pressButton, pullToRefresh } from '../../support/userActions';

const FAULTS = ['timeout', '500', 'malformed-body', 'captive-portal'];

async function launchWithFault(fault) {
  const phone = new TestPhone();
  phone.fault = fault;
  return phone.launchApp();
}

test.each(FAULTS)('the fault "%s" keeps the cache and shows the retry toast', async (fault) => {
  const phone = await launchApp();
  phone.fault = fault;

  await phone.relaunchApp();
  if (fault === 'timeout') await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Couldn’t check for new orders.')).toBeOnTheScreen();
  expect(listCardNumbers()).toEqual([90001]);
});

test.each(FAULTS)('the fault "%s" without a cache shows the full-screen retry', async (fault) => {
  await launchWithFault(fault);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Couldn’t load the orders')).toBeOnTheScreen();
});

test('the full-screen retry loads the orders', async () => {
  const phone = await launchWithFault('500');
  phone.fault = 'none';

  await pressButton('Retry');

  expect(listCardNumbers()).toEqual([90001]);
});

test('the toast’s Retry syncs again', async () => {
  const phone = await launchApp();
  phone.server.storeOrders([buildOrder({ eoNumber: 90002 })]);
  phone.fault = '500';
  await pullToRefresh();
  phone.fault = 'none';

  await pressButton('Retry');

  expect(listCardNumbers()).toEqual([90002, 90001]);
});

test('a slow first sync shows a skeleton', async () => {
  await launchWithFault('delay');

  expect(screen.getByLabelText('Loading orders')).toBeOnTheScreen();
});

test('a server without orders has its own state', async () => {
  await launchWithFault('empty');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('an incomplete first sync shows its orders with totals marked as lower bounds', async () => {
  const phone = new TestPhone(buildOrders({}, {}, {}));
  phone.server.pageSize = 2;
  phone.failRequests('cursor=');

  await phone.launchApp();

  expect(listCardNumbers()).toEqual([90003, 90002]);
  expect(screen.getByLabelText('Published: 2+ orders')).toBeOnTheScreen();
});

test('an interrupted sync skips nothing later', async () => {
  const phone = await launchApp();
  phone.server.storeOrders([buildOrder({ eoNumber: 90002 }), buildOrder({ eoNumber: 90003 })]);
  phone.server.pageSize = 1;
  phone.failRequests('cursor=');
  await pullToRefresh();
  phone.failRequests(null);

  await phone.relaunchApp();

  expect(listCardNumbers()).toEqual([90003, 90002, 90001]);
});

test('overlapping syncs run once', async () => {
  const phone = await launchWithFault('delay');

  await phone.returnToForeground();
  await pullToRefresh();
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(phone.listRequestedPaths()).toEqual(['/orders']);
});

test('a sync without changes does not rewrite the cache', async () => {
  const phone = await launchApp();
  const setItem = jest.spyOn(phone.cacheStorage, 'setItem');

  await phone.relaunchApp();

  expect(phone.listRequestedPaths()).toEqual(['/orders', '/orders']);
  expect(setItem).not.toHaveBeenCalled();
});

test('another datasetId replaces the cache', async () => {
  const phone = await launchApp();
  phone.server = new FakeApiServer([buildOrder({ eoNumber: 90050 })]);
  phone.server.datasetId = 'another-dataset';

  await pullToRefresh();

  expect(listCardNumbers()).toEqual([90050]);
});

test('reconnecting syncs again when the request from the lost connection times out', async () => {
  const phone = await launchWithFault('timeout');
  await phone.setIsOnline(false);
  phone.fault = 'none';

  await phone.setIsOnline(true);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(listCardNumbers()).toEqual([90001]);
});
