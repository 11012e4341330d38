import { load } from 'cheerio';
import { unwrapLines } from './unwrap-lines.js';

const INLINE_TAG = /<\/?(?:a|span|sup|inf)(?: [^<>]*)?>/gi;

const HEADER_END = /\[FR Doc No: [^\]\n]{1,40}\]/;

/** The line "Executive Order 90001 of March 1, 2030" ends the masthead and the cover pages. */
const ORDER_HEADING = /^Executive Order (?:(?:No\. )?\d+ +)?(?:of\b|[A-Z][a-z]+ \d)/;
const HEADING_AND_TITLE_BLOCK_COUNT = 2;

/** After these words, a line of the same form cites another order. */
const BODY_START = /^Section 1\.|vested in me/;

/** Some files continue after the filing line with the table of contents of the whole issue. */
const FILING_LINE = /(?:\[|^ {0,30})FR Doc\.? [A-Z\d-]+(?= *$| Filed)/m;

/** Returns the text of each paragraph of a GPO page (HTML around `<pre>`), without its masthead and title. */
export function readGpoBlocks(html: string): string[] {
  const text = readPreformattedText(html);
  const [documentText = ''] = text.split(FILING_LINE, 1);
  const lines = (documentText.split(HEADER_END).at(-1) ?? '').split('\n');
  const headingIndex = findHeadingIndex(lines);
  if (headingIndex === undefined) return unwrapLines(lines.join('\n'));
  return unwrapLines(lines.slice(headingIndex).join('\n')).slice(HEADING_AND_TITLE_BLOCK_COUNT);
}

function findHeadingIndex(lines: string[]): number | undefined {
  for (const [index, line] of lines.entries()) {
    if (BODY_START.test(line.trim())) break;
    const continuesPreviousLine = /\w $/.test(lines[index - 1] ?? '');
    if (ORDER_HEADING.test(line.trim()) && !continuesPreviousLine) return index;
  }
  return undefined;
}

function readPreformattedText(html: string): string {
  const content = html.slice(html.indexOf('<pre>') + '<pre>'.length, html.lastIndexOf('</pre>'));
  // GPO does not escape its own codes, such as "<Register>", which the HTML parser would drop as tags.
  const markup = content
    .replace(/[\0\r]/g, '')
    .replace(INLINE_TAG, '')
    .replaceAll('<', '&lt;');
  return load(markup, { xml: { xmlMode: false } }).text();
}
