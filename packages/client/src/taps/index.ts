const DOUBLE_TAP_MS = 400;
/** Half the smallest control, so that taps on neighbouring rows are further apart than this. */
const SAME_SPOT_POINTS = 22;

export interface Tap {
  x: number;
  y: number;
  /** The event's own time in ms. A busy phone handles a tap long after it was made. */
  at: number;
  /** It is on something made for quick repeats, such as a stepper. */
  repeats?: boolean;
}

const isDoubleTap = (first: Tap, second: Tap) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT_POINTS &&
  !(first.repeats && second.repeats);

/**
 * Makes a double tap do one thing. It goes by place and time, not by control, because the first tap
 * may put another control under the finger.
 */
export function createTapFilter() {
  let last: Tap | undefined;
  return {
    counts(tap: Tap) {
      if (last && isDoubleTap(last, tap)) return false;
      last = tap;
      return true;
    },

    /** Times the last tap from when it took effect, if that was later. */
    tookEffect(at: number) {
      if (last && at > last.at) last = { ...last, at };
    },
  };
}
