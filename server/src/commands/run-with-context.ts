import { ConsoleLogger, type INestApplicationContext, Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { loadServerConfig } from '../config/server-config.js';
import { createProductionAdapters } from '../production-adapters.js';
import { runCommand } from './run-command.js';

/** Runs an operator command with the production services, without the HTTP server or the scheduler. */
export function runWithContext(main: (context: INestApplicationContext) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    // Logging starts after initialization, so the output has only the command's own lines.
    Logger.overrideLogger(false);
    const config = { ...loadServerConfig(process.env), isPipelineEnabled: false };
    const appModule = AppModule.forRoot(config, createProductionAdapters(process.env));
    const context = await NestFactory.createApplicationContext(appModule, { abortOnError: false });
    context.useLogger(new ConsoleLogger());
    try {
      await main(context);
    } finally {
      await context.close();
    }
  });
}
