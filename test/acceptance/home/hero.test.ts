import { screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '@/utils/dates';
import { buildOrder, buildOrders, NOW, backdateByDays, backdateByHours } from '../../support/orders';
import { advanceTime, launchApp } from '../../support/testPhone';
import { getTab, listCardNumbers, pressButton } from '../../support/userActions';

const getHero = () => within(screen.getByTestId('hero'));

test('acceptance 1: an impact 5 order from 10 h ago opens Home on Breaking', async () => {
  await launchApp([buildOrder({ title: 'Closing the Harbors', impactScore: 5, ...backdateByHours(10) })]);

  expect(getTab('Home')).toBeSelected();
  expect(getHero().getByText('Breaking')).toBeOnTheScreen();
  expect(getHero().getByText('Closing the Harbors')).toBeOnTheScreen();
  expect(getHero().getByText('New · 10 h ago')).toBeOnTheScreen();
});

test('acceptance 2: no order this week or within 72 h gives Perspective', async () => {
  await launchApp([buildOrder({ impactScore: 5, ...backdateByDays(9) })]);

  expect(getHero().getByText('Perspective')).toBeOnTheScreen();
});

test('This Week shows the count and the average impact', async () => {
  await launchApp(buildOrders({ impactScore: 2 }, { impactScore: 3 }, { impactScore: null }));

  expect(getHero().getByLabelText('Published: 3 orders')).toBeOnTheScreen();
  expect(getHero().getByLabelText('Average impact: 2.5 of 5')).toBeOnTheScreen();
});

test('"+1 more" reveals the other Breaking order', async () => {
  await launchApp(
    buildOrders(
      { impactScore: 5, ...backdateByHours(9) },
      { title: 'Second Order', impactScore: 4, ...backdateByHours(2) },
    ),
  );

  await pressButton('+1 more');

  expect(getHero().getByText('Second Order')).toBeOnTheScreen();
});

test('the Breaking card opens its order', async () => {
  await launchApp([buildOrder({ impactScore: 5, ...backdateByHours(10) })]);

  await pressButton(/^Breaking/);

  expect(screen.getByText('In plain language')).toBeOnTheScreen();
});

test('a Perspective topic opens its orders of this year', async () => {
  await launchApp(
    buildOrders({ topics: ['trade'], ...backdateByDays(40) }, { topics: ['trade'], ...backdateByDays(400) }),
  );

  await pressButton(/^Trade: 1 in 2030/);

  expect(listCardNumbers()).toEqual([90001]);
});

test('Breaking ends while the app is open and offline', async () => {
  const phone = await launchApp([buildOrder({ impactScore: 5, ...backdateByHours(71) })]);
  await phone.setIsOnline(false);
  expect(getHero().getByText('Breaking')).toBeOnTheScreen();

  await advanceTime(HOUR_MS);

  expect(getHero().getByText('Perspective')).toBeOnTheScreen();
});

test('returning to the foreground in a later week ends This Week', async () => {
  const phone = await launchApp();
  await phone.setIsOnline(false);
  jest.setSystemTime(NOW + 7 * 24 * HOUR_MS);

  await phone.returnToForeground();

  expect(getHero().getByText('Perspective')).toBeOnTheScreen();
});
