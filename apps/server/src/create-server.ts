import type { Route } from '@stockbook/protocol/route';
import type { FastifyInstance } from 'fastify';
import { admit } from './auth/admit';
import { serveAuth } from './auth/routes';
import { serveBilling } from './billing/routes';
import type { FeatureParts } from './feature';
import { serveHealth } from './health/routes';
import { createApp } from './http/create-app';
import { serveOpenApi } from './http/openapi';
import { routeServer } from './http/serve';
import { JOBS } from './jobs';
import { serveMedia } from './media/routes';
import type { ServerParts } from './parts';
import { serveSync } from './sync/routes';
import { serveXero } from './xero/routes';
import { serveView } from './view/routes';
import { serveWebsite } from './website/routes';
import { serveJobs } from './workers/serve-jobs';

export interface Server {
  app: FastifyInstance;
  /** Every route of the API. */
  routes: readonly Route[];
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const app = await createApp(parts);
  const routes: Route[] = [];
  const serve = routeServer(app, (route, request) => admit(parts, route, request), routes);
  const feature: FeatureParts = {
    ...parts,
    app,
    serve,
    cleanUps: { farm: [], account: [] },
    farmHooks: { ledgerChanged: [], backupFinished: [] },
  };

  serveOpenApi(serve, routes);
  serveHealth(feature);
  serveSync(feature);
  serveMedia(feature);
  serveAuth(feature);
  serveBilling(feature);
  serveView(feature, serveJobs(feature, JOBS));
  serveXero(feature);
  serveWebsite(feature);

  return { app, routes };
}
