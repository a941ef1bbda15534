import type { Page } from '@playwright/test';
import { accountIdOf } from '@stockbook/device/account/session';
import type { Device } from '@stockbook/device/device';
import { getProfile } from '@stockbook/protocol/auth';
import { createAccount, type TestServer } from '../test-server';
import { copyDevice } from './copy-device';
import type { AppHost } from './host-app';

interface StartOptions {
  /** Farms made in Node, which the app then holds as its own. */
  device?: Device;
  /** Of an account that exists, or else of a new one. */
  email?: string;
  subscribed?: boolean;
  /** The app never sees a connection until `goOnline`, so nothing is backed up before then. */
  offline?: boolean;
  path?: string;
}

/** The app's files are kept in the background, which a test is quick enough to interrupt. */
export async function keptForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** The app in one browser profile, which stands for one phone. */
export function phoneOn(page: Page, host: AppHost, server: TestServer) {
  const context = page.context();
  const drawn = () => page.locator('#root [role=button]').first().waitFor({ state: 'attached' });
  const open = async (path = '/') => {
    await page.goto(host.appUrl + path);
    await drawn();
  };

  async function goOffline() {
    await keptForOffline(page);
    await context.setOffline(true);
  }

  /** Opens the app signed in. The account's `client` is a sign-in of its own, for the test's use. */
  async function start({ device, email, subscribed, offline, path }: StartOptions = {}) {
    const account = await createAccount(server, { email, subscribed });
    const { accessToken, refreshToken } = await createAccount(server, { email: account.email });
    const accountId = accountIdOf(account.email);
    const profile = await account.client.call(getProfile, {});
    const session = JSON.stringify({ accountId, profile, tokens: { accessToken, refreshToken } });

    await page.goto(`${host.url}/test/blank`);
    await page.evaluate((text) => localStorage.setItem('session', text), session);
    if (device) await copyDevice(device, page, host, accountId);
    if (offline) await context.route(`${server.url}/**`, (route) => route.abort());
    await open(path);
    if (offline) await goOffline().then(() => context.unroute(`${server.url}/**`));
    return account;
  }

  return {
    page,
    url: host.appUrl,
    start,
    /** Loads the app afresh at a path, with whatever it has stored. */
    open,
    restart: () => open(),
    goOffline,
    goOnline: () => context.setOffline(false),
    tab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    /** A button or a row whose words start with `name`. */
    button: (name: string) => page.getByRole('button', { name: startingWith(name) }),
    /** A text, number or date field. Those of screens underneath are left out. */
    field: (label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    async pick(label: string, option: string) {
      await page.getByRole('button', { name: startingWith(`${label}:`) }).click();
      await page
        .getByRole('dialog')
        .getByRole('radio', { name: startingWith(option) })
        .click();
    },
    async chooseFile(button: string, file: { name: string; mimeType: string; buffer: Buffer }) {
      const chooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: startingWith(button) }).click();
      await (await chooser).setFiles(file);
    },
    /** Presses a button of the open dialog or sheet. */
    // By key, since a click so soon after Save would be taken for half of a double tap.
    answer: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).press('Enter'),
  };
}

function startingWith(words: string) {
  return new RegExp(`^${words.replace(/[^\w\s]/g, '\\$&')}(?!\\w)`);
}

export type Phone = ReturnType<typeof phoneOn>;
