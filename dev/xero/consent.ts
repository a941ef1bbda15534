import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Query } from './find-invoices';
import { consentPage } from './pages';
import { CLIENT, type Grant, MINUTE_MS, type World } from './world';

export interface Code extends Grant {
  redirectUri: string;
}

const PATH = '/identity/connect/authorize';
const CODE_LASTS_MS = 5 * MINUTE_MS;
const GRANULAR_SCOPE =
  /^(openid|profile|email|offline_access|accounting\.(invoices|settings|contacts|attachments)(\.read)?)$/;

function refusal(world: World, query: Query): string | undefined {
  if (query.client_id !== CLIENT.clientId) return 'unauthorized_client';
  if (!world.redirectUris.includes(query.redirect_uri ?? '')) return 'Invalid redirect_uri';
  if (query.response_type !== 'code' || !query.state) return 'invalid_request';
  // Xero's reference has PKCE only for apps with no secret.
  if (query.code_challenge) return 'invalid_request';
  const scopes = (query.scope ?? '').split(' ');
  return scopes.every((scope) => GRANULAR_SCOPE.test(scope)) ? undefined : 'invalid_scope';
}

function allow(world: World, query: Query, tenantIds: string[]): Code {
  const authEventId = randomUUID();
  for (const organisation of world.organisations) {
    const known = world.connections.some((each) => each.organisation === organisation);
    if (!known && tenantIds.includes(organisation.tenantId)) {
      world.connections.push({ id: randomUUID(), authEventId, organisation });
    }
  }
  return {
    authEventId,
    scopes: (query.scope ?? '').split(' '),
    expiresAtMs: world.now() + CODE_LASTS_MS,
    redirectUri: query.redirect_uri ?? '',
  };
}

/** The page where the Xero user allows access. It leaves each code that it issues in `codes`. */
export function serveConsent(app: FastifyInstance, world: World, codes: Map<string, Code>): void {
  app.route<{ Querystring: Query; Body: URLSearchParams }>({
    method: ['GET', 'POST'],
    url: PATH,
    handler: ({ method, query, body }, reply) => {
      const error = refusal(world, query);
      if (error) return reply.code(400).send({ error });
      if (method !== 'POST') return reply.type('text/html; charset=utf-8').send(consentPage(world));

      const back = new URL(query.redirect_uri ?? '');
      back.searchParams.set('state', query.state ?? '');
      if (body.get('decision') === 'allow') {
        const code = randomUUID();
        codes.set(code, allow(world, query, body.getAll('tenantId')));
        back.searchParams.set('code', code);
      } else {
        back.searchParams.set('error', 'access_denied');
      }
      return reply.redirect(back.href, 303);
    },
  });
}
