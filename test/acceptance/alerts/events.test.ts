import { act, screen } from '@testing-library/react-native';
import { ALERT_RESYNC_DELAY_MS } from '@/store/startAutomaticUpdates';
import { FakePushDevice } from '../../../dev/fakes/FakePushDevice';
import { buildOrder, backdateByHours } from '../../support/orders';
import { advanceTime, launchApp, TestPhone } from '../../support/testPhone';
import { openTab, returnToTabRoot } from '../../support/userActions';

const ORDER = buildOrder({
  eoNumber: 90002,
  title: 'Closing the Harbors',
  impactScore: 5,
  ...backdateByHours(0),
});
const { documentNumber } = ORDER;

const getDetailHeading = () => screen.getByRole('heading', { name: ORDER.title });

async function emitAlert(phone, kind) {
  act(() => phone.pushDevice.emitBreaking({ kind, documentNumber }));
  await advanceTime();
}

function launchFromAlert() {
  const phone = new TestPhone([ORDER]);
  phone.pushDevice = new FakePushDevice('granted', { kind: 'opened', documentNumber });
  return phone.launchApp();
}

test('a tapped alert opens an order that the list does not have', async () => {
  const phone = await launchApp();
  await openTab('Settings');
  phone.server.storeOrders([ORDER]);
  phone.failRequests('since=');

  await emitAlert(phone, 'opened');

  expect(getDetailHeading()).toBeOnTheScreen();
});

test('an alert opens its order from a cold start', async () => {
  await launchFromAlert();

  expect(getDetailHeading()).toBeOnTheScreen();
});

test('Home lies under an order opened from a cold start', async () => {
  await launchFromAlert();

  await returnToTabRoot('Home');

  expect(screen.getByText('Activity Pulse')).toBeOnTheScreen();
});

test('a foreground alert syncs and updates Home', async () => {
  const phone = await launchApp();
  phone.server.storeOrders([ORDER]);

  await emitAlert(phone, 'received');

  expect(screen.getByText('Breaking')).toBeOnTheScreen();
});

test('a foreground alert syncs again when the first answer lacked its order', async () => {
  const phone = await launchApp();
  await emitAlert(phone, 'received');
  phone.server.storeOrders([ORDER]);

  await advanceTime(ALERT_RESYNC_DELAY_MS);

  expect(screen.getByText('Breaking')).toBeOnTheScreen();
});
