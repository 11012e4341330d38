import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../openapi-document.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await writeFile('openapi.json', `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
});
