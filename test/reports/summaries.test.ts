import { readFarm, farmSetup } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import { workWhileIdle } from '@stockbook/device/idle-work';
import { ledgerSource } from '@stockbook/device/ledger/source';
import { listRecords } from '@stockbook/device/records/list-records';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import { buildReport, REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { FIRST_DAY } from '@stockbook/domain/values/day';
import { viewReport } from '@stockbook/protocol/view';
import { ledgerSource as serverSource } from '@stockbook/server/view/ledger-source';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { generateFarm } from '../../bench/farm/generate';
import { restoredPhone, rowsOnDevice, syncAll } from '../support/backed-up-farm';
import { deviceOnSetDay, SET_TIME } from '../support/set-day';
import { createAccount, startTestServer } from '../support/test-server';

const WHOLE_MONTHS = { from: '2025-07-01', to: '2026-06-30' };
const RAGGED = { from: '2025-09-02', to: '2026-12-30' };
const FROM_SUMMARIES = ['stock', 'reconciliation', 'trading-account', 'treatments'];

let server, client, device, other, farmId;

beforeAll(async () => {
  server = await startTestServer();
  ({ client } = await createAccount(server, { subscribed: true }));
  other = await deviceOnSetDay();
  farmId = await generateFarm(other, 1500, 5);
  await syncAll(client, farmId, other);
  device = await restoredPhone(client, farmId, { now: () => SET_TIME.getTime() });
});
afterAll(() => server.close());

async function liveRecords() {
  const { transactions } = await rowsOnDevice(device, farmId);
  return transactions.filter(({ deletedAt }) => !deletedAt).sort(comparePositions);
}

async function expectPlainReplay(reports, query) {
  const records = await liveRecords();
  const plain = {
    ...ledgerSource(device, farmId),
    checkpoint: async () => ({ day: FIRST_DAY, holdings: [] }),
    summaries: async () => new Map(),
    records: async ({ from, to }) => records.filter(({ date }) => from <= date && date <= to),
  };
  for (const report of reports) {
    const replayed = await buildReport(report, plain, query, await farmSetup(device, farmId));
    expect(await farmReport(device, farmId, report, query)).toEqual(replayed);
    expect(await client.call(viewReport, { params: { farmId, report }, query })).toEqual(replayed);
  }
}

test('the phone and the server keep a summary of each whole month, and report as a plain replay does', async () => {
  await workWhileIdle(device);
  await expectPlainReplay(REPORT_NAMES, RAGGED);
  await expectPlainReplay(FROM_SUMMARIES, WHOLE_MONTHS);
  for (const source of [ledgerSource(device, farmId), serverSource(server.db, farmId)]) {
    expect((await source.summaries(WHOLE_MONTHS)).size).toBe(12);
    const months = [...(await source.summaries(RAGGED)).keys()].sort();
    expect([months[0], months.at(-1)]).toEqual(['2025-10-01', '2026-11-01']);
  }
});

test('idle time learns what each past month holds for search, and again after an edit', async () => {
  const monthsKnown = async () =>
    (await readFarm(device, farmId, ({ sql }) => sql.all('SELECT 1 FROM month_contents'))).length;
  await workWhileIdle(device);
  expect(await monthsKnown()).toBe(120);
  expect(await listRecords(device, farmId, { search: 'alpaca' })).toEqual({ records: [] });

  const [{ id }] = await liveRecords();
  await changeFarm(device, farmId, (change) =>
    change.edit('transactions', id, { notes: 'Alpaca' }),
  );
  await workWhileIdle(device);
  expect((await listRecords(device, farmId, { search: 'alpaca' })).records).toMatchObject([{ id }]);
});

const CHANGES = {
  'an edit before the range': (change, first) =>
    change.edit('transactions', first('purchase', '2024-01-01').id, { quantityMilli: 900_000 }),
  'a deleted count': (change, first) => change.remove('transactions', first('count').id),
  'a death moved to a later month': (change, first) =>
    change.edit('transactions', first('death').id, { date: '2026-10-31' }),
  'a treatment put before sales': (change, first) => {
    const { stockTypeId } = first('sale');
    return change.add('transactions', {
      ...{ kind: 'treatment', date: '2025-09-30', dayOrder: 0, stockTypeId, everywhere: true },
      ...{ quantityMilli: 0, product: change.device.writerId, meatDays: 300 },
    });
  },
  'an edit that leaves stock alone': (change, first) =>
    change.edit('transactions', first('treatment', '2025-09-30').id, {
      dose: change.device.writerId,
    }),
};

test.each(Object.keys(CHANGES))('no summary outlasts %s, made here or fetched', async (name) => {
  for (const writer of [device, other]) {
    await workWhileIdle(device);
    const records = await liveRecords();
    const first = (kind, from = '2025-10-01') =>
      records.find((each) => each.kind === kind && each.date >= from);
    await changeFarm(writer, farmId, (change) => CHANGES[name](change, first));
    await syncAll(client, farmId, other, device);
    await expectPlainReplay(FROM_SUMMARIES, RAGGED);
  }
});

test('idle work that is called off takes no turn of the store', async () => {
  const stop = new AbortController();
  const { turns } = device.store;
  const working = workWhileIdle(device, stop.signal);
  stop.abort();
  await working;
  expect(device.store.turns).toBe(turns);
});
