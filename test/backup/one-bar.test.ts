import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { Backups } from '@stockbook/device/backup/backups';
import { fetchMedia } from '@stockbook/device/media/download-media';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { seededRandom } from '../../dev/seeded-random';
import { restoredPhone, rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { testPhoto } from '../support/photos';
import { openSlowLink } from '../support/slow-link';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';
import { handKeptFarm } from './hand-kept-farm';
import { backedUpFarm, network, serverForFile, writeRecords } from './support';

const server = serverForFile();
let account, large;

beforeAll(async () => {
  account = await createAccount(server, { subscribed: true });
  large = await handKeptFarm(20_000);
  await backUpFarm(large.device, account.client, large.farmId);
});

async function through(settings, { clientWith } = account) {
  const link = await openSlowLink(server.url, settings);
  onTestFinished(link.close);
  return { ...link, client: clientWith(link.fetch) };
}

const stampsOn = ({ store }) =>
  store.read((sql) =>
    sql.all(`SELECT count(*), total(length(body)), group_concat(id ORDER BY id) FROM records`),
  );

test.each([
  [{ kilobits: 64 }, 60],
  [{ kilobits: 256, cuts: true }, 70],
])('20,000 records are restored at %j, in under %i bytes each', async (settings, mostBytes) => {
  const { client, now, counts } = await through(settings);
  const phone = await restoredPhone(client, large.farmId, { now });
  expect(await stampsOn(phone)).toEqual(await stampsOn(large.device));
  expect(counts.down / 20_000).toBeLessThan(mostBytes);
  expect(counts.cuts > 0).toBe(settings.cuts ?? false);
});

test.each([
  [{ kilobits: 64 }, 60],
  [{ kilobits: 64, cuts: true }, 80],
  [{ kilobits: 16, cuts: true }, 120],
])('5,000 records are backed up at %j, in under %i bytes each', async (settings, mostBytes) => {
  const { client, now, counts } = await through(settings);
  const { device, farmId } = await handKeptFarm(5000, { now });
  expect(await backUpFarm(device, client, farmId)).toMatchObject({ status: 'ok' });
  expect((await rowsOnServer(server, farmId)).transactions).toHaveLength(5000);
  expect(counts.up / 5000).toBeLessThan(mostBytes);
  expect(counts.cuts > 0).toBe(settings.cuts ?? false);
});

test('a change that is too large to arrive between two cuts comes in parts', async () => {
  const farm = await backedUpFarm(server);
  const { client, now, counts } = await through({ kilobits: 24, cuts: true }, farm.account);
  const fetching = await farm.anotherPhone({ now });
  const { between } = seededRandom(1);
  for (let paddock = 0; paddock < 20; paddock++) {
    const ring = Array.from({ length: 800 }, () =>
      [175, -41].map((at) => at + between(0, 1e9) / 1e9),
    );
    await addNamed(farm.device, farm.farmId, 'locations', {
      name: `${paddock}`,
      boundary: [[ring]],
    });
  }
  await farm.backUp();

  const rows = await rowsOnServer(server, farm.farmId);
  expect(await backUpFarm(fetching, client, farm.farmId)).toMatchObject({ status: 'ok' });
  for (const phone of [fetching, await restoredPhone(client, farm.farmId, { now })]) {
    expect(await rowsOnDevice(phone, farm.farmId)).toEqual(rows);
  }
  expect(counts.cuts).toBeGreaterThan(5);
});

test('a 4 MB photo gets there and back through cuts, and a record saved meanwhile goes first', async () => {
  const size = 4_000_000;
  const link = await through({ kilobits: 64, cuts: true });
  const farm = await backedUpFarm(server, { now: link.now });
  const { device, farmId, purchase } = farm;
  const photo = await testPhoto();
  const bytes = Buffer.concat([photo.bytes, Buffer.alloc(size, 'Any seven')], size);
  const parent = { parentType: 'transaction', parentId: purchase.id };
  const { mediaId } = await attachMedia(device, farmId, parent, { ...photo, bytes });

  let upAtSave, upAtBatch;
  const client = farm.account.clientWith(async (url, init) => {
    if (!upAtSave && link.counts.up > size / 4) {
      upAtSave = link.counts.up;
      await writeRecords(farm, 1);
    }
    if (url.endsWith('/backup')) upAtBatch = link.counts.up;
    return link.fetch(url, init);
  });
  const backups = new Backups(device, client, network('cellular'));
  onTestFinished(backups.start());
  await backups.backUpWhatIsDue();
  await backups.backUpWhatIsDue();

  expect((await rowsOnServer(server, farmId)).transactions).toHaveLength(2);
  // Five seconds of this link.
  expect(upAtBatch - upAtSave).toBeLessThan(40_000);
  expect(link.counts.up).toBeLessThan(size * 1.3);
  expect(link.counts.cuts).toBeGreaterThan(25);

  const other = await farm.anotherPhone();
  await fetchMedia(other, client, { farmId, mediaId });
  expect(bytes.equals(await other.mediaFiles.read({ farmId, mediaId }))).toBe(true);
});

test('of 30 farms the changed ones go first, and with none changed one request does', async () => {
  const agent = await createAccount(server, { subscribed: true });
  const { client, requests } = await through({ kilobits: 256 }, agent);
  const device = await openNodeDevice();
  const farms = [];
  while (farms.length < 30) farms.push(await testFarm(device));
  const backups = new Backups(device, client, network('cellular'));
  const requestsOf = async (round) => {
    requests.length = 0;
    expect((await round()).map(({ status }) => status)).toEqual(farms.map(() => 'ok'));
    return requests.map((path) => {
      const farm = farms.findIndex(({ farmId }) => path.includes(farmId));
      return farm < 0 ? path : farm;
    });
  };
  const whatIsDue = () => backups.backUpWhatIsDue();
  await whatIsDue();
  expect(await requestsOf(whatIsDue)).toEqual(['/backups/check']);
  expect(await requestsOf(() => backups.backUpNow())).toEqual(['/backups/check']);

  const other = await restoredPhone(agent.client, farms[10].farmId);
  await writeRecords({ ...farms[10], device: other }, 1);
  await backUpFarm(other, agent.client, farms[10].farmId);
  await writeRecords(farms[29], 1);
  expect([...new Set(await requestsOf(whatIsDue))]).toEqual([29, '/backups/check', 10]);
  expect((await rowsOnDevice(device, farms[10].farmId)).transactions).toHaveLength(1);
});
