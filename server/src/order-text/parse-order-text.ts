import type { TextFormat } from '../federal-register/federal-register-client.js';
import { decodeGpoCharacters } from './decode-gpo-characters.js';
import { labelSections } from './label-sections.js';
import { normalizeText } from './normalize-text.js';
import type { Paragraph } from './order-text.schema.js';
import { hasImageMarker, removePrintMarkers } from './print-markers.js';
import { readGpoBlocks } from './read-gpo-blocks.js';
import { MAX_XML_DEPTH, measureXmlDepth, readXmlBlocks } from './read-xml-blocks.js';

/** The body is not the complete text of the requested document. */
export class InvalidOrderTextError extends Error {
  override name = 'InvalidOrderTextError';

  constructor(format: TextFormat, documentNumber: string, reason: string) {
    super(`The ${format} body of document ${documentNumber} ${reason}`);
  }
}

const XML_LAYOUT = { closingTag: '</PRESDOCU>', readBlocks: readXmlBlocks };
const GPO_LAYOUT = { closingTag: '</pre>', readBlocks: readGpoBlocks };

/** The filing line, "[FR Doc. 2030-01234", or the GPO header, "[FR Doc No: 2030-01234]". */
const PRINTED_DOCUMENT_NUMBER = /FR\s+Doc(?:\.|\s+No:)?\s*([\w\p{Pd}]+)/gu;

/** A title has no section number, no closing punctuation and no long word in lower case. */
const BODY_PARAGRAPH = /^Section 1\b|[.:;—]”?$| [a-z]{5}/;

/** Parses a downloaded body. Throws `InvalidOrderTextError` unless it is the whole text of `documentNumber`. */
export function parseOrderText(
  body: string,
  format: TextFormat,
  documentNumber: string,
): { paragraphs: Paragraph[]; hasImages: boolean } {
  const { closingTag, readBlocks } = format === 'xml' ? XML_LAYOUT : GPO_LAYOUT;
  if (!body.includes(closingTag)) {
    throw new InvalidOrderTextError(
      format,
      documentNumber,
      `has no ${closingTag}: it is truncated or not a document`,
    );
  }
  if (!hasDocumentNumber(body, documentNumber)) {
    throw new InvalidOrderTextError(format, documentNumber, 'has no "FR Doc" line with that document number');
  }
  if (format === 'xml' && measureXmlDepth(body) > MAX_XML_DEPTH) {
    throw new InvalidOrderTextError(format, documentNumber, `nests more than ${MAX_XML_DEPTH} elements`);
  }

  const blocks = readBlocks(body).map(decodeGpoCharacters).map(normalizeText);
  const paragraphTexts = removeTitleLines(blocks.flatMap(removePrintMarkers));
  if (paragraphTexts.length === 0)
    throw new InvalidOrderTextError(format, documentNumber, 'has no paragraphs');
  return { paragraphs: labelSections(paragraphTexts), hasImages: hasImageMarker(blocks.join(' ')) };
}

/** The readers remove the title's first block, but a long title continues in further ones. */
function removeTitleLines(paragraphTexts: string[]): string[] {
  const bodyIndex = paragraphTexts.findIndex((text) => BODY_PARAGRAPH.test(text));
  return paragraphTexts.slice(Math.max(bodyIndex, 0));
}

/** The number alone is not sufficient, because an error page can echo the requested URL. */
function hasDocumentNumber(body: string, documentNumber: string): boolean {
  return [...body.matchAll(PRINTED_DOCUMENT_NUMBER)].some(
    (match) => match[1]?.replace(/\p{Pd}/gu, '-') === documentNumber,
  );
}
