import type { ImportKind } from '@floodlit/league/imports';
import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { button, field, sheet } from './page';

export { sheet };

export const section = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

/** Presses the button of this name, or the row whose title it is. */
export function press(within: Page | Locator, name: string) {
  const title = ('page' in within ? within.page() : within).getByText(name, { exact: true });
  const row = within.getByRole('button').filter({ has: title });
  return within.getByRole('button', { name, exact: true }).or(row).click();
}

/** Presses a button or row of the page, and then one in each sheet that follows. */
export async function pressInTurn(page: Page, first: string, ...inSheets: string[]) {
  await press(page, first);
  for (const name of inSheets) await press(sheet(page), name);
}

export const choose = (page: Page, name: string) =>
  sheet(page).getByRole('radio', { name, exact: true }).check();

export const lineupRow = (page: Page, name: string) => sheet(page).getByRole('group', { name, exact: true });

/** Follows the page's link whose text starts so. */
export const follow = (page: Page, name: string) =>
  page
    .getByRole('main')
    .getByRole('link', { name: new RegExp(`^${escapeRegExp(name)}`) })
    .click();

/** Fills in the open sheet's fields by their labels, presses its button, and waits for it to close. */
export async function finishSheet(page: Page, action: string, fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(fields)) {
    await sheet(page).getByLabel(label, { exact: true }).fill(text);
  }
  await press(sheet(page), action);
  await expect(sheet(page)).toBeHidden();
}

/** Opens a tab, and then one of its rows. */
export async function goTo(page: Page, tab: 'Desk' | 'Matches' | 'Inbox' | 'League', row?: string) {
  await page.getByRole('navigation').getByRole('link', { name: tab }).click();
  if (row) await follow(page, row);
}

/** From the sign-in page. Ends signed in. */
export async function setPasswordByCode(
  page: Page,
  { email, password }: { email: string; password: string },
  codeFor: (email: string) => Promise<string>,
) {
  await button(page, 'Set or reset your password').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await codeFor(email));
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function previewFile(page: Page, kind: ImportKind, csv: string | Buffer) {
  await goTo(page, 'League', 'Import');
  await chooseFile(page, kind, csv);
}

/** On a season's Import page. */
export async function chooseFile(page: Page, kind: ImportKind, csv: string | Buffer) {
  await page.getByRole('radio', { name: kind }).check();
  await page
    .getByLabel(`Choose a file of ${kind}`)
    .setInputFiles({ name: `${kind}.csv`, mimeType: 'text/csv', buffer: Buffer.from(csv) });
}

export async function applyPreview(page: Page) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(section(page, 'Imported')).toBeVisible();
}

export async function importFile(page: Page, kind: ImportKind, csv: string | Buffer) {
  await previewFile(page, kind, csv);
  await applyPreview(page);
}

interface SeasonPlan {
  firstDate: string;
  times: string[];
  legs: 1 | 2;
}

/** From a page that links to the generator: a draft's, or the Desk or Matches of a season without fixtures. */
export async function fillSchedule(page: Page, { firstDate, times, legs }: SeasonPlan) {
  await follow(page, 'Generate fixtures');
  await page.getByLabel('First match day').fill(firstDate);
  await page.getByRole('radio', { name: legs === 1 ? 'Once' : 'Twice' }).check();
  const offered = await page.getByLabel(/^Kick-off \d/).count();
  for (let last = offered; last > times.length; last--) await press(page, `Remove time ${last}`);
  for (const [index, time] of times.entries()) {
    if (index >= offered) await press(page, 'Add a time');
    await page.getByLabel(`Kick-off ${index + 1}`, { exact: true }).fill(time);
  }
}

/** Ends on the season's Matches page. */
export async function saveSchedule(page: Page) {
  await page.getByRole('button', { name: /^Save \d+ matches/ }).click();
  await expect(page.getByRole('heading', { name: 'Matches', exact: true })).toBeVisible();
}

export async function generateSeason(page: Page, plan: SeasonPlan) {
  await fillSchedule(page, plan);
  await press(page, 'Preview fixtures');
  await saveSchedule(page);
}

/** An arena's part of the desk, which holds its match in play or else its next one. */
export async function deskOf(page: Page, arena: 'A' | 'B') {
  await goTo(page, 'Desk');
  return section(page, `Arena ${arena}`);
}

export async function blowWhistle(
  desk: Locator,
  whistle: 'Kick-off' | 'Half-time' | 'Second half' | 'Full time',
) {
  await press(desk, whistle);
  await finishSheet(desk.page(), `${whistle} now`);
  await expect(desk.getByText('Saving:')).toBeHidden();
}

/** Without a scorer, leaves the name for later. */
export async function recordGoal(desk: Locator, clubShortName: string, scorer?: string) {
  await press(desk, `Goal ${clubShortName}`);
  await finishSheet(desk.page(), scorer ?? 'Record now, scorer later');
  await expect(desk.getByText('Saving:')).toBeHidden();
}
