import type { CitedKeyDate, KeyDate } from '../key-dates/key-date.schema.js';
import type { RelationEntity } from '../relations/relation.entity.js';
import type { Relation } from '../relations/relation.schema.js';
import type { SummaryEntity } from '../summaries/summary.entity.js';
import type { Summary } from '../summaries/summary.schema.js';
import type { Order, OrderDetail } from './order.schema.js';
import type { OrderDetailRows, OrderRows } from './orders.repository.js';

export function mapOrder({ order, summary, relations, keyDates }: OrderRows): Order {
  return {
    documentNumber: order.documentNumber,
    eoNumber: order.eoNumber,
    title: order.title,
    signingDate: order.signingDate,
    publicationDate: order.publicationDate,
    publishedAt: order.publishedAt.toISOString(),
    officialHtmlUrl: order.officialHtmlUrl,
    pdfUrl: order.pdfUrl,
    abstract: order.abstract,
    citation: order.citation,
    president: order.president,
    legalStatus: order.legalStatus,
    statusCause: order.statusCause,
    summary: mapSummary(order.documentNumber, summary),
    relations: relations.map(mapRelation),
    keyDates: listDistinctKeyDates(sortKeyDates(keyDates)),
    fetchedAt: order.fetchedAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

export function mapOrderDetail(rows: OrderDetailRows): OrderDetail {
  const { order, summary, relations, keyDates, text } = rows;
  return {
    ...mapOrder(rows),
    paragraphs: text?.paragraphs ?? [],
    hasImages: text?.hasImages ?? false,
    summarySentences: summary?.content?.sentences ?? [],
    provisions: summary?.content?.provisions ?? [],
    relations: relations.map((relation) => ({
      ...mapRelation(relation),
      // The spans of an incoming relation point into the other order's text.
      sourceSpans: relation.fromDoc === order.documentNumber ? relation.sourceSpans : [],
    })),
    keyDates: sortKeyDates(keyDates),
  };
}

function mapSummary(documentNumber: string, summary: SummaryEntity | undefined): Summary {
  if (!summary?.content) {
    return {
      documentNumber,
      status: summary ? 'failed' : 'pending',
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
  }

  const { content } = summary;
  return {
    documentNumber,
    status: 'ready',
    plainSummary: content.sentences.map(({ text }) => text).join(' '),
    firstSentence: content.sentences[0]?.text ?? '',
    keyProvisions: content.provisions.map(({ text }) => text),
    impactScore: content.impactScore,
    impactRationale: content.impactRationale,
    topics: content.topics,
    affectedGroups: content.affectedGroups,
    model: summary.model,
    generatedAt: summary.generatedAt.toISOString(),
  };
}

function mapRelation(relation: RelationEntity): Relation {
  const { fromDoc, fromEoNumber, toDoc, toEoNumber, type, isPartial, confidence, source } = relation;
  return { fromDoc, fromEoNumber, toDoc, toEoNumber, type, isPartial, confidence, source };
}

function sortKeyDates(keyDates: CitedKeyDate[]): CitedKeyDate[] {
  return keyDates.toSorted((left, right) => left.date.localeCompare(right.date));
}

function listDistinctKeyDates(keyDates: KeyDate[]): KeyDate[] {
  return [...new Map(keyDates.map(({ date, kind }) => [`${date} ${kind}`, { date, kind }])).values()];
}
