import writeXlsxFile from 'write-excel-file/node';
import { expect, test } from '../support/browser/fixtures';
import { emptyFarm, farmYearCsv } from '../support/farm-year';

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
  await app.pick('Where are they kept?', 'River');
  await page.getByRole('radio', { name: '3 Aug 2026' }).click();
  await shown('The weight is zero.');
  await app.button('Import 1 record').click();
  await app.tab('Stock');
  await shown('410.0 kg');

  await openImport();
  await choose('next.xlsx', await scaleFile('20/09/2026', 450));
  await shown('Ready to import');
  await app.button('Back').click();
  await app.button('Undo scale.xlsx').click();
  await app.button('Undo import').click();
  await shown('Import undone');
  await app.button('Back').click();
  await app.tab('Stock');
  await shown('348.3 kg');
});
