import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';

/** The embedding of one text. Deleted with the text. */
@Entity('embeddings')
export class EmbeddingEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderTextEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  @Column('text')
  model!: string;

  @Column('real', { array: true })
  vector!: number[];

  /** False until the `similar` relations have been computed with this vector. */
  @Column('boolean')
  isCompared!: boolean;
}
