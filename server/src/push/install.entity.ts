import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An installation of the app. The row exists only while its alerts are on. */
@Entity('installs')
export class InstallEntity {
  @PrimaryColumn('uuid')
  installId!: string;

  @Column('text', { unique: true })
  token!: string;

  /** Empty means every topic. */
  @Column('text', { array: true })
  topics!: string[];
}
