import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Login } from '@floodlit/dev/sign-in';
import { startStandIn } from '@floodlit/dev/stand-in';
import { chromium, type Page } from '@playwright/test';
import { z } from 'zod';
import { newPhone, watchForFaults } from './browser/support/phone';
import { chromiumOptions } from './support/chromium';

const USAGE = `Usage: npm run screenshot -- PATH… [--as LOGIN|nobody] [--width 390]… [--height 844] [--tap TEXT]…
Pictures the last build. /app/match/A and /app/match/B are the matches in play.`;

const Pixels = z.coerce.number().int().positive();
const Options = z.object({
  paths: z.array(z.string().startsWith('/')).min(1),
  as: z.enum([...(Object.keys(logins) as Login[]), 'nobody']).default('member'),
  width: z.array(Pixels).default([390]),
  height: Pixels.default(844),
  tap: z.array(z.string()).default([]),
});

const one = { type: 'string' } as const;
const many = { ...one, multiple: true };
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { as: one, width: many, height: one, tap: many },
});
const { data: options, error } = Options.safeParse({ ...values, paths: positionals });
if (error) {
  console.error(`${z.prettifyError(error)}\n\n${USAGE}`);
  process.exit(2);
}

async function shootOnceSettled(page: Page, path: string) {
  let previous: Buffer | undefined;
  for (let tries = 0; tries < 20; tries++) {
    const picture = await page.screenshot({ path, animations: 'disabled' });
    if (previous?.equals(picture)) return;
    previous = picture;
    await page.waitForTimeout(500);
  }
}

const [standIn, browser] = await Promise.all([startStandIn(), chromium.launch(chromiumOptions())]);
try {
  for (const path of options.paths) {
    for (const width of options.width) {
      const page = await newPhone(browser, standIn.url, options.as === 'nobody' ? null : options.as, {
        viewport: { width, height: options.height },
        deviceScaleFactor: 2,
        reducedMotion: 'reduce',
      });
      watchForFaults(page.context(), console.warn);
      const address = path.replace(/(?<=\/)[AB]\b/, (arena) => standIn.league.live[arena as 'A' | 'B'].id);
      await page.goto(address);
      await page.getByRole('button').or(page.getByRole('heading')).first().waitFor();
      for (const text of options.tap) {
        await page.getByLabel(text).or(page.getByText(text)).filter({ visible: true }).first().click();
      }
      const file = resolve(
        'screenshots',
        `${[path, ...options.tap, options.as, width].join().match(/\w+/g)?.join('-')}.png`,
      );
      await shootOnceSettled(page, file);
      console.log(file);
      await page.context().close();
    }
  }
} finally {
  await browser.close();
  await standIn.close();
}
