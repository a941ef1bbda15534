import { deleteRecord } from '@stockbook/device/records/save-record';
import { createFarm, editFarm } from '@stockbook/device/setup/farms';
import { editNamed } from '@stockbook/device/setup/named-rows';
import { signInAs } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { testFarm } from '../support/test-farm';

test('acceptance 1: a new account has no farms, and is offered its first', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await signInAs(app, server, 'new@example.com');
  await expect(app.text('No farms yet')).toBeVisible();
  await expect(app.button('Create your first farm')).toBeVisible();

  await test.step('which is made with no connection, and is there after a restart', async () => {
    await app.goOffline();
    await app.button('Create your first farm').click();
    await app.field('Farm name').fill('River Flat');
    await expect(app.button('Currency: NZD')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Sheep' }).click();
    await app.button('Create farm').dblclick();

    await app.field('Ewes').fill('1,200');
    await app.button('Where').click();
    await app.answer('New location');
    await app.field('Name of the new location').fill('North');
    await app.answer('Add location');
    await expect(app.button('Where: North')).toBeVisible();
    await app.field('Age, if known').fill('30');

    await app.button('Add a stock type').click();
    await app.field('Name').fill('Diesel');
    await page.getByRole('radio', { name: 'Other inventory' }).click();
    await page.getByRole('radio', { name: 'L', exact: true }).click();
    await app.button('Save').click();
    await app.field('Diesel').fill('962,5');
    await app.button('Save opening stock').click();
    await expect(page.getByRole('heading', { name: '1,200 head on hand' })).toBeVisible();

    await app.restart();
    await expect(app.button('Diesel 962.5 L')).toBeVisible();
    await app.tab('Stock');
    await expect(app.button('Ewes')).toContainText(['North · 30 months old']);
    await app.tab('More');
    await app.button('River Flat').click();
    await expect(app.text('1 farm on this device')).toBeVisible();
  });
});

test('an agent finds one of 30 farms, and changes its setup', async ({ app, page }) => {
  const { device, record } = await testFarm();
  await record('2025-03-01', 'purchase', 20);
  for (let block = 1; block < 30; block++) {
    await createFarm(device, { name: `Ōtaki Block ${block}`, currency: 'NZD', weightUnit: 'kg' });
  }
  await app.start({ device, offline: true });

  await app.field('Search farms').fill('otaki 29');
  await expect(app.button('Ōtaki')).toHaveCount(1);
  await app.button('Ōtaki Block 29').click();
  await expect(app.text('No stock on hand')).toBeVisible();
  await app.tab('More');
  await app.button('Ōtaki Block 29').click();
  await app.button('Test Hills 20 head 1 to reconcile').click();
  await expect(app.button('Ewes 20')).toBeVisible();

  await app.tab('More');
  await app.button('Setup').click();

  await test.step('locations are added in a run, and a delete is undone', async () => {
    await app.button('Locations').click();
    await app.button('New location').click();
    await app.field('Name').fill(' north ');
    await app.button('Save and add another').click();
    await expect(app.text('There is already one called North.')).toBeVisible();
    await app.field('Name').fill('Creek');
    await app.field('Area').fill('12,5');
    await app.button('Save and add another').click();
    await expect(app.field('Name')).toHaveValue('');
    await app.field('Name').fill('Half typed');
    await app.button('Back').click();
    await app.answer('Keep editing');
    await app.button('Back').click();
    await app.answer('Discard');

    await app.button('Creek 12.5 ha').click();
    await app.button('Delete').click();
    await expect(app.button('New location')).toBeVisible();
    await expect(app.button('Creek')).toBeHidden();
    await app.button('Undo').click();
    await expect(app.button('Creek')).toBeVisible();
    await app.button('Back').click();
  });

  await test.step('a stock type with records is renamed and archived, but not deleted', async () => {
    await app.button('Stock types').click();
    await app.button('Ewes').click();
    await app.button('Add a field').click();
    await app.field('Field name').fill('Breed');
    await app.answer('Save field');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.field('Name').fill('Mixed-age ewes');
    await app.button('Save').click();
    await app.button('Mixed-age ewes Breed').click();
    await app.button('Delete').click();
    await expect(app.text('is used in records, so it can only be archived')).toBeVisible();
    await app.answer('Archive');
    await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  });

  await app.restart();
  await expect(app.button('Mixed-age ewes 20')).toBeVisible();
});

test('slips in the setup can be taken back, and a deleted record found again', async ({
  app,
  page,
}) => {
  const { device, farmId, record, diesel, north, south } = await testFarm();
  await editFarm(device, farmId, { areaUnit: 'acres' });
  await editNamed(device, farmId, 'locations', south, { archived: true });
  await record('2025-03-01', 'opening', 50);
  await record('2025-03-02', 'count', 49);
  await record('2025-03-01', 'opening', 900, { stockTypeId: diesel });
  const sale = await record('2025-04-01', 'sale', 20, {
    priceMode: 'perHead',
    pricePerHeadE4: 1_425_000,
  });
  await deleteRecord(device, farmId, sale.id);

  await app.start({ device, path: '/records' });
  await app.field('Search records').fill('sold 2,850');
  await expect(app.text('No records match')).toBeVisible();
  await app.button('Look in deleted records').click();
  await app.button('Sold 20 Ewes').click();
  await app.button('Bring it back').click();
  await expect(app.button('Edit')).toBeVisible();

  await app.open('/setup/locations');
  await app.button('New location').click();
  await app.field('Name').fill('south');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await app.answer('Bring it back');
  await app.button('South').click();
  await expect(app.button('Archive')).toBeVisible();
  await app.field('Area').fill('40');
  await app.button('Save').click();
  await app.button('South 40 acres').click();
  await expect(app.field('Area')).toHaveValue('40');

  await app.open(`/setup/stock-types/${diesel}`);
  await app.button('Add a field').click();
  await app.field('Field name').fill('Tank');
  await app.answer('Save field');
  await app.button('Tank').click();
  await app.answer('Delete field');
  await app.button('Undo').click();
  await expect(app.button('Tank')).toBeVisible();
  await app.field('Unit').fill('t');
  await app.button('Save').click();
  await expect(app.text(/^Diesel has records in L, so its unit is fixed/)).toBeVisible();
  await app.field('Unit').fill('litres');
  await app.button('Save').click();
  await expect(app.text('No figure is converted: 10 L will read 10 litres.')).toBeVisible();
  await app.answer('Correct the spelling');
  await expect(app.field('Unit')).toBeHidden();

  await app.open(`/setup/locations/${north}`);
  await app.button('Merge into another').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'South' }).click();
  await app.answer('Merge, keep totals');
  await expect(app.field('Area')).toBeHidden();
  await app.open('/stock');
  await expect(app.button('Ewes South 29 head')).toBeVisible();
});
