import { hash } from 'node:crypto';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config/parse-environment.js';
import { httpUrlSchema } from '../utils/http-url.schema.js';
import type { FederalRegisterClient, TextFormat, TextSource } from './federal-register-client.js';
import { orderRecordSchema } from './order-record.js';
import { type RequestLimits, UpstreamHttpClient } from './upstream-http-client.js';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_BODY_BYTES = 20_000_000;
const PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 200;

const originSchema = httpUrlSchema
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin without a path')
  .transform((url) => url.origin);

const environmentSchema = z.object({
  FEDERAL_REGISTER_BASE_URL: originSchema.default('https://www.federalregister.gov'),
  GOVINFO_BASE_URL: originSchema.default('https://www.govinfo.gov'),
  FEDERAL_REGISTER_REQUEST_INTERVAL_MS: z.coerce.number().int().min(0).default(1000),
});

/** A query without matches is answered with `count: 0` and no `results`. */
const pageSchema = z
  .object({
    count: z.number().optional(),
    results: z.array(z.unknown()).optional(),
    next_page_url: z.string().nullish(),
  })
  .refine((page) => page.results !== undefined || page.count === 0);

interface FederalRegisterConfig extends RequestLimits {
  federalRegisterOrigin: string;
  govinfoOrigin: string;
}

export function createFederalRegisterClient(environment: Environment): FederalRegisterClient {
  const variables = parseEnvironment(environmentSchema, environment);
  return new HttpFederalRegisterClient({
    federalRegisterOrigin: variables.FEDERAL_REGISTER_BASE_URL,
    govinfoOrigin: variables.GOVINFO_BASE_URL,
    requestIntervalMs: variables.FEDERAL_REGISTER_REQUEST_INTERVAL_MS,
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxBodyBytes: MAX_BODY_BYTES,
  });
}

/** Builds every URL from the configured origins. No URL in a response is requested as given. */
export class HttpFederalRegisterClient implements FederalRegisterClient {
  private readonly httpClient: UpstreamHttpClient;

  constructor(private readonly config: FederalRegisterConfig) {
    this.httpClient = new UpstreamHttpClient(config);
  }

  async fetchRecords(minPublicationDate?: string, signal?: AbortSignal): Promise<unknown[]> {
    const pagesByHash = new Map<string, unknown[]>();
    const url = new URL('/api/v1/documents.json', this.config.federalRegisterOrigin);
    url.search = createRecordQuery(minPublicationDate);

    while (pagesByHash.size < MAX_PAGE_COUNT) {
      const { results = [], next_page_url: nextPageUrl } = parsePage(
        await this.httpClient.fetchBody(url, signal),
      );
      // The API answers an out-of-range page number with page 1, so a loop need not repeat a URL.
      const pageHash = hash('sha256', JSON.stringify(results));
      if (pagesByHash.has(pageHash)) throw new Error('Paging loop: next_page_url repeated an earlier page');
      pagesByHash.set(pageHash, results);

      if (!nextPageUrl) return [...pagesByHash.values()].flat();
      const { pathname, search } = new URL(nextPageUrl, url);
      url.pathname = pathname;
      url.search = search;
    }
    throw new Error(`Paging loop: next_page_url continued after ${MAX_PAGE_COUNT} pages`);
  }

  fetchText(source: TextSource, format: TextFormat, signal?: AbortSignal): Promise<string> {
    return this.httpClient.fetchBody(this.createTextUrl(source, format), signal);
  }

  private createTextUrl({ documentNumber, publicationDate }: TextSource, format: TextFormat): URL {
    const { federalRegisterOrigin, govinfoOrigin } = this.config;
    const documentPath = `${publicationDate.replaceAll('-', '/')}/${documentNumber}`;
    switch (format) {
      case 'xml':
        return new URL(`/documents/full_text/xml/${documentPath}.xml`, federalRegisterOrigin);
      case 'raw_text':
        return new URL(`/documents/full_text/text/${documentPath}.txt`, federalRegisterOrigin);
      case 'govinfo':
        return new URL(`/content/pkg/FR-${publicationDate}/html/${documentNumber}.htm`, govinfoOrigin);
    }
  }
}

function createRecordQuery(minPublicationDate?: string): string {
  const query = new URLSearchParams({
    'conditions[type][]': 'PRESDOCU',
    'conditions[presidential_document_type]': 'executive_order',
    // Oldest first, so a record published during paging does not shift the others between pages.
    order: 'oldest',
    per_page: String(PAGE_SIZE),
  });
  if (minPublicationDate) query.set('conditions[publication_date][gte]', minPublicationDate);
  for (const field of Object.keys(orderRecordSchema.shape)) query.append('fields[]', field);
  return query.toString();
}

function parsePage(body: string): z.infer<typeof pageSchema> {
  try {
    return pageSchema.parse(JSON.parse(body));
  } catch {
    throw new Error(`The response is not a page of records: ${JSON.stringify(body.slice(0, 80))}`);
  }
}
