import { getQualifier } from '@/utils/relationLabels';
import type { RelatedOrder } from './relatedOrders';

// Coordinates are points on a 360 pt phone, with the order on screen at the origin. The view scales them.

/** The order on screen counts as a node. */
export const MAX_NODE_COUNT = 20;
export const GRAPH_WIDTH = 326;
export const CENTER_RADIUS = 39;
export const NODE_RADIUS = 28;
export const LABEL_WIDTH = 72;
export const LABEL_LINE_HEIGHT = 13;

const MAX_RADIAL_COUNT = 6;
const MARGIN = 12;
const SIDE_X = 124;
const ARROW_CLEARANCE = 14;
/** Position of a label along its radial edge; at this fraction side labels clear the middle one. */
const LABEL_FRACTION = 0.61;
const MIDDLE_LABEL_FRACTION = 0.65;
const RADIAL_COLUMNS = [[], [0], [-88, 88], [-SIDE_X, 0, SIDE_X]];

export interface Point {
  x: number;
  y: number;
}

export interface GraphNode {
  related: RelatedOrder;
  center: Point;
  label: { center: Point; height: number; lines: string[] };
  /** The edge, or in a branch layout its part between the shared trunk and the node. */
  edge: { inner: Point; outer: Point };
}

interface GraphLayout {
  nodes: GraphNode[];
  top: number;
  height: number;
  /** The vertical line that the edges of a branch layout share. */
  trunk: { top: number; bottom: number } | null;
}

/** -1 is above the order on screen, 1 below. */
type Side = -1 | 1;

/** The older half of `relatedOrders` goes above the order on screen, the newer half below. */
export function layOutGraph(relatedOrders: RelatedOrder[]): GraphLayout {
  const isRadial = relatedOrders.length <= MAX_RADIAL_COUNT;
  const layOutHalf = isRadial ? layOutRadialHalf : layOutBranchHalf;
  const isMiddleOrderLater = relatedOrders[Math.floor(relatedOrders.length / 2)]?.direction === 'incoming';
  const upperCount = (isMiddleOrderLater ? Math.floor : Math.ceil)(relatedOrders.length / 2);

  const nodes = [
    ...layOutHalf(relatedOrders.slice(0, upperCount), -1),
    ...layOutHalf(relatedOrders.slice(upperCount), 1),
  ];
  const minY = Math.min(...nodes.map((node) => node.center.y));
  const maxY = Math.max(...nodes.map((node) => node.center.y));
  const labelTops = nodes.map(({ label }) => label.center.y - label.height / 2);
  const top = Math.min(minY - NODE_RADIUS, -CENTER_RADIUS, ...labelTops) - MARGIN;
  const bottom = Math.max(maxY + NODE_RADIUS, CENTER_RADIUS) + MARGIN;
  return { nodes, top, height: bottom - top, trunk: isRadial ? null : { top: minY, bottom: maxY } };
}

/** Up to three nodes on straight edges, far enough out for the tallest label to fit before them. */
function layOutRadialHalf(relatedOrders: RelatedOrder[], side: Side): GraphNode[] {
  const distance =
    (NODE_RADIUS + ARROW_CLEARANCE + getMaxLabelHeight(relatedOrders) / 2) / (1 - LABEL_FRACTION);

  return relatedOrders.map((related, index) => {
    const x = RADIAL_COLUMNS[relatedOrders.length]?.[index] ?? 0;
    const center = { x, y: side * (x === 0 ? distance + 26 : distance) };
    const length = Math.hypot(center.x, center.y);
    const getPointAt = (fraction: number) => ({ x: center.x * fraction, y: center.y * fraction });
    return {
      related,
      center,
      label: {
        ...measureLabel(related),
        center: getPointAt(x === 0 ? MIDDLE_LABEL_FRACTION : LABEL_FRACTION),
      },
      edge: {
        inner: getPointAt((CENTER_RADIUS + 3) / length),
        outer: getPointAt(1 - (NODE_RADIUS + 3) / length),
      },
    };
  });
}

/** Rows of two nodes on both sides of a trunk. The graph grows in height only, so it stays legible. */
function layOutBranchHalf(relatedOrders: RelatedOrder[], side: Side): GraphNode[] {
  const labelHeight = getMaxLabelHeight(relatedOrders);
  const rowHeight = Math.max(2 * NODE_RADIUS + 8, labelHeight + MARGIN);
  const firstRowDistance = CENTER_RADIUS + MARGIN + Math.max(labelHeight, NODE_RADIUS);
  const rowCount = Math.ceil(relatedOrders.length / 2);

  return relatedOrders.map((related, index) => {
    const rowIndex = Math.floor(index / 2);
    const y = side * (firstRowDistance + (side === 1 ? rowIndex : rowCount - 1 - rowIndex) * rowHeight);
    const xSign = index % 2 === 0 ? -1 : 1;
    const label = measureLabel(related);
    return {
      related,
      center: { x: xSign * SIDE_X, y },
      label: { ...label, center: { x: (xSign * (SIDE_X - NODE_RADIUS)) / 2, y: y - 3 - label.height / 2 } },
      edge: { inner: { x: 0, y }, outer: { x: xSign * (SIDE_X - NODE_RADIUS - 3), y } },
    };
  });
}

function measureLabel({ relations }: RelatedOrder) {
  const lines = relations
    .flatMap((relation) =>
      relation.type === 'similar' ? ['similar', 'topic'] : [relation.type, getQualifier(relation)],
    )
    .filter((line) => line !== undefined);
  return { lines, height: lines.length * LABEL_LINE_HEIGHT + 7 };
}

function getMaxLabelHeight(relatedOrders: RelatedOrder[]): number {
  return Math.max(...relatedOrders.map((related) => measureLabel(related).height));
}
