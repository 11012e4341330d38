import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import type { ServerConfig } from './config/server-config.js';

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so nothing reads the configuration or the adapters.
  const appModule = AppModule.forRoot({} as ServerConfig, {} as Adapters);
  const app = await NestFactory.create(appModule, new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
    abortOnError: false,
  });
  const metadata = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Hereby API')
    .setDescription('Executive orders with plain-language summaries, relations and source spans.')
    .setVersion('1.0.0')
    .build();
  return SwaggerModule.createDocument(app, metadata, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
