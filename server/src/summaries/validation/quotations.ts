// A single quotation mark next to a letter on its outer side is an apostrophe.
const QUOTATION = /“[^“”]+”|"[^"]+"|(?<![\p{L}\p{N}.])['‘]\p{L}.{0,400}?['’](?![\p{L}\p{N}])/gu;

/** Reduces `text` to lower-case words between single spaces, so that typography does not affect a match. */
export function normalizeWording(text: string): string {
  return ` ${text} `.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' ');
}

export function removeQuotations(text: string): string {
  return text.replace(QUOTATION, '…');
}

/** Returns the quotations of `text` that are absent from `orderWording`, a result of `normalizeWording`. */
export function findInventedQuotations(text: string, orderWording: string): string[] {
  return (text.match(QUOTATION) ?? []).filter(
    (quotation) => !orderWording.includes(normalizeWording(quotation)),
  );
}
