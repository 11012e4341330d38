import { describe, expect, test } from 'vitest';
import { listRelations } from '../../../test/relations/extraction-helpers.js';

describe('amendment of an order', () => {
  test.each([
    'Executive Order 90001, as amended, is further amended as follows:',
    'It is hereby ordered that Executive Order 90001 be amended by adding a member.',
    'I hereby amend Executive Order 90001 by revoking section 3 of that order.',
    'This order amends and restates Executive Order 90001.',
    'A new section 9 is added to Executive Order 90001 to read as follows:',
    'As President, and in order to amend Executive Order 90001, I order as follows:',
    'The following amendments are made to Executive Order 90001:',
    'The purpose of this order is to amend Executive Order 90001.',
    'I have determined that it is necessary to modify Executive Order 90001 as set out below.',
    'I hereby order the following amendments to Executive Order 90001:',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['amends 90001']);
  });
});

describe('amendment of a part', () => {
  test.each([
    'Section 2 of Executive Order 90001 is revised to read as follows:',
    'Section 2 of Executive Order 90001 is replaced with the following:',
    'Section 2 of Executive Order 90001 is revoked and a new section 2 is added.',
    'The first sentence of section 2 of Executive Order 90001 shall read “Signs are blue.”',
    'The number “7” in section 2 of Executive Order 90001 is deleted.',
    'In section 2 of Executive Order 90001, the words “or pier” are deleted.',
    'In Executive Order 90001, the last sentence of section 2 is amended.',
    'The list of ports in section 3 of Executive Order 90001 is modified.',
    'In section 3 of Executive Order 90001, strike “pier” and insert “dock”.',
    'Amend section 2 of Executive Order 90001 by deleting the last sentence.',
    'The words “or pier” are deleted from section 2 of Executive Order 90001.',
    'The following is substituted for section 2 of Executive Order 90001:',
    'The Annex to Executive Order 90001 is replaced by the Annex to this order.',
    'The title of Executive Order 90001 is changed to “Dock Signs”.',
    'The rate of duty in section 2 of Executive Order 90001 shall be increased to 20 percent.',
    'The second undesignated paragraph of the Executive Order 90001 is amended.',
    'Schedule 6 attached to Executive Order 90001 is amended.',
    'The order of succession in section 2 of Executive Order 90001 is amended.',
    'The Harbor Manual, prescribed by Executive Order 90001, is amended as follows:',
    'Section 1. Amendments to Executive Order 90001. (a) Section 2(b) is amended by striking “annual”.',
  ])('%s', (text) => {
    expect(listRelations(text)).toEqual(['amends 90001 in part']);
  });
});
