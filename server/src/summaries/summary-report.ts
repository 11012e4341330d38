import type { EntityManager } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import { OrderEntity } from '../orders/order.entity.js';
import { countWords } from './words.js';
import { calculateReadingGrade } from './reading-grade.js';
import { SummaryEntity } from './summary.entity.js';
import { impactScoreSchema } from './summary.schema.js';
import { AFFECTED_GROUPS, TOPICS } from './taxonomy.js';

const LABEL_WIDTH = 30;

function formatSection(heading: string, rows: [label: string, value: string | number][]): string {
  return [heading, ...rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`)].join('\n');
}

function formatShare<Item>(items: Item[], isCounted: (item: Item) => boolean): string {
  const count = items.filter(isCounted).length;
  return count === 0 ? '0' : `${count} (${Math.round((100 * count) / items.length)}%)`;
}

/** Interpolates between the two nearest ranks. */
function calculateQuantile(sortedValues: number[], fraction: number): number {
  const rank = (sortedValues.length - 1) * fraction;
  const [lower = NaN, upper = lower] = sortedValues.slice(Math.floor(rank));
  return lower + (upper - lower) * (rank % 1);
}

function formatQuantiles(values: number[]): string {
  if (values.length === 0) return 'none';
  const sortedValues = values.toSorted((first, second) => first - second);
  const [median, percentile90, maximum] = [0.5, 0.9, 1].map((fraction) =>
    calculateQuantile(sortedValues, fraction).toFixed(1),
  );
  return `median ${median}, 90th percentile ${percentile90}, maximum ${maximum}`;
}

/** Describes the stored summaries for an operator. Distributions are shares of the ready summaries. */
export async function buildSummaryReport(manager: EntityManager): Promise<string> {
  const summaries = await manager.find(SummaryEntity);
  const textCount = await manager.count(OrderTextEntity);
  const orderCount = await manager.count(OrderEntity);
  const contents = summaries.flatMap(({ content }) => content ?? []);

  return [
    formatSection('Summaries', [
      ['Ready', contents.length],
      ['Failed', summaries.length - contents.length],
      ['Pending', `${orderCount - summaries.length} (${orderCount - textCount} without text)`],
      [
        'Valid at the first attempt',
        formatShare(summaries, ({ content, attemptCount }) => content !== null && attemptCount === 1),
      ],
      [
        'Flesch-Kincaid grade',
        formatQuantiles(contents.map(({ sentences }) => calculateReadingGrade(sentences))),
      ],
      ['Words', formatQuantiles(contents.map(({ sentences }) => countWords(sentences)))],
    ]),
    formatSection(
      'Impact scores',
      [...impactScoreSchema.values].map((score) => [
        String(score),
        formatShare(contents, ({ impactScore }) => impactScore === score),
      ]),
    ),
    formatSection(
      'Topics',
      TOPICS.map(({ id, label }) => [label, formatShare(contents, ({ topics }) => topics.includes(id))]),
    ),
    formatSection(
      'Affected groups',
      AFFECTED_GROUPS.map(({ id, label }) => [
        label,
        formatShare(contents, ({ affectedGroups }) => affectedGroups.includes(id)),
      ]),
    ),
  ].join('\n\n');
}
