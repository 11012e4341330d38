import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddOrderTextStatus1799524200000 implements MigrationInterface {
  name = 'AddOrderTextStatus1799524200000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "orders" ADD "textStatus" text NOT NULL DEFAULT 'pending'`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE "orders" DROP "textStatus"');
  }
}
