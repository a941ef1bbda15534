import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import { attachNote } from '@stockbook/device/attachments/save-attachment';
import { setPaid } from '@stockbook/device/dockets/payment';
import { deleteDocket, saveDocket } from '@stockbook/device/dockets/save-docket';
import { listRecords } from '@stockbook/device/records/list-records';
import {
  deleteRecord,
  editRecord,
  undoDeleteRecord,
  unreconcileRecord,
} from '@stockbook/device/records/save-record';
import { listUnreconciled } from '@stockbook/device/records/unreconciled';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { docketAmounts } from '@stockbook/domain/dockets/amounts';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { sumOf } from '@stockbook/domain/values/decimal';
import { expect, test } from 'vitest';
import { choosing } from '../support/choosing';
import { testFarm } from '../support/test-farm';
import { ACCOUNT_SALE, docketOn, enterDocket, headOf } from './support';

const TWO_PENS = [
  [250, 118.5],
  [200, 104],
];
const unasked = () => undefined;

/** 450 of 1,000 ewes have left, with no price yet. */
async function truckLeft() {
  const farm = await testFarm();
  await farm.record('2026-01-01', 'opening', 1000);
  const sale = await farm.record('2026-02-10', 'sale', 450, { averageWeightMilli: 60_000 });
  return {
    ...farm,
    sale,
    at: [farm.device, farm.farmId],
    docket: () => docketOn(farm, sale.id),
    enter: (lines, options?) => enterDocket(farm, [sale], lines, { answer: unasked, ...options }),
    onHand: async (day?) => (await farm.stockOf(farm.ewes, day)).quantityMilli / 1000,
  };
}

test('a split changes no stock, keeps the trade’s id and weight, and locks every line', async () => {
  const farm = await truckLeft();
  await farm.record('2026-02-10', 'count', 548);
  const lines = await farm.enter(TWO_PENS, {
    terms: { ...ACCOUNT_SALE, amountPaidCents: 5_330_725 },
    reconcile: true,
  });

  expect(lines).toMatchObject([
    { id: farm.sale.id },
    { averageWeightMilli: 60_000, reference: 'AS 5521' },
  ]);
  expect(sumOf(lines, (line) => tradeAmounts(line).payableCents)).toBe(5_330_725);
  expect(await farm.onHand()).toBe(548);
  await expect(editRecord(...farm.at, lines[1].id, { notes: 'Late' })).rejects.toThrow(
    'is reconciled',
  );

  await unreconcileRecord(...farm.at, lines[1].id);
  expect((await farm.docket()).lines.map((line) => line.reconciledAt)).toEqual([
    undefined,
    undefined,
  ]);
  expect((await listUnreconciled(farm.device, [farm.farmId])).dockets.map(headOf)).toEqual([
    [250, 200],
  ]);
  expect(farm.device.workingSet.farms()[0].unreconciled).toBe(1);
});

test('a difference beyond rounding can be saved, but not locked until it is named', async () => {
  const farm = await truckLeft();
  const terms = { ...ACCOUNT_SALE, amountPaidCents: 5_328_723 };
  await farm.enter(TWO_PENS, { terms });
  await expect(farm.enter(TWO_PENS, { terms, reconcile: true })).rejects.toThrow(
    'name the difference',
  );
  const docketFees = [
    ...terms.docketFees,
    { label: 'Tags', basis: 'amount', valueE4: 200_000, untaxed: true },
  ];
  const lines = await farm.enter(TWO_PENS, { terms: { ...terms, docketFees }, reconcile: true });
  expect(docketAmounts(lines).payableCents).toBe(5_328_723);
});

test.each([
  ['home', 553, []],
  ['died', 550, [{ kind: 'death', quantityMilli: 3000, date: '2026-02-10' }]],
  ['toCome', 550, [{ kind: 'sale', quantityMilli: 3000, averageWeightMilli: 60_000 }]],
])('lines that fall short ask where the rest went: %s', async (answer, onHand, made) => {
  const farm = await truckLeft();
  const short = [
    [250, 118.5],
    [197, 104],
  ];
  await expect(farm.enter(short)).rejects.toThrow(/450 Ewes left on .*, and this docket has 447/);
  await farm.enter(short, { answer: choosing(answer), reconcile: true });
  const { records } = await listRecords(...farm.at, { from: '2026-02-01' });
  expect(records.filter((record) => !record.reconciledAt)).toMatchObject(made);
  expect(await farm.onHand()).toBe(onHand);
});

