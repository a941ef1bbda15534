import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';

/** Draws docs/images: `npm run pictures`. */
export default defineConfig({
  ...journeys,
  testDir: '.',
  globalSetup: '../support/browser/build-app.ts',
});
