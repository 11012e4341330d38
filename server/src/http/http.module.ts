import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { ServerConfig } from '../config/server-config.js';
import { ApiExceptionFilter } from './api-exception.filter.js';
import { FixedWindowStorage } from './fixed-window-storage.js';

/** Rate limiting, validation and error responses for every route. */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => ({
        throttlers: [{ ttl: minutes(1), limit: config.rateLimitPerMinute }],
        storage: new FixedWindowStorage(),
        // One limit per client address, instead of one per address and route.
        generateKey: (_context, clientAddress) => clientAddress,
        errorMessage: 'Too many requests from this address.',
      }),
    }),
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useValue: new StandardSchemaValidationPipe() },
  ],
})
export class HttpModule {}
