import { editNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveForm } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

test('offline, a farm accepts its species, grazes heifers for a neighbour, and finds their head-weeks', async ({
  app,
  page,
}) => {
  const { device, farmId, record, steers, north } = await testFarm();
  await editNamed(device, farmId, 'locations', north, { areaSquareMetres: 200_000 });
  await record('2025-05-01', 'opening', 100);
  await record('2025-05-01', 'opening', 20, { stockTypeId: steers });
  await app.start({ device, offline: true });

  await expect(app.text('Beef cattle')).toHaveCount(0);
  await app.button('See what your farm carries').click();
  await app.field('Stock units of Steers').fill('4.5');
  await app.button('Use these').click();
  await expect(app.text('Carrying 190 SU, at 9.5 per ha')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Beef cattle 20 head · 90 SU' })).toBeVisible();

  await openForm(app, 'Something else');
  await app.button('Arrived').click();
  await app.button('Stock type').click();
  await app.button('New stock type').click();
  await app.field('Name of the new stock type').fill('Dairy heifers');
  await app.field('Owner').fill('Smith');
  await app.button('Add stock type').click();
  await app.pick('Location', 'South');
  await app.field('Head').fill('150');
  await app.field('Date').fill('2025-05-01');
  await saveForm(app);
  await expect(app.text('150 more grazing for others')).toBeVisible();
  await expect(page.getByLabel('120 head on hand')).toBeVisible();

  await openForm(app, 'Left');
  await app.button('All 150').click();
  await app.field('Date').fill('2025-05-29');
  await saveForm(app);

  await app.button('Reports').click();
  await app.pick('Dates', 'Other dates');
  await app.field('From').fill('2025-05-01');
  await app.field('To').fill('2025-05-31');
  await app.button('Grazing').click();
  await expect(app.button('South Rested 3 days 28 days grazed')).toBeVisible();
  await expect(page.getByRole('img', { name: /^South was first grazed/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Owners' }).click();
  await expect(app.button('Smith Dairy heifers 600 head-weeks')).toBeVisible();
});
