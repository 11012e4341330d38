import { expect, test } from 'vitest';
import { buildReply, buildSource } from '../../../test/summaries/scripted-replies.js';
import { findViolations } from './find-violations.js';

const validateFields = (fields) => findViolations(buildReply(fields), buildSource());
const validateSentence = (text, citations = [2]) => validateFields({ summary: [{ text, citations }] });
const buildStatements = (...wordCounts) =>
  wordCounts.map((wordCount) => ({ citations: [2], text: 'sign '.repeat(wordCount).trim() }));

test('a reply at every limit is valid', () => {
  const violations = validateFields({
    summary: buildStatements(50, 50, 50, 30),
    provisions: buildStatements(1, 1, 1, 1, 1, 1),
    impactRationale: 'x'.repeat(200),
    topics: ['trade', 'labor', 'energy'],
    affectedGroups: ['workers', 'veterans', 'students', 'seniors'],
  });

  expect(violations).toEqual([]);
});

test.each([
  ['summary: has 181 words', { summary: buildStatements(50, 50, 50, 31) }],
  ['summary: has 0 words', { summary: [] }],
  ['provisions: has 7 items', { provisions: buildStatements(1, 1, 1, 1, 1, 1, 1) }],
  ['provisions[0]: has 51 words', { provisions: buildStatements(51) }],
  ['provisions[0]: has 0 words', { provisions: buildStatements(0) }],
  ['impactRationale: has 201 characters', { impactRationale: 'x'.repeat(201) }],
  ['impactRationale: "sweeping" is evaluative', { impactRationale: 'A sweeping change.' }],
  ['impactRationale: "400" is not in', { impactRationale: 'Reaches 400 harbors.' }],
  ['topics: has 0 ids', { topics: [] }],
  ['topics: has 4 ids', { topics: ['trade', 'labor', 'energy', 'health'] }],
  [
    'affectedGroups: has 5 ids',
    { affectedGroups: ['workers', 'veterans', 'students', 'seniors', 'patients'] },
  ],
])('reports %s', (expected, fields) => {
  expect(validateFields(fields)).toEqual([expect.stringContaining(expected)]);
});

test.each([[[]], [[0]], [[3]], [[1.5]], [[2, -1]]])('the citations %j are rejected', (citations) => {
  expect(validateSentence('Signs change.', citations)).toEqual([
    expect.stringContaining('summary[0]: cites'),
  ]);
});

test('a figure from a sentence that is not cited is rejected', () => {
  expect(validateSentence('Signs change within 90 days.', [1])).toEqual([
    expect.stringContaining('"90 days"'),
  ]);
});

test("the order's record supports its number and dates", () => {
  expect(validateSentence('Order 90001 was signed on March 1, 2030, and printed on March 6.')).toEqual([]);
});

test.each([
  'It covers the Great Lakes.',
  'The Great Lakes get new signs.',
  'It covers critical infrastructure and historic sites.',
  'It names historically Black colleges.',
  'The order calls old signs "dangerous and wasteful."',
  'The order calls old signs a “wasteful legacy”.',
  "The order calls old signs 'dangerous'.",
  "The office's signs and the ports' signs change.",
])('neutral wording passes: %s', (text) => {
  expect(validateSentence(text)).toEqual([]);
});

test.each([
  ['great', 'It is a great plan for the Great Lakes.'],
  ['critical', 'It takes a critical step.'],
  ['dangerous', 'It removes dangerous signs.'],
  ['Historic', 'Historic changes come to harbors.'],
  ['Bold', 'It starts a Bold New Era.'],
  ['drastically', 'It drastically cuts signs.'],
  ['wasteful', "The office's wasteful signs and the ports' signs change."],
])('"%s" is evaluative in: %s', (word, text) => {
  expect(validateSentence(text)).toEqual([expect.stringContaining(`"${word}" is evaluative`)]);
});

test.each(['"a reckless legacy"', '“dangerous legacy”', "'danger'"])(
  'the invented quotation %s is rejected',
  (quotation) => {
    expect(validateSentence(`The order calls signs ${quotation}.`)).toEqual([
      expect.stringContaining(`${quotation} is not in the order`),
    ]);
  },
);
