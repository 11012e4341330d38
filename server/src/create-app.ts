import { constants as zlibConstants } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression, { type CompressionOptions } from 'compression';
import helmet, { type HelmetOptions } from 'helmet';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import type { ServerConfig } from './config/server-config.js';
import { FixedPrototypeAdapter } from './http/fixed-prototype-adapter.js';

const MAX_BODY_SIZE = '8kb';
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const COMPRESSION_OPTIONS: CompressionOptions = {
  // Above the size of a sync without changes, the most frequent response, where compression saves one packet.
  threshold: '3kb',
  // The lowest quality that keeps a full sync with full-length summaries under 1.5 MB.
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 5 } },
};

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
  const appModule = AppModule.forRoot(config, adapters);
  const app = await NestFactory.create<NestExpressApplication>(appModule, new FixedPrototypeAdapter(), {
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
  app.use(compression(COMPRESSION_OPTIONS));
  app.useBodyParser('json', { limit: MAX_BODY_SIZE });
  return app;
}
