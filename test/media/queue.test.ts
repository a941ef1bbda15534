import { randomBytes } from 'node:crypto';
import {
  attachMedia,
  deleteAttachment,
  undoDeleteAttachment,
} from '@stockbook/device/attachments/save-attachment';
import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { findUnsent, restoreFarm } from '@stockbook/device/backup/restore-farm';
import { readFarm } from '@stockbook/device/device';
import { keepMediaAtHand, removeDeletedMedia } from '@stockbook/device/media/media-upkeep';
import { readWaitingMedia } from '@stockbook/device/media/waiting-media';
import { removeFarm } from '@stockbook/device/setup/farms';
import { getMedia } from '@stockbook/protocol/media';
import { expect, onTestFinished, test } from 'vitest';
import { memoryMediaFiles } from '../../dev/node-device/memory-media-files';
import { backedUpFarm, serverForFile, YEAR_MS } from '../backup/support';
import { dumpFarm, rowsOnServer } from '../support/backed-up-farm';
import { testPhoto } from '../support/photos';
import { startTestServer } from '../support/test-server';

const server = serverForFile();

async function farmWithCamera(parts = {}, on = server) {
  const farm = await backedUpFarm(on, parts);
  const { device, farmId, client, account, purchase } = farm;
  const parent = { parentType: 'transaction', parentId: purchase.id };
  return {
    ...farm,
    attach: async (media?) => attachMedia(device, farmId, parent, media ?? (await testPhoto())),
    onServer: ({ mediaId }) =>
      client.call(getMedia, { params: { farmId, mediaId } }).catch(() => undefined),
    onPhone: ({ mediaId }, phone = device) => phone.mediaFiles.read({ farmId, mediaId }),
    /** A backup whose uploads go through `intercept`. */
    backUpVia: (intercept) => {
      const network = (url, init) => (url.includes('/upload') ? intercept : fetch)(url, init);
      return backUpFarm(device, account.clientWith(network), farmId);
    },
  };
}

const dropped = () => Promise.reject(new TypeError('Network request failed'));

test('a failed photo holds no record back, is reported as waiting, and goes with the next run', async () => {
  const { attach, record, backUp, backUpVia, onServer, farmId } = await farmWithCamera();
  const photo = await attach();
  await record('2026-03-02', 'death', 1);

  expect(await backUpVia(dropped)).toMatchObject({
    status: 'partial',
    sent: { records: 1, attachments: 1 },
    waitingMedia: '1 photo waiting',
  });
  expect(await backUp()).toMatchObject({ status: 'ok', waitingMedia: undefined });
  expect(await onServer(photo)).toEqual((await testPhoto()).bytes);
  expect((await rowsOnServer(server, farmId)).attachments).toEqual([photo]);
});

test('a photo whose reply was lost is not sent twice', async () => {
  const { attach, backUpVia } = await farmWithCamera();
  await attach();
  expect((await backUpVia((url, init) => fetch(url, init).then(dropped))).status).toBe('partial');
  expect((await backUpVia(dropped)).status).toBe('ok');
});

test('a file that the server turns down keeps its reason and blocks no other', async () => {
  const { attach, backUp, onServer, device, farmId } = await farmWithCamera();
  const good = await attach();
  await attach({ kind: 'photo', bytes: Buffer.from('not a picture') });

  expect((await backUp()).waitingMedia).toBe('1 photo waiting');
  expect(await onServer(good)).toBeDefined();
  expect(await readFarm(device, farmId, readWaitingMedia)).toMatchObject([
    { problem: 'A photo must be a JPEG, PNG, WebP or GIF.' },
  ]);
});

test('photos go up again when the database or the disk is put back', async () => {
  const { attach, backUp, onServer, farmId } = await farmWithCamera();
  const putBack = await dumpFarm(server, farmId);
  const loseDisk = () => server.parts.media.removeFarm(farmId);
  const photo = await attach();
  await backUp();

  for (const lose of [() => putBack().then(loseDisk), loseDisk]) {
    await lose();
    expect(await onServer(photo)).toBeUndefined();
    expect((await backUp()).status).toBe('ok');
    expect(await onServer(photo)).toBeDefined();
  }
});

