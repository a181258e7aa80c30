import { mkdir, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { fromRoot } from '@floodlit/dev/paths';
import type { Browser, Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import { layoutFaults, seriousFindings } from './checks';
import { untilLoaded, untilLoading, untilStill } from './driving';

export type Album = ReturnType<typeof createAlbum>;

/** One group's pictures. Each is checked as it is taken, and a fault fails the command. */
export function createAlbum(group: string, widths: number[], height: number) {
  const folder = fromRoot(`screenshots/${group}`);
  const pictures: string[] = [];

  function report(where: string, fault: string) {
    console.error(`✗ ${where}: ${fault}`);
    process.exitCode = 1;
  }

  async function shoot(page: Page, name: string, state: string) {
    // Starting at the width that the page already has saves a layout.
    for (const width of page.viewportSize()?.width === widths[0] ? widths : widths.toReversed()) {
      const picture = `${name}.${state}.${width}`;
      await page.setViewportSize({ width, height });
      await untilStill(page);
      await (state === 'loading' ? untilLoading(page) : untilLoaded(page));
      await page.screenshot({ path: `${folder}/${picture}.png`, caret: 'initial' });
      pictures.push(picture);
      for (const fault of uniq(await layoutFaults(page))) report(picture, fault);
    }
    for (const finding of await seriousFindings(page)) report(`${name}.${state}`, finding);
  }

  async function saveContactSheet(browser: Browser) {
    const figures = pictures
      .toSorted()
      .map((picture) => `<div><p>${picture}</p><img src="${picture}.png" alt=""></div>`);
    const style = 'display: flex; flex-wrap: wrap; gap: 16px; font: 18px sans-serif; background: silver';
    await mkdir(folder, { recursive: true });
    await writeFile(`${folder}/index.html`, `<body style="${style}">${figures.join('')}</body>`);
    const page = await browser.newPage({ viewport: { width: 4480, height }, deviceScaleFactor: 0.5 });
    await page.goto(pathToFileURL(`${folder}/index.html`).href);
    await page.screenshot({ path: `${folder}.png`, fullPage: true });
    await page.close();
    console.log(`${folder}.png: ${pictures.length} pictures`);
  }

  return { report, shoot, saveContactSheet };
}
