import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browser/fixtures';
import { csvTable, pdfPages } from '../support/exported-files';
import { FARM_YEAR, farmYearExpected as expected, farmYearFarm } from '../support/farm-year';
import { testFarm } from '../support/test-farm';

async function chooseDates(app, { from, to }) {
  await app.pick('Dates', 'Other dates');
  await app.field('From').fill(from);
  await app.field('To').fill(to);
}

const grouped = (number, decimals = 0) =>
  number.toLocaleString('en-NZ', { minimumFractionDigits: decimals });

test('acceptance 5: ten days from 50 kg to 60 kg is 1.0 kg/day', async ({ app, page }) => {
  const { device, record } = await testFarm();
  await record('2025-03-01', 'opening', 20);
  await record('2025-03-01', 'weighing', 20, { averageWeightMilli: 50_000 });
  await record('2025-03-11', 'weighing', 20, { averageWeightMilli: 60_000 });
  await page.context().route(/canvaskit/, (route) => route.abort());
  await app.start({ device });
  await app.button('Reports').click();
  await chooseDates(app, { from: '2025-03-01', to: '2025-03-11' });
  await app.button('Weight gain').click();
  await expect(app.button('Ewes Gain per head 1.0 kg/day')).toBeVisible();
  await expect(app.text('The chart cannot be drawn')).toBeVisible();

  await page.context().unroute(/canvaskit/);
  await app.button('Back').click();
  await app.button('Weight gain').click();
  const chart = page.getByRole('img', { name: /from 50.0 kg on 1 Mar 2025 to 60.0 kg/ });
  await expect(chart.locator('canvas')).toBeVisible();

  await app.field('To').fill('2025-03-10');
  await expect(app.text('Not enough weighings')).toBeVisible();
});

test('acceptance 8: with no subscription, Export CSV opens Subscribe and makes no file', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  await record('2025-03-01', 'opening', 20);
  await app.start({ device });
  await app.button('Reports').click();
  await app.button('Stock reconciliation').click();
  await expect(app.button('Closing 20')).toBeVisible();

  const files = [];
  page.on('download', (file) => files.push(file));
  page.on('request', (request) => request.url().includes('/export/') && files.push(request));
  await app.button('Export CSV').click();
  await expect(page.getByRole('heading', { name: 'Subscribe' })).toBeVisible();
  expect(files).toEqual([]);
});

test('the sample year is reported with no signal, and exported once there is some', async ({
  app,
  page,
}) => {
  const { device } = await farmYearFarm();
  await app.start({ device, subscribed: true, offline: true, path: '/reports' });
  await page.setViewportSize({ width: 390, height: 3600 });
  await chooseDates(app, FARM_YEAR);
  const turnTo = async (title) => {
    await app.button('Back').click();
    await app.button(title).click();
  };

  await app.button('Stock on hand').click();
  await page.getByRole('radio', { name: 'By location' }).click();
  for (const { stockType, location, quantity, averageWeight } of expected.onHand) {
    const weight = averageWeight ? ` ${averageWeight} kg` : '';
    await expect(app.button(`${stockType} · ${location}${weight}`)).toContainText(
      grouped(quantity),
    );
  }

  const perDay = (kg) => (kg < 0.5 ? `${kg * 1000} g/day` : `${grouped(kg, 1)} kg/day`);
  await turnTo('Weight gain');
  const chips = page.getByRole('radiogroup', { name: 'Chart' }).getByRole('radio');
  await expect(chips.first()).toBeChecked();
  for (const { stockType, gainPerDay, averageChangePerDay } of expected.weightGain) {
    if (!gainPerDay) continue;
    const row = app.button(`${stockType} Gain per head ${perDay(gainPerDay)}`);
    await expect(row).toContainText(`Change in average${perDay(averageChangePerDay)}`);
  }

  await turnTo('Stock reconciliation');
  for (const { stockType, opening, closing, ...movements } of expected.reconciliation) {
    const figures = [opening, ...Object.values(movements).filter(Boolean), closing];
    const lines = page.getByRole('group', { name: stockType }).getByRole('button');
    await expect(lines).toHaveText(figures.map((each) => new RegExp(`\\D${grouped(each)}\\D`)));
  }
  await page.getByRole('group', { name: 'Ewes' }).getByRole('button', { name: 'Sold' }).click();
  await expect(page.getByRole('button', { name: /^Sold/ })).toHaveText([/Sold 347 Ewes/]);
  await app.button('Back').click();

  await turnTo('Sales and purchases');
  for (const { stockType, quantity, total } of expected.trading) {
    await expect(app.button(`${stockType} ${grouped(quantity)}`)).toContainText(grouped(total, 2));
  }

  await app.button('Export PDF').click();
  await expect(app.text(/You are offline/)).toBeVisible();
  await app.goOnline();
  await expect(app.text(/You are offline/)).toBeHidden();

  const exported = async (label) => {
    const [file] = await Promise.all([page.waitForEvent('download'), app.button(label).click()]);
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  };
  const pdf = await exported('Export PDF');
  expect(pdf.name).toBe('Kōwhai Downs - Sales and purchases - 2025-07-01 to 2026-06-30.pdf');
  expect((await pdfPages(pdf.bytes))[0]).toContain('$186,315.00');
  const sales = csvTable((await exported('Export CSV')).bytes, 'Sales by type');
  expect(sales.at(-1)).toMatchObject({ 'Stock type': 'Total', 'Gross (NZD)': '236315' });
});
