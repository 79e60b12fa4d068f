import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    console.error(
      `Cannot find Chromium as "${command}"; install it, or set CHROMIUM_PATH.`,
    );
    process.exit(1);
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/startServers.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-EG',
    timezoneId: 'Africa/Cairo',
    // Under load, a sliding sheet can stall long enough to count as stable, and then move during the click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
