import { refuse } from '@stockbook/domain/values/refusal';
import * as auth from '@stockbook/protocol/auth';
import type { FastifyRequest } from 'fastify';
import type { FeatureParts } from '../feature';
import { isAppOrigin } from '../access/app-origin';
import { emailCode, redeemCode } from './codes';
import {
  clearSessionCookie,
  readSessionCookie,
  requireSameOrigin,
  setSessionCookie,
} from './cookie';
import { eraseAccount } from './delete-account';
import { checkPassword, storePassword } from './passwords';
import { addressOf, spend, spendOn } from '../access/rate-limit';
import { findCaller, rotateTokens, startPhoneSession, startWebsiteSession } from './sessions';
import { scheduleSweeps } from './sweep';
import { findOrCreateUser, readProfile } from './users';

export function serveAuth(parts: FeatureParts): void {
  serveSigningIn(parts);
  serveAccount(parts);
  scheduleSweeps(parts);
}

function serveSigningIn(parts: FeatureParts): void {
  const { serve, publicUrl } = parts;

  serve(auth.sendCode, async ({ body, request }) => {
    const address = addressOf(request);
    await spend(parts, 'codeRequestsPerAddress', address);
    await spendOn(parts, 'codesPerAddress', address, () =>
      emailCode(parts, body.email, body.purpose ?? 'signIn'),
    );
  });

  serve(auth.signIn, async ({ body, request }) => {
    const userId = await provenUser(parts, request, body);
    const tokens = await startPhoneSession(parts, userId);
    return { profile: await readProfile(parts, userId), tokens };
  });

  serve(auth.signInToWebsite, async ({ body, request, reply }) => {
    requireSameOrigin(request, publicUrl);
    const userId = await provenUser(parts, request, body);
    setSessionCookie(reply, publicUrl, await startWebsiteSession(parts, userId));
    return readProfile(parts, userId);
  });

  serve(auth.signInFromWebsite, async ({ request, reply }) => {
    if (!isAppOrigin(parts, request.headers.origin ?? '')) requireSameOrigin(request, publicUrl);
    reply.header('access-control-allow-credentials', 'true');
    const caller = await findCaller(parts, 'cookie', readSessionCookie(request, publicUrl) ?? '');
    const tokens = await startPhoneSession(parts, caller.userId, caller.sessionId);
    return { profile: await readProfile(parts, caller.userId), tokens };
  });

  serve(auth.refreshTokens, ({ body }) => rotateTokens(parts, body.refreshToken));
}

function serveAccount(parts: FeatureParts): void {
  const { serve, db, publicUrl } = parts;
  const emailOf = async (userId: string): Promise<string> =>
    (await readProfile(parts, userId)).email;

  serve(auth.getProfile, ({ userId }) => readProfile(parts, userId));

  serve(auth.signOut, async ({ userId, sessionId, body, reply }) => {
    const sessions = db.deleteFrom('sessions').where('user_id', '=', userId);
    const here = sessions.where((row) => row.or({ id: sessionId, started_from: sessionId }));
    await (body.everywhere ? sessions : here).execute();
    clearSessionCookie(reply, publicUrl);
  });

  serve(auth.sendConfirmationCode, async ({ userId, body }) =>
    emailCode(parts, await emailOf(userId), body.purpose),
  );

  serve(auth.setPassword, async ({ userId, sessionId, body }) => {
    await redeemCode(parts, await emailOf(userId), 'password', body.code);
    await storePassword(parts, { userId, sessionId }, body.password);
    return readProfile(parts, userId);
  });

  serve(auth.deleteAccount, async ({ userId, body, reply }) => {
    await eraseAccount(parts, { userId, email: await emailOf(userId), code: body.code });
    clearSessionCookie(reply, publicUrl);
  });
}

async function provenUser(
  parts: FeatureParts,
  request: FastifyRequest,
  { email, code, password, newPassword }: auth.Credentials,
): Promise<string> {
  await spend(parts, 'signInsPerAddress', addressOf(request));
  if (code) await redeemCode(parts, email, newPassword ? 'password' : 'signIn', code);
  else if (newPassword) refuse('code', 'A new password needs the emailed code.');
  else if (password) await checkPassword(parts, email, password);
  else refuse('code', 'Enter the emailed code or your password.');
  const { id: userId } = await findOrCreateUser(parts, email);
  if (newPassword) await storePassword(parts, { userId }, newPassword);
  return userId;
}
