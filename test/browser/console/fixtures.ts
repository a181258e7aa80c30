import type { Page } from '@playwright/test';
import { test as base, expect, logins, typeLogin } from '../support';
import type { PhoneOptions } from '../support/phone';

export const test = base.extend<{ openConsole: (path?: string, options?: PhoneOptions) => Promise<Page> }>({
  /** Signed in as the admin, in a browser whose time zone is far from the league's. */
  openConsole: ({ open }, use) =>
    use(async (path = '', options) => {
      const page = await open(null, `/console/${path}`, {
        reducedMotion: 'reduce',
        timezoneId: 'Asia/Tokyo',
        ...options,
      });
      await typeLogin(page, logins.admin);
      await expect(page.getByRole('navigation')).toBeVisible();
      return page;
    }),
});
