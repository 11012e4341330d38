import type { z } from 'zod';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** `refused` means that the endpoint works, but that it or the model declines these particular messages. */
export type Completion =
  | { outcome: 'complete'; content: string }
  | { outcome: 'refused'; reason: string }
  | { outcome: 'truncated' };

/** The model endpoint is unreachable, overloaded or misconfigured. No order is at fault. */
export class ModelUnavailableError extends Error {}

/** A chat model that answers in JSON. Also the injection token. */
export abstract class LanguageModel {
  abstract readonly name: string;
  abstract readonly maxInputTokens: number;

  /** @throws ModelUnavailableError, or an abort error once `signal` is aborted. */
  abstract requestCompletion(
    messages: ChatMessage[],
    responseSchema: z.ZodType,
    signal?: AbortSignal,
  ): Promise<Completion>;
}
