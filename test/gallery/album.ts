import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { fromRoot } from '@floodlit/dev/paths';
import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { accessibilityFaults } from '../browser/support/accessibility';
import { layoutFaults } from './checks';
import { untilStill } from './waiting';

const FOLDER = fromRoot('screenshots');

export interface Sizes {
  widths: number[];
  height: number;
}

/** Fails the command, which still takes the remaining pictures. */
export function report(where: string, fault: unknown) {
  console.error(`✗ ${where}: ${String(fault)}`);
  process.exitCode = 1;
}

/** Saves and checks what the page shows, at each width. */
export async function takePicture(
  page: Page,
  name: string,
  { widths, height }: Sizes,
  untilReady: () => Promise<void>,
) {
  // Starting at the width that the page already has saves a layout.
  for (const width of page.viewportSize()?.width === widths[0] ? widths : widths.toReversed()) {
    if (width !== page.viewportSize()?.width) {
      await page.setViewportSize({ width, height });
      await untilStill(page);
    }
    await untilReady();
    await page.screenshot({ path: `${FOLDER}/${name}.${width}.png`, caret: 'initial' });
    for (const fault of uniq(await layoutFaults(page))) report(`${name}.${width}`, fault);
  }
  for (const fault of await accessibilityFaults(page)) report(name, fault);
}

/** Writes one page that shows every picture in the folder, those of earlier runs too. */
export async function writeIndex() {
  await mkdir(FOLDER, { recursive: true });
  const files = (await readdir(FOLDER, { recursive: true })).filter((file) => file.endsWith('.png'));
  const figures = files
    .toSorted()
    .map((file) => `<div><p>${file}</p><img src="${file}" alt="" loading="lazy"></div>`);
  const style = 'display: flex; flex-wrap: wrap; gap: 16px; font: 14px sans-serif; background: silver';
  await writeFile(`${FOLDER}/index.html`, `<body style="${style}">${figures.join('')}</body>`);
  console.log(`${FOLDER}/index.html shows ${files.length} pictures`);
}
