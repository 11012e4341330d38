import { type DynamicModule, Module } from '@nestjs/common';
import { type Adapters, AdaptersModule } from './adapters.module.js';
import type { ServerConfig } from './config/server-config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { OrdersModule } from './orders/orders.module.js';
import { PipelineModule } from './pipeline/pipeline.module.js';
import { PushModule } from './push/push.module.js';

@Module({ imports: [DatabaseModule, HealthModule, HttpModule, OrdersModule, PipelineModule, PushModule] })
export class AppModule {
  static forRoot(config: ServerConfig, adapters: Adapters): DynamicModule {
    return { module: AppModule, imports: [AdaptersModule.forRoot(config, adapters)] };
  }
}
