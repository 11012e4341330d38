import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { SourceSpan } from '../order-text/order-text.schema.js';
import { OrderEntity } from '../orders/order.entity.js';
import type { RelationSource, RelationType } from './relation.schema.js';

@Entity('relations')
export class RelationEntity {
  /** Derived from the acting order, the type and the target: one relation exists per combination. */
  @PrimaryColumn('text')
  id!: string;

  @Index()
  @Column('text')
  @ForeignKey(() => OrderEntity, { onDelete: 'CASCADE' })
  fromDoc!: string;

  @Column('integer', { nullable: true })
  fromEoNumber!: number | null;

  @Index()
  @Column('text', { nullable: true })
  @ForeignKey(() => OrderEntity, { onDelete: 'CASCADE' })
  toDoc!: string | null;

  @Column('integer', { nullable: true })
  toEoNumber!: number | null;

  @Column('text')
  type!: RelationType;

  @Column('boolean')
  isPartial!: boolean;

  @Column('double precision')
  confidence!: number;

  @Column('text')
  source!: RelationSource;

  /** Spans in the text of `fromDoc`. Emptied in the transaction that replaces that text. */
  @Column('jsonb')
  sourceSpans!: SourceSpan[];
}
