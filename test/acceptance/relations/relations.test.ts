import { screen, within } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { buildOrder, buildOrders, relateOrders, backdateByDays } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import { getButton, openOrder, pressButton } from '../../support/userActions';

function buildRevocation(relationFields = {}) {
  const statusCause = { documentNumber: '2030-90002', eoNumber: 90002, source: 'text' };
  const [earlier, later] = buildOrders(
    { title: 'Earlier Order', legalStatus: 'revoked', statusCause, ...backdateByDays(400) },
    { title: 'Later Order' },
  );
  relateOrders(later, 'revokes', earlier, relationFields);
  return [earlier, later];
}

async function showMapWithTargets(targetCount) {
  const order = buildOrder();
  for (let index = 0; index < targetCount; index += 1) relateOrders(order, 'revokes', 80001 + index);
  await launchApp([order]);
  await openOrder();
  await pressButton('View map');
}

test('acceptance 8: the earlier order’s node opens its Detail, labelled "revokes"', async () => {
  await launchApp(buildRevocation());
  await openOrder(90002);
  await pressButton('View map');

  await pressButton('This order revokes EO 90001. Earlier Order');

  expect(screen.getByRole('heading', { name: 'Earlier Order' })).toBeOnTheScreen();
  expect(screen.getByText('How it’s related: EO 90002 revokes this order.')).toBeOnTheScreen();
});

test('an edge is labelled with its relation', async () => {
  await showMapWithTargets(1);

  expect(screen.UNSAFE_getAllByType(SvgText).map((text) => text.props.children)).toContain('revokes');
});

test('the status opens the order that caused it', async () => {
  await launchApp(buildRevocation());
  await openOrder(90001);

  await pressButton('Revoked by EO 90002 on Mar 1, 2030');

  expect(screen.getByRole('heading', { name: 'Later Order' })).toBeOnTheScreen();
});

test('"What happened later" gives the direction, extent and date', async () => {
  await launchApp(buildRevocation({ isPartial: true }));

  await openOrder(90001);

  expect(screen.getByText('What happened later')).toBeOnTheScreen();
  expect(getButton('Revokes this order in part')).toHaveTextContent(/EO 90002 · Mar 1, 2030/);
});

test('the wording of an incoming relation comes from the acting order’s text', async () => {
  await launchApp(buildRevocation());
  await openOrder(90001);

  await pressButton('See the wording');

  expect(screen.getByTestId('highlight')).toHaveTextContent(
    'This order hereby revokes Executive Order 90001.',
  );
});

test('a relation from the notes names them in place of a wording', async () => {
  await launchApp(buildRevocation({ source: 'disposition_notes' }));

  await openOrder(90002);

  expect(screen.getByText('According to the Federal Register’s notes')).toBeOnTheScreen();
  expect(screen.queryByText('See the wording')).toBeNull();
});

test('an order from before 1994 appears by number and cannot be opened', async () => {
  await showMapWithTargets(1);

  const card = getButton('From before 1994, outside our records');

  expect(card).toHaveTextContent(/EO 80001/);
  expect(card).toBeDisabled();
});

test('20 nodes are drawn as a graph', async () => {
  await showMapWithTargets(19);

  expect(within(screen.getByTestId('relation-graph')).getAllByRole('button')).toHaveLength(19);
});

test('21 nodes become a complete list grouped by type', async () => {
  await showMapWithTargets(20);

  expect(screen.queryByTestId('relation-graph')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Revokes' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^EO 800/)).toHaveLength(20);
});

test('an order without relations has an empty state', async () => {
  await showMapWithTargets(0);

  expect(screen.getByText('No related orders')).toBeOnTheScreen();
});

test('the wording of an amendment is not offered as proof of a revocation from the notes', async () => {
  const [earlier, later] = buildRevocation({ source: 'disposition_notes' });
  relateOrders(later, 'amends', earlier);
  await launchApp([earlier, later]);
  await openOrder(90001);

  await pressButton('See the wording');

  expect(screen.getByText('EO 90002 amends this order.')).toBeOnTheScreen();
});
