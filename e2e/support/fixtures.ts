import { expect, test as baseTest } from '@playwright/test';
import { createAppDriver } from './appDriver';
import { getEnvironment } from './backend';

/** Chromium's own reports of failed requests, and notices about the web renderer only. */
const BROWSER_MESSAGES =
  /^Failed to load resource|^WebSocket connection to|is deprecated\. Use|are deprecated\. Use|`useNativeDriver` is not supported/;

export const test = baseTest.extend({
  /**
   * `openApp(user, address)` opens the app on a new phone, signed in if `user` is given. The test
   * fails if the app logs an error or a warning.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const messages = [];
    await provide(async (user?, { link = '', ...query } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => messages.push(error.stack));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !BROWSER_MESSAGES.test(message.text())
        ) {
          messages.push(message.text());
        }
      });
      const search = new URLSearchParams({
        ...query,
        ...(user && { authResult: JSON.stringify(user.authResult) }),
      });
      await page.goto(`${getEnvironment().previewUrl}/app.html?${search}#${link}`);
      return createAppDriver(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(messages).toEqual([]);
  },
});

export { expect };
