import { expect, test } from 'vitest';
import { buildOrder } from '../../test/relations/extraction-helpers.js';
import { deriveLegalStatuses } from './legal-status.js';
import { resolveLegalRelations } from './resolve-legal-relations.js';

/** Returns the status of order 90001, given its notes and the text of order 90002. */
function deriveStatus(notes: string, text = '') {
  const orders = [
    buildOrder(90004),
    buildOrder(90001, { notes }),
    buildOrder(90003),
    buildOrder(90002, { text }),
  ];
  return deriveLegalStatuses(orders, resolveLegalRelations(orders)).get('2030-90001');
}

test.each([
  ['Amended by: EO 90002; EO 90003', 'amended', 90003],
  ['Revoked in part by: EO 90002; Amended by: EO 90003', 'partially_revoked', 90002],
  ['Superseded in part by: EO 90002', 'partially_revoked', 90002],
  ['Revoked by: EO 90002; Revoked in part by: EO 90003', 'revoked', 90002],
  ['Revoked by: EO 90002; Superseded by: EO 90003', 'superseded', 90003],
  ['Superseded by: EO 90002; Revoked by: EO 90002', 'revoked', 90002],
  ['Revoked by: EO 90002; Reinstated by: EO 90003; Amended by: EO 90004', 'reinstated', 90003],
  ['Revoked by: EO 90002; EO 90004; Reinstated by: EO 90003', 'revoked', 90004],
  ['Revoked by: EO 90002; Reinstated in part by: EO 90003', 'revoked', 90002],
])('"%s" gives %s, caused by order %i', (notes, legalStatus, eoNumber) => {
  expect(deriveStatus(notes)).toEqual({
    legalStatus,
    statusCause: { documentNumber: `2030-${eoNumber}`, eoNumber, source: 'disposition_notes' },
  });
});

test.each(['', 'Continued by: EO 90002'])('%j gives none_recorded', (notes) => {
  expect(deriveStatus(notes)).toEqual({ legalStatus: 'none_recorded', statusCause: null });
});

test("prefers the text's verb to the note's", () => {
  const status = deriveStatus('Revoked by: EO 90002', 'Executive Order 90001 is superseded.');

  expect(status).toMatchObject({ legalStatus: 'superseded', statusCause: { source: 'text' } });
});

test('credits the revoking text when a note credits a later order', () => {
  const status = deriveStatus('Revoked by: EO 90003', 'Executive Order 90001 is revoked.');

  expect(status.statusCause.eoNumber).toBe(90002);
});

test('credits the noted order when a reinstatement follows the revoking text', () => {
  const status = deriveStatus(
    'Reinstated by: EO 90003; Revoked by: EO 90004',
    'Executive Order 90001 is revoked.',
  );

  expect(status.statusCause.eoNumber).toBe(90004);
});
