import dayjs from 'dayjs';
import { getLatestPublicationDate } from '../../src/federal-register/publication-time.js';
import { addDays } from '../../src/utils/calendar-date.js';
import type { SampleOrder } from './sample-order.js';
import { SAMPLE_ORDERS } from './sample-orders.js';

const PUBLICATION_DELAY_DAYS = 3;
const INAUGURATION_AGE_DAYS = 430;

/** The Federal Register is decades from this volume, so no sample has the citation of a real document. */
const CITATION_VOLUME = 150;
const CITATION_PAGE_INTERVAL = 1237;

const ENACTING_FORMULA =
  'By the authority vested in me as President by the Constitution and the laws of the United States of America, it is hereby ordered:';

const PARAGRAPH_SEPARATOR = /\n *(?=Sec\. \d|\([a-z]+\) )/;
const CITATION_PLACEHOLDER = /\{(\d+)\}/g;

/** A sample order with the dates that it has on one day. */
export interface SampleDocument extends SampleOrder {
  documentNumber: string;
  signingDate: string;
  publicationDate: string;
  citation: string;
  president: string;
  /** Empty when the order has no `text`. */
  paragraphs: string[];
}

/** Dates the samples so that the newest are published at the latest 06:00 in New York that is not after `now`. */
export function createSampleDocuments(now: Date): SampleDocument[] {
  const latestPublicationDate = getLatestPublicationDate(now);
  const documents = SAMPLE_ORDERS.map((order, index) => ({
    ...order,
    // Independent of the date, so that saved orders and links survive a restart.
    documentNumber: `sample-${order.eoNumber ?? 'unnumbered'}`,
    signingDate: addDays(latestPublicationDate, -order.ageInDays - PUBLICATION_DELAY_DAYS),
    publicationDate: addDays(latestPublicationDate, -order.ageInDays),
    citation: `${CITATION_VOLUME} FR ${(index + 1) * CITATION_PAGE_INTERVAL}`,
    president: order.ageInDays > INAUGURATION_AGE_DAYS ? 'Miriam Halloway' : 'Thomas Averill',
  }));

  const formatCitation = (placeholder: string, eoNumber: string): string => {
    const target = documents.find((document) => document.eoNumber === Number(eoNumber));
    if (!target) throw new Error(`Placeholder ${placeholder} matches the eoNumber of no sample order`);
    return `Executive Order ${eoNumber} of ${formatLongDate(target.signingDate)} (${target.title})`;
  };
  return documents.map((document) => ({
    ...document,
    paragraphs: document.text
      ? splitParagraphs(document.text.replace(CITATION_PLACEHOLDER, formatCitation))
      : [],
  }));
}

export function formatLongDate(date: string): string {
  return dayjs(date).format('MMMM D, YYYY');
}

function splitParagraphs(text: string): string[] {
  const paragraphs = text.trim().split(PARAGRAPH_SEPARATOR);
  return [ENACTING_FORMULA, ...paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' '))];
}
