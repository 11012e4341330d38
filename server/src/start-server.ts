import { Logger } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Adapters } from './adapters.module.js';
import { ConfigurationError } from './config/parse-environment.js';
import type { ServerConfig } from './config/server-config.js';
import { createApp } from './create-app.js';
import { handleUnhandledRejection } from './job-queue/unhandled-rejection.js';
import { getErrorMessage } from './utils/error-message.js';

const logger = new Logger('Server');

/** Listens until SIGINT or SIGTERM, which stop the pipeline and let active requests finish. */
export async function startServer(config: ServerConfig, adapters: Adapters): Promise<NestFastifyApplication> {
  process.on('unhandledRejection', handleUnhandledRejection);

  const app = await createApp(config, adapters);
  app.enableShutdownHooks();
  await app.init();
  try {
    await app.listen(config.port, config.host);
  } catch (error) {
    await app.close();
    throw new ConfigurationError(`Cannot start the server (${getErrorMessage(error)}). Check HOST and PORT.`);
  }
  logger.log(`Listening at ${await app.getUrl()}`);
  return app;
}
