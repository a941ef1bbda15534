import { expect, test } from '../support/browser/fixtures';
import { countTaps, openForm, saveButton, saveForm } from '../support/browser/recording';
import { eidOf, taggedSteers, upTo } from '../support/tagged-steers';
import { testFarm } from '../support/test-farm';

const inRace = (page) => page.getByRole('status', { name: 'In the race' });

async function onPad(page, ...keys) {
  const pad = page.getByRole('group', { name: 'Number pad' });
  for (const name of keys) await pad.getByRole('button', { name, exact: true }).click();
}

test('50 steers are weighed from the keyboard alone, through a kill, and the heavy ones drafted', async ({
  app,
  page,
}) => {
  const farm = await taggedSteers();
  await farm.byTag(9, 'transfer', [7], { toLocationId: farm.south });
  await farm.byTag(5, 'treatment', [26], { product: 'Pour-on', meatDays: 35 });
  await app.start({ ...farm, offline: true });
  await openForm(app, 'Yard run');
  await app.pick('In the yards', 'Steers at North');
  await app.button('Start').click();
  await expect(app.text('Ready for the first tag')).toBeVisible();

  // Each tag, and each weight, ends with Enter, Tab or nothing, and no key waits for the screen.
  const endings = ['Enter', 'Tab', undefined];
  async function weigh(numbers) {
    for (const number of numbers) {
      for (const [text, ending] of [
        [eidOf(number), endings[number % 3]],
        [String(350 + number), number === numbers.at(-1) ? 'Enter' : endings[number % 4]],
      ]) {
        await page.keyboard.type(text);
        if (ending) await page.keyboard.press(ending);
      }
    }
  }
  expect(await countTaps(app, () => weigh(upTo(26, 2)))).toBe(0);
  await expect(inRace(page)).toContainText(
    /Yellow 26.*Withheld until.*376\.0 kg.*326\.0 kg.*1\.0 kg\/day/,
  );

  await app.restart();
  await expect(app.text(/^25 read on/)).toBeVisible();
  await app.button('Carry on').press('Enter');
  await expect(app.button('25 read, average 364.0 kg')).toBeVisible();
  expect(await countTaps(app, () => weigh(upTo(51, 27)))).toBe(0);
  await expect(inRace(page)).toContainText(/982 000124529051.*New animal.*401\.0 kg/);
  await expect(app.button('50 read, average 376.5 kg')).toBeVisible();

  await app.button('Finish').click();
  await expect(app.button('New to the book 21')).toBeVisible();
  await expect(app.button('The book had as Steers at South 1')).toBeVisible();
  await app.button('Expected and not seen 1').click();
  await expect(app.button('Yellow 1')).toBeVisible();
  await app.answer('Close');
  await app.button('Draft by weight').click();
  await page.keyboard.type('390');
  await saveButton(app).click();
  await expect(app.text('Choose where they go, or give them a name.')).toBeVisible();
  await app.pick('Go to', 'South');
  await app.field('Mob name').fill('Heavies');
  await expect(app.text('12 head, average 395.5 kg')).toBeVisible();
  await saveForm(app);
  await expect(app.button('Carry on')).toBeHidden();

  await app.button('Animals').click();
  await expect(app.text(/^51 animals/)).toBeVisible();
  await app.button('Location').click();
  await page.getByRole('radio', { name: 'South' }).click();
  await expect(app.text('12 animals, average 395.5 kg')).toBeVisible();
});

test('a farm with no tags finds the yard run, and counts by the number pad', async ({
  app,
  page,
}) => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'opening', 10);
  await app.start(farm);
  for (const tab of ['Home', 'More', 'Record']) {
    await app.tab(tab);
    await expect(app.text(/^(Animals|Movements|Yard run)$/)).toHaveCount(0);
  }
  await app.button('Something else').click();
  await app.button('Yard run').click();
  await page.getByRole('radio', { name: 'Count' }).click();
  await app.button('Start').click();

  await onPad(page, '1', '2', 'Enter', '1', '9', 'Rub out', '3', 'Enter', '7', 'Enter');
  await app.button('Take out 7').click();
  await page.keyboard.type('98200012452957\n12\n');
  await expect(inRace(page)).toContainText('Read again');
  await expect(app.button('2 read · 1 not saved')).toBeVisible();
  await app.button('Leave it out').click();
  await app.button('Find an animal').click();
  await page.keyboard.type('P43\n');
  await app.button('3 read').click();
  await expect(app.button('Take out 13')).toBeVisible();

  await app.button('Finish').click();
  await expect(app.text(/7 missing/)).toBeVisible();
  await app.field('Any more, with no tag?').fill('7');
  await expect(app.text(/missing/)).toBeHidden();
  await saveForm(app);
  await app.button('Animals').click();
  await expect(page.getByRole('button', { name: /Ewes at North/ })).toHaveText([
    /^12/,
    /^13/,
    /^P43/,
  ]);
});

test('a run to sell keeps back the light ones, and is stopped by one that is withheld', async ({
  app,
  page,
}) => {
  const farm = await taggedSteers();
  await farm.byTag(5, 'treatment', [2], { product: 'Pour-on', meatDays: 35 });
  await app.start({ ...farm, path: '/yard' });
  await page.getByRole('radio', { name: 'Sell' }).click();
  await app.button('Start').click();
  await app.button('0 read').click();
  await page.getByRole('switch', { name: 'Ask for each weight' }).click();
  await page.keyboard.type(
    `${eidOf(1)}\n340\n${eidOf(2)}\n355\n${eidOf(3)}\n370\n${eidOf(4)}\n380`,
  );
  await app.button('Finish').click();

  await app.button('Draft by weight').click();
  await app.field('And under').fill('350');
  await app.pick('Go to', 'South');
  await app.field('Price per head').fill('1500');
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText('Yellow 2');
  await app.answer('Close');
  await app.field('And under').fill('360');
  await expect(app.field('Total weight')).toHaveValue('750');
  await saveForm(app);
  await app.button('Records').click();
  await expect(app.button('Sold 2 Steers')).toContainText('$3,000.00');
});
