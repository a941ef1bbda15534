import { xeroCallback } from '@stockbook/protocol/xero';
import type { XeroApp } from '@stockbook/server/services/xero';
import Fastify from 'fastify';
import { serveAccounting } from './accounting';
import { type Step, takeStep } from './bookkeeper';
import { serveIdentity } from './identity';
import { invoicesPage } from './pages';
import { CLIENT, createWorld, type World } from './world';

export interface XeroStandIn {
  /** The page that lists the invoices received. */
  url: string;
  /** Does for a server what its operator would do in Xero's developer portal. */
  register: (publicUrl: string) => XeroApp;
  world: World;
  close: () => Promise<void>;
}

const MOST_BODY_BYTES = 25_000_000;

/** A loopback server that keeps Xero's rules, so that the real client is what runs against it. */
export async function startXero({ now = Date.now, port = 0 } = {}): Promise<XeroStandIn> {
  const world = createWorld(now);
  const server = Fastify({ bodyLimit: MOST_BODY_BYTES, forceCloseConnections: true });
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, form, done) => done(null, new URLSearchParams(form)),
  );
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  serveIdentity(server, world);
  serveAccounting(server, world);
  server.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(invoicesPage(world)),
  );
  server.post<{ Params: { id: string; step: Step } }>(
    '/invoices/:id/:step',
    ({ params }, reply) => {
      const invoices = world.organisations.flatMap((organisation) => organisation.invoices);
      const invoice = invoices.find(({ InvoiceID }) => InvoiceID === params.id);
      if (invoice) takeStep(invoice, params.step, now());
      return reply.redirect('/', 303);
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port });
  const register = (publicUrl: string): XeroApp => {
    world.redirectUris.push(publicUrl + xeroCallback.path);
    return { ...CLIENT, addresses: { login: url, identity: url, api: url } };
  };
  return { url, register, world, close: () => server.close() };
}
