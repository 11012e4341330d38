import { FAKE_TOPICS } from '../../dev/fakes/FakeApiServer';
import { buildOrder, buildOrders, NOW, backdateByDays, backdateByHours } from '../../test/support/orders';
import { computeHero } from './hero';

const computeHeroOf = (optionsList, now = NOW) => computeHero(buildOrders(...optionsList), FAKE_TOPICS, now);

test.each([
  ['1 ms before 72 h', -1, 'breaking'],
  ['at exactly 72 h', 0, 'perspective'],
])('an impact 4 order %s gives the expected mode', (_description, offsetMs, expectedMode) => {
  const order = buildOrder({ impactScore: 4, ...backdateByHours(72) });

  expect(computeHero([order], FAKE_TOPICS, NOW + offsetMs).mode).toBe(expectedMode);
});

test.each([3, null])('a new order with impact %s is not Breaking', (impactScore) => {
  expect(computeHeroOf([{ impactScore, ...backdateByHours(1) }]).mode).toBe('thisWeek');
});

test('an order is Breaking on a phone whose clock is a few minutes slow', () => {
  expect(computeHeroOf([{ impactScore: 5, ...backdateByHours(-0.1) }]).mode).toBe('breaking');
});

test('Breaking leads with the highest impact, then the newest', () => {
  const hero = computeHeroOf([
    { impactScore: 4, ...backdateByHours(1) },
    { impactScore: 5, ...backdateByHours(25) },
    { impactScore: 5, ...backdateByHours(49) },
  ]);

  expect([hero.leadOrder, ...hero.otherOrders].map((order) => order.eoNumber)).toEqual([90002, 90003, 90001]);
});

test.each([
  ['Monday', 2, 'thisWeek'],
  ['last Sunday', 3, 'perspective'],
])('an order from %s gives the expected mode on Wednesday', (_day, dayCount, expectedMode) => {
  expect(computeHeroOf([backdateByDays(dayCount)]).mode).toBe(expectedMode);
});

test('This Week lists its three highest impacts', () => {
  const hero = computeHeroOf([1, null, 3, 2, 3].map((impactScore) => ({ impactScore })));

  expect(hero.topOrders.map((order) => order.summary.impactScore)).toEqual([3, 3, 2]);
});

test('This Week has no average when no order is rated', () => {
  expect(computeHeroOf([{ impactScore: null }]).averageImpact).toBeNull();
});

test('Perspective counts last year only up to the same date', () => {
  const hero = computeHeroOf([{ publicationDate: '2029-03-07' }, { publicationDate: '2029-03-06' }]);

  expect(hero.previous.count).toBe(1);
});

test('Perspective compares a leap day with February 28', () => {
  const hero = computeHeroOf([], new Date('2032-02-29T12:00').getTime());

  expect(hero.previous.range).toEqual({ from: '2031-01-01', to: '2031-02-28' });
});

test('Perspective ranks the topics of all last year while both years have no order yet', () => {
  const hero = computeHeroOf([{ publicationDate: '2029-08-01', topics: ['trade'] }]);

  expect(hero.topics.map((topic) => topic.id)).toEqual(['trade']);
});
