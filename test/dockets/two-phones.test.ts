import { bringBack, readConflicts } from '@stockbook/device/attention/conflicts';
import { readFarm } from '@stockbook/device/device';
import { keepLinesHere } from '@stockbook/device/dockets/mend-docket';
import { setPaid } from '@stockbook/device/dockets/payment';
import { deleteDocket } from '@stockbook/device/dockets/save-docket';
import { changeFarm } from '@stockbook/device/farm-change';
import { stockAsAt } from '@stockbook/device/ledger/source';
import { editRecord, unreconcileRecord } from '@stockbook/device/records/save-record';
import { readDocket } from '@stockbook/server/farms/read-docket';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile } from '../backup/support';
import { ACCOUNT_SALE, docketOn, enterDocket, headOf } from './support';

const server = serverForFile();

/** Sales of 9 and 4 of the 20 ewes, on two phones. The second's changes are the later ones. */
async function twoPhones() {
  const first = await backedUpFarm(server);
  const sales = [
    await first.record('2026-04-01', 'sale', 9),
    await first.record('2026-04-02', 'sale', 4),
  ];
  await first.backUp();
  const second = { ...first, device: await first.anotherPhone({ now: () => Date.now() + 60_000 }) };
  const phones = [first, second];
  const settle = async () => {
    for (const { device } of [...phones, ...phones, ...phones]) await first.backUp(device);
  };
  const conflicts = ({ device, farmId }) =>
    readFarm(device, farmId, (farm) => readConflicts(farm, 10));
  async function expectEverywhere(state, head, { id } = sales[0]) {
    await settle();
    const dockets = await Promise.all([
      ...phones.map((phone) => docketOn(phone, id)),
      readDocket(server.db, first.farmId, id),
    ]);
    expect(dockets.map((docket) => [docket.state, headOf(docket), docket.strays])).toEqual(
      Array(3).fill([state, head, []]),
    );
    for (const { device, farmId } of phones)
      expect((await stockAsAt(device, farmId, '2026-05-01')).head).toBe(7);
  }
  return { first, second, sales, sale: sales[0], settle, conflicts, expectEverywhere };
}

const at = (...head) => head.map((each) => [each, 100]);

test.each([[[0]], [[1]], [[0, 2]], [[1, 2]]])(
  'with only rows %j of three here, nothing acts on the docket',
  async (here) => {
    const { first, second, sale, expectEverywhere } = await twoPhones();
    const lines = await enterDocket(first, [sale], at(4, 3, 2), {
      terms: ACCOUNT_SALE,
      reconcile: true,
    });
    const on = [second.device, second.farmId];
    const arrived = here.map((line) => ({
      before: line === 0 ? sale : undefined,
      after: lines[line],
    }));
    await changeFarm(...on, (change) => change.accept('transactions', arrived));

    for (const act of [
      () => unreconcileRecord(...on, sale.id),
      () => setPaid(...on, sale.id, '2026-05-01'),
      () => deleteDocket(...on, sale.id),
      () => enterDocket(second, [sale], at(9), { reconcile: true }),
    ]) {
      await expect(act()).rejects.toThrow('has not arrived yet');
    }
    await expectEverywhere('whole', [4, 3, 2]);
  },
);

test('of two splits made apart one wins whole, as one conflict, and the other can be brought back whole', async () => {
  const { first, second, sale, conflicts, expectEverywhere } = await twoPhones();
  await enterDocket(first, [sale], at(4, 3, 2), { terms: ACCOUNT_SALE });
  await enterDocket(second, [sale], at(8, 1));
  await expectEverywhere('whole', [8, 1]);

  const [conflict, another] = await conflicts(second);
  expect([headOf({ lines: conflict.docket.lost }), another]).toEqual([[4, 3, 2], undefined]);
  await bringBack(second.device, second.farmId, conflict);
  await expectEverywhere('whole', [4, 3, 2]);
  expect(await conflicts(first)).toEqual([]);
});

test('edits to different lines do not mix, and a reconciled version beats a later one', async () => {
  const { first, second, sale, settle, conflicts, expectEverywhere } = await twoPhones();
  const [, line] = await enterDocket(first, [sale], at(5, 4));
  await settle();
  await enterDocket(first, [sale], at(6, 3), { reconcile: true });
  await editRecord(second.device, second.farmId, line.id, { pricePerHeadE4: 990_000 });
  await expectEverywhere('whole', [6, 3]);
  expect(await conflicts(first)).toMatchObject([{ both: undefined }]);
});

test('a join that loses leaves each trade by itself', async () => {
  const { first, second, sales, expectEverywhere } = await twoPhones();
  await enterDocket(first, sales, at(7, 4, 2), { terms: ACCOUNT_SALE });
  await editRecord(second.device, second.farmId, sales[0].id, { notes: 'Wet day' });
  await expectEverywhere('whole', [9]);
  await expectEverywhere('whole', [4], sales[1]);
});

test('a docket that loses one of its lines to another phone waits to be checked again', async () => {
  const { first, second, sales, expectEverywhere } = await twoPhones();
  await enterDocket(first, sales, at(9, 4), { terms: ACCOUNT_SALE });
  await enterDocket(second, [sales[1]], at(4), { reconcile: true });
  await expectEverywhere('clashed', [9]);
  await expect(enterDocket(first, [sales[0]], at(9), { reconcile: true })).rejects.toThrow(
    'Two devices',
  );
  await keepLinesHere(first.device, first.farmId, sales[0].id);
  await expectEverywhere('whole', [9]);
});

test('a line added to a docket that was deleted meanwhile goes with it', async () => {
  const { first, second, sale, settle } = await twoPhones();
  await enterDocket(first, [sale], at(5, 4));
  await settle();
  await enterDocket(first, [sale], at(5, 3, 1));
  await deleteDocket(second.device, second.farmId, sale.id);
  await settle();
  for (const { device, farmId } of [first, second])
    expect((await stockAsAt(device, farmId, '2026-05-01')).head).toBe(16);
});
