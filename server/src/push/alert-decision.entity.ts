import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderEntity } from '../orders/order.entity.js';

/**
 * Records that the first ready summary of an order was evaluated for an alert. It references the order
 * and not the summary, so it outlasts a regeneration and a replaced text.
 */
@Entity('alert_decisions')
export class AlertDecisionEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  @Column('boolean')
  isBreaking!: boolean;

  @Column('timestamptz')
  decidedAt!: Date;
}
