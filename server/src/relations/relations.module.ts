import { Module } from '@nestjs/common';
import { OrderChangesModule } from '../orders/order-changes.module.js';
import { LegalRelationsService } from './legal-relations.service.js';
import { SimilarOrdersService } from './similar-orders.service.js';
import { EmbeddingsService } from './similarity/embeddings.service.js';

@Module({
  imports: [OrderChangesModule],
  providers: [EmbeddingsService, LegalRelationsService, SimilarOrdersService],
  exports: [LegalRelationsService, SimilarOrdersService],
})
export class RelationsModule {}
