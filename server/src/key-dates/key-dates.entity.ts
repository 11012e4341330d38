import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import type { CitedKeyDate } from './key-date.schema.js';

/** The key dates of one text. Deleted with the text, so its spans never point into another one. */
@Entity('key_dates')
export class KeyDatesEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderTextEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  @Column('jsonb')
  keyDates!: CitedKeyDate[];

  /** The date that relative deadlines were counted from. */
  @Column('date', { nullable: true })
  signingDate!: string | null;

  @Column('integer')
  extractorVersion!: number;
}
