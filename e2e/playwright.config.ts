import { defineConfig } from '@playwright/test';
import { programs } from '../scripts/lib/programs.js';

export default defineConfig({
  outputDir: 'results',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: programs.chromium,
      args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
    },
  },
});
