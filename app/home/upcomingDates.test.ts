import { buildOrders, TODAY } from '../../test/support/orders';
import { selectUpcomingDates } from './upcomingDates';

const buildDeadlines = (...dates) => ({ keyDates: dates.map((date) => ({ date, kind: 'deadline' })) });
const listDates = (...optionsList) =>
  selectUpcomingDates(buildOrders(...optionsList), TODAY).map(({ date }) => date);

test('the soonest date comes first, and today counts', () => {
  expect(listDates(buildDeadlines('2030-05-01'), buildDeadlines(TODAY))).toEqual([TODAY, '2030-05-01']);
});

test('an order contributes only its next date', () => {
  expect(listDates(buildDeadlines('2030-01-01', '2030-04-01', '2030-04-02'))).toEqual(['2030-04-01']);
});

test.each(['revoked', 'superseded'])('a %s order contributes no date', (legalStatus) => {
  expect(listDates({ legalStatus, ...buildDeadlines('2030-04-01') })).toEqual([]);
});
