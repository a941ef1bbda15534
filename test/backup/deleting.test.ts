import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { deleteFromServer, keepDeletedFarm } from '@stockbook/device/backup/delete-farm';
import * as auth from '@stockbook/protocol/auth';
import { listBackups } from '@stockbook/protocol/sync/routes';
import { createServer } from '@stockbook/server/create-server';
import { openDatabase } from '@stockbook/server/db/database';
import { eraseFarm } from '@stockbook/server/farms/deleted-farms';
import { diskMediaStore } from '@stockbook/server/media/disk-media-store';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, siblingUrl } from '../../dev/database';
import { rowsOnServer } from '../support/backed-up-farm';
import { testPhoto } from '../support/photos';
import { createAccount, startTestServer } from '../support/test-server';
import { backedUpFarm, serverForFile } from './support';

const server = serverForFile();
const run = promisify(execFile);
const COMMAND = fileURLToPath(new URL('../../apps/server/src/after-restore.ts', import.meta.url));
const DELETED = { status: 'failed', error: { code: 'farmDeleted' } };

async function deleteAccount({ client, email }) {
  await client.call(auth.sendConfirmationCode, { body: { purpose: 'deletion' } });
  await client.call(auth.deleteAccount, { body: { code: server.mailer.lastCode(email) } });
}

async function farmWithPhoto(at = server) {
  const farm = await backedUpFarm(at);
  const parent = { parentType: 'transaction', parentId: farm.purchase.id };
  await attachMedia(farm.device, farm.farmId, parent, await testPhoto());
  await farm.backUp();
  return farm;
}

const signInAnew = async (at, { account }) =>
  (await createAccount(at, { email: account.email })).client;
const backUp = ({ device, farmId }, client) => backUpFarm(device, client, farmId);

test('a phone sends a deleted account’s farm again only when it is asked to', async () => {
  const farm = await backedUpFarm(server);
  await deleteAccount(farm.account);
  await farm.record('2026-03-02', 'death', 1);

  const client = await signInAnew(server, farm);
  expect(await backUp(farm, client)).toMatchObject(DELETED);
  expect((await client.call(listBackups, {})).farms).toEqual([]);

  await keepDeletedFarm(farm.device, client, farm.farmId);
  expect((await backUp(farm, client)).status).toBe('ok');
  expect((await rowsOnServer(server, farm.farmId)).transactions).toHaveLength(2);
});

test.runIf(existsSync('/dev/full'))('a farm is not deleted unless that is logged', async () => {
  const full = await startTestServer({ deletionLog: '/dev/full', log: pino({ level: 'silent' }) });
  onTestFinished(full.close);
  const { client, farmId } = await farmWithPhoto(full);
  await expect(deleteFromServer(client, farmId)).rejects.toThrow('disk is full');
  expect((await rowsOnServer(full, farmId)).transactions).toHaveLength(1);
  expect(await full.parts.media.mediaIds(farmId)).toHaveLength(1);
});

test('photos that a killed deletion left behind go when the server next starts', async () => {
  const { account, farmId } = await farmWithPhoto();
  await eraseFarm(server.db, account.id, farmId, Date.now());
  const { app } = await createServer(server.parts);
  onTestFinished(() => app.close());
  await app.listen({ host: '127.0.0.1', port: 0 });
  await expect.poll(() => readdir(server.mediaFolder)).not.toContain(farmId);
});

