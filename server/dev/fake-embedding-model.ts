import { crc32 } from 'node:zlib';
import { EmbeddingModel } from '../src/relations/embedding-model.js';

const DIMENSION = 512;

/** Function words and the drafting vocabulary that all orders share. Shorter words are never counted. */
const STOP_WORDS = new Set(
  `about action administration after agencies agency also america american applicable appropriate authority been
  consistent date days department director each established executive federal following from government have head
  hereby including into more must nation national office order other policy president purpose pursuant secretary
  section shall should state subsection such than that their them there these they this those through under united
  were when which will with within`.split(/\s+/),
);

/** A hashed bag of content words. Texts that keep returning to the same words get similar vectors. */
export class FakeEmbeddingModel extends EmbeddingModel {
  constructor(readonly name = 'fake-bag-of-words') {
    super();
  }

  embedTexts(texts: string[]): Promise<number[][]> {
    return Promise.resolve(texts.map(embedText));
  }
}

function embedText(text: string): number[] {
  const wordCounts = new Array<number>(DIMENSION).fill(0);
  for (const word of text.toLowerCase().match(/[a-z]{4,}/g) ?? []) {
    const singular = word.replace(/s$/, '');
    if (STOP_WORDS.has(word) || STOP_WORDS.has(singular)) continue;
    const index = crc32(singular) % DIMENSION;
    wordCounts[index] = (wordCounts[index] ?? 0) + 1;
  }
  // Squaring lets the few words that name the subject outweigh the many that occur once.
  return wordCounts.map((count) => count ** 2);
}
