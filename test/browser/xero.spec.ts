import { startXero } from '../../dev/xero/start-xero';
import { expect, test } from '../support/browser/fixtures';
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
