import { expect, test } from 'vitest';
import { loadLiveConfig, loadSampleConfig } from '../../dev/dev-config.js';

test.each([
  [undefined, 'sample'],
  ['', 'sample'],
  ['sample_e2e', 'sample_e2e'],
])('SAMPLE_SCHEMA=%s selects schema %s', (SAMPLE_SCHEMA, expectedSchema) => {
  expect(loadSampleConfig({ SAMPLE_SCHEMA }).database.schema).toBe(expectedSchema);
});

test.each(['public', 'PUBLIC', 'public_jobs', 'live', 'live_fake_model', 'sample,public', 'a'.repeat(46)])(
  'SAMPLE_SCHEMA=%s is rejected',
  (SAMPLE_SCHEMA) => {
    expect(() => loadSampleConfig({ SAMPLE_SCHEMA })).toThrow('SAMPLE_SCHEMA');
  },
);

test('the sample server takes its address from HOST and PORT', () => {
  expect(loadSampleConfig({ HOST: '127.0.0.1', PORT: '4321' })).toMatchObject({
    host: '127.0.0.1',
    port: 4321,
  });
});

test.each([
  [undefined, false, 'live_fake_model'],
  [' ', false, 'live_fake_model'],
  ['http://127.0.0.1:8000/v1', true, 'live'],
])('LLM_BASE_URL=%j gives hasLanguageModel %s and schema %s', (LLM_BASE_URL, hasLanguageModel, schema) => {
  expect(loadLiveConfig({ LLM_BASE_URL })).toMatchObject({
    hasLanguageModel,
    serverConfig: { database: { schema } },
  });
});
