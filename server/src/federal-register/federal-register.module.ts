import { Module } from '@nestjs/common';
import { OrderChangesModule } from '../orders/order-changes.module.js';
import { OrderImportService } from './order-import.service.js';

@Module({ imports: [OrderChangesModule], providers: [OrderImportService], exports: [OrderImportService] })
export class FederalRegisterModule {}
