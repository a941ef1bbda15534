import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { ApiError } from '@stockbook/protocol/api-error';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { RequestLog } from '../log/request-log';
import { sendError } from './errors';

export interface AppSettings {
  log: FastifyBaseLogger;
  /** Origins that serve the phone app to browsers, and so may call the API. */
  appOrigins: (string | RegExp)[];
  /** How many proxies stand in front, so that rate limits see the caller's own address. */
  trustedProxies?: number;
}

/** Fastify with what every request shares, and no routes yet. */
export async function createApp(parts: AppSettings): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: parts.log,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < (parts.trustedProxies ?? 0),
    requestTimeout: 10 * 60_000,
    // An address that cannot be read is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.header('x-request-id', request.id)),
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'There is nothing at this address.');
  });
  await app.register(helmet, {
    // This directive would break a server that is reached over plain HTTP, on a laptop.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(cors, {
    origin: parts.appOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition', 'x-request-id'],
    maxAge: 7200,
  });
  await app.register(cookie);
  // Each chunk waits its turn in the event loop, and a batch of rows fits in one of this size.
  const zlibOptions = { level: 1, chunkSize: 64 * 1024 };
  await app.register(compress, { encodings: ['gzip'], zlibOptions });
  return app;
}
