import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';

export const test = base.extend<{ fontScale: number; app: AppPage }>({
  fontScale: [1, { option: true }],

  app: async ({ page, fontScale, viewport }, runTest) => {
    const insets = viewport && viewport.height > 700 ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await runTest(new AppPage(page, fontScale));
  },
});

/** Fails when the page logs an error or throws. */
export const journey = test.extend<{ consoleCheck: void }>({
  consoleCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
