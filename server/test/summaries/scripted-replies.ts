import { vi } from 'vitest';
import type { Completion, LanguageModel } from '../../src/summaries/language-model.js';
import type { SummarySource } from '../../src/summaries/summary-prompt.js';
import type { SummaryReply } from '../../src/summaries/summary-reply.js';

export const SENTENCE_TEXTS = [
  'Faded harbor signs are a dangerous and wasteful legacy.',
  'Within 90 days, the Harbor Office shall replace every sign on the Great Lakes.',
];

export function buildSource(sentenceTexts = SENTENCE_TEXTS, title = 'Improving Harbor Signs'): SummarySource {
  return {
    record: { title, eoNumber: 90001, signingDate: '2030-03-01', publicationDate: '2030-03-06' },
    sentences: sentenceTexts.map((text, index) => ({ number: index + 1, text })),
    hasImages: false,
    extent: 'whole',
  };
}

/** Without `fields`, the reply is valid for `SENTENCE_TEXTS`. */
export function buildReply(fields = {}): SummaryReply {
  return {
    summary: [{ citations: [2], text: 'This order calls for new harbor signs.' }],
    provisions: [],
    impactRationale: 'Changes the signs of one agency.',
    impactScore: 3,
    topics: ['infrastructure'],
    affectedGroups: [],
    ...fields,
  };
}

export function buildCompletion(fields = {}): Completion {
  return { outcome: 'complete', content: JSON.stringify(buildReply(fields)) };
}

/** Returns a model that gives a valid reply unless a test scripts `requestCompletion`. */
export function createMockModel(maxInputTokens = 24_000) {
  const requestCompletion = vi.fn<LanguageModel['requestCompletion']>(async () => buildCompletion());
  return { name: 'mock-model', maxInputTokens, requestCompletion };
}
