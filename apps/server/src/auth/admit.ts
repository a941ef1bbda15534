import { id } from '@stockbook/domain/model/fields';
import type { Route } from '@stockbook/protocol/route';
import type { FastifyRequest } from 'fastify';
import { requireSubscription } from '../access/subscription';
import { farmDeleted } from '../farms/deleted-farms';
import { farmNotFound } from '../farms/read-rows';
import type { Admitted, Caller } from '../http/serve';
import type { ServerParts } from '../parts';
import { readSessionCookie, requireSameOrigin } from './cookie';
import { findCaller, notSignedIn } from './sessions';

/** The one gate of every route: who is calling, whose farm it is, and whether they subscribe. */
export async function admit(
  parts: ServerParts,
  route: Route,
  request: FastifyRequest,
): Promise<Admitted> {
  if (route.access === 'public') return {};
  const caller = await authenticate(parts, request);
  const farmId =
    route.access === 'farm' ? await ownFarmId(parts, route, request, caller) : undefined;
  if (route.needsSubscription) await requireSubscription(parts, caller.userId);
  return { ...caller, farmId };
}

function authenticate(parts: ServerParts, request: FastifyRequest): Promise<Caller> {
  const { authorization } = request.headers;
  if (authorization) return findCaller(parts, 'access', authorization.replace(/^Bearer /i, ''));
  const cookie = readSessionCookie(request, parts.publicUrl);
  if (!cookie) throw notSignedIn();
  requireSameOrigin(request, parts.publicUrl);
  return findCaller(parts, 'cookie', cookie);
}

async function ownFarmId(
  { db }: ServerParts,
  route: Route,
  request: FastifyRequest,
  { userId }: Caller,
): Promise<string> {
  const holder = route.path.includes(':farmId') ? request.params : request.query;
  const { farmId } = holder as { farmId?: unknown };
  if (!id.allows(farmId)) throw farmNotFound();

  const farms = db.selectFrom('farms').select(['owner_id', 'deleted_at']);
  const farm = await farms.where('id', '=', farmId).executeTakeFirst();
  if (!farm && route.farmMayBeNew) return farmId;
  if (!farm || (farm.owner_id ?? userId) !== userId) throw farmNotFound();
  if (farm.deleted_at !== null) throw farmDeleted();
  return farmId;
}
