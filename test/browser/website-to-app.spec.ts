import { syncAll } from '../support/backed-up-farm';
import { phoneOn } from '../support/browser/phone';
import { openForm, saveForm } from '../support/browser/recording';
import { backedUp, expect, test as base } from '../support/browser/website-fixtures';
import { testFarm } from '../support/test-farm';
import { createAccount, setSubscription } from '../support/test-server';

const test = base.extend({
  app: ({ page, site }, use) => use(phoneOn(page, { appUrl: `${site.url}/book` }, site)),
});

const link = (page, name) => page.getByRole('link', { name, exact: true });

async function farmOf20(site, subscribed = true) {
  const made = await testFarm();
  const purchase = await made.record('2025-03-01', 'purchase', 20);
  const farm = await backedUp(site, made, await createAccount(site, { subscribed }));
  return { ...made, ...farm, purchase };
}

test('a record, the Reconcile count and Import lead into the app, once there is a subscription', async ({
  app,
  page,
  site,
}) => {
  const farm = await farmOf20(site, false);
  await farm.open(page, `/records/${farm.purchase.id}`);
  await link(page, 'Open in the app').click();
  await expect(app.text('which needs a subscription')).toBeVisible();
  await app.button('See the plan').click();
  await expect(app.button('Subscribe')).toBeVisible();

  await setSubscription(site, farm.account.id, 'active');
  await farm.open(page, `/records/${farm.purchase.id}`);
  await link(page, 'Open in the app').click();
  await app.button('Put it on this computer').click();
  await expect(page).toHaveURL(`${app.url}/records/${farm.purchase.id}`);
  await expect(app.text('Bought 20 Ewes').first()).toBeVisible();

  await farm.open(page);
  await farm.record('2025-03-02', 'sale', 7);
  await syncAll(farm.account.client, farm.farmId, farm.device);
  await link(page, 'Reconcile in the app').click();
  await expect(app.button('Sold 7 Ewes')).toBeVisible();

  await farm.open(page, '/records');
  await link(page, 'Import').click();
  await expect(app.button('Choose a file')).toBeVisible();

  const neighbour = await farmOf20(site);
  await neighbour.open(page);
  await link(page, 'Open the app').click();
  await expect(app.text(`The app is signed in as ${farm.account.email}`)).toBeVisible();
  await app.button('Sign out').click();
  await app.answer('Sign out');
  await app.button('Put it on this computer').click();
  await expect(app.field('20 head on hand')).toBeVisible();
});

test('signing out keeps the records, and removing the account counts what is unsent first', async ({
  app,
  page,
  context,
  site,
}) => {
  const farm = await farmOf20(site);
  await farm.open(page);
  await link(page, 'Open the app').click();
  await app.button('Put it on this computer').click();
  await expect(app.field('20 head on hand')).toBeVisible();

  await page.goto(farm.url);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('The app').getByRole('link', { name: 'Open the app' }).click();
  await app.button('Continue offline').click();
  await openForm(app, 'Death');
  await app.field('Head').fill('3');
  await saveForm(app);

  await page.goto(site.url);
  await link(page, 'Remove this account from this computer').click();
  await app.button('Remove this account').click();
  await expect(page.getByRole('dialog')).toContainText('Not backed up yet: 1 change.');
  await app.answer('Cancel');

  const holdsFarm = () =>
    page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      const files = await Array.fromAsync(folder.values(), async (file) =>
        (await file.getFile()).text(),
      );
      return files.join().includes('Test Hills');
    });
  await farm.open(page);
  expect(await holdsFarm()).toBe(true);
  await app.open('/account');
  await app.button('Remove this account').click();
  await Promise.all([page.waitForEvent('load'), app.answer('Remove and lose it')]);
  await expect(app.button('Email me a code')).toBeVisible();
  expect(await holdsFarm()).toBe(false);
  expect(await context.storageState()).toEqual({ cookies: [], origins: [] });
});
