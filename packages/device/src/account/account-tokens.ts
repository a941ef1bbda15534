import { ApiError, hasCode } from '@stockbook/protocol/api-error';
import { refreshTokens, type Tokens } from '@stockbook/protocol/auth';
import type { Client, TokenSource } from '@stockbook/protocol/client';
import type { StoredSession } from './stored-session';

/** Gives tokens only while this account is the one signed in, and never another account's. */
export function accountTokens(
  stored: StoredSession,
  anonymous: Client,
  accountId: string,
): TokenSource {
  let refreshing: Promise<void> | undefined;

  function held(): Tokens {
    const current = stored.current();
    if (current?.accountId === accountId && current.tokens) return current.tokens;
    throw new ApiError(
      'unauthorized',
      'Sign in again first. Your records are safe on this device.',
    );
  }

  async function refresh({ refreshToken }: Tokens): Promise<void> {
    const tokens = await anonymous
      .call(refreshTokens, { body: { refreshToken } })
      .catch((error: unknown) => {
        // Only the server's own refusal ends a sign-in. Lost signal does not.
        if (hasCode(error, 'unauthorized')) return undefined;
        throw error;
      });
    await stored.change((current) =>
      current?.tokens?.refreshToken === refreshToken ? { ...current, tokens } : current,
    );
  }

  return {
    token: () => held().accessToken,
    async renew(refused) {
      if (held().accessToken === refused) {
        await (refreshing ??= refresh(held()).finally(() => (refreshing = undefined)));
      }
      return held().accessToken;
    },
  };
}
