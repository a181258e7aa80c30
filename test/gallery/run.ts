import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { Semaphore } from 'es-toolkit';
import { z } from 'zod';
import { chromiumOptions } from '../support/chromium';
import { report, writeIndex } from './album';
import { screensMissingFromTable } from './checks';
import { LEAGUES, type League } from './leagues';
import { GROUPS, isConsole, type Entry, type Group } from './screens';
import { takeTour, TOURS, type Tour } from './tour';

const USAGE = `Usage: npm run screenshots -- [GROUP|SCREEN]… [--tour ${TOURS.join('|')}]… [--width N]… [--height N]`;

const PHONE_WIDTHS = [390, 320];
const DESKTOP_WIDTH = 1280;

const NAMES = Object.entries(GROUPS).flatMap(([name, { screens }]) => [name, ...Object.keys(screens)]);
const Pixels = z.coerce.number().int().positive();
const Options = z.object({
  names: z.array(z.enum(NAMES)),
  tour: z.array(z.enum(TOURS)).default([...TOURS]),
  width: z.array(Pixels).optional(),
  height: Pixels.default(844),
});

const many = { type: 'string', multiple: true } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { tour: many, width: many, height: { type: 'string' } },
});
const parsed = Options.safeParse({ ...values, names: positionals });
if (parsed.error) {
  console.error(`${z.prettifyError(parsed.error)}\n\n${USAGE}`);
  process.exit(2);
}
const options = parsed.data;

const missing = await screensMissingFromTable();
if (missing.length > 0) {
  console.error(`Add to test/gallery/screens.ts: ${missing.join(', ')}`);
  process.exit(1);
}

const isNamed = (name: string) => options.names.length === 0 || options.names.includes(name);

/** Without data, a variant such as `Match-next` looks just like its screen. */
const isOnTour = (tour: Tour, name: string, { isStatic }: Entry) =>
  tour === 'loaded' || tour === 'long' || !(isStatic || name.includes('-'));

const widthsOf = (group: Group) =>
  options.width ?? (isConsole(group) ? [...PHONE_WIDTHS, DESKTOP_WIDTH] : PHONE_WIDTHS);

const running = new Map<string, Promise<League>>();

/** Starts each league once, when a tour first needs it. */
function leagueFor(tour: Tour, group: Group) {
  const empty = group.login === 'admin' ? 'brandNew' : 'preSeason';
  const name = tour === 'empty' ? empty : (group.league ?? 'matchDay');
  const isLong = tour === 'long';
  const key = `${name} ${isLong}`;
  const league = running.get(key) ?? LEAGUES[name](isLong);
  running.set(key, league);
  return league;
}

const browser = await chromium.launch(chromiumOptions());
const cores = new Semaphore(availableParallelism());

async function pictureGroup(tour: Tour, groupName: string, whole: Group) {
  const screens = Object.entries(whole.screens).filter(
    ([name, entry]) => (isNamed(groupName) || isNamed(name)) && isOnTour(tour, name, entry),
  );
  if (screens.length === 0) return;
  const group = { ...whole, screens: Object.fromEntries(screens) };
  const sizes = { widths: widthsOf(group), height: options.height };
  await cores.acquire();
  try {
    await takeTour(browser, { tour, groupName, group, sizes, league: await leagueFor(tour, group) });
    console.log(`${groupName}: ${tour}`);
  } catch (error) {
    report(`${groupName}: ${tour}`, error);
  } finally {
    cores.release();
  }
}

try {
  await Promise.all(
    Object.entries(GROUPS).flatMap(([name, group]) =>
      options.tour.map((tour) => pictureGroup(tour, name, group)),
    ),
  );
  await writeIndex();
} finally {
  await browser.close();
  for (const league of running.values()) await (await league).standIn.close();
}
