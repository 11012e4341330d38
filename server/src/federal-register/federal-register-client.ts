/** Where the text of an order is published: in the order's own document, or in its republication. */
export interface TextSource {
  documentNumber: string;
  publicationDate: string;
  hasXml: boolean;
}

/** `xml` and `raw_text` are served by the Federal Register; `govinfo` has the same layout as `raw_text`. */
export type TextFormat = 'xml' | 'raw_text' | 'govinfo';

/** The source of order records and texts. Also the injection token. */
export abstract class FederalRegisterClient {
  /** Returns the unvalidated API records of all pages, optionally only those published on or after a date. */
  abstract fetchRecords(minPublicationDate?: string): Promise<unknown[]>;

  /** Returns the unparsed response body. Rejects for any status other than 200. */
  abstract fetchText(source: TextSource, format: TextFormat): Promise<string>;
}
