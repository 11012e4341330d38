import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';

export interface Neighbor {
  documentNumber: string;
  similarity: number;
}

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

  /** The most similar vectors of the same model, best first. Null until this vector has been compared. */
  @Column('jsonb', { nullable: true })
  neighbors!: Neighbor[] | null;
}
