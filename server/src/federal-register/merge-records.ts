import type { OrderEntity } from '../orders/order.entity.js';
import type { OrderRecord } from './order-record.js';

const CORRECTION_PREFIX = /^[CZ]\d+-/;
const REPUBLICATION_PREFIX = /^R\d+-/;

/** The columns of an order that come from Federal Register records. */
export const METADATA_COLUMNS = {
  documentNumber: true,
  eoNumber: true,
  title: true,
  signingDate: true,
  publicationDate: true,
  abstract: true,
  citation: true,
  president: true,
  dispositionNotes: true,
  officialHtmlUrl: true,
  pdfUrl: true,
  textSource: true,
} as const;

export type OrderMetadata = Pick<OrderEntity, keyof typeof METADATA_COLUMNS>;

interface MergeResult {
  /** Every stored order and every new one. An order that the records omit is unchanged. */
  orders: OrderMetadata[];
  skippedRecords: { documentNumber: string; reason: string }[];
}

/** Applies `records`, which may cover any range of publication dates, to the stored orders. */
export function mergeRecords(storedOrders: OrderMetadata[], records: OrderRecord[]): MergeResult {
  const orders = new Map(storedOrders.map((order) => [order.documentNumber, order]));
  const skippedRecords: MergeResult['skippedRecords'] = [];
  const documents = records
    .filter((record) => !CORRECTION_PREFIX.test(record.document_number))
    .map(mapRecord)
    .sort(comparePublication);

  // Stored orders are updated first, because a corrected order number can free that number for a new order.
  for (const document of documents) {
    const storedOrder = orders.get(document.documentNumber);
    if (storedOrder)
      orders.set(document.documentNumber, { ...document, ...selectLatestSource(storedOrder, document) });
  }

  const documentNumbersByEoNumber = new Map(
    [...orders.values()].map((order) => [order.eoNumber, order.documentNumber]),
  );
  for (const document of documents) {
    const { documentNumber, eoNumber } = document;
    if (orders.has(documentNumber)) continue;

    const sameNumberOrder =
      eoNumber === null ? undefined : orders.get(documentNumbersByEoNumber.get(eoNumber) ?? '');
    if (REPUBLICATION_PREFIX.test(documentNumber)) {
      // The suffix is not always the original's document number: "R1-2009-1234" can republish "E9-1234".
      const original = orders.get(documentNumber.replace(REPUBLICATION_PREFIX, '')) ?? sameNumberOrder;
      if (original)
        orders.set(original.documentNumber, { ...original, ...selectLatestSource(original, document) });
      else skippedRecords.push({ documentNumber, reason: 'it republishes an order that is not stored' });
    } else if (sameNumberOrder) {
      skippedRecords.push({
        documentNumber,
        reason: `${sameNumberOrder.documentNumber} has the same order number`,
      });
    } else {
      orders.set(documentNumber, document);
      documentNumbersByEoNumber.set(eoNumber, documentNumber);
    }
  }
  return { orders: [...orders.values()], skippedRecords };
}

/** The text and links come from the latest publication of an order, even when a response omits it. */
function selectLatestSource(order: OrderMetadata, document: OrderMetadata) {
  const isSameDocument = order.textSource.documentNumber === document.documentNumber;
  const isOutdated = !isSameDocument && comparePublication(document, order.textSource) < 0;
  const { officialHtmlUrl, pdfUrl, textSource } = isOutdated ? order : document;
  return { officialHtmlUrl, pdfUrl, textSource };
}

type Publication = Pick<OrderMetadata, 'publicationDate' | 'documentNumber'>;

function comparePublication(left: Publication, right: Publication): number {
  return (
    left.publicationDate.localeCompare(right.publicationDate) ||
    left.documentNumber.localeCompare(right.documentNumber)
  );
}

function mapRecord(record: OrderRecord): OrderMetadata {
  const { document_number: documentNumber, publication_date: publicationDate } = record;
  return {
    documentNumber,
    eoNumber: record.executive_order_number,
    title: record.title,
    signingDate: record.signing_date,
    publicationDate,
    abstract: record.abstract,
    citation: record.citation,
    president: record.president?.name ?? null,
    dispositionNotes: record.disposition_notes,
    officialHtmlUrl: record.html_url,
    pdfUrl: record.pdf_url,
    textSource: { documentNumber, publicationDate, hasXml: record.full_text_xml_url !== null },
  };
}
