import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { Backups } from '@stockbook/device/backup/backups';
import { deleteFarm } from '@stockbook/device/backup/delete-farm';
import { backupStatus, describeLacking } from '@stockbook/device/backup/status';
import { FORMAT } from '@stockbook/domain/model/format';
import { expect, test } from 'vitest';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { testPhoto } from '../support/photos';
import { backedUpFarm, network, serverForFile, writeRecords } from './support';

const server = serverForFile();

const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const failing = async () =>
  Response.json({ code: 'serverFault', message: 'It broke.' }, { status: 500 });
const only = (path, answer) => (url, init) => (url.includes(path) ? answer : fetch)(url, init);
const toNoRoute = (url, init) => fetch(`${url}/gone`, init);
const retyped = (contentType) => (url, init) => {
  const isRows = init.headers['content-type']?.includes('format');
  return fetch(url, {
    ...init,
    headers: { ...init.headers, ...(isRows && { 'content-type': contentType }) },
  });
};

const record = (farm) => writeRecords(farm, 1);
const photo = async ({ device, farmId, purchase }) =>
  attachMedia(
    device,
    farmId,
    { parentType: 'transaction', parentId: purchase.id },
    await testPhoto(),
  );

async function recordElsewhere(farm) {
  const device = await farm.anotherPhone();
  await record({ ...farm, device });
  await farm.backUp(device);
}

const ON_PHONE = 'Saved on this device';
const UNCHECKED = 'Could not check the backup';
const NO_SERVER = 'Cannot reach the server';
const OLD_SERVER = 'The server has not been updated';

/** What happens; then the tone, title and lines of the status, and what signing out warns of. */
const CASES = {
  'all is well': [{ before: record }, ['good', 'Backed up'], ''],
  offline: [{ online: false }, ['neutral', 'Backed up', 'No connection'], ''],
  'offline with a change': [
    { online: false, before: record },
    ['neutral', ON_PHONE, '1 change to back up', 'No connection'],
    '1 change',
  ],
  'the server is down': [{ link: noSignal }, ['attention', UNCHECKED, NO_SERVER], ''],
  'the server is down, with a change': [
    { link: noSignal, before: record },
    ['attention', ON_PHONE, '1 change to back up', NO_SERVER],
    '1 change',
  ],
  'a Wi-Fi sign-in page answers': [
    { link: async () => new Response('<h1>Welcome'), before: record },
    ['attention', ON_PHONE, '1 change to back up', 'sign-in page'],
    '1 change',
  ],
  'the sign-in has ended': [{ signInEnded: true }, ['attention', UNCHECKED, 'Sign in again'], ''],
  'a row is refused': [
    { before: (farm) => writeRecords(farm, 1, { quantityMilli: 0 }), lasts: true },
    ['attention', ON_PHONE, 'The server refused 1 change'],
    '1 refused change',
  ],
  'a photo is waiting': [
    { before: photo, link: only('/upload', failing) },
    ['neutral', 'Records backed up', '1 photo waiting'],
    '1 photo waiting',
  ],
  'a fetch fails': [
    { before: recordElsewhere, link: only('/changes', failing) },
    ['attention', UNCHECKED, 'It broke.'],
    '',
  ],
  'the backup is deleted': [
    {
      before: async (farm) => deleteFarm(await farm.anotherPhone(), farm.client, farm.farmId),
      lasts: true,
    },
    ['attention', ON_PHONE, 'deleted from another device'],
    '1 whole farm whose backup was deleted',
  ],
  'the app sends no format': [
    { before: record, link: retyped('application/json') },
    ['attention', ON_PHONE, '1 change to back up', 'Update the app'],
    '1 change',
  ],
  'the app is of an older format': [
    { link: retyped(`application/vnd.stockbook+json; format=${FORMAT - 1}`) },
    ['attention', UNCHECKED, 'Update the app'],
    '',
  ],
  'the server is of an older format': [
    { before: record, link: retyped(`application/vnd.stockbook+json; format=${FORMAT + 1}`) },
    ['attention', ON_PHONE, '1 change to back up', OLD_SERVER],
    '1 change',
  ],
  'the server lacks the route, and not the farm': [
    { before: record, link: toNoRoute },
    ['attention', ON_PHONE, '1 change to back up', OLD_SERVER],
    '1 change',
  ],
};

test.each(Object.entries(CASES))('the status when %s', async (_, [events, shown, lacking]) => {
  const farm = await backedUpFarm(server);
  const { device, farmId, account } = farm;
  const { format } = device;

  /** After a round, and then a restart. */
  async function look({ link = fetch, online = true, signInEnded = false }) {
    const client = account.clientWith(link);
    await new Backups(device, client, network(online ? 'wifi' : 'offline')).backUpWhatIsDue();
    const restarted = new Backups(device, client, network('offline'));
    await restarted.backUpWhatIsDue();
    const facts = restarted.get().farms[farmId];
    const now = { online, signInEnded, format, nowMs: device.now() };
    const { tone, title, detail } = backupStatus(facts, now);
    const lines = detail.split('\n').filter((line) => !line.startsWith('Last backup: '));
    return [[tone, title, ...lines], describeLacking([facts], format)];
  }

  await events.before?.(farm);
  expect(await look(events)).toEqual([
    shown.map((words) => expect.stringContaining(words)),
    lacking,
  ]);
  if (events.lasts) return;
  expect(await look({})).toEqual([['good', 'Backed up'], '']);
  expect(await rowsOnServer(server, farmId)).toEqual(await rowsOnDevice(device, farmId));
});
