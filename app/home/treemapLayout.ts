import { hierarchy, treemap, treemapDice, treemapSquarify } from 'd3-hierarchy';
import type { TopicCount } from './topicCounts';
import {
  type Bounds,
  getMinTileHeight,
  getMinTileWidth,
  planRows,
  TILE_GAP,
  type WeightedTopic,
} from './treemapRows';

interface Tile extends TopicCount {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Each topic makes the treemap taller by this share of a minimal tile's height. */
const GROWTH_PER_TOPIC = 0.35;

/**
 * `topicCounts` must be busiest first. Areas are proportional to counts when every label then fits;
 * otherwise the tiles go in rows, where the smallest ones are enlarged to stay legible.
 */
export function layOutTreemap(topicCounts: TopicCount[], bounds: Bounds): { tiles: Tile[]; height: number } {
  const height = Math.round(getMinTileHeight(bounds) * (1 + topicCounts.length * GROWTH_PER_TOPIC));
  const weightedTopics = topicCounts.map((topicCount) => ({ topicCount, weight: topicCount.count }));
  const squareTiles = tileRectangle(weightedTopics, treemapSquarify.ratio(1), bounds.width, height);
  if (squareTiles.every((tile) => canFitContent(tile, bounds))) return { tiles: squareTiles, height };

  const tiles: Tile[] = [];
  let top = 0;
  for (const row of planRows(topicCounts, bounds)) {
    tiles.push(
      ...tileRectangle(row.topics, treemapDice, bounds.width, row.height).map((tile) => ({
        ...tile,
        y: top,
      })),
    );
    top += row.height + TILE_GAP;
  }
  return { tiles, height: top - TILE_GAP };
}

export function canFitContent(tile: Tile, bounds: Bounds): boolean {
  return tile.height >= getMinTileHeight(bounds) && tile.width >= getMinTileWidth(tile, bounds);
}

type TreemapDatum = Partial<WeightedTopic> & { children?: TreemapDatum[] };

function tileRectangle(
  children: WeightedTopic[],
  tiling: typeof treemapDice,
  width: number,
  height: number,
): Tile[] {
  const root = hierarchy<TreemapDatum>({ children }).sum((datum) => datum.weight ?? 0);
  const layOut = treemap<TreemapDatum>().tile(tiling).size([width, height]).paddingInner(TILE_GAP);

  return layOut(root)
    .leaves()
    .flatMap(({ data, x0, y0, x1, y1 }) =>
      data.topicCount ? { ...data.topicCount, x: x0, y: y0, width: x1 - x0, height: y1 - y0 } : [],
    );
}
