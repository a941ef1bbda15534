import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/browser/build-app.ts',
  timeout: 240_000,
  expect: { timeout: 40_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-NZ',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
