import { test as base, expect, type Page } from '@playwright/test';
import { buildDemoFarm } from '../../../dev/demo/demo-farm';
import { startTiles } from '../../../dev/stand-ins/tiles';
import { syncAll } from '../backed-up-farm';
import { deviceOnSetDay, SET_TIME } from '../set-day';
import { createAccount, type TestServer } from '../test-server';
import { watchFaults } from './faults';
import { type BuiltWebsite, builtWebsite, signInBrowser } from './website';

/** Backs a device's farm up to an account. `open` shows one of its pages, signed in. */
export async function backedUp(server: TestServer, { device, farmId }, owner?) {
  const account = owner ?? (await createAccount(server));
  await syncAll(account.client, farmId, device);
  const url = `${server.url}/app/farms/${farmId}`;
  async function open(page: Page, path = '') {
    await signInBrowser(page.context(), server, account);
    await page.goto(url + path);
    await settled(page);
  }
  return { account, device, farmId, url, open };
}

/** Waits until the page has all that it asked for. */
export async function settled(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('h1') && !document.querySelector('.loading, [aria-busy=true]'),
  );
}

interface Shared {
  website: BuiltWebsite;
  /** One server for all the tests, each of which keeps to its own accounts. */
  site: TestServer;
  /** The demo farm in a subscribed account, for tests that only read. */
  demo: Awaited<ReturnType<typeof backedUp>>;
}

export const test = base.extend<{ faults: string[] }, Shared>({
  viewport: { width: 1440, height: 900 },
  website: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const website = await builtWebsite();
      await use(website);
      await website.remove();
    },
    { scope: 'worker' },
  ],
  site: [
    async ({ website }, use) => {
      const { close, ...tiles } = await startTiles();
      const server = await website.serve({ tiles });
      await use(server);
      await Promise.all([server.close(), close()]);
    },
    { scope: 'worker' },
  ],
  demo: [
    async ({ site }, use) => {
      const device = await deviceOnSetDay();
      const { farmId } = await buildDemoFarm(device);
      const owner = await createAccount(site, { email: 'demo@example.com', subscribed: true });
      const farm = await backedUp(site, { device, farmId }, owner);
      await use({
        ...farm,
        open: (page, path) => page.clock.setSystemTime(SET_TIME).then(() => farm.open(page, path)),
      });
    },
    { scope: 'worker' },
  ],
  faults: [
    async ({ context }, use) => {
      const faults = await watchFaults(context);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
