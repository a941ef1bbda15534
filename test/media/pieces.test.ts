import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getMedia, uploadPiece } from '@stockbook/protocol/media';
import { deleteBackup } from '@stockbook/protocol/sync/routes';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile } from '../backup/support';

const server = serverForFile();
const bytes = randomBytes(300);

async function uploader() {
  const { client, farmId } = await backedUpFarm(server);
  const params = { farmId, mediaId: randomUUID() };
  return {
    client,
    params,
    async send(from, to, fields = {}) {
      const query = { ...params, kind: 'file', size: '300', offset: String(from), ...fields };
      return (await client.call(uploadPiece, { query, body: bytes.subarray(from, to) })).received;
    },
    stored: () => client.call(getMedia, { params }).then(Buffer.from, ({ code }) => code),
    unfinished: async () =>
      (await readdir(join(server.mediaFolder, 'incoming'))).filter((name) => name.includes(farmId)),
  };
}

test('pieces that come early, late, twice or overlapping make one whole file', async () => {
  const { send, stored, unfinished } = await uploader();
  expect(await send(100, 200)).toBe(0);
  expect(await Promise.all([send(0, 100), send(0, 100)])).toEqual([100, 100]);
  expect([await send(50, 200), await send(0, 10), await send(250, 300)]).toEqual([200, 200, 200]);
  expect(await stored()).toBe('notFound');

  expect([await send(200, 300), await send(200, 300), await send(0, 10)]).toEqual([300, 300, 300]);
  expect([await stored(), await unfinished()]).toEqual([bytes, []]);
});

test.each([
  [{ size: '25000001' }, 'at most 25 MB'],
  [{ size: '299' }, 'runs past the end'],
  [{ offset: '-1' }, 'offset'],
  [{ kind: 'photo' }, 'must be a JPEG'],
])('a piece with %j is refused', async (fields, message) => {
  const { send, stored } = await uploader();
  await expect(send(0, 300, fields)).rejects.toThrow(message);
  expect(await stored()).toBe('notFound');
});

test('an account has only a few unfinished uploads, and they go with their farm', async () => {
  const [{ client, params, send, unfinished }, neighbour] = [await uploader(), await uploader()];
  await neighbour.send(0, 10);
  for (let file = 0; file < 10; file++) await send(0, 10, { mediaId: randomUUID() });
  expect(await unfinished()).toHaveLength(8);
  await client.call(deleteBackup, { params });
  expect([await unfinished(), await neighbour.send(10, 20)]).toEqual([[], 20]);
});
