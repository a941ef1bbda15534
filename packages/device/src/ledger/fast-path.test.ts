import { packReadings } from '@stockbook/domain/animals/readings';
import { idOfEid } from '@stockbook/domain/animals/tags';
import { encodeHoldings } from '@stockbook/domain/ledger/encode-holdings';
import { placeKey } from '@stockbook/domain/ledger/placement';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { ledgerAsAt } from '@stockbook/domain/ledger/source';
import { withheldOn, withheldParts } from '@stockbook/domain/ledger/withheld-stock';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { addDays } from '@stockbook/domain/values/day';
import { Refusal } from '@stockbook/domain/values/refusal';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFarm } from '../../../../test/support/test-farm';
import { readFarm } from '../device';
import { changeFarm } from '../farm-change';
import { addRecord, deleteRecord, editRecord, undoDeleteRecord } from '../records/save-record';
import { readTable } from '../store/rows';
import { readHolding } from './holdings';
import { ledgerSource } from './source';

const START = '2023-11-10';
const DAYS = 130;

const step = fc.record({
  action: fc.constantFrom(
    ...['latest', 'latest', 'latest', 'latest', 'backDate', 'backDate', 'edit', 'edit'],
    ...['delete', 'undelete', 'fromAnotherDevice'],
  ),
  kind: fc.constantFrom(
    'purchase',
    'birth',
    'transfer',
    'treatment',
    ...RECORD_KINDS.filter((kind) => kind !== 'produced'),
  ),
  day: fc.nat(DAYS),
  head: fc.integer({ min: 1, max: 30 }),
  stockType: fc.nat(2),
  location: fc.nat(2),
  weight: fc.option(fc.integer({ min: 20_000, max: 900_000 }), { nil: undefined, freq: 2 }),
  ageMonths: fc.option(fc.nat(30), { nil: undefined }),
  choice: fc.nat(5),
  target: fc.nat(1000),
});

function inputOf(
  farm,
  { kind, head, stockType, location, weight, ageMonths, choice, target },
  date,
) {
  const types = [farm.ewes, farm.lambs, farm.steers];
  const places = [farm.north, farm.south, undefined];
  const arrives = ['purchase', 'birth', 'opening'].includes(kind);
  const listed = Array.from({ length: choice > 2 ? Math.min(head, target % 9) : 0 }, (_, at) => ({
    id: idOfEid(String(1e14 + ((target + at) % 20))),
    weightMilli: weight && at % 3 ? 30_000 + at * 1000 : undefined,
  }));
  return {
    animals: packReadings(listed),
    kind,
    date,
    quantityMilli: head * (arrives ? 3000 : 1000),
    stockTypeId: types[stockType],
    locationId: places[location],
    toLocationId: ['transfer', 'reclass'].includes(kind) ? places[(location + 1) % 3] : undefined,
    toStockTypeId: kind === 'reclass' ? types[(stockType + 1) % 3] : undefined,
    totalWeightMilli: ['count', 'treatment'].includes(kind) ? undefined : weight,
    ageMonths: arrives ? ageMonths : undefined,
    mob: ['Tops', 'Tail'][target % (arrives ? 3 : 7)],
    ...(kind === 'treatment' && {
      product: `P${head % 2}`,
      meatDays: head * 2,
      ...[
        { quantityMilli: 0 },
        { everywhere: true, locationId: undefined },
        { stockTypeId: ALL_LIVESTOCK, quantityMilli: 0 },
      ][choice],
    }),
  };
}

async function play(farm, steps) {
  const { device, farmId } = farm;
  const records = [];
  let latestDay = 0;
  for (const each of steps) {
    if (each.action === 'latest') latestDay = Math.min(DAYS, latestDay + (each.day % 6));
    const date = addDays(START, each.action === 'latest' ? latestDay : each.day % (latestDay + 1));
    const input = inputOf(farm, each, date);
    const recordId = records[each.target % records.length]?.id;
    const options = { answer: ({ choices }) => choices[each.choice % choices.length].value };
    const inChange = (work) => changeFarm(device, farmId, work);
    const add = async () => records.push(await addRecord(device, farmId, input, options));
    const actions = {
      latest: add,
      backDate: add,
      edit: () => recordId && editRecord(device, farmId, recordId, input, options),
      delete: () => recordId && deleteRecord(device, farmId, recordId),
      undelete: () => recordId && undoDeleteRecord(device, farmId, recordId),
      fromAnotherDevice: () =>
        inChange(async (change) =>
          records.push(await change.add('transactions', { ...input, dayOrder: device.now() })),
        ),
    };
    try {
      await actions[each.action]();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

async function allEntries({ device, farmId }) {
  const records = await readFarm(device, farmId, (farm) => readTable(farm, 'transactions'));
  return records.filter((record) => !record.deletedAt);
}

const byPlace = (holdings, view = (holding) => JSON.parse(encodeHoldings([holding]))) =>
  Object.fromEntries(holdings.map((holding) => [placeKey(holding), view(holding)]));

const steps = fc.array(step, { minLength: 30, maxLength: 70 });

test('checkpoints and current holdings equal a plain replay after any mix of changes', async () => {
  const property = fc.asyncProperty(steps, async (played) => {
    const farm = await testFarm();
    const { device, farmId } = farm;
    await play(farm, played);
    const entries = await allEntries(farm);

    for (let days = 0; days <= DAYS + 11; days += 11) {
      const day = addDays(START, days);
      const fast = await ledgerAsAt(ledgerSource(device, farmId), day, 'everHeld');
      const plain = Ledger.replay(entries.filter(({ date }) => date <= day));
      expect(byPlace(fast.everHeld())).toEqual(byPlace(plain.everHeld()));
      const stock = (ledger) =>
        byPlace(ledger.holdings(), (held) => JSON.parse(encodeHoldings([{ ...held, stays: [] }])));
      expect(stock(await ledgerAsAt(ledgerSource(device, farmId), day))).toEqual(stock(plain));
    }

    const holdings = Ledger.replay(entries).holdings();
    for (const holding of Ledger.replay(entries).everHeld()) {
      const stored = await readFarm(device, farmId, (copy) => readHolding(copy, holding));
      expect(byPlace(stored)).toEqual(byPlace([holding]));
    }
    const shown = (balance, parts) => [balance.quantityMilli, withheldOn(parts, START)];
    expect(
      byPlace(device.workingSet.list(farmId, 'balances'), (each) =>
        shown(each, each.withheldParts),
      ),
    ).toEqual(byPlace(holdings, (each) => shown(each, withheldParts(each))));
  });
  await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});

test('no mix of changes made on one device takes a balance below zero', async () => {
  const property = fc.asyncProperty(steps, async (played) => {
    const farm = await testFarm();
    await play(
      farm,
      played.filter(({ action }) => action !== 'fromAnotherDevice'),
    );
    const lowest = [0];
    Ledger.replay(await allEntries(farm), { drawn: (_, left) => lowest.push(left.quantityMilli) });
    expect(Math.min(...lowest)).toBe(0);
  });
  await fc.assert(property, { seed: 2, numRuns: 40 });
});
