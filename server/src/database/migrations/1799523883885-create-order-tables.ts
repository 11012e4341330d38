import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateOrderTables1799523883885 implements MigrationInterface {
  name = 'CreateOrderTables1799523883885';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "orders" (
        "documentNumber" text NOT NULL,
        "eoNumber" integer,
        "title" text NOT NULL,
        "signingDate" date,
        "publicationDate" date NOT NULL,
        "publishedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
        "officialHtmlUrl" text NOT NULL,
        "pdfUrl" text,
        "abstract" text,
        "citation" text,
        "president" text,
        "dispositionNotes" text,
        "textSource" jsonb NOT NULL,
        "textStatus" text NOT NULL DEFAULT 'pending',
        "legalStatus" text NOT NULL DEFAULT 'none_recorded',
        "statusCause" jsonb,
        "fetchedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
        "updatedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
        CONSTRAINT "PK_3e0f93349c0797c99b9a5789855" PRIMARY KEY ("documentNumber")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_d42e0dcd4954bbebd2232624bd" ON "orders" ("updatedAt")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_0c1b0296b8463c13f330721e75" ON "orders" ("publicationDate", "eoNumber", "documentNumber")
    `);
    await queryRunner.query(`
      CREATE TABLE "order_texts" (
        "documentNumber" text NOT NULL,
        "sourceDocumentNumber" text NOT NULL,
        "paragraphs" jsonb NOT NULL,
        "textHash" text NOT NULL,
        "hasImages" boolean NOT NULL,
        CONSTRAINT "PK_f3912b680fd643fb121cbc2b182" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_f3912b680fd643fb121cbc2b182" FOREIGN KEY ("documentNumber")
          REFERENCES "orders" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "key_dates" (
        "documentNumber" text NOT NULL,
        "keyDates" jsonb NOT NULL,
        "signingDate" date,
        "extractorVersion" integer NOT NULL,
        CONSTRAINT "PK_3636273637ae70b99bd1a8ba4ca" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_3636273637ae70b99bd1a8ba4ca" FOREIGN KEY ("documentNumber")
          REFERENCES "order_texts" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "dataset" (
        "id" uuid NOT NULL,
        "lastUpdatedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_36c1c67adb3d1dd69ae57f18913" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "embeddings" (
        "documentNumber" text NOT NULL,
        "model" text NOT NULL,
        "vector" real array NOT NULL,
        "neighbors" jsonb,
        CONSTRAINT "PK_23bd52c8fd654e02a613e2a1e29" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_23bd52c8fd654e02a613e2a1e29" FOREIGN KEY ("documentNumber")
          REFERENCES "order_texts" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "relations" (
        "id" text NOT NULL,
        "fromDoc" text NOT NULL,
        "fromEoNumber" integer,
        "toDoc" text,
        "toEoNumber" integer,
        "type" text NOT NULL,
        "isPartial" boolean NOT NULL,
        "confidence" double precision NOT NULL,
        "source" text NOT NULL,
        "sourceSpans" jsonb NOT NULL,
        CONSTRAINT "PK_964096eb20c2a6dd4e4bb17546f" PRIMARY KEY ("id"),
        CONSTRAINT "FK_6ab5c342c2b7d8371659be5be5e" FOREIGN KEY ("fromDoc")
          REFERENCES "orders" ("documentNumber") ON DELETE CASCADE,
        CONSTRAINT "FK_71c9149b51812826f2153f3301a" FOREIGN KEY ("toDoc")
          REFERENCES "orders" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_6ab5c342c2b7d8371659be5be5" ON "relations" ("fromDoc")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_71c9149b51812826f2153f3301" ON "relations" ("toDoc")
    `);
    await queryRunner.query(`
      CREATE TABLE "text_relations" (
        "documentNumber" text NOT NULL,
        "relations" jsonb NOT NULL,
        "extractorVersion" integer NOT NULL,
        CONSTRAINT "PK_cf997b9cf6677fee7cac2651583" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_cf997b9cf6677fee7cac2651583" FOREIGN KEY ("documentNumber")
          REFERENCES "order_texts" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "summaries" (
        "documentNumber" text NOT NULL,
        "content" jsonb,
        "failureReason" text,
        "model" text NOT NULL,
        "promptVersion" integer NOT NULL,
        "attemptCount" integer NOT NULL,
        "generatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_1b182ffa9a8210d065598dfa074" PRIMARY KEY ("documentNumber"),
        CONSTRAINT "FK_1b182ffa9a8210d065598dfa074" FOREIGN KEY ("documentNumber")
          REFERENCES "order_texts" ("documentNumber") ON DELETE CASCADE
      )
    `);
    await queryRunner.query(`INSERT INTO "dataset" VALUES (gen_random_uuid(), 'epoch')`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE "summaries", "text_relations", "relations", "embeddings", "dataset", "key_dates",
        "order_texts", "orders"
    `);
  }
}
