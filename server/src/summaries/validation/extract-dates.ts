import { MONTH_NAMES } from '../../order-text/month-names.js';
import type { Figure } from './figure.js';

const MONTH_ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3));

const MONTH = String.raw`(?<month>(?:${MONTH_NAMES.join('|')})\b|(?:${MONTH_ABBREVIATIONS.join('|')}|Sept)\b\.?)`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?\b`;
const YEAR = String.raw`(?<year>\d{4})\b`;

/** From the most to the least specific, because each match is removed before the next pattern runs. */
const DATE_PATTERNS = [
  String.raw`${YEAR}-(?<month>\d\d)-${DAY}`,
  String.raw`(?<month>\d{1,2})/${DAY}/${YEAR}`,
  `${MONTH} ${DAY}(?:,? ${YEAR})?`,
  // Only an ordinal takes "of": the number in "Directive 21 of June 5" is not a day.
  `${DAY}(?:(?<=[a-z])(?: day)? of)? ${MONTH}(?:,? ${YEAR})?`,
  `${MONTH},? (?:of )?${YEAR}`,
  // Without a preposition, "May" and "March" can be ordinary words.
  String.raw`(?<=\b(?:[Ii]n|[Bb]y|of|to|from|until|through|[Ee]ach|[Ee]very) )${MONTH}`,
].map((source) => new RegExp(String.raw`\b${source}`, 'g'));

function parseDate({ 0: text, groups = {} }: RegExpExecArray): Figure {
  const { year = '', month = '', day } = groups;
  const monthKey = MONTH_ABBREVIATIONS[Number(month) - 1] ?? month.slice(0, 3);
  const dayKey = day ? Number(day) : '';
  return {
    text,
    key: `${year}/${monthKey}/${dayKey}`,
    impliedKeys: [`/${monthKey}/${dayKey}`, `${year}/${monthKey}/`, `/${monthKey}/`, year],
  };
}

/** Returns the dates of `text`, and the rest of it, in which their digits cannot be read as quantities. */
export function extractDates(text: string): { dates: Figure[]; remainingText: string } {
  const dates: Figure[] = [];
  let remainingText = text;
  for (const pattern of DATE_PATTERNS) {
    dates.push(...Array.from(remainingText.matchAll(pattern), parseDate));
    remainingText = remainingText.replace(pattern, '…');
  }
  return { dates, remainingText };
}
