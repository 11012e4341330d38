import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { InvalidOrderTextError, parseOrderText } from './parse-order-text.js';

const DOCUMENT_NUMBER = '2030-01234';
const PREAMBLE = 'It is hereby ordered:';

const buildXml = (content = '') => `<PRESDOCU><EXECORD>
  <TITLE3>Title 3—</TITLE3><PRES>The President<PRTPAGE P="101"/></PRES>
  <EXECORDR>Executive Order 90001 of March 1, 2030</EXECORDR>
  <HD SOURCE="HED">Improving Harbor</HD><LI>Signs</LI>
  <FP>${PREAMBLE}</FP>${content}
  <FRDOC>[FR Doc. ${DOCUMENT_NUMBER}</FRDOC><FILED>Filed 3-5-30; 8:45 am]</FILED>
  <BILCOD>Billing code 3395-F4-P</BILCOD>
</EXECORD></PRESDOCU>`;

const buildGpoPage = (...lines) => `<html><body><pre>[Federal Register Volume 95, Number 44]
From the Federal Register Online [<a href="http://127.0.0.1">link</a>]
[FR Doc No: ${DOCUMENT_NUMBER}]

Part II

Executive Order 90001--Improving Harbor Signs

\0Title 3--
\0The President

[[Page 101]]

                Executive Order 90001 of March 1, 2030

Improving Harbor Signs

${[PREAMBLE, '', ...lines].map((line) => ' '.repeat(16) + line).join('\n')}

[FR Doc. ${DOCUMENT_NUMBER}
Filed 3-5-30; 8:45 am]
Billing code 3395-F4-P

CONTENTS
</pre></body></html>`;

const parseXml = (content) => parseOrderText(buildXml(content), 'xml', DOCUMENT_NUMBER);
const parseGpoLines = (lines) => parseOrderText(buildGpoPage(...lines), 'raw_text', DOCUMENT_NUMBER);
const getTexts = ({ paragraphs }) => paragraphs.map(({ text }) => text);

describe('XML', () => {
  test.each([
    ['omits the masthead, title, filing line and billing line', '', []],
    [
      'closes up pretty-printed inline elements',
      '<FP>\n <E>Section 1</E>\n . \n <E>Signs</E>\n . Paint them.</FP>',
      ['Section 1. Signs. Paint them.'],
    ],
    [
      'separates a heading from adjacent text',
      '<P>(a)<E>Signs.</E>Paint them.</P>',
      ['(a) Signs. Paint them.'],
    ],
    ['keeps words apart at a page break', '<P>Paint the<PRTPAGE/>signs.</P>', ['Paint the signs.']],
    [
      'keeps a hyphenated word whole at a page break',
      '<P>Use non-<PRTPAGE/>slip paint.</P>',
      ['Use non-slip paint.'],
    ],
    ['joins a list marker to its text', '<ST1>(1)</ST1> <TXT>piers;</TXT>', ['(1) piers;']],
    ['raises an exponent', '<P>Count 10<SU>12</SU> buoys.</P>', ['Count 10¹² buoys.']],
    ['keeps the spaces of an ellipsis', '<P>Paint . . . signs.</P>', ['Paint . . . signs.']],
    [
      'gives each table row a paragraph',
      '<GPOTABLE><BOXHD><CHED>Pier</CHED><CHED>Signs</CHED></BOXHD><ROW><PRTPAGE/><ENT>North<LI>Berth 2</LI></ENT><ENT>4</ENT></ROW></GPOTABLE>',
      ['Pier | Signs', 'North; Berth 2 | 4'],
    ],
    [
      'keeps the dateline and the annex',
      '<PSIG>B</PSIG><PLACE>THE WHITE HOUSE,</PLACE><DATE>March 1, 2030.</DATE><ANNEX><HD>ANNEX</HD><FP>North Pier</FP></ANNEX>',
      ['THE WHITE HOUSE, March 1, 2030.', 'ANNEX', 'North Pier'],
    ],
  ])('%s', (_, content, expected) => {
    expect(getTexts(parseXml(content))).toEqual([PREAMBLE, ...expected]);
  });

  test.each([
    ['ED06MR30.001', true],
    ['Signature.EPS', false],
  ])('graphic %s gives hasImages %s', (graphicId, expected) => {
    expect(parseXml(`<GPH><GID>${graphicId}</GID></GPH>`).hasImages).toBe(expected);
  });

  test('keeps a first paragraph that has no closing punctuation', () => {
    const body = buildXml('<FP>Paint them.</FP>').replace(PREAMBLE, 'WHEREAS, signs have faded; and');
    expect(getTexts(parseOrderText(body, 'xml', DOCUMENT_NUMBER))[0]).toBe('WHEREAS, signs have faded; and');
  });
});

