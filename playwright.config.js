const { defineConfig } = require('@playwright/test');

// test/e2e/support/ sets the Chromium executable and its flags, and each phone's viewport.
module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    browserName: 'chromium',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
