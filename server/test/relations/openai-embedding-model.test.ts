import { expect, test } from 'vitest';
import { createEmbeddingModel } from '../../src/relations/openai-embedding-model.js';
import { ModelUnavailableError } from '../../src/summaries/language-model.js';
import { buildErrorResponse, startModelServer } from '../support/model-server.js';

function createModel(baseUrl: string, variables = {}) {
  return createEmbeddingModel({
    LLM_BASE_URL: baseUrl,
    LLM_API_KEY: 'llm-key',
    EMBEDDING_MODEL: 'embed-1',
    ...variables,
  });
}

function buildVectorResponse(...vectors: unknown[]) {
  return { body: { data: vectors.map((embedding, index) => ({ index, embedding })) } };
}

test('requests float vectors from LLM_BASE_URL with its key', async () => {
  const { baseUrl, requests } = await startModelServer();

  await createModel(baseUrl).embedTexts(['piers']);

  expect(requests).toMatchObject([
    {
      path: '/v1/embeddings',
      headers: { authorization: 'Bearer llm-key' },
      body: { model: 'embed-1', input: ['piers'], encoding_format: 'float' },
    },
  ]);
});

test.each([
  ['no key', undefined, undefined],
  ['EMBEDDING_API_KEY', 'embedding-key', 'Bearer embedding-key'],
])('sends %s to an EMBEDDING_BASE_URL of another origin', async (_, apiKey, expected) => {
  const languageServer = await startModelServer();
  const { baseUrl, requests } = await startModelServer();
  const model = createModel(languageServer.baseUrl, {
    EMBEDDING_BASE_URL: baseUrl,
    EMBEDDING_API_KEY: apiKey,
  });

  await model.embedTexts(['piers']);

  expect(requests[0].headers.authorization).toBe(expected);
});

test('orders the vectors by index', async () => {
  const data = [
    { index: 1, embedding: [0, 1] },
    { index: 0, embedding: [1, 0] },
  ];
  const { baseUrl } = await startModelServer(() => ({ body: { data } }));

  expect(await createModel(baseUrl).embedTexts(['piers', 'docks'])).toEqual([
    [1, 0],
    [0, 1],
  ]);
});

test.each([
  ['status 401', buildErrorResponse(401)],
  ['status 500', buildErrorResponse(500)],
  ['no data', { body: {} }],
  ['a missing vector', buildVectorResponse([1, 0])],
  ['base64 vectors', buildVectorResponse('AACAPw==', 'AACAPw==')],
  ['empty vectors', buildVectorResponse([], [])],
  ['a null component', buildVectorResponse([1, null], [1, 0])],
  ['mixed dimensions', buildVectorResponse([1, 0], [1])],
])('reports a response with %s as unavailable', async (_, response) => {
  const { baseUrl } = await startModelServer(() => response);

  await expect(createModel(baseUrl).embedTexts(['piers', 'docks'])).rejects.toThrow(ModelUnavailableError);
});

test('abandons a stalled response when the signal aborts', async () => {
  const { baseUrl } = await startModelServer(() => ({}));

  const request = createModel(baseUrl).embedTexts(['piers'], AbortSignal.timeout(50));

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('names a missing EMBEDDING_MODEL', () => {
  expect(() => createModel('http://127.0.0.1/v1', { EMBEDDING_MODEL: '' })).toThrow(
    'EMBEDDING_MODEL: is required',
  );
});
