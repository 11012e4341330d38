import { afterEach, expect, test, vi } from 'vitest';
import { ModelUnavailableError } from '../../src/summaries/language-model.js';
import { createLanguageModel } from '../../src/summaries/openai-language-model.js';
import { buildSummaryMessages } from '../../src/summaries/summary-prompt.js';
import { summaryReplySchema } from '../../src/summaries/summary-reply.js';
import { buildChatResponse, buildErrorResponse, startModelServer } from '../support/model-server.js';
import { buildSource } from './scripted-replies.js';

const MESSAGES = buildSummaryMessages(buildSource(Array(200).fill('The Harbor Office shall paint a buoy.')));
const COMPLETION = { outcome: 'complete', content: '{}' };
const STALLED_RESPONSE = {};

async function connectModel(environment = {}) {
  const handleRequest = vi.fn().mockReturnValue(buildChatResponse('{}'));
  const server = await startModelServer(handleRequest);
  const model = createLanguageModel({ LLM_BASE_URL: server.baseUrl, LLM_MODEL: 'harbor-1', ...environment });
  const requestCompletion = (signal?) => model.requestCompletion(MESSAGES, summaryReplySchema, signal);
  return { ...server, handleRequest, requestCompletion };
}

afterEach(() => vi.unstubAllEnvs());

test('the base URL and the model have no default', () => {
  expect(() => createLanguageModel({})).toThrow('LLM_BASE_URL: is required; LLM_MODEL: is required');
});

test('a request carries the model, the key, the messages and a strict schema', async () => {
  const { requestCompletion, requests } = await connectModel({ LLM_API_KEY: 'test-key' });

  expect(await requestCompletion()).toEqual(COMPLETION);
  expect(requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: { model: 'harbor-1', messages: MESSAGES, response_format: { json_schema: { strict: true } } },
    },
  ]);
});

test('the schema has no bounds or references', async () => {
  const { requestCompletion, requests } = await connectModel();

  await requestCompletion();

  expect(JSON.stringify(requests[0].body.response_format)).not.toMatch(/"(?:min|max|pattern|\$ref)/);
});

test.each([
  'OPENAI_API_KEY',
  'OPENAI_ADMIN_KEY',
  'OPENAI_ORG_ID',
  'OPENAI_PROJECT_ID',
  'OPENAI_CUSTOM_HEADERS',
])('%s is not sent', async (name) => {
  vi.stubEnv(name, 'x-ambient: ambient');
  const { requestCompletion, requests } = await connectModel();

  await requestCompletion();

  expect(JSON.stringify(requests[0].headers)).not.toMatch(/ambient|authorization/);
});

test.each([
  ['a refusal', 'refused', buildChatResponse(null, { refusal: 'Declined.' })],
  ['filtered output', 'refused', buildChatResponse(null, { finishReason: 'content_filter' })],
  ['a prompt that the endpoint shortened', 'refused', buildChatResponse('{}', { promptTokenCount: 1100 })],
  ['cut-off output', 'truncated', buildChatResponse('{"summ', { finishReason: 'length' })],
  ['a plausible token count', 'complete', buildChatResponse('{}', { promptTokenCount: 4000 })],
])('%s gives the outcome %s', async (_case, outcome, response) => {
  const { handleRequest, requestCompletion } = await connectModel();
  handleRequest.mockReturnValue(response);

  expect(await requestCompletion()).toMatchObject({ outcome });
});

test.each([
  [429, { 'retry-after': '0' }],
  [429, { 'retry-after': 'Tue, 01 Jan 2002 00:00:00 GMT' }],
  [429, {}],
  [500, {}],
])('a request succeeds after one status %i with headers %o', async (status, headers) => {
  const { handleRequest, requestCompletion } = await connectModel();
  handleRequest.mockReturnValueOnce(buildErrorResponse(status, headers));

  expect(await requestCompletion()).toEqual(COMPLETION);
});

test.each([
  ['0', 4],
  ['3600', 1],
])('a lasting 429 with Retry-After %s is an outage after %i requests', async (retryAfter, requestCount) => {
  const { handleRequest, requestCompletion, requests } = await connectModel();
  handleRequest.mockReturnValue(buildErrorResponse(429, { 'retry-after': retryAfter }));

  await expect(requestCompletion()).rejects.toThrow(ModelUnavailableError);
  expect(requests).toHaveLength(requestCount);
});

test.each([400, 401, 403, 404, 500, 503])('status %i for every request is an outage', async (status) => {
  const { handleRequest, requestCompletion } = await connectModel();
  handleRequest.mockReturnValue(buildErrorResponse(status));

  await expect(requestCompletion()).rejects.toThrow(ModelUnavailableError);
});

test.each([400, 403, 413, 500])('status %i for one order only is a refusal', async (status) => {
  const { handleRequest, requestCompletion } = await connectModel();
  handleRequest.mockImplementation(({ body }) =>
    body.messages[1].content.includes('buoy') ? buildErrorResponse(status) : buildChatResponse('{}'),
  );

  expect(await requestCompletion()).toEqual({
    outcome: 'refused',
    reason: expect.stringContaining(String(status)),
  });
});

test('a body that is not a chat completion is an outage', async () => {
  const { handleRequest, requestCompletion } = await connectModel();
  handleRequest.mockReturnValue({ headers: { 'content-type': 'text/html' }, body: '<p>Sign in</p>' });

  await expect(requestCompletion()).rejects.toThrow(ModelUnavailableError);
});

test('a refused connection is an outage', async () => {
  const { requestCompletion, stopServer } = await connectModel();
  stopServer();

  await expect(requestCompletion()).rejects.toThrow(ModelUnavailableError);
});

test('a stalled response body is an outage after LLM_TIMEOUT_MS', async () => {
  const { handleRequest, requestCompletion } = await connectModel({ LLM_TIMEOUT_MS: '100' });
  handleRequest.mockReturnValue(STALLED_RESPONSE);

  const completion = requestCompletion();

  await expect(completion).rejects.toThrow(ModelUnavailableError);
  await expect(completion).rejects.toThrow('timeout');
});

test.each([
  ['a stalled response', STALLED_RESPONSE],
  ['the delay after status 429', buildErrorResponse(429, { 'retry-after': '60' })],
])('aborting interrupts %s', async (_case, response) => {
  const { handleRequest, requestCompletion, requests } = await connectModel();
  handleRequest.mockReturnValue(response);
  const controller = new AbortController();

  const completion = requestCompletion(controller.signal);
  await expect.poll(() => requests).toHaveLength(1);
  controller.abort(new Error('Shutdown'));

  await expect(completion).rejects.toBe(controller.signal.reason);
});
