import { farmSetup } from '@stockbook/device/device';
import { ledgerSource } from '@stockbook/device/ledger/source';
import { buildReport, REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { exportFile } from '@stockbook/protocol/exports';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildDemoFarm } from '../../dev/demo/demo-farm';
import { farmFigures } from '../../dev/replay/figures';
import { importFile } from '../../dev/replay/import-file';
import { serverForFile } from '../backup/support';
import { syncAll } from '../support/backed-up-farm';
import { csvRows } from '../support/exported-files';
import { emptyFarm } from '../support/farm-year';
import { deviceOnSetDay } from '../support/set-day';
import { createAccount } from '../support/test-server';
import { farmWith } from './records-read';
import { sorted } from './support';

const server = serverForFile();
let original, copy, file;

async function exportOf({ device, farmId }) {
  const { client } = await createAccount(server, { subscribed: true });
  await syncAll(client, farmId, device);
  return client.call(exportFile, {
    params: { format: 'csv' },
    query: { farmId, report: 'records' },
  });
}

beforeAll(async () => {
  const device = await deviceOnSetDay();
  original = { device, ...(await buildDemoFarm(device)) };
  copy = await emptyFarm(await deviceOnSetDay());
  file = await exportOf(original);
  await importFile(copy.device, copy.farmId, file, {}, { yes: true });
}, 120_000);

/** What a reader sees of a report. Its links hold ids, which differ from farm to farm. */
async function asShown({ device, farmId }, name, range) {
  const view = await buildReport(
    name,
    ledgerSource(device, farmId),
    range,
    await farmSetup(device, farmId),
  );
  return JSON.parse(
    JSON.stringify({ ...view, farm: null }).replace(/\w{8}(-\w{4}){3}-\w{12}/g, 'id'),
  );
}

describe.each([
  { from: '2025-07-01', to: '2026-06-30' },
  { from: '2020-01-01', to: '2027-01-07' },
])('the demo farm, exported and imported, from $from to $to', (range) => {
  test.each(REPORT_NAMES)('has the same %s report', async (name) => {
    expect(await asShown(copy, name, range)).toEqual(await asShown(original, name, range));
  });

  test('replays the same', async () => {
    const figures = async ({ device, farmId }) => sorted(await farmFigures(device, farmId, range));
    expect(await figures(copy)).toEqual(await figures(original));
  });
});

test('the demo farm’s export adds nothing to either farm', async () => {
  for (const { device, farmId } of [original, copy]) {
    expect((await importFile(device, farmId, file)).recordCount).toBe(0);
  }
});

test('an export has format 1’s columns in their order, and then only those that the farm uses', async () => {
  const farm = await farmWith([
    'Date,Kind,Class,Mob,Head,Truck (custom)\n2026-01-05,bought,Ewes,Tops,5,Blue',
  ]);
  expect(csvRows(await exportOf(farm))[0].join()).toBe(
    'Date,Kind,Stock type,Quantity,Unit,Location,To location,To stock type,Age in months,' +
      'Total weight (kg),Average weight (kg),Weight basis,Total price,Price per head,Price per kg,' +
      'Fees,Contact,Reference,Cause,Notes,Reconciled,Left a shortfall,Truck (custom),Id,Mob',
  );
});
