import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { setFarmImage } from '@stockbook/device/map/farm-image';
import { addPin } from '@stockbook/device/map/pins';
import { editFarm } from '@stockbook/device/setup/farms';
import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { signIn } from '@stockbook/protocol/auth';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { backedUp, expect, settled, test } from '../support/browser/website-fixtures';
import { pdfPages } from '../support/exported-files';
import { FARM_YEAR, farmYearExpected, farmYearFarm } from '../support/farm-year';
import { testPhoto } from '../support/photos';
import { testFarm } from '../support/test-farm';

const figure = (text = '') =>
  Number(text.replace(/[^\d.-]/g, '')) / (text.endsWith(' g/day') ? 1000 : 1);

/** A report's table, as the text of each row by column. */
async function rowsOf(page, name) {
  const table = page.getByRole('table', { name, exact: true });
  await table.waitFor();
  return table
    .locator('tbody tr')
    .evaluateAll((rows) =>
      rows.map((row) =>
        Object.fromEntries([...row.cells].map((cell) => [cell.dataset.column, cell.textContent])),
      ),
    );
}

function expectFigures(rows, stockType, expected) {
  const row = rows.find(({ name }) => name === stockType);
  for (const [key, value] of Object.entries(expected))
    expect(figure(row[key]), `${stockType} ${key}`).toBe(value ?? 0);
}

test('the sample year gives its expected figures, and a figure opens its records', async ({
  page,
  site,
}) => {
  const farm = await backedUp(site, await farmYearFarm());
  const open = (report) =>
    farm.open(page, `/reports/${report}?by=location&${new URLSearchParams(FARM_YEAR)}`);

  await open('stock');
  const held = await rowsOf(page, 'By location');
  expect(held).toHaveLength(farmYearExpected.onHand.length);
  for (const {
    stockType,
    location,
    quantity,
    averageWeight,
    ageBands,
  } of farmYearExpected.onHand) {
    const bands = Object.fromEntries((ageBands ?? []).map((head, band) => [`band${band}`, head]));
    expectFigures(
      held.filter((row) => row.location === location),
      stockType,
      { quantity, weight: averageWeight, ...bands },
    );
  }
  await open('weight-gain');
  const gains = await rowsOf(page, 'Gain by type');
  for (const { stockType, gainPerDay, averageChangePerDay } of farmYearExpected.weightGain) {
    expectFigures(gains, stockType, { gain: gainPerDay, change: averageChangePerDay });
  }
  await open('reconciliation');
  const lines = [...(await rowsOf(page, 'Livestock')), ...(await rowsOf(page, 'Other stock'))];
  for (const { stockType, ...expected } of farmYearExpected.reconciliation)
    expectFigures(lines, stockType, expected);
  await open('trading');
  for (const { stockType, kind, quantity, total, fees } of farmYearExpected.trading) {
    const rows = await rowsOf(page, `${kind === 'sale' ? 'Sales' : 'Purchases'} by type`);
    expectFigures(rows, stockType, { quantity, gross: total, fees });
  }

  await page.getByRole('link', { name: '$183,777.50' }).click();
  await expect(page.getByRole('table', { name: 'Records' }).locator('tfoot')).toHaveText(
    'Total1,200head$183,777.50',
  );
});

test('records page, filter and open by keyboard, and keep their place in the address', async ({
  page,
  demo,
}) => {
  await demo.open(page, '/records');
  await page.getByRole('link', { name: 'Next' }).click();
  await expect(page.getByText('Records 51 to 100')).toBeVisible();
  await page.getByRole('link', { name: 'Previous' }).click();
  await expect(page.getByText('Records 1 to 50')).toBeVisible();

  await page.keyboard.press('/');
  await page.keyboard.type('sale');
  await page.waitForURL(/search=sale/);
  await page.reload();
  const rows = page.locator('.row-link');
  await rows.nth(4).focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  const record = page.getByRole('region', { name: 'Record', exact: true });
  await expect(record.getByRole('region', { name: 'History' })).toContainText('Recorded');
  await record.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByRole('dialog').getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(record).toBeHidden();
  await expect(rows.nth(5)).toBeFocused();
});

test('records are filtered by a choice, and sorted by a column', async ({ page, site }) => {
  const farm = await backedUp(site, await farmYearFarm());
  await farm.open(page, '/records');
  await page.getByRole('combobox', { name: 'Kind' }).selectOption('sale');
  await page.getByRole('button', { name: 'Net' }).click();
  await page.waitForURL(/kind=sale.*sort=net/);
  const nets = page.locator('tbody tr').getByText(/^\$/);
  await expect(nets).toHaveText(['$157,815.00', '$50,000.00', '$25,962.50']);
});

test('an agent finds one of 30 farms, with its head', async ({ page, site }) => {
  const device = await openNodeDevice();
  let listed;
  for (let number = 1; number <= 30; number++) {
    const made = await testFarm(device);
    await editFarm(device, made.farmId, { name: `Tōtara ${number}` });
    await made.record('2026-03-01', 'purchase', number * 10);
    listed = await backedUp(site, made, listed?.account);
  }
  const asked = new Set();
  page.on('request', (request) => asked.add(new URL(request.url()).pathname));
  await listed.open(page, '/..');
  await expect(page.locator('tbody tr')).toHaveCount(30);
  await page.getByRole('searchbox').fill('totara 27');
  await expect(page.locator('tbody tr')).toHaveText([/^Tōtara 272701 trade/]);
  expect([...asked].filter((path) => path.startsWith('/view/')).sort()).toEqual([
    '/view/farms',
    '/view/head-counts',
  ]);
});

