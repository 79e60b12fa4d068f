import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';

export const test = baseTest.extend({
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
