import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, Not } from 'typeorm';
import { InstallEntity } from './install.entity.js';
import type { PushRegistration } from './push-registration.schema.js';

/**
 * Blocks every other writer of installs until the transaction of `manager` ends. The table has two unique
 * keys and an upsert resolves conflicts on only one, so concurrent writers could fail or deadlock.
 */
export async function lockInstalls(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock('installs'::regclass::bigint)`);
}

@Injectable()
export class InstallsRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Inserts or updates the install, and deletes any other install that has the same token. */
  async saveInstall({ installId, token, topics }: PushRegistration): Promise<void> {
    // The app registers on every launch, so most calls need neither the lock nor a write.
    const storedInstall = await this.dataSource.manager.findOneBy(InstallEntity, { installId, token });
    if (isDeepStrictEqual(storedInstall?.topics, topics)) return;

    await this.dataSource.transaction(async (manager) => {
      await lockInstalls(manager);
      await manager.delete(InstallEntity, { token, installId: Not(installId) });
      await manager.upsert(InstallEntity, { installId, token, topics }, ['installId']);
    });
  }

  /** Deletes the matching installs together with their pending deliveries. */
  async deleteInstalls(where: FindOptionsWhere<InstallEntity>): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await lockInstalls(manager);
      await manager.delete(InstallEntity, where);
    });
  }
}
