import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { FakeEmbeddingModel } from '../../dev/fake-embedding-model.js';
import { buildFakeReply } from '../../dev/fake-language-model.js';
import type { ChatMessage } from '../../src/summaries/language-model.js';
import { listenOnLoopback } from './loopback.js';

interface ModelRequest {
  path?: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: ChatMessage[]; input: string[] };
}

/** A response without `body` sends its headers and then stalls. */
interface ModelResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export function buildChatResponse(
  content: string | null,
  { finishReason = 'stop', refusal = '', promptTokenCount = 0 } = {},
): ModelResponse {
  const choice = {
    finish_reason: finishReason,
    message: { role: 'assistant', content, refusal: refusal || null },
  };
  return { body: { choices: [choice], usage: { prompt_tokens: promptTokenCount } } };
}

export function buildErrorResponse(status: number, headers = {}): ModelResponse {
  return { status, headers, body: { error: { message: 'Scripted error' } } };
}

/** Answers a chat or embeddings request as the stand-in models would. */
async function buildFakeResponse({ path, body }: ModelRequest): Promise<ModelResponse> {
  if (path !== '/v1/embeddings') return buildChatResponse(JSON.stringify(buildFakeReply(body.messages)));
  const vectors = await new FakeEmbeddingModel().embedTexts(body.input);
  return { body: { data: vectors.map((embedding, index) => ({ index, embedding })) } };
}

/** Starts an OpenAI-compatible endpoint on loopback that runs until the current test finishes. */
export async function startModelServer(
  handleRequest: (request: ModelRequest) => ModelResponse | Promise<ModelResponse> = buildFakeResponse,
) {
  const requests: ModelRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      path: incoming.url,
      headers: incoming.headers,
      body: await json(incoming),
    } as ModelRequest;
    requests.push(request);
    const { status = 200, headers, body } = await handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).flushHeaders();
    if (body !== undefined) response.end(JSON.stringify(body));
  });
  const host = await listenOnLoopback(server);

  const stopServer = () => void server.close().closeAllConnections();
  onTestFinished(stopServer);
  return { baseUrl: `http://${host}/v1`, requests, stopServer };
}
