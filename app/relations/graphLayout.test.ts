import * as fc from 'fast-check';
import { listOverlaps } from '../../test/support/geometry';
import {
  CENTER_RADIUS,
  GRAPH_WIDTH,
  LABEL_WIDTH,
  layOutGraph,
  MAX_NODE_COUNT,
  NODE_RADIUS,
} from './graphLayout';

const relatedOrderArbitrary = fc.record({
  direction: fc.constantFrom('incoming', 'outgoing'),
  relations: fc.array(
    fc.record({ type: fc.constantFrom('supersedes', 'amends', 'similar'), isPartial: fc.boolean() }),
    { minLength: 1, maxLength: 3 },
  ),
});

function checkEveryLayout(checkLayout) {
  const toRectangle = ({ x, y }, width, height = width) => ({
    x: x - width / 2,
    y: y - height / 2,
    width,
    height,
  });
  const property = fc.property(
    fc.array(relatedOrderArbitrary, { minLength: 1, maxLength: MAX_NODE_COUNT - 1, size: 'max' }),
    (relatedOrders) => {
      const layout = layOutGraph(relatedOrders);
      const rectangles = layout.nodes.flatMap(({ center, label }) => [
        toRectangle(center, 2 * NODE_RADIUS),
        toRectangle(label.center, LABEL_WIDTH, label.height),
      ]);
      checkLayout([toRectangle({ x: 0, y: 0 }, 2 * CENTER_RADIUS), ...rectangles], layout);
    },
  );
  fc.assert(property, { seed: 20, numRuns: 600 });
}

test('no node or label overlaps another, from 2 to 20 nodes', () => {
  checkEveryLayout((rectangles) => {
    expect(listOverlaps(rectangles)).toEqual([]);
  });
});

test('every node and label lies inside the graph', () => {
  checkEveryLayout((rectangles, { top, height }) => {
    const isOutside = (box) =>
      box.x < -GRAPH_WIDTH / 2 ||
      box.x + box.width > GRAPH_WIDTH / 2 ||
      box.y < top ||
      box.y + box.height > top + height;
    expect(rectangles.filter(isOutside)).toEqual([]);
  });
});
