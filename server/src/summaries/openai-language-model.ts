import { APIError, type OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config/parse-environment.js';
import { getErrorMessage } from '../utils/error-message.js';
import { httpUrlSchema } from '../utils/http-url.schema.js';
import {
  type ChatMessage,
  type Completion,
  type LanguageModel,
  ModelUnavailableError,
} from './language-model.js';
import { createOpenAiClient } from './openai-client.js';
import { parseChatResponse } from './parse-chat-response.js';
import { retryRateLimited } from './retry-rate-limited.js';

/** Node's `fetch` waits no longer than this for response headers. */
const MAX_TIMEOUT_MS = 300_000;

const languageModelEnvironmentSchema = z.object({
  LLM_BASE_URL: httpUrlSchema,
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
  LLM_MAX_INPUT_TOKENS: z.coerce.number().int().min(8000).default(24_000),
  LLM_MAX_OUTPUT_TOKENS: z.coerce.number().int().min(1000).default(8000),
  LLM_TIMEOUT_MS: z.coerce.number().int().positive().max(MAX_TIMEOUT_MS).default(MAX_TIMEOUT_MS),
});

/** Endpoints use these both for their own faults and for a prompt that is too long or is filtered. */
const AMBIGUOUS_STATUSES = new Set<unknown>([400, 403, 413, 422, 500, 504]);
const MAX_AMBIGUOUS_FAILURE_COUNT = 3;
const PROBE_MESSAGE: ChatMessage = { role: 'user', content: 'Reply with an example of the JSON format.' };

/** A failure that either the endpoint or the content of the request may have caused. */
class AmbiguousFailureError extends ModelUnavailableError {}

class OpenAiLanguageModel implements LanguageModel {
  readonly name: string;
  readonly maxInputTokens: number;
  private readonly client: OpenAI;

  constructor(private readonly variables: z.infer<typeof languageModelEnvironmentSchema>) {
    this.name = variables.LLM_MODEL;
    this.maxInputTokens = variables.LLM_MAX_INPUT_TOKENS;
    this.client = createOpenAiClient({ baseUrl: variables.LLM_BASE_URL, apiKey: variables.LLM_API_KEY });
  }

  /**
   * Error bodies differ between vendors, so an ambiguous failure is attributed with a probe: the same
   * request without the user's content. The messages count as refused only when they fail repeatedly
   * while every probe succeeds.
   */
  async requestCompletion(
    messages: ChatMessage[],
    responseSchema: z.ZodType,
    signal?: AbortSignal,
  ): Promise<Completion> {
    const probeMessages = [...messages.filter(({ role }) => role === 'system'), PROBE_MESSAGE];
    for (let failureCount = 1; ; failureCount += 1) {
      try {
        return await this.sendMessages(messages, responseSchema, signal);
      } catch (error) {
        if (!(error instanceof AmbiguousFailureError)) throw error;
        await this.sendMessages(probeMessages, responseSchema, signal);
        if (failureCount === MAX_AMBIGUOUS_FAILURE_COUNT)
          return { outcome: 'refused', reason: error.message };
      }
    }
  }

  private async sendMessages(
    messages: ChatMessage[],
    responseSchema: z.ZodType,
    signal?: AbortSignal,
  ): Promise<Completion> {
    const body = {
      model: this.name,
      messages,
      response_format: zodResponseFormat(responseSchema, 'reply'),
      max_completion_tokens: this.variables.LLM_MAX_OUTPUT_TOKENS,
    };
    try {
      return parseChatResponse(
        await retryRateLimited(() => this.postWithTimeout(body, signal), signal),
        messages,
      );
    } catch (error) {
      signal?.throwIfAborted();
      const isAmbiguous =
        (error as Error).name === 'TimeoutError' ||
        (error instanceof APIError && AMBIGUOUS_STATUSES.has(error.status));
      const ErrorClass = isAmbiguous ? AmbiguousFailureError : ModelUnavailableError;
      throw new ErrorClass(
        `Request for model "${this.name}" at LLM_BASE_URL failed: ${getErrorMessage(error)}`,
      );
    }
  }

  /** The SDK's `timeout` option ends with the response headers, so it misses a stalled body. */
  private async postWithTimeout(
    body: OpenAI.ChatCompletionCreateParamsNonStreaming,
    signal?: AbortSignal,
  ): Promise<unknown> {
    const timeoutSignal = AbortSignal.timeout(this.variables.LLM_TIMEOUT_MS);
    try {
      return await this.client.chat.completions.create(body, {
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
    } catch (error) {
      timeoutSignal.throwIfAborted();
      throw error;
    }
  }
}

export function createLanguageModel(environment: Environment): LanguageModel {
  return new OpenAiLanguageModel(parseEnvironment(languageModelEnvironmentSchema, environment));
}