test('a waiting photo is counted before a restore, and survives it', async () => {
  const { attach, backUp, onServer, device, client, farmId, purchase } = await farmWithCamera();
  const lostByServer = await attach();
  await backUp();
  await server.parts.media.removeFarm(farmId);
  const neverSent = await attach();

  const discard = await findUnsent(device, client, farmId);
  expect(discard.waitingMedia).toBe('2 photos waiting');
  await restoreFarm(device, client, farmId, { discard });
  expect(await attachmentsOf(device, farmId, purchase.id)).toHaveLength(2);
  await backUp();
  for (const photo of [lostByServer, neverSent]) expect(await onServer(photo)).toBeDefined();
});

test('a restored phone fetches new photos on mobile data, and old ones on Wi-Fi', async () => {
  let behindMs = 0;
  const farm = await farmWithCamera({ now: () => Date.now() - behindMs });
  const { attach, backUp, anotherPhone, onPhone, client } = farm;
  behindMs = YEAR_MS / 4;
  const old = await attach(await testPhoto('red'));
  behindMs = 0;
  const recent = await attach();
  await backUp();

  const phone = await anotherPhone();
  let connection = 'cellular';
  let changed;
  const subscribe = (listener) => ((changed = listener), () => undefined);
  onTestFinished(keepMediaAtHand(phone, client, { get: () => connection, subscribe }));
  await expect.poll(() => onPhone(recent, phone)).toBeDefined();

  const later = await attach();
  await backUp();
  await backUp(phone);
  await expect.poll(() => onPhone(later, phone)).toBeDefined();
  expect(await onPhone(old, phone)).toBeUndefined();

  connection = 'wifi';
  changed();
  await expect.poll(() => onPhone(old, phone)).toEqual(await onPhone(old));
  expect((await backUp(phone)).status).toBe('ok');
});

test('at the quota a file waits without being sent again, until deleting another makes room', async () => {
  const small = await startTestServer({ mediaQuotaBytes: 150_000 });
  onTestFinished(small.close);
  const { attach, backUp, backUpVia, onServer, device, farmId } = await farmWithCamera({}, small);
  const attachFile = () => attach({ kind: 'file', text: 'Lease.pdf', bytes: randomBytes(100_000) });
  const first = await attachFile();
  await backUp();
  const second = await attachFile();

  expect((await backUp()).waitingMedia).toBe('1 file waiting');
  let uploaded = 0;
  await backUpVia((url, init) => ((uploaded += init.body.length), fetch(url, init)));
  expect(uploaded).toBeLessThan(20_000);
  expect(await readFarm(device, farmId, readWaitingMedia)).toMatchObject([
    { problem: 'Your 150 kB for photos and files is full. Delete some to make room.' },
  ]);
  await deleteAttachment(device, farmId, first.id);
  expect((await backUp()).status).toBe('ok');
  expect(await onServer(first)).toBeUndefined();

  await deleteAttachment(device, farmId, second.id);
  await undoDeleteAttachment(device, farmId, first.id);
  expect((await backUp()).status).toBe('ok');
  expect(await onServer(first)).toBeDefined();
});

test('a save that fails leaves neither a row nor a file', async () => {
  const files = memoryMediaFiles();
  const keys = [];
  const write = (key, bytes) =>
    keys.push(key) === 1
      ? Promise.reject(new Error('No space left on device'))
      : files.write(key, bytes);
  const { attach, device, farmId, purchase } = await farmWithCamera({
    mediaFiles: { ...files, write },
  });

  await expect(attach()).rejects.toThrow('storage is full');
  await expect(attach({ ...(await testPhoto()), text: 'x'.repeat(5000) })).rejects.toThrow(
    'Keep this to',
  );
  expect(await attachmentsOf(device, farmId, purchase.id)).toEqual([]);
  expect(await files.read(keys[1])).toBeUndefined();
});

test('files leave the phone a month after they are deleted, or with their farm', async () => {
  let aheadMs = 0;
  const { attach, onPhone, device, farmId } = await farmWithCamera({
    now: () => Date.now() + aheadMs,
  });
  const [deleted, kept] = [await attach(), await attach()];
  await deleteAttachment(device, farmId, deleted.id);
  await removeDeletedMedia(device, farmId);
  expect(await onPhone(deleted)).toBeDefined();

  aheadMs = YEAR_MS / 10;
  await removeDeletedMedia(device, farmId);
  expect(await onPhone(deleted)).toBeUndefined();
  expect(await onPhone(kept)).toBeDefined();
  await removeFarm(device, farmId);
  expect(await onPhone(kept)).toBeUndefined();
});
