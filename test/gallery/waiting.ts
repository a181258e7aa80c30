import { expect, type Page, type Request } from '@playwright/test';

/** Waits until the page has gone unchanged for several frames. */
export const untilStill = (page: Page) =>
  page.evaluate(async () => {
    let calmFrames = 0;
    const watcher = new MutationObserver(() => (calmFrames = 0));
    watcher.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 180 && calmFrames++ < 8; frame++) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });

export const skeletonOn = (page: Page) =>
  page.locator('[aria-label=Loading]').filter({ visible: true }).first();

/** Follows a page's requests from now on. */
export function watchRequests(page: Page) {
  const unanswered = new Set<Request>();
  let lastAnswerAt = 0;
  function end(request: Request) {
    unanswered.delete(request);
    lastAnswerAt = performance.now();
  }
  page.on('request', (request) => unanswered.add(request));
  page.on('requestfinished', end).on('requestfailed', end);

  const untilQuietFor = (ms: number) =>
    expect(() => {
      expect([...unanswered].map((request) => request.url())).toEqual([]);
      expect(performance.now() - lastAnswerAt).toBeGreaterThan(ms);
    }).toPass({ intervals: [50], timeout: 30_000 });

  /** Some cards load without a skeleton, so the answers are waited for as well. */
  async function untilLoaded() {
    while (unanswered.size > 0 || (await skeletonOn(page).isVisible())) {
      await untilQuietFor(0);
      await skeletonOn(page).waitFor({ state: 'hidden' });
      await untilStill(page);
    }
  }

  return { untilQuietFor, untilLoaded };
}
