import { setTimeout } from 'node:timers/promises';
import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { getCairoInstant } from './clinicRecords';

const MIDNIGHT_MARGIN_MS = 45_000;

export const test = baseTest.extend({
  /** A test's dates are relative to today, so one that could run across midnight starts after it. */
  waitPastMidnight: [
    async ({}, provideFixture) => {
      const remainingMs = Date.parse(getCairoInstant(1, '00:00')) - Date.now();
      if (remainingMs < MIDNIGHT_MARGIN_MS) {
        await setTimeout(remainingMs + 1000);
      }
      await provideFixture();
    },
    { auto: true },
  ],
  /** Opens the app in a new browser context, as on another phone. An uncaught error fails the test. */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return new AppPage(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
  async app({ openApp }, provideFixture) {
    await provideFixture(await openApp());
  },
});

export { expect };
