import { readFarm } from '@stockbook/device/device';
import { changeFarm } from '@stockbook/device/farm-change';
import {
  addRecord,
  deleteRecord,
  editRecord,
  undoDeleteRecord,
} from '@stockbook/device/records/save-record';
import { readTable } from '@stockbook/device/store/rows';
import { packReadings } from '@stockbook/domain/animals/readings';
import { idOfEid } from '@stockbook/domain/animals/tags';
import { RECORD_KINDS } from '@stockbook/domain/model/record';
import { ALL_LIVESTOCK } from '@stockbook/domain/model/stock-type';
import { addDays } from '@stockbook/domain/values/day';
import { Refusal } from '@stockbook/domain/values/refusal';
import fc from 'fast-check';

export const START = '2023-11-10';
export const DAYS = 130;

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
    bornOn: arrives && choice === 5 ? addDays(START, -1 - at) : undefined,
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

export const steps = fc.array(step, { minLength: 30, maxLength: 70 });

/** `pace` is the days to each of a step's. Over years, only the first few months have tags. */
export async function play(farm, steps, pace = 1, beforeSaving?) {
  const { device, farmId } = farm;
  const records = [];
  let latestDay = 0;
  for (const each of steps) {
    if (each.action === 'latest') latestDay = Math.min(DAYS, latestDay + (each.day % 6));
    const days = pace * (each.action === 'latest' ? latestDay : each.day % (latestDay + 1));
    const input = inputOf(farm, each, addDays(START, days));
    if (days > DAYS) input.animals = undefined;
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
      await beforeSaving?.(input, each.action === 'edit' ? recordId : undefined, options);
      await actions[each.action]();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

export async function allRecords({ device, farmId }) {
  const records = await readFarm(device, farmId, (farm) => readTable(farm, 'transactions'));
  return records.filter((record) => !record.deletedAt);
}
