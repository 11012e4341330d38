import { load } from 'cheerio';
import { decodeGpoCharacters } from './decode-gpo-characters.js';
import { unwrapLines } from './unwrap-lines.js';

/** GPO does not escape its own codes, such as "<Register>", which an HTML parser would drop as tags. */
const NON_TAG_BRACKET = /<(?!\/?(?:a|span|sup|inf)[ >])/gi;

const HEADER_END = /\[FR Doc No: [^\]\n]{1,40}\]/;

/** The line "Executive Order 90001 of March 1, 2030" ends the masthead and the cover pages. */
const ORDER_HEADING = /^ *Executive Order (?:(?:No\. )?\d+ +)?of +[A-Z][a-z]+ +\d+, +\d{4} *$/m;

/** Some files continue after the filing line with the table of contents of the whole issue. */
const FILING_LINE_START = '[FR Doc.';

/** Returns the text of each paragraph of a GPO page (HTML around `<pre>`), without its masthead and title. */
export function readGpoBlocks(html: string): string[] {
  const text = readPreformattedText(html);
  const filingIndex = text.lastIndexOf(FILING_LINE_START);
  const heading = ORDER_HEADING.exec(text);
  const mastheadEnd = heading ?? HEADER_END.exec(text);
  const startIndex = mastheadEnd ? mastheadEnd.index + mastheadEnd[0].length : 0;

  const blocks = unwrapLines(text.slice(startIndex, filingIndex < 0 ? undefined : filingIndex));
  const titleBlockCount = heading ? 1 : 0;
  return blocks.slice(titleBlockCount).map(decodeGpoCharacters);
}

function readPreformattedText(html: string): string {
  const content = html.slice(html.indexOf('<pre>') + '<pre>'.length, html.lastIndexOf('</pre>'));
  const markup = content.replace(/[\0\r]/g, '').replace(NON_TAG_BRACKET, '&lt;');
  return load(markup, { xml: { xmlMode: false } }).text();
}
