import { farmSetup } from '@stockbook/device/device';
import { ledgerSource } from '@stockbook/device/ledger/source';
import { farmReport } from '@stockbook/device/reports/farm-report';
import { addNamed, editNamed } from '@stockbook/device/setup/named-rows';
import { testFarm } from '../support/test-farm';

export const YEAR = { from: '2024-07-01', to: '2025-06-30' };

export const total = (dollars) => ({ priceMode: 'total', totalCents: Math.round(dollars * 100) });

const valuesOf = (row) =>
  Object.fromEntries(
    Object.entries(row).flatMap(([key, cell]) => (cell ? [[key, cell.value]] : [])),
  );

/** The test farm with its species, and with cattle that breed. */
export async function breedingFarm(existingDevice?) {
  const farm = await testFarm(existingDevice);
  const { device, farmId, ewes, lambs, steers } = farm;
  const add = async (name, fields) =>
    (await addNamed(device, farmId, 'stockTypes', { name, category: 'livestock', ...fields })).id;
  const edit = (id, fields) => editNamed(device, farmId, 'stockTypes', id, fields);
  const hoggets = await add('Hoggets', { species: 'sheep', growsIntoId: ewes });
  const calves = await add('Calves', { species: 'beef' });
  const cows = await add('Cows', { species: 'beef', bornAsId: calves });
  await edit(ewes, { species: 'sheep', bornAsId: lambs });
  await edit(lambs, { species: 'sheep', growsIntoId: hoggets });
  await edit(steers, { species: 'beef' });

  const report = (name, range = YEAR) => farmReport(device, farmId, name, range);
  return {
    ...farm,
    ...{ hoggets, calves, cows, addType: add, report },
    value: (date, stockTypeId, dollars) =>
      farm.record(
        date,
        'valuation',
        0,
        { stockTypeId, locationId: undefined, valueE4: Math.round(dollars * 10_000) },
        { answer: undefined },
      ),
    figures: async (compute, range = YEAR) =>
      compute(ledgerSource(device, farmId), range, await farmSetup(device, farmId)),
    /** A report's table as plain values, with its total last. */
    async table(name, title, range = YEAR) {
      const tables = (await report(name, range)).sections.flatMap((section) => section.tables);
      const { rows, total } = tables.find((table) => table.title === title);
      return rows.concat(total ?? []).map(valuesOf);
    },
  };
}
