import { describe, expect, test } from 'vitest';
import { extractFromTexts, listRelations } from '../../../test/relations/extraction-helpers.js';

describe('whole revocation', () => {
  test.each([
    'Executive Order 90001 is revoked.',
    'Sec. 4. Executive Order No. 90001 of May 1, 2030, is hereby revoked.',
    '3-301. Executive Order 90001, dated May 1, 2030, as amended, is also rescinded.',
    '(b) E.O. 90001 (Harbor Signs (Phase Two)) is repealed in its entirety.',
    'Exec. Order No. 90,001 shall be revoked on June 1, 2031.',
    'Executive Order 90001, “Harbor Signs,” is hereby terminated.',
    'Executive Order 90001, entitled "Harbor Signs," is withdrawn.',
    'It is ordered that Executive Order 90001 be, and it hereby is, revoked.',
    'Executive Order 90001 shall no longer be in effect.',
    'Executive Order 90001 shall have no further force or effect.',
    'Executive Order 90001 shall cease to be effective on June 1, 2031.',
    'Executive Order 90001 is, therefore, revoked.',
    'Executive Order 90001 shall be deemed revoked.',
    'Effective May 1, 2031 Executive Order 90001 is revoked.',
    'The Buoy Council ends on June 1, at which time Executive Order 90001 shall be revoked.',
    'I find that Executive Order 90001 is obsolete, and it is hereby revoked.',
    'To align the rules issued under the Harbor Act, Executive Order 90001 is revoked.',
    'I hereby revoke Executive Order 90001.',
    'I, JANE DOE, President of the United States, hereby rescind Executive Order 90001.',
    'For these reasons, I am revoking Executive Order 90001.',
    'This order revokes Executive Order 90001.',
    'This order sets up a Buoy Council and revokes Executive Order 90001.',
    'To simplify harbor rules, Executive Order 90001 is revoked.',
    'Executive Order 90001, which set rules for piers, docks, and buoys, is revoked.',
    'The Presidential Memorandum of May 2, 2030 (Buoys), and Executive Order 90001 are revoked.',
    'Executive Order 90001, Proclamation 7001, and the memorandum of May 2, 2030, are revoked.',
    'Executive Order 90001 and all guidance issued under it are rescinded.',
    'The Buoy Council is abolished, and Executive Order 90001 is revoked.',
    'The Council is terminated under section 8 of Executive Order 90001 and that order is revoked.',
    'I hereby terminate the national emergency declared in Executive Order 90001 and revoke that order.',
    'Executive Order 90001 has served its purpose. That order is revoked.',
    'Executive Order 90001 has served its purpose and is hereby revoked.',
    'To the extent permitted by law, Executive Order 90001 is revoked.',
    'Executive Order 90001 is revoked, except that all licenses granted under it stay valid.',
    'Executive Order 90001 shall stand revoked.',
    'In view of the treaty, Executive Order 90001 is obsolete and is revoked.',
    'I, JANE DOE, find that the blockade has ended and revoke Executive Order 90001.',
    'In addition Executive Order 90001 is revoked.',
    'I hereby declare that Executive Order 90001 is revoked.',
    'I hereby order the revocation of Executive Order 90001.',
    'Executive Order 90001 of May 2030 is revoked.',
    'Executive Order 90001 of 2030 is revoked.',
    'Executive Order 90001 of May 1, l990, is revoked.',
    'Executive Order 90001 is here by revoked.',
    'Under the laws of the United States of America Executive Order 90001 is revoked.',
    'Executive Order 90001 is revoked. Permits under section 4 of that order shall remain in effect.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['revokes 90001']);
  });
});

describe('partial revocation', () => {
  test.each([
    'Section 2 of Executive Order 90001 is revoked.',
    'Sections 2(a), 3, and 5 through 7 of Executive Order 90001 are revoked.',
    'Part IV and the last sentence of section 1-102 of Executive Order 90001 are revoked.',
    'Section 4, “Pier Lights,” of Executive Order 90001 is revoked.',
    'The Annex to Executive Order 90001 is rescinded.',
    'Section 3, Executive Order 90001, is revoked.',
    'Executive Order 90001, section 3, is revoked.',
    'Executive Order 90001 (section 3) is revoked.',
    'Those portions of Executive Order 90001 that concern ferries are revoked.',
    'I hereby revoke section 3 of Executive Order 90001.',
    'I hereby revoke Executive Order 90001 with respect to ferries.',
    'Executive Order 90001 (except sections 6 and 7) is revoked.',
    'Executive Order 90001 is, to the extent of any conflict, revoked.',
    'Executive Order 90001 is revoked in part.',
    'Executive Order 90001 is partially revoked.',
    'Executive Order 90001 is revoked to the extent inconsistent with this order.',
    'Executive Order 90001 is revoked insofar as it covers ferries.',
    'Executive Order 90001 is revoked only for inland harbors.',
    'As it applies to ferries, Executive Order 90001 is revoked.',
    'Except for section 4, Executive Order 90001 is revoked.',
    'Executive Order 90001, other than its Annex, is revoked.',
    'Executive Order 90001 is revoked, but section 4 shall remain in effect.',
    'The additional duties imposed under the Act in Executive Order 90001 shall no longer be in effect.',
    'Executive Order 90001 is revoked. However, section 4 of that order shall remain in effect.',
    'Executive Order 90001 is revoked with respect to shipments occurring after today.',
    'So much of Executive Order 90001 as relates to ferries is revoked.',
    'Sections 1 to 4, inclusive, of Executive Order 90001 are revoked.',
    'Section 3 of, and the Annex to, Executive Order 90001 are revoked.',
    'The sanctions imposed by Executive Order 90001 are terminated.',
    'Rope shall no longer be subject to the additional rate of duty imposed by Executive Order 90001.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['revokes 90001 in part']);
  });
});

