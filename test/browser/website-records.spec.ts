import { readFile } from 'node:fs/promises';
import { attachMedia, attachNote } from '@stockbook/device/attachments/save-attachment';
import { backedUp, expect, test } from '../support/browser/website-fixtures';
import { csvRows, pdfPages } from '../support/exported-files';
import { testPhoto } from '../support/photos';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

test.use({ viewport: { width: 1280, height: 720 } });

test('a laptop shows references and weights, and a filtered list downloads as filtered', async ({
  page,
  site,
}) => {
  const made = await testFarm();
  await made.record('2026-03-01', 'purchase', 20, { reference: 'INV-204' });
  await made.record('2026-03-02', 'weighing', 20, { averageWeightMilli: 52_500 });
  await made.record('2026-03-03', 'sale', 5, { reference: 'K88' });
  const farm = await backedUp(site, made, await createAccount(site, { subscribed: true }));
  await farm.open(page, '/records');
  for (const name of ['INV-204', '52.5 kg'])
    await expect(page.getByRole('cell', { name })).toBeInViewport({ ratio: 1 });

  async function download(path, format) {
    await farm.open(page, path);
    const button = page.getByRole('button', { name: `Download as ${format}` });
    const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
    expect(file.suggestedFilename()).toContain('Test Hills - Some records.');
    return readFile(await file.path());
  }
  const kinds = async (path) => {
    const [headers, ...rows] = csvRows(await download(path, 'CSV'));
    return rows
      .map((row) => row[headers.indexOf('Kind')])
      .filter(Boolean)
      .join()
      .toLowerCase();
  };
  expect(await kinds('/records?search=K88')).toBe('sale');
  expect(await kinds('/records?sort=net')).toBe('purchase,sale');
  const [printed] = await pdfPages(
    await download('/records?kind=purchase&reconciled=false', 'PDF'),
  );
  expect(printed).toMatch(/Purchase · Not reconciled.*INV-204/s);
  expect(printed).not.toContain('K88');
});

test('a stock type shows its attachments, and fetches a thumbnail only once it is in view', async ({
  page,
  site,
}) => {
  const made = await testFarm();
  const { stockTypeId } = await made.record('2026-03-01', 'opening', 20);
  const ewes = { parentType: 'stockType', parentId: stockTypeId };
  await attachNote(made.device, made.farmId, ewes, 'Romney cross');
  await attachMedia(made.device, made.farmId, ewes, await testPhoto());
  const thumbnails = [];
  page.on('request', (sent) => sent.url().endsWith('/thumbnail') && thumbnails.push(sent));
  await (await backedUp(site, made)).open(page, '/stock');
  await page.getByRole('link', { name: 'Ewes', exact: true }).click();
  const fold = page.getByText('Attached to Ewes');
  await expect(fold).toContainText('2');
  expect(thumbnails).toHaveLength(0);
  await fold.click();
  await expect(page.getByText('Romney cross')).toBeVisible();
  await expect.poll(() => thumbnails).toHaveLength(1);
});

test('an address that is typed shows a page, and a program still gets JSON', async ({
  page,
  request,
  site,
}) => {
  const shows = async (path, name) => {
    await page.goto(site.url + path);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  };
  await shows('/login', 'Sign in');
  await shows('/backups', 'That could not be opened');
  await (await backedUp(site, await testFarm())).open(page);
  await shows('/Sign-In/', 'Test Hills');
  await shows('/account', 'Subscription');
  await shows('/no/such/page', 'Not found');
  expect(await (await request.get(`${site.url}/login`)).json()).toMatchObject({ code: 'notFound' });
});

test('the app’s files are compressed and kept, and its page and worker are checked each time', async ({
  request,
  site,
}) => {
  const page = await request.get(`${site.url}/book/records`);
  const worker = await request.get(`${site.url}/book/service-worker.js`);
  for (const reply of [page, worker]) expect(reply.headers()['cache-control']).toBe('no-cache');
  expect(page.headers()['content-security-policy']).toContain(
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval';",
  );
  const script = site.url + (await page.text()).match(/\/book\/_expo[^"]+\.js/)[0];
  expect((await request.get(script)).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  const gone = await request.get(script.replace('.js', '0.js'));
  expect([gone.status(), gone.headers()['cache-control']]).toEqual([404, 'no-store']);
});
