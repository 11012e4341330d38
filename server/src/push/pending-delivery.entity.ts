import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { AlertDecisionEntity } from './alert-decision.entity.js';
import { InstallEntity } from './install.entity.js';

/** An alert that one install has yet to get. Sending deletes the row, so no delivery history is kept. */
@Entity('pending_deliveries')
@Index(['documentNumber', 'batchIndex'])
export class PendingDeliveryEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => InstallEntity, { onDelete: 'CASCADE' })
  installId!: string;

  @PrimaryColumn('text')
  @ForeignKey(() => AlertDecisionEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  @Column('integer')
  batchIndex!: number;

  /** Set while a worker is sending. No other worker sends the delivery before this time. */
  @Column('timestamptz', { nullable: true })
  leaseExpiresAt!: Date | null;
}
