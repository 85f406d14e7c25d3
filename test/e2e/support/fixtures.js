import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage.js';

export { expect };

export const test = baseTest.extend({
  /** A fresh install. The test fails if the page throws. */
  signedOutApp: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.goto('/');
    await provideFixture(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },

  /** A fresh install with a new account. */
  app: async ({ signedOutApp }, provideFixture) => {
    await signedOutApp.createAccount();
    await provideFixture(signedOutApp);
  },
});

/** Signs in to the account of `app` in a browser context with empty storage. */
export async function signInOnSecondDevice(app, browser) {
  const secondApp = new AppPage(await browser.newPage(), app.credentials);
  await secondApp.page.goto('/');
  await secondApp.signIn();
  return secondApp;
}

export const createTextFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
