import type { MigrationInterface, QueryRunner } from 'typeorm';

export class StoreEmbeddingNeighbors1799524108503 implements MigrationInterface {
  name = 'StoreEmbeddingNeighbors1799524108503';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE "embeddings" DROP "isCompared", ADD "neighbors" jsonb');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE "embeddings" DROP "neighbors", ADD "isCompared" boolean NOT NULL DEFAULT false',
    );
    await queryRunner.query('ALTER TABLE "embeddings" ALTER "isCompared" DROP DEFAULT');
  }
}
