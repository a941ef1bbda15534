import { createFarm } from '@stockbook/device/setup/farms';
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
    await expect(app.text('1 farm on this phone')).toBeVisible();
  });

  await test.step('a second tab says why it cannot open, until the first is closed', async () => {
    const second = await page.context().newPage();
    await second.goto(app.url);
    await expect(second.getByText('already open in another tab')).toBeVisible();
    await page.close();
    await second.getByRole('button', { name: 'Try again' }).click();
    await expect(second.getByRole('heading', { name: '1,200 head on hand' })).toBeVisible();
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
