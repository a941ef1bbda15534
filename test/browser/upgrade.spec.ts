import { liveWeightOf } from '@stockbook/domain/ledger/weight';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { rowsOnServer } from '../support/backed-up-farm';
import { test as base, expect } from '../support/browser/fixtures';
import { openForm, saveForm } from '../support/browser/recording';
import { frozen, frozenClock, startFrozenServer } from '../support/format-1';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  server: async ({}, use) => {
    const server = await startFrozenServer();
    await use(server);
    await server.close();
  },
});

function putInBrowser(page, { within }) {
  const stores = ['files', 'caches', 'localStorage'].map((store) =>
    within(store).map(({ path, bytes }) => [path, Buffer.from(bytes).toString('base64')]),
  );
  return page.evaluate(async ([files, cached, local]) => {
    const read = (base64) => fetch(`data:application/octet-stream;base64,${base64}`);
    const root = await navigator.storage.getDirectory();
    for (const [path, base64] of files) {
      const [folderName, name] = path.split('/');
      const folder = await root.getDirectoryHandle(folderName, { create: true });
      const file = await folder.getFileHandle(name, { create: true });
      await (await read(base64)).body.pipeTo(await file.createWritable());
    }
    for (const [path, base64] of cached) {
      const [, cacheName, key] = /(.*)(\/.*)/.exec(path);
      await (
        await caches.open(cacheName)
      ).put(key, new Response(await (await read(base64)).blob()));
    }
    for (const [key, base64] of local) localStorage.setItem(key, await (await read(base64)).text());
  }, stores);
}

test('a browser and a server of format 1 show the same farm, finish a sale and back it up', async ({
  app,
  host,
  page,
  server,
}) => {
  const browser = frozen('browser');
  const [{ farmId, head, outbox }] = browser.farms;
  await page.clock.setSystemTime(frozenClock());
  await page.goto(`${host.url}/test/blank`);
  await putInBrowser(page, browser);
  await app.open();
  await expect(app.field(`${head} head on hand`)).toBeVisible();

  await openForm(app, 'Sale');
  await expect(app.field('Head')).toHaveValue('35');
  await expect(app.field('Total: $5,670.00')).toBeVisible();
  await saveForm(app);
  await expect(app.field(`${head - 35} head on hand`)).toBeVisible();

  const saleIn = ({ transactions }) => transactions.find((each) => each.quantityMilli === 35_000);
  await expect.poll(async () => saleIn(await rowsOnServer(server, farmId))).toBeDefined();
  await expect(app.button('Backed up')).toBeVisible();
  const stored = await rowsOnServer(server, farmId);
  expect(tradeAmounts(saleIn(stored)).grossCents).toBe(567_000);
  expect(liveWeightOf(saleIn(stored))).toBeUndefined();
  for (const { table, id } of outbox) expect(stored[table].map((row) => row.id)).toContain(id);

  await app.open('/reports/treatments');
  await expect(app.text('Penicillin')).toBeVisible();
});
