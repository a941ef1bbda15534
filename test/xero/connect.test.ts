import { deleteFarm } from '@stockbook/device/backup/delete-farm';
import { deleteAccount, sendConfirmationCode } from '@stockbook/protocol/auth';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../dev/xero/world';
import { createAccount, startTestServer } from '../support/test-server';
import { allowAccess } from '../support/test-xero';
import { tradingFarm, useXeroRig } from './rig';

const rig = useXeroRig();
const storedUsers = () => rig.server.db.selectFrom('xero_users').selectAll().execute();
const connectedNames = () => rig.world.connections.map(({ organisation }) => organisation.name);

describe('connecting', () => {
  test('even the only organisation is the user’s to choose, and its chart proposes the accounts', async () => {
    const farm = await rig.farm();
    expect(await farm.xero.status()).toEqual({ state: 'disconnected' });
    expect((await farm.xero.consent(rig.books.tenantId)).state).toBe('choosing');
    expect(await farm.xero.choose(rig.books.tenantId)).toEqual({
      state: 'connected',
      organisationName: 'Hill Country Farming Ltd',
      tenantId: rig.books.tenantId,
    });
    await expect(farm.xero.sendNow()).rejects.toThrow('Finish setting up Xero first.');

    const { accounts, proposed } = await farm.xero.chart();
    expect(proposed).toEqual({ salesAccount: '200', purchasesAccount: '300', feesAccount: '430' });
    const bankArchivedAndSystem = ['090', '240', '610', '820'];
    expect(accounts.filter(({ code }) => bankArchivedAndSystem.includes(code))).toEqual([]);
    await expect(farm.xero.configure({ feesAccount: '240' })).rejects.toMatchObject({
      problems: [{ field: 'feesAccount', message: 'Xero has no account 240 in use.' }],
    });

    const [{ tokens }] = await storedUsers();
    const readable = tokens.split('.').map((part) => Buffer.from(part, 'base64url').toString());
    const [refreshToken] = rig.world.refreshTokens.keys();
    expect(tokens + readable.join()).not.toContain(refreshToken);
  });

  test('several organisations give a choice, checked for the currency', async () => {
    const abroad = rig.organisation('Downs Pastoral Pty', 'AUD');
    const farm = await rig.farm();
    const { state, organisations } = await farm.xero.consent(rig.books.tenantId, abroad.tenantId);
    expect([state, organisations.length]).toEqual(['choosing', 2]);
    await expect(farm.xero.choose(abroad.tenantId)).rejects.toThrow(/in NZD, which Downs Pastoral/);

    const connectedLater = rig.organisation('Another Client Ltd');
    await (await rig.farm()).xero.connect(connectedLater);
    await expect(farm.xero.choose(connectedLater.tenantId)).rejects.toThrow(/Choose one of/);
    expect((await farm.xero.choose(rig.books.tenantId)).state).toBe('connected');
  });

  test('the choice says which farms use an organisation, naming only the account’s own', async () => {
    const first = await rig.connectedFarm();
    await rig.connectedFarm();
    const farm = await rig.farm(first.account);
    const { organisations } = await farm.xero.consent(rig.world.organisations[1].tenantId);
    expect(organisations.map(({ name, usedBy }) => [name, usedBy])).toEqual([
      ['River Flats Partnership', []],
      [
        'Hill Country Farming Ltd',
        [first.device.workingSet.farms()[0].farm.name, 'a farm of another account'],
      ],
    ]);
  });

  test('a code that was overheard on its way to the app connects nobody else', async () => {
    const [farm, other] = [await rig.farm(), await rig.farm()];
    const { state } = await allowAccess(await other.xero.begin(), [], 'deny');
    const answer = await allowAccess(await farm.xero.begin(), [rig.books.tenantId]);
    await expect(other.xero.finish({ state, code: answer.code })).rejects.toThrow(/already used/);
    expect((await farm.xero.finish(answer)).state).toBe('choosing');
  });

  test('a state works once, for its own user and farm, and for half an hour', async () => {
    const farm = await rig.farm();
    const answer = await allowAccess(await farm.xero.begin(), [rig.books.tenantId]);
    const spent = /expired or was already used/;
    await expect((await rig.farm()).xero.finish(answer)).rejects.toThrow(spent);
    await expect((await rig.farm(farm.account)).xero.finish(answer)).rejects.toThrow(spent);
    expect((await farm.xero.finish(answer)).state).toBe('choosing');
    await expect(farm.xero.finish(answer)).rejects.toThrow(spent);

    const consentUrl = await farm.xero.begin();
    rig.pass(31 * MINUTE_MS);
    const late = await allowAccess(consentUrl, [rig.books.tenantId]);
    await expect(farm.xero.finish(late)).rejects.toThrow(spent);
    const stray = await fetch(`${rig.server.url}/xero/callback?state=unknown&code=1`);
    expect([stray.status, await stray.text()]).toEqual([400, expect.stringMatching(spent)]);
  });

  test('it returns only to the app, also when the user cancels or allows nothing', async () => {
    const farm = await rig.farm();
    await expect(farm.xero.begin('https://example.com/xero')).rejects.toThrow(/return address/);
    expect(await allowAccess(await farm.xero.begin(), [], 'deny')).toMatchObject({
      error: 'access_denied',
    });
    await expect(farm.xero.consent()).rejects.toThrow(/No organisation was chosen/);
    expect(await farm.xero.status()).toEqual({ state: 'disconnected' });
  });

  test('a server with no Xero app says that it is off', async () => {
    const server = await startTestServer();
    try {
      const farm = await tradingFarm(await createAccount(server, { subscribed: true }));
      expect(await farm.xero.status()).toEqual({ state: 'off' });
      await expect(farm.xero.begin()).rejects.toMatchObject({ code: 'notConfigured' });
    } finally {
      await server.close();
    }
  });
});

