import type { Page } from '@playwright/test';

export const alertBanners = (page: Page) => page.getByTestId('alert-banner');

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

export const eventCard = (page: Page, title: string) =>
  page.getByTestId('event-card').filter({ hasText: title });

export const rsvp = (page: Page, title: string, name: string) =>
  eventCard(page, title).getByRole('radio', { name, exact: true });
