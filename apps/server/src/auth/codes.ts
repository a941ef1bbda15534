import { randomInt } from 'node:crypto';
import { refuse } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import type { Confirmation } from '@stockbook/protocol/auth';
import { LIMITS } from '@stockbook/protocol/limits';
import { sql } from 'kysely';
import type { Mail } from '../mail/mailer';
import type { ServerParts } from '../parts';
import { keyedHash } from '../access/keys';
import { refund, spend } from '../access/rate-limit';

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

/** Earlier codes stay good for their own time, since mail is slow where signal is poor. */
export async function emailCode(
  parts: ServerParts,
  email: string,
  purpose: Purpose,
): Promise<void> {
  await spend(parts, 'codesPerEmail', email);
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  await parts.db
    .insertInto('sign_in_codes')
    .values({
      email,
      code_hash: hashOf(parts, email, purpose, code),
      expires_at: new Date(parts.clock() + LIMITS.codeMinutes * 60_000),
    })
    .execute();
  await parts.mailer.send(codeMail(email, purpose, code)).catch((cause: unknown) => {
    const message = 'The email could not be sent. Check the address and try again.';
    throw new ApiError('unavailable', message, { cause });
  });
}

/** Refuses unless the code is right, and uses it up. Each guess counts against every live code. */
export async function redeemCode(
  parts: ServerParts,
  email: string,
  purpose: Purpose,
  code: string,
): Promise<void> {
  await spend(parts, 'wrongCodesPerEmail', email);
  const hash = hashOf(parts, email, purpose, code);
  const matches = (row: { code_hash: string }): boolean => row.code_hash === hash;
  const live = await parts.db
    .updateTable('sign_in_codes')
    .set({ attempts: sql`attempts + 1` })
    .where('email', '=', email)
    .where('attempts', '<', LIMITS.codeAttempts)
    .where('expires_at', '>', new Date(parts.clock()))
    .returning('code_hash')
    .execute();
  // Of two requests that race with the right code, only one deletes it.
  const spent = live.some(matches)
    ? await parts.db
        .deleteFrom('sign_in_codes')
        .where('email', '=', email)
        .returning('code_hash')
        .execute()
    : [];
  if (!spent.some(matches)) {
    refuse('code', 'That code is wrong or out of date. Check it, or send a new one.');
  }
  await refund(parts, 'wrongCodesPerEmail', email);
}
