import { normalizeText } from '../order-text/normalize-text.js';
import type { OrderEntity } from '../orders/order.entity.js';
import type { ChatMessage } from './language-model.js';
import { SUMMARY_INSTRUCTIONS } from './summary-instructions.js';

export type PromptRecord = Pick<OrderEntity, 'title' | 'eoNumber' | 'signingDate' | 'publicationDate'>;

export interface NumberedSentence {
  /** The 1-based position in the whole order, also when a prompt holds only some of its sentences. */
  number: number;
  text: string;
}

/** Everything that the model sees of an order, and therefore all that its reply may rely on. */
export interface SummarySource {
  record: PromptRecord;
  sentences: NumberedSentence[];
  hasImages: boolean;
  extent: 'whole' | 'part' | 'excerpts';
}

const REQUESTS: Record<SummarySource['extent'], string> = {
  whole: 'Summarize the order above.',
  part: 'The text above is one part of a long order. Summarize this part. Only the sentences that you cite will be available for the summary of the whole order, so cite every main directive.',
  excerpts:
    'The text above holds the main sentences from every part of a long order. Summarize the whole order.',
};

const IMAGES_NOTE =
  'Some of its tables or annexes are images that you cannot see: do not guess their content.';

/** Removes line breaks and replaces brackets, so that outside text can form no tag and no sentence number. */
function escapeText(text: string): string {
  return normalizeText(text)
    .replaceAll('<', '‹')
    .replaceAll('>', '›')
    .replaceAll('[', '(')
    .replaceAll(']', ')');
}

/** The president is left out, because the name must not influence the wording or the score. */
export function formatRecord({ title, eoNumber, signingDate, publicationDate }: PromptRecord): string {
  return [
    `Title: ${escapeText(title)}`,
    `Executive order number: ${eoNumber ?? 'none'}`,
    `Signed: ${signingDate ?? 'unknown'}`,
    `Published: ${publicationDate}`,
  ].join('\n');
}

export function formatSentence({ number, text }: NumberedSentence): string {
  return `[${number}] ${escapeText(text)}\n`;
}

export function buildSummaryMessages({ record, sentences, hasImages, extent }: SummarySource): ChatMessage[] {
  const order = `<order>\n${formatRecord(record)}\n\n${sentences.map(formatSentence).join('')}</order>`;
  const request = hasImages ? `${REQUESTS[extent]} ${IMAGES_NOTE}` : REQUESTS[extent];
  return [
    { role: 'system', content: SUMMARY_INSTRUCTIONS },
    {
      role: 'user',
      content: `${order}\n\n${request} Use short, everyday sentences, and reply with the JSON object only.`,
    },
  ];
}

/** Returns `messages` with a request to correct `violations`, after the rejected reply if one is given. */
export function buildRepairMessages(
  messages: ChatMessage[],
  violations: string[],
  rejectedContent?: string,
): ChatMessage[] {
  const request = [
    'Your previous reply was rejected:',
    ...violations.map((violation) => `- ${violation}`),
    'Correct these points and reply with the complete JSON object again.',
  ].join('\n');
  if (rejectedContent) {
    return [...messages, { role: 'assistant', content: rejectedContent }, { role: 'user', content: request }];
  }
  // Some chat templates reject two user messages in a row.
  return messages.map(({ role, content }) => ({
    role,
    content: role === 'user' ? `${content}\n\n${request}` : content,
  }));
}
