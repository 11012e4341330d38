import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet, { type HelmetOptions } from 'helmet';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import type { ServerConfig } from './config/server-config.js';

const MAX_BODY_SIZE = '8kb';
/** Above the size of a sync without changes, the most frequent response, where compression saves one packet. */
const MIN_COMPRESSED_SIZE = '3kb';
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** The API serves only JSON, so headers that configure an HTML page are omitted from every response. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Returns the configured application, not yet listening. */
export async function createApp(config: ServerConfig, adapters: Adapters): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config, adapters), {
    bodyParser: false,
    // A startup error is thrown to the caller instead of being logged with its stack trace.
    abortOnError: false,
    bufferLogs: true,
    autoFlushLogs: false,
  });
  app.flushLogs();

  app.set('trust proxy', config.trustedProxyCount);
  app.use(helmet(HELMET_OPTIONS));
  // The API has no cookies or credentials, so any origin may call it.
  app.enableCors({ methods: ['GET', 'POST', 'DELETE'], maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE }));
  app.useBodyParser('json', { limit: MAX_BODY_SIZE });
  return app;
}
