import { id } from '@stockbook/domain/model/fields';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Route } from '@stockbook/protocol/route';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { readSessionCookie, requireSameOrigin } from '../auth/cookie';
import { type Caller, findCaller, notSignedIn } from '../auth/sessions';
import { requireSubscription } from '../billing/gate';
import type { ServerParts } from '../parts';

export type Admitted = Partial<Caller & { farmId: string }>;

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
  const notFound = (): ApiError => new ApiError('notFound', 'This farm is not on the server.');
  const holder = route.path.includes(':farmId') ? request.params : request.query;
  const { farmId } = holder as { farmId?: unknown };
  if (!id.allows(farmId)) throw notFound();

  const { rows } = await sql<{ owner_id: string; deleted: boolean }>`
    SELECT owner_id, deleted_at IS NOT NULL AS deleted FROM farms WHERE id = ${farmId}
  `.execute(db);
  const [farm] = rows;
  if (!farm && route.farmMayBeNew) return farmId;
  if (farm?.owner_id !== userId) throw notFound();
  if (farm.deleted) throw new ApiError('farmDeleted', 'This farm has been deleted.');
  return farmId;
}
