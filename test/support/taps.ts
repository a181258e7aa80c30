import type { BrowserContext, Locator } from '@playwright/test';

/**
 * Sets each tap's `timeStamp`, so that the double-tap guard acts the same on a fast machine and a slow one.
 * Taps are at least a second apart, but 150 ms within a `dblclick` or a `doubleTap`.
 */
export const paceTaps = (context: BrowserContext) =>
  context.addInitScript(() => {
    let at = 0;
    for (const type of ['mousedown', 'click'] as const) {
      addEventListener(
        type,
        (event) => {
          if (type === 'mousedown') at = event.detail > 1 ? at + 150 : Math.max(at, performance.now()) + 1000;
          Object.defineProperty(event, 'timeStamp', { value: at });
        },
        { capture: true },
      );
    }
  });

/** Taps a control, and then whatever lies on that spot after `meanwhile`, which a `dblclick` would outrun. */
export async function doubleTap(control: Locator, meanwhile: () => Promise<unknown>) {
  const { mouse } = control.page();
  await control.click();
  await meanwhile();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
