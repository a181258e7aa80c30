import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from '@floodlit/dev/paths';
import type { Page } from '@playwright/test';
import { GROUPS } from './screens';

/** Controls without a role or under 44 points, broken words, and whatever runs off the side. Labels are axe's to check. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const NATIVE = 'a[href], button, input, select, textarea, summary';
    const ROLES = '[role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';
    const ORDINARY_WORD = /(?<!\S)\p{L}{2,13}(?!\S)/gu;
    const range = new Range();
    const { clientWidth, scrollWidth } = document.documentElement;
    const faults = scrollWidth > clientWidth ? ['The page scrolls sideways'] : [];
    const all = [...document.body.querySelectorAll('*:not(svg *)')];
    const carousels = all.filter((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      return overflowX === 'auto' && overflowY === 'hidden';
    });

    for (const element of all) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true], [inert]')) continue;
      const { width, height, left, right, bottom } = (
        element.closest('label') ?? element
      ).getBoundingClientRect();
      const name = `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
      const isControl = element.matches(`${NATIVE}, ${ROLES}`);
      const texts = [...element.childNodes].filter((node) => node instanceof Text);
      const { display, cursor } = getComputedStyle(element);
      const isInSentence = display === 'inline';
      if (cursor === 'pointer' && element.matches('[tabindex="0"]') && !isControl)
        faults.push(`${name} has no role`);
      if (isControl && !isInSentence && Math.round(Math.min(width, height)) < 44)
        faults.push(`${name} is only ${Math.round(width)} by ${Math.round(height)}`);
      const isOutside = left < -1 || right > clientWidth + 1;
      if (
        (isControl || texts.length > 0) &&
        isOutside &&
        !isInSentence &&
        !carousels.some((row) => row.contains(element))
      )
        faults.push(`${name} runs off the side`);
      for (const text of texts) {
        for (const { 0: word, index } of text.data.matchAll(ORDINARY_WORD)) {
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          // Lines after an ellipsis lie below the element, unseen.
          const tops = [...range.getClientRects()].map(({ top }) => top).filter((top) => top < bottom - 4);
          if (new Set(tops).size > 1) faults.push(`${name} breaks inside "${word}"`);
        }
      }
    }
    return faults;
  });

async function namesIn(folder: string, pattern: RegExp) {
  const files = (await readdir(fromRoot(folder), { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(join(fromRoot(folder), file), 'utf8')));
  return sources.flatMap((source) => source.match(pattern) ?? []);
}

/** Read from the source, since Node can't import a screen. */
export async function screensMissingFromTable() {
  const registered = [
    ...(await namesIn('apps/mobile/src', /(?<=defineScreen\(\{\s+name: ')(?!Tabs')\w+/g)),
    ...(await namesIn('apps/console/src/navigation', /(?<=component=\{|<)\w+Page\b/g)),
  ];
  const listed = Object.values(GROUPS).flatMap(({ screens }) =>
    Object.entries(screens).flatMap(([name, { views = {} }]) => [name, ...Object.keys(views)]),
  );
  return registered.filter((name) => !listed.includes(name));
}
