import type { ChatMessage, Completion, LanguageModel } from '../src/summaries/language-model.js';
import { splitWords } from '../src/summaries/words.js';
import type { NumberedSentence } from '../src/summaries/summary-prompt.js';
import { type ReplyStatement, SUMMARY_LIMITS, type SummaryReply } from '../src/summaries/summary-reply.js';
import { classifyByKeywords } from './classify-by-keywords.js';
import { parseSummaryPrompt } from './parse-summary-prompt.js';

const SUMMARY_SENTENCE_COUNT = 5;
const MAX_QUOTATION_WORD_COUNT = SUMMARY_LIMITS.summaryWordCount / SUMMARY_SENTENCE_COUNT;

const OPERATIVE_WORDING =
  /\b(?:shall|must|hereby|(?:is|are) (?:amended|revoked|established|directed|prohibited|blocked))\b/;
const BOILERPLATE =
  /authority vested in me|hereby order|be construed|right or benefit|implemented consistent with|costs for publication/i;
const LIST_MARKER = /^(?:\(\w{1,5}\) ?){1,3}/;

function quoteSentence({ number, text }: NumberedSentence): ReplyStatement {
  const words = splitWords(text.replace(LIST_MARKER, '').replaceAll('“', '‘').replaceAll('”', '’'));
  const ellipsis = words.length > MAX_QUOTATION_WORD_COUNT ? '…' : '';
  return { citations: [number], text: `“${words.slice(0, MAX_QUOTATION_WORD_COUNT).join(' ')}${ellipsis}”` };
}

/** Stands in for a model by quoting an order's first operative sentences. */
export class FakeLanguageModel implements LanguageModel {
  readonly name = 'Stand-in (quotes the order, no AI model)';
  readonly maxInputTokens = Infinity;

  requestCompletion(messages: ChatMessage[]): Promise<Completion> {
    return Promise.resolve({ outcome: 'complete', content: JSON.stringify(buildFakeReply(messages)) });
  }
}

export function buildFakeReply(messages: ChatMessage[]): SummaryReply {
  const { title, sentences } = parseSummaryPrompt(messages);
  const operativeSentences = sentences.filter(
    ({ text }) => OPERATIVE_WORDING.test(text) && !BOILERPLATE.test(text),
  );
  const quotations = (operativeSentences.length > 0 ? operativeSentences : sentences)
    .slice(0, SUMMARY_SENTENCE_COUNT + SUMMARY_LIMITS.provisionCount)
    .map(quoteSentence);
  return {
    summary: quotations.slice(0, SUMMARY_SENTENCE_COUNT),
    provisions: quotations.slice(SUMMARY_SENTENCE_COUNT),
    impactRationale:
      'A stand-in chose this score from keywords in the title. No AI model has rated this order.',
    ...classifyByKeywords(title, sentences.map(({ text }) => text).join(' ')),
  };
}
