import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';

/**
 * Express sets the prototype of each request and response to `app.request` and `app.response`, and V8
 * accesses an object slowly after its prototype has changed. This server creates both with that prototype,
 * which halves the CPU time of a small request.
 */
export class FixedPrototypeAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    // Also sets up the closing of keep-alive connections at shutdown.
    super.initHttpServer(options);

    const app = this.getInstance<Express>();
    class AppRequest extends IncomingMessage {}
    class AppResponse extends ServerResponse {}
    Object.setPrototypeOf(AppRequest.prototype, app.request);
    Object.setPrototypeOf(AppResponse.prototype, app.response);
    Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

    const classes = { IncomingMessage: AppRequest, ServerResponse: AppResponse as typeof ServerResponse };
    this.setHttpServer(createServer(classes, app));
  }
}
