import { Module, type OnApplicationShutdown } from '@nestjs/common';
import { JobQueueModule } from '../job-queue/job-queue.module.js';
import { AlertsService } from './alerts.service.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import { DeliveryQueue } from './delivery-queue.js';
import { DeliveryService } from './delivery.service.js';
import { InstallsRepository } from './installs.repository.js';
import { PushService } from './push-service.js';
import { PushController } from './push.controller.js';

@Module({
  imports: [JobQueueModule],
  controllers: [PushController],
  providers: [AlertsService, DeliveriesRepository, DeliveryQueue, DeliveryService, InstallsRepository],
  exports: [AlertsService],
})
export class PushModule implements OnApplicationShutdown {
  constructor(private readonly pushService: PushService) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pushService.closeConnections();
  }
}
