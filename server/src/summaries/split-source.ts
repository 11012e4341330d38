import type { ChatMessage } from './language-model.js';
import {
  buildSummaryMessages,
  formatSentence,
  type NumberedSentence,
  type SummarySource,
} from './summary-prompt.js';

/** The operator's tokenizer is unknown. English prose has 4 to 5 bytes per token, so this overestimates. */
const BYTES_PER_TOKEN = 3;
/** Input that stays free for a rejected reply and its violations. */
const REPAIR_TOKEN_COUNT = 2000;

function estimateTextTokens(text: string): number {
  return Buffer.byteLength(text) / BYTES_PER_TOKEN;
}

export function estimateMessageTokens(messages: ChatMessage[]): number {
  return messages.reduce((sum, { content }) => sum + estimateTextTokens(content), 0);
}

/**
 * Divides the sentences of `source` into consecutive parts whose prompts fit `maxInputTokens`. A sentence
 * is never cut: one that exceeds the limit by itself becomes a part of its own.
 */
export function splitSource(source: SummarySource, maxInputTokens: number): SummarySource[] {
  const emptyPart: SummarySource = { ...source, sentences: [], extent: 'part' };
  const tokenBudget =
    maxInputTokens - REPAIR_TOKEN_COUNT - estimateMessageTokens(buildSummaryMessages(emptyPart));

  const parts: SummarySource[] = [];
  let sentences: NumberedSentence[] = [];
  let tokenCount = 0;
  for (const sentence of source.sentences) {
    const sentenceTokenCount = estimateTextTokens(formatSentence(sentence));
    if (sentences.length > 0 && tokenCount + sentenceTokenCount > tokenBudget) {
      parts.push({ ...emptyPart, sentences });
      sentences = [];
      tokenCount = 0;
    }
    sentences.push(sentence);
    tokenCount += sentenceTokenCount;
  }
  return [...parts, { ...emptyPart, sentences }];
}
