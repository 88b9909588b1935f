const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/e2e/support/chromium');

const port = process.env.PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalTeardown: './test/e2e/support/drop_database.mjs',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 90000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 15000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --built',
    url: baseURL,
    // Runs on different ports do not share a database.
    env: {
      PORT: port,
      DATABASE_NAME: `tuckleaf_test_${port}`,
      LOG_LEVEL: 'error',
    },
    timeout: 300000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
  },
});
