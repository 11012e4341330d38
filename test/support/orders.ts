import type { OrderDetail, Relation } from '@/api/types';
import { addDays, HOUR_MS, toCalendarDate } from '@/utils/dates';
import { buildOrder, type OrderOptions } from '../../dev/fakes/buildOrder';

export { buildOrder };

/** A Wednesday, the third day of its week, in the time zone of the test run. */
export const TODAY = '2030-03-06';
export const NOW = new Date(`${TODAY}T15:00`).getTime();

/** Numbers the orders from 90001, unless their options have an `eoNumber`. */
export function buildOrders(...optionsList: OrderOptions[]) {
  return optionsList.map((options, index) => buildOrder({ eoNumber: 90001 + index, ...options }));
}

export function repeatOptions(count: number, options: OrderOptions = {}): OrderOptions[] {
  return Array(count).fill(options);
}

export function backdateByDays(dayCount: number) {
  return { publicationDate: addDays(TODAY, -dayCount) };
}

export function backdateByHours(hourCount: number) {
  const instant = NOW - hourCount * HOUR_MS;
  return { publicationDate: toCalendarDate(instant), publishedAt: new Date(instant).toISOString() };
}

/** Adds one relation to both orders. A number as `target` stands for an order from before 1994. */
export function relateOrders(
  actor: OrderDetail,
  type: Relation['type'],
  target: OrderDetail | number,
  fields = {},
) {
  const storedTarget = typeof target === 'number' ? undefined : target;
  const relation = {
    fromDoc: actor.documentNumber,
    fromEoNumber: actor.eoNumber,
    toDoc: storedTarget?.documentNumber ?? null,
    toEoNumber: typeof target === 'number' ? target : target.eoNumber,
    type,
    isPartial: false,
    confidence: 1,
    source: 'text' as const,
    ...fields,
  };
  const text = `This order hereby ${type} Executive Order ${relation.toEoNumber}.`;
  const paragraphIndex = actor.paragraphs.push({ sectionLabel: '3', text }) - 1;
  actor.relations.push({
    ...relation,
    sourceSpans: [{ paragraphIndex, startOffset: 0, endOffset: text.length }],
  });
  storedTarget?.relations.push({ ...relation, sourceSpans: [] });
}
