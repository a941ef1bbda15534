import { randomUUID } from 'node:crypto';
import { getProfile, sendCode } from '@stockbook/protocol/auth';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { memorySecrets } from '../../../../dev/node-device/memory-secrets';
import { startTestServer } from '../../../../test/support/test-server';
import { openSession, signIn, signOutEverywhere, signOutHere } from './session';

let now = Date.now();
let server;
beforeAll(async () => void (server = await startTestServer({ clock: () => now })));
afterAll(() => server.close());

const anHourPasses = () => (now += 3_600_000);
const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const isRefresh = (url) => url.endsWith('/auth/refresh');

async function signInAs(session, email = `${randomUUID()}@example.com`) {
  await session.anonymous.call(sendCode, { body: { email } });
  await signIn(session, { email, code: server.mailer.lastCode(email) });
  const id = session.stored.current().accountId;
  return { id, email, whoAmI: (input = {}) => session.apiFor(id).call(getProfile, input) };
}

async function newPhone() {
  const phone = { network: fetch, secrets: memorySecrets() };
  phone.start = () =>
    openSession({
      secrets: phone.secrets,
      serverUrl: server.url,
      fetch: (...request) => phone.network(...request),
    });
  const session = await phone.start();
  return { phone, session, ...(await signInAs(session)) };
}

test('calls that meet a 401 together share one refresh, and go through', async () => {
  const { phone, email, whoAmI } = await newPhone();
  const urls = [];
  phone.network = (url, init) => (urls.push(url), fetch(url, init));
  anHourPasses();
  expect(await Promise.all([whoAmI(), whoAmI(), whoAmI()])).toMatchObject([
    { email },
    { email },
    { email },
  ]);
  expect(urls.filter(isRefresh)).toHaveLength(1);
});

test('a lost reply, a failed keychain write and a restart sign nobody out', async () => {
  const { phone, id, email, whoAmI } = await newPhone();
  anHourPasses();
  phone.network = (url, init) =>
    isRefresh(url) ? fetch(url, init).then(noSignal) : fetch(url, init);
  await expect(whoAmI()).rejects.toMatchObject({ code: 'offline' });

  phone.network = fetch;
  const { set } = phone.secrets;
  phone.secrets.set = () => Promise.reject(new Error('The keychain is locked'));
  await expect(whoAmI()).rejects.toThrow('keychain');

  phone.secrets.set = set;
  expect(await (await phone.start()).apiFor(id).call(getProfile, {})).toMatchObject({ email });
});

test('a Wi-Fi sign-in page or a silent server does not end the sign-in', async () => {
  const { phone, session, whoAmI } = await newPhone();
  phone.network = async () => new Response('<h1>Saleyard Wi-Fi</h1>', { status: 401 });
  await expect(whoAmI()).rejects.toMatchObject({ code: 'unavailable' });
  phone.network = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  await expect(whoAmI({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  expect(session.stored.current().tokens).toBeDefined();
});

test('a phone that was signed out from elsewhere keeps its account open, across a restart', async () => {
  const { phone, id, email, whoAmI } = await newPhone();
  const other = (await newPhone()).session;
  await signInAs(other, email);
  await signOutEverywhere(other, id);
  expect(other.stored.current()).toBeUndefined();

  await expect(whoAmI()).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await phone.start()).stored.current()).toEqual({
    accountId: id,
    profile: expect.objectContaining({ email }),
  });
});

test('the same email opens the same records, even if the server has lost the account', async () => {
  const { session, id, email } = await newPhone();
  await server.db.deleteFrom('users').where('email', '=', email).execute();
  expect((await signInAs(session, email)).id).toBe(id);
});

test("a call under way for one account never takes the next account's token", async () => {
  const { phone, session, id, whoAmI } = await newPhone();
  let second;
  anHourPasses();
  phone.network = async (url, init) => {
    const response = await fetch(url, init);
    if (isRefresh(url)) {
      phone.network = noSignal;
      await signOutHere(session, id);
      phone.network = fetch;
      second = await signInAs(session);
    }
    return response;
  };
  await expect(whoAmI()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(whoAmI()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await second.whoAmI()).toMatchObject({ email: second.email });
});
