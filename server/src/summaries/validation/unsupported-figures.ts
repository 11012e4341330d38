import { normalizeText } from '../../order-text/normalize-text.js';
import { extractDates } from './extract-dates.js';
import { extractQuantities } from './extract-quantities.js';
import type { Figure } from './figure.js';

function extractFigures(text: string): Figure[] {
  const { dates, remainingText } = extractDates(normalizeText(text).replace(/[\u2010\u2011]/g, '-'));
  return [...dates, ...extractQuantities(remainingText)];
}

/** Returns the dates and quantities of `statement` that none of the `evidence` texts states. */
export function findUnsupportedFigures(statement: string, evidence: string[]): string[] {
  const supportedKeys = new Set(
    evidence.flatMap(extractFigures).flatMap(({ key, impliedKeys }) => [key, ...impliedKeys]),
  );
  return extractFigures(statement)
    .filter(({ key }) => key !== null && !supportedKeys.has(key))
    .map(({ text }) => text);
}