describe('staying connected', () => {
  test('tokens outlive a quiet season', async () => {
    await rig.connectedFarm();
    for (const days of [8, 55, 55]) {
      const [before] = await storedUsers();
      rig.pass(days * DAY_MS);
      await expect.poll(storedUsers).not.toEqual([before]);
      expect(await storedUsers()).toMatchObject([{ tokens: expect.any(String) }]);
    }
  });

  test('calls that all meet a dead access token refresh it once', async () => {
    const farm = await rig.connectedFarm();
    rig.world.accessTokens.clear();
    await Promise.all([1, 2, 3, 4].map(() => farm.xero.chart()));
    expect(rig.world.accessTokens.size).toBe(1);
  });

  test("a dead refresh token expires an agent's farms, and one Reconnect mends all", async () => {
    const farm = await rig.connectedFarm();
    const other = await rig.farm(farm.account);
    await other.xero.connect(rig.world.organisations[1]);
    rig.world.accessTokens.clear();
    rig.world.refreshTokens.clear();
    const sale = await farm.trade('sale', 20, 220_000);
    await rig.sync(farm);
    expect((await farm.onPhone(sale)).xeroStatus).toBe('pending');
    expect((await other.xero.status()).state).toBe('expired');
    await expect(farm.xero.sendNow()).rejects.toThrow('Reconnect this farm to Xero first.');

    expect((await farm.xero.consent(rig.books.tenantId)).settings.tax).toBe('exclusive');
    await rig.sync(farm);
    expect((await farm.onPhone(sale)).xeroStatus).toBe('sent');
    expect((await other.xero.status()).state).toBe('connected');
  });

  test('reconnecting never moves a farm to other books', async () => {
    const farm = await rig.connectedFarm();
    const [, others] = rig.world.organisations;
    rig.world.connections = [];
    await farm.trade('sale', 20, 220_000);
    await rig.sync(farm);
    await expect(farm.xero.consent(others.tenantId)).rejects.toThrow(
      /books are in Hill Country Farming Ltd, which was not allowed/,
    );
    await rig.sync(farm);
    expect(await farm.xero.status()).toMatchObject({
      state: 'expired',
      organisationName: rig.books.name,
    });

    await farm.xero.consent(rig.books.tenantId);
    await rig.sync(farm);
    expect([rig.books.invoices.length, others.invoices.length]).toEqual([1, 0]);
  });

  test.each([
    [
      'lacks a scope, by the standard’s spelling',
      (world) => (world.fault = () => ({ instead: { status: 403, body: 'insufficient_scope' } })),
      /allow access again/,
    ],
    ['is removed in Xero', (world) => (world.connections = []), /disconnected in Xero/],
    [
      'answers 401 twice',
      (world) => (world.fault = () => ({ instead: { status: 401 } })),
      /sign in/,
    ],
    [
      'lacks a scope',
      (world) => world.accessTokens.forEach((grant) => grant.scopes.splice(3)),
      /allow access again/,
    ],
  ])('a connection that %s expires, and says why', async (_name, spoil, reason) => {
    const farm = await rig.connectedFarm();
    spoil(rig.world);
    await farm.trade('sale', 20, 220_000);
    await rig.sync(farm);
    expect(await farm.xero.status()).toMatchObject({
      state: 'expired',
      problem: expect.stringMatching(reason),
      progress: { pending: 1, failed: 0 },
    });
  });
});

test("disconnecting leaves an agent's other farms, and the last to go revokes", async () => {
  const home = await rig.connectedFarm();
  const [runOff, client] = [await rig.farm(home.account), await rig.farm(home.account)];
  await runOff.xero.connect(rig.books);
  await client.xero.connect(rig.world.organisations[1]);
  expect(await storedUsers()).toHaveLength(1);

  expect(await runOff.xero.disconnect()).toEqual({ state: 'disconnected' });
  const { client: api, email } = home.account;
  await deleteFarm(client.device, api, client.farmId);
  await expect.poll(connectedNames).toEqual(['Hill Country Farming Ltd']);
  await home.trade('sale', 20, 220_000);
  await rig.sync(home);
  expect(rig.books.invoices).toHaveLength(1);

  await api.call(sendConfirmationCode, { body: { purpose: 'deletion' } });
  await api.call(deleteAccount, { body: { code: rig.server.mailer.lastCode(email) } });
  await expect.poll(storedUsers).toEqual([]);
  expect([connectedNames(), rig.world.refreshTokens.size]).toEqual([[], 0]);
});
