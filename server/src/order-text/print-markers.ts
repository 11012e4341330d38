/** What GPO prints in place of an image. The XML reader emits it too, so that one rule detects images. */
export const IMAGE_PLACEHOLDER = '[GRAPHIC] [TIFF OMITTED]';

/** The placeholder, or the identifier of an image such as "ED06MR30.001". */
const IMAGE_MARKER = /\[GRAPHIC\] ?\[TIFF OMITTED\](?: ?T[\w.]+\d)?|\bE[DR]\d\d[A-Z]{2}\d\d\.\d{3}\b/g;

const SIGNATURE_MARKER =
  /[<[]GRAPHIC\(S\) NOT AVAILABLE IN TIFF FORMAT[>\]]|\(Presidential Sig\.\)(?:<\w+>| ?>| ?[A-Z]\b)*|\b[\w#]{1,20}\.(?:EPS|eps)\b|(?<=\. )B(?= THE WHITE HOUSE,)/g;

const FILING_LINE = /\[FR Doc\. ?[\w–-]+(?:[^\]]{0,40}[ap]\.?m\.?\]|\]?$)|^Filed [\d–-]+;.{0,20}\]/g;
const BILLING_LINE = /Billing code \d{4}[\w–-]*/gi;

const BEFORE_DATELINE = / (?=THE WHITE HOUSE,)/;

export function hasImageMarker(block: string): boolean {
  return block.search(IMAGE_MARKER) >= 0;
}

/** "THE WHITE HOUSE, March 1, 2030." ends the numbered sections. Only annexes follow it. */
export function isDateline(paragraphText: string): boolean {
  return paragraphText.startsWith('THE WHITE HOUSE,');
}

/** Returns the paragraph texts of `block` without the printer's markers. The dateline is its own paragraph. */
export function removePrintMarkers(block: string): string[] {
  return [IMAGE_MARKER, SIGNATURE_MARKER, FILING_LINE, BILLING_LINE]
    .reduce((text, marker) => text.replace(marker, ''), block)
    .split(BEFORE_DATELINE)
    .map((text) => text.trim())
    .filter((text) => text !== '');
}
