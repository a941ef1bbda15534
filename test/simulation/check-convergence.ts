import { withoutUndefined } from '@stockbook/domain/values/without-undefined';
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { readHerd } from '@stockbook/device/animals/read-herd';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { listMedia } from '@stockbook/protocol/media';
import { viewStock } from '@stockbook/protocol/view';
import { restoredPhone, rowsOnDevice, stockShown } from '../support/backed-up-farm';
import { checkAnimals } from './tag-changes';

/** One day in each of the years that the phones' clocks may show. */
const DAYS = ['2025-10-01', '2026-09-10', '2027-12-31'];

function checkSame(actual, expected, what) {
  if (isDeepStrictEqual(actual, expected)) return;
  const { message } = new assert.AssertionError({ actual, expected, operator: 'deepStrictEqual' });
  assert.fail(`Not converged: ${what}\n${message}`);
}

async function checkFiles({ directClient, farmId, phones }, { attachments }) {
  const { mediaIds } = await directClient.call(listMedia, { params: { farmId }, query: {} });
  for (const { mediaId } of attachments.filter((row) => row.mediaId && !row.deletedAt)) {
    for (const { mediaFiles } of phones) {
      if (await mediaFiles.read({ farmId, mediaId })) {
        assert(mediaIds.includes(mediaId), `The server lacks the file ${mediaId}`);
      }
    }
  }
}

function checkPutRight({ farms: [farm], stockTypes, locations, contacts, transactions }) {
  const deleted = [...stockTypes, ...locations, ...contacts].filter((row) => row.deletedAt);
  for (const record of transactions.filter((row) => !row.deletedAt)) {
    const gone = deleted.find(({ id }) => Object.values(record).includes(id));
    assert(!gone, `Deleted, and in use by ${record.id}: ${gone?.id}`);
    assert.equal(
      record.weightUnit ?? farm.weightUnit,
      farm.weightUnit,
      `In another unit: ${record.id}`,
    );
  }
}

/** Every phone, the website, and a new phone that derives its stock from nothing, all agree. */
export async function checkConvergence(world, serverRows) {
  const { directClient, farmId, phones } = world;
  const fresh = await restoredPhone(directClient, farmId, { now: () => world.nowMs });
  const website = [];
  for (const day of DAYS) {
    website.push(await directClient.call(viewStock, { params: { farmId }, query: { day } }));
  }
  for (const { name, device } of [...phones, { name: 'a new phone', device: fresh }]) {
    checkSame(await rowsOnDevice(device, farmId), serverRows, `the rows of ${name}`);
    checkSame(stockShown(device, farmId), stockShown(fresh, farmId), `Home on ${name}`);
    for (const now of (await readHerd(fresh, farmId)).all)
      checkSame((await readHerd(device, farmId)).get(now.animal.id), now, `an animal on ${name}`);
    for (const stock of website) {
      const derived = withoutUndefined(await stockAsAt(device, farmId, stock.day));
      checkSame(derived, stock, `the stock of ${name} on ${stock.day}`);
    }
  }
  await fresh.store.close();
  await checkFiles(world, serverRows);
  checkPutRight(serverRows);
  checkAnimals(serverRows);
}
