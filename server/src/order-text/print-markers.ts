/** What GPO prints in place of an image. The XML reader emits it too, so that one rule detects images. */
export const IMAGE_PLACEHOLDER = '[GRAPHIC] [TIFF OMITTED]';

/** The placeholder, or the identifier of an image such as "ED06MR30.001". */
const IMAGE_MARKER = /\[GRAPHIC\] ?\[TIFF OMITTED\](?: ?T[\w.]+\d)?|\b[ET][DR]\d\d[A-Z]{2}\d\d\.\d{3}\b/g;

/** Most often the signature, which "(Presidential Sig.)" then follows. */
const UNAVAILABLE_ANNEX = /NOT AVAILABLE IN TIFF FORMAT[>\]](?! *(?:\(Presidential Sig\.\)|THE WHITE HOUSE))/;

const SIGNATURE_MARKER =
  /[<[]GRAPHIC\(S\) NOT AVAILABLE IN TIFF FORMAT[>\]]|\(Presidential Sig\.\)(?:<\w+>| ?>| ?[A-Z]\b| ?\d(?=THE))*|\b[\w#]{1,20}\.(?:EPS|eps)\b|(?<=\. )B(?= THE WHITE HOUSE,)/g;

/** Matches only where the source has lost the line breaks by which the readers find the masthead. */
const RUN_ON_MASTHEAD =
  /^.{0,1500}(?:Title 3—The President|Presidential Documents) (?:Executive )?Order(?: \d+)?(?: of \w+ \d+, \d{4})?/;

const FILING_LINE = /\[FR Doc\. ?[\w–-]+(?:[^\]]{0,40}[ap]\.?m\.?\]|\]?$)|^Filed [\d–-]+;.{0,20}\]/g;
const BILLING_LINE = /Billing code \d{4}[\w–-]*/gi;

/** The dateline and subsections numbered like "1-102." start a paragraph even where the source runs on. */
const RUN_ON_BOUNDARY = / (?=THE WHITE HOUSE,)|(?<=[a-z)]\.”?)(?<!Sec\.) (?=\d{1,2}-\d{3,4}\. [A-Z(“])/;

export function hasImageMarker(text: string): boolean {
  return text.search(IMAGE_MARKER) >= 0 || UNAVAILABLE_ANNEX.test(text);
}

/** "THE WHITE HOUSE, March 1, 2030." ends the numbered sections. Only annexes follow it. */
export function isDateline(paragraphText: string): boolean {
  return paragraphText.startsWith('THE WHITE HOUSE,');
}

/** Returns the paragraph texts of `block` without the printer's markers. */
export function removePrintMarkers(block: string): string[] {
  return [RUN_ON_MASTHEAD, IMAGE_MARKER, SIGNATURE_MARKER, FILING_LINE, BILLING_LINE]
    .reduce((text, marker) => text.replace(marker, ''), block)
    .split(RUN_ON_BOUNDARY)
    .map((text) => text.trim())
    .filter((text) => text !== '');
}
