import { attachNote } from '@stockbook/device/attachments/save-attachment';
import { readFarm } from '@stockbook/device/device';
import { readBalancesEverHeld } from '@stockbook/device/ledger/holdings';
import { ledgerSource, stockAsAt } from '@stockbook/device/ledger/source';
import { deleteRecord, editRecord } from '@stockbook/device/records/save-record';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { comparePositions } from '@stockbook/domain/ledger/placement';
import { compareNames, createSetup } from '@stockbook/domain/model/setup';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { recordMatcher } from '@stockbook/domain/records/filter';
import { isTrade } from '@stockbook/domain/records/kinds';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { presetRange } from '@stockbook/domain/reports/ranges';
import { stockReport } from '@stockbook/domain/reports/stock';
import { tradingReport } from '@stockbook/domain/reports/trading';
import { addDays, startOfMonth } from '@stockbook/domain/values/day';
import * as view from '@stockbook/protocol/view';
import { writeFarm } from '@stockbook/server/farms/farm-write';
import { readLedger } from '@stockbook/server/view/checkpoints';
import { readStock } from '@stockbook/server/view/read-stock';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { generateCalves } from '../../bench/farm/calves';
import { generateFarm } from '../../bench/farm/generate';
import { generateTaggedFarm } from '../../bench/farm/tagged';
import { rowsOnDevice, syncAll } from '../support/backed-up-farm';
import { deviceOnSetDay } from '../support/set-day';
import { testFarm } from '../support/test-farm';
import { createAccount, startTestServer } from '../support/test-server';

let server, client;

beforeAll(async () => {
  server = await startTestServer();
  ({ client } = await createAccount(server));
});
afterAll(() => server.close());

const backUp = ({ farmId, device }) => syncAll(client, farmId, device);
const read = (route, { farmId }, query?, params = {}) =>
  client.call(route, { params: { farmId, ...params }, query });

