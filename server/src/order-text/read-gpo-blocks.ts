import { load } from 'cheerio';
import { unwrapLines } from './unwrap-lines.js';

/** GPO does not escape its own codes, such as "<Register>", which an HTML parser would drop as tags. */
const NON_TAG_BRACKET = /<(?!\/?(?:a|span|sup|inf)[ >])/gi;

const HEADER_END = /\[FR Doc No: [^\]\n]{1,40}\]/;

/** The line "Executive Order 90001 of March 1, 2030" ends the masthead and the cover pages. */
const ORDER_HEADING = /^Executive Order (?:(?:No\. )?\d+ +)?(?:of\b|[A-Z][a-z]+ \d)[^.:;]*$/;

/** After these words, a line of the same form cites another order. */
const BODY_START = /^Section 1\.|vested in me/;

/** Some files continue after the filing line with the table of contents of the whole issue. */
const FILING_LINE = /(?:\[|^ {0,30})FR Doc\.? [A-Z\d-]+(?= *$| Filed)/m;

/** Returns the text of each paragraph of a GPO page (HTML around `<pre>`), without its masthead and title. */
export function readGpoBlocks(html: string): string[] {
  const text = readPreformattedText(html);
  const [documentText = ''] = text.split(FILING_LINE, 1);
  const blocks = unwrapLines(documentText.split(HEADER_END).at(-1) ?? '');
  const headingIndex = blocks.findIndex((block) => ORDER_HEADING.test(block) || BODY_START.test(block));
  const hasHeading = ORDER_HEADING.test(blocks[headingIndex] ?? '');
  const titleIndex = hasHeading ? headingIndex + 1 : -1;
  return blocks.slice(titleIndex + 1);
}

function readPreformattedText(html: string): string {
  const content = html.slice(html.indexOf('<pre>') + '<pre>'.length, html.lastIndexOf('</pre>'));
  const markup = content.replace(/[\0\r]/g, '').replace(NON_TAG_BRACKET, '&lt;');
  return load(markup, { xml: { xmlMode: false } }).text();
}
