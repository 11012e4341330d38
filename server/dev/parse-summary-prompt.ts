import type { ChatMessage } from '../src/summaries/language-model.js';
import type { NumberedSentence } from '../src/summaries/summary-prompt.js';

interface ParsedSummaryPrompt {
  title: string;
  sentences: NumberedSentence[];
}

/**
 * Reads the order back out of the messages of `buildSummaryMessages`. A stand-in model answers them with
 * a `SummaryReply` as JSON, whose citations are the numbers of these sentences.
 */
export function parseSummaryPrompt(messages: ChatMessage[]): ParsedSummaryPrompt {
  const prompt = messages.find(({ role }) => role === 'user')?.content ?? '';
  return {
    title: /^Title: (.*)$/m.exec(prompt)?.[1] ?? '',
    sentences: [...prompt.matchAll(/^\[(\d+)\] (.*)$/gm)].map(([, number, text = '']) => ({
      number: Number(number),
      text,
    })),
  };
}
