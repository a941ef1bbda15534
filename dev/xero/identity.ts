import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { UnsecuredJWT } from 'jose';
import { type Code, serveConsent } from './consent';
import { steadyId } from './organisation';
import { CLIENT, DAY_MS, type Grant, liveGrant, MINUTE_MS, type World } from './world';

const ACCESS_LASTS_MS = 30 * MINUTE_MS;
const REFRESH_LASTS_MS = 60 * DAY_MS;
const USED_REFRESH_LASTS_MS = 30 * MINUTE_MS;

function issueTokens(world: World, { scopes, authEventId }: Grant): object {
  const lasting = (ms: number): Grant => ({ scopes, authEventId, expiresAtMs: world.now() + ms });
  const claims = { xero_userid: steadyId('user'), authentication_event_id: authEventId };
  const accessToken = new UnsecuredJWT(claims).setJti(randomUUID()).encode();
  world.accessTokens.set(accessToken, lasting(ACCESS_LASTS_MS));
  const refreshToken = scopes.includes('offline_access') ? randomUUID() : undefined;
  if (refreshToken) world.refreshTokens.set(refreshToken, lasting(REFRESH_LASTS_MS));
  return {
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_in: ACCESS_LASTS_MS / 1000,
    token_type: 'Bearer',
  };
}

function spendCode(
  world: World,
  codes: Map<string, Code>,
  form: URLSearchParams,
): Grant | undefined {
  const name = form.get('code') ?? '';
  const code = codes.get(name);
  codes.delete(name);
  const matches = code?.redirectUri === form.get('redirect_uri') && !form.has('code_verifier');
  return matches && code.expiresAtMs > world.now() ? code : undefined;
}

function spendRefreshToken(world: World, form: URLSearchParams): Grant | undefined {
  const grant = liveGrant(world, world.refreshTokens, form.get('refresh_token') ?? '');
  if (grant) grant.expiresAtMs = Math.min(grant.expiresAtMs, world.now() + USED_REFRESH_LASTS_MS);
  return grant;
}

async function requireClient({ headers }: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (headers.authorization === `Basic ${btoa(`${CLIENT.clientId}:${CLIENT.clientSecret}`)}`)
    return;
  await reply.code(400).send({ error: 'invalid_client' });
}

function serveConnections(app: FastifyInstance, world: World): void {
  const preHandler = async ({ headers }: FastifyRequest, reply: FastifyReply): Promise<void> => {
    if (!liveGrant(world, world.accessTokens, headers.authorization)) await reply.code(401).send();
  };
  app.get('/connections', { preHandler }, () =>
    world.connections.map(({ id, authEventId, organisation }) => ({
      id,
      authEventId,
      tenantId: organisation.tenantId,
      tenantName: organisation.name,
      tenantType: 'ORGANISATION',
    })),
  );
  app.delete<{ Params: { id: string } }>('/connections/:id', { preHandler }, (request, reply) => {
    const others = world.connections.filter(({ id }) => id !== request.params.id);
    const found = others.length < world.connections.length;
    world.connections = others;
    return reply.code(found ? 204 : 404).send();
  });
}

export function serveIdentity(app: FastifyInstance, world: World): void {
  const codes = new Map<string, Code>();
  serveConsent(app, world, codes);
  serveConnections(app, world);

  const asClient = { preHandler: requireClient };
  app.post<{ Body: URLSearchParams }>('/connect/token', asClient, ({ body }, reply) => {
    const kind = body.get('grant_type');
    let grant: Grant | undefined;
    if (kind === 'authorization_code') grant = spendCode(world, codes, body);
    if (kind === 'refresh_token') grant = spendRefreshToken(world, body);
    return grant ? issueTokens(world, grant) : reply.code(400).send({ error: 'invalid_grant' });
  });
  app.post<{ Body: URLSearchParams }>('/connect/revocation', asClient, ({ body }) => {
    if (liveGrant(world, world.refreshTokens, body.get('token') ?? '')) {
      world.connections = [];
      world.refreshTokens.clear();
    }
    return '';
  });
}
