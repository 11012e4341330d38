export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function countWords(statements: { text: string }[]): number {
  return statements.flatMap(({ text }) => splitWords(text)).length;
}
