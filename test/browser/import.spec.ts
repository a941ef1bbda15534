import writeXlsxFile from 'write-excel-file/node';
import { expect, test } from '../support/browser/fixtures';
import { expectToast } from '../support/browser/toasts';
import { emptyFarm, farmYearCsv } from '../support/farm-year';
import { testFarm } from '../support/test-farm';

test('a year’s spreadsheet and a scale’s workbook are imported offline, and undone', async ({
  app,
  page,
}) => {
  const choose = (name, contents) =>
    app.chooseFile('Choose a file', { name, mimeType: '', buffer: Buffer.from(contents) });
  const openImport = async () => {
    await app.tab('More');
    await app.button('Import').click();
  };
  const shown = (text) => expect(app.text(text).first()).toBeVisible();
  const scaleFile = (date, ...weights) =>
    writeXlsxFile([
      ['VID', 'Weight', 'Date'],
      ...weights.map((kg, tag) => [`00${tag}`, kg, date]),
    ]).toBuffer();

  await app.start({ ...(await emptyFarm()), offline: true });
  await openImport();
  await choose('wrong.csv', 'Date,Kind,Class,Head\n2026-01-05,sold,Ewes,5');
  await shown('Only 0 on hand for the sale of 5 Ewes');
  await app.button('Choose another file').click();
  await choose('year.csv', farmYearCsv);
  await shown('1,244');
  await app.button('Import 26 records').click();
  await shown('1,814');

  await openImport();
  await choose('again.csv', farmYearCsv);
  await shown('The farm already has 26 records of this file.');
  await app.button('Choose another file').click();
  await choose('scale.xlsx', await scaleFile('03/08/2026', 400, 420, 0));
  await app.pick('Which stock type was weighed?', 'Steers');
  await page.getByRole('radio', { name: '3 Aug 2026' }).click();
  await shown('The weight is zero.');
  await app.button('Import 1 record').click();
  await app.tab('Stock');
  await shown('410.0 kg');

  await openImport();
  await choose('next.xlsx', await scaleFile('20/09/2026', 450));
  await app.button('Steers, as last time').click();
  await shown('Ready to import');
  await app.button('Back').click();
  await app.button('Undo scale.xlsx').click();
  await app.button('Undo import').click();
  await expectToast(app, 'Import undone');
  await app.button('Back').click();
  await app.tab('Stock');
  await shown('348.3 kg');
});

test('sales of withheld stock are named, and imported only once that is confirmed', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  await record('2026-01-01', 'opening', 100);
  await record('2026-03-01', 'treatment', 0, { product: 'Triple oral', meatDays: 14 });
  await app.start({ device, path: '/import' });
  const sales = ['05', '15', '16'].map((day) => `2026-03-${day},sold,Ewes,10,North`);
  const buffer = Buffer.from(['Date,Kind,Class,Head,Paddock', ...sales].join('\n'));
  await app.chooseFile('Choose a file', { name: 'sales.csv', mimeType: 'text/csv', buffer });
  await expect(app.text('Triple oral: clear on 16 Mar 2026')).toHaveCount(2);

  await app.button('Import 3 records').click();
  await expect(page.getByRole('dialog')).toContainText('Row 2: The sale of 10 Ewes on 5 Mar 2026');
  await app.answer('Go back');
  await app.button('Import 3 records').click();
  await app.answer('Import anyway');
  await expect(app.field('70 head on hand')).toBeVisible();
});
