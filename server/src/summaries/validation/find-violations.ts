import { countWords } from '../words.js';
import { formatRecord, type NumberedSentence, type SummarySource } from '../summary-prompt.js';
import { type ReplyStatement, SUMMARY_LIMITS, type SummaryReply } from '../summary-reply.js';
import { findEvaluativeWords } from './evaluative-words.js';
import { findUnsupportedFigures } from './unsupported-figures.js';
import { findInventedQuotations, normalizeWording } from './quotations.js';

/** Returns the sentences of `source` that any of `statements` cites, in text order. */
export function getCitedSentences(statements: ReplyStatement[], source: SummarySource): NumberedSentence[] {
  const citations = new Set(statements.flatMap((statement) => statement.citations));
  return source.sentences.filter(({ number }) => citations.has(number));
}

function listStatements(reply: SummaryReply): (ReplyStatement & { path: string })[] {
  return (['summary', 'provisions'] as const).flatMap((key) =>
    reply[key].map((statement, index) => ({ ...statement, path: `${key}[${index}]` })),
  );
}

function checkCount(path: string, unit: string, count: number, minimum: number, maximum: number): string[] {
  return count < minimum || count > maximum
    ? [`${path}: has ${count} ${unit}; expected ${minimum} to ${maximum}.`]
    : [];
}

function findLimitViolations(reply: SummaryReply): string[] {
  return [
    ...checkCount('summary', 'words', countWords(reply.summary), 1, SUMMARY_LIMITS.summaryWordCount),
    ...checkCount('provisions', 'items', reply.provisions.length, 0, SUMMARY_LIMITS.provisionCount),
    ...checkCount(
      'impactRationale',
      'characters',
      reply.impactRationale.length,
      1,
      SUMMARY_LIMITS.rationaleLength,
    ),
    ...checkCount('topics', 'ids', new Set(reply.topics).size, 1, SUMMARY_LIMITS.topicCount),
    ...checkCount(
      'affectedGroups',
      'ids',
      new Set(reply.affectedGroups).size,
      0,
      SUMMARY_LIMITS.affectedGroupCount,
    ),
    ...listStatements(reply).flatMap((statement) =>
      checkCount(statement.path, 'words', countWords([statement]), 1, SUMMARY_LIMITS.statementWordCount),
    ),
  ];
}

export function findCitationViolations(reply: SummaryReply, source: SummarySource): string[] {
  const sentenceNumbers = new Set(source.sentences.map(({ number }) => number));
  return listStatements(reply).flatMap(({ path, citations }) => {
    if (citations.length === 0) return [`${path}: cites no sentence.`];
    return citations
      .filter((citation) => !sentenceNumbers.has(citation))
      .map((citation) => `${path}: cites sentence ${citation}, which is not in the text.`);
  });
}

function findWordingViolations(reply: SummaryReply, source: SummarySource): string[] {
  const orderText = [source.record.title, ...source.sentences.map(({ text }) => text)].join('\n');
  const orderWording = normalizeWording(orderText);
  const statements = listStatements(reply);
  // The rationale has no citations of its own, so it may rely on those of any statement.
  const rationale = {
    path: 'impactRationale',
    text: reply.impactRationale,
    citations: statements.flatMap(({ citations }) => citations),
  };

  return [...statements, rationale].flatMap((statement) => {
    const { path, text } = statement;
    const evidence = [
      formatRecord(source.record),
      ...getCitedSentences([statement], source).map((sentence) => sentence.text),
    ];
    return [
      ...findUnsupportedFigures(text, evidence).map(
        (figure) =>
          `${path}: "${figure}" is not in the cited sentences. Cite the sentence that states it, or leave it out.`,
      ),
      ...findInventedQuotations(text, orderWording).map(
        (quotation) =>
          `${path}: the quotation ${quotation} is not in the order. Copy it exactly or paraphrase it.`,
      ),
      ...findEvaluativeWords(text, orderText).map(
        (word) => `${path}: "${word}" is evaluative. Remove it or state the fact in neutral words.`,
      ),
    ];
  });
}

/** Returns every reason why `reply` must not be published, worded as feedback for the model. */
export function findViolations(reply: SummaryReply, source: SummarySource): string[] {
  return [
    ...findLimitViolations(reply),
    ...findCitationViolations(reply, source),
    ...findWordingViolations(reply, source),
  ];
}
