import { AGE_BANDS } from '@stockbook/domain/ledger/age';
import { KINDS } from '@stockbook/domain/records/kinds';
import Papa from 'papaparse';
import { expect, test } from '../support/browser/fixtures';
import { openForm, pickOrAdd, saveForm } from '../support/browser/recording';
import { emptyFarm, FARM_YEAR, farmYearCsv, farmYearExpected } from '../support/farm-year';

const PRICE_MODES = {
  'Total price': 'Total price',
  'Price per head': 'Per head',
  'Price per kg': 'Per kg',
};

async function enterDocket(app, row) {
  for (const [column, mode] of Object.entries(PRICE_MODES)) {
    if (!row[column]) continue;
    await app.page.getByRole('radio', { name: mode }).click();
    await app.field(column).fill(row[column]);
  }
  if (row.Fees) {
    await app.button('Add a fee').click();
    await app.answer('Freight');
    await app.field('Freight').fill(row.Fees);
  }
  await pickOrAdd(app, row.Kind === 'sale' ? 'Sold to' : 'Bought from', row.Contact);
  await app.field('Reference').fill(row.Reference);
}

async function enterRow(app, row) {
  const transfer = row.Kind === 'transfer';
  await openForm(app, KINDS[row.Kind].label);
  await app.field('Date').fill(row.Date);
  await pickOrAdd(app, 'Stock type', row['Stock type'], row.Unit);
  await pickOrAdd(app, transfer ? 'From' : 'Location', row.Location);
  if (row['To stock type']) await pickOrAdd(app, 'Reclass as', row['To stock type']);
  if (row['To location']) await pickOrAdd(app, transfer ? 'To' : 'Move to', row['To location']);
  await app.page
    .getByRole('textbox', { name: row.Unit ? /^Quantity/ : /^Head/ })
    .fill(row.Quantity);
  if (row['Age in months']) await app.field('Age').fill(row['Age in months']);
  const killed = row['Weight basis'] === 'carcass';
  if (killed) await app.page.getByRole('radio', { name: 'Carcass weight' }).click();
  for (const weight of ['Total weight', 'Average weight']) {
    if (row[weight])
      await app.field(killed ? weight.replace('weight', 'carcass') : weight).fill(row[weight]);
  }
  if (KINDS[row.Kind].priced) await enterDocket(app, row);
  await saveForm(app);
}

test('a whole farm year, typed into an empty farm, leaves the right stock', async ({
  app,
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 390, height: 1200 });
  await app.start(await emptyFarm());
  const { data: rows } = Papa.parse(farmYearCsv, { header: true, skipEmptyLines: true });
  expect(rows).toHaveLength(26);
  for (const row of rows) await test.step(`${row.Date} ${row.Kind}`, () => enterRow(app, row));

  await app.tab('Stock');
  await app.field('As at').fill(FARM_YEAR.to);
  await expect(app.text('1,814 head on 30 Jun 2026')).toBeVisible();
  await expect(app.button('Lambs')).toBeHidden();
  for (const {
    stockType,
    location,
    quantity,
    averageWeight,
    ageBands,
  } of farmYearExpected.onHand) {
    const line = app.button(stockType).filter({ hasText: location });
    await expect(
      line.getByText(new RegExp(`^${quantity.toLocaleString('en-NZ')} \\w+$`)),
    ).toBeVisible();
    await expect(line.getByText(/kg average$/)).toHaveText(
      averageWeight ? [`${averageWeight} kg average`] : [],
    );
    const bands = (ageBands ?? []).flatMap((head, band) =>
      head ? `${AGE_BANDS[band]}: ${head}` : [],
    );
    // Stock of one band has only its age.
    await expect(line.getByText(/(months|unknown): /)).toHaveText(bands.length > 1 ? bands : []);
  }
});
