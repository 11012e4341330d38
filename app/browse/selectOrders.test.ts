import { buildOrder, buildOrders, backdateByDays } from '../../test/support/orders';
import { parseQuery } from './search/parseQuery';
import { selectOrders } from './selectOrders';

const listNumbers = (orders, query, filters = {}, sortKey = 'newest') =>
  selectOrders(orders, parseQuery(query), filters, sortKey).map((order) => order.eoNumber);

const isTitleFound = (query, title) =>
  listNumbers([buildOrder({ title, impactScore: null })], query).length === 1;

test.each([
  '90257',
  'EO 90257',
  'E.O. 90257',
  'eo90257',
  'EO-90257',
  '#90257',
  'No. 90257',
  'EO 90257 amending',
  '90,257',
  'Executive Order 90257',
  'executive order no. 90257',
  'Exec. Order No. 90,257',
  ' EO  #90257 ',
  '９０２５７',
  '95 FR 15041',
  '95 F.R. 15041',
  '95fr15041',
  '95 Fed. Reg. 15,041',
  '2030-06063',
  '2030–06063',
])('"%s" puts the order that it names first', (query) => {
  const orders = buildOrders(
    { eoNumber: 90300, title: 'Amending Executive Order 90257 (95 FR 15041, 2030-06063)' },
    { eoNumber: 90257, citation: '95 FR 15041', documentNumber: '2030-06063' },
  );

  expect(listNumbers(orders, query)).toEqual([90257, 90300]);
});

test.each([
  ['tar', 'Adjusting Tariffs'],
  ['tariffs adjusting', 'Adjusting Tariffs'],
  ['  aDjUsTiNg    tariffs ', 'Adjusting Tariffs'],
  ['TARIFF', 'Adjusting Tariffs'],
  ['"tariffs"', 'Adjusting Tariffs'],
  ['tariff*', 'Adjusting Tariffs'],
  ['cote', 'Trade With Côte Verte'],
  ['côte', 'Trade With Cote Verte'],
  ["nation's", 'Our Nation’s Parks'],
  ['nation’s', "Our Nation's Parks"],
  ['sign in', 'One Sign-In for All'],
  ['what are the executive orders on tariffs', 'Adjusting Tariffs'],
  ['sample tariffs', 'Adjusting Tariffs'],
  ['tariffs,adjusting', 'Adjusting Tariffs'],
  ['h1b', 'Fees for H-1B Visas'],
  ['401k', 'Rules for 401(k) Plans'],
  ['healthcare', 'Rural Health Care'],
  ['non-profits', 'Grants for a Nonprofit'],
  ['TARIF', 'Adjusting Tariffs'],
  ['sec', 'Securing Harbors'],
  ['100000', 'A Fee of $100,000'],
  ['AI', 'Testing AI Tools'],
  ['AI', 'Testing Artificial Intelligence'],
  ['A.I.', 'Testing Artificial Intelligence'],
  ['fema', 'Staffing the Federal Emergency Management Agency'],
  ['EPA', 'Moving the Environmental Protection Agency'],
  ['DEI', 'On Diversity, Equity, and Inclusion'],
  ['ICE', 'Uniforms at Immigration and Customs Enforcement'],
  ['IRS', 'Hours at the Internal Revenue Service'],
  ['HBCUs', 'Grants to Historically Black Colleges'],
  ['(', 'Rope (Hemp)'],
  ['(hemp', 'Rope (Hemp)'],
])('"%s" finds "%s"', (query, title) => {
  expect(isTitleFound(query, title)).toBe(true);
});

test.each([
  ['riffs', 'Adjusting Tariffs'],
  ['tariffs rope', 'Adjusting Tariffs'],
  ['ICE', 'Notice on Service in Iceland'],
  ['AI', 'Aid for Airports'],
  ['ai', 'Aid for Airports'],
  ['AIDS', 'Aid for Airports'],
  ['R&D', 'Repairing Docks'],
  ['Schedule F', 'A Schedule for Ferries'],
  ['.*', 'Adjusting Tariffs'],
  ['(', 'Adjusting Tariffs'],
  ['\\', 'Adjusting Tariffs'],
  ['constructor', 'Adjusting Tariffs'],
])('"%s" does not find "%s"', (query, title) => {
  expect(isTitleFound(query, title)).toBe(false);
});

test.each([
  ['tariff', 'tariffs'],
  ['policy', 'policies'],
  ['tax', 'taxes'],
  ['business', 'businesses'],
  ['lease', 'leases'],
  ['child', 'children'],
  ['crisis', 'crises'],
])('"%s" and "%s" each find both forms', (singular, plural) => {
  const orders = buildOrders({ title: singular }, { title: plural }, {});

  expect(listNumbers(orders, singular)).toEqual([90001, 90002]);
  expect(listNumbers(orders, plural)).toEqual([90001, 90002]);
});

test('one query can match in the title and in the summary', () => {
  expect(listNumbers(buildOrders({ action: 'replace every buoy' }, {}), 'buoy harbor')).toEqual([90001]);
});

test('values of one filter are alternatives', () => {
  const orders = buildOrders({ topics: ['trade'] }, { topics: ['health'] }, { topics: ['labor'] });

  expect(listNumbers(orders, '', { topicIds: ['trade', 'labor'] })).toEqual([90001, 90003]);
});

test('an impact range excludes unrated orders', () => {
  expect(listNumbers(buildOrders({ impactScore: null }), '', { impactRange: { min: 1, max: 5 } })).toEqual(
    [],
  );
});

test('sorting by impact keeps ties in their order and puts unrated orders last', () => {
  const orders = buildOrders(...[null, 2, 4, 2].map((impactScore) => ({ impactScore })));

  expect(listNumbers(orders, '', {}, 'impact')).toEqual([90003, 90002, 90004, 90001]);
});

test('sorting by number puts unnumbered orders last', () => {
  const orders = buildOrders({ eoNumber: null }, backdateByDays(1), backdateByDays(2));

  expect(listNumbers(orders, '', {}, 'number')).toEqual([90003, 90002, null]);
});
