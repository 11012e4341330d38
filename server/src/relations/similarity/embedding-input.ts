import type { Paragraph } from '../../order-text/order-text.schema.js';

/** About 400 tokens, which fits the models with a 512-token context. */
const MAX_INPUT_LENGTH = 1600;

/** The enacting clause and the general provisions are nearly the same in every order. */
const BOILERPLATE =
  /authority vested in me|Nothing in this order shall be construed|is not intended to, and does not, create/i;

/** Returns the title and the opening of an order, where it states its subject. */
export function buildEmbeddingInput(title: string, paragraphs: Paragraph[]): string {
  const texts = paragraphs.map(({ text }) => text).filter((text) => !BOILERPLATE.test(text));
  return [title, ...texts].join('\n').slice(0, MAX_INPUT_LENGTH);
}
