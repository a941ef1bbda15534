import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { restoreFarm } from '@stockbook/device/backup/restore-farm';
import { farmSetup } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { rebuildLedger } from '@stockbook/device/ledger/rebuild';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { fillOldCheckpoints } from '@stockbook/device/ledger/whole-farm';
import { januaryOf } from '@stockbook/domain/ledger/checkpoint';
import { addMonths } from '@stockbook/domain/values/day';
import { ApiError } from '@stockbook/protocol/api-error';
import { fetchOldYears } from '@stockbook/protocol/sync/routes';
import { viewStock } from '@stockbook/protocol/view';
import { expect, test } from 'vitest';
import { generateFarm } from '../../bench/farm/generate';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { createAccount } from '../support/test-server';
import { serverForFile, writeRecords } from './support';

const server = serverForFile();

/** Ten years of every kind of record, with an old shortfall and tags, and notes enough to be a large farm. */
async function oldFarm(seed) {
  const { client } = await createAccount(server, { subscribed: true });
  const device = await openNodeDevice();
  const farmId = await generateFarm(device, 300, seed);
  const [{ id: ewes }] = (await farmSetup(device, farmId)).stockTypes;
  const yearsAgo = (years) => addMonths(device.today(), -12 * years);
  const loseOne = (phone, years, count = 1, notes?) =>
    writeRecords({ device: phone, farmId, ewes }, count, {
      kind: 'death',
      date: yearsAgo(years),
      notes,
    });
  await loseOne(device, 7, 400, 'Found in the gully. '.repeat(190));
  const backUp = () => backUpFarm(device, client, farmId);
  await backUp();

  /** Gives the January that the server let it start from. */
  async function restore(phone, ask = (send, input) => send(input)) {
    let given;
    const send = async (input) => (given = await client.call(fetchOldYears, input));
    const call = (route, input) =>
      route === fetchOldYears ? ask(send, input) : client.call(route, input);
    await restoreFarm(phone, { ...client, call }, farmId);
    return given?.oldYears?.day;
  }
  const openWebsite = (day = device.today()) =>
    client.call(viewStock, { params: { farmId }, query: { day } });
  return { device, farmId, yearsAgo, loseOne, backUp, restore, openWebsite };
}

/** Holdings may be listed in any order. */
async function derived({ store }, tables) {
  const inOrder = (key, value) =>
    ['stocked', 'emptied'].includes(key)
      ? JSON.parse(value)
          .map((each) => JSON.stringify(each))
          .sort()
      : value;
  const rows = [];
  for (const table of tables)
    rows.push(...(await store.read((sql) => sql.all(`SELECT * FROM ${table}`))));
  return rows.map((row) => JSON.stringify(row, inOrder)).sort();
}

async function expectSameAsReplayed(phone, farmId) {
  const current = ['holdings', 'findings', 'passages'];
  const atOnce = await derived(phone, current);
  while (await changeFarm(phone, farmId, fillOldCheckpoints));
  const filled = await derived(phone, ['checkpoints']);
  await changeFarm(phone, farmId, (change) => rebuildLedger(change));
  expect(atOnce).toEqual(await derived(phone, current));
  expect(filled).toEqual(await derived(phone, ['checkpoints']));
}

test.each([
  [1, 0, 1],
  [2, 4, 4],
])(
  'a restore starts from the latest January that the server has: seed %i',
  async (seed, built, from) => {
    const { device, farmId, yearsAgo, restore, openWebsite } = await oldFarm(seed);
    await openWebsite(yearsAgo(built));
    const phone = await openNodeDevice();
    expect(await restore(phone)).toBe(januaryOf(yearsAgo(from)));
    for (const years of [6, 3, 1, 0]) {
      const day = yearsAgo(years);
      expect(await stockAsAt(phone, farmId, day)).toEqual(await stockAsAt(device, farmId, day));
    }
    await expectSameAsReplayed(phone, farmId);
  },
);

test('an old record entered before the old checkpoints are filled in counts in every year after', async () => {
  const { farmId, loseOne, restore, openWebsite } = await oldFarm(3);
  await openWebsite();
  const phone = await openNodeDevice();
  expect(await restore(phone)).toBeDefined();
  await changeFarm(phone, farmId, fillOldCheckpoints);
  for (const years of [5, 12, 1]) await loseOne(phone, years);
  await expectSameAsReplayed(phone, farmId);
});

test('the server’s figures are not used for other records than the phone has, or other rules', async () => {
  const { device, farmId, loseOne, backUp, restore, openWebsite } = await oldFarm(4);
  const phone = await openNodeDevice();
  const otherwise = [
    (send, input) => send({ ...input, body: { ...input.body, ledgerVersion: 1 } }),
    () => Promise.reject(new ApiError('offline', 'No signal.')),
    async (send, input) => {
      await loseOne(device, 8);
      await backUp();
      await openWebsite();
      return send(input);
    },
  ];
  await openWebsite();
  for (const ask of otherwise) expect(await restore(phone, ask)).toBeUndefined();
  await expectSameAsReplayed(phone, farmId);

  await loseOne(phone, 9);
  expect(await restore(phone)).toBeDefined();
  await expectSameAsReplayed(phone, farmId);
});
