import { expect, test } from 'vitest';
import { buildEmbeddingInput } from './embedding-input.js';

test('omits the enacting clause', () => {
  const input = buildEmbeddingInput('Harbor Signs', [
    { text: 'By the authority vested in me as President, I order:', sectionLabel: null },
    { text: 'Signs shall be blue.', sectionLabel: '1' },
  ]);

  expect(input).toBe('Harbor Signs\nSigns shall be blue.');
});

test('truncates a long order', () => {
  expect(buildEmbeddingInput('Signs', [{ text: 'blue '.repeat(9000), sectionLabel: '1' }])).toHaveLength(
    1600,
  );
});
