/** A timer with at most one pending call. */
export function createAlarm(ring: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    cancel,
    /** Does nothing if the alarm is already set. */
    set(ms: number) {
      timer ??= setTimeout(() => {
        cancel();
        ring();
      }, ms);
    },
  };
}
