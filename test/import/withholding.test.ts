import { applyImport } from '@stockbook/device/import/apply-import';
import { planImport } from '@stockbook/device/import/plan-import';
import { goAhead, Unanswered } from '@stockbook/domain/corrections/question';
import { expect, test } from 'vitest';
import { rowListOf } from '../support/row-list';
import { testFarm } from '../support/test-farm';

async function farmOfEwes() {
  const { device, farmId, south, record } = await testFarm();
  await record('2026-01-01', 'opening', 100);
  await record('2026-01-01', 'opening', 50, { locationId: south });
  const asRow = ([date, kind, location, toLocation], at) => ({
    ...{ row: at + 2, stockType: 'Ewes', location, toLocation },
    names: {},
    fields: { date, kind, quantityMilli: 5000 },
  });
  return {
    device,
    plan: (...rows) => planImport(device, farmId, rowListOf(rows.map(asRow))),
    drenchNorth: (date) => record(date, 'treatment', 0, { product: 'Drench', meatDays: 14 }),
    head: () => device.workingSet.farms()[0].head,
  };
}

test('the preview names each sale and home kill of withheld stock, and one answer covers them', async () => {
  const { device, plan, drenchNorth, head } = await farmOfEwes();
  await drenchNorth('2026-03-01');
  const planned = await plan(
    ['2026-02-28', 'sale', 'North'],
    ['2026-03-01', 'sale', 'North'],
    ['2026-03-02', 'sale', 'South'],
    ['2026-03-03', 'transfer', 'North', 'Yards'],
    ['2026-03-04', 'death', 'North'],
    ['2026-03-15', 'used', 'Yards'],
    ['2026-03-16', 'sale', 'North'],
  );
  expect(planned.questions[0].notes.map(({ row }) => row)).toEqual([3, 7]);
  await expect(applyImport(device, planned, 'sales.csv')).rejects.toThrow(
    'Row 3: The sale of 5 Ewes on 1 Mar 2026 is from withheld stock. Drench: clear on 16 Mar 2026. Row 7: The home kill',
  );
  expect(head()).toBe(150);
  await applyImport(device, planned, 'sales.csv', { answer: goAhead });
  expect(head()).toBe(120);
  expect((await plan(['2026-03-01', 'sale', 'North'])).skipped).toBe(1);
});

test('a treatment of the month before counts, even if it arrives after the preview', async () => {
  const { device, plan, drenchNorth } = await farmOfEwes();
  const planned = await plan(['2026-03-02', 'sale', 'North']);
  expect(planned.questions).toEqual([]);
  await drenchNorth('2026-02-25');
  await expect(applyImport(device, planned, 'sales.csv')).rejects.toThrow(Unanswered);
});
