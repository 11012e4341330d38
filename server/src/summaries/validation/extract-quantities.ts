import { NUMBER_WORDS_SOURCE, parseNumberWords } from '../../order-text/number-words.js';
import type { Figure } from './figure.js';

const SCALES: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 };

/** Only exact conversions: a month has no fixed number of days. */
const BASE_UNITS: Record<string, { name: string; factor: number }> = {
  $: { name: 'dollar', factor: 1 },
  cent: { name: 'dollar', factor: 0.01 },
  '%': { name: 'percent', factor: 1 },
  'per cent': { name: 'percent', factor: 1 },
  week: { name: 'day', factor: 7 },
  year: { name: 'month', factor: 12 },
};

/** Words that are evidence for a figure without being one. */
const IMPLICIT_QUANTITIES: [pattern: RegExp, key: string][] = [
  [/\b(?:annual|yearly|(?:an?|each|every|per) (?:\w+ )?year\b)/i, '12 month'],
  [/\bbiennial/i, '24 month'],
  [/\bsemi-?annual/i, '6 month'],
  [/\bquarterly/i, '3 month'],
  [/\bquadrennial/i, '48 month'],
  [/\bzero\b/i, '0 percent'],
];

const SCALE = Object.keys(SCALES).join('|');
const DIGITS = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const QUANTITY = new RegExp(
  String.raw`(?<currency>\$)?(?<number>${DIGITS}|${NUMBER_WORDS_SOURCE})(?:[ -](?<scale>${SCALE})\b)?|\b(?<magnitude>${SCALE})s?\b`,
  'gi',
);

const QUALIFIER = '(?:calendar|business|working|work|fiscal|consecutive|additional|more|full)[ -]?';
const UNIT = String.raw`(?:${QUALIFIER}){0,2}(?<unit>%|per ?cent|(?:dollar|cent|hour|day|week|month|year)(?=s?\b))s?`;
const ADJACENT_UNIT = new RegExp(String.raw`^\)?[ -]?${UNIT}`, 'i');
/** The unit at the end of a list or range, as in "30, 60, or 90 days". */
const SHARED_UNIT = new RegExp(String.raw`^(?:[\d ,()–-]|\.\d|and|or|to){1,30}${UNIT}`, 'i');
const UNIT_CONTEXT_LENGTH = 80;
/** Precedes a digit that is part of a name, as in "H-1B" and "K-12". */
const NAME_PREFIX = /\p{Lu}-?$/u;

function formatKey(value: number, unit = ''): string {
  const { name, factor } = BASE_UNITS[unit] ?? { name: unit, factor: 1 };
  // Rounding removes the floating-point error of products such as 1.1 * 1e6.
  return `${Number((value * factor).toPrecision(15))} ${name}`.trim();
}

function parseQuantity({ 0: text, groups = {}, index, input }: RegExpExecArray): Figure {
  const { currency, number = '', magnitude } = groups;
  if (magnitude) return { text, key: magnitude.toLowerCase(), impliedKeys: [] };

  const scale = groups.scale?.toLowerCase() ?? '';
  const value =
    (/^\d/.test(number) ? Number(number.replaceAll(',', '')) : parseNumberWords(number)) *
    (SCALES[scale] ?? 1);
  const endOffset = index + text.length;
  const textAfter = input.slice(endOffset, endOffset + UNIT_CONTEXT_LENGTH).toLowerCase();
  const unitMatch = ADJACENT_UNIT.exec(textAfter);
  const unit = currency ?? unitMatch?.groups?.unit;

  const isEverydayOne = !unit && text.toLowerCase() === 'one';
  const isPartOfName = !unit && NAME_PREFIX.test(input.slice(Math.max(index - 2, 0), index));
  return {
    text: text + (unitMatch?.[0] ?? ''),
    key: isEverydayOne || isPartOfName ? null : formatKey(value, unit),
    impliedKeys: [formatKey(value), formatKey(value, SHARED_UNIT.exec(textAfter)?.groups?.unit), scale],
  };
}

/** Returns the numbers, amounts, percentages and periods of `text`, in digits or in words. */
export function extractQuantities(text: string): Figure[] {
  const impliedKeys = IMPLICIT_QUANTITIES.filter(([pattern]) => pattern.test(text)).map(([, key]) => key);
  return [...Array.from(text.matchAll(QUANTITY), parseQuantity), { text, key: null, impliedKeys }];
}
