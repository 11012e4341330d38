import { buildExcerpts, formatSectionMarker, splitByRanges } from './sourceSpans';

const toRange = (startOffset, endOffset) => ({ startOffset, endOffset });

test('an excerpt from the middle of a long paragraph keeps its range on the cited sentence', () => {
  const filler = 'More words follow. '.repeat(20);
  const paragraphs = [{ sectionLabel: '1', text: `${filler}Cited sentence. ${filler}` }];

  const [{ text, ranges }] = buildExcerpts(paragraphs, [
    { paragraphIndex: 0, ...toRange(filler.length, filler.length + 15) },
  ]);

  expect(text).toMatch(/^… .{200,300} …$/);
  expect(text.slice(ranges[0].startOffset, ranges[0].endOffset)).toBe('Cited sentence.');
});

test('overlapping ranges in any order highlight each character once', () => {
  const segments = splitByRanges('abcdef', [toRange(2, 5), toRange(1, 4), toRange(2, 3)]);

  expect(
    segments.map(({ text, isHighlighted }) => (isHighlighted ? text.toUpperCase() : text)).join(''),
  ).toBe('aBCDEf');
});

test.each([
  [['3(a)', '3(a)'], '§ 3(a)'],
  [['3(a)', '4', '5'], '§ 3(a) +2'],
  [[null], 'Source'],
])('spans in the sections %j have the marker "%s"', (labels, expectedMarker) => {
  const paragraphs = labels.map((sectionLabel) => ({ sectionLabel, text: 'Text.' }));
  const spans = labels.map((_, paragraphIndex) => ({ paragraphIndex, ...toRange(0, 5) }));

  expect(formatSectionMarker(paragraphs, spans)).toBe(expectedMarker);
});
