import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/support/launchChromium';
import { DEVICES } from './scripts/support/devices';

export default defineConfig({
  // Software rendering uses every core, so parallel workers only slow each other down.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.js',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 60_000 },
  projects: [
    { name: 'simulator', testDir: 'e2e/simulator' },
    { name: 'app', testDir: 'e2e/app', use: DEVICES.phone },
    {
      name: 'soak',
      testDir: 'e2e/soak',
      use: DEVICES.phone,
      timeout: 3_600_000,
    },
  ],
});