describe('ten years of records', () => {
  let farm, setup, records;

  beforeAll(async () => {
    const device = await deviceOnSetDay();
    farm = { device, farmId: await generateFarm(device, 400, 3) };
    await backUp(farm);
    setup = createSetup(await read(view.viewSetup, farm));
    records = (await rowsOnDevice(device, farm.farmId)).transactions.sort(comparePositions);
  });

  async function everyPage(query) {
    const ids = [];
    let after;
    do {
      const page = await read(view.viewRecords, farm, { ...query, after });
      ids.push(...page.records.map(({ id }) => id));
      after = page.next;
    } while (after);
    return ids;
  }

  test('give the stock and the reports that the phone gives', async () => {
    const { device, farmId } = farm;
    for (const daysAgo of [2000, 0, 4000, 700]) {
      const day = addDays(device.today(), -daysAgo);
      expect(await read(view.viewStock, farm, { day })).toEqual(
        await stockAsAt(device, farmId, day),
      );
      const range = { from: addDays(day, -200), to: day };
      for (const report of REPORT_NAMES) {
        expect(await read(view.viewReport, farm, range, { report })).toEqual(
          await farmReport(device, farmId, report, range),
        );
      }
    }
  });

  test('give the map the phone’s paddocks, with when each was left', async () => {
    const { balances } = await read(view.viewMap, farm, { day: farm.device.today() });
    const byId = (list) => Object.fromEntries(list.map((balance) => [balance.id, balance]));
    const onPhone = await readFarm(farm.device, farm.farmId, readBalancesEverHeld);
    expect(onPhone.some(({ quantityMilli }) => quantityMilli === 0)).toBe(true);
    expect(byId(balances)).toEqual(byId(onPhone));
  });

  test('give a dashboard that agrees with the phone’s reports', async () => {
    const source = ledgerSource(farm.device, farm.farmId);
    const today = farm.device.today();
    for (const day of [today, startOfMonth(today), addDays(today, -3400), addDays(today, 500)]) {
      const [charted, year] = ['twelveMonths', 'thisYear'].map((name) =>
        presetRange(name, day, {}),
      );
      const { onHand, headOverTime } = await stockReport(source, charted, setup);
      const { sale, purchase } = await tradingReport(source, year, setup);
      const dashboard = await read(view.viewDashboard, farm, { day });
      expect([dashboard.stock, dashboard.headOverTime]).toEqual([onHand, headOverTime]);
      expect(dashboard.netCentsThisYear).toEqual({
        sale: sale.total.netCents,
        purchase: purchase.total.netCents,
      });
      for (const point of headOverTime.filter((_, index) => index % 40 === 0)) {
        expect(point.head).toBe((await stockAsAt(farm.device, farm.farmId, point.day)).head);
      }
    }
  });

  test('are paged in every order with none missed or repeated', async () => {
    const byName = (name) => (a, b) => compareNames(name(a) ?? '', name(b) ?? '');
    const orders = {
      date: () => 0,
      kind: byName(({ kind }) => kind),
      stockType: byName((record) => setup.stockTypeName(record.stockTypeId)),
      location: byName((record) => setup.location(record.locationId)?.name),
      contact: byName((record) => setup.contact(record.contactId)?.name),
      quantity: (a, b) => a.quantityMilli - b.quantityMilli,
      net: (a, b) => tradeAmounts(a).netCents - tradeAmounts(b).netCents,
    };
    for (const sort of view.RECORD_SORTS) {
      const listed = records.filter(({ kind }) => sort !== 'net' || isTrade(kind));
      const isBlank = (record) => ['location', 'contact'].includes(sort) && !record[`${sort}Id`];
      const blanksLast = (list) =>
        [...list].sort((a, b) => isBlank(a) - isBlank(b)).map(({ id }) => id);
      expect(await everyPage({ sort, order: 'asc' })).toEqual(
        blanksLast(listed.sort(orders[sort])),
      );
      expect(await everyPage({ sort })).toEqual(blanksLast(listed.reverse()));
    }
  });

  test('are filtered as the phone filters them', async () => {
    const moved = records.find(({ toLocationId }) => toLocationId);
    const sold = records.find(({ kind, priceMode }) => kind === 'sale' && priceMode);
    const filters = [
      { kind: 'sale', from: records[100].date, to: records[300].date },
      { stockTypeId: moved.stockTypeId },
      { locationId: moved.toLocationId },
      { contactId: records.find(({ contactId }) => contactId).contactId },
      { contactId: 'none' },
      { reconciled: true },
      { search: 'ANGUS  purch' },
      { search: `sold ${tradeAmounts(sold).grossCents / 100}` },
      { search: `$${tradeAmounts(sold).netCents / 100}` },
      { search: `moved ${moved.quantityMilli / 1000}` },
    ];
    for (const filter of filters) {
      const ids = records.filter(recordMatcher(filter, setup)).map(({ id }) => id);
      expect(ids.length).toBeGreaterThan(0);
      expect(await everyPage({ ...filter, order: 'asc' })).toEqual(ids);
    }
  });

  test('have no page for a cursor that was not given out', async () => {
    await expect(read(view.viewRecords, farm, { after: '1_x' })).rejects.toMatchObject({
      status: 400,
    });
  });
});

test('a search ignores case and accents, and takes its signs literally', async () => {
  const farm = await testFarm();
  const notes = ['By the KŌWHAI tree', '100% "dry" a\\b', "O'Neill's_gate"];
  for (const note of notes) await farm.record('2025-01-01', 'purchase', 1, { notes: note });
  await backUp(farm);
  const found = async (search) =>
    (await read(view.viewRecords, farm, { search })).records.map((record) => record.notes);
  expect(await found('kowhai ewes')).toEqual([notes[0]]);
  expect(await found('% "DRY" a\\b')).toEqual([notes[1]]);
  expect(await found("'s_")).toEqual([notes[2]]);
});

