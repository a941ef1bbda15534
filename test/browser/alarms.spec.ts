import { localDay } from '@stockbook/domain/values/day';
import { expect, test } from '../support/browser/fixtures';
import { testFarm } from '../support/test-farm';

/** Opens a purchase at 10:00 today, and sets an alarm on it for 10:01. */
async function setAlarmOnPurchase(app) {
  const { device, record } = await testFarm();
  const { id } = await record('2026-01-05', 'purchase', 20);
  const ten = new Date(`${localDay(Date.now())}T10:00`);
  await app.page.clock.install({ time: ten });
  await app.start({ device, path: `/records/${id}` });
  await app.button('Set an alarm').click();
  await expect(app.text('only while Stock Book is open')).toBeVisible();
  await app.field('Title').fill('Drench the new ewes');
  await app.field('Time').fill('10:01');
  await app.page.clock.setSystemTime(ten);
  await app.button('Save').click();
  await expect(app.button('Drench the new ewes')).toContainText('Today, 10:01');
  await app.button('Back').click();
  await expect(app.button('See all alarms')).toBeVisible();
  return id;
}

test('acceptance 10: an alarm due in a minute fires a notification, which opens the linked record', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  // The browser's own notifications, kept where the test can click one.
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, words) => (window.shown[window.shown.length] = new Real(...words)),
    });
  });
  const shown = () => page.evaluate(() => window.shown.map(({ title, body }) => [title, body]));
  const recordId = await setAlarmOnPurchase(app);
  expect(await shown()).toEqual([]);

  await page.clock.fastForward('01:00');
  await expect.poll(shown).toEqual([['Drench the new ewes', 'Test Hills']]);
  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Bought 20 Ewes' })).toBeVisible();
  await expect(page).toHaveURL(`${app.url}/records/${recordId}`);
});

test('with notifications denied an alarm rings inside the app, and stays on Home until it is done', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await setAlarmOnPurchase(app);
  await app.button('See all alarms').click();
  await expect(app.text('Alarms will only show inside the app')).toBeVisible();
  await app.button('Back').click();

  const ringing = page.getByRole('alert', { name: 'Alarm' });
  await page.clock.fastForward('01:00');
  await ringing.getByRole('button', { name: 'Snooze' }).click();
  await expect(app.button('Drench the new ewes')).toContainText(/10:11.*Snoozed/);
  await page.clock.fastForward('10:00');
  await ringing.getByRole('button', { name: 'Dismiss' }).click();

  await app.restart();
  await expect(app.button('Drench the new ewes')).toContainText('Overdue');
  await app.button('Mark Drench the new ewes done').click();
  await expect(app.button('Set an alarm')).toBeVisible();
});
