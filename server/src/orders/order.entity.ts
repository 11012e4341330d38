import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { TextSource } from '../federal-register/federal-register-client.js';
import type { LegalStatus, StatusCause } from '../relations/relation.schema.js';

@Entity('orders')
@Index(['publicationDate', 'eoNumber', 'documentNumber'])
export class OrderEntity {
  @PrimaryColumn('text')
  documentNumber!: string;

  @Column('integer', { nullable: true })
  eoNumber!: number | null;

  @Column('text')
  title!: string;

  @Column('date', { nullable: true })
  signingDate!: string | null;

  @Column('date')
  publicationDate!: string;

  @Column('timestamptz')
  publishedAt!: Date;

  @Column('text')
  officialHtmlUrl!: string;

  @Column('text', { nullable: true })
  pdfUrl!: string | null;

  @Column('text', { nullable: true })
  abstract!: string | null;

  @Column('text', { nullable: true })
  citation!: string | null;

  @Column('text', { nullable: true })
  president!: string | null;

  @Column('text', { nullable: true })
  dispositionNotes!: string | null;

  @Column('jsonb')
  textSource!: TextSource;

  /** The outcome of downloading `textSource`. The text of an earlier source stays until this is `stored`. */
  @Column('text', { default: 'pending' })
  textStatus!: 'pending' | 'stored' | 'failed';

  @Column('text', { default: 'none_recorded' })
  legalStatus!: LegalStatus;

  @Column('jsonb', { nullable: true })
  statusCause!: StatusCause | null;

  @Column('timestamptz')
  fetchedAt!: Date;

  /** Assigned by `OrderChangesService` only. */
  @Index()
  @Column({ type: 'timestamptz', precision: 3, default: () => 'now()' })
  updatedAt!: Date;
}
