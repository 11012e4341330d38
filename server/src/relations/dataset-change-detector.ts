import type { DataSource } from 'typeorm';
import { DatasetEntity } from '../orders/dataset.entity.js';

/** Skips a computation over all orders while none has changed, because API requests share the event loop. */
export class DatasetChangeDetector {
  private processedTimestamp?: number;

  constructor(private readonly dataSource: DataSource) {}

  /** Returns the number of orders that `update` changed. An `update` that rejects runs again in the next call. */
  async runIfChanged(update: () => Promise<number>): Promise<number> {
    // Read first, so that a change committed during `update` is detected by the next call.
    const { lastUpdatedAt } = await this.dataSource.manager.findOneByOrFail(DatasetEntity, {});
    if (lastUpdatedAt.getTime() === this.processedTimestamp) return 0;

    const changedOrderCount = await update();
    this.processedTimestamp = lastUpdatedAt.getTime();
    return changedOrderCount;
  }
}
