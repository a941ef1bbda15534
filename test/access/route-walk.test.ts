import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { deleteAccount, sendConfirmationCode } from '@stockbook/protocol/auth';
import { createClient } from '@stockbook/protocol/client';
import { deleteBackup, sendBatch, startRestore } from '@stockbook/protocol/sync/routes';
import { connectXero, finishConnectingXero } from '@stockbook/protocol/xero';
import { startPhoneSession, startWebsiteSession } from '@stockbook/server/auth/sessions';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDemoFarm } from '../../dev/demo/demo-farm';
import { startXero } from '../../dev/xero/start-xero';
import { rowsOnServer, syncAll } from '../support/backed-up-farm';
import { deviceOnSetDay } from '../support/set-day';
import { allowAccess } from '../support/test-xero';
import { testFarm } from '../support/test-farm';
import { createAccount, setSubscription, startTestServer } from '../support/test-server';
import { everythingStored } from './everything-stored';
import { requestsFor } from './requests';

const OPEN_TO_ALL = [
  'GET /checkout/done',
  'GET /health',
  'GET /openapi.json',
  'GET /ready',
  'GET /xero/callback',
  'POST /auth/code',
  'POST /auth/from-website',
  'POST /auth/refresh',
  'POST /auth/sign-in',
  'POST /auth/website-sign-in',
  'POST /webhooks/billing',
];
const GATED = [
  'GET /export/:format',
  'GET /export/movements/:layout',
  'POST /farms/:farmId/restore',
  'POST /xero/check',
  'POST /xero/connect',
  'POST /xero/send',
];
/** CORS, the website's own files and the stand-ins' pages. */
const NOT_THE_API = /^(HEAD|OPTIONS) |^GET \/(\*?$|app\b|assets\/)| \/dev\//;
const ANY_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const nameOf = ({ method, path }) => `${method} ${path}`;
const served = [];
let xero, server, guarded, first, second, values, firstIds;

async function startWatchedServer() {
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      served.push(...[method].flat().map((each) => `${each} ${url}`));
    });
  subscribe('fastify.initialization', watch);
  return startTestServer(({ url, databaseUrl }) => ({
    xero: { app: xero.register(url), databaseUrl },
  })).finally(() => unsubscribe('fastify.initialization', watch));
}

/** Gives what Xero sends back once its user has allowed access. */
async function consentToXero({ client }, farmId) {
  const { url } = await client.call(connectXero, {
    query: { farmId },
    body: { returnUrl: 'stockbook://xero' },
  });
  return allowAccess(url, [xero.world.organisations[0].tenantId]);
}

async function connectToXero(account, farmId) {
  const body = await consentToXero(account, farmId);
  await account.client.call(finishConnectingXero, { query: { farmId }, body });
}

/** Fills the first account, and gives its real ids and secrets under the names that routes use. */
async function fillFirstAccount() {
  const device = await deviceOnSetDay();
  const { farmId } = await buildDemoFarm(device);
  const [deletedFarmId, deviceId] = [randomUUID(), randomUUID()];
  await syncAll(first.client, farmId, device);
  await first.client.call(deleteBackup, { params: { farmId: deletedFarmId } });
  const { pass } = await first.client.call(startRestore, {
    params: { farmId },
    body: { deviceId },
  });
  await connectToXero(first, farmId);
  const { state, code } = await consentToXero(first, farmId);

  const rows = await rowsOnServer(server, farmId);
  const { mediaId, parentId } = rows.attachments.find(({ kind }) => kind === 'photo');
  const {
    id: recordId,
    stockTypeId,
    locationId,
    contactId,
  } = rows.transactions.find((record) => record.contactId);
  const references = { stockTypeId, locationId, contactId };
  const stamp = { updatedAt: Date.now() + 1e9, updatedBy: 'second' };
  const farm = { ...stamp, id: farmId, name: 'Taken', currency: 'NZD', weightUnit: 'kg' };
  const record = { ...rows.transactions[0], ...stamp, ...references };
  firstIds = new Set([
    first.id,
    ...Object.values(rows).flatMap((table) => table.map(({ id }) => id)),
  ]);
  return {
    ...{ farmId, deviceId, pass, state, recordId, mediaId, parentId, farm, ...references },
    id: [recordId, farmId, deletedFarmId],
    ...{ finishIds: [[farmId]], afterId: recordId, offset: '0', size: ['8', 1] },
    animalId: rows.animals[0].id,
    table: 'transactions',
    rows: {
      farms: [farm],
      stockTypes: [{ ...stamp, id: stockTypeId, name: 'Taken', category: 'livestock' }],
      transactions: [
        { ...record, id: recordId },
        { ...record, id: randomUUID() },
      ],
      farmImages: [{ ...stamp, id: randomUUID(), mediaId, width: 1, height: 1 }],
    },
    code: [code, '123456'],
    tenantId: xero.world.organisations[0].tenantId,
    ...{ fetchedTo: 1, ledgerVersion: 1 },
    which: 'early',
    startedFromId: parentId,
    ...{ day: device.today(), from: '2020-01-01', to: device.today(), after: 0, cursors: [[]] },
    ...{ sendFrom: '2020-01-01', salesAccount: '200', purchasesAccount: '300', feesAccount: '400' },
    ...{
      password: 'a long enough password',
      returnUrl: 'stockbook://xero',
      bytes: Buffer.from('%PDF-1.4'),
    },
  };
}

