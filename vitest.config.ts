import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are *.test.tsx, under Jest. Browser journeys are *.spec.ts, under Playwright.
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
