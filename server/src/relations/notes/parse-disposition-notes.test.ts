import { expect, test } from 'vitest';
import { parseDispositionNotes } from './parse-disposition-notes.js';

test.each([
  ['Revokes', 'revokes', false, false],
  ['Revoked by', 'revokes', true, false],
  ['Rescinded by', 'revokes', true, false],
  ['Terminates', 'revokes', false, false],
  ['Revokes in part', 'revokes', false, true],
  ['Revoked (in part) by', 'revokes', true, true],
  ['Partially revoked by', 'revokes', true, true],
  ['Supersedes', 'supersedes', false, false],
  ['Suspersedes', 'supersedes', false, false],
  ['Superseded by (in part)', 'supersedes', true, true],
  ['Amends', 'amends', false, false],
  ['Amend by', 'amends', true, false],
  ['Continued by', 'extends', true, false],
  ['Reinstates', 'reinstates', false, false],
])('reads the label "%s"', (label, type, isIncoming, isPartial) => {
  expect(parseDispositionNotes(`${label}: EO 90001, May 1, 2030`)).toEqual([
    { eoNumber: 90001, date: '2030-05-01', type, isIncoming, isPartial },
  ]);
});

test.each([
  ['Revokes: EO 90001, May 1, 2030; EO 90002 of May 2, 2030', [90001, 90002]],
  ['Revokes: EO 90001, May 1, 2030, and EO 90002, May 2, 2030', [90001, 90002]],
  ['Revokes: EO 90001,  May 1,2030 EO 90002', [90001, 90002]],
  ['Revokes: EP 90001, May 1, 2030; EO EO 90002; 90003, May 3, 2030', [90001, 90002, 90003]],
  ['Revokes: EO 90001\r\nSee: EO 90002\nAmends: EO 90003', [90001, 90003]],
  ['Revokes: EO 90001, May 1, 2030 See: EO 90002', [90001]],
  ['Revokes: EO 90001, May 1, 2030, read together with EO 90002, May 2, 2030', [90001]],
  ['Amended by: Proc. 10001, May 1, 2030; Notice of May 2, 2030 (95 FR 12345)', []],
  ['Supersedes: EO 9001-A, May 1, 1930', []],
  ['Note: EO 90001 lapsed when its council was revoked by EO 90002.', []],
  ['Suspends: EO 90001, May 1, 2030', []],
])('finds the order numbers in %j', (notes, expected) => {
  expect(parseDispositionNotes(notes).map((reference) => reference.eoNumber)).toEqual(expected);
});

test('applies "(in part)" to its own entry only', () => {
  const references = parseDispositionNotes('Revokes: EO 90001, May 1, 2030 (in part); EO 90002, May 2, 2030');

  expect(references.map((reference) => reference.isPartial)).toEqual([true, false]);
});