test('joined trades keep their days and share their attachments, and can be parted again', async () => {
  const farm = await truckLeft();
  const second = await farm.record('2026-02-12', 'sale', 100);
  await attachNote(...farm.at, { parentType: 'transaction', parentId: second.id }, 'Second truck');
  await enterDocket(
    farm,
    [farm.sale, second],
    [
      [450, 110],
      [100, 100],
    ],
    { terms: ACCOUNT_SALE },
  );
  expect([await farm.onHand('2026-02-11'), await farm.onHand()]).toEqual([550, 450]);
  expect(await attachmentsOf(...farm.at, farm.sale.id)).toMatchObject([{ text: 'Second truck' }]);

  const [alone] = await farm.enter([[450, 110]], { terms: ACCOUNT_SALE });
  expect(alone.fees).toEqual(ACCOUNT_SALE.docketFees);
  const parted = await docketOn(farm, second.id);
  expect([alone.docketId, parted.state, tradeAmounts(parted.lines[0]).feesCents]).toEqual([
    undefined,
    'whole',
    0,
  ]);
  expect(await farm.onHand()).toBe(450);
});

test('editing or deleting one line shares the fees out again, and its terms go to every line', async () => {
  const farm = await truckLeft();
  const [first, second, third] = await farm.enter(
    [
      [250, 118.5],
      [190, 104],
      [10, 0],
    ],
    { terms: ACCOUNT_SALE },
  );
  await editRecord(...farm.at, second.id, { quantityMilli: 200_000, reference: 'AS 5522' });
  await deleteRecord(...farm.at, third.id);
  const { state, lines } = await farm.docket();
  expect([state, ...lines.map((line) => line.reference)]).toEqual(['whole', 'AS 5522', 'AS 5522']);
  expect(sumOf(lines, (line) => tradeAmounts(line).payableCents)).toBe(5_330_723);
  await expect(deleteRecord(...farm.at, first.id)).rejects.toThrow('first line of a docket');
});

test('a deleted docket comes back whole, from any of its lines', async () => {
  const farm = await truckLeft();
  const [, second] = await farm.enter(TWO_PENS, { terms: ACCOUNT_SALE });
  await deleteDocket(...farm.at, farm.sale.id);
  expect(await farm.onHand()).toBe(1000);
  await undoDeleteRecord(...farm.at, second.id);
  expect(docketAmounts((await farm.docket()).lines).payableCents).toBe(5_330_723);
});

test('a form that was opened before a split cannot be saved over it', async () => {
  const farm = await truckLeft();
  await farm.enter(TWO_PENS);
  const stale = {
    opened: [farm.sale],
    lines: [{ id: farm.sale.id, fields: farm.sale }],
    terms: {},
  };
  await expect(saveDocket(...farm.at, stale)).rejects.toThrow('changed since you opened it');
});

test('a locked docket is owed from its date until the day that it is marked paid', async () => {
  const farm = await truckLeft();
  const [, second] = await farm.enter(TWO_PENS, {
    terms: { ...ACCOUNT_SALE, unpaid: true },
    reconcile: true,
  });
  const owedOn = async (to) =>
    (await farmReport(...farm.at, 'unpaid', { from: to, to })).sections.flatMap(({ tables }) =>
      tables[0].rows.map(({ days, payable }) => [days.value, payable.value]),
    );
  expect(await owedOn('2026-03-12')).toEqual([[30, 5_330_723]]);
  await setPaid(...farm.at, second.id, '2026-03-01');
  expect([
    await owedOn('2026-02-09'),
    await owedOn('2026-02-28'),
    await owedOn('2026-03-01'),
  ]).toEqual([[], [[18, 5_330_723]], []]);
  expect((await farm.docket()).lines.every((line) => line.reconciledAt && line.paidOn)).toBe(true);
});
