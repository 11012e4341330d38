import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePushTables1799524118194 implements MigrationInterface {
  name = 'CreatePushTables1799524118194';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "installs" (
        "installId" uuid NOT NULL,
        "token" text NOT NULL,
        "topics" text array NOT NULL,
        CONSTRAINT "UQ_2bbddaf8c01d9d1362e485a1bdb" UNIQUE ("token"),
        CONSTRAINT "PK_3fcec97f69ed21a11189362101d" PRIMARY KEY ("installId")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "alert_decisions" (
        "documentNumber" text NOT NULL,
        "isBreaking" boolean NOT NULL,
        "decidedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_41fdf0b000059a32a73fd0c6bf6" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_41fdf0b000059a32a73fd0c6bf6" FOREIGN KEY ("documentNumber")
          REFERENCES "orders" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "pending_deliveries" (
        "installId" uuid NOT NULL,
        "documentNumber" text NOT NULL,
        "batchIndex" integer NOT NULL,
        "leaseExpiresAt" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_c2dd90e7b7c17802246e58c65a7" PRIMARY KEY ("installId", "documentNumber"),
        CONSTRAINT "FK_1f54b75d9e95544d32cdf65d619" FOREIGN KEY ("installId")
          REFERENCES "installs" ("installId") ON DELETE CASCADE,
        CONSTRAINT "FK_b13a6ec078add0ad256c00d133d" FOREIGN KEY ("documentNumber")
          REFERENCES "alert_decisions" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_912bb60f4b9a154fb73d547fdd" ON "pending_deliveries" ("documentNumber", "batchIndex")
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "pending_deliveries", "alert_decisions", "installs"`);
  }
}
