import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,server,contract}/**/*.test.ts'],
    globalSetup: 'test/support/requirePostgres.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
    // Each file runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