test('the dashboard, the map and a record show what was backed up, to its owner alone', async () => {
  const farm = await testFarm();
  const { device, farmId } = farm;
  const { id } = await farm.record('2025-01-01', 'purchase', 20);
  await editRecord(device, farmId, id, { quantityMilli: 21_000 });
  await editRecord(device, farmId, id, { quantityMilli: 22_000 });
  await attachNote(device, farmId, { parentType: 'transaction', parentId: id }, 'Two extra');
  const startedAt = Date.now();
  await backUp(farm);

  const day = device.today();
  const dashboard = await read(view.viewDashboard, farm, { day });
  expect(dashboard).toMatchObject({
    unreconciled: 1,
    stock: { head: 22 },
    latestRecords: [{ id }],
  });
  expect(dashboard.lastBackupAt).toBeGreaterThanOrEqual(startedAt);
  expect((await read(view.viewMap, farm, { day })).balances).toMatchObject([
    { locationId: farm.north, quantityMilli: 22_000 },
  ]);
  expect(await read(view.viewRecord, farm, undefined, { recordId: id })).toMatchObject({
    attachments: [{ text: 'Two extra' }],
    history: [{ version: { quantityMilli: 21_000 } }, { version: { quantityMilli: 20_000 } }],
  });
  expect((await client.call(view.viewFarms, {})).map((each) => each.farm.id)).toContain(farmId);
  expect((await client.call(view.viewHeadCounts, { query: { day } }))[farmId]).toBe(22);

  const neighbour = (await createAccount(server)).client;
  expect(await neighbour.call(view.viewFarms, {})).toEqual([]);
  expect(await neighbour.call(view.viewHeadCounts, { query: { day } })).toEqual({});
  await expect(neighbour.call(view.viewSetup, { params: { farmId } })).rejects.toMatchObject({
    status: 404,
  });
});

describe('checkpoints', () => {
  async function halfYear() {
    const farm = await testFarm();
    await farm.record('2025-01-10', 'purchase', 100);
    const sale = await farm.record('2025-03-01', 'sale', 10);
    await farm.record('2025-06-15', 'death', 1);
    await backUp(farm);
    const stock = (day = '2025-06-30') => read(view.viewStock, farm, { day });
    const saved = async () => {
      const query = server.db.selectFrom('ledger_checkpoints').select('month').orderBy('month');
      const rows = await query.where('farm_id', '=', farm.farmId).execute();
      return rows.map(({ month }) => Number(month.slice(5, 7)));
    };
    return { ...farm, sale, stock, saved };
  }

  test.each([
    ['many records', generateCalves, 1100],
    ['a few long lists of animals', generateTaggedFarm, 600],
  ])('are built after a backup of %s, before anyone asks', async (_, generate, size) => {
    const { device } = await testFarm();
    const farmId = await generate(device, size);
    await backUp({ device, farmId });
    const saved = server.db.selectFrom('ledger_checkpoints').where('farm_id', '=', farmId);
    await expect
      .poll(async () => (await saved.select('month').execute()).length, { timeout: 60_000 })
      .toBeGreaterThan(22);
  });

  test('are built when read, and dropped from the month that a backup changes', async () => {
    const farm = await halfYear();
    const { device, farmId, sale, stock, saved } = farm;
    expect(await saved()).toEqual([]);
    expect((await stock()).head).toBe(89);
    expect(await saved()).toEqual([2, 3, 4, 5, 6]);

    await editRecord(device, farmId, sale.id, { date: '2025-05-20' });
    await backUp(farm);
    expect(await saved()).toEqual([2, 3]);
    expect([(await stock('2025-04-30')).head, (await stock()).head]).toEqual([100, 89]);

    await deleteRecord(device, farmId, sale.id);
    await backUp(farm);
    expect((await stock()).head).toBe(99);

    await farm.record('2025-02-02', 'treatment', 0, { product: 'Capsule', meatDays: 200 });
    await backUp(farm);
    expect((await stock()).stockTypes[0].withheld.head).toBe(99);
  });

  test('are not saved when a backup arrives while they are being built', async () => {
    const farm = await halfYear();
    await farm.record('2025-01-20', 'death', 5);
    let arrived;
    const overtaken = server.db.withPlugin({
      transformQuery: ({ node }) => node,
      // A snapshot begins at its first read.
      async transformResult({ result }) {
        if (result.rows.length > 0) await (arrived ??= backUp(farm));
        return result;
      },
    });
    await readLedger(overtaken, farm.farmId, '2025-06-30', async () => undefined);
    expect(await farm.saved()).toEqual([]);
    expect((await farm.stock()).head).toBe(84);
  });

  test('keep no reader waiting for a backup, and can be built by many at once', async () => {
    const { farmId, stock, saved } = await halfYear();
    expect((await writeFarm(server.db, farmId, () => stock())).head).toBe(89);
    expect(await saved()).toEqual([]);
    const together = await Promise.all(
      Array.from({ length: 15 }, () => readStock(server.db, farmId, '2025-06-30')),
    );
    expect(new Set(together.map(({ head }) => head))).toEqual(new Set([89]));
    expect(await saved()).toEqual([2, 3, 4, 5, 6]);
  });
});
