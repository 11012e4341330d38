import { describe, expect, test } from 'vitest';
import { parseSummaryPrompt } from '../../dev/parse-summary-prompt.js';
import {
  buildCompletion,
  buildReply,
  buildSource,
  createMockModel,
  SENTENCE_TEXTS,
} from '../../test/summaries/scripted-replies.js';
import { generateSummary } from './generate-summary.js';
import { estimateMessageTokens } from './split-source.js';

function summarizeText(model, text = SENTENCE_TEXTS.join(' ')) {
  return generateSummary(model, buildSource().record, {
    paragraphs: [{ text, sectionLabel: '1' }],
    hasImages: false,
  });
}

const getPrompts = (model) => model.requestCompletion.mock.calls.map(([messages]) => messages);
const getSentenceNumbers = (messages) => parseSummaryPrompt(messages).sentences.map(({ number }) => number);

test('a citation becomes the span of its sentence', async () => {
  const { content } = await summarizeText(createMockModel());

  const [{ startOffset, endOffset }] = content.sentences[0].sourceSpans;
  expect(SENTENCE_TEXTS.join(' ').slice(startOffset, endOffset)).toBe(SENTENCE_TEXTS[1]);
});

test.each(['```json\nREPLY\n```', 'Here it is: REPLY Done.', '<think>Use {braces}.</think>REPLY'])(
  'the reply is read from %j',
  async (template) => {
    const model = createMockModel();
    model.requestCompletion.mockResolvedValue({
      outcome: 'complete',
      content: template.replace('REPLY', JSON.stringify(buildReply())),
    });

    expect(await summarizeText(model)).toMatchObject({ content: { impactScore: 3 }, attemptCount: 1 });
  },
);

test.each([
  ['not one valid JSON object', { outcome: 'complete', content: 'I would rather not.' }],
  ['not one valid JSON object', { outcome: 'complete', content: '' }],
  ['cut off', { outcome: 'truncated' }],
  ['topics[0]', buildCompletion({ topics: ['boats'] })],
  ['affectedGroups[0]', buildCompletion({ affectedGroups: ['sailors'] })],
  ['impactScore', buildCompletion({ impactScore: 3.5 })],
  ['cites sentence 7', buildCompletion({ provisions: [{ citations: [7], text: 'Signs change.' }] })],
])('a repair request says "%s"', async (violation, completion) => {
  const model = createMockModel();
  model.requestCompletion.mockResolvedValueOnce(completion);

  expect(await summarizeText(model)).toMatchObject({ content: { impactScore: 3 }, attemptCount: 2 });
  expect(getPrompts(model)[1].at(-1).content).toContain(violation);
});

test('a summary fails after two unsuccessful repairs', async () => {
  const model = createMockModel();
  model.requestCompletion.mockResolvedValue(buildCompletion({ topics: [] }));

  expect(await summarizeText(model)).toEqual({
    failureReason: expect.stringContaining('topics'),
    attemptCount: 3,
  });
});

test('a rejected reply is left out of a repair request that it would make too long', async () => {
  const model = createMockModel();
  model.requestCompletion.mockResolvedValueOnce({ outcome: 'complete', content: 'buoy '.repeat(30_000) });

  await summarizeText(model);

  expect(estimateMessageTokens(getPrompts(model)[1])).toBeLessThan(model.maxInputTokens);
});

describe('an order longer than the model input', () => {
  const SENTENCE_COUNT = 900;
  const sentenceNumbers = Array.from({ length: SENTENCE_COUNT }, (_, index) => index + 1);
  const text = sentenceNumbers.map((number) => `The Office shall paint buoy ${number} red.`).join(' ');

  /** The model cites the last sentence of each prompt. */
  async function summarizeLongOrder() {
    const model = createMockModel(8000);
    model.requestCompletion.mockImplementation(async (messages) =>
      buildCompletion({
        summary: [{ citations: getSentenceNumbers(messages).slice(-1), text: 'Buoys get paint.' }],
      }),
    );
    return { result: await summarizeText(model, text), prompts: getPrompts(model) };
  }

  test('is sent in parts that hold every sentence under its own number', async () => {
    const { prompts } = await summarizeLongOrder();

    expect(prompts.slice(0, -1).flatMap(getSentenceNumbers)).toEqual(sentenceNumbers);
  });

  test('exceeds the limit in no request', async () => {
    const { prompts } = await summarizeLongOrder();

    expect(Math.max(...prompts.map(estimateMessageTokens))).toBeLessThan(8000);
  });

  test('can have its last sentence cited', async () => {
    const { result } = await summarizeLongOrder();

    expect(result.content.sentences[0].sourceSpans[0].endOffset).toBe(text.length);
  });

  test('fails if one part is refused', async () => {
    const model = createMockModel(8000);
    model.requestCompletion.mockResolvedValueOnce({ outcome: 'refused', reason: 'Declined.' });

    expect((await summarizeText(model, text)).failureReason).toBe('Refused: Declined.');
  });

  test('fails if the model cites every sentence, so that the text never shrinks', async () => {
    const model = createMockModel(8000);
    model.requestCompletion.mockImplementation(async (messages) =>
      buildCompletion({
        provisions: [],
        summary: [{ citations: getSentenceNumbers(messages), text: 'All of it.' }],
      }),
    );

    expect((await summarizeText(model, text)).failureReason).toContain('LLM_MAX_INPUT_TOKENS');
  });

  test('fails if a single sentence exceeds the limit', async () => {
    const { failureReason } = await summarizeText(createMockModel(8000), 'buoy '.repeat(10_000));

    expect(failureReason).toContain('LLM_MAX_INPUT_TOKENS');
  });
});
