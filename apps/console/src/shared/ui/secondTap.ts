const DOUBLE_TAP_MS = 300;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Call when what lies under the finger changes, so that the rest of a double tap presses nothing new. */
export function ignoreSecondTap() {
  const { classList } = document.body;
  classList.add('pointer-events-none');
  clearTimeout(timer);
  timer = setTimeout(() => classList.remove('pointer-events-none'), DOUBLE_TAP_MS);
}
