import type { ImpactScore, Order, OrderDetail, SourceSpan } from '@/api/types';
import { addDays } from '@/utils/dates';

export interface OrderOptions extends Partial<OrderDetail> {
  /** Null gives a pending summary. */
  impactScore?: ImpactScore | null;
  topics?: string[];
  affectedGroups?: string[];
  /** What the order tells agencies to do; it appears in the text and in the summary. */
  action?: string;
}

const PENDING_SUMMARY = {
  status: 'pending' as const,
  plainSummary: null,
  firstSentence: null,
  keyProvisions: [],
  impactScore: null,
  impactRationale: null,
  topics: [],
  affectedGroups: [],
  model: null,
  generatedAt: null,
};

/** Builds a fictional order whose summary, text and source spans agree with each other. */
export function buildOrder(options: OrderOptions = {}): OrderDetail {
  const {
    impactScore = 3,
    topics = ['government'],
    affectedGroups = [],
    action = 'repaint harbor signs',
    ...fields
  } = options;
  const { eoNumber = 90001, documentNumber = `2030-${eoNumber}`, publicationDate = '2030-03-06' } = fields;
  const publishedAt = `${publicationDate}T11:00:00.000Z`;

  const paragraphs = [
    { sectionLabel: '1', text: `Section 1. Directive. Each agency head shall ${action}.` },
    {
      sectionLabel: '2(a)',
      text: 'Sec. 2. Reports. (a) Each agency head shall submit an annual progress report.',
    },
    { sectionLabel: '2(b)', text: '(b) Each such report shall be made available to the public.' },
  ];
  const citeParagraph = (paragraphIndex: number): SourceSpan[] => {
    const text = paragraphs[paragraphIndex]?.text ?? '';
    return [{ paragraphIndex, startOffset: text.indexOf('Each'), endOffset: text.length }];
  };
  const firstSentence = { text: `This order tells agencies to ${action}.`, sourceSpans: citeParagraph(0) };
  const secondSentence = {
    text: 'They must report on their progress every year.',
    sourceSpans: citeParagraph(1),
  };
  const provision = { text: 'The reports are public.', sourceSpans: citeParagraph(2) };

  const summary: Order['summary'] =
    impactScore === null
      ? { ...PENDING_SUMMARY, documentNumber }
      : {
          documentNumber,
          status: 'ready',
          plainSummary: `${firstSentence.text} ${secondSentence.text}`,
          firstSentence: firstSentence.text,
          keyProvisions: [provision.text],
          impactScore,
          impactRationale: 'Changes how agencies do one part of their work.',
          topics,
          affectedGroups,
          model: 'sample-model',
          generatedAt: publishedAt,
        };

  return {
    documentNumber,
    eoNumber,
    title: 'Improving Harbor Signs',
    signingDate: addDays(publicationDate, -5),
    publicationDate,
    publishedAt,
    officialHtmlUrl: `https://example.org/orders/${documentNumber}`,
    pdfUrl: `https://example.org/orders/${documentNumber}.pdf`,
    abstract: null,
    citation: '95 FR 1200',
    president: 'Alex Sample',
    legalStatus: 'none_recorded',
    statusCause: null,
    summary,
    relations: [],
    keyDates: [],
    fetchedAt: publishedAt,
    updatedAt: publishedAt,
    paragraphs,
    hasImages: false,
    summarySentences: impactScore === null ? [] : [firstSentence, secondSentence],
    provisions: impactScore === null ? [] : [provision],
    ...fields,
  };
}
