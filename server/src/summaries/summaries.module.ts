import { Module } from '@nestjs/common';
import { OrderChangesModule } from '../orders/order-changes.module.js';
import { SummariesService } from './summaries.service.js';

@Module({ imports: [OrderChangesModule], providers: [SummariesService], exports: [SummariesService] })
export class SummariesModule {}
