import { syllable } from 'syllable';
import { splitSentences } from '../order-text/split-sentences.js';
import { splitWords } from './words.js';

/** Returns the Flesch-Kincaid grade of `statements` read as one text. A number counts as one syllable. */
export function calculateReadingGrade(statements: { text: string }[]): number {
  const words = statements.flatMap(({ text }) => splitWords(text));
  const syllableCount = words.reduce((sum, word) => sum + Math.max(syllable(word), 1), 0);
  return (
    0.39 * (words.length / splitSentences(statements).length) + 11.8 * (syllableCount / words.length) - 15.59
  );
}
