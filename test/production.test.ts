import { rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { openSession, signIn } from '@stockbook/device/account/session';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { sendCode } from '@stockbook/protocol/auth';
import { exportFile } from '@stockbook/protocol/exports';
import { readiness } from '@stockbook/protocol/health';
import { viewRecords } from '@stockbook/protocol/view';
import { getXeroStatus } from '@stockbook/protocol/xero';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { bundleServer } from '../apps/server/bundle';
import { memorySecrets } from '../dev/node-device/memory-secrets';
import { buildWebsite } from '../dev/website';
import { freePort } from './support/free-port';
import { PATIENCE } from './support/patience';
import { productionFolder } from './support/production';
import { createScratchDatabase } from './support/scratch-database';
import { loopbackCertificate, startSmtpServer } from './support/smtp-server';
import { testFarm } from './support/test-farm';

const { folder, start, settings } = productionFolder();
const websiteSources = [];
let bundle;

beforeAll(async () => {
  bundle = await bundleServer(folder);
  const lister = { name: 'list-sources', moduleParsed: ({ id }) => void websiteSources.push(id) };
  await buildWebsite({ outDir: `${folder}/website`, rolldownOptions: { plugins: [lister] } });
});
afterAll(() => rm(folder, { recursive: true }));

function run(env, command) {
  const running = start(env, command);
  onTestFinished(() => void running.child.kill('SIGKILL'));
  return running;
}

test('the bundle holds no stand-in', () => {
  const sources = Object.keys(bundle.inputs).filter((path) => !path.includes('node_modules'));
  expect(sources).toContain('src/billing/stripe-provider.ts');
  expect(sources.filter((path) => !/^(\.\.\/\.\.\/packages\/[\w-]+\/)?src\//.test(path))).toEqual(
    [],
  );
});

test('nor does the website', () => {
  const root = fileURLToPath(new URL('..', import.meta.url));
  const sources = websiteSources
    .filter((path) => path.startsWith(root) && !path.includes('node_modules'))
    .map((path) => path.slice(root.length));
  expect(sources).toContain('apps/web/index.html');
  expect(sources.filter((path) => !/^(apps\/web|packages)\/(?!.*\btest\b)/.test(path))).toEqual([]);
});

test('it will not start without its settings or its database, and says which', async () => {
  const [port, unused] = [await freePort(), await freePort()];
  const unset = run({});
  const cutOff = run(settings(port, unused, `postgres://jo:hunter2@127.0.0.1:${unused}/stock`));
  expect([await unset.exitCode, await cutOff.exitCode]).toEqual([1, 1]);
  expect(unset.output).toContain('SESSION_SECRET is missing.');
  expect(cutOff.output).toContain(`Cannot use PostgreSQL at 127.0.0.1:${unused}/stock`);
  expect(cutOff.output).not.toContain('hunter2');
});

test('it names a port that is taken', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const { port } = await startSmtpServer();
  const server = run(settings(port, port, database.url));
  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain(`Cannot listen on 127.0.0.1:${port}.`);
});

test('it stops when a later release migrates its database, and will not start again', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const env = settings(await freePort(), await freePort(), database.url);
  const running = run(env);
  await vi.waitFor(() => fetch(`${env.PUBLIC_URL}/ready`), PATIENCE);
  expect(await run(env, 'after-restore').exitCode).toBe(0);

  await sql`UPDATE format SET number = number + 1`.execute(database.db);
  for (const server of [running, run({ ...env, PORT: await freePort() })]) {
    expect(await server.exitCode).toBe(1);
    expect(server.output).toContain('Update the server.');
  }
});

test('it serves a farm, logs nothing private, and finishes its work before stopping', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  let whileMailing = async () => {};
  const certificate = await loopbackCertificate();
  await writeFile(`${folder}/mail.pem`, certificate.cert);
  const smtp = await startSmtpServer(() => whileMailing(), certificate);
  const env = settings(await freePort(), smtp.port, database.url);
  const server = run({ ...env, NODE_EXTRA_CA_CERTS: `${folder}/mail.pem` });
  const session = await openSession({ secrets: memorySecrets(), serverUrl: env.PUBLIC_URL, fetch });
  await vi.waitFor(() => session.anonymous.call(readiness, {}), PATIENCE);

  const email = 'jo@example.com';
  await session.anonymous.call(sendCode, { body: { email } });
  expect(smtp.received).toMatchObject([{ user: 'stockbook', secure: true }]);
  const [code] = smtp.received[0].message.match(/^\d{6}/m);
  await signIn(session, { email, code });
  const { accountId, tokens } = session.stored.current();
  const api = session.apiFor(accountId);
  const { device, farmId, record } = await testFarm();
  await record('2026-03-01', 'opening', 20);
  expect((await backUpFarm(device, api, farmId)).status).toBe('ok');
  await api.call(viewRecords, { params: { farmId }, query: { search: 'Ewes' } });

  const pdf = await api.call(exportFile, {
    params: { format: 'pdf' },
    query: { farmId, report: 'records' },
  });
  expect(Buffer.from(pdf).toString()).toMatch(/^%PDF/);
  expect(await api.call(getXeroStatus, { query: { farmId } })).toEqual({ state: 'off' });
  const inbox = await fetch(`${env.PUBLIC_URL}/dev/mail?to=${email}`);
  expect(inbox.status).toBe(404);
  const page = await fetch(`${env.PUBLIC_URL}/app/farms/${farmId}/records?search=Ewes`);
  const [script] = (await page.text()).match(/\/assets\/[^"]+\.js/);
  expect((await fetch(env.PUBLIC_URL + script, { method: 'HEAD' })).status).toBe(200);
  const unreadable = await fetch(`${env.PUBLIC_URL}/%zz/Ewes`);
  expect([unreadable.status, unreadable.headers.has('x-request-id')]).toEqual([400, true]);

  // PostgreSQL's error for this quotes the farm's name.
  await sql`ALTER TABLE farms ADD CHECK (name::int > 0) NOT VALID`.execute(database.db);
  expect((await backUpFarm(device, api, (await testFarm(device)).farmId)).status).toBe('failed');

  whileMailing = async () => {
    server.child.kill('SIGTERM');
    await vi.waitFor(() => expect(server.output).toContain('Shutting down'), PATIENCE);
  };
  await session.anonymous.call(sendCode, { body: { email } });
  expect(await server.exitCode).toBe(0);

  const lines = server.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.find((line) => line.request_id === inbox.headers.get('x-request-id'))).toMatchObject(
    {
      status: 'info',
      service: 'stockbook-server',
      timestamp: expect.stringMatching(/^\d{4}-.*Z$/),
      http: { status_code: 404 },
    },
  );
  expect(lines.find((line) => line.status === 'error').error.message).toBe('DatabaseError 22P02');
  const secrets = [email, code, 'Test Hills', 'Ewes', env.SESSION_SECRET, ...Object.values(tokens)];
  expect(server.output).not.toMatch(new RegExp(`\\b(${secrets.join('|')})\\b`));
});
