import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../test-server';
import { watchFaults } from './faults';
import { type AppHost, hostApp } from './host-app';
import { type Phone, phoneOn } from './phone';
import { keepToasts } from './toasts';

interface Fixtures {
  /** For `test.use`, to start the server with other parts. */
  serverSetup: { overrides?: Parameters<typeof startTestServer>[0] };
  /** The real server, on a database of its own. */
  server: TestServer;
  host: AppHost;
  app: Phone;
  /** A second phone, with storage of its own. */
  anotherPhone: () => Promise<Phone>;
}

async function watched(page: Page, crashes: string[]) {
  await keepToasts(page);
  await watchFaults(page.context(), crashes);
  return page;
}

export const test = base.extend<Fixtures>({
  serverSetup: [{}, { option: true }],
  server: async ({ serverSetup }, use) => {
    const server = await startTestServer(serverSetup.overrides);
    await use(server);
    await server.close();
  },
  host: async ({ server }, use) => {
    const host = await hostApp(server.url);
    await use(host);
    await host.close();
  },
  app: async ({ host, server, page }, use) => {
    const crashes: string[] = [];
    await use(phoneOn(await watched(page, crashes), host, server));
    expect(crashes).toEqual([]);
  },
  anotherPhone: async ({ host, server, browser }, use) => {
    const crashes: string[] = [];
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return phoneOn(await watched(await context.newPage(), crashes), host, server);
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});

export { expect };
