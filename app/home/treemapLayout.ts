import { hierarchy, treemap, treemapDice, treemapSquarify } from 'd3-hierarchy';
import type { TopicCount } from './topicCounts';

export const TILE_PADDING = 9;

const TILE_GAP = 4;
/** An upper estimate of a label's mean character width at font scale 1. */
const CHARACTER_WIDTH = 7.4;
/** Height of the count and the label together at font scale 1. */
const TILE_TEXT_HEIGHT = 42;
const MAX_ROW_HEIGHT_RATIO = 2.2;

export interface Tile extends TopicCount {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Bounds {
  width: number;
  fontScale: number;
}

type Tiling = typeof treemapDice;

/**
 * `topicCounts` must be busiest first. Areas are proportional to counts when every label then fits;
 * otherwise the tiles go in rows, where the smallest ones are enlarged to stay legible.
 */
export function layOutTreemap(topicCounts: TopicCount[], bounds: Bounds): { tiles: Tile[]; height: number } {
  const rowHeight = getMinTileHeight(bounds);
  const baseRowCount = Math.max(1.6, topicCounts.length / 2.2);

  for (const growth of [1, 1.2, 1.4]) {
    const height = Math.round(rowHeight * baseRowCount * growth);
    const tiles = tileRectangle(topicCounts, treemapSquarify.ratio(1), bounds.width, height);
    if (tiles.every((tile) => canFitContent(tile, bounds))) return { tiles, height };
  }
  return layOutRows(topicCounts, bounds);
}

export function canFitContent(tile: Tile, bounds: Bounds): boolean {
  return tile.height >= getMinTileHeight(bounds) && tile.width >= getMinTileWidth(tile, bounds);
}

function getMinTileHeight({ fontScale }: Bounds): number {
  return Math.ceil(2 * TILE_PADDING + TILE_TEXT_HEIGHT * fontScale);
}

function getMinTileWidth({ topic }: TopicCount, { fontScale }: Bounds): number {
  // Seven characters also hold the icon beside a three-digit count.
  return 2 * TILE_PADDING + Math.max(7, topic.label.length + 0.5) * CHARACTER_WIDTH * fontScale;
}

function layOutRows(topicCounts: TopicCount[], bounds: Bounds) {
  const rows = splitIntoRows(topicCounts, bounds);
  const rowTotals = rows.map(sumCounts);
  const totalAtMinHeight = Math.max(Math.min(...rowTotals), Math.max(...rowTotals) / MAX_ROW_HEIGHT_RATIO);
  let top = 0;

  const tiles = rows.flatMap((row) => {
    const height = Math.ceil(getMinTileHeight(bounds) * Math.max(1, sumCounts(row) / totalAtMinHeight));
    const rowTiles = tileRectangle(row, treemapDice, bounds.width, height).map((tile) => ({
      ...tile,
      y: top,
    }));
    top += height + TILE_GAP;
    return rowTiles;
  });
  return { tiles, height: top - TILE_GAP };
}

/** Fills rows from the smallest topic up, so that the one row that may stay short holds the busiest topics. */
function splitIntoRows(topicCounts: TopicCount[], bounds: Bounds): TopicCount[][] {
  const canShareRow = (row: TopicCount[]) =>
    row.every(
      (item) => (item.count / sumCounts(row)) * bounds.width - TILE_GAP >= getMinTileWidth(item, bounds),
    );
  const rows: TopicCount[][] = [];

  for (const topicCount of [...topicCounts].reverse()) {
    const [firstRow] = rows;
    if (firstRow && canShareRow([topicCount, ...firstRow])) firstRow.unshift(topicCount);
    else rows.unshift([topicCount]);
  }
  return rows;
}

function sumCounts(topicCounts: TopicCount[]): number {
  return topicCounts.reduce((sum, { count }) => sum + count, 0);
}

interface TreemapDatum {
  topicCount?: TopicCount;
  children?: TreemapDatum[];
}

function tileRectangle(topicCounts: TopicCount[], tiling: Tiling, width: number, height: number): Tile[] {
  const root = hierarchy<TreemapDatum>({ children: topicCounts.map((topicCount) => ({ topicCount })) });
  root.sum((datum) => datum.topicCount?.count ?? 0);
  const layOut = treemap<TreemapDatum>().tile(tiling).size([width, height]).paddingInner(TILE_GAP);

  return layOut(root)
    .leaves()
    .flatMap(({ data, x0, y0, x1, y1 }) =>
      data.topicCount ? { ...data.topicCount, x: x0, y: y0, width: x1 - x0, height: y1 - y0 } : [],
    );
}
