import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { changeFarm } from '@stockbook/device/farm-change';
import { afterAll, beforeAll } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { restoredPhone, syncAll } from '../support/backed-up-farm';
import { testFarm } from '../support/test-farm';
import { createAccount, startTestServer } from '../support/test-server';

export const YEAR_MS = 365 * 86_400_000;

/** One server for a test file. Its fields are there once the tests start. */
export function serverForFile() {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.close());
  return server;
}

/** A subscriber's farm with 20 ewes at North, backed up from its first phone. */
export async function backedUpFarm(server, parts = {}) {
  const account = await createAccount(server, { subscribed: true });
  const farm = await testFarm(await openNodeDevice(parts));
  const { client } = account;
  const { farmId } = farm;
  const price = { priceMode: 'total', totalCents: 200_000 };
  const purchase = await farm.record('2026-03-01', 'purchase', 20, price);
  const backUp = (device = farm.device, options = {}) =>
    backUpFarm(device, client, farmId, options);
  await backUp();
  return {
    ...farm,
    account,
    client,
    purchase,
    backUp,
    sync: (...devices) => syncAll(client, farmId, ...devices),
    anotherPhone: (otherParts?) => restoredPhone(client, farmId, otherParts),
  };
}

/** Writes records as they are, past the checks of a form: in bulk, or as another release might. */
export function writeRecords({ device, farmId, ewes }, count, fields = {}) {
  return changeFarm(device, farmId, async (change) => {
    const birth = { kind: 'birth', date: '2026-09-01', stockTypeId: ewes, quantityMilli: 1000 };
    const records = Array.from({ length: count }, (_, dayOrder) =>
      change.version('transactions', undefined, { ...birth, dayOrder, ...fields }),
    );
    await change.write(
      'transactions',
      records.map((after) => ({ after })),
    );
    return records;
  });
}

export function network(connection) {
  const listeners = new Set();
  return {
    get: () => connection,
    subscribe: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
    become(next) {
      connection = next;
      for (const listener of listeners) listener();
    },
  };
}
