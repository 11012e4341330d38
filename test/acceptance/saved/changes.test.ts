import { screen } from '@testing-library/react-native';
import { buildOrders, relateOrders } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import { openTab, saveOrder } from '../../support/userActions';

const queryTabDot = () => screen.queryByLabelText('Saved, a saved order changed');

function buildRelatedPair(type) {
  const [earlier, later] = buildOrders({}, {});
  relateOrders(later, type, earlier);
  return [earlier, later];
}

async function relateAfterSaving(type) {
  const phone = await launchApp();
  await saveOrder();
  await openTab('Home');
  phone.server.storeOrders(buildRelatedPair(type));
  await phone.returnToForeground();
  return phone;
}

test('a later order’s action puts a dot on the Saved tab', async () => {
  await relateAfterSaving('revokes');

  expect(queryTabDot()).toBeOnTheScreen();
});

test('the saved card names the change', async () => {
  await relateAfterSaving('revokes');

  await openTab('Saved');

  expect(screen.getByText('Changed since you saved it. EO 90002 revokes this order.')).toBeOnTheScreen();
});

test('a change that was seen has no dot after a relaunch', async () => {
  const phone = await relateAfterSaving('revokes');
  await openTab('Saved');

  await phone.relaunchApp();

  expect(queryTabDot()).toBeNull();
});

test('a similar order is not a change', async () => {
  await relateAfterSaving('similar');

  expect(queryTabDot()).toBeNull();
});

test('an action from before saving is not a change', async () => {
  await launchApp(buildRelatedPair('amends'));

  await saveOrder(90001);

  expect(screen.queryByText(/Changed since/)).toBeNull();
});
