import { addNamed } from '@stockbook/device/setup/named-rows';
import { storePassword } from '@stockbook/server/auth/passwords';
import { findCaller } from '@stockbook/server/auth/sessions';
import { backedUp, expect, test } from '../support/browser/website-fixtures';
import { testFarm } from '../support/test-farm';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('signing in and out reaches every tab, and leaves nothing behind', async ({
  page,
  context,
  site,
}) => {
  const { url, account } = await backedUp(site, await testFarm());
  const other = await context.newPage();
  await other.goto(url);
  await page.goto(`${url}/stock`);
  await page.getByLabel('Email').fill(account.email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').fill('12');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('6 digits');
  await page.getByLabel('Code').fill(site.mailer.lastCode(account.email));
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Stock')).toBeVisible();
  await expect(heading(other, 'Test Hills')).toBeVisible();
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  const fromElsewhere = await page.request.get(`${site.url}/view/farms`, {
    headers: { 'sec-fetch-site': 'same-site' },
  });
  expect(fromElsewhere.status()).toBe(403);

  await page.goto(url);
  await page.getByRole('button', { name: 'Sign out' }).click();
  for (const tab of [page, other]) await expect(heading(tab, 'Sign in')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await page.content()).not.toContain('Test Hills');
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
});

test('markup in a name, a note or a search stays text', async ({ page, site }) => {
  const markup = '<img src=x onerror=alert(1)>';
  const made = await testFarm();
  const { id: locationId } = await addNamed(made.device, made.farmId, 'locations', {
    name: markup,
  });
  await made.record('2026-03-01', 'opening', 20, { locationId });
  const count = await made.record('2026-03-02', 'count', 17, { locationId, notes: markup });
  const farm = await backedUp(site, made);
  for (const path of [
    '',
    '/stock',
    '/reports/stock?by=location',
    `/records/${count.id}?search=${encodeURIComponent(markup)}`,
  ]) {
    await farm.open(page, path);
    await expect(page.getByRole('main')).toContainText(markup);
    await expect(page.locator('img')).toHaveCount(0);
  }
  await expect(page.getByText('3 missing')).toBeVisible();
});

test('a page is never cached and runs nothing inline, and its assets are kept compressed', async ({
  request,
  site,
}) => {
  const page = await request.get(`${site.url}/app/farms`);
  expect(page.headers()['cache-control']).toBe('no-store');
  expect(page.headers()['content-security-policy']).toContain(
    "default-src 'none'; script-src 'self'; style-src 'self';",
  );
  const script = await request.get(site.url + (await page.text()).match(/\/assets\/[\w-]+\.js/)[0]);
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('a password opens the dashboard, and a page that fails can be tried again', async ({
  page,
  site,
}) => {
  const made = await testFarm();
  await made.record('2026-03-01', 'opening', 20);
  const { account } = await backedUp(site, made);
  await storePassword(
    site.parts,
    await findCaller(site.parts, 'access', account.accessToken),
    'a few words',
  );
  await page.goto(site.url);
  await page.getByLabel('Email').fill(account.email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password').fill('a few words');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: 'Head on hand: 20' })).toBeVisible();
  for (const name of ['Head over time', 'Stock by type', 'Alarms', 'Latest records'])
    await expect(heading(page, name)).toBeVisible();

  await page.route('**/view/farms/*/stock?*', (route) => route.abort(), { times: 1 });
  await page.getByRole('link', { name: 'Stock', exact: true }).click();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('table', { name: 'Stock on hand' })).toContainText('Ewes · North');
});
