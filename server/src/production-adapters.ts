import type { Adapters } from './adapters.module.js';
import { SystemClock } from './clock/clock.js';
import type { Environment } from './config/parse-environment.js';
import { createFederalRegisterClient } from './federal-register/http-federal-register-client.js';
import { createPushService } from './push/native-push-service.js';
import { createEmbeddingModel } from './relations/openai-embedding-model.js';
import { createLanguageModel } from './summaries/openai-language-model.js';

export function createProductionAdapters(environment: Environment): Adapters {
  return {
    clock: new SystemClock(),
    federalRegisterClient: createFederalRegisterClient(environment),
    languageModel: createLanguageModel(environment),
    embeddingModel: createEmbeddingModel(environment),
    pushService: createPushService(environment),
  };
}
