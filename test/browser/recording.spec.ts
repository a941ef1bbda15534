import { expect, test } from '../support/browser/fixtures';
import { openForm, saveButton, saveForm } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

async function twentyEwes(device?) {
  const farm = await testFarm(device);
  await farm.record('2025-03-01', 'purchase', 20, {
    priceMode: 'perHead',
    pricePerHeadE4: 1_100_000,
  });
  return farm;
}

test('acceptance 2: 20 head at 5.50 per kg and 1000 kg come to 5500.00 and average 50.0 kg', async ({
  app,
  page,
}) => {
  await app.start(await testFarm());
  await openForm(app, 'Purchase');
  await app.pick('Stock type', 'Ewes');
  await app.pick('Location', 'North');
  await app.field('Head').fill('20');
  await page.getByRole('radio', { name: 'Per kg' }).click();
  await app.field('Price per kg').fill('5.50');
  await app.field('Total weight').fill('1000');
  await expect(app.field('Total: $5,500.00')).toBeVisible();
  await expect(app.field('Average: 50.0 kg')).toBeVisible();
  await expect(app.field('Per head: $275.00')).toBeVisible();

  await saveButton(app).dblclick();
  await expect(app.text('Saved: Bought 20 Ewes')).toBeVisible();
  await app.restart();
  await expect(app.button('Ewes 20')).toBeVisible();
});

test('acceptance 3: a sale of 25 from 20 is blocked', async ({ app, page }) => {
  await app.start(await twentyEwes());
  await openForm(app, 'Sale');
  await expect(app.field('Head')).toBeFocused();
  await page.keyboard.type('25');
  await saveButton(app).click();
  await expect(page.getByRole('alert')).toHaveText('Only 20 on hand');
  await expect(app.field('Head')).toHaveValue('25');

  await app.restart();
  await expect(app.field('20 head on hand')).toBeVisible();
  await openForm(app, 'Sale, draft');
  await expect(app.field('Head')).toHaveValue('25');
});

test('acceptance 4: moving 5 of 20 leaves North 15 and South 5', async ({ app }) => {
  await app.start(await twentyEwes());
  await openForm(app, 'Transfer');
  await app.field('Head').fill('5');
  await app.pick('To', 'South');
  await saveForm(app);
  await expect(app.field('20 head on hand')).toBeVisible();
  await app.tab('Stock');
  await expect(app.button('North 15')).toBeVisible();
  await expect(app.button('South 5')).toBeVisible();

  await openForm(app, 'Move a whole paddock');
  await app.pick('From', 'North');
  await app.pick('To', 'South');
  await app.button('Move 15 head').click();
  await app.tab('Stock');
  await expect(app.button('Ewes South 20')).toBeVisible();
});

test('acceptance 6: a reconciled purchase is locked until it is unreconciled', async ({ app }) => {
  await app.start({ ...(await twentyEwes()), path: '/records' });
  await app.button('Bought 20 Ewes').click();
  await app.button('Reconcile').click();
  await app.field('Price per head').fill('112');
  await app.button('Add a fee').click();
  await app.answer('Freight');
  await app.field('Freight').fill('160');
  await app.button('Mark reconciled').click();
  await expect(app.text('Reconciled and locked')).toBeVisible();
  await expect(app.field('Net: $2,400.00')).toBeVisible();

  await app.button('Edit').click();
  await expect(app.text('This record is locked')).toBeVisible();
  await app.answer('Keep locked');
  await expect(app.field('Head')).toBeHidden();

  await app.button('Unreconcile').click();
  await app.answer('Unreconcile');
  await expect(app.text('Not reconciled')).toBeVisible();
  await app.button('Edit').click();
  await app.field('Head').fill('21');
  await saveButton(app).click();
  await expect(app.text('21 head')).toBeVisible();

  await app.button('Delete').click();
  await expect(app.text('No records yet')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('Bought 21 Ewes')).toBeVisible();
});
