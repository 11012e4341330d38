import type { DataSourceOptions } from 'typeorm';
import { KeyDatesEntity } from '../key-dates/key-dates.entity.js';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import { DatasetEntity } from '../orders/dataset.entity.js';
import { OrderEntity } from '../orders/order.entity.js';
import { AlertDecisionEntity } from '../push/alert-decision.entity.js';
import { InstallEntity } from '../push/install.entity.js';
import { PendingDeliveryEntity } from '../push/pending-delivery.entity.js';
import { EmbeddingEntity } from '../relations/embedding.entity.js';
import { RelationEntity } from '../relations/relation.entity.js';
import { TextRelationsEntity } from '../relations/text-relations.entity.js';
import { SummaryEntity } from '../summaries/summary.entity.js';
import { CONNECTION_TIMEOUT_MS, type DatabaseConfig } from './database-config.js';
import { CreateOrderTables1799523883885 } from './migrations/1799523883885-create-order-tables.js';
import { CreatePushTables1799524118194 } from './migrations/1799524118194-create-push-tables.js';

export function createDataSourceOptions({ url, schema }: DatabaseConfig): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    installExtensions: false,
    extra: { options: `-c search_path=${schema}` },
    entities: [
      AlertDecisionEntity,
      DatasetEntity,
      EmbeddingEntity,
      InstallEntity,
      KeyDatesEntity,
      OrderEntity,
      OrderTextEntity,
      PendingDeliveryEntity,
      RelationEntity,
      SummaryEntity,
      TextRelationsEntity,
    ],
    migrations: [CreateOrderTables1799523883885, CreatePushTables1799524118194],
  };
}
