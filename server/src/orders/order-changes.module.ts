import { Module } from '@nestjs/common';
import { OrderChangesService } from './order-changes.service.js';

@Module({ providers: [OrderChangesService], exports: [OrderChangesService] })
export class OrderChangesModule {}
