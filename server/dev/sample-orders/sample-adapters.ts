import type { Adapters } from '../../src/adapters.module.js';
import type { Clock } from '../../src/clock/clock.js';
import { FakeEmbeddingModel } from '../fake-embedding-model.js';
import { FakePushService } from '../fake-push-service.js';
import { FakeFederalRegisterClient } from './fake-federal-register-client.js';
import { FakeSampleLanguageModel } from './fake-sample-language-model.js';
import { createSampleDocuments } from './sample-documents.js';

/** Returns stand-ins that feed the sample orders, dated from the current time of `clock`, to the pipeline. */
export function createSampleAdapters(clock: Clock): Adapters {
  const documents = createSampleDocuments(clock.getNow());
  return {
    clock,
    federalRegisterClient: new FakeFederalRegisterClient(documents),
    languageModel: new FakeSampleLanguageModel(documents),
    embeddingModel: new FakeEmbeddingModel(),
    pushService: new FakePushService(),
  };
}
