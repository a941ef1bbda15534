import { LIMITS } from '@stockbook/protocol/limits';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerParts } from '../parts';
import { deriveKey } from '../access/keys';

export type TokenKind = 'access' | 'refresh' | 'cookie';

export interface Claims {
  /** The session's id. */
  sid: string;
  /** A refresh token's number in its session. */
  gen?: number;
}

type TokenParts = Pick<ServerParts, 'secret' | 'clock'>;

/** Only access tokens carry an expiry. The other kinds last as long as their session's row. */
export function signToken(parts: TokenParts, kind: TokenKind, claims: Claims): Promise<string> {
  const now = parts.clock();
  const token = new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(now));
  if (kind === 'access')
    token.setExpirationTime(new Date(now + LIMITS.accessTokenMinutes * 60_000));
  return token.sign(deriveKey(parts.secret, `${kind} token`));
}

/** Undefined when the token is forged, out of date or of another kind. */
export async function readToken(
  parts: TokenParts,
  kind: TokenKind,
  token: string,
): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify<Claims>(token, deriveKey(parts.secret, `${kind} token`), {
      algorithms: ['HS256'],
      currentDate: new Date(parts.clock()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
