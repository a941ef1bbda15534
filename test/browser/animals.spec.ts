import { readFile } from 'node:fs/promises';
import { editFarm } from '@stockbook/device/setup/farms';
import { addNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveButton, saveForm } from '../support/browser/recording';
import { eidOf, taggedSteers, upTo } from '../support/tagged-steers';

const tick = (page, name) => page.getByText(name, { exact: true }).click();

test('an animal is found, treated with others, given a calf, retagged and merged', async ({
  app,
  page,
}) => {
  const farm = await taggedSteers();
  await farm.byTag(120, 'weighing', upTo(30), {}, (number) => 250 + number);
  await farm.byTag(10, 'weighing', upTo(30), {}, (number) => 330 + 2 * number);
  await farm.byTag(9, 'transfer', [30], { toLocationId: farm.south });
  await app.start({ ...farm, path: '/animals' });

  await app.button('By tag').click();
  await page.getByRole('radio', { name: 'Heaviest first' }).click();
  await app.button('Select').click();
  await tick(page, 'Yellow 30');
  await tick(page, 'Yellow 29');
  await app.button('Treat').click();
  await app.field('Product').fill('Penicillin');
  await app.field('Meat withholding').fill('30');
  await saveButton(app).click();
  await app.button('Done').click();
  await page.getByRole('checkbox', { name: 'Withheld', exact: true }).click();
  await expect(app.text(/^2 animals/)).toBeVisible();

  await app.field('Any part of a tag').fill('9030');
  await expect(app.text(/^1 animal/)).toBeVisible();
  await app.button('Yellow 30').click();
  await expect(page.getByRole('img', { name: /from 280.0 kg .* to 390.0 kg/ })).toBeVisible();
  await expect(app.button('Penicillin')).toBeVisible();
  await expect(app.button('Transfer')).toContainText('South');
  await app.button('Replace a tag').click();
  await page.keyboard.type(`${eidOf(777)}\n`);
  await app.answer('Replace');
  await expect(app.text('982 000124529777')).toBeVisible();
  await expect(app.text('Earlier tags')).toBeVisible();

  await app.button('Back').click();
  await app.button('Add an animal').click();
  await app.field('Electronic tag').fill('9.82E+14');
  await app.field('Visual tag').fill('Calf 1');
  await app.button('Sire:').click();
  await page.keyboard.type('9030');
  await page.getByRole('dialog').getByRole('button', { name: 'Yellow 30' }).click();
  await saveButton(app).click();
  await expect(app.text(/spoilt by a spreadsheet/)).toBeVisible();
  await app.field('Electronic tag').fill('');
  await saveButton(app).click();
  await app.button('Merge').click();
  await page.keyboard.type('9029');
  await page.getByRole('dialog').getByRole('button', { name: 'Yellow 29' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(app.button('Penicillin')).toBeVisible();
  await app.button('Sire Yellow 30').click();
  await expect(app.button('Calf 1').or(app.button('Yellow Calf 1'))).toContainText('388.0 kg');
});

test('a sale names its animals three ways, and is reported with its NLIS file', async ({
  app,
  page,
}) => {
  const farm = await taggedSteers();
  await addNamed(farm.device, farm.farmId, 'contacts', { name: 'Works', role: 'buyer' });
  await app.start({ ...farm, subscribed: true });
  await app.tab('More');
  await app.button('Movements').click();
  await app.button('Farm settings').click();
  await app.field('Property number').fill('3ABCD123');
  await saveButton(app).click();
  await expect(app.text('Nothing to report')).toBeVisible();
  await app.button('Back').click();

  await openForm(app, 'Sale');
  await app.button('Scan tags').click();
  await expect(app.text('Ready for the first tag')).toBeVisible();
  await page.keyboard.type(`${eidOf(1)}\n${eidOf(31)}\n`);
  await expect(app.button('2 read')).toBeVisible();
  await app.button('Done').click();
  await app.button('Pick animals').click();
  await tick(page, 'Yellow 2');
  await app.button('Done, 3 ticked').click();
  const buffer = Buffer.from(`EID,VID\n${eidOf(3)},\n9.82E+14,\n${eidOf(1)},\n`);
  await app.chooseFile('File from a reader', { name: 'stick.csv', mimeType: 'text/csv', buffer });
  await expect(app.text(/spoilt by a spreadsheet/)).toBeVisible();
  await expect(app.field('Head')).toHaveValue('4');
  await app.pick('Sold to', 'Works');
  await app.field('Declaration number').fill('40123456');
  await saveForm(app);

  await app.button('1 movement to report').click();
  await expect(app.text('Works has no property number.')).toBeVisible();
  await app.button('To property').click();
  await app.field('Property number').fill('NA991234');
  await saveButton(app).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    app.button('NLIS file').click(),
  ]);
  const lines = (await readFile(await file.path(), 'utf8')).trim().split(/\r?\n/);
  const date = farm.device.today().split('-').reverse().join('/');
  expect(lines).toHaveLength(4);
  expect(lines[0]).toBe(`982 000124529001,3ABCD123,NA991234,40123456,${date}`);

  await app.button('Sold 4 Steers').click();
  await expect(page.getByRole('heading', { name: '4 tagged animals' })).toBeVisible();
  await app.button('Tick off as reported').click();
  await expect(app.button('Put back on the list')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('Nothing to report')).toBeVisible();
});

test('without the subscription, a movement file opens Subscribe and none is made', async ({
  app,
  page,
}) => {
  const farm = await taggedSteers();
  await editFarm(farm.device, farm.farmId, { propertyNumber: '3ABCD123' });
  await farm.byTag(1, 'sale', [1, 2]);
  await app.start({ ...farm, path: '/movements' });
  const files = [];
  page.on('download', (file) => files.push(file));
  page.on('request', (request) => request.url().includes('/export/') && files.push(request));
  await app.button('List of EIDs').click();
  await expect(page.getByRole('heading', { name: 'Subscribe' })).toBeVisible();
  expect(files).toEqual([]);
});
