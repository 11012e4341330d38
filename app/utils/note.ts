import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In UTF-16 code units. */
export const MAX_NOTE_LENGTH = 500;

/** Trims `text` and cuts it at the last grapheme boundary within `MAX_NOTE_LENGTH`. */
export function normalizeNote(text: string): string {
  let note = '';
  for (const grapheme of splitGraphemes(text.trim())) {
    if (note.length + grapheme.length > MAX_NOTE_LENGTH) break;
    note += grapheme;
  }
  return note.trimEnd();
}
