import { addNamed } from '@stockbook/device/setup/named-rows';
import { expect, test } from '../support/browser/fixtures';
import { countTaps, openForm, saveButton, saveForm, typeIn } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

const averaging = (kg) => ({ averageWeightMilli: kg * 1000 });

async function groupBy(app, grouping) {
  await app.tab('Stock');
  await app.page.getByRole('radio', { name: grouping, exact: true }).click();
}

test('a three-way draft, each way with its place, name and weight, takes 14 taps', async ({
  app,
  page,
}) => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'purchase', 300, { stockTypeId: farm.lambs, ...averaging(30) });
  await farm.record('2025-03-02', 'opening', 500, { locationId: farm.south });
  await addNamed(farm.device, farm.farmId, 'locations', { name: 'Lucerne' });
  await app.start(farm);

  const taps = await countTaps(app, async () => {
    await openForm(app, 'Draft');
    await app.pick('Drafting', 'Lambs at North');
    for (const [place, title, head, weight, name] of [
      ['Lucerne', 'To Lucerne', '80', '42', 'Tops'],
      ['South', 'To South', '150', '35', 'Middles'],
      ['Stay here', 'Staying here', '', '28.5', 'Tail'],
    ]) {
      await page.getByRole('button', { name: place, exact: true }).click();
      const way = page.getByRole('group', { name: title });
      await expect(way.getByLabel('Head')).toBeFocused();
      await page.keyboard.type(head);
      await typeIn(way.getByLabel('Average'), weight);
      await typeIn(way.getByLabel('Mob name'), name);
    }
    await expect(app.text('All 300 drafted')).toBeVisible();
    await saveForm(app);
  });
  expect(taps).toBe(14);

  await groupBy(app, 'Mob');
  await expect(app.button('Tops')).toContainText(/Lambs at Lucerne.*80 head.*42\.0 kg/);
  await expect(app.button('Middles')).toContainText(/Lambs at South.*150 head.*35\.0 kg/);
  await expect(app.button('Tail')).toContainText(/Lambs at North.*70 head.*28\.5 kg/);
  await expect(app.button('In no mob')).toContainText(/Ewes at South.*500 head/);
});

test('a treated mob is moved in with another, and only its own sale is stopped', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2026-03-01T09:00') });
  const farm = await testFarm();
  await farm.record('2025-03-01', 'purchase', 30, { mob: 'Tail', locationId: farm.south });
  await farm.record('2025-03-01', 'purchase', 20, { mob: 'Tops' });
  await app.start(farm);
  await openForm(app, 'Treatment');
  await app.field('Product').fill('Triple oral');
  await app.field('Meat withholding').fill('14');
  await expect(app.text('Clear on 16 Mar 2026.')).toBeVisible();
  await saveForm(app);
  await expect(app.button('20 Ewes withheld')).toContainText('clear on 16 Mar 2026');

  await page.clock.setFixedTime(new Date('2026-03-03T09:00'));
  await app.restart();
  await openForm(app, 'Move a whole paddock');
  await app.pick('From', 'North');
  await app.pick('To', 'South');
  await app.button('Move 20 head').click();
  await groupBy(app, 'Mob');
  await expect(app.button('Tops')).toContainText(/Ewes at South.*20 withheld/);
  await expect(app.button('Tail')).not.toContainText('withheld');

  await openForm(app, 'Sale');
  await app.pick('Which ones?', 'Tail');
  await saveForm(app);
  await expect(app.field('20 head on hand')).toBeVisible();

  await openForm(app, 'Sale');
  await app.field('Head').fill('5');
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText(/Triple oral.*16 Mar 2026/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sell anyway/ })
    .click();
  await expect(app.button('15 Ewes withheld')).toBeVisible();
});

test('a farm with no mobs is asked nothing about them, and keeps its tap counts', async ({
  app,
  page,
}) => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'opening', 100);
  await farm.record('2025-04-01', 'purchase', 40);
  await addNamed(farm.device, farm.farmId, 'contacts', { name: 'Valley Meats', role: 'buyer' });
  await app.start(farm);
  const tapsFor = (kind, head, rest = async () => undefined) =>
    countTaps(app, async () => {
      await openForm(app, kind);
      await expect(app.field('Head')).toBeFocused();
      await page.keyboard.type(head);
      await rest();
      await expect(app.text(/^(Which ones\?|Mob name|The treated ones)$/)).toHaveCount(0);
      await saveForm(app);
    });
  const docket = async () => {
    await typeIn(app.field('Price per head'), '142.50');
    await app.pick('Sold to', 'Valley Meats');
    await typeIn(app.field('Reference'), 'WB-1');
  };

  expect(await tapsFor('Death', '1', () => app.button('Weather').click())).toBe(4);
  expect(await tapsFor('Transfer', '40', () => app.pick('To', 'South'))).toBe(5);
  expect(await tapsFor('Sale', '10', docket)).toBe(7);
  expect(await tapsFor('Birth', '3')).toBe(3);
  await expect(app.field('132 head on hand')).toBeVisible();
  await app.tab('Stock');
  await expect(page.getByRole('radio')).toHaveText(['Type', 'Location']);
});
