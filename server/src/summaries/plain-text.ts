/** Returns `text` on one line, without the control characters and lone surrogates that PostgreSQL rejects. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function countWords(statements: { text: string }[]): number {
  return statements.flatMap(({ text }) => splitWords(text)).length;
}
