import { attachMedia } from '@stockbook/device/attachments/save-attachment';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from '../support/browser/fixtures';
import { openForm, pickOrAdd, saveForm } from '../support/browser/recording';
import { expectToast } from '../support/browser/toasts';
import { emptyFarm } from '../support/farm-year';
import { testPhoto } from '../support/photos';
import { testFarm } from '../support/test-farm';

async function lambFarm(settings = { taxRateE4: 150_000 }) {
  const farm = await testFarm();
  await editFarm(farm.device, farm.farmId, settings);
  await addNamed(farm.device, farm.farmId, 'contacts', { name: 'Hill Stock', role: 'agent' });
  const lambs = (date, kind, head, fields?) =>
    farm.record(date, kind, head, { stockTypeId: farm.lambs, ...fields });
  await lambs('2025-01-01', 'opening', 1000);
  return { ...farm, lambs };
}

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('an account sale of two lines is entered and reconciled in 16 taps or fewer', async ({
  app,
  page,
}) => {
  await app.start(await lambFarm());
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (globalThis.taps = (globalThis.taps ?? 0) + 1), true),
  );
  // Keys go only where a tap, or the app, has put the cursor.
  const type = async (label, text) => {
    await expect(app.field(label)).toBeFocused();
    await page.keyboard.type(text);
  };
  const tapAndType = (label, text) =>
    app
      .field(label)
      .click()
      .then(() => type(label, text));

  await openForm(app, 'Sale');
  await type('Head', '450');
  await saveForm(app);
  await app.button('Reconcile').click();
  await app.button('Sold 450 Lambs').click();
  await tapAndType('Price per head', '118.50');
  await app.button('Split into lines').click();
  await type('Head', '200');
  await tapAndType('Price per head', '104');
  await app.pick('Sold to', 'Hill Stock');
  await tapAndType('Reference', 'AS 5521');
  for (const [fee, value] of Object.entries({ Commission: '5.5', Freight: '960', Levy: '0.75' })) {
    await app.button(fee).click();
    await type(fee, value);
  }
  await tapAndType('Amount paid', '53307.23');
  await expect(app.field('GST, 15%: +$6,953.11')).toBeVisible();
  await expect(app.text('It agrees to the cent.')).toBeVisible();
  await app.button('Mark reconciled').click();
  await expect(app.text('Nothing to reconcile')).toBeVisible();
  expect(await page.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(16);
});

test('at 1280 wide a docket is entered beside its photo, with no mouse', async ({ app, page }) => {
  const farm = await lambFarm();
  const { id } = await farm.lambs('2025-02-10', 'sale', 450, { averageWeightMilli: 42_000 });
  const photo = await testPhoto();
  await attachMedia(farm.device, farm.farmId, { parentType: 'transaction', parentId: id }, photo);
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.start({ ...farm, path: '/reconcile' });
  const { keyboard } = page;
  async function tabTo(control) {
    await control.waitFor();
    const focused = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 80 && !(await focused()); tabs++) await keyboard.press('Tab');
  }
  const choose = (control) => tabTo(control).then(() => keyboard.press('Enter'));
  const enter = (label, text) => tabTo(app.field(label)).then(() => keyboard.type(text));

  await choose(app.button('Sold 450 Lambs'));
  await expect(app.field('Grade, line 1')).toBeFocused();
  await keyboard.type('YM');
  await enter('Head, line 1', '412');
  await choose(app.button('Price per, line 1'));
  await choose(radio(page, 'kg carcass'));
  await enter('Weight, line 1', '7498.4');
  await enter('Price, line 1', '8.20\n');
  await expect(app.field('Grade, line 2')).toBeFocused();
  await expect(app.field('Head, line 2')).toHaveValue('38');
  await enter('Price, line 2', '0');
  await choose(app.button('Levy'));
  await enter('Levy', '0.75');
  await enter('Amount paid', '70321.80');
  await expect(app.text('$0.02 is kept as rounding.')).toBeVisible();

  const [grid, paper] = await Promise.all(
    [app.field('Lines'), page.getByAltText('The docket')].map((part) => part.boundingBox()),
  );
  expect(paper.x).toBeGreaterThan(grid.x + grid.width);
  await choose(app.button('Mark reconciled'));
  await expectToast(app, 'Reconciled');
});

test('two trucks become one kill sheet, which is short, differs, and is paid later', async ({
  app,
  page,
}) => {
  const farm = await lambFarm({});
  const { id } = await farm.lambs('2025-02-10', 'sale', 414, { averageWeightMilli: 42_000 });
  await farm.lambs('2025-02-11', 'sale', 10, { priceMode: 'total', totalCents: 100_000 });
  await app.start({ ...farm, path: `/records/${id}` });
  await app.button('Reconcile').click();

  await app.button('Mark reconciled').click();
  await expect(app.text('Enter the price to reconcile.')).toBeVisible();
  await expect(app.text('Not saved')).toBeVisible();
  await radio(page, 'Per kg').click();
  await app.field('Price per kg').fill('8.20');
  await expect(app.text('Not saved')).toBeHidden();

  await app.field('Head').fill('412');
  await radio(page, 'Carcass weight').click();
  await app.field('Total carcass').fill('7498.4');
  await expect(app.field('Total: $61,486.88')).toBeVisible();
  await expect(app.field('Yield: 43.3%')).toBeVisible();
  await expect(app.text('GST')).toBeHidden();

  await app.button('Join a sale').click();
  await page.getByRole('dialog').getByText('Sold 10 Lambs').click();
  await app.field('Amount paid').fill('62466.88');
  await expect(app.text('Paid $20.00 less').first()).toBeVisible();
  await app.button('Name the difference').click();
  await app.field('What the fee is for').fill('Tags');
  await app.button('Mark reconciled').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Died/ }).press('Enter');

  await expect(app.text('A docket of 2 lines')).toBeVisible();
  await expect(app.field('Net: $62,466.88')).toBeVisible();
  await app.button('Mark paid or unpaid').click();
  await app.answer('Still to be paid');
  await expect(app.button('Unpaid for')).toBeVisible();
  await app.open('/reports/unpaid');
  await app.button('No contact').click();
  await app.button('Unpaid for').click();
  await app.answer('Mark paid');
  await app.button('Back').click();
  await expect(app.text('Nothing is unpaid')).toBeVisible();

  await app.pick('Dates', 'Other dates');
  await app.field('To').fill('2020-01-01');
  await expect(app.text('The last day cannot be before the first.')).toBeVisible();
  await expect(app.button('Try again')).toBeHidden();
});

test('an agent sells a new client’s stock to another client in one save', async ({ app }) => {
  const { device } = await lambFarm({});
  await emptyFarm(device);
  await app.start({ device, path: '/farms' });
  await app.button('Kōwhai Downs').click();
  await openForm(app, 'Sale');
  await pickOrAdd(app, 'Stock type', 'Lambs');
  await app.field('Head').fill('120');
  await app.field('On hand before this sale').fill('300');
  await app.field('Price per head').fill('110');
  await app.pick('Sold to', 'Hill Stock');
  await expect(app.button('Sold to: Hill Stock')).toBeVisible();
  await app.pick('Sold to', 'Test Hills');
  await app.pick('Where they go there', 'South');
  await saveForm(app);
  await expect(app.button('Lambs 180')).toBeVisible();

  await app.button('Reports').click();
  await app.button('Trading on all farms').click();
  await expect(app.text('Purchases by farm')).toBeVisible();
  await expect(app.text('120 head')).toHaveCount(2);
});
