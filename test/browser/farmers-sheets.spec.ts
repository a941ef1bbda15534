import { farmersSheet, lines, opening } from '../import/farmers-sheets';
import { farmWith } from '../import/records-read';
import { expect, test } from '../support/browser/fixtures';
import { expectToast } from '../support/browser/toasts';

// Each imports seven files.
test.slow();

function importScreen(app) {
  const shown = async (...texts) => {
    for (const text of texts) await expect(app.text(text).first()).toBeVisible();
  };
  return {
    shown,
    async choose(name, text = farmersSheet(name)) {
      await app.tab('More');
      await app.button('Import').click();
      await app.chooseFile('Choose a file', {
        name: `${name}.csv`,
        mimeType: 'text/csv',
        buffer: Buffer.from(text),
      });
    },
    /** Each is a stock type, with what there is before and after. */
    stock: (...rows) =>
      shown(...rows.map(([name, before, after]) => `${name}${before} before${after}`)),
    async save(records) {
      await app.button(`Import ${records}`).click();
      await expectToast(app, `Imported ${records}`);
    },
  };
}

test('tallies and sale sheets are imported as farmers keep them', async ({ app, page }) => {
  const { choose, shown, stock, save } = importScreen(app);
  await app.start(await farmWith());

  await choose('tally-columns');
  await shown('This is a tally', 'Ready to import', '70 Calves born', '2 Calves died');
  await stock(['Cows', 0, 69], ['Calves', 0, 68]);
  await save('5 records');

  await choose('in-and-out');
  await shown('Balance is a running number. It adds up', 'the book has the same day, kind');
  await stock(['Cows', 69, 138]);
  await save('3 records');

  await choose('ditto-and-minus');
  await shown('Dates were carried down into 2 rows.', 'The farm already has 2 records');
  await stock(['Cows', 138, 137], ['Bulls', 0, 2]);
  await save('2 records');

  await choose('running-total');
  await shown('Total is a running number. It adds up');
  await stock(['Cows', 137, 157]);
  await save('1 record');

  await choose('hay-with-no-unit');
  await app.pick('What is “Hay” counted in?', 'bales');
  await app.pick('What is “Diesel” counted in?', 'L');
  await stock(['Hay', 0, '400 bales'], ['Diesel', 0, '1,000 L'], ['Ewes', 0, '50 head']);
  await save('3 records');

  await choose('price-per-100-lb');
  await shown('What does the column');
  await app.pick('What does the column “weight” hold?', 'Average weight');
  await app.pick('What does the column “price” hold?', 'Price per lb');
  await app.pick('No column was recognised as Kind. What are these records?', 'Purchase');
  await shown('2 things to check');
  await app.pick('What does the column “price” hold?', 'Price per 100 lb');
  await shown('Ready to import', '$14,028.80', '$8,128.58');
  await save('2 records');

  await choose(
    'slips',
    lines(
      'Date,Event,Class,Head',
      '20/11/2025,Died,Cow,1',
      '21/11/2025,Died,,1',
      '22/11/2025,Died,,1',
    ),
  );
  await page.getByRole('radio', { name: 'The same' }).click();
  await expect(app.text('The stock type is missing.')).toHaveCount(1);
  await app.button('Correct Rows 3 and 4').click();
  await app.button('Same as the row above').click();
  await app.button('Use this').click();
  await stock(['Cows', 157, 154]);
});

test('sheets with a row for each animal are imported, and so is a treatment log', async ({
  app,
  page,
}) => {
  const { choose, shown, stock, save } = importScreen(app);
  const mobs = opening('Steers,2,River', 'Heifers,2,Hill', 'Oxen,3,Hill', 'Calves,10,Flat');
  await app.start(await farmWith([mobs], { weightUnit: 'lb' }));

  await choose('scale-two-mobs');
  await shown('This is a scale’s file', '650.0 lb average · River', '350.0 lb average · Hill');
  await save('2 records');

  await choose('scale-with-field-codes');
  await app.pick('Which stock type was weighed?', 'Oxen');
  await app.button('What are the weights in?').click();
  await page.getByRole('radio', { name: 'kg' }).click();
  await shown('Weighed 3 Oxen', '1,113.7 lb average');
  await save('1 record');

  await choose('next-lot', farmersSheet('scale-with-field-codes').replaceAll('14/9', '15/9'));
  await shown('Answer the questions below');
  await app.button('Oxen, as last time').click();
  await shown('Weighed 3 Oxen');
  await app.open('/');

  await choose('reader-no-weights');
  await app.pick('What happened to these animals?', 'Mating');
  await app.pick('Which stock type is this file about?', 'Oxen');
  await shown('Mated 2 Oxen', 'listed again in row 4');
  await save('1 record');

  await choose('a-column-per-weighing');
  await app.pick('In which year was “wt. 4/14”?', '2025');
  await shown('730.0 lb average', '782.5 lb average', 'Row 4There is no weight.');
  await save('2 records');

  await choose('a-row-per-death');
  await app.button('Death').click();
  await app.pick('Which stock type is this file about?', 'Calves');
  await shown('4 Dec 2025 · Flat · unknown');
  await stock(['Calves', 10, 7]);
  await save('3 records');

  await choose('herd-list');
  await page.getByRole('radio', { name: 'The same' }).click();
  await shown('This is a herd list', 'already has 2 Heifers at Hill');
  await stock(['Cow', 0, 1], ['BULL', 0, 1]);
  await app.button('Change what this file is').click();
  await page.getByRole('radio', { name: 'A treatment log' }).click();
  await shown('No column was recognised as Product.');
  await app.button('Change what this file is').click();
  await page.getByRole('radio', { name: 'A herd list' }).click();
  await app.button('Import 3 records').click();
  await app.button('No, these are extra').press('Enter');
  await expectToast(app, 'Imported 3 records');
  await app.tab('Stock');
  await expect(app.button('Heifers Hill')).toContainText('3 head');

  await choose('treatment-log');
  await app.pick('Which stock type was treated?', 'Steers');
  await shown('Triple oral · River', '6-in-1 · River');
  await save('2 records');
});
