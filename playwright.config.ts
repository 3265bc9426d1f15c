import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/node/chromium';
import { PHONE } from './dev/node/open-app';

const port = Number(process.env.TEST_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: PHONE,
    actionTimeout: 45_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run -s serve -- ${port}`,
    port,
    timeout: 900_000,
    reuseExistingServer: !!process.env.TEST_PORT,
  },
});
