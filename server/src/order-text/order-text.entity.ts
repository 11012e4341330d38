import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderEntity } from '../orders/order.entity.js';
import type { Paragraph } from './order-text.schema.js';

@Entity('order_texts')
export class OrderTextEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  /** The document that supplied the text: the order itself or its republication. */
  @Column('text')
  sourceDocumentNumber!: string;

  @Column('jsonb')
  paragraphs!: Paragraph[];

  /** Hash of `paragraphs`. A writer of source spans compares it at commit, in case the text was replaced. */
  @Column('text')
  textHash!: string;

  /** True when tables or annexes are printed as images and are therefore only in the PDF. */
  @Column('boolean')
  hasImages!: boolean;
}
