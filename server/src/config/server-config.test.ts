import { expect, test } from 'vitest';
import { loadServerConfig } from './server-config.js';

const DATABASE_URL = 'postgres://127.0.0.1/hereby';

test('an empty variable gets its default', () => {
  expect(loadServerConfig({ DATABASE_URL, PORT: ' ', PIPELINE_ENABLED: '' })).toMatchObject({
    port: 3000,
    isPipelineEnabled: true,
  });
});

test.each(['false', 'FALSE', '0', ' no '])('PIPELINE_ENABLED=%j disables the pipeline', (value) => {
  expect(loadServerConfig({ DATABASE_URL, PIPELINE_ENABLED: value }).isPipelineEnabled).toBe(false);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/hereby'],
  ['PORT', '70000'],
  ['PIPELINE_ENABLED', 'sometimes'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', '-1'],
])('the error for %s=%j names the variable', (name, value) => {
  expect(() => loadServerConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
