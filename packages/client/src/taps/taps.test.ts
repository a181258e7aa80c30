import { expect, it } from 'vitest';
import { createTapFilter } from '.';

const tap = (at, more = {}) => ({ x: 100, y: 100, at, ...more });
const repeats = { repeats: true };

it.each([
  ['a double tap', [tap(0), tap(150)], [true, false]],
  ['a slow double tap that drifts', [tap(0), tap(399, { x: 112, y: 88 })], [true, false]],
  ['two deliberate taps', [tap(0), tap(400)], [true, true]],
  ['neighbouring rows, and back', [tap(0), tap(90, { y: 144 }), tap(180)], [true, true, true]],
  ['steady tapping, which is never locked out', [tap(0), tap(250), tap(500)], [true, false, true]],
  ['a stepper', [tap(0, repeats), tap(90, repeats), tap(180, repeats)], [true, true, true]],
  ['a stepper that arrives under the finger', [tap(0), tap(150, repeats)], [true, false]],
  ['a button that replaces a stepper', [tap(0, repeats), tap(150)], [true, false]],
])('counts %s', (_, taps, counted) => {
  const filter = createTapFilter();
  expect(taps.map((each) => filter.counts(each))).toEqual(counted);
});

it('guards the same spot again when a tap takes effect late', () => {
  const filter = createTapFilter();
  filter.counts(tap(0));
  filter.tookEffect(2000);
  expect(filter.counts(tap(2100))).toBe(false);
  expect(filter.counts(tap(2200, { y: 200 }))).toBe(true);
});
