import { describe, expect, test } from 'vitest';
import { buildOrder } from '../../test/relations/extraction-helpers.js';
import { resolveLegalRelations } from './resolve-legal-relations.js';

test('merges the notes of both orders into one relation', () => {
  const orders = [
    buildOrder(90001, { notes: 'Revoked by: EO 90002' }),
    buildOrder(90002, { notes: 'Revokes: EO 90001' }),
  ];

  expect(resolveLegalRelations(orders)).toMatchObject([
    {
      fromDoc: '2030-90002',
      toDoc: '2030-90001',
      type: 'revokes',
      isPartial: false,
      source: 'disposition_notes',
    },
  ]);
});

test('is partial when only one of the two notes says so', () => {
  const orders = [
    buildOrder(90001, { notes: 'Revoked in part by: EO 90002' }),
    buildOrder(90002, { notes: 'Revokes: EO 90001' }),
  ];

  expect(resolveLegalRelations(orders)).toMatchObject([{ isPartial: true }]);
});

test.each([
  ['Revokes: EO 90001', 'Section 2 of Executive Order 90001 is revoked.', true],
  ['Revokes in part: EO 90001', 'Executive Order 90001 is revoked.', false],
])('lets the text overrule the note "%s"', (notes, text, isPartial) => {
  expect(resolveLegalRelations([buildOrder(90002, { notes, text })])).toMatchObject([
    { isPartial, source: 'text' },
  ]);
});

test('narrows a noted revocation when the text supersedes only a section', () => {
  const order = buildOrder(90002, {
    notes: 'Revokes: EO 90001',
    text: 'Section 2 of Executive Order 90001 is superseded.',
  });

  expect(resolveLegalRelations([order])).toMatchObject([
    { type: 'revokes', isPartial: true },
    { type: 'supersedes', isPartial: true },
  ]);
});

test('keeps the number of a target that is not stored', () => {
  expect(resolveLegalRelations([buildOrder(90002, { notes: 'Revokes: EO 9001' })])).toMatchObject([
    { toDoc: null, toEoNumber: 9001 },
  ]);
});

test.each([
  ['a later order', 'Revokes: EO 90003'],
  ['a later order that is not stored', 'Revokes: EO 90009'],
  ['the order itself', 'Amends: EO 90002'],
  ['an earlier acting order', 'Revoked by: EO 90001'],
  ['an acting order that is not stored', 'Revoked by: EO 90009'],
])('ignores a note that names %s', (_, notes) => {
  expect(resolveLegalRelations([buildOrder(90001), buildOrder(90002, { notes }), buildOrder(90003)])).toEqual(
    [],
  );
});

test.each([
  ['2030-06-01', 1],
  ['2030-01-01', 0],
])('sorts an unnumbered acting order by its signing date %s', (signingDate, relationCount) => {
  const unnumberedOrder = buildOrder(null, { signingDate, text: 'Executive Order 90001 is revoked.' });

  expect(resolveLegalRelations([buildOrder(90001), unnumberedOrder])).toHaveLength(relationCount);
});

test('ignores a reference whose date belongs to a number one digit away', () => {
  const orders = [
    buildOrder(90001, { notes: 'Revoked by: EO 90006, June 5, 2030' }),
    buildOrder(90005, { signingDate: '2030-06-05' }),
    buildOrder(90006, { signingDate: '2030-06-06' }),
  ];

  expect(resolveLegalRelations(orders)).toEqual([]);
});

test('keeps a reference whose wrong date belongs to no similar number', () => {
  const orders = [
    buildOrder(90001, { notes: 'Revoked by: EO 90006, June 5, 2030' }),
    buildOrder(90006, { signingDate: '2030-06-06' }),
  ];

  expect(resolveLegalRelations(orders)).toMatchObject([{ fromEoNumber: 90006 }]);
});

describe('when the text of order 90003 revokes only order 90002', () => {
  function listTargetEoNumbers(targetNotes: string, actingNotes: string) {
    const orders = [
      buildOrder(90001, { notes: targetNotes }),
      buildOrder(90003, { notes: actingNotes, text: 'Executive Order 90002 is revoked.' }),
    ];
    return resolveLegalRelations(orders).map(({ toEoNumber }) => toEoNumber);
  }

  test.each([
    ['target', 'Superseded by: EO 90003', ''],
    ['acting order', '', 'Revokes: EO 90001'],
  ])('ignores another whole repeal that only the %s notes', (_, targetNotes, actingNotes) => {
    expect(listTargetEoNumbers(targetNotes, actingNotes)).toEqual([90002]);
  });

  test.each([
    ['a repeal that both orders note', 'Superseded by: EO 90003', 'Revokes: EO 90001', 90001],
    ['a noted partial repeal', '', 'Revokes in part: EO 90001', 90001],
    ['a noted amendment', '', 'Amends: EO 90001', 90001],
    ['a noted repeal of an order that is not stored', '', 'Revokes: EO 9001', 9001],
  ])('keeps %s', (_, targetNotes, actingNotes, expected) => {
    expect(listTargetEoNumbers(targetNotes, actingNotes)).toContain(expected);
  });
});
