/** Returns the source of a group that matches any of the whitespace-separated `wordPatterns`. */
export function createAlternation(wordPatterns: string): string {
  return `(?:${wordPatterns.trim().split(/\s+/).join('|')})`;
}
