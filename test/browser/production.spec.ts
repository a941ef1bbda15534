import { randomBytes } from 'node:crypto';
import { appendFile, cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { APP_PATH } from '@stockbook/protocol/website';
import { storePassword } from '@stockbook/server/auth/passwords';
import { findOrCreateUser } from '@stockbook/server/auth/users';
import { addServiceWorker } from '../../apps/phone/browser/finish-export';
import { bundleServer } from '../../apps/server/bundle';
import { buildWebsite } from '../../dev/website';
import { APP_BUILD } from '../support/browser/build-app';
import { watchFaults } from '../support/browser/faults';
import { keptForOffline, phoneOn } from '../support/browser/phone';
import { openForm, saveForm } from '../support/browser/recording';
import { backedUp } from '../support/browser/website-fixtures';
import { freePort } from '../support/free-port';
import { productionFolder } from '../support/production';
import { createScratchDatabase } from '../support/scratch-database';
import { testFarm } from '../support/test-farm';
import { createAccount } from '../support/test-server';

const [EMAIL, PASSWORD] = ['jo@example.com', 'a few words'];

const test = base.extend({
  /** What `npm start` runs, in a process of its own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  server: async ({}, use) => {
    const { folder, start, settings } = productionFolder();
    await bundleServer(folder);
    await buildWebsite({ outDir: `${folder}/website` });
    await cp(APP_BUILD, `${folder}/app`, { recursive: true });
    const { db, url, drop } = await createScratchDatabase();
    const env = settings(await freePort(), await freePort(), url);
    let running;
    const server = {
      url: env.PUBLIC_URL,
      appFolder: `${folder}/app`,
      parts: { db, secret: env.SESSION_SECRET, clock: Date.now },
      async start(more = {}) {
        running = start({ ...env, ...more });
        await expect(() => fetch(`${env.PUBLIC_URL}/ready`)).toPass();
      },
      stop: () => running.child.kill('SIGKILL') && running.exitCode,
    };
    await server.start();
    await use(server);
    await server.stop();
    await Promise.all([drop(), rm(folder, { recursive: true })]);
  },
  // A private window can install nothing.
  context: async ({ playwright }, use, { outputDir }) => {
    const context = await playwright.chromium.launchPersistentContext(`${outputDir}/profile`);
    const faults = await watchFaults(context);
    await use(context);
    await context.close();
    expect(faults).toEqual([]);
  },
});

/** As a release would, gives the main script new contents and a new name, and removes the old one. */
async function changeBuild(folder, name) {
  const page = await readFile(`${folder}/index.html`, 'utf8');
  const [script] = page.match(/_expo[\w/]+index-\w+\.js/);
  const renamed = script.replace(/[\da-f]{32}/, randomBytes(16).toString('hex'));
  await rename(`${folder}/${script}`, `${folder}/${renamed}`);
  await Promise.all(
    ['br', 'gz'].map((ending) => rm(`${folder}/${script}.${ending}`, { force: true })),
  );
  await appendFile(`${folder}/${renamed}`, `\nwindow.build = '${name}';`);
  await writeFile(`${folder}/index.html`, page.replace(script, renamed));
  await addServiceWorker(folder);
  return page;
}

/** Gives the state in which the server's worker ends its install. */
const lookForUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker.state === 'installing')
      await new Promise((done) => worker.addEventListener('statechange', done));
    return worker.state;
  });

test('the app is installed, records with the server stopped, and outlasts sign-outs and updates', async ({
  context,
  page,
  server,
}) => {
  const made = await testFarm();
  await made.record('2025-03-01', 'opening', 20);
  await backedUp(server, made, await createAccount(server, { email: EMAIL }));
  const { id: userId } = await findOrCreateUser(server.parts, EMAIL);
  await storePassword(server.parts, { userId }, PASSWORD);

  const app = phoneOn(page, { appUrl: server.url + APP_PATH }, server);
  const build = () => page.evaluate(() => window.build).catch(() => 'loading');
  const expectHead = (head) => expect(app.field(`${head} head on hand`)).toBeVisible();
  const startDeath = async (head) => {
    await openForm(app, 'Death');
    await app.field('Head').fill(head);
  };
  async function signInAndOpenApp() {
    await page.getByLabel('Email').fill(EMAIL);
    await page.getByRole('button', { name: 'Use a password' }).click();
    await page.getByLabel('Password').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('link', { name: 'Open the app' }).click();
  }

  await test.step('one sign-in puts the farm in an app that can be installed', async () => {
    await page.addInitScript(() => {
      if (!isSecureContext) return;
      const { persist } = StorageManager.prototype;
      navigator.storage.persist = () => (window.askedToKeep = persist.call(navigator.storage));
    });
    await page.goto(`${server.url}/login`);
    await signInAndOpenApp();
    await app.button('Put it on this computer').click();
    await expectHead(20);
    await keptForOffline(page);
    const devtools = await context.newCDPSession(page);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    expect(await page.evaluate(() => 'askedToKeep' in window)).toBe(true);
    await devtools.send('PWA.install', { manifestId: `${app.url}/` });
  });

  await test.step('it opens, records and draws a chart with the server stopped', async () => {
    await server.stop();
    await app.open('/reports/stock');
    await expect(page.locator('canvas').first()).toBeVisible();
    await app.open('');
    await startDeath('3');
    await saveForm(app);
    await expectHead(17);
    await page.goto('about:blank');
  });

  await test.step('signing out of the website and in again loses nothing', async () => {
    await server.start();
    await page.goto(server.url);
    await page.getByRole('button', { name: 'Menu' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('link', { name: 'Remove this account' })).toBeVisible();
    await signInAndOpenApp();
    await expectHead(17);
    await expect(app.button('Backed up')).toBeVisible();
  });

  await test.step('a newer build is taken whole, and waits for the open form', async () => {
    await startDeath('2');
    const pageFile = `${server.appFolder}/index.html`;
    const oldPage = await changeBuild(server.appFolder, 'second');
    const newPage = await readFile(pageFile);
    await writeFile(pageFile, oldPage);
    expect(await lookForUpdate(page)).toBe('redundant');
    await writeFile(pageFile, newPage);
    expect(await lookForUpdate(page)).toBe('installed');

    await hideFor(page, () => expect(app.field('Head')).toHaveValue('2'));
    await saveForm(app);
    expect(await build()).toBeUndefined();
    await app.button('Update now').press('Enter');
    await expect.poll(build).toBe('second');
    await expectHead(15);
  });

  await test.step('left on Home, it updates itself', async () => {
    await changeBuild(server.appFolder, 'third');
    await lookForUpdate(page);
    await hideFor(page, () => expect.poll(build).toBe('third'));
    await expectHead(15);
  });

  await test.step('a change of the server’s settings is an update too, taken at the next start', async () => {
    await server.stop();
    await server.start({ MAPBOX_TOKEN: 'pk.new' });
    await lookForUpdate(page);
    await app.restart();
    await expectHead(15);
    await expect(page.locator('meta[name=mapbox-token]')).toHaveAttribute('content', 'pk.new');
  });

  const stored = () => server.parts.db.selectFrom('transactions').select('kind').execute();
  await expect.poll(stored).toHaveLength(3);
});

/** A tab under test always counts as shown. */
async function hideFor(page, steps) {
  const show = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await show('hidden');
  await steps();
  await show('visible');
}
