import { readFile } from 'node:fs/promises';
import { backedUp, expect, test } from '../support/browser/website-fixtures';
import { pdfPages } from '../support/exported-files';
import { createAccount } from '../support/test-server';
import { breedingFarm, total, YEAR } from '../year-end/support';

test('the website shows breeding and the trading account, and gives the accountant’s pack', async ({
  page,
  site,
}) => {
  const kept = await breedingFarm();
  await kept.record('2024-03-01', 'opening', 200);
  await kept.record('2024-04-01', 'mating', 200);
  await kept.value('2024-06-30', kept.ewes, 150);
  await kept.record('2024-10-10', 'birth', 270, { stockTypeId: kept.lambs });
  await kept.record('2025-02-01', 'sale', 270, { stockTypeId: kept.lambs, ...total(35_100) });
  await kept.value('2025-06-30', kept.ewes, 160);
  const farm = await backedUp(site, kept, await createAccount(site, { subscribed: true }));
  const open = (path) => farm.open(page, `${path}?${new URLSearchParams(YEAR)}`);
  const sheep = page.getByRole('table', { name: 'Sheep', exact: true });

  await open('/reports/breeding');
  await expect(sheep).toContainText('135.0%');
  await open('/reports/trading-account');
  await expect(sheep.getByRole('row', { name: 'Gross profit' })).toContainText('$37,100.00');

  await open('/downloads');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Accountant’s pack as PDF' }).click();
  const pages = await pdfPages(await readFile(await (await download).path()));
  expect(pages.join()).toContain('$37,100.00');
});
