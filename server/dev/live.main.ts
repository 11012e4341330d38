import { SystemClock } from '../src/clock/clock.js';
import { runCommand } from '../src/commands/run-command.js';
import { createFederalRegisterClient } from '../src/federal-register/http-federal-register-client.js';
import { createEmbeddingModel } from '../src/relations/openai-embedding-model.js';
import { startServer } from '../src/start-server.js';
import { createLanguageModel } from '../src/summaries/openai-language-model.js';
import { loadLiveConfig } from './dev-config.js';
import { FakeEmbeddingModel } from './fake-embedding-model.js';
import { FakeLanguageModel } from './fake-language-model.js';
import { FakePushService } from './fake-push-service.js';
import { migrateSchema } from './local-database.js';

await runCommand(async () => {
  const { serverConfig, hasLanguageModel, hasEmbeddingModel } = loadLiveConfig(process.env);
  const adapters = {
    clock: new SystemClock(),
    federalRegisterClient: createFederalRegisterClient(process.env),
    languageModel: hasLanguageModel ? createLanguageModel(process.env) : new FakeLanguageModel(),
    embeddingModel: hasEmbeddingModel ? createEmbeddingModel(process.env) : new FakeEmbeddingModel(),
    pushService: new FakePushService(),
  };
  await migrateSchema(serverConfig.database);
  await startServer(serverConfig, adapters);
});
