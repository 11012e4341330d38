import { buildOrders, repeatOptions } from '../../test/support/orders';
import { selectRecentOrders } from './recentOrders';

test.each([
  { count: 2, today: '2030-03-04', isCondensed: false },
  { count: 3, today: '2030-03-04', isCondensed: true },
  { count: 8, today: '2030-03-06', isCondensed: false },
  { count: 9, today: '2030-03-06', isCondensed: true },
  { count: 20, today: '2030-03-10', isCondensed: false },
  { count: 21, today: '2030-03-10', isCondensed: true },
])(
  '$count orders since Monday, March 4 give isCondensed $isCondensed on $today',
  ({ count, today, isCondensed }) => {
    const orders = buildOrders(...repeatOptions(count, { publicationDate: '2030-03-04' }));

    expect(selectRecentOrders(orders, today).isCondensed).toBe(isCondensed);
  },
);
