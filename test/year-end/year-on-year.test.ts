import { farmReport } from '@stockbook/device/reports/farm-report';
import { ageUp } from '@stockbook/device/year-end/sheets';
import { reconciliationReport } from '@stockbook/domain/reports/reconciliation';
import { addDays } from '@stockbook/domain/values/day';
import { sumOf } from '@stockbook/domain/values/decimal';
import { financialYearsOf } from '@stockbook/domain/year-end/financial-year';
import { exportFile } from '@stockbook/protocol/exports';
import { viewReport } from '@stockbook/protocol/view';
import { expect, test } from 'vitest';
import { recordsSheetOf } from '../../bench/farm/records-sheet';
import { farmFigures } from '../../dev/replay/figures';
import { seededRandom } from '../../dev/seeded-random';
import { serverForFile } from '../backup/support';
import { importingFarm, sorted } from '../import/support';
import { syncAll } from '../support/backed-up-farm';
import { csvRows, pdfPages } from '../support/exported-files';
import { createAccount } from '../support/test-server';
import { breedingFarm, total, YEAR } from './support';

const YEARS = financialYearsOf({ from: '2022-07-01', to: YEAR.to }, {});
const REPORTS = ['breeding', 'value', 'trading-account'];
const KINDS = [
  'purchase',
  'birth',
  'sale',
  'death',
  'used',
  'reclass',
  'count',
  'valuation',
  'mating',
  'scanning',
  'weaning',
];

/** Three years of any records, with the head and value of each type at each year's end kept by hand. */
async function inventedFarm(seed) {
  const { between, pick, chance } = seededRandom(seed);
  const farm = await breedingFarm();
  const { ewes, hoggets, lambs, cows, calves, steers, record } = farm;
  const species = { Sheep: [ewes, hoggets, lambs], 'Beef cattle': [cows, calves, steers] };
  const types = Object.values(species).flat();
  const [head, valueE4, closings] = [{}, {}, []];
  const revalue = (date, id) =>
    record(date, 'valuation', 0, {
      stockTypeId: id,
      locationId: undefined,
      valueE4: (valueE4[id] = between(1, 20_000_000)),
    });
  for (const id of types) {
    await record('2022-07-01', 'opening', (head[id] = between(1, 300)), { stockTypeId: id });
    await revalue('2022-07-01', id);
  }

  async function invent(date, id, kind) {
    const some = between(1, kind === 'purchase' || kind === 'birth' ? 99 : head[id]);
    const toStockTypeId = pick(types.filter((other) => other !== id));
    const trade = { ...total(between(1, 9_999_999) / 100), inYoung: chance(0.3) || undefined };
    const [gain, fields] = {
      purchase: [some, trade],
      sale: [-some, trade],
      birth: [
        some,
        { lostHead: between(0, 5), seasonOf: chance(0.2) ? addDays(date, -400) : undefined },
      ],
      death: [-some, { cause: pick(['Cast', 'Bloat']) }],
      used: [-some],
      reclass: [-some, { toStockTypeId, toLocationId: farm.north }],
      count: [some - head[id]],
      mating: [0, { matedTo: 'Sire 7' }],
      scanning: [0, { pregnantHead: some, foetuses: some + between(0, some) }],
      weaning: [0, { averageWeightMilli: between(20, 200) * 1000 }],
    }[kind];
    await record(date, kind, some, { stockTypeId: id, ...fields });
    head[id] += gain;
    if (kind === 'reclass') head[toStockTypeId] += some;
  }

  for (const year of YEARS) {
    const days = [0, 364, ...Array.from({ length: 16 }, () => between(0, 364))];
    for (const day of days.sort((a, b) => a - b)) {
      const [date, id] = [addDays(year.from, day), pick(types)];
      const kind = head[id] ? pick(KINDS) : 'purchase';
      await (kind === 'valuation' ? revalue(date, id) : invent(date, id, kind));
    }
    await invent(year.to, lambs, 'birth');
    await ageUp(farm.device, farm.farmId, {
      date: year.to,
      becomes: { [lambs]: hoggets, [hoggets]: ewes },
    });
    [head[ewes], head[hoggets], head[lambs]] = [head[ewes] + head[hoggets], head[lambs], 0];
    await revalue(year.to, pick(types));
    closings.push({ head: { ...head }, valueE4: { ...valueE4 } });
  }
  return { ...farm, species, closings };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'each year opens at the last one’s closing head and value, and its head agree with the reconciliation (seed %i)',
  async (seed) => {
    const farm = await inventedFarm(seed);
    for (const [name, ids] of Object.entries(farm.species)) {
      let last;
      for (const [at, year] of YEARS.entries()) {
        const rows = await farm.table('trading-account', name, year);
        const row = (label) => rows.find((each) => each.name === label) ?? { head: 0 };
        const { head, valueE4 } = farm.closings[at];
        const closing = {
          head: sumOf(ids, (id) => head[id] * 1000),
          amount: sumOf(ids, (id) => Math.floor((head[id] * valueE4[id] + 50) / 100)),
        };
        expect(row('Closing stock')).toMatchObject(closing);
        if (last)
          expect(row('Less opening stock')).toMatchObject({
            head: last.head,
            amount: 0 - last.amount,
          });
        last = closing;

        const reconciled = (await farm.figures(reconciliationReport, year)).filter((each) =>
          ids.includes(each.stockTypeId),
        );
        const lines = {
          sold: 'Sales',
          used: 'Rations',
          died: 'Deaths',
          missing: 'Missing',
          closing: 'Closing stock',
          opening: 'Less opening stock',
          purchased: 'Less purchases',
          born: 'Less births',
        };
        for (const line in lines)
          expect(row(lines[line]).head).toBe(sumOf(reconciled, ({ milli }) => milli[line]));
        expect(
          sumOf(rows, (each) => (each.name.startsWith('Less') ? -1 : 1) * (each.head ?? 0)),
        ).toBe(0);
        expect(sumOf(rows.slice(0, -1), (each) => each.amount ?? 0)).toBe(
          row('Gross profit').amount,
        );

        const change = (await farm.table('trading-account', `${name}: change in value`, year)).at(
          -1,
        );
        expect(change.opening + change.fromValues + change.fromNumbers).toBe(closing.amount);
      }
    }
  },
);

