import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker holds about 15 of PostgreSQL's 100 connections.
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Far from the chain's zone, so that any use of the phone's zone shows.
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    // Both walk the same tour of the screens. See support/tour.ts.
    { name: 'accessibility', testDir: 'tour' },
    { name: 'screenshots', testDir: 'tour', timeout: 300_000 },
  ],
});
