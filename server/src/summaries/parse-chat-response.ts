import { z } from 'zod';
import type { ChatMessage, Completion } from './language-model.js';

/** English prose has 4 to 5 characters per token, so a higher ratio means that input was dropped. */
const MAX_CHARACTERS_PER_TOKEN = 8;
/** No context window is smaller, so a lower count comes from an endpoint that does not measure usage. */
const MIN_MEASURED_PROMPT_TOKENS = 1024;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

const chatResponseSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
  usage: z.object({ prompt_tokens: z.number().nullish() }).nullish(),
});

/** Ollama drops the start of a prompt that exceeds its context window and still answers with status 200. */
function isPromptTruncated(messages: ChatMessage[], promptTokenCount: number): boolean {
  const characterCount = messages.reduce((sum, { content }) => sum + content.length, 0);
  return (
    promptTokenCount >= MIN_MEASURED_PROMPT_TOKENS &&
    characterCount / promptTokenCount > MAX_CHARACTERS_PER_TOKEN
  );
}

/** Interprets the endpoint's response to `messages`. Throws if `body` is not a chat completion. */
export function parseChatResponse(body: unknown, messages: ChatMessage[]): Completion {
  const { data: response } = chatResponseSchema.safeParse(body);
  if (!response) throw new Error('The response body is not a chat completion');

  const [{ message, finish_reason: finishReason }] = response.choices;
  const promptTokenCount = response.usage?.prompt_tokens ?? 0;
  if (isPromptTruncated(messages, promptTokenCount)) {
    const reason = `The endpoint truncated the prompt to ${promptTokenCount} tokens. Raise its context length or lower LLM_MAX_INPUT_TOKENS.`;
    return { outcome: 'refused', reason };
  }
  if (message.refusal) return { outcome: 'refused', reason: message.refusal };
  if (finishReason === 'content_filter')
    return { outcome: 'refused', reason: 'finish_reason is content_filter' };
  if (finishReason === 'length') return { outcome: 'truncated' };
  return { outcome: 'complete', content: message.content ?? '' };
}
