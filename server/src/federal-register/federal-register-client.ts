/** Where the text of an order is published: in the order's own document, or in its republication. */
export interface TextSource {
  documentNumber: string;
  publicationDate: string;
  hasXml: boolean;
}

/** `xml` and `raw_text` are served by the Federal Register; `govinfo` has the same layout as `raw_text`. */
export type TextFormat = 'xml' | 'raw_text' | 'govinfo';

/** The service timed out, dropped the connection or answered 5xx. The same request may succeed later. */
export class UpstreamUnavailableError extends Error {}

/** The service answered 429. */
export class UpstreamRateLimitError extends UpstreamUnavailableError {}

/** The source of order records and texts. Also the injection token. */
export abstract class FederalRegisterClient {
  /** Returns the unvalidated API records of all pages, optionally only those published on or after a date. */
  abstract fetchRecords(minPublicationDate?: string, signal?: AbortSignal): Promise<unknown[]>;

  /**
   * Returns the unparsed response body. Rejects for any status other than 200, with
   * `UpstreamUnavailableError` when the failure is temporary.
   */
  abstract fetchText(source: TextSource, format: TextFormat, signal?: AbortSignal): Promise<string>;
}
