import type OpenAI from 'openai';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config/parse-environment.js';
import { ModelUnavailableError } from '../summaries/language-model.js';
import { createOpenAiClient } from '../summaries/openai-client.js';
import { retryRateLimited } from '../summaries/retry-rate-limited.js';
import { httpUrlSchema } from '../utils/http-url.schema.js';
import { EmbeddingModel } from './embedding-model.js';

const TIMEOUT_MS = 180_000;

const embeddingEnvironmentSchema = z.object({
  EMBEDDING_MODEL: z.string(),
  EMBEDDING_BASE_URL: httpUrlSchema.optional(),
  EMBEDDING_API_KEY: z.string().optional(),
  LLM_BASE_URL: httpUrlSchema,
  LLM_API_KEY: z.string().optional(),
});

const embeddingResponseSchema = z.object({
  // Endpoints that serialize with protobuf omit an `index` of 0.
  data: z.array(z.object({ index: z.int().default(0), embedding: z.array(z.float32()).min(1) })),
});

class OpenAiEmbeddingModel extends EmbeddingModel {
  constructor(
    private readonly client: OpenAI,
    readonly name: string,
  ) {
    super();
  }

  async embedTexts(texts: string[], signal?: AbortSignal): Promise<number[][]> {
    // The SDK's `timeout` option does not cover a stalled response body.
    const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
    const options = { signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal };
    // The SDK's default is base64, which it decodes even when the endpoint answers with floats.
    const body = { model: this.name, input: texts, encoding_format: 'float' as const };
    try {
      const response = await retryRateLimited(
        () => this.client.embeddings.create(body, options),
        options.signal,
      );
      return parseVectors(response, texts.length);
    } catch (error) {
      signal?.throwIfAborted();
      const cause: unknown = timeoutSignal.aborted ? timeoutSignal.reason : error;
      throw new ModelUnavailableError(`Request for EMBEDDING_MODEL "${this.name}" failed`, { cause });
    }
  }
}

function parseVectors(response: unknown, textCount: number): number[][] {
  const result = embeddingResponseSchema.safeParse(response);
  if (!result.success) throw new Error('the response is not a list of float vectors');

  const vectors = result.data.data
    .sort((first, second) => first.index - second.index)
    .map((item) => item.embedding);
  if (vectors.length !== textCount)
    throw new Error(`the response has ${vectors.length} vectors for ${textCount} texts`);
  if (new Set(vectors.map((vector) => vector.length)).size > 1)
    throw new Error('the vectors differ in dimension');
  return vectors;
}

export function createEmbeddingModel(environment: Environment): EmbeddingModel {
  const variables = parseEnvironment(embeddingEnvironmentSchema, environment);
  const baseUrl = variables.EMBEDDING_BASE_URL ?? variables.LLM_BASE_URL;
  const isLlmOrigin = new URL(baseUrl).origin === new URL(variables.LLM_BASE_URL).origin;
  const apiKey = variables.EMBEDDING_API_KEY ?? (isLlmOrigin ? variables.LLM_API_KEY : undefined);
  return new OpenAiEmbeddingModel(createOpenAiClient({ baseUrl, apiKey }), variables.EMBEDDING_MODEL);
}
