import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Pop, Pulse, Rise } from '.';
import { POP, PULSE, RISE } from './moves';

jest.unmock('react-native-reanimated');
jest.useFakeTimers();

function styleAfter(ms) {
  act(() => jest.advanceTimersByTime(ms));
  return getAnimatedStyle(screen.root);
}

it('rises into place', () => {
  render(<Rise />);
  expect(styleAfter(0).opacity).toBe(0);
  expect(styleAfter(RISE.ms * 2)).toMatchObject({ opacity: 1, transform: [{ translateY: 0 }] });
});

it('keeps pulsing', () => {
  render(<Pulse />);
  const dimmed = [1, 2, 3].map(() => styleAfter(PULSE.ms).opacity < 0.7);
  expect(dimmed).toEqual([true, false, true]);
});

it('pops once for each new trigger, and not on mounting', () => {
  render(<Pop trigger="first" />);
  const popped = ['first', 'second', 'second', null, 'second', 'third'].map((trigger) => {
    screen.rerender(<Pop trigger={trigger} />);
    const [{ scale }] = styleAfter(POP.ms / 2).transform;
    styleAfter(POP.ms);
    return scale > 1;
  });
  expect(popped).toEqual([false, true, false, false, false, true]);
});
