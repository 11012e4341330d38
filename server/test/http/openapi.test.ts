import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument } from '../../src/openapi-document.js';

test('openapi.json is the output of `npm run openapi`', async () => {
  const committedDocument = JSON.parse(
    await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
  );

  expect(committedDocument).toEqual(await createOpenApiDocument());
});
