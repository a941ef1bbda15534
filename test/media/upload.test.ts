import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { MOST_MEDIA_BYTES } from '@stockbook/domain/model/media';
import { getMedia, getMediaUsage, getThumbnail, upload } from '@stockbook/protocol/media';
import { deleteBackup } from '@stockbook/protocol/sync/routes';
import { createServer } from '@stockbook/server/create-server';
import { openDatabase } from '@stockbook/server/db/database';
import { diskMediaStore } from '@stockbook/server/media/disk-media-store';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { backedUpFarm, serverForFile } from '../backup/support';
import { picture, testPhoto } from '../support/photos';
import { createAccount } from '../support/test-server';

const server = serverForFile();
const filesIn = (folder) => readdir(join(server.mediaFolder, folder)).catch(() => []);

const PAGE = '<!doctype html><script>document.title = "ran"</script>';
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>';

async function uploader() {
  const { client, farmId, account } = await backedUpFarm(server);
  const headers = { authorization: `Bearer ${account.accessToken}` };
  return {
    client,
    farmId,
    get: (route, params) => fetch(client.url(route, { params }), { headers }),
    async send(kind, body, mediaId = randomUUID()) {
      await client.call(upload, { query: { farmId, mediaId, kind }, body });
      return { farmId, mediaId };
    },
    /** For bodies that the app's own client never sends. */
    post: (payload, moreHeaders = {}, app = server.app) =>
      app.inject({
        method: 'POST',
        url: `/upload?farmId=${farmId}&mediaId=${randomUUID()}&kind=file`,
        headers: { ...headers, 'content-type': 'application/pdf', ...moreHeaders },
        payload,
      }),
  };
}

test('a photo comes back whole, with an upright thumbnail, to its owner alone', async () => {
  const { client, send, get } = await uploader();
  const sideways = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const params = await send('photo', sideways);

  const response = await get(getMedia, params);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toMatch(/^private/);
  expect(sideways.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  const thumbnail = await sharp(await client.call(getThumbnail, { params })).metadata();
  expect(thumbnail).toMatchObject({ format: 'jpeg', width: 300, height: 400 });

  const neighbour = await uploader();
  const underOwnFarm = { ...params, farmId: neighbour.farmId };
  for (const route of [getMedia, getThumbnail]) {
    expect((await fetch(client.url(route, { params }))).status).toBe(401);
    expect((await neighbour.get(route, params)).status).toBe(404);
    expect((await neighbour.get(route, underOwnFarm)).status).toBe(404);
  }
  const stranger = (await createAccount(server)).client;
  const call = { query: { ...params, kind: 'photo' }, body: sideways };
  await expect(stranger.call(upload, call)).rejects.toMatchObject({ code: 'notFound' });
});

test('repeated and racing uploads store one file, and never replace it with another', async () => {
  const { client, farmId, send } = await uploader();
  const bodies = [randomBytes(50_000), randomBytes(50_000)];
  const mediaId = randomUUID();
  const tries = await Promise.allSettled(
    [0, 1, 0, 1].map((at) => send('file', bodies[at], mediaId)),
  );

  const stored = await client.call(getMedia, { params: { farmId, mediaId } });
  expect(tries.map(({ reason }) => reason?.code)).toEqual(
    [0, 1, 0, 1].map((at) => (bodies[at].equals(stored) ? undefined : 'conflict')),
  );
  expect(await filesIn(farmId)).toEqual([mediaId]);
  expect((await client.call(getMediaUsage, {})).usedBytes).toBe(50_000);
});

test.each([PAGE, SVG])(
  'a page or a drawing is no photo, and is only ever a download',
  async (text) => {
    const { send, get } = await uploader();
    await expect(send('photo', Buffer.from(text))).rejects.toMatchObject({
      code: 'unsupportedType',
    });

    const params = await send('file', Buffer.from(text));
    const response = await get(getMedia, params);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
    expect(await response.text()).toBe(text);
    expect((await get(getThumbnail, params)).status).toBe(404);
  },
);

test('the size limits hold for what really arrives, and a refusal leaves nothing behind', async () => {
  const { farmId, send, post } = await uploader();
  const { bytes } = await testPhoto();
  const padded = (length) => Buffer.concat([bytes], length);

  await expect(send('photo', padded(MOST_MEDIA_BYTES.photo + 1))).rejects.toThrow('at most 10 MB');
  await expect(send('file', Buffer.alloc(0))).rejects.toThrow('The file is empty.');
  const gzip = { 'content-encoding': 'gzip' };
  const packed = gzipSync(padded(MOST_MEDIA_BYTES.file + 1), { level: 1 });
  expect((await post(packed, gzip)).json().message).toBe('A file can be at most 25 MB.');
  expect((await post(packed.subarray(0, 200), gzip)).statusCode).toBe(400);
  await expect(send('file', bytes, 'docket.jpg')).rejects.toMatchObject({ code: 'invalid' });
  expect([...(await filesIn(farmId)), ...(await filesIn('incoming'))]).toEqual([]);

  await send('photo', padded(MOST_MEDIA_BYTES.photo));
  expect(await filesIn(farmId)).toHaveLength(1);
});

test('bytes go to disk as they arrive, and a dropped signal leaves none', async () => {
  const { client, farmId, account } = await backedUpFarm(server);
  const signal = new AbortController();
  const body = new PassThrough();
  body.write(randomBytes(1000));
  const sending = fetch(
    client.url(upload, { query: { farmId, mediaId: randomUUID(), kind: 'file' } }),
    {
      method: 'POST',
      headers: { authorization: `Bearer ${account.accessToken}` },
      body,
      duplex: 'half',
      signal: signal.signal,
    },
  );
  await expect.poll(() => filesIn('incoming')).toHaveLength(1);
  signal.abort();
  await expect(sending).rejects.toThrow();
  await expect.poll(() => filesIn('incoming')).toEqual([]);
  expect(await filesIn(farmId)).toEqual([]);
});

test('the quota holds when uploads race through two servers', async () => {
  const { farmId, post } = await uploader();
  const apps = await Promise.all(
    [1, 2].map(async () => {
      const db = openDatabase(server.databaseUrl, 4);
      const media = diskMediaStore(server.mediaFolder);
      const { app } = await createServer({ ...server.parts, db, media, mediaQuotaBytes: 35_000 });
      onTestFinished(() => app.close().then(() => db.destroy()));
      return app;
    }),
  );
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, at) => post(randomBytes(10_000), {}, apps[at % 2])),
  );
  expect(replies.filter((reply) => reply.json().code === 'quotaFull')).toHaveLength(9);
  expect(await filesIn(farmId)).toHaveLength(3);
});

test('deleting a farm removes its files, even one that was still arriving', async () => {
  const { client, farmId, send, post } = await uploader();
  await client.call(getThumbnail, { params: await send('photo', (await testPhoto()).bytes) });
  const body = new PassThrough();
  body.write('the first half');
  const late = post(body).then((reply) => reply.statusCode);
  await expect.poll(() => filesIn('incoming')).toHaveLength(1);

  await client.call(deleteBackup, { params: { farmId } });
  body.end('and the rest');
  expect(await late).toBe(404);
  expect(await filesIn('')).not.toContain(farmId);
  expect(await filesIn('incoming')).toEqual([]);
});
