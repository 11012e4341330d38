import { load } from 'cheerio';
import { type AnyNode, isTag, isText } from 'domhandler';
import { IMAGE_PLACEHOLDER } from './print-markers.js';

const OMITTED_ELEMENTS = new Set(['TITLE3', 'PRES', 'EXECORDR', 'PSIG', 'FRDOC', 'FILED', 'BILCOD']);
const INLINE_ELEMENTS = new Set(['a', 'FR', 'FTREF', 'AC']);
const CELL_ELEMENTS = new Set(['ENT', 'CHED']);
const EMPHASIZED_HEADING = /^[A-Z].*\.$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const BLOCK_SEPARATOR = '\u2029';
const CELL_SEPARATOR = ' | ';

/** Real documents nest fewer than 10 elements. Parsing time is quadratic in the depth. */
export const MAX_XML_DEPTH = 100;

/** Returns the greatest number of elements that are open at once. */
export function measureXmlDepth(xml: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const [token] of xml.matchAll(/<\/|\/>|<\w/g)) {
    depth += token.includes('/') ? -1 : 1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

/** Returns the text of each block of a Federal Register XML document, without its masthead and title. */
export function readXmlBlocks(xml: string): string[] {
  const $ = load(xml, { xml: true });
  $('HD, FP, P').first().filter('HD').remove();
  return renderNodes($('PRESDOCU').first().toArray()).split(BLOCK_SEPARATOR);
}

function renderNodes(nodes: AnyNode[], separator = ''): string {
  return nodes.map(renderNode).join(separator);
}

function renderNode(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!isTag(node) || OMITTED_ELEMENTS.has(node.name)) return '';
  if (node.name === 'ROW' || node.name === 'BOXHD') {
    const cells = node.children.filter((child) => isTag(child) && CELL_ELEMENTS.has(child.name));
    return wrapBlock(renderNodes(cells, CELL_SEPARATOR));
  }

  const content = renderNodes(node.children);
  if (INLINE_ELEMENTS.has(node.name) || CELL_ELEMENTS.has(node.name)) return content;
  switch (node.name) {
    // Older XML omits the space around an emphasized heading: "(a)<E>Reports.</E>The".
    case 'E':
      return EMPHASIZED_HEADING.test(content) ? ` ${content} ` : content;
    case 'PRTPAGE':
      return node.prev && isText(node.prev) && /[-—/]$/.test(node.prev.data) ? '' : ' ';
    case 'LI':
      return node.parent && isTag(node.parent) && node.parent.name === 'ENT' ? `; ${content}` : ` ${content}`;
    case 'SU':
      return content.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
    // A list marker precedes its TXT, and PLACE precedes DATE: each pair is one paragraph.
    case 'ST1':
    case 'ST2':
    case 'ST3':
    case 'PLACE':
      return `${BLOCK_SEPARATOR}${content} `;
    case 'TXT':
    case 'DATE':
      return content + BLOCK_SEPARATOR;
    // Signatures are the only graphics in EPS format.
    case 'GPH':
      return /\.EPS\b/i.test(content) ? '' : wrapBlock(IMAGE_PLACEHOLDER);
    default:
      return wrapBlock(content);
  }
}

function wrapBlock(content: string): string {
  return BLOCK_SEPARATOR + content + BLOCK_SEPARATOR;
}
