import { labelSections } from '../../src/order-text/label-sections.js';
import type { Paragraph } from '../../src/order-text/order-text.schema.js';
import type { ChatMessage, Completion, LanguageModel } from '../../src/summaries/language-model.js';
import type { NumberedSentence } from '../../src/summaries/summary-prompt.js';
import type { ReplyStatement, SummaryReply } from '../../src/summaries/summary-reply.js';
import { parseSummaryPrompt } from '../parse-summary-prompt.js';
import type { SampleDocument } from './sample-documents.js';
import type { SampleStatement } from './sample-order.js';

const SECTION_HEADING = /^(?:Section|Sec\.) \d+\. /;

/** Answers the production prompt with the summary written for the sample order that the prompt contains. */
export class FakeSampleLanguageModel implements LanguageModel {
  readonly name = 'Stand-in (prewritten sample)';
  readonly maxInputTokens = Infinity;

  constructor(private readonly documents: SampleDocument[]) {}

  requestCompletion(messages: ChatMessage[]): Promise<Completion> {
    const prompt = parseSummaryPrompt(messages);
    const document = this.documents.find(({ title }) => title === prompt.title);
    if (!document?.summary) {
      return Promise.resolve({ outcome: 'refused', reason: 'omitted on purpose, to show a failed summary' });
    }

    const paragraphs = labelSections(document.paragraphs);
    const { sentences, provisions, ...classification } = document.summary;
    const reply: SummaryReply = {
      summary: sentences.map((statement) => resolveCitations(statement, paragraphs, prompt.sentences)),
      provisions: provisions.map((statement) => resolveCitations(statement, paragraphs, prompt.sentences)),
      ...classification,
    };
    return Promise.resolve({ outcome: 'complete', content: JSON.stringify(reply) });
  }
}

/** Replaces the section labels of `statement` with the numbers of those sections' sentences, without headings. */
function resolveCitations(
  statement: SampleStatement,
  paragraphs: Paragraph[],
  sentences: NumberedSentence[],
): ReplyStatement {
  const [text = '', sectionLabels = ''] = statement.split(' § ');
  const citations = sectionLabels.split(', ').flatMap((label) => {
    const paragraph = paragraphs.find(({ sectionLabel }) => sectionLabel === label);
    if (!paragraph) throw new Error(`No paragraph has sectionLabel "${label}", cited by "${text}"`);
    return sentences
      .filter((sentence) => paragraph.text.includes(sentence.text) && !SECTION_HEADING.test(sentence.text))
      .map((sentence) => sentence.number);
  });
  return { citations, text };
}
