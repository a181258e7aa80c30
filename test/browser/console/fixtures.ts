import type { Page } from '@playwright/test';
import { test as base, expect } from '../support';
import type { PhoneOptions } from '../support/phone';

export const test = base.extend<{ openConsole: (path?: string, options?: PhoneOptions) => Promise<Page> }>({
  /** Signed in as the admin, in a browser whose time zone is far from the league's. */
  openConsole: ({ open }, use) =>
    use(async (path = '', options) => {
      const page = await open('admin', `/console/${path}`, {
        site: 'console',
        timezoneId: 'Asia/Tokyo',
        ...options,
      });
      await expect(page.getByRole('navigation')).toBeVisible();
      return page;
    }),
});
