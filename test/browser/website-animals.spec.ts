import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { editAnimal } from '@stockbook/device/animals/save-animal';
import { editFarm } from '@stockbook/device/setup/farms';
import { backedUp, expect, settled, test } from '../support/browser/website-fixtures';
import { taggedSteers, upTo } from '../support/tagged-steers';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

const link = (page, name) => page.getByRole('link', { name, exact: true });

async function expectAccessible(page) {
  await settled(page);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('an animal is found, and followed to its sale and that movement’s file', async ({
  page,
  site,
}) => {
  const farm = await taggedSteers();
  const { device, farmId, idOf } = farm;
  await editFarm(device, farmId, { propertyNumber: '3ABCD123' });
  await editAnimal(device, farmId, idOf(30), { breed: 'Angus', sireName: 'Te Mania 11' });
  await farm.byTag(10, 'weighing', upTo(30), {}, (number) => 330 + 2 * number);
  await farm.byTag(5, 'treatment', [3], { product: 'Pour-on', meatDays: 35 });
  await farm.byTag(2, 'sale', [29, 30]);
  const owner = await createAccount(site, { subscribed: true });
  await (await backedUp(site, farm, owner)).open(page);

  await link(page, 'Animals').click();
  const tags = page.getByRole('table', { name: 'Animals' }).getByRole('rowheader');
  await page.getByRole('button', { name: 'Weight', exact: true }).click();
  await expect(tags.first()).toHaveText('Yellow 28');
  await expect(tags).toHaveCount(28);
  await page.getByLabel('Withholding').selectOption('Withheld');
  await expect(tags).toHaveText(['Yellow 3']);
  await expectAccessible(page);
  await page.getByLabel('Withholding').selectOption('Any');
  await page.getByRole('searchbox').fill('9030');
  await expect(tags).toHaveText(['Yellow 30']);

  await link(page, 'Yellow 30').click();
  await expect(page.getByText('1.5 kg/day')).toBeVisible();
  await expectAccessible(page);
  await link(page, 'Sale').click();
  await expect(page.getByRole('region', { name: '2 tagged animals' }).getByRole('link')).toHaveText(
    ['Yellow 29', 'Yellow 30'],
  );

  await link(page, 'Movements').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('table').getByRole('button', { name: 'List of EIDs' }).click(),
  ]);
  expect((await readFile(await file.path(), 'utf8')).trim().split(/\r?\n/)).toEqual([
    '982 000124529029',
    '982 000124529030',
  ]);
});

test('a farm with no tags has no pages for them', async ({ page, site }) => {
  await (await backedUp(site, await testFarm())).open(page);
  await expect(link(page, 'Records')).toBeVisible();
  await expect(page.getByRole('link', { name: /^(Animals|Movements)$/ })).toHaveCount(0);
});
