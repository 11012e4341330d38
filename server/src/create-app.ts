import { constants as zlibConstants } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import etag from '@fastify/etag';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import helmet, { type HelmetOptions } from 'helmet';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import type { ServerConfig } from './config/server-config.js';

const MAX_BODY_BYTES = 8 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  // Above the size of a sync without changes, the most frequent response, where compression saves one packet.
  threshold: 3 * 1024,
  // The lowest quality that keeps a full sync with full-length summaries under 1.5 MB.
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 5 } },
  globalDecompression: false,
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
export async function createApp(config: ServerConfig, adapters: Adapters): Promise<NestFastifyApplication> {
  const httpAdapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < config.trustedProxyCount,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config, adapters),
    httpAdapter,
    {
      // Leaves Fastify's own JSON parser, without Nest's additional one for forms.
      bodyParser: false,
      // A startup error is thrown to the caller instead of being logged with its stack trace.
      abortOnError: false,
      bufferLogs: true,
      autoFlushLogs: false,
    },
  );
  app.flushLogs();

  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet(HELMET_OPTIONS);
  httpAdapter
    .getInstance()
    .addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(etag, { weak: true });
  await app.register(compress, COMPRESSION_OPTIONS);
  // The API has no cookies or credentials, so any origin may call it.
  app.enableCors({ methods: ['GET', 'POST', 'DELETE'], maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  return app;
}
