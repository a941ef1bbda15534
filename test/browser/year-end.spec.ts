import { readFile } from 'node:fs/promises';
import { addRecord } from '@stockbook/device/records/save-record';
import { syncAll, restoredPhone } from '../support/backed-up-farm';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveButton, saveForm } from '../support/browser/recording';
import { pdfPages } from '../support/exported-files';
import { breedingFarm } from '../year-end/support';

test('a year goes from mating to a closed book, with no signal until the pack is sent', async ({
  app,
  page,
}) => {
  test.slow();
  const farm = await breedingFarm();
  await farm.record('2024-03-01', 'opening', 200);
  await farm.record('2024-03-01', 'opening', 40, { stockTypeId: farm.hoggets });
  const { client } = await app.start({ device: farm.device, subscribed: true, offline: true });
  const fill = async (fields) => {
    for (const label in fields) await app.field(label).fill(fields[label]);
  };

  await test.step('mating, scanning, lambing and weaning', async () => {
    await app.tab('Record');
    await expect(app.button('Mating')).toBeHidden();
    await app.button('Something else').click();
    await app.button('Mating').click();
    await fill({ 'Head mated': '200', Sire: 'Romney rams', Date: '2024-04-01' });
    await expect(app.text('Begins the Apr 2024 season.')).toBeVisible();
    await saveForm(app);

    await openForm(app, 'Scanning');
    await fill({ 'Head scanned': '200', Pregnant: '194', Foetuses: '320', Date: '2024-07-02' });
    await expect(app.button('Season: Apr 2024 mating')).toBeVisible();
    await saveForm(app);

    await openForm(app, 'Birth');
    await fill({ Head: '270', 'Lost before counting': '25', Date: '2024-10-10' });
    await expect(app.button('Season: Apr 2024 mating')).toBeVisible();
    await saveForm(app);

    await openForm(app, 'Weaning');
    await fill({ 'Head weaned': '270', 'Average weight': '29.5', Date: '2024-12-10' });
    await app.pick('Move to', 'South');
    await expect(app.button('Season: Apr 2024 mating')).toBeVisible();
    await saveForm(app);
  });

  await test.step('tally, age up and values', async () => {
    await app.tab('More');
    await app.button('Year end').click();
    await app.pick('Year', '2024–25');
    await app.button('Tally sheet').click();
    await app.button('Same as the book: Hoggets at North').click();
    await fill({ 'Ewes at North': '196', 'Lambs at South': '270' });
    await expect(app.text('3 of 3 counted · 4 head short in all')).toBeVisible();
    await app.button('Save the tally').click();
    await expect(app.button('Tally sheet')).toContainText('3 of 3 mobs counted');

    await app.button('Age up').click();
    await expect(app.button('Lambs become: Hoggets')).toBeVisible();
    await app.button('Age them all up').press('Enter');
    await expect(app.button('Age up')).toContainText('Aged up on 30 Jun 2025');

    await app.button('Opening values').click();
    await fill({ 'Ewes, per head': '150', 'Hoggets, per head': '120' });
    await app.button('Save the values').press('Enter');
    await app.button('Closing values').click();
    await app.button('Average cost: Sheep').click();
    await fill({ 'Cost of each one born': '55' });
    await app.answer('Use $97.35 a head');
    await fill({ 'Ewes, per head': '160' });
    await expect(app.text('Worth $64,044.50 in all')).toBeVisible();
    await app.button('Save the values').press('Enter');
    await expect(app.button('Gross profit')).toContainText('$29,244.50');
  });

  await test.step('the pack, and closing the year', async () => {
    await app.goOnline();
    const download = page.waitForEvent('download', { timeout: 40_000 });
    await app.button('Export PDF').click();
    const pages = await pdfPages(await readFile(await (await download).path()));
    expect(pages.join()).toMatch(
      /Stock reconciliation[^]*Trading account[^]*\$29,244\.50[^]*Sales and purchases/,
    );
  });

  const otherPhone = await restoredPhone(client, farm.farmId);
  await app.button('Close 2024–25').click();
  await app.answer('Close the year');
  await expect(app.text('2024–25 is closed')).toBeVisible();

  await test.step('the closed year refuses a record, and shows what another phone did to it', async () => {
    const death = {
      kind: 'death',
      date: '2025-05-01',
      stockTypeId: farm.ewes,
      locationId: farm.north,
      quantityMilli: 3000,
    };
    await addRecord(otherPhone, farm.farmId, death);
    await syncAll(client, farm.farmId, otherPhone);

    await app.open('/records/new?kind=death');
    await fill({ Head: '1', Date: '2025-06-01' });
    await saveButton(app).click();
    await expect(app.text('The book is closed up to 30 Jun 2025.')).toBeVisible();

    await app.open('/backup');
    await app.button('Back up now').click();
    await app.button('Back').first().click();
    await app.button('2024–25 has changed since it was closed').click();
    await expect(app.text('was 4')).toBeVisible();
    await app.button('3 Ewes died').click();
    await expect(app.text('This is in a closed year.')).toBeVisible();
    await expect(app.button('Edit')).toBeHidden();
  });
});
