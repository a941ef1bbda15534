import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are *.test.tsx, under Jest. Browser journeys are *.spec.ts, under Playwright.
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    // A file can hold 23 connections, and PostgreSQL allows 100 unless it is told otherwise.
    maxWorkers: Math.min(4, availableParallelism()),
    // These catch a hang. A sweep of faults takes minutes on a busy machine.
    testTimeout: 360_000,
    hookTimeout: 360_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
