import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { Semaphore } from 'es-toolkit';
import { z } from 'zod';
import { chromiumOptions } from '../support/chromium';
import { createAlbum } from './album';
import { screensMissingFromTable } from './checks';
import { LEAGUES, type League } from './leagues';
import { GROUPS, type Group } from './screens';
import { isConsole, takeTour, TOURS, type Tour } from './tour';

const USAGE = `Usage: npm run screenshots -- [GROUP|SCREEN]… [--tour ${TOURS.join('|')}]… [--width N]… [--height N]`;

const NAMES = Object.entries(GROUPS).flatMap(([name, { screens }]) => [name, ...Object.keys(screens)]);
const Pixels = z.coerce.number().int().positive();
const Options = z.object({
  names: z.array(z.enum(NAMES)),
  tour: z.array(z.enum(TOURS)).default([...TOURS]),
  width: z.array(Pixels).default([390, 320]),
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

const browser = await chromium.launch(chromiumOptions());
const cores = new Semaphore(availableParallelism());
const running: Partial<Record<keyof typeof LEAGUES, Promise<League>>> = {};
const isWanted = (name: string) => options.names.length === 0 || options.names.includes(name);

function leagueFor(tour: Tour, group: Group) {
  const empty = isConsole(group) ? 'brandNew' : 'preSeason';
  const loaded = group.league ?? 'matchDay';
  const long = (
    {
      matchDay: 'longNames',
      quietDay: 'longQuietDay',
      upsets: 'longUpsets',
      badNight: 'longBadNight',
    } as const
  )[loaded];
  const name = ({ loaded, loading: loaded, long, empty } as const)[tour];
  return (running[name] ??= LEAGUES[name]());
}

async function picture([name, { screens, ...setting }]: [string, Group]) {
  const tours = options.tour.flatMap((tour) => {
    const needsData = tour === 'loading' || tour === 'empty';
    const wanted = Object.entries(screens).filter(
      ([screen, { isStatic }]) => (isWanted(name) || isWanted(screen)) && !(needsData && isStatic),
    );
    return wanted.length > 0 ? [{ tour, group: { ...setting, screens: Object.fromEntries(wanted) } }] : [];
  });
  if (tours.length === 0) return;
  const album = createAlbum(name, options.width, options.height);
  await Promise.all(
    tours.map(async ({ tour, group }) => {
      await cores.acquire();
      await takeTour(browser, tour, group, await leagueFor(tour, group), album).catch((error: unknown) =>
        album.report(`${name}.${tour}`, String(error)),
      );
      cores.release();
    }),
  );
  await album.saveContactSheet(browser);
}

try {
  await Promise.all(Object.entries(GROUPS).map(picture));
} finally {
  await browser.close();
  for (const league of Object.values(running)) await (await league).standIn.close();
}
