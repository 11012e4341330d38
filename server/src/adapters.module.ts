import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './clock/clock.js';
import { ServerConfig } from './config/server-config.js';
import { FederalRegisterClient } from './federal-register/federal-register-client.js';
import { PushService } from './push/push-service.js';
import { EmbeddingModel } from './relations/embedding-model.js';
import { LanguageModel } from './summaries/language-model.js';

/** Everything outside the process, apart from PostgreSQL. Each entry point supplies its own. */
export interface Adapters {
  clock: Clock;
  federalRegisterClient: FederalRegisterClient;
  languageModel: LanguageModel;
  embeddingModel: EmbeddingModel;
  pushService: PushService;
}

@Module({})
export class AdaptersModule {
  static forRoot(config: ServerConfig, adapters: Adapters): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: Clock, useValue: adapters.clock },
      { provide: FederalRegisterClient, useValue: adapters.federalRegisterClient },
      { provide: LanguageModel, useValue: adapters.languageModel },
      { provide: EmbeddingModel, useValue: adapters.embeddingModel },
      { provide: PushService, useValue: adapters.pushService },
    ];
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
