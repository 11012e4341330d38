import type { OrderTextEntity } from '../order-text/order-text.entity.js';
import { type Sentence, splitSentences } from '../order-text/split-sentences.js';
import type { LanguageModel } from './language-model.js';
import { type ReplyResult, requestValidReply, type SummaryFailure } from './request-valid-reply.js';
import { splitSource } from './split-source.js';
import type { SummaryContent } from './summary.entity.js';
import type { NumberedSentence, PromptRecord, SummarySource } from './summary-prompt.js';
import type { ReplyStatement, SummaryReply } from './summary-reply.js';
import { getCitedSentences } from './validation/find-violations.js';

export type SummaryResult = { content: SummaryContent; attemptCount: number } | SummaryFailure;

/**
 * A source that exceeds the model's input is read part by part, and then summarized from the sentences
 * cited for the parts. The final reply therefore rests on the order's words, never on other summaries.
 */
async function summarizeSource(
  model: LanguageModel,
  source: SummarySource,
  signal?: AbortSignal,
): Promise<ReplyResult> {
  const parts = splitSource(source, model.maxInputTokens);
  if (parts.length === 1) return requestValidReply(model, source, signal);

  const sentences: NumberedSentence[] = [];
  for (const part of parts) {
    const result = await requestValidReply(model, part, signal);
    if ('failureReason' in result) return result;
    sentences.push(...getCitedSentences([...result.reply.summary, ...result.reply.provisions], part));
  }
  const isReduced = sentences.length < source.sentences.length;
  return isReduced
    ? summarizeSource(model, { ...source, sentences, extent: 'excerpts' }, signal)
    : requestValidReply(model, source, signal);
}

function buildSummaryContent(reply: SummaryReply, sentences: Sentence[]): SummaryContent {
  const resolveCitations = ({ text, citations }: ReplyStatement) => ({
    text,
    sourceSpans: [...new Set(citations)].flatMap((number) => sentences[number - 1]?.span ?? []),
  });
  return {
    sentences: reply.summary.map(resolveCitations),
    provisions: reply.provisions.map(resolveCitations),
    impactScore: reply.impactScore,
    impactRationale: reply.impactRationale,
    topics: [...new Set(reply.topics)],
    affectedGroups: [...new Set(reply.affectedGroups)],
  };
}

/** @throws ModelUnavailableError */
export async function generateSummary(
  model: LanguageModel,
  record: PromptRecord,
  { paragraphs, hasImages }: Pick<OrderTextEntity, 'paragraphs' | 'hasImages'>,
  signal?: AbortSignal,
): Promise<SummaryResult> {
  const sentences = splitSentences(paragraphs).map((sentence, index) => ({ ...sentence, number: index + 1 }));
  const result = await summarizeSource(model, { record, sentences, hasImages, extent: 'whole' }, signal);
  if ('failureReason' in result) return result;
  return { content: buildSummaryContent(result.reply, sentences), attemptCount: result.attemptCount };
}
