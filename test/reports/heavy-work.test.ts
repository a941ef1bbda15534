import { once } from 'node:events';
import { get } from 'node:http';
import { LIMITS } from '@stockbook/protocol/limits';
import { createApp } from '@stockbook/server/http/create-app';
import { routeServer } from '@stockbook/server/http/serve';
import { createLogger } from '@stockbook/server/log/logger';
import { serveJobs } from '@stockbook/server/workers/serve-jobs';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test } from 'vitest';
import { sourceWorkers } from '../../dev/workers';
import { createScratchDatabase } from '../support/scratch-database';
import { TEST_JOBS } from './test-jobs';

const { db, url: databaseUrl, drop } = await createScratchDatabase();
const logged = [];
const log = createLogger({ level: 'error' }, { write: (line) => logged.push(JSON.parse(line)) });
const app = await createApp({ log, appOrigins: [] });
const serve = routeServer(app, async (_route, { headers }) => ({ userId: headers.from }), []);
const workers = { ...sourceWorkers(databaseUrl), file: new URL('test-jobs.ts', import.meta.url) };
const runAhead = serveJobs({ app, serve, workers }, TEST_JOBS);
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(async () => {
  app.server.closeAllConnections();
  await app.close();
  await drop();
});

const ask = (from, path) => fetch(url + path, { headers: { from } });
const statusOf = async (from, path) => {
  const reply = await ask(from, path);
  await reply.arrayBuffer();
  return reply.status;
};
const underWay = async () => {
  const locks = sql`SELECT 1 FROM pg_locks JOIN pg_database ON oid = database
    WHERE locktype = 'advisory' AND datname = current_database()`;
  return (await locks.execute(db)).rows.length;
};

/** Requests whose replies are never read, until their clients hang up. */
const held = [];
const hold = (from, path, length) =>
  Array.from({ length }, () => {
    held.push(get(url + path, { headers: { from }, agent: false }));
    return once(held.at(-1), 'response').then(
      ([reply]) => reply.on('error', () => {}),
      () => {},
    );
  });
const hangUp = () => held.splice(0).forEach((request) => request.destroy());
afterEach(async () => {
  hangUp();
  await expect.poll(underWay).toBe(0);
});

test('work ahead gives its thread to a request, and then goes on to its end', async () => {
  await sql`CREATE TABLE steps (thread integer)`.execute(db);
  const threads = async () => (await sql`SELECT thread FROM steps`.execute(db)).rows;
  runAhead(TEST_JOBS.find(({ route }) => route.path === '/steps').route, {});
  await expect.poll(threads).not.toEqual([]);
  const [first] = await threads();

  expect(await (await ask('jo', '/thread')).json()).toEqual(first);
  const { length } = await threads();
  await expect.poll(async () => (await threads()).length).toBeGreaterThan(length + 1);
  await sql`INSERT INTO steps VALUES (NULL)`.execute(db);
});

test('an account’s reports take turns, hold nobody else up, and stop when it has gone', async () => {
  const refused = await Promise.race(hold('jo', '/endless-report', LIMITS.readsAtOnce + 1));
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '5']);
  expect(await (await ask('jo', '/report')).json()).toMatchObject({ code: 'busy' });
  await expect.poll(underWay).toBe(1);

  expect(await (await ask('sam', '/report')).json()).toEqual({ userId: 'sam' });
  expect(await statusOf('jo', '/file')).toBe(200);
  expect(await underWay()).toBe(1);

  hangUp();
  await expect.poll(() => statusOf('jo', '/report')).toBe(200);
  expect([await underWay(), logged]).toEqual([0, []]);
});

test('files that take a long time leave a thread for reports', async () => {
  for (const from of ['jo', 'sam', 'alex', 'kim']) hold(from, '/endless-file', 2);
  await expect.poll(underWay).toBe(2);
  expect(await statusOf('jo', '/report')).toBe(200);
});

test('slow downloads use up only their own account’s places', async () => {
  await Promise.all(hold('lee', '/file', LIMITS.filesAtOnce));
  expect(await statusOf('lee', '/file')).toBe(429);

  const other = await ask('sam', '/file');
  expect(other.headers.get('content-disposition')).toContain('K%C5%8Dwhai.pdf');
  expect((await other.arrayBuffer()).byteLength).toBe(20_000_000);
  hangUp();
  await expect.poll(() => statusOf('lee', '/file')).toBe(200);
});

test('a refusal keeps its words, and a fault half-way through a file sends none of it', async () => {
  expect(await (await ask('jo', '/refused')).json()).toMatchObject({
    code: 'invalid',
    problems: [{ field: 'to', message: 'A report needs its last day.' }],
  });
  expect(await (await ask('jo', '/broken')).json()).toMatchObject({ code: 'serverFault' });
  expect(logged.at(-1).error.message).toContain('22012');
});
