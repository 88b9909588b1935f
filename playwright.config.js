const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./test/e2e/support/chromium');

const port = process.env.PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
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
    env: {PORT: port},
    timeout: 300000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
  },
});
