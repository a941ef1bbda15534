import { ApiError } from '@stockbook/protocol/api-error';
import { RATES, type Rates } from '@stockbook/protocol/limits';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { ServerParts } from '../parts';
import { keyedHash } from './keys';

type RateParts = Pick<ServerParts, 'db' | 'secret' | 'clock' | 'rates'>;

/** Counts one use in a single statement, so the count is right however many processes race. */
export async function spend(parts: RateParts, rate: keyof Rates, who: string): Promise<void> {
  const { most, minutes } = parts.rates?.[rate] ?? RATES[rate];
  const now = new Date(parts.clock());
  const windowEnd = new Date(now.getTime() + minutes * 60_000);
  const lapsed = sql`rate_limits.expires_at <= ${now}`;
  const { uses, expires_at } = await parts.db
    .insertInto('rate_limits')
    .values({ key: keyedHash(parts.secret, rate, who), uses: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        uses: sql`CASE WHEN ${lapsed} THEN 1 ELSE rate_limits.uses + 1 END`,
        expires_at: sql`CASE WHEN ${lapsed} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning(['uses', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (uses <= most) return;

  await refund(parts, rate, who);
  const retryAfterSeconds = Math.ceil((expires_at.getTime() - now.getTime()) / 1000);
  const message = `Too many tries. Try again in ${waitInWords(retryAfterSeconds)}.`;
  throw new ApiError('rateLimited', message, { retryAfterSeconds });
}

/** A guess is counted before it is checked, and given back if it was right. */
export async function refund(parts: RateParts, rate: keyof Rates, who: string): Promise<void> {
  await parts.db
    .updateTable('rate_limits')
    .set({ uses: sql`greatest(uses - 1, 0)` })
    .where('key', '=', keyedHash(parts.secret, rate, who))
    .execute();
}

/** Counts one use for `work`, unless it fails. */
export async function spendOn(
  parts: RateParts,
  rate: keyof Rates,
  who: string,
  work: () => Promise<void>,
): Promise<void> {
  await spend(parts, rate, who);
  await work().catch(async (error: unknown) => {
    await refund(parts, rate, who);
    throw error;
  });
}

/** One IPv6 customer holds a whole /64, so that is what counts as an address. */
export function addressOf({ ip }: FastifyRequest): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

function waitInWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
}
