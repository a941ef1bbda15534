import { addDays } from '@stockbook/domain/values/day';
import { expect, test } from '../support/browser/fixtures';
import { openForm, saveButton } from '../support/browser/recording';
import { testFarm } from '../support/test-farm';

test('a new user enters yesterday’s death, and today’s opening stock stands', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  await record(device.today(), 'opening', 100);
  await app.start({ device });
  await openForm(app, 'Death');
  await app.field('Date').fill(addDays(device.today(), -1));
  await app.field('Head').fill('1');
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText('Today stays 100 Ewes');
  await app.answer('Yes, open earlier with 101');
  await expect(app.field('100 head on hand')).toBeVisible();
});

test('a purchase is re-dated past its treatment, which follows it and still stops a sale', async ({
  app,
  page,
}) => {
  const { device, record } = await testFarm();
  const daysAgo = (days) => addDays(device.today(), -days);
  const purchase = await record(daysAgo(5), 'purchase', 25);
  await record(daysAgo(4), 'treatment', 0, { product: 'Triple oral', meatDays: 28 });
  await app.start({ device, path: `/records/${purchase.id}` });
  await app.button('Edit').click();
  await app.field('Date').fill(daysAgo(3));
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText('25 head would lose their withholding');
  await app.answer('Go back');
  await expect(app.field('Date')).toHaveValue(daysAgo(3));
  await saveButton(app).click();
  await app.answer('Move the treatment too');
  await app.button('Edit').waitFor();

  await app.restart();
  await openForm(app, 'Sale');
  await app.field('Head').fill('5');
  await saveButton(app).click();
  await expect(page.getByRole('dialog')).toContainText('Triple oral: clear on');
});
