import { createNanoEvents } from 'nanoevents';

/** Too little to see on a match clock, so not worth a redraw. */
const TOLERANCE_MS = 100;

/** The server's time, as the device's plus an offset. */
export function createServerClock(deviceNow: () => number) {
  const events = createNanoEvents<{ change(): void }>();
  let offset = 0;

  function setOffset(ms: number) {
    offset = ms;
    events.emit('change');
  }

  return {
    now: () => deviceNow() + offset,
    offset: () => offset,
    setOffset,
    subscribe: (listener: () => void) => events.on('change', listener),
    /**
     * The server read its clock between the ping and now, which bounds the offset. One within those
     * bounds is kept, so a slow pong never spoils what a quick one measured.
     */
    measure(serverTime: number, pingedAt: number) {
      const least = serverTime - deviceNow();
      const most = serverTime - pingedAt;
      const isPlausible = offset >= least - TOLERANCE_MS && offset <= most + TOLERANCE_MS;
      if (!isPlausible) setOffset(Math.round((least + most) / 2));
    },
  };
}
