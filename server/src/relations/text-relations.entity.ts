import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import type { SourceSpan } from '../order-text/order-text.schema.js';
import type { LegalRelationType } from './relation.schema.js';

export interface TextRelation {
  toEoNumber: number;
  type: LegalRelationType;
  isPartial: boolean;
  sourceSpans: SourceSpan[];
}

/** The extractor's output for one text, before order numbers are resolved. Deleted with the text. */
@Entity('text_relations')
export class TextRelationsEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderTextEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  @Column('jsonb')
  relations!: TextRelation[];

  @Column('integer')
  extractorVersion!: number;
}
