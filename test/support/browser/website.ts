import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContext } from '@playwright/test';
import type { WebsiteSettings } from '@stockbook/protocol/website';
import { startWebsiteSession } from '@stockbook/server/auth/sessions';
import { buildWebsite } from '../../../dev/website';
import { startTestServer, type TestServer } from '../test-server';
import { APP_BUILD } from './build-app';

export type BuiltWebsite = Awaited<ReturnType<typeof builtWebsite>>;

/** The website as it is released. `serve` starts the real server with it, on a scratch database. */
export async function builtWebsite() {
  const folder = await mkdtemp(join(tmpdir(), 'stockbook-website-'));
  await buildWebsite({ outDir: folder });
  return {
    folder,
    serve: (settings: WebsiteSettings = {}, parts = {}) =>
      startTestServer({ website: { folder, appFolder: APP_BUILD, settings }, ...parts }),
    remove: () => rm(folder, { recursive: true }),
  };
}

/** Gives a browser the account's cookie, without the sign-in page. */
export async function signInBrowser(
  context: BrowserContext,
  server: Pick<TestServer, 'url' | 'parts'>,
  account: { id: string },
) {
  const value = await startWebsiteSession(server.parts, account.id);
  await context.addCookies([
    { name: 'stockbook-session', value, url: server.url, httpOnly: true, sameSite: 'Strict' },
  ]);
}
