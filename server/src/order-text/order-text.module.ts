import { Module } from '@nestjs/common';
import { OrderChangesModule } from '../orders/order-changes.module.js';
import { OrderTextService } from './order-text.service.js';

@Module({ imports: [OrderChangesModule], providers: [OrderTextService], exports: [OrderTextService] })
export class OrderTextModule {}
