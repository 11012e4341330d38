/** Control characters, unpaired surrogates and invisible formatting. PostgreSQL's jsonb rejects some of them. */
const UNPRINTABLE_CHARACTER = /(?!\s)[\p{Cc}\p{Cs}\p{Cf}]/gu;

/** Pretty-printed XML puts line breaks between an inline element and the punctuation around it. */
const SPACE_BEFORE_CLOSING_PUNCTUATION = /(?<!\.) (?=\.(?! ?\.|\w))| (?=[,;:)\]”])/g;
const SPACE_AFTER_OPENING_PUNCTUATION = /(?<=[([“]) /g;

/** The same line breaks surround a page break that follows a dash. */
const SPACE_AFTER_DASH = /(?<=\w—) /g;

/** Returns `text` on one line, with single spaces and none inside punctuation. */
export function normalizeText(text: string): string {
  return text
    .replace(UNPRINTABLE_CHARACTER, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(SPACE_BEFORE_CLOSING_PUNCTUATION, '')
    .replace(SPACE_AFTER_OPENING_PUNCTUATION, '')
    .replace(SPACE_AFTER_DASH, '')
    .trim();
}
