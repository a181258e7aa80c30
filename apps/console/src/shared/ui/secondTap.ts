import { createTapFilter } from '@floodlit/client/taps';

const CONTROLS = 'a, button:not([data-repeats]), [type=checkbox], [type=radio], [type=file]';

const taps = createTapFilter();

function swallow(event: Event) {
  event.preventDefault();
  event.stopPropagation();
}

/** Keeps the second tap of a double tap from the whole page. A button opts out with `data-repeats`. */
export function filterTaps() {
  let isSecond = false;

  // Decided on the way down, which is when a picker opens, a field takes focus and a scrim closes its sheet.
  function onDown(down: MouseEvent) {
    if (down.button !== 0) return;
    // Away from controls, a double click selects a word.
    const repeats = !(down.target instanceof Element && down.target.closest(CONTROLS));
    const tap = { x: down.clientX, y: down.clientY, at: down.timeStamp, repeats };
    // Keyboards and screen readers press with a click count of 0.
    isSecond = down.detail > 0 && !taps.counts(tap);
    if (isSecond) swallow(down);
  }

  function onClick(click: MouseEvent) {
    if (isSecond && click.detail > 0) swallow(click);
    isSecond = false;
  }

  addEventListener('mousedown', onDown, { capture: true });
  addEventListener('click', onClick, { capture: true });
}

/** Call when a slow save changes what lies under the finger, so that an impatient tap presses nothing new. */
export const ignoreSecondTap = () => taps.tookEffect(performance.now());
