import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/seed-properties.ts',
    // Each worker's server holds up to 12 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Loading the server's modules takes longer than most test files run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
