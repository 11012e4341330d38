import { ConfigurationError } from '../config/parse-environment.js';
import type { SummariesService } from './summaries.service.js';

const USAGE =
  'Usage: npm run summaries:regenerate -- <document number | order number | --failed | --outdated>';
const ORDER_NUMBER_PREFIX = /^(?:executive order|e\.? ?o\.?)[ -]?(?:no\.? ?)?/i;

/** Returns the document numbers that the arguments of `summaries:regenerate` select, newest first. */
export async function selectSummaries(
  summaries: SummariesService,
  commandArguments: string[],
): Promise<string[]> {
  // An unquoted "EO 90001" arrives as two arguments. The Federal Register prints numbers with an en dash.
  const selector = commandArguments.join(' ').trim().replaceAll('–', '-');
  if (selector === '--failed') return summaries.findFailedDocumentNumbers();
  if (selector === '--outdated') return summaries.findOutdatedDocumentNumbers();

  const identifier = selector.replace(ORDER_NUMBER_PREFIX, '').toUpperCase();
  if (!/^\w[\w-]*$/.test(identifier)) throw new ConfigurationError(USAGE);

  const documentNumbers = await summaries.findMatchingDocumentNumbers(identifier);
  if (documentNumbers.length === 0) {
    throw new ConfigurationError(
      `No order with a downloaded text has the document number or order number ${identifier}.`,
    );
  }
  return documentNumbers;
}
