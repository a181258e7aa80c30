import type { EmailMessage } from '@floodlit/dev/mail-catcher';
import { expect, type Page } from '@playwright/test';
import { finishSheet, follow, generateSeason, goTo, press, sheet } from './console';
import { button, field } from './page';

/** In an open sheet. `files` maps each name to its bytes. */
export const choosePictures = (page: Page, files: Record<string, Buffer>) =>
  sheet(page)
    .getByLabel(/^Choose (a picture|pictures)$/)
    .setInputFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/png' })));

export async function nameLeague(page: Page, name: string, logo: Buffer) {
  await goTo(page, 'League');
  await press(page, 'Name');
  await finishSheet(page, 'Save name', { Name: name });
  await press(page, 'Logo');
  await choosePictures(page, { 'logo.png': logo });
  await expect(sheet(page).locator('img')).toBeVisible();
  await finishSheet(page, 'Done');
}

/** From the desk of a season that hasn't begun. Gives each address's link, once all have arrived. */
export async function inviteMembers(page: Page, count: number, emails: EmailMessage[]) {
  await goTo(page, 'Desk');
  await press(page, `Invite ${count} members`);
  await finishSheet(page, `Send ${count} invitations`);
  await expect(page.getByText('One step left')).toBeHidden();
  const invitations = () => emails.filter(({ subject }) => subject.startsWith('Your invitation'));
  await expect.poll(() => invitations().length, { timeout: 120_000 }).toBe(count);
  return Object.fromEntries(invitations().map(({ to, link = '' }) => [to, link]));
}

/** On the page that an invitation's link opened. Ends on Home. */
export async function acceptInvitation(page: Page, password: string) {
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(button(page, 'Your account')).toBeVisible();
}

/** Every club and member returns, to generated fixtures. */
export async function openNextSeason(page: Page, name: string, plan: Parameters<typeof generateSeason>[1]) {
  await goTo(page, 'League', 'Seasons');
  await press(page, 'Prepare the next season');
  await finishSheet(page, 'Make the draft', { 'New season’s name': name });
  await generateSeason(page, plan);
  await follow(page, `Back to ${name}`);
  await follow(page, 'Review and open');
  await press(page, `Open ${name}`);
  const question = /^Type (.+) to end that season$/;
  const label = await sheet(page).getByText(question).innerText();
  await finishSheet(page, 'Open the season', { [label]: label.replace(question, '$1') });
  await expect(page.getByText(`Season ${name}`)).toBeVisible();
}
