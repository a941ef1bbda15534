import { randomInt } from 'node:crypto';
import { refuse } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Confirmation } from '@stockbook/protocol/auth';
import { LIMITS } from '@stockbook/protocol/limits';
import { sql } from 'kysely';
import type { Mail } from '../mail/mailer';
import type { ServerParts } from '../parts';
import { keyedHash } from '../access/keys';
import { refund, spend, spendOn } from '../access/rate-limit';

type Purpose = 'signIn' | Confirmation;

const WHAT_IT_DOES: Record<Purpose, string> = {
  signIn: 'sign in to Stock Book',
  password: 'set your Stock Book password',
  deletion: 'delete your Stock Book account and all its farms',
};

function codeMail(to: string, purpose: Purpose, code: string): Mail {
  return {
    to,
    subject: `${code} is your code to ${WHAT_IT_DOES[purpose]}`,
    text: [
      `Enter this code to ${WHAT_IT_DOES[purpose]}:`,
      code,
      `It works once, in the next ${LIMITS.codeMinutes} minutes. Do not give it to anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

const hashOf = (parts: ServerParts, email: string, purpose: Purpose, code: string): string =>
  keyedHash(parts.secret, `${purpose} code`, `${email} ${code}`);

async function sendNewCode(parts: ServerParts, email: string, purpose: Purpose): Promise<void> {
  const { db, clock, mailer } = parts;
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const stored = { email, code_hash: hashOf(parts, email, purpose, code) };
  const expires_at = new Date(clock() + LIMITS.codeMinutes * 60_000);
  await db
    .insertInto('sign_in_codes')
    .values({ ...stored, expires_at })
    .execute();
  await mailer.send(codeMail(email, purpose, code)).catch(async (cause: unknown) => {
    // No limit counts it, so it must not stay to be guessed at.
    await db
      .deleteFrom('sign_in_codes')
      .where((where) => where.and(stored))
      .execute();
    const message = 'The email could not be sent. Check the address and try again.';
    throw new ApiError('unavailable', message, { cause });
  });
}

/** Earlier codes stay good for their own time, since mail is slow where signal is poor. */
export function emailCode(parts: ServerParts, email: string, purpose: Purpose): Promise<void> {
  return spendOn(parts, 'codesPerEmail', email, () => sendNewCode(parts, email, purpose));
}

function refuseCode(): never {
  refuse('code', 'That code is wrong or out of date. Check it, or send a new one.');
}

/** Refuses unless the code is right. A wrong guess counts against every live code. */
export async function checkCode(
  parts: ServerParts,
  email: string,
  purpose: Purpose,
  code: string,
): Promise<void> {
  await spend(parts, 'wrongCodesPerEmail', email);
  const codes = parts.db.updateTable('sign_in_codes').where('email', '=', email);
  const live = await codes
    .set({ attempts: sql`attempts + 1` })
    .where('attempts', '<', LIMITS.codeAttempts)
    .where('expires_at', '>', new Date(parts.clock()))
    .returning('code_hash')
    .execute();
  const hash = hashOf(parts, email, purpose, code);
  if (!live.some(({ code_hash }) => code_hash === hash)) refuseCode();
  await codes
    .set({ attempts: sql`attempts - 1` })
    .where('code_hash', '=', hash)
    .execute();
  await refund(parts, 'wrongCodesPerEmail', email);
}

/** Checks the code and uses it up. Of two requests that race with it, only one does. */
export async function redeemCode(
  parts: ServerParts,
  email: string,
  purpose: Purpose,
  code: string,
): Promise<void> {
  await checkCode(parts, email, purpose, code);
  const codes = parts.db.deleteFrom('sign_in_codes').where('email', '=', email);
  const spent = await codes.returning('code_hash').execute();
  const hash = hashOf(parts, email, purpose, code);
  if (!spent.some(({ code_hash }) => code_hash === hash)) refuseCode();
}
