import { expect, test } from 'vitest';
import {
  UpstreamRateLimitError,
  UpstreamUnavailableError,
} from '../../src/federal-register/federal-register-client.js';
import { createFederalRegisterClient } from '../../src/federal-register/http-federal-register-client.js';
import { createRecord } from '../support/federal-register-records.js';
import {
  respondWithBody,
  respondWithStatus,
  stallResponse,
  truncateResponse,
} from '../support/federal-register-server.js';
import { createUpstreamClient, startUpstream } from '../support/test-upstream.js';

const SOURCE = { documentNumber: '2030-90001', publicationDate: '2030-03-06', hasXml: true };

test('fetchRecords returns the records of every page', async () => {
  const upstream = await startUpstream();
  upstream.records = [90001, 90002, 90003].map((eoNumber) => createRecord(eoNumber));
  upstream.pageSize = 2;

  expect(await createUpstreamClient(upstream).fetchRecords()).toEqual(upstream.records);
});

test('fetchRecords requests executive orders from the given date, with the non-default fields', async () => {
  const upstream = await startUpstream();

  await createUpstreamClient(upstream).fetchRecords('2030-02-27');

  const query = upstream.requests[0].url.searchParams;
  expect(query.get('conditions[presidential_document_type]')).toBe('executive_order');
  expect(query.get('conditions[publication_date][gte]')).toBe('2030-02-27');
  expect(query.getAll('fields[]')).toEqual(expect.arrayContaining(['signing_date', 'disposition_notes']));
});

test('a response with count 0 and no results has no records', async () => {
  expect(await createUpstreamClient(await startUpstream()).fetchRecords()).toEqual([]);
});

test.each(['<html>Request Access</html>', '{"errors":{}}', '{"results":[{"tit', 'null'])(
  'the body %s is rejected as a page of records',
  async (body) => {
    const upstream = await startUpstream();
    upstream.overrides.set('records', respondWithBody(body));

    await expect(createUpstreamClient(upstream).fetchRecords()).rejects.toThrow('not a page of records');
  },
);

test('a next_page_url on another origin is requested from the configured origin', async () => {
  const [upstream, otherServer] = [await startUpstream(), await startUpstream()];
  upstream.overrides.set('records', (response) => {
    upstream.overrides.clear();
    response.end(
      JSON.stringify({ results: [1], next_page_url: `${otherServer.origin}/api/v1/documents?page=2` }),
    );
  });

  await createUpstreamClient(upstream).fetchRecords();

  expect(otherServer.requests).toEqual([]);
  expect(upstream.requests[1].url.search).toBe('?page=2');
});

test('paging that never ends is rejected', async () => {
  const upstream = await startUpstream();
  upstream.overrides.set('records', (response, url) =>
    response.end(JSON.stringify({ results: [upstream.requests.length], next_page_url: url })),
  );

  await expect(createUpstreamClient(upstream).fetchRecords()).rejects.toThrow('Paging loop');
});

test.each([
  ['xml', '/documents/full_text/xml/2030/03/06/2030-90001.xml'],
  ['raw_text', '/documents/full_text/text/2030/03/06/2030-90001.txt'],
  ['govinfo', '/content/pkg/FR-2030-03-06/html/2030-90001.htm'],
] as const)('the %s format is requested from %s', async (format, expectedPath) => {
  const upstream = await startUpstream();

  await createUpstreamClient(upstream).fetchText(SOURCE, format);

  expect(upstream.requests[0].url.pathname).toBe(expectedPath);
});

test('a request names the product in its User-Agent', async () => {
  const upstream = await startUpstream();

  await createUpstreamClient(upstream).fetchRecords();

  expect(upstream.requests[0].headers['user-agent']).toMatch(/^Hereby\//);
});

test('a redirect is a failure and is not followed', async () => {
  const upstream = await startUpstream();
  upstream.overrides.set('.xml', respondWithStatus(302, { location: '/2030-90001.txt' }));

  await expect(createUpstreamClient(upstream).fetchText(SOURCE, 'xml')).rejects.toThrow('status 302');
  expect(upstream.requests).toHaveLength(1);
});

test.each([
  ['status 429', respondWithStatus(429), UpstreamRateLimitError],
  ['status 503', respondWithStatus(503), UpstreamUnavailableError],
  ['a truncated body', truncateResponse, UpstreamUnavailableError],
])('%s is a temporary failure', async (_name, responder, expectedError) => {
  const upstream = await startUpstream();
  upstream.overrides.set('.xml', responder);

  await expect(createUpstreamClient(upstream).fetchText(SOURCE, 'xml')).rejects.toThrow(expectedError);
});

test('the timeout covers a body that stalls', async () => {
  const upstream = await startUpstream();
  upstream.overrides.set('.xml', stallResponse);

  await expect(createUpstreamClient(upstream, { timeoutMs: 100 }).fetchText(SOURCE, 'xml')).rejects.toThrow(
    'timed out after 100 ms',
  );
});

test('a body over the size limit is rejected', async () => {
  const client = createUpstreamClient(await startUpstream(), { maxBodyBytes: 50 });

  await expect(client.fetchText(SOURCE, 'xml')).rejects.toThrow('more than 50 bytes');
});

test('a second request is not sent within the request interval', async () => {
  const upstream = await startUpstream();
  const client = createUpstreamClient(upstream, { requestIntervalMs: 600_000 });
  await client.fetchRecords();

  await expect(client.fetchText(SOURCE, 'xml', AbortSignal.timeout(200))).rejects.toThrow('aborted');
  expect(upstream.requests).toHaveLength(1);
});

test.each(['http://127.0.0.1/api/v1', '127.0.0.1:4010', 'ftp://127.0.0.1'])(
  'the error for FEDERAL_REGISTER_BASE_URL=%s names the variable',
  (value) => {
    expect(() => createFederalRegisterClient({ FEDERAL_REGISTER_BASE_URL: value })).toThrow(
      'FEDERAL_REGISTER_BASE_URL',
    );
  },
);