/** Backs the server up as docs/deploying.md says. Gives the function that restores it likewise. */
async function dump() {
  const folder = await mkdtemp(join(tmpdir(), 'stockbook-dump-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [file, MEDIA_DIR] = [join(folder, 'dump'), join(folder, 'media')];
  await run('pg_dump', ['--format=custom', `--file=${file}`, server.databaseUrl]);
  await cp(server.mediaFolder, MEDIA_DIR, { recursive: true });

  return async () => {
    const DATABASE_URL = siblingUrl(
      server.databaseUrl,
      `stockbook_test_${randomBytes(6).toString('hex')}`,
    );
    await createDatabaseIfMissing(DATABASE_URL);
    const db = openDatabase(DATABASE_URL, 4);
    onTestFinished(() => db.destroy().then(() => dropDatabase(DATABASE_URL)));
    await run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${DATABASE_URL}`, file]);

    const { secret, deletionLog } = server.parts;
    const env = {
      DATABASE_URL,
      MEDIA_DIR,
      SESSION_SECRET: secret,
      PUBLIC_URL: server.url,
      TRUSTED_PROXIES: '0',
      BILLING: 'none',
      SMTP_HOST: '127.0.0.1',
      MAIL_FROM: 'codes@example.com',
    };
    const afterRestore = (more) =>
      run(process.execPath, ['--import', 'tsx', COMMAND], { env: { ...env, ...more } });
    const [{ stdout }] = await Promise.all([
      afterRestore({ DELETION_LOG: deletionLog }),
      expect(afterRestore({})).rejects.toThrow('Put the newest log of deletions there'),
    ]);
    expect(stdout).toContain('Every sign-in and password is ended');

    const restored = await startTestServer({ db, secret, media: diskMediaStore(MEDIA_DIR) });
    onTestFinished(restored.close);
    return { ...restored, db, mediaFolder: MEDIA_DIR };
  };
}

test('a dump brings back no sign-in, password, deleted farm or deleted account', async () => {
  const [living, deleted, kept, closed, reopened] = await Promise.all(
    Array.from({ length: 5 }, farmWithPhoto),
  );
  const { email, refreshToken } = living.account;
  const password = 'known to a former manager';
  await living.client.call(auth.sendConfirmationCode, { body: { purpose: 'password' } });
  await living.client.call(auth.setPassword, {
    body: { code: server.mailer.lastCode(email), password },
  });
  await server.anonymous.call(auth.sendCode, { body: { email } });
  const restore = await dump();

  await living.record('2026-03-02', 'death', 1);
  await living.backUp();
  await appendFile(server.parts.deletionLog, '2026-03-02T08:00:00.000Z farm-del');
  const newer = await backedUpFarm(server);
  for (const { client, farmId } of [deleted, kept, newer]) await deleteFromServer(client, farmId);
  await keepDeletedFarm(kept.device, kept.client, kept.farmId);
  for (const { account } of [closed, reopened]) await deleteAccount(account);
  await keepDeletedFarm(reopened.device, await signInAnew(server, reopened), reopened.farmId);
  expect(await readFile(server.parts.deletionLog, 'utf8')).not.toMatch(/@|Test Hills/);

  const restored = await restore();
  const signIn = (proof) => restored.anonymous.call(auth.signIn, { body: { email, ...proof } });
  await expect(signIn({ password })).rejects.toThrow('do not match');
  await expect(signIn({ code: server.mailer.lastCode(email) })).rejects.toThrow('out of date');
  await expect(
    restored.anonymous.call(auth.refreshTokens, { body: { refreshToken } }),
  ).rejects.toThrow('has ended');
  await restored.anonymous.call(auth.sendCode, { body: { email } });
  expect((await signIn({ code: restored.mailer.lastCode(email) })).profile.hasPassword).toBe(false);

  const users = await restored.db.selectFrom('users').select('email').execute();
  expect(users).not.toContainEqual({ email: closed.account.email });
  const folders = await readdir(restored.mediaFolder);
  expect(folders).toContain(living.farmId);
  for (const farm of [deleted, closed, newer]) {
    expect(folders).not.toContain(farm.farmId);
    expect(await backUp(farm, await signInAnew(restored, farm))).toMatchObject(DELETED);
    expect((await rowsOnServer(restored, farm.farmId)).transactions).toEqual([]);
  }
  for (const farm of [living, kept, reopened]) {
    expect((await backUp(farm, await signInAnew(restored, farm))).status).toBe('ok');
    const { transactions } = await rowsOnServer(restored, farm.farmId);
    expect(transactions).toHaveLength(farm === living ? 2 : 1);
  }
});
