import { randomUUID } from 'node:crypto';
import * as auth from '@stockbook/protocol/auth';
import { createClient } from '@stockbook/protocol/client';
import { LIMITS, RATES } from '@stockbook/protocol/limits';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createAccount, startTestServer } from '../../../../test/support/test-server';
import { createServer } from '../create-server';
import { sweepExpired } from './sweep';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
let now = Date.now();
let server;
let email;

beforeAll(async () => void (server = await startTestServer({ clock: () => now })));
afterAll(() => server.close());
beforeEach(() => {
  now += DAY;
  email = `${randomUUID()}@example.com`;
});

const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  );
const signIn = (proof) => server.anonymous.call(auth.signIn, { body: { email, ...proof } });
const refresh = ({ refreshToken }) =>
  server.anonymous.call(auth.refreshTokens, { body: { refreshToken } });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const profileWith = (token) =>
  createClient({ serverUrl: server.url, fetch, tokens: { token: () => token } }).call(
    auth.getProfile,
    {},
  );

async function newCode() {
  await server.anonymous.call(auth.sendCode, { body: { email } });
  return server.mailer.lastCode(email);
}

async function setPassword({ client }, password) {
  await client.call(auth.sendConfirmationCode, { body: { purpose: 'password' } });
  return client.call(auth.setPassword, { body: { code: server.mailer.lastCode(email), password } });
}

