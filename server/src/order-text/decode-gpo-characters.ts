const COMBINING_MARKS = new Map([
  ['grave', '\u0300'],
  ['acute', '\u0301'],
  ['circ', '\u0302'],
  ['tilde', '\u0303'],
  ['macr', '\u0304'],
  ['breve', '\u0306'],
  ['uml', '\u0308'],
  ['cedil', '\u0327'],
]);

const SYMBOLS = new Map([
  ['<Register>', '®'],
  ['[supreg]', '®'],
  ['[reg]', '®'],
  ['[deg]', '°'],
  ['[sect]', '§'],
  ['[para]', '¶'],
  ['<bullet>', '•'],
  ['[bull]', '•'],
  ['[squf]', '▪'],
  ['<gr-thn-eq>', '≥'],
  ['<ls-thn-eq>', '≤'],
]);

/**
 * Replaces GPO's ASCII notation, such as "[eacute]", with Unicode. Other bracketed text is the order's own.
 * XML needs this too: some documents contain the same notation, or an ampersand that is escaped twice.
 */
export function decodeGpoCharacters(text: string): string {
  return text
    .replace(/\[[a-z]{3,6}\]|<[A-Za-z-]{3,9}>/g, (code) => SYMBOLS.get(code) ?? code)
    .replace(/\[([A-Za-z])([a-z]{3,5})\]/g, (code, letter: string, accent: string) => {
      const mark = COMBINING_MARKS.get(accent);
      return mark ? (letter + mark).normalize() : code;
    })
    .replaceAll('&amp;', '&')
    .replaceAll('``', '“')
    .replace(/(?<!')'''(?!')/g, '’”')
    .replaceAll("''", '”')
    .replace(/`([^`']{0,200})'(?!\w)/g, '‘$1’')
    .replaceAll('`', '‘')
    .replace(/(?<!-)--(?!-)/g, '—');
}
