import { editFarm } from '@stockbook/device/setup/farms';
import { takeStep } from '../../dev/xero/bookkeeper';
import { startXero } from '../../dev/xero/start-xero';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveForm } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

let xero;
test.beforeAll(async () => {
  xero = await startXero();
});
test.afterAll(() => xero.close());
const overrides = ({ url, databaseUrl }) => ({
  xero: { app: xero.register(url), databaseUrl, pollSeconds: 0.5 },
});
test.use({ serverSetup: { overrides } });

test('acceptance 9: a backup sends the reconciled sale to Xero', async ({ app, page }) => {
  const [books] = xero.world.organisations;
  const farm = await testFarm();
  const price = (totalCents) => ({ priceMode: 'total', totalCents });
  const purchase = await farm.record('2025-03-01', 'purchase', 400, price(4_000_000));
  const sale = await farm.record('2025-05-02', 'sale', 347, price(5_000_000));
  const reconcile = async ({ id }) => {
    await app.open(`/records/${id}`);
    await app.button('Reconcile').click();
    await app.button('Mark reconciled').click();
    await expect(app.text('Reconciled and locked')).toBeVisible();
  };
  await app.start({ device: farm.device, subscribed: true, path: '/backup' });

  await test.step('connect, choose the organisation and answer the questions', async () => {
    await page.getByRole('switch', { name: 'Back up automatically' }).uncheck();
    await app.button('Send trades to Xero').click();
    await app.button('Connect to Xero').click();
    await page.getByLabel('River Flats Partnership').check();
    await app.button('Allow access').click();
    await app.button(books.name).click();
    await app.pick('Do your prices include tax?', 'Prices are before tax');
    await app.field('Send trades dated from').fill('2025-01-01');
    await app.button('Finish connecting').click();
    await app.button('Stock and fee accounts').click();
    await app.pick('Sales of Ewes', '210');
    await expect(app.button('Sales of Ewes: 210')).toBeVisible();
  });

  await test.step('back up', async () => {
    await reconcile(sale);
    await expect(app.text('It goes with the next backup.')).toBeVisible();
    await app.open('/backup');
    await expect(page.getByRole('switch', { name: 'Send on backup' })).toBeChecked();
    await expect(app.text('1 trade ready to send')).toBeVisible();
    await app.button('Back up now').click();
    await expect(app.text('Xero is up to date')).toBeVisible();
    await app.open(`/records/${sale.id}`);
    await expect(app.text(/^Sent to Xero$/)).toBeVisible();
    expect(books.invoices).toMatchObject([
      { Type: 'ACCREC', SubTotal: 50_000, LineItems: [{ AccountCode: '210' }] },
    ]);
  });

  await test.step('a dead connection and then a rejection are each put right', async () => {
    xero.world.connections = [];
    books.lockedUntil = '2025-03-31';
    await reconcile(purchase);
    await app.open('/backup');
    await app.button('Back up now').click();
    await app.button('Reconnect').click();
    await app.button('Allow access').click();
    await expect(app.text(/books are locked for this date/)).toBeVisible();
    await app.open('/backup');
    await expect(app.text(/books are locked for this date/)).toBeVisible();

    books.lockedUntil = undefined;
    await app.button('Bought 400 Ewes').click();
    await app.button('Try again').click();
    await expect(app.text(/went as a draft bill/)).toBeVisible();
    expect(books.invoices).toHaveLength(2);
  });

  await test.step('disconnect', async () => {
    await app.open('/xero');
    await app.button('Disconnect from Xero').click();
    await app.answer('Disconnect');
    await expect(app.button('Connect to Xero')).toBeVisible();
    await expect.poll(() => xero.world.refreshTokens.size).toBe(0);
  });
});

test('a kill sheet goes from the truck leaving to paid in Xero', async ({ app, page }) => {
  const [, books] = xero.world.organisations;
  const farm = await testFarm();
  await editFarm(farm.device, farm.farmId, { taxRateE4: 150_000 });
  const lambs = { stockTypeId: farm.lambs };
  await farm.record('2025-01-01', 'opening', 1000, lambs);
  await farm.record('2025-02-01', 'sale', 10, {
    ...lambs,
    priceMode: 'total',
    totalCents: 140_000,
    reconciledAt: 1,
  });
  await app.start({ device: farm.device, subscribed: true, path: '/xero' });
  const radio = (name) => page.getByRole('radio', { name, exact: true });

  await test.step('an earlier trade is not forgotten until the user says so', async () => {
    await app.button('Connect to Xero').click();
    await page.getByLabel(books.name).check();
    await app.button('Allow access').click();
    await app.button(books.name).click();
    await app.button('Finish connecting').click();
    await expect(app.text('1 trade not sent')).toBeVisible();
    await app.button('1 trade from before').click();
    await app.answer('They are in the books already');
    await expect(app.text('Xero is up to date')).toBeVisible();
  });

  await test.step('the truck leaves, and the kill sheet comes', async () => {
    await app.open();
    await openForm(app, 'Sale');
    await app.field('Head').fill('412');
    await saveForm(app);
    await app.button('Reconcile').click();
    await app.button('Sold 412 Lambs').click();
    await radio('Per kg').click();
    await app.field('Price per kg').fill('8.20');
    await radio('Carcass weight').click();
    await app.field('Total carcass').fill('7498.4');
    await app.button('Mark reconciled').click();
    await expect
      .poll(() => books.invoices)
      .toMatchObject([{ SubTotal: 61_486.88, Total: 70_709.91 }]);
  });

  await test.step('a levy that was missed is added, and the draft updated', async () => {
    await app.open('/records');
    await app.button('Sold 412 Lambs').click();
    await expect(app.text(/^Sent to Xero$/)).toBeVisible();
    await app.button('Unreconcile').click();
    await app.answer('Unreconcile');
    await app.button('Reconcile').click();
    await app.button('Levy').click();
    await app.field('Levy').fill('0.75');
    await app.button('Mark reconciled').click();
    await expect(app.text('Xero has $70,709.91, and this comes to $70,354.56.')).toBeVisible();
    await app.button('Update the draft').click();
    await expect(app.text(/^Sent to Xero$/)).toBeVisible();
    expect(books.invoices).toMatchObject([{ Total: 70_354.56 }]);
    await app.open('/reports/unpaid');
    await expect(app.text('$70,354.56').first()).toBeVisible();
  });

  await test.step('it is paid', async () => {
    for (const step of ['Approve', 'Pay'])
      takeStep(books.invoices[0], step, Date.now() - 86_400_000);
    books.invoices[0].UpdatedDateUTCString = new Date().toISOString();
    await app.open('/xero');
    const sent = page.waitForResponse(/xero\/send/);
    await app.button('Send now').click();
    await sent;
    await expect(app.text('Xero is up to date')).toBeVisible();
    await app.open('/records');
    await app.button('Sold 412 Lambs').click();
    await expect(app.text('Paid in Xero')).toBeVisible();
    await app.open('/reports/unpaid');
    await expect(app.text('Nothing is unpaid')).toBeVisible();
  });
});
