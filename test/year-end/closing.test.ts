import { keepBoth, readConflicts } from '@stockbook/device/attention/conflicts';
import { farmSetup, readFarm } from '@stockbook/device/device';
import { setPaid } from '@stockbook/device/dockets/payment';
import {
  addRecord,
  deleteRecord,
  editRecord,
  undoDeleteRecord,
  unreconcileRecord,
} from '@stockbook/device/records/save-record';
import { editFarm } from '@stockbook/device/setup/farms';
import { mergeNamed } from '@stockbook/device/setup/merge';
import { closeYear, reopenYear } from '@stockbook/device/year-end/close-year';
import { changesSinceClosing, readChangedYears } from '@stockbook/device/year-end/late-changes';
import { financialYearOf } from '@stockbook/domain/year-end/financial-year';
import { addDays } from '@stockbook/domain/values/day';
import { describe, expect, test } from 'vitest';
import { importFile } from '../../dev/replay/import-file';
import { backedUpFarm, serverForFile } from '../backup/support';
import { reconcileRecord } from '../support/reconcile-record';
import { breedingFarm, total, YEAR } from './support';

const CLOSED = 'The book is closed up to 30 Jun 2025.';

test('a closed year locks its records and refuses new ones, until it is reopened', async () => {
  const farm = await breedingFarm();
  const { device, farmId, record } = farm;
  const bought = await record('2024-08-01', 'purchase', 20, { ...total(2000), unpaid: true });
  await reconcileRecord(device, farmId, bought.id);
  const [died, deleted, later] = [
    await record('2025-06-30', 'death', 1),
    await record('2025-06-30', 'death', 2),
    await record('2025-07-01', 'death', 3),
  ];
  await deleteRecord(device, farmId, deleted.id);
  await closeYear(device, farmId, YEAR);

  const attempts = [
    () => record('2025-06-30', 'death', 1),
    () => record('2023-01-01', 'birth', 1),
    () => farm.value('2025-06-30', farm.ewes, 100),
    () => editRecord(device, farmId, died.id, { notes: 'Cast' }),
    () => editRecord(device, farmId, died.id, { date: '2025-07-01' }),
    () => editRecord(device, farmId, later.id, { date: '2025-06-30' }),
    () => deleteRecord(device, farmId, died.id),
    () => undoDeleteRecord(device, farmId, deleted.id),
    () => unreconcileRecord(device, farmId, bought.id),
    () =>
      importFile(
        device,
        farmId,
        Buffer.from('Date,Kind,Stock type,Quantity\n2025-01-15,birth,Lambs,5'),
      ),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toThrow(CLOSED);
  const setup = await farmSetup(device, farmId);
  const merge = (from, into) =>
    mergeNamed(device, farmId, {
      table: 'stockTypes',
      from: setup.stockType(from),
      into: setup.stockType(into),
    });
  await expect(merge(farm.ewes, farm.hoggets)).rejects.toThrow(
    'Ewes has records in a closed year.',
  );
  await merge(farm.hoggets, farm.ewes);

  await record('2025-07-01', 'death', 1);
  expect(await setPaid(device, farmId, bought.id, '2025-07-20')).toMatchObject({
    paidOn: '2025-07-20',
  });

  await reopenYear(device, farmId, YEAR);
  for (const attempt of attempts) await attempt();
});

test('a docket’s later line cannot shift fees onto its line in a closed year', async () => {
  const farm = await breedingFarm();
  const { device, farmId } = farm;
  const rows = [
    'Date,Kind,Stock type,Quantity,Total price,Docket,Docket fees',
    '2025-06-30,purchase,Ewes,10,1000,A 1,100',
    '2025-07-01,purchase,Ewes,10,1000,A 1,',
  ];
  await importFile(device, farmId, Buffer.from(rows.join('\n')));
  await closeYear(device, farmId, YEAR);
  const [later] = await farm.figures((source) =>
    source.records({ from: '2025-07-01', to: '2025-07-01' }),
  );
  await expect(
    editRecord(device, farmId, later.id, { quantityMilli: 15_000, totalCents: 150_000 }),
  ).rejects.toThrow(CLOSED);
  await editRecord(device, farmId, later.id, { notes: 'Second truck' });
  await setPaid(device, farmId, later.id, '2025-07-20');
});

test('a year that has not ended cannot be closed, and reopening one reopens those after it', async () => {
  const { device, farmId } = await breedingFarm();
  await expect(
    closeYear(device, farmId, financialYearOf(addDays(device.today(), 1), {})),
  ).rejects.toThrow('runs until');
  const years = ['2023-01-01', '2024-01-01', '2025-01-01'].map((day) => financialYearOf(day, {}));
  for (const year of years) await closeYear(device, farmId, year);
  await reopenYear(device, farmId, years[1]);
  expect((await farmSetup(device, farmId)).farm.closedYears).toMatchObject([years[0]]);
});

describe('with a phone that was offline', () => {
  const server = serverForFile();
  const year = { from: '2025-07-01', to: '2026-06-30' };

  async function threePhones() {
    const farm = await backedUpFarm(server);
    const { farmId } = farm;
    await farm.record(year.to, 'valuation', 0, { locationId: undefined, valueE4: 1_500_000 });
    await farm.backUp();
    const phones = [farm.device, await farm.anotherPhone(), await farm.anotherPhone()];
    const listed = async (device) => {
      const { farm: settings } = await farmSetup(device, farmId);
      return readFarm(device, farmId, (copy) => readChangedYears(copy, settings));
    };
    const death = {
      kind: 'death',
      date: '2026-05-01',
      stockTypeId: farm.ewes,
      locationId: farm.north,
      quantityMilli: 2000,
    };
    return { ...farm, phones, listed, death };
  }

  test.each([
    ['closing', [0, 1, 2, 0, 1, 2]],
    ['change', [1, 0, 2, 1, 0, 2]],
  ])(
    'its change is kept and its effect shown, when the %s is backed up first',
    async (_, order) => {
      const { farmId, phones, listed, death, backUp } = await threePhones();
      await closeYear(phones[0], farmId, year);
      const late = await addRecord(phones[1], farmId, death);
      for (const at of order) await backUp(phones[at]);

      for (const device of phones) {
        const changed = await listed(device);
        expect(changed).toMatchObject([{ year, records: [{ id: late.id }] }]);
        expect(await changesSinceClosing(device, farmId, changed[0].year)).toEqual([
          { label: 'Died', was: '0', now: '2' },
          { label: 'Closing Ewes', was: '20 head', now: '18 head' },
          { label: 'Closing value', was: '$3,000.00', now: '$2,700.00' },
          { label: 'Gross profit', was: '$1,000.00', now: '$700.00' },
        ]);
      }

      await closeYear(phones[1], farmId, year);
      for (const at of [1, 0, 2]) await backUp(phones[at]);
      for (const device of phones) expect(await listed(device)).toEqual([]);
    },
  );

  test.each([
    ['closing', [0, 1, 0]],
    ['settings', [1, 0, 1]],
  ])('its change of settings leaves the year closed, with the %s sent first', async (_, order) => {
    const { farmId, phones, listed, death, backUp } = await threePhones();
    await closeYear(phones[0], farmId, year);
    await addRecord(phones[1], farmId, death);
    await editFarm(phones[1], farmId, { name: 'Renamed' });
    for (const at of order) await backUp(phones[at]);
    for (const device of phones.slice(0, 2))
      await expect(addRecord(device, farmId, death)).rejects.toThrow('The book is closed');

    const [conflict] = await readFarm(phones[0], farmId, (copy) => readConflicts(copy, 5));
    await keepBoth(phones[0], farmId, conflict);
    for (const at of [0, 1, 0]) await backUp(phones[at]);
    expect((await farmSetup(phones[1], farmId)).farm).toMatchObject({
      name: 'Renamed',
      closedYears: [year],
    });
    expect(await listed(phones[0])).toMatchObject([{ year }]);
  });

  test('nothing is listed for what the closing took in, or for a payment', async () => {
    const { farmId, phones, listed, death, backUp, purchase } = await threePhones();
    await addRecord(phones[0], farmId, death);
    await closeYear(phones[0], farmId, year);
    await setPaid(phones[1], farmId, purchase.id, '2026-07-20');
    for (const at of [0, 1, 2, 0]) await backUp(phones[at]);
    for (const device of phones) expect(await listed(device)).toEqual([]);
    await expect(addRecord(phones[2], farmId, death)).rejects.toThrow('The book is closed');
  });
});
