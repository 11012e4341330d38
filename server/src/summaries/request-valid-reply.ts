import type { LanguageModel } from './language-model.js';
import { estimateMessageTokens } from './split-source.js';
import { buildRepairMessages, buildSummaryMessages, type SummarySource } from './summary-prompt.js';
import { parseSummaryReply, type SummaryReply, summaryReplySchema } from './summary-reply.js';
import { findCitationViolations, findViolations } from './validation/find-violations.js';

const MAX_ATTEMPT_COUNT = 3;
const MAX_REPORTED_VIOLATION_COUNT = 12;
const TRUNCATION_VIOLATION = 'The reply was cut off at the output token limit. Write a shorter one.';

export interface SummaryFailure {
  failureReason: string;
  attemptCount: number;
}

export type ReplyResult = { reply: SummaryReply; attemptCount: number } | SummaryFailure;

/** Requests a summary of `source`, returning violations to the model until it is valid or attempts run out. */
export async function requestValidReply(
  model: LanguageModel,
  source: SummarySource,
  signal?: AbortSignal,
): Promise<ReplyResult> {
  const initialMessages = buildSummaryMessages(source);
  if (estimateMessageTokens(initialMessages) > model.maxInputTokens) {
    return {
      failureReason: `The text cannot be divided to fit LLM_MAX_INPUT_TOKENS (${model.maxInputTokens}).`,
      attemptCount: 0,
    };
  }
  // Only the citations of a part's reply are used, so its wording needs no repair.
  const validateReply = source.extent === 'part' ? findCitationViolations : findViolations;

  let messages = initialMessages;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const completion = await model.requestCompletion(messages, summaryReplySchema, signal);
    if (completion.outcome === 'refused')
      return { failureReason: `Refused: ${completion.reason}`, attemptCount };

    const content = completion.outcome === 'complete' ? completion.content : undefined;
    let violations = [TRUNCATION_VIOLATION];
    if (content !== undefined) {
      const { reply, formatViolations } = parseSummaryReply(content);
      violations = (reply ? validateReply(reply, source) : formatViolations).slice(
        0,
        MAX_REPORTED_VIOLATION_COUNT,
      );
      if (reply && violations.length === 0) return { reply, attemptCount };
    }
    if (attemptCount === MAX_ATTEMPT_COUNT)
      return { failureReason: `Invalid reply: ${violations.join(' ')}`, attemptCount };

    messages = buildRepairMessages(initialMessages, violations, content);
    if (estimateMessageTokens(messages) > model.maxInputTokens)
      messages = buildRepairMessages(initialMessages, violations);
  }
}
