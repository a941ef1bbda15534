import { DAY_MS } from '@stockbook/domain/values/day';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Tokens } from '@stockbook/protocol/auth';
import { LIMITS } from '@stockbook/protocol/limits';
import type { Caller } from '../http/serve';
import type { ServerParts } from '../parts';
import { readToken, signToken } from './tokens';

type SessionParts = Pick<ServerParts, 'db' | 'secret' | 'clock'>;

export function notSignedIn(): ApiError {
  return new ApiError('unauthorized', 'Your sign-in has ended. Sign in again.');
}

async function insertSession(
  parts: SessionParts,
  userId: string,
  days: number,
  startedFrom?: string,
): Promise<string> {
  const { id } = await parts.db
    .insertInto('sessions')
    .values({
      user_id: userId,
      started_from: startedFrom,
      expires_at: new Date(parts.clock() + days * DAY_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function issueTokens(parts: SessionParts, sid: string, gen: number): Promise<Tokens> {
  return {
    accessToken: await signToken(parts, 'access', { sid }),
    refreshToken: await signToken(parts, 'refresh', { sid, gen }),
  };
}

export async function startPhoneSession(
  parts: SessionParts,
  userId: string,
  startedFrom?: string,
): Promise<Tokens> {
  return issueTokens(
    parts,
    await insertSession(parts, userId, LIMITS.idlePhoneDays, startedFrom),
    0,
  );
}

/** Gives the cookie's value. It never rotates, so any number of tabs can share it. */
export async function startWebsiteSession(parts: SessionParts, userId: string): Promise<string> {
  const sid = await insertSession(parts, userId, LIMITS.websiteSessionDays);
  return signToken(parts, 'cookie', { sid });
}

/**
 * A refresh token is good until its successor is used, so a lost reply signs nobody out, and nor
 * does a database put back from a dump. Use after that means a copy is about, and ends the session.
 */
export async function rotateTokens(parts: SessionParts, refreshToken: string): Promise<Tokens> {
  const claims = await readToken(parts, 'refresh', refreshToken);
  if (claims?.gen === undefined) throw notSignedIn();
  const now = parts.clock();
  const rotated = await parts.db
    .updateTable('sessions')
    .set({ generation: claims.gen, expires_at: new Date(now + LIMITS.idlePhoneDays * DAY_MS) })
    .where('id', '=', claims.sid)
    .where('generation', '<=', claims.gen)
    .where('expires_at', '>', new Date(now))
    .returning('id')
    .executeTakeFirst();
  if (rotated) return issueTokens(parts, claims.sid, claims.gen + 1);
  await parts.db.deleteFrom('sessions').where('id', '=', claims.sid).execute();
  throw notSignedIn();
}

/** Reads the session's row each time, so that signing out takes effect at once. */
export async function findCaller(
  parts: SessionParts,
  kind: 'access' | 'cookie',
  token: string,
): Promise<Caller> {
  const claims = await readToken(parts, kind, token);
  if (!claims) throw notSignedIn();
  return parts.db
    .selectFrom('sessions')
    .select(['user_id as userId', 'id as sessionId'])
    .where('id', '=', claims.sid)
    .where('expires_at', '>', new Date(parts.clock()))
    .executeTakeFirstOrThrow(() => notSignedIn());
}
