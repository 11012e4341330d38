import { Module } from '@nestjs/common';
import { OrderChangesModule } from '../orders/order-changes.module.js';
import { KeyDatesService } from './key-dates.service.js';

@Module({ imports: [OrderChangesModule], providers: [KeyDatesService], exports: [KeyDatesService] })
export class KeyDatesModule {}