test('a download leads to checkout, and then gives its file', async ({ page, site }) => {
  const made = await testFarm();
  await made.record('2026-03-01', 'opening', 20);
  const farm = await backedUp(site, made);
  await farm.open(page, '/downloads');
  const button = page.getByRole('button', { name: 'All records as CSV' });
  await button.click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Pay and subscribe' }).click();
  await expect(page.getByRole('button', { name: 'Manage or cancel' })).toBeVisible();
  await page.getByRole('link', { name: 'Downloads' }).click();
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  expect(file.suggestedFilename()).toBe('Test Hills - Records.csv');
  expect(await readFile(await file.path(), 'utf8')).toContain('Ewes,20');

  const asPdf = page.getByRole('button', { name: 'Stock on hand as PDF' });
  const [pdf] = await Promise.all([page.waitForEvent('download'), asPdf.click()]);
  expect((await pdfPages(await readFile(await pdf.path())))[0]).toContain('Ewes 20');
});

test('the map says what is in a paddock, even when its tiles fail', async ({ page, demo }) => {
  await page.route('**/styles/v1/**', (route) => route.abort());
  await demo.open(page, '/map?layer=provider');
  await expect(page.getByText('No satellite photos just now')).toBeVisible();
  await page.getByRole('button', { name: /^Lucerne, / }).click();
  await expect(page.getByRole('region', { name: 'Lucerne' })).toContainText(
    'Never put hungry stock on it',
  );
});

test('a farm with no paddocks shows its own image, with each pin where it was dropped', async ({
  page,
  site,
}) => {
  const made = await testFarm();
  const { device, farmId } = made;
  await made.record('2026-03-01', 'opening', 20);
  await setFarmImage(device, farmId, { ...(await testPhoto()), width: 800, height: 600 });
  await addPin(device, farmId, made.north, 'image', [0.25, 0.4]);
  await (await backedUp(site, made)).open(page, '/map');

  const image = page.getByRole('img', { name: 'Farm image' });
  const pin = page.getByRole('button', { name: 'North, 20 head' });
  await expect(image).toHaveJSProperty('naturalWidth', 800);
  const pinnedAt = async () => {
    const [whole, tag] = [await image.boundingBox(), await pin.boundingBox()];
    return [
      (tag.x + tag.width / 2 - whole.x) / whole.width,
      (tag.y + tag.height / 2 - whole.y) / whole.height,
    ];
  };
  await pin.click();
  await expect(page.getByRole('region', { name: 'North' })).toContainText('Ewes20 head');
  await expect(async () =>
    expect(await pinnedAt()).toEqual([expect.closeTo(0.25), expect.closeTo(0.4)]),
  ).toPass();
});

test('axe finds no serious fault on any page, light or dark', async ({ page, demo }) => {
  test.slow();
  async function check(where) {
    await settled(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id} ${nodes[0].html}`),
          `${where} ${colorScheme}`,
        )
        .toEqual([]);
    }
  }
  await page.goto(demo.url);
  await check('sign-in');
  const reports = REPORT_NAMES.map((name) => `/reports/${name}?dates=lastYear`);
  for (const path of [
    '',
    '/..',
    '/../../subscription',
    '/stock',
    '/map',
    '/downloads',
    ...reports,
    '/records?kind=sale',
  ]) {
    await demo.open(page, path);
    await check(path);
  }
  await page.locator('.row-link').nth(1).click();
  await page.getByRole('heading', { name: 'History' }).waitFor();
  await check('a record');
});

test('a forgotten password is replaced while signing in', async ({ page, site }) => {
  const { account, url } = await backedUp(site, await testFarm());
  const body = { email: account.email, password: 'crutching in the sun' };
  await page.goto(url);
  await page.getByLabel('Email').fill(body.email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('button', { name: 'Forgot it?' }).click();
  await page.getByLabel('New password').fill(body.password);
  await page.getByLabel('Code').fill(site.mailer.lastCode(body.email));
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page).toHaveTitle(/^Dashboard/);
  await site.anonymous.call(signIn, { body });
});

test('a page that finds the server busy asks again by itself', async ({ page, demo }) => {
  const json = { code: 'busy', message: 'The server is busy with your other reports.' };
  let refusals = 0;
  await page.route(
    '**/view/**/reports/**',
    (route) => (refusals++, route.fulfill({ status: 429, json })),
    { times: 1 },
  );
  await demo.open(page, '/reports/stock');
  await expect(page.getByRole('table').first()).toBeVisible();
  expect(refusals).toBe(1);
});

test('stock goes by mob, and a treatment shows on the record that it was started from', async ({
  site,
  page,
}) => {
  const farm = await testFarm();
  await farm.record('2025-03-01', 'purchase', 30);
  const { id } = await farm.record('2025-03-01', 'purchase', 20, { mob: 'Tops' });
  const drench = { mob: 'Tops', product: 'Triple oral', meatDays: 14, startedFromId: id };
  await farm.record('2025-03-01', 'treatment', 0, drench);
  const { open } = await backedUp(site, farm);

  await open(page, '/stock?day=2025-03-15');
  await page.getByText('By mob').click();
  await expect(page.getByRole('row', { name: /^Tops/ })).toContainText('20 withheld');
  await expect(page.getByRole('row', { name: /^In no mob.* 30 / })).not.toContainText('withheld');

  await open(page, `/records/${id}`);
  const panel = page.getByRole('region', { name: 'Record', exact: true });
  await panel.getByRole('link', { name: 'Triple oral' }).click();
  await expect(panel).toContainText('Not withheld. Clear on 16 Mar 2025.');
});
