import { expect, test } from 'vitest';
import { extractFromTexts, listRelations } from '../../../test/relations/extraction-helpers.js';

test.each([
  ['The following are revoked:', 'revokes 90001'],
  ['The following executive actions are hereby rescinded:', 'revokes 90001'],
  ['The following two Executive Orders are revoked:', 'revokes 90001'],
  [
    'The following orders, or sections thereof, which set up councils whose work is done, are revoked:',
    'revokes 90001',
  ],
  ['The following are revoked and the councils that they set up are abolished:', 'revokes 90001'],
  ['The Executive Orders listed below are revoked.', 'revokes 90001'],
  ['I hereby revoke the following Executive Orders:', 'revokes 90001'],
  ['The following Executive Orders and Presidential Memorandum are revoked:', 'revokes 90001'],
  ['The following outdated Executive Orders are revoked:', 'revokes 90001'],
  ['The following Executive Orders issued by my predecessor are revoked:', 'revokes 90001'],
  ['This order revokes the following Executive Orders.', 'revokes 90001'],
  ['Executive Orders 90007 and 90008 still apply. These orders are revoked:', 'revokes 90001'],
  ['This order supersedes—', 'supersedes 90001'],
  ['This order supersedes:', 'supersedes 90001'],
  ['Section 2 of each of the following orders is revoked:', 'revokes 90001 in part'],
  ['The following orders are revoked to the extent that they cover ferries:', 'revokes 90001 in part'],
  ['The duties imposed by the following orders shall no longer be in effect:', 'revokes 90001 in part'],
])('applies "%s" to an item', (leadIn, expected) => {
  expect(listRelations(leadIn, '(a) Executive Order 90001 of May 1, 2030 (Piers).')).toEqual([expected]);
});

test.each([
  [
    '(b) Sections 3 and 4 of Executive Order 90001, creating the Buoy Council; and',
    ['revokes 90001 in part'],
  ],
  ['(2) Section 3, Executive Order No. 90001.', ['revokes 90001 in part']],
  ['(ii) Executive Order 90001, except its Annex;', ['revokes 90001 in part']],
  ['(b) Executive Order 90001, only for ferries;', ['revokes 90001 in part']],
  ['(b) Executive Order 90001, as amended by Executive Orders 90002 and 90003;', ['revokes 90001']],
  ['• Executive Order 90001', ['revokes 90001']],
  ['(b) Buoy Council; Executive Order 90001.', []],
  ['(b) the guidance on Executive Order 90001.', []],
])('reads the item "%s" after an item that is no order', (item, expected) => {
  expect(listRelations('The following are revoked:', '(a) Proclamation 7001;', item)).toEqual(expected);
});

test.each([
  ['a section heading', 'Sec. 3. Retained Orders.'],
  ['another lead-in', '(b) Orders to keep:'],
  ['a sentence', '(b) Agencies shall review these matters.'],
])('ends the list at %s', (_, paragraph) => {
  const relations = listRelations(
    '(a) The following are revoked:',
    '(i) Executive Order 90001.',
    paragraph,
    '(i) Executive Order 90002.',
  );

  expect(relations).toEqual(['revokes 90001']);
});

test('extends the order of each continued committee', () => {
  const relations = listRelations(
    'Each advisory committee listed below is continued for 2 years.',
    '(a) Buoy Council; Executive Order 90001, as amended (Department of Harbors).',
  );

  expect(relations).toEqual(['extends 90001']);
});

test('cites the lead-in sentence and the item', () => {
  const [, relation] = extractFromTexts(
    'Sec. 2. Revocations. The following are revoked:',
    '(a) Executive Order 90001; and',
    '(b) Executive Order 90002.',
  );

  expect(relation.sourceSpans).toEqual([
    { paragraphIndex: 0, startOffset: 21, endOffset: 47 },
    { paragraphIndex: 2, startOffset: 0, endOffset: 26 },
  ]);
});