describe('several targets', () => {
  test.each([
    'Executive Orders 90001 and 90002 are revoked.',
    'Executive Order Nos. 90001 of May 1, 2030 (Piers), and 90002 of May 2, 2030 (Docks), are revoked.',
    'Executive Order 90001; and Executive Order 90002, are revoked.',
    'Executive Order 90001, which covers piers, and Executive Order 90002, which covers docks, are revoked.',
    'I hereby revoke Executive Order 90001, as well as Executive Order 90002.',
    'Executive Order 90001 and amendments thereto, including Executive Order 90002, are revoked.',
    'Executive Order 90001, as amended by Executive Order 90005, and Executive Order 90002 are revoked.',
    'Executive Orders 90001 and 90002, as amended by Executive Order 90005 and Executive Order 90006, are revoked.',
    'Executive Order 90001 and Executive Order 90002 are outdated. These orders are hereby rescinded.',
    'Executive Order 90001, together with Executive Order 90002, is revoked.',
    'Executive Order 90001 is revoked, as is Executive Order 90002.',
    'Executive Order 90001 and its successor Executive Order 90002 are revoked.',
    'I hereby revoke all related orders (Executive Orders 90001 of May 1, 2030, and 90002 of May 2, 2030).',
    'Executive Orders 90001 and 90002 are outdated. I hereby revoke those and all related orders.',
    'The following Executive Orders are revoked: 90001 (Piers); and 90002 (Docks).',
    'The following actions are revoked: Executive Order 90001, Memorandum of May 3, 2030, and Executive Order 90002.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['revokes 90001', 'revokes 90002']);
  });
});

describe('a range of numbers', () => {
  test.each([
    ['90001 through 90003', ['revokes 90001', 'revokes 90002', 'revokes 90003']],
    ['90003 through 90001', []],
    ['90001 through 99003', []],
  ])('%s', (range, expected) => {
    expect(listRelations(`Executive Orders ${range} are revoked.`)).toEqual(expected);
  });
});

describe('other relation types', () => {
  test.each([
    ['This order supersedes all prior orders on signs, including Executive Order 90001.', 'supersedes 90001'],
    [
      'This delegation supersedes any contrary provision of Executive Order 90001.',
      'supersedes 90001 in part',
    ],
    ['Executive Order 90001 is superseded.', 'supersedes 90001'],
    [
      'Executive Order 90001 is superseded, except as provided in section 5 of this order.',
      'supersedes 90001',
    ],
    ['Executive Order 90001 is replaced by this order.', 'supersedes 90001'],
    ['This order shall supersede Executive Order 90001.', 'supersedes 90001'],
    ['This order supersedes and replaces Executive Order 90001.', 'supersedes 90001'],
    [
      'This order supersedes Executive Order 90001 to the extent of any conflict.',
      'supersedes 90001 in part',
    ],
    ['I hereby extend Executive Order 90001 for 1 year.', 'extends 90001'],
    ['Executive Order 90001 is extended for 2 years.', 'extends 90001'],
    ['The Buoy Council, created by Executive Order 90001, is continued until May 1, 2033.', 'extends 90001'],
    ['The pause specified in section 2 of Executive Order 90001 is further extended.', 'extends 90001'],
    ['The suspension effectuated by Executive Order 90001 is extended.', 'extends 90001 in part'],
    ['Executive Order 90001 is hereby immediately reinstated.', 'reinstates 90001'],
    ['I hereby reinstate Executive Order 90001.', 'reinstates 90001'],
    ['Section 2 of Executive Order 90001 is restored.', 'reinstates 90001 in part'],
  ])('%s', (text, expected) => {
    expect(listRelations(text)).toEqual([expected]);
  });
});

describe('several actions', () => {
  test.each([
    ['Executive Order 90001 is revoked and superseded.', ['revokes 90001', 'supersedes 90001']],
    ['This order revokes and replaces Executive Order 90001.', ['revokes 90001', 'supersedes 90001']],
    ['This order supersedes Executive Order 90001, which is revoked.', ['supersedes 90001', 'revokes 90001']],
    [
      'Executive Order 90001 is revoked and Executive Order 90002 is amended.',
      ['revokes 90001', 'amends 90002'],
    ],
    [
      'I revoke Executive Order 90001, and Executive Order 90002 is amended.',
      ['revokes 90001', 'amends 90002'],
    ],
    [
      'Executive Order 90001 and section 2 of Executive Order 90002 are revoked.',
      ['revokes 90001', 'revokes 90002 in part'],
    ],
    [
      'Section 2 of Executive Order 90001 is superseded. Executive Order 90001 is revoked.',
      ['revokes 90001'],
    ],
  ])('%s', (text, expected) => {
    expect(listRelations(text)).toEqual(expected);
  });
});

test('cites every sentence that revokes a part of one order', () => {
  const [relation] = extractFromTexts(
    'Section 2 of Executive Order 90001 is revoked.',
    'Signs shall be blue.',
    'Section 5 of Executive Order 90001 is revoked.',
  );

  expect(relation.sourceSpans.map((span) => span.paragraphIndex)).toEqual([0, 2]);
});
