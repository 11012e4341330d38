import type { CitedStatement, Order, OrderDetail } from '@/api/types';
import type { Citation, Statement } from '@/components/SourceSheet';

export interface SourcedStatement extends Statement {
  citation: Citation;
}

/** Has no citation until a matching detail has loaded. */
export type SummaryStatement = Statement | SourcedStatement;

export function hasCitation(statement: SummaryStatement): statement is SourcedStatement {
  return 'citation' in statement;
}

/** Takes the citations of `detail` only if it holds the same summary as `order`. */
export function getSummaryStatements(
  { summary }: Order,
  detail: OrderDetail | undefined,
): { sentences: SummaryStatement[]; provisions: SummaryStatement[] } {
  if (summary.status !== 'ready') return { sentences: [], provisions: [] };

  if (detail?.summary.generatedAt !== summary.generatedAt) {
    const toStatement = (text: string) => ({ text, isAiWritten: true });
    return {
      sentences: [toStatement(summary.plainSummary)],
      provisions: summary.keyProvisions.map(toStatement),
    };
  }

  const toSourcedStatement = ({ text, sourceSpans }: CitedStatement) => ({
    text,
    isAiWritten: true,
    citation: { detail, sourceSpans },
  });
  return {
    sentences: detail.summarySentences.map(toSourcedStatement),
    provisions: detail.provisions.map(toSourcedStatement),
  };
}