beforeAll(async () => {
  xero = await startXero();
  server = await startWatchedServer();
  // Rows go up first and deletes come last, so that every route meets the planted references.
  const turn = (route) => (route === sendBatch ? 0 : route === deleteBackup ? 2 : 1);
  guarded = server.routes
    .filter(({ access }) => access !== 'public')
    .sort((a, b) => turn(a) - turn(b));
  first = await createAccount(server, { subscribed: true });
  second = await createAccount(server, { subscribed: true });
  values = await fillFirstAccount();
});
afterAll(() => server.close().then(xero.close));

// A new session each time, since one of the routes signs out.
const bearer = async ({ id }) => ({
  authorization: `Bearer ${(await startPhoneSession(server.parts, id)).accessToken}`,
});
const cookie = async ({ id }) => ({
  cookie: `stockbook-session=${await startWebsiteSession(server.parts, id)}`,
});

async function walk(routes, signIn, given = values) {
  const replies = [];
  for (const route of routes) {
    const client = createClient({
      serverUrl: server.url,
      async fetch(url, init) {
        const response = await fetch(url, init);
        const text = `${response.headers.get('content-type')} ${await response.text()}`;
        replies.push({ route: nameOf(route), status: response.status, text });
        return new Response();
      },
    });
    for (const request of requestsFor(route, given))
      await client.call(route, { ...request, headers: await signIn() }).catch((error) => {
        expect(error.code).toBe('unavailable');
      });
  }
  return replies;
}

const routesWhere = (replies, holds) =>
  [...new Set(replies.filter(holds).map(({ route }) => route))].sort();

function showsFirstAccount({ text }) {
  const known = JSON.stringify(values);
  const newIds = text.match(ANY_ID)?.some((id) => firstIds.has(id) && !known.includes(id));
  return newIds || text.includes(first.email) || /^image\/|Kōwhai|Top Hill|Hoggets/.test(text);
}

test('every route is in the table, and only these are open to all', () => {
  const inTable = server.routes.map(nameOf).sort();
  expect(served.filter((name) => !NOT_THE_API.test(name)).sort()).toEqual(inTable);
  expect(inTable.filter((name) => !guarded.map(nameOf).includes(name))).toEqual(OPEN_TO_ALL);
});

test("with no token, or another account's against the farm, nothing is read or changed", async () => {
  const signIns = [await bearer(second), await cookie(second)];
  const before = await everythingStored(server);
  expect(routesWhere(await walk(guarded, () => ({})), ({ status }) => status !== 401)).toEqual([]);
  for (const headers of signIns) {
    const replies = await walk(
      guarded.filter(({ access }) => access === 'farm'),
      () => headers,
    );
    expect(
      routesWhere(replies, (reply) => reply.status !== 404 || showsFirstAccount(reply)),
    ).toEqual([]);
  }
  expect(await everythingStored(server)).toEqual(before);
});

test("through a farm of its own, another account reaches none of the first's rows", async () => {
  const { device, farmId } = await testFarm();
  await syncAll(second.client, farmId, device);
  await connectToXero(second, farmId);
  const itsOwn = new RegExp([second.id, second.email, farmId].join('|'));
  const othersData = async () =>
    (await everythingStored(server)).filter((line) => !itsOwn.test(line));
  const before = await othersData();

  const replies = [
    ...(await walk(
      guarded.filter(({ access }) => access === 'user'),
      () => bearer(second),
    )),
    ...(await walk(guarded, () => bearer(second), { ...values, farmId })),
  ];
  expect(routesWhere(replies, showsFirstAccount)).toEqual([]);
  expect(routesWhere(replies, ({ status }) => status === 401 || status >= 500)).toEqual([]);
  expect(await othersData()).toEqual(before);
});

test('the same requests show the owner its data, and a lapsed subscription locks only these', async () => {
  await setSubscription(server, first.id, 'past_due');
  const harmless = guarded.filter((route) => route.method === 'GET' || route.needsSubscription);
  const replies = await walk(harmless, () => cookie(first));
  expect(routesWhere(replies, ({ status }) => status === 402)).toEqual(GATED);
  expect(routesWhere(replies, showsFirstAccount)).toEqual(
    expect.arrayContaining([
      'GET /account',
      'GET /backups',
      'GET /farms/:farmId/media/:mediaId',
      'GET /view/farms/:farmId/records',
    ]),
  );
});

test('deleting an account leaves nothing of it but its farms’ ids, and all of the other', async () => {
  const before = await everythingStored(server);
  await first.client.call(sendConfirmationCode, { body: { purpose: 'deletion' } });
  await first.client.call(deleteAccount, { body: { code: server.mailer.lastCode(first.email) } });

  expect(before.some((line) => line.startsWith('file '))).toBe(true);
  const ownerless = server.db.selectFrom('farms').where('owner_id', 'is', null);
  const markers = await ownerless.where('name', '=', '').select('id').execute();
  const isNoMarker = (line) => !markers.some(({ id }) => line.startsWith(`farms (${id}`));
  // Xero's tokens go once a job has given them back, which is retried while Xero is away.
  await expect
    .poll(async () => (await everythingStored(server)).filter(isNoMarker))
    .toEqual(
      before.filter(
        (line) =>
          line.includes(second.id) ||
          line.includes(second.email) ||
          /^(kysely_|format )/.test(line),
      ),
    );
  expect(xero.world.connections).toEqual([]);
});
