import { describe, expect, test } from 'vitest';
import { listRelations } from '../../../test/relations/extraction-helpers.js';

describe('a mention gives no relation', () => {
  test.each([
    'Agencies shall review actions taken under the revoked Executive Order 90001.',
    'Executive Order 90001 was revoked last year.',
    'Executive Order 90001 has been revoked.',
    'Executive Order 90001 is revoked by Executive Order 90002.',
    'Executive Order 90002 revoked Executive Order 90001.',
    'In Executive Order 90002, I revoked Executive Order 90001.',
    'Executive Order 90001 is not revoked.',
    'Executive Order 90001 should be revoked.',
    'This order supplements but does not supersede Executive Order 90001.',
    'Nothing in this order supersedes Executive Order 90001.',
    'Neither Executive Order 90001 nor Executive Order 90002 is revoked.',
    'If, after review, Executive Order 90001 is revoked, the fee ends.',
    'The fee applies until Executive Order 90001 is revoked.',
    'The Secretary shall recommend whether to amend or revoke Executive Order 90001.',
    'I hereby direct the Secretary to draft orders that update, replace, and revoke Executive Order 90001.',
    'Agencies shall rescind any rules implementing Executive Order 90001.',
    'All rules implementing Executive Order 90001 and Executive Order 90002 are rescinded.',
    'Licenses under the Harbor Act and Executive Order 90001 are revoked.',
    'Licenses issued under the Harbor Act, Executive Order 90001, and Executive Order 90002 are revoked.',
    'Under the Harbor Act, Executive Order 90001, and Executive Order 90002, all permits and fees are revoked.',
    'I hereby revoke the permits of the port, consistent with the Harbor Act, Executive Order 90001, and this order.',
    'The Buoy Council established by Executive Order 90001 is terminated.',
    'The memorandum of May 1, 2030 (Carrying Out Executive Order 90001), is revoked.',
    'The notice shall state: “Executive Order 90001 is revoked.”',
    'The Buoy Council, Executive Order 90001, is terminated.',
    'Contracts awarded under the Act, Executive Order 90001, and related guidance shall be terminated.',
    'All permits under prior orders (Executive Orders 90001 and 90002) are revoked.',
    'It is not my intent that this order supersedes Executive Order 90001.',
    'This order is not intended to amend and supersede Executive Order 90001.',
    'I have asked the Secretary to review, update, and replace Executive Order 90001.',
    'I hereby expand the scope of the national emergency declared in Executive Order 90001.',
    'Executive Order 90001 set a duty on rope. Heading 9999.01 is amended.',
    'The plan described in section 4 of Executive Order 90001 shall be updated every 2 years.',
    'The list in section 2 of Executive Order 90001 shall be updated annually by the Secretary.',
    'The Secretary is authorized to determine that a port is removed from the Annex to Executive Order 90001.',
    'The Act, Executive Order 90001, and all manuals shall be reviewed, and obsolete rules shall be rescinded.',
    'Executive Order 9001-A is revoked.',
    'Executive Orders 90001 and 90002 still apply. Other orders may conflict, and those orders are superseded.',
    'Executive Order 90002 built on Executive Order 90001. That order is revoked.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual([]);
  });
});

describe('a mention beside a target gives no relation', () => {
  test.each([
    'Executive Order 90001, as amended by Executive Order 90002, is revoked.',
    'Executive Order 90001, as amended by Executive Order 90002, Executive Order 90003, and Executive Order 90004, is revoked.',
    'Executive Order 90001, as extended by section 1 of Executive Order 90002 and by Executive Order 90003, is revoked.',
    'Executive Order 90001, as amended by Executive Order 90002 and Executive Order 90003 and Executive Order 90004, is revoked.',
    'Executive Order 90001, which revoked Executive Order 90002 and Executive Order 90003, is revoked.',
    'Executive Order 90001, as amended by Executive Order 90002, Executive Order 90003, and this order, is revoked.',
    'Executive Order 90001, as amended by Executive Order 90002, Executive Order 90003, is revoked.',
    'Executive Order 90001 (Amending Executive Order 90002) is revoked.',
    'Executive Order 90001, “Piers, Docks, and Executive Order 90002,” is revoked.',
    'To carry out Executive Order 90002, Executive Order 90001 is revoked.',
    'Consistent with the Harbor Act and Executive Order 90002, Executive Order 90001 is revoked.',
    'Under the Act, Executive Order 90002, and Executive Order 90003, Executive Order 90001 of May 1, 2030, is revoked.',
    'This order revokes Executive Order 90001, and Executive Order 90002 remains in effect.',
    'This order revokes Executive Order 90001, and Executive Order 90002 of May 1, 2030, shall govern.',
    'This order revokes Executive Order 90001, as amended by Executive Order 90002 and Executive Order 90003.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['revokes 90001']);
  });
});

describe('quoted replacement text', () => {
  test.each([
    ['one pair of marks', ['“Sec. 5. The “Board” ends.', 'Executive Order 90002 is revoked.”']],
    ['a mark before each paragraph', ['“Executive Order 90002 is revoked.', '“(b) The Board ends.”']],
    ['a reversed opening mark', ['”(g) Executive Order 90002 is revoked.”']],
    ['no closing mark', ['“Executive Order 90002 is revoked.']],
  ])('is skipped when it has %s', (_, quotedParagraphs) => {
    const relations = listRelations(
      'Executive Order 90001 is amended by adding:',
      ...quotedParagraphs,
      'Executive Order 90003 is revoked.',
    );

    expect(relations).toEqual(['amends 90001', 'revokes 90003']);
  });
});
