import { buildOrders, relateOrders, backdateByDays } from '../../test/support/orders';
import { groupByRelationTag, listRelatedOrders } from './relatedOrders';

let earlier, current, later;

beforeEach(() => {
  [earlier, current, later] = buildOrders(backdateByDays(200), backdateByDays(100), backdateByDays(0));
});

const listRelated = () =>
  listRelatedOrders(current, new Map([earlier, later].map((order) => [order.documentNumber, order])));

test('two relations with one order share an entry', () => {
  relateOrders(current, 'amends', earlier);
  relateOrders(current, 'extends', earlier);

  expect(listRelated()).toMatchObject([
    { eoNumber: 90001, relations: [{ type: 'amends' }, { type: 'extends' }] },
  ]);
});

test('related orders run from oldest to newest', () => {
  relateOrders(later, 'revokes', current);
  relateOrders(current, 'amends', earlier);
  relateOrders(current, 'amends', 80001);

  expect(listRelated().map((related) => related.eoNumber)).toEqual([80001, 90001, 90003]);
});

test('groups tell direction and extent apart, and start with actions on this order', () => {
  relateOrders(current, 'revokes', earlier, { isPartial: true });
  relateOrders(current, 'revokes', 80001);
  relateOrders(later, 'revokes', current);

  const groups = groupByRelationTag(listRelated(), current.documentNumber);

  expect(groups.map((group) => group.tag)).toEqual(['Revokes this order', 'Revokes', 'Revokes in part']);
});
