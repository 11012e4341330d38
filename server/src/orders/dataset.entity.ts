import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One row, inserted by the first migration. Its row lock serializes all writes to orders. */
@Entity('dataset')
export class DatasetEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** The greatest committed `updatedAt` of any order. */
  @Column({ type: 'timestamptz', precision: 3 })
  lastUpdatedAt!: Date;
}