test('an exported farm imports to the same breeding, values and trading account', async () => {
  const farm = await inventedFarm(9);
  const copy = await importingFarm();
  await copy.add(await recordsSheetOf(farm.device, farm.farmId));
  const withoutIds = (key, value) => (key === 'recordId' ? undefined : value);
  const shown = async ({ device, farmId }, name, year) =>
    JSON.parse(JSON.stringify((await farmReport(device, farmId, name, year)).sections, withoutIds));
  for (const year of YEARS) {
    expect(await copy.figures(year)).toEqual(
      sorted(await farmFigures(farm.device, farm.farmId, year)),
    );
    for (const name of REPORTS)
      expect(await shown(copy, name, year)).toEqual(await shown(farm, name, year));
  }
});

const server = serverForFile();

test('the server gives the same reports, and the accountant’s pack as one file to a subscriber', async () => {
  const { device, farmId, report } = await inventedFarm(10);
  const { client } = await createAccount(server, { subscribed: true });
  await syncAll(client, farmId, device);
  for (const query of YEARS) {
    for (const name of REPORTS)
      expect(await client.call(viewReport, { params: { farmId, report: name }, query })).toEqual(
        await report(name, query),
      );
  }

  const pack = (by, id, format) =>
    by.call(exportFile, { params: { format }, query: { farmId: id, report: 'pack', ...YEAR } });
  const titles = ['Stock reconciliation', 'Trading account', 'Sales and purchases'];
  const pages = await pdfPages(await pack(client, farmId, 'pdf'));
  expect(pages.flatMap((page) => titles.filter((title) => page.includes(title)))).toEqual(titles);
  const [{ value: grossProfit }] = (await report('trading-account')).headlines;
  expect(pages.join()).toContain(device.format.money(grossProfit, 'NZD'));
  expect(
    csvRows(await pack(client, farmId, 'csv'))
      .flat()
      .filter((cell) => titles.includes(cell)),
  ).toEqual(titles);

  const [free, small] = [await createAccount(server), await breedingFarm()];
  await syncAll(free.client, small.farmId, small.device);
  await expect(pack(free.client, small.farmId, 'pdf')).rejects.toMatchObject({
    code: 'subscriptionRequired',
  });
});
