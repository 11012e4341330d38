import type { SequencedOrder } from '../order-sequence.js';
import type { NoteReference } from './parse-disposition-notes.js';

const DIGITS = [...'0123456789'];

/**
 * True when the reference's date does not belong to its number but does belong to a number one digit away.
 * Either the number or the date is then wrong, and the note alone cannot show which.
 */
export function isMistypedReference(
  { eoNumber, date }: NoteReference,
  ordersByEoNumber: ReadonlyMap<number | null, SequencedOrder>,
): boolean {
  const order = ordersByEoNumber.get(eoNumber);
  if (!date || !order?.signingDate || [order.signingDate, order.publicationDate].includes(date)) return false;

  const digits = [...String(eoNumber)];
  return digits
    .flatMap((_, index) => DIGITS.map((digit) => Number(digits.with(index, digit).join(''))))
    .some((variant) => ordersByEoNumber.get(variant)?.signingDate === date);
}
