import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OrderTextEntity } from '../order-text/order-text.entity.js';
import type { CitedStatement, ImpactScore } from './summary.schema.js';
import type { AffectedGroupId, TopicId } from './taxonomy.js';

export interface SummaryContent {
  sentences: CitedStatement[];
  provisions: CitedStatement[];
  impactScore: ImpactScore;
  impactRationale: string;
  topics: TopicId[];
  affectedGroups: AffectedGroupId[];
}

/**
 * The outcome of summarizing one text. An order without a row is `pending`. The row is deleted with its
 * text, so its spans never point into another one.
 */
@Entity('summaries')
export class SummaryEntity {
  @PrimaryColumn('text')
  @ForeignKey(() => OrderTextEntity, { onDelete: 'CASCADE' })
  documentNumber!: string;

  /** Set when the summary is `ready`; null when it is `failed`. */
  @Column('jsonb', { nullable: true })
  content!: SummaryContent | null;

  @Column('text', { nullable: true })
  failureReason!: string | null;

  @Column('text')
  model!: string;

  @Column('integer')
  promptVersion!: number;

  /** 1 plus the number of repairs. Requests for the parts of a long order are not counted. */
  @Column('integer')
  attemptCount!: number;

  @Column('timestamptz')
  generatedAt!: Date;
}
