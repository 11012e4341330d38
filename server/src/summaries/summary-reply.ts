import { z } from 'zod';
import { normalizeText } from '../order-text/normalize-text.js';
import { listIssueMessages } from '../utils/error-message.js';
import { impactScoreSchema } from './summary.schema.js';
import { affectedGroupIdSchema, topicIdSchema } from './taxonomy.js';

export const SUMMARY_LIMITS = {
  summaryWordCount: 180,
  provisionCount: 6,
  statementWordCount: 50,
  rationaleLength: 200,
  topicCount: 3,
  affectedGroupCount: 4,
};

const replyStatementSchema = z.object({ citations: z.array(z.number()), text: z.string() });

/**
 * The model's reply. It has only types and enums, because endpoints differ in the bounds that they accept;
 * `findViolations` checks the rest. A model writes the keys in this order, so evidence precedes conclusions.
 */
export const summaryReplySchema = z.object({
  summary: z.array(replyStatementSchema),
  provisions: z.array(replyStatementSchema),
  impactRationale: z.string(),
  // A copy without the OpenAPI id, which would become a $ref.
  impactScore: z.literal([...impactScoreSchema.values]),
  topics: z.array(topicIdSchema),
  affectedGroups: z.array(affectedGroupIdSchema),
});

export type ReplyStatement = z.infer<typeof replyStatementSchema>;
export type SummaryReply = z.infer<typeof summaryReplySchema>;

const REASONING_END_TAG = '</think>';

/** An endpoint that ignores `response_format` may surround the JSON with reasoning, prose or a Markdown fence. */
function parseEmbeddedJson(content: string): unknown {
  const answer = content.slice(content.lastIndexOf(REASONING_END_TAG) + 1);
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    return JSON.parse(json, (_key, value: unknown) =>
      typeof value === 'string' ? normalizeText(value) : value,
    );
  } catch {
    return undefined;
  }
}

/** Returns the reply, or the reasons why `content` does not match `summaryReplySchema`. */
export function parseSummaryReply(content: string): { reply?: SummaryReply; formatViolations: string[] } {
  const json = parseEmbeddedJson(content);
  if (json === undefined) return { formatViolations: ['The reply is not one valid JSON object.'] };

  const { data: reply, error } = summaryReplySchema.safeParse(json);
  return { reply, formatViolations: error ? listIssueMessages(error) : [] };
}
