import { screen } from '@testing-library/react-native';
import { buildOrders, backdateByDays } from '../../support/orders';
import { launchApp } from '../../support/testPhone';
import {
  followTopic,
  getButton,
  listCardNumbers,
  openTab,
  pressButton,
  selectRadio,
  toggleCheckbox,
  typeText,
} from '../../support/userActions';

const ALL_NUMBERS = [90004, 90003, 90002, 90001];

beforeEach(async () => {
  await launchApp(
    buildOrders(
      {
        impactScore: 5,
        affectedGroups: ['federal-employees'],
        president: 'Kim Example',
        ...backdateByDays(400),
      },
      {
        impactScore: 3,
        affectedGroups: ['federal-employees'],
        legalStatus: 'revoked',
        ...backdateByDays(40),
      },
      { impactScore: 5, affectedGroups: ['veterans'], topics: ['trade'], ...backdateByDays(20) },
      { impactScore: 4, affectedGroups: ['veterans', 'federal-employees'], ...backdateByDays(10) },
    ),
  );
  await openTab('Browse');
});

async function selectDraft(...names) {
  await pressButton(/^Filters/);
  for (const name of names) await toggleCheckbox(name);
}

async function applyFilters(...names) {
  await selectDraft(...names);
  await pressButton(/^Apply/);
}

test('acceptance 5: every card matches the applied group and impact range', async () => {
  await applyFilters('Federal employees', '4 Major', '5 Broad');

  expect(listCardNumbers()).toEqual([90004, 90001]);
});

test('acceptance 5: Reset returns the full list', async () => {
  await applyFilters('Federal employees', '4 Major', '5 Broad');

  await pressButton('Filters · 2');
  await pressButton('Reset');

  expect(listCardNumbers()).toEqual(ALL_NUMBERS);
});

test.each([
  ['Trade', 90003],
  ['Kim Example', 90001],
  ['Revoked', 90002],
])('the filter "%s" keeps only its order', async (name, expectedNumber) => {
  await applyFilters(name);

  expect(listCardNumbers()).toEqual([expectedNumber]);
});

test('Apply shows the count that it will give', async () => {
  await selectDraft('Veterans');

  expect(getButton('Apply · 2 orders')).toBeOnTheScreen();
});

test('closing the sheet discards the draft', async () => {
  await selectDraft('Veterans');

  await pressButton('Close');
  await pressButton('Filters');

  expect(getButton('Apply · 4 orders')).toBeOnTheScreen();
});

test('a chip removes only its own filter', async () => {
  await applyFilters('Veterans', '5 Broad');

  await pressButton('Remove filter: Veterans');

  expect(listCardNumbers()).toEqual([90003, 90001]);
});

test('a date preset limits the list by publication date', async () => {
  await selectDraft();
  await selectRadio('Last 30 days');
  await pressButton(/^Apply/);

  expect(listCardNumbers()).toEqual([90004, 90003]);
});

test('a custom date range includes both of its ends', async () => {
  await selectDraft();
  await selectRadio('Pick dates');
  await typeText('Published from', backdateByDays(40).publicationDate);
  await typeText('Published to', backdateByDays(20).publicationDate);
  await pressButton(/^Apply/);

  expect(listCardNumbers()).toEqual([90003, 90002]);
});

test('the Following chip shows the followed topics', async () => {
  await followTopic('Trade');
  await openTab('Browse');

  await toggleCheckbox('Following');

  expect(listCardNumbers()).toEqual([90003]);
});

test('Clear on the empty state removes the filters and the search text', async () => {
  await applyFilters('Veterans');
  await typeText('Search orders', 'zeppelin');
  expect(screen.getByText('No orders match these filters')).toBeOnTheScreen();

  await pressButton('Clear');

  expect(listCardNumbers()).toEqual(ALL_NUMBERS);
});

test('sorting by impact puts the highest scores first', async () => {
  await pressButton('Sort: Newest first');
  await selectRadio('Highest impact');

  expect(listCardNumbers()).toEqual([90003, 90001, 90004, 90002]);
});
