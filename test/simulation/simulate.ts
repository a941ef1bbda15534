import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readRefused } from '@stockbook/device/attention/refused-rows';
import { openFarm, readFarm } from '@stockbook/device/device';
import { rowsOnServer } from '../support/backed-up-farm';
import { shrinkBatches } from '../support/small-batches';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';
import { checkConvergence } from './check-convergence';
import { checkStatus, statusOn } from './check-status';
import { checkStock } from './check-stock';
import { checkVersions } from './check-versions';
import { Phone } from './phone';
import { dumpServer, makeChange, startBackup, startRestore, takeStep } from './steps';
import { writeUnchecked } from './user-changes';
import { World } from './world';

const STEPS = 160;
const ALL = 10_000;

async function setUp(world) {
  const { random, phones } = world;
  world.faultRate = random.pick([0.03, 0.1, 0.25]);
  // In the other runs no phone is lost and nothing is given up, so no version has any excuse.
  world.destroysData = random.chance(0.4);
  for (const name of ['A', 'B', 'C']) phones.push(await new Phone(world, name).startApp());

  const [first, ...others] = phones;
  const farm = await testFarm(first.device);
  world.farmId = farm.farmId;
  await farm.record('2025-08-01', 'purchase', 200, { priceMode: 'total', totalCents: 2_000_000 });
  world.witness.noteSave({}, await first.rows());
  await dumpServer(world);
  startBackup(world, first);
  await world.drain();
  await dumpServer(world);
  for (const phone of others) startRestore(world, phone);
  await world.drain();
}

async function backUp(world, phone) {
  if (phone.hasFarm) startBackup(world, phone, true);
  else startRestore(world, phone);
  await world.drain();
}

/** The faults stop, users mend what the server refused, and the phones back up until all is quiet. */
async function calmDown(world) {
  const { network, farmId } = world;
  for (const phone of world.phones) phone.diesAt = Infinity;
  await world.drain();
  const phones = world.phones.toSorted((a, b) => b.hasFarm - a.hasFarm);
  for (const phone of phones) {
    // Home leaves out what is dated after a phone's own today.
    phone.clockErrorMs = 0;
    if (phone.hasFarm) await openFarm(phone.device, farmId);
    await backUp(world, phone);
    const refused = await readFarm(phone.device, farmId, (farm) => readRefused(farm, ALL));
    for (const { row } of refused) {
      const mend = (at) => writeUnchecked(at, row.id, { quantityMilli: 9000 });
      await makeChange(world, phone, ['mend refused row', 1, mend]);
    }
    if (refused.length > 0) await backUp(world, phone);
  }
  while (network.strays.length > 0) await network.deliverStray();
  // What a phone fetches may call for a row of its own, which the others must then fetch.
  for (let round = 1; ; round++) {
    const before = await rowsOnServer(world.server, farmId);
    for (const phone of phones) await backUp(world, phone);
    if (isDeepStrictEqual(before, await rowsOnServer(world.server, farmId))) break;
    assert(round < 5, 'The phones never stop answering each other');
  }
  for (const phone of phones) {
    assert.equal(phone.lastRun.status, 'ok', `The last backup: ${JSON.stringify(phone.lastRun)}`);
    assert.equal((await statusOn(world, phone)).tone, 'good');
    await checkStatus(world, phone);
  }
}

async function check(world) {
  const { server, farmId, phones, witness } = world;
  const rows = await rowsOnServer(server, farmId);
  await checkConvergence(world, rows);
  await checkStock(world, rows);
  const shown = await readFarm(phones[0].device, farmId, (farm) => readConflicts(farm, ALL));
  checkVersions(
    witness,
    rows,
    shown.map(({ id }) => id),
  );
  return rows;
}

/** One run. A seed always gives the same `trace`, and the same `rows` or `failure`. */
export async function simulate(server, seed) {
  shrinkBatches();
  const world = new World(server, await createAccount(server, { subscribed: true }), seed);
  const { trace, witness } = world;
  try {
    await setUp(world);
    for (let step = 0; step < STEPS; step++) await takeStep(world);
    await calmDown(world);
    return { trace, witness, rows: await check(world) };
  } catch (failure) {
    return { trace, witness, failure };
  } finally {
    for (const phone of world.phones) await phone.killApp().then(() => phone.disk.close());
    // A replay makes the same ids.
    await server.db.deleteFrom('users').where('id', '=', world.account.id).execute();
    await server.parts.media.removeFarm(world.farmId);
  }
}
