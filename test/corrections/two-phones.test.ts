import {
  advise,
  applyMend,
  leaveAsItIs,
  readMisses,
  readWithheldSales,
} from '@stockbook/device/attention/misses';
import { readFarm } from '@stockbook/device/device';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { addRecord, editRecord } from '@stockbook/device/records/save-record';
import { goAhead } from '@stockbook/domain/corrections/question';
import { addDays } from '@stockbook/domain/values/day';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile } from '../backup/support';

const server = serverForFile();

async function twoPhones(others = 0) {
  const farm = await backedUpFarm(server);
  const { device: first, farmId, steers: stockTypeId, north: locationId } = farm;
  const day = (number) => addDays(first.today(), number - 10);
  const add = (device, number, kind, head, fields = {}) => {
    const record = { date: day(number), kind, stockTypeId, locationId, quantityMilli: head * 1000 };
    return addRecord(device, farmId, { ...record, ...fields }, { answer: goAhead });
  };
  if (others) await add(first, 0, 'opening', others);
  const bought = await add(first, 1, 'purchase', 25);
  await farm.backUp();
  const second = await farm.anotherPhone();
  const listed = (device) =>
    readFarm(device, farmId, async (copy) => [
      ...(await readMisses(copy, 10)),
      ...(await readWithheldSales(copy, 10)),
    ]);
  const sync = async () => {
    for (const device of [first, second, first, second, first]) await farm.backUp(device);
    const [onFirst, onSecond] = [await listed(first), await listed(second)];
    expect(onSecond.map(({ id }) => id)).toEqual(onFirst.map(({ id }) => id));
    return onSecond;
  };
  return {
    ...{ ...farm, first, second, day, add, sync },
    treat: (head = 0) => add(first, 2, 'treatment', head, { product: 'Drench', meatDays: 28 }),
    correct: (patch) => editRecord(second, farmId, bought.id, patch, { answer: goAhead }),
    async mend(item) {
      const { text, offer } = await advise(second, farmId, item);
      await applyMend(second, farmId, item, offer.mend);
      expect(await sync()).toEqual([]);
      return `${text} ${offer.label}`;
    },
    withheld: async () =>
      (await stockAsAt(first, farmId, first.today())).stockTypes.find(
        (stock) => stock.stockTypeId === stockTypeId,
      ).withheld?.head,
  };
}

test.each([
  [0, 'date', 'covers nothing', 'Move the treatment too'],
  [0, 'place', 'covers nothing', 'Move the treatment too'],
  [50, 'date', 'covers only 50 head', 'Move the treatment too'],
  [50, 'place', 'covers only 50 head', 'These were treated too'],
])(
  'beside %i others, one phone treats them while another corrects their purchase’s %s',
  async (others, what, covers, offered) => {
    const { treat, correct, day, south, sync, mend, withheld } = await twoPhones(others);
    await treat();
    await correct(what === 'date' ? { date: day(3) } : { locationId: south });
    const [item, ...more] = await sync();
    expect(more).toEqual([]);
    expect(await mend(item)).toMatch(`${covers}. 25 head have lost their withholding. ${offered}`);
    expect(await withheld()).toBe(others + 25);
  },
);

test('what the user was asked about, and kept, is not listed', async () => {
  const { treat, correct, add, second, day, south, sync } = await twoPhones(50);
  await add(second, 4, 'sale', 5);
  await sync();
  await treat(75);
  await sync();
  await correct({ date: day(3) });
  await add(second, 5, 'weighing', 5, { locationId: south, averageWeightMilli: 400_000 });
  expect(await sync()).toEqual([]);
});

test('correcting the purchase back takes it off the list', async () => {
  const { treat, correct, day, sync } = await twoPhones(50);
  await treat();
  await correct({ date: day(3) });
  expect(await sync()).toHaveLength(1);
  await correct({ date: day(1) });
  expect(await sync()).toEqual([]);
});

test('a weighing follows stock that another phone had moved', async () => {
  const { add, first, second, south, sync, mend } = await twoPhones();
  await add(first, 3, 'weighing', 25, { averageWeightMilli: 400_000 });
  await add(second, 2, 'transfer', 25, { toLocationId: south });
  expect(await mend((await sync())[0])).toBe('This weighing covers nothing. Move the weighing too');
});

test('a sale inside another phone’s withholding is listed, until it is answered or accepted', async () => {
  const { treat, add, second, farmId, sync, mend } = await twoPhones();
  await treat(1);
  await add(second, 4, 'sale', 5);
  expect(await mend((await sync())[0])).toMatch(/^Drench: clear on .* The treated ones stayed$/);

  await add(second, 5, 'sale', 5, { treatedOnes: 'stayed' });
  await treat();
  const [item] = await sync();
  expect((await advise(second, farmId, item)).offer).toBeUndefined();
  await leaveAsItIs(second, farmId, item);
  expect(await sync()).toEqual([]);
});
