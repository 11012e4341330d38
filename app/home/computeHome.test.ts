import * as fc from 'fast-check';
import { parseQuery } from '@/browse/search/parseQuery';
import { selectOrders } from '@/browse/selectOrders';
import { addDays } from '@/utils/dates';
import { compareNewestFirst } from '@/utils/orderSorting';
import { FAKE_TOPICS } from '../../dev/fakes/FakeApiServer';
import { buildOrders } from '../../test/support/orders';
import { computeHome } from './computeHome';
import { getTotal } from './weekStats';

const PROPERTY_OPTIONS = { seed: 20300306, numRuns: 150 };

// Year ends, a leap day, and both daylight-saving changes.
const ANCHOR_DATES = ['2028-12-31', '2031-01-01', '2032-02-29', '2030-03-10', '2030-11-03'];

const archiveArbitrary = fc
  .record({
    anchorDate: fc.constantFrom(...ANCHOR_DATES),
    dayOffset: fc.integer({ min: -8, max: 35 }),
    time: fc.constantFrom('00:00', '02:30', '23:59'),
    entries: fc.array(
      fc.record({
        ageDays: fc.oneof(fc.integer({ min: -1, max: 40 }), fc.nat(420)),
        topics: fc.subarray(['trade', 'labor', 'health']),
      }),
      { minLength: 10, maxLength: 40 },
    ),
  })
  .map(({ anchorDate, dayOffset, time, entries }) => {
    const today = addDays(anchorDate, dayOffset);
    const optionsList = entries.map(({ ageDays, topics }) => ({
      publicationDate: addDays(today, -ageDays),
      topics,
    }));
    const orders = buildOrders(...optionsList).sort(compareNewestFirst);
    return { today, orders, home: computeHome(orders, FAKE_TOPICS, new Date(`${today}T${time}`).getTime()) };
  });

const countInBrowse = (orders, filters) => selectOrders(orders, parseQuery(''), filters, 'newest').length;
const computePulseAt = (localTime) => computeHome([], [], new Date(localTime).getTime()).pulse;

test('every dot’s count equals the Browse list that it opens', () => {
  const property = fc.property(archiveArbitrary, ({ orders, home: { pulse } }) => {
    for (const { count, range } of [...pulse.priorWeeks, ...pulse.currentWeeks]) {
      expect(count).toBe(countInBrowse(orders, { publishedRange: range }));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('every tile’s count equals the Browse list that it opens', () => {
  const property = fc.property(archiveArbitrary, ({ orders, home: { trend } }) => {
    for (const { count, topic } of trend.topicCounts) {
      expect(count).toBe(countInBrowse(orders, { topicIds: [topic.id], publishedRange: trend.range }));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the running total counts each order of this year once', () => {
  const property = fc.property(archiveArbitrary, ({ today, orders, home }) => {
    const dates = orders.map((order) => order.publicationDate);
    const expectedTotal = dates.filter((date) => date.startsWith(today.slice(0, 4)) && date <= today).length;
    expect(getTotal(home.pulse.currentWeeks)).toBe(expectedTotal);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('weeks run from Monday to Sunday, clipped at January 1 and today', () => {
  expect(computePulseAt('2030-01-15T12:00').currentWeeks.map((week) => week.range)).toEqual([
    { from: '2030-01-01', to: '2030-01-06' },
    { from: '2030-01-07', to: '2030-01-13' },
    { from: '2030-01-14', to: '2030-01-15' },
  ]);
});

test.each([
  ['2030-01-31T23:59', 53],
  ['2030-02-01T00:00', 0],
])('at %s the pulse has %i weeks of the prior year', (localTime, expectedCount) => {
  expect(computePulseAt(localTime).priorWeeks).toHaveLength(expectedCount);
});
