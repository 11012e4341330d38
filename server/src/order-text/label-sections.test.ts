import { expect, test } from 'vitest';
import { labelSections } from './label-sections.js';

const getLabels = (paragraphTexts) => labelSections(paragraphTexts).map(({ sectionLabel }) => sectionLabel);

test.each([
  ['It is hereby ordered:', null],
  ['Section 2 of the Harbor Act applies.', null],
  ['Section 1. Purpose.', '1'],
  ['Sec. 2. Definitions. (a) A buoy floats.', '2(a)'],
  ['Sec. 2. U.S. Piers. (a)(1) Paint them.', '2(a)(1)'],
  ['Sec. 2. Signs shall be: (a) large; and (b) blue.', '2'],
  ['Sec. 1.2. Scope.', '1.2'],
  ['1-101. Signs have faded.', '1-101'],
])('labels %j as %s', (text, expected) => {
  expect(getLabels([text])).toEqual([expected]);
});

test.each([
  ['a i ii', '3(a)(ii)'],
  ['a i A 1 b', '3(b)'],
  ['a i A 1 a', '3(a)(i)(A)(1)(a)'],
  ['h i', '3(i)'],
  ['h i ii', '3(h)(ii)'],
  ['h i ii i', '3(i)'],
  ['h i i ii', '3(i)(ii)'],
  ['u v', '3(v)'],
  ['u i ii iii iv v', '3(u)(v)'],
  ['w x', '3(x)'],
  ['z aa', '3(aa)'],
  ['hh ii', '3(ii)'],
  ['i ii b', '3(b)'],
])('the markers %j end at %s', (markers, expected) => {
  const items = markers.split(' ').map((marker) => `(${marker}) Paint signs.`);
  expect(getLabels(['Sec. 3. Duties.', ...items]).at(-1)).toBe(expected);
});

test('quoted replacement text keeps the label of the amending section', () => {
  expect(
    getLabels([
      'Section 1. That order is amended to read:',
      '“Section 1. Piers.',
      'Sec. 2. Docks.',
      '(a) Paint them.”',
      'Sec. 2. Costs.',
    ]),
  ).toEqual(['1', '1', '1', '1', '2']);
});

test('unquoted replacement text keeps the label of the amending section', () => {
  expect(
    getLabels(['Section 1. That order is amended to read:', 'Sec. 3. Docks.', 'Sec. 2. Costs.']),
  ).toEqual(['1', '1', '2']);
});

test('a quotation that never closes does not hide later sections', () => {
  expect(getLabels(['Section 1. Signs shall state:', '“No wake.', 'Sec. 2. Costs.'])).toEqual([
    '1',
    '1',
    '2',
  ]);
});

test('text after a run-on list resumes the parent label', () => {
  expect(getLabels(['Sec. 2. (a) Paint:', '(i) piers; and', '(ii) docks.', 'Use blue.']).at(-1)).toBe('2(a)');
});

test('a part heading has no label', () => {
  expect(getLabels(['Sec. 104. Piers.', 'PART 2—DOCKS', 'Sec. 201. Docks.'])).toEqual(['104', null, '201']);
});

test('the dateline and the annex have no label', () => {
  expect(getLabels(['Sec. 2. Costs.', 'THE WHITE HOUSE, March 1, 2030.', '(a) North Pier'])).toEqual([
    '2',
    null,
    null,
  ]);
});
