import { signInAs } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveButton, saveForm } from '../support/browser/recording';
import { expectToast } from '../support/browser/toasts';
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
  await expectToast(app, 'Saved: Bought 20 Ewes');
  await app.restart();
  await expect(app.button('Ewes 20')).toBeVisible();
});

test('on a small screen, the price being typed and the filter just set stay in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start({ ...(await twentyEwes()), path: '/records/new?kind=sale' });
  await app.field('Head').fill('5');
  const price = app.field('Price per head');
  await price.evaluate((field) => field.scrollIntoView({ block: 'end' }));
  await price.fill('9');
  await expect(app.text('Sold 5 Ewes')).toBeVisible();
  await expect(price).toBeInViewport({ ratio: 0.9 });

  await app.open('/records');
  await app.button('Status').click();
  await page.getByRole('radio', { name: 'Not reconciled' }).click();
  await expect(app.button('Not reconciled')).toBeInViewport({ ratio: 0.9 });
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
  await openForm(app, 'Sale, unfinished');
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
  await app.button('Freight').click();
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
  await expect(app.text(/^21 head$/)).toBeVisible();

  await app.button('Delete').click();
  await expect(app.text('No records yet')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('Bought 21 Ewes')).toBeVisible();
});

// The totals of the first 30 calves of Kenward (1987), doi:10.2307/2347788, on days 0 and 133.
test('30 calves bought and weighed offline outlast a restart, and then reach PostgreSQL', async ({
  app,
  server,
}) => {
  await app.open();
  await signInAs(app, server, 'grazier@example.com');
  await app.button('Create your first farm').click();
  await app.field('Farm name').fill('Hurley');
  await app.page.getByRole('checkbox', { name: 'Beef' }).click();
  await app.button('Create farm').click();
  await app.button('Skip').click();
  await app.goOffline();

  for (const [kind, date, totalWeight] of [
    ['Purchase', '2025-04-01', '6786'],
    ['Weighing', '2025-08-12', '9764'],
  ]) {
    await openForm(app, kind);
    await app.field('Date').fill(date);
    await app.pick('Stock type', 'Calves');
    await app.page.getByRole('textbox', { name: /^Head/ }).fill('30');
    await app.field('Total weight').fill(totalWeight);
    await saveForm(app);
  }
  await app.restart();
  await expect(app.field('30 head on hand')).toBeVisible();
  await app.tab('Stock');
  await expect(app.button('Calves')).toContainText(/30 head.*325\.5 kg average/);

  const backedUp = () =>
    server.db
      .selectFrom('transactions')
      .select(['kind', 'quantity_milli', 'total_weight_milli'])
      .orderBy('date')
      .execute();
  expect(await backedUp()).toEqual([]);
  await app.goOnline();
  await expect.poll(backedUp).toEqual([
    { kind: 'purchase', quantity_milli: 30_000, total_weight_milli: 6_786_000 },
    { kind: 'weighing', quantity_milli: 30_000, total_weight_milli: 9_764_000 },
  ]);
});

test('20 ewes are treated and 5 moved, and selling those 5 that day is stopped', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2026-03-01T09:00') });
  await app.start(await twentyEwes());
  await openForm(app, 'Treatment');
  await app.field('Product').fill('Triple oral');
  await app.field('Meat withholding').fill('14');
  await saveForm(app);
  await expect(app.button('20 Ewes withheld')).toContainText('clear on 16 Mar 2026');

  await openForm(app, 'Transfer');
  await app.field('Head').fill('5');
  await app.pick('To', 'South');
  await saveButton(app).click();
  await app.button('After the treatment').click();

  await openForm(app, 'Sale');
  await app.pick('Location', 'South');
  await app.field('Head').fill('5');
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText(/Triple oral.*16 Mar 2026/);
  await app.answer('Go back');
  await app.restart();
  await expect(app.field('20 head on hand')).toBeVisible();

  await openForm(app, 'Sale, unfinished');
  await saveButton(app).click();
  await app.answer('Sell anyway');
  await expect(app.field('15 head on hand')).toBeVisible();
});
