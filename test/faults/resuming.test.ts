import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { getMedia } from '@stockbook/protocol/media';
import { expect, test } from 'vitest';
import { memoryMediaFiles } from '../../dev/node-device/memory-media-files';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { seededRandom } from '../../dev/seeded-random';
import { backedUpFarm } from '../backup/support';
import { dumpFarm } from '../support/backed-up-farm';
import { diskImage } from '../support/disk-image';
import { FAULTS } from './faults';
import { restore } from './operations';
import { readPhone, rehearse } from './outcomes';
import { NOW_MS, openPhone } from './phone';
import { sceneForFile } from './scene';
import { sweep } from './sweep';

const scene = sceneForFile();

/** A link that carries this many requests to a path, and then no more. */
const lasting = (requests, path) => (url, init) =>
  url.includes(path) && requests-- <= 0 ? Promise.reject(new Error('No signal')) : fetch(url, init);

test.each(FAULTS)(
  'wherever %s fails in a resumed restore, the phone is as it was, and ends as if never cut',
  async (_, fault) => {
    const { before, after } = await rehearse(scene, restore);
    const client = scene.account.clientWith(lasting(2, '/changes'));
    const cut = await openPhone(openNodeSqlite(scene.image), client, scene.facts);
    await expect(cut.attempt(restore)).rejects.toThrow('Cannot reach');
    const halfway = { ...scene, image: await cut.device.store.read(diskImage) };

    await sweep(halfway, { operation: restore, fault }, async (phone, error) => {
      if (error) {
        expect(await readPhone(phone)).toEqual(before.phone);
        await phone.attempt(restore);
      }
      expect(await readPhone(phone)).toEqual(after.phone);
    });
  },
);

async function upload({ device, client, farmId }) {
  const { status } = await backUpFarm(device, client, farmId, { automatic: true });
  if (status !== 'ok') throw new Error(`The backup was ${status}`);
}

test.each(FAULTS)(
  'wherever %s fails in a resumed upload, the file is whole or absent, and the next run ends it',
  async (_, fault) => {
    const { server } = scene;
    const { media } = server.parts;
    const mediaFiles = memoryMediaFiles();
    const farm = await backedUpFarm(server, { mediaFiles, now: () => NOW_MS });
    const { device, farmId, account, purchase } = farm;
    const bytes = seededRandom(1).bytes(60_000);
    const parent = { parentType: 'transaction', parentId: purchase.id };
    const { mediaId } = await attachMedia(device, farmId, parent, { kind: 'file', bytes });
    await backUpFarm(device, account.clientWith(lasting(0, '/upload')), farmId);
    const putBack = await dumpFarm(server, farmId);
    async function leaveHalfSent() {
      await putBack();
      await media.removeFarm(farmId);
      const file = { userId: account.id, farmId, mediaId, size: bytes.length };
      await media.pieces.add(file, 0, bytes.subarray(0, 30_000));
    }
    const stored = () =>
      farm.client.call(getMedia, { params: { farmId, mediaId } }).then(
        (found) => (Buffer.compare(found, bytes) === 0 ? 'whole' : 'damaged'),
        ({ code }) => code,
      );

    await leaveHalfSent();
    const image = await device.store.read(diskImage);
    const halfway = { server, account, image, facts: { farmId, mediaFiles } };
    await sweep(halfway, { operation: upload, fault }, async (phone, error) => {
      if (error) {
        expect(['whole', 'notFound']).toContain(await stored());
        await phone.attempt(upload);
      }
      expect(await stored()).toBe('whole');
      await leaveHalfSent();
    });
  },
);
