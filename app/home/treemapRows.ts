import { sumNumbers } from '@/utils/sumNumbers';
import type { TopicCount } from './topicCounts';

export const TILE_PADDING = 9;
export const TILE_GAP = 4;

// Text sizes at font scale 1. The widths are upper estimates for the system fonts.
const TEXT_HEIGHT = 42;
const CHARACTER_WIDTH = 7.4;
const ICON_AND_COUNT_WIDTH = 52;
const MAX_LABEL_WIDTH = 93;

const MAX_TILES_PER_ROW = 6;
/** The area of an average tile, in squares of the minimal tile height. */
const MEAN_TILE_AREA = 2.4;

export interface Bounds {
  width: number;
  fontScale: number;
}

export interface WeightedTopic {
  topicCount: TopicCount;
  weight: number;
}

interface RowPlan {
  topics: WeightedTopic[];
  height: number;
  /** How far the tiles' areas are from being proportional to their counts. */
  distortion: number;
}

export function getMinTileHeight({ fontScale }: Bounds): number {
  return Math.ceil(2 * TILE_PADDING + TEXT_HEIGHT * fontScale);
}

export function getMinTileWidth({ topic }: TopicCount, { fontScale }: Bounds): number {
  const labelWidth = Math.min((topic.label.length + 1) * CHARACTER_WIDTH, MAX_LABEL_WIDTH);
  return 2 * TILE_PADDING + Math.max(ICON_AND_COUNT_WIDTH, labelWidth) * fontScale;
}

/** Splits the topics, in their order, into the legible rows with the least total distortion. */
export function planRows(topicCounts: TopicCount[], bounds: Bounds): RowPlan[] {
  const totalArea = topicCounts.length * MEAN_TILE_AREA * getMinTileHeight(bounds) ** 2;
  const areaPerOrder = totalArea / sumNumbers(topicCounts.map(({ count }) => count));
  // The entry at index n is the best split of the first n topics.
  const bestSplits = [{ rows: [] as RowPlan[], distortion: 0 }];

  for (let endIndex = 1; endIndex <= topicCounts.length; endIndex += 1) {
    let bestSplit = { rows: [] as RowPlan[], distortion: Infinity };
    bestSplits.forEach((split, startIndex) => {
      if (endIndex - startIndex > MAX_TILES_PER_ROW) return;
      const row = planRow(topicCounts.slice(startIndex, endIndex), areaPerOrder, bounds);
      if (row && split.distortion + row.distortion < bestSplit.distortion) {
        bestSplit = { rows: [...split.rows, row], distortion: split.distortion + row.distortion };
      }
    });
    bestSplits.push(bestSplit);
  }
  return bestSplits[topicCounts.length]?.rows ?? [];
}

/** Returns undefined when the labels cannot share a row. */
function planRow(topicCounts: TopicCount[], areaPerOrder: number, bounds: Bounds): RowPlan | undefined {
  const getMinWidth = (topicCount: TopicCount) => getMinTileWidth(topicCount, bounds) + TILE_GAP;
  const spareWidth = bounds.width - sumNumbers(topicCounts.map(getMinWidth));
  if (spareWidth < 0 && topicCounts.length > 1) return undefined;

  // Each tile gets its minimal width. The spare width goes to the tiles whose count entitles them to more.
  const orderCount = sumNumbers(topicCounts.map(({ count }) => count));
  const getDeficit = (topicCount: TopicCount) =>
    Math.max(1, (topicCount.count / orderCount) * bounds.width - getMinWidth(topicCount));
  const totalDeficit = sumNumbers(topicCounts.map(getDeficit));
  const topics = topicCounts.map((topicCount) => ({
    topicCount,
    weight: getMinWidth(topicCount) + (spareWidth * getDeficit(topicCount)) / totalDeficit,
  }));

  const height = Math.max(getMinTileHeight(bounds), Math.round((orderCount * areaPerOrder) / bounds.width));
  const errors = topics.map(
    ({ topicCount, weight }) => Math.log((weight * height) / (topicCount.count * areaPerOrder)) ** 2,
  );
  return { topics, height, distortion: sumNumbers(errors) };
}