describe('an emailed code', () => {
  test('makes the account, is stored hashed, and works once even in a race', async () => {
    const code = await newCode();
    const stored = await server.db.selectFrom('sign_in_codes').select('code_hash').execute();
    expect(JSON.stringify(stored)).not.toContain(code);

    const results = await Promise.all([1, 2, 3].map(() => outcome(signIn({ code }))));
    expect(results.sort()).toEqual(['invalid', 'invalid', 'ok']);
  });

  test('takes an email and a code as people type them', async () => {
    const code = (await newCode()).replace(/^.../, ' $& ');
    const { profile } = await signIn({ email: ` ${email.toUpperCase()} `, code });
    expect(profile).toEqual({
      email,
      hasPassword: false,
      subscription: { status: 'none', billing: true },
    });
  });

  test.each(['', 'jo', 'jo@farm', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b'])(
    'is not sent to %j',
    async (email) => {
      await expect(server.anonymous.call(auth.sendCode, { body: { email } })).rejects.toMatchObject(
        {
          problems: [
            { field: 'email', message: 'Enter your email address, like name@example.com.' },
          ],
        },
      );
    },
  );

  test('lasts ten minutes, even after a newer one was sent', async () => {
    const slow = await newCode();
    now += 10 * MINUTE - 1;
    await newCode();
    expect(await outcome(signIn({ code: slow }))).toBe('ok');

    const late = await newCode();
    now += 10 * MINUTE;
    expect(await outcome(signIn({ code: late }))).toBe('invalid');
  });

  test.each([
    [LIMITS.codeAttempts - 1, 'ok'],
    [LIMITS.codeAttempts, 'invalid'],
  ])('after %i wrong guesses at once is %s', async (length, expected) => {
    const code = await newCode();
    await Promise.all(Array.from({ length }, () => outcome(signIn({ code: otherThan(code) }))));
    expect(await outcome(signIn({ code }))).toBe(expected);
  });

  test('cannot be guessed at for ever by asking for new ones', async () => {
    for (let guess = 0; guess < RATES.wrongCodesPerEmail.most; guess++) {
      now += 15 * MINUTE;
      expect(await outcome(signIn({ code: otherThan(await newCode()) }))).toBe('invalid');
    }
    await expect(signIn({ code: await newCode() })).rejects.toThrow('Try again in 8 hours.');
  });
});

describe('a password', () => {
  test('needs a code that was sent for that purpose', async () => {
    const account = await createAccount(server, { email });
    const body = { code: await newCode(), password: 'shearing in the rain' };
    expect(await outcome(account.client.call(auth.setPassword, { body }))).toBe('invalid');
    await expect(setPassword(account, 'short')).rejects.toThrow('Use 10 or more characters.');

    expect(await setPassword(account, 'kōwhai in flower')).toMatchObject({ hasPassword: true });
    expect(await outcome(signIn({ password: 'kōwhai in flower'.normalize('NFD') }))).toBe('ok');
  });

  test('signs out the other phones when it is reset, but not when first set', async () => {
    const [phone, other] = [
      await createAccount(server, { email }),
      await createAccount(server, { email }),
    ];
    await setPassword(phone, 'the first password');
    expect(await outcome(profileWith(other.accessToken))).toBe('ok');

    await setPassword(phone, 'the second password');
    expect(await outcome(profileWith(other.accessToken))).toBe('unauthorized');
    expect(await outcome(profileWith(phone.accessToken))).toBe('ok');
    expect(await outcome(signIn({ password: 'the first password' }))).toBe('invalid');
  });

  test('is refused in the same words whether or not the email has an account', async () => {
    const refusal = () =>
      signIn({ password: 'a wrong guess' }).catch((error) => [error.message, { ...error }]);
    const withNoAccount = await refusal();
    const account = await createAccount(server, { email });
    expect(await refusal()).toEqual(withNoAccount);
    await setPassword(account, 'the right password');
    expect(await refusal()).toEqual(withNoAccount);
  });

  test('that is guessed at locks, and leaves the emailed code open', async () => {
    await setPassword(await createAccount(server, { email }), 'the right password');
    const length = RATES.wrongPasswordsPerEmail.most;
    await Promise.all(Array.from({ length }, () => outcome(signIn({ password: 'guess' }))));
    expect(await outcome(signIn({ password: 'the right password' }))).toBe('rateLimited');
    expect(await outcome(signIn({ code: await newCode() }))).toBe('ok');
  });

  test('that is forgotten is replaced while signing in, with a code for that purpose', async () => {
    const resetTo = async (newPassword) => {
      await server.anonymous.call(auth.sendCode, { body: { email, purpose: 'password' } });
      return signIn({ code: server.mailer.lastCode(email), newPassword });
    };
    const { tokens } = await resetTo('the old password');
    const newPassword = 'the new password';
    expect(await outcome(signIn({ code: await newCode(), newPassword }))).toBe('invalid');
    expect(await outcome(signIn({ password: 'the old password', newPassword }))).toBe('invalid');

    expect((await resetTo(newPassword)).profile.hasPassword).toBe(true);
    expect(await outcome(profileWith(tokens.accessToken))).toBe('unauthorized');
    expect(await outcome(signIn({ password: 'the old password' }))).toBe('invalid');
    expect(await outcome(signIn({ password: newPassword }))).toBe('ok');
  });
});

describe('rate limits', () => {
  async function secondServer(parts = {}) {
    const { app } = await createServer({ ...server.parts, ...parts });
    onTestFinished(() => app.close());
    return (email, request = {}) =>
      app.inject({ method: 'POST', url: '/auth/code', body: { email }, ...request });
  }

  test('hold across servers, and lift when their time is up', async () => {
    const askOther = await secondServer();
    for (let sent = 0; sent < RATES.codesPerEmail.most; sent++) await newCode();
    const refused = await askOther(email);
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
    now += 15 * MINUTE;
    expect((await askOther(email)).statusCode).toBe(204);
  });

  test('do not count codes that could not be sent', async () => {
    const mailer = { send: () => Promise.reject(new Error('Mail is down.')) };
    const rates = { codesPerAddress: { most: 2, minutes: 15 } };
    const askInVain = await secondServer({ mailer, rates, log: pino({ level: 'silent' }) });
    for (let tries = 0; tries < 8; tries++) expect((await askInVain(email)).statusCode).toBe(503);
    await Promise.all(Array.from({ length: 20 }, () => askInVain(email)));

    const codes = server.db.selectFrom('sign_in_codes').selectAll().where('email', '=', email);
    expect(await codes.execute()).toEqual([]);
    expect((await (await secondServer({ rates }))(email)).statusCode).toBe(204);
  });

  test('go by the address that the trusted proxy saw, with an IPv6 /64 as one', async () => {
    const ask = await secondServer({
      trustedProxies: 1,
      rates: { codesPerAddress: { most: 1, minutes: 1 } },
    });
    const statuses = [];
    for (const chain of [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.9, 192.0.2.1',
      '2001:db8::1',
      '2001:db8::2',
    ]) {
      statuses.push((await ask(email, { headers: { 'x-forwarded-for': chain } })).statusCode);
    }
    expect(statuses).toEqual([204, 204, 429, 204, 429]);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and neither kind passes for the other', async () => {
    const { accessToken, refreshToken } = await createAccount(server);
    expect(await outcome(profileWith(refreshToken))).toBe('unauthorized');
    expect(await outcome(refresh({ refreshToken: accessToken }))).toBe('unauthorized');
    expect(await outcome(profileWith(accessToken.replace(/[^.]+$/, '')))).toBe('unauthorized');
    expect(await outcome(profileWith(accessToken))).toBe('ok');
    now += 15 * MINUTE;
    expect(await outcome(profileWith(accessToken))).toBe('unauthorized');
  });

  test('a refresh token outlives a lost reply, and its reuse ends the session', async () => {
    const first = await createAccount(server);
    await refresh(first);
    now += 30 * DAY;
    const third = await refresh(await refresh(first));
    expect(await outcome(profileWith(third.accessToken))).toBe('ok');

    expect(await outcome(refresh(first))).toBe('unauthorized');
    expect(await outcome(refresh(third))).toBe('unauthorized');
  });

  test('a database put back from a dump signs nobody out', async () => {
    const account = await createAccount(server);
    const latest = await refresh(await refresh(await refresh(account)));
    await server.db.updateTable('sessions').set({ generation: 0 }).execute();
    expect(await outcome(refresh(latest))).toBe('ok');
  });

  test('signing out ends one session or all of them, at once', async () => {
    const phones = [];
    for (const each of [email, email, email, undefined])
      phones.push(await createAccount(server, { email: each }));
    const states = () =>
      Promise.all(phones.map((phone) => outcome(profileWith(phone.accessToken))));
    await phones[0].client.call(auth.signOut, { body: { everywhere: false } });
    expect(await states()).toEqual(['unauthorized', 'ok', 'ok', 'ok']);
    await phones[1].client.call(auth.signOut, { body: { everywhere: true } });
    expect(await states()).toEqual(['unauthorized', 'unauthorized', 'unauthorized', 'ok']);
  });

  test('a session ends after an idle year, and is swept away', async () => {
    const account = await createAccount(server);
    now += 366 * DAY;
    expect(await outcome(refresh(account))).toBe('unauthorized');
    await sweepExpired(server.parts);
    expect(await server.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });
});

describe("the website's cookie", () => {
  const ORIGIN = 'https://stock.example.com';

  async function signedInBrowser() {
    const { app } = await createServer({ ...server.parts, publicUrl: ORIGIN });
    onTestFinished(() => app.close());
    const body = { email, code: await newCode() };
    const reply = await app.inject({ method: 'POST', url: auth.signInToWebsite.path, body });
    const [{ name, value }] = reply.cookies;
    const send = ({ method, path }, headers, body) =>
      app.inject({ method, url: path, cookies: { [name]: value }, headers, body });
    return { reply, send };
  }

  test('is out of reach of scripts, outlasts an access token, and ends at sign-out', async () => {
    const { reply, send } = await signedInBrowser();
    expect(reply.cookies).toMatchObject([
      { name: '__Host-session', httpOnly: true, secure: true, sameSite: 'Strict' },
    ]);
    expect(Object.keys(reply.json())).toEqual(['email', 'hasPassword', 'subscription']);

    now += DAY;
    expect((await send(auth.getProfile, { 'sec-fetch-site': 'same-origin' })).json().email).toBe(
      email,
    );
    const signedOut = await send(auth.signOut, { origin: ORIGIN }, { everywhere: false });
    expect(signedOut.cookies).toMatchObject([{ value: '' }]);
    expect((await send(auth.getProfile)).statusCode).toBe(401);
  });

  test('signs the app in until sign-out, which leaves the browser’s storage alone', async () => {
    const { send } = await signedInBrowser();
    const neighbour = { 'sec-fetch-site': 'same-site', origin: 'https://blog.example.com' };
    expect((await send(auth.signInFromWebsite, neighbour)).statusCode).toBe(403);
    const hosted = { 'sec-fetch-site': 'same-site', origin: 'http://localhost:8081' };
    expect((await send(auth.signInFromWebsite, hosted)).headers).toMatchObject({
      'access-control-allow-origin': hosted.origin,
      'access-control-allow-credentials': 'true',
    });
    const { tokens } = (await send(auth.signInFromWebsite, { origin: ORIGIN })).json();
    const phone = await signIn({ code: await newCode() });
    expect((await profileWith(tokens.accessToken)).email).toBe(email);

    const signedOut = await send(auth.signOut, { origin: ORIGIN }, { everywhere: false });
    expect(signedOut.headers['clear-site-data']).toBe('"cache"');
    expect(await outcome(refresh(tokens))).toBe('unauthorized');
    expect(await outcome(refresh(phone.tokens))).toBe('ok');
    expect((await send(auth.signInFromWebsite, { origin: ORIGIN })).statusCode).toBe(401);
  });

  test.each([
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://blog.example.com' },
  ])('is refused from another site: %j', async (headers) => {
    const { send } = await signedInBrowser();
    expect((await send(auth.signOut, headers, { everywhere: true })).statusCode).toBe(403);
    expect(
      (await send(auth.signInToWebsite, headers, { email, code: await newCode() })).statusCode,
    ).toBe(403);
    expect((await send(auth.getProfile)).statusCode).toBe(200);
  });
});
