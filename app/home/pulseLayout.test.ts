import { buildOrders } from '../../test/support/orders';
import { findTappedPoint, layOutPulse } from './pulseLayout';
import { computePulse } from './weekStats';

const ORDERS = buildOrders(
  { publicationDate: '2030-10-02', impactScore: 5 },
  { publicationDate: '2030-06-05', impactScore: 1 },
);
const { points } = layOutPulse(computePulse(ORDERS, '2030-12-31'), 300);
const [juneDot, octoberDot] = points.filter((point) => point.week.count > 0);

test('a higher impact gives a larger dot', () => {
  expect(octoberDot.radius).toBeGreaterThan(juneDot.radius);
});

test('a tap beside a dot takes the dot, not the empty week under the finger', () => {
  expect(findTappedPoint(points, juneDot.x + 15)).toBe(juneDot);
});

test('a tap far from every dot takes the nearest week', () => {
  expect(findTappedPoint(points, 0)).toBe(points[0]);
});