describe('GPO text', () => {
  const SIGNATURE_LINES = [
    '<GRAPHIC(S) NOT AVAILABLE IN TIFF FORMAT>',
    '',
    '(Presidential Sig.)<Name1>',
    '',
    'THE WHITE HOUSE,',
    '',
    'March 1, 2030.',
  ];

  test.each([
    ['omits the cover page, masthead, title and everything from the filing line', [], []],
    ['joins wrapped lines', ['Paint the ', 'North Pier.'], ['Paint the North Pier.']],
    ['keeps a line-end hyphen without a space', ['Use non-', 'Federal piers.'], ['Use non-Federal piers.']],
    [
      'splits list items that have no blank line',
      ['    (a) piers; and', '    (b) docks.'],
      ['(a) piers; and', '(b) docks.'],
    ],
    [
      'does not split at a wrapped reference',
      ['See subsection ', '(b) of this section.'],
      ['See subsection (b) of this section.'],
    ],
    [
      'joins a paragraph across a page break',
      ['Notify the', '', '[[Page 102]]', '', 'Harbor Council.'],
      ['Notify the Harbor Council.'],
    ],
    [
      'keeps paragraphs apart at a page break',
      ['Paint them.', '', '[[Page 102]]', '', 'Sec. 2. Buoys.'],
      ['Paint them.', 'Sec. 2. Buoys.'],
    ],
    ['removes a page marker inside a line', ['Paint the [[Page 102]] signs.'], ['Paint the signs.']],
    ['joins a detached list marker to its text', ['(ii)', '', 'docks.'], ['(ii) docks.']],
    ['repairs a wrapped list marker', ['(1   Piers.', '  0)'], ['(10) Piers.']],
    ['curls nested quotes', ["``A `buoy' floats.''"], ['“A ‘buoy’ floats.”']],
    ['decodes character codes', ['Caf[eacute] BUOY<Register>--R&amp;D.'], ['Café BUOY®—R&D.']],
    ['keeps editorial brackets', ['[T]he pier [shall] open.'], ['[T]he pier [shall] open.']],
    ['omits the signature', SIGNATURE_LINES, ['THE WHITE HOUSE, March 1, 2030.']],
    ['keeps an annex after a billing line', ['Billing code 3395-F4-P', '', 'ANNEX'], ['ANNEX']],
    ['omits an image marker', ['[GRAPHIC] [TIFF OMITTED] TD06MR30.001'], []],
  ])('%s', (_, lines, expected) => {
    expect(getTexts(parseGpoLines(lines))).toEqual([PREAMBLE, ...expected]);
  });

  test.each([
    ['an omitted TIFF', true, ['[GRAPHIC] [TIFF OMITTED] TD06MR30.001']],
    ['the signature', false, SIGNATURE_LINES],
    ['a graphic after the dateline', true, [...SIGNATURE_LINES, '', SIGNATURE_LINES[0]]],
  ])('%s gives hasImages %s', (_, expected, lines) => {
    expect(parseGpoLines(lines).hasImages).toBe(expected);
  });
});

describe('validation', () => {
  test.each([
    ['an empty body', 'xml', ''],
    ['an access-check page', 'govinfo', '<html><title>Request Access</title></html>'],
    ['an error page that echoes the URL', 'raw_text', `<pre>Cannot GET /${DOCUMENT_NUMBER}.txt</pre>`],
    ['truncated XML', 'xml', buildXml().slice(0, -30)],
    ['truncated GPO text', 'raw_text', buildGpoPage().slice(0, -30)],
    ['a longer document number', 'xml', buildXml().replace(DOCUMENT_NUMBER, `${DOCUMENT_NUMBER}5`)],
    [
      'a document without paragraphs',
      'xml',
      `<PRESDOCU><FRDOC>[FR Doc. ${DOCUMENT_NUMBER}</FRDOC></PRESDOCU>`,
    ],
    ['deeply nested XML', 'xml', buildXml('<E>'.repeat(10_000))],
  ])('rejects %s', (_, format, body) => {
    expect(() => parseOrderText(body, format, DOCUMENT_NUMBER)).toThrow(InvalidOrderTextError);
  });

  test('accepts a republication number printed with en dashes', () => {
    const body = buildXml().replace(DOCUMENT_NUMBER, 'R1–2030–01234');
    expect(getTexts(parseOrderText(body, 'xml', 'R1-2030-01234'))).toEqual([PREAMBLE]);
  });
});

test.each([
  ['XML', parseXml],
  ['GPO', (content) => parseGpoLines([content])],
])('any %s content gives trimmed, non-empty paragraphs that PostgreSQL can store', (_, parseContent) => {
  const fragments =
    '<P>|</P>|<ROW>|<E>|&#0;|&|<|\0|\ud800|\n|\n\n| |``|”|Sec. 2. |(i)|(h) |:|[[Page 2]]|THE WHITE HOUSE,';
  const unit = fc.oneof(
    fc.constantFrom(...fragments.split('|')),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const property = fc.property(fc.string({ unit, size: 'medium' }), (content) => {
    for (const text of getTexts(parseContent(content)))
      expect(text).not.toMatch(/^$|^\s|\s$|[\p{Cc}\p{Cs}]/u);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
