import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getOrigin, getPorts } from './dev/environment/addresses.js';
import { getChromiumOptions } from './dev/environment/prerequisites.js';

// `npm run test:e2e` starts the servers and sets PORT_OFFSET.
export default defineConfig({
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 180000,
  expect: { timeout: 20000 },
  reporter: 'list',
  outputDir: `test-results/${process.env.PORT_OFFSET}`,
  use: {
    baseURL: getOrigin(getPorts(Number(process.env.PORT_OFFSET)).preview),
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Toronto',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
