import { expect, test } from 'vitest';
import { buildSummaryMessages } from '../src/summaries/summary-prompt.js';
import { findViolations } from '../src/summaries/validation/find-violations.js';
import { buildSource, SENTENCE_TEXTS } from '../test/summaries/scripted-replies.js';
import { buildFakeReply } from './fake-language-model.js';

test('the summary quotes only operative sentences', () => {
  expect(buildFakeReply(buildSummaryMessages(buildSource())).summary).toEqual([
    { citations: [2], text: `“${SENTENCE_TEXTS[1]}”` },
  ]);
});

test.each([
  [
    'long sentences',
    Array(20).fill(`The Office shall list ${'each dangerous buoy and '.repeat(20)}each pier.`),
  ],
  ['nested quotations', ['(a) The term “bold sign” shall mean a [great] "harmful" sign.']],
  ['no operative sentence', ['Harbors are vital.']],
])('the reply is valid for an order with %s', (_case, sentenceTexts) => {
  const source = buildSource(sentenceTexts);

  expect(findViolations(buildFakeReply(buildSummaryMessages(source)), source)).toEqual([]);
});

test.each([
  [
    'Order of Succession at the Harbor Office',
    { impactScore: 1, topics: ['government'], affectedGroups: [] },
  ],
  ['Council on Student Sailing', { impactScore: 2, topics: ['education'], affectedGroups: ['students'] }],
  ['Tariffs on Buoys', { impactScore: 4, topics: ['trade'], affectedGroups: ['importers-and-exporters'] }],
])('"%s" is classified by its keywords', (title, expected) => {
  expect(buildFakeReply(buildSummaryMessages(buildSource(SENTENCE_TEXTS, title)))).toMatchObject(expected);
});
