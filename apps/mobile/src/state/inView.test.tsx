import { InView } from '@floodlit/hooks/reads';
import { eventRoutes } from '@floodlit/league/events';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pass } from './__mocks__/launch';
import { reads } from './client';
import { useReadWith } from './reads';

/** A screen that shows how many times its read has been fetched. */
async function mount(isInView) {
  const queryFn = jest.fn(async () => queryFn.mock.calls.length);
  const Counter = jest.fn(function Counter() {
    return <Text testID="count">{useReadWith({ ...reads.options(eventRoutes.list), queryFn }).data}</Text>;
  });
  const counter = <Counter />;
  const app = (isShown) => (
    <QueryClientProvider client={reads.queryClient}>
      <InView isInView={isShown}>{counter}</InView>
    </QueryClientProvider>
  );
  render(app(isInView));
  await pass(20);
  async function setInView(isShown) {
    screen.rerender(app(isShown));
    await pass(20);
  }
  return { queryFn, Counter, setInView };
}

afterEach(() => reads.forgetSignedIn());

it('fetches nothing for a screen until it is shown', async () => {
  const { queryFn, setInView } = await mount(false);
  expect(queryFn).not.toHaveBeenCalled();
  await setInView(true);
  expect(screen.getByTestId('count')).toHaveTextContent('1');

  await setInView(false);
  await act(() => reads.refetch());
  expect(queryFn).toHaveBeenCalledTimes(1);
  await setInView(true);
  expect(screen.getByTestId('count')).toHaveTextContent('2');
});

it('neither fetches nor redraws a screen that comes back unchanged', async () => {
  const { queryFn, Counter, setInView } = await mount(true);
  Counter.mockClear();
  await setInView(false);
  await setInView(true);
  expect(queryFn).toHaveBeenCalledTimes(1);
  expect(Counter).not.toHaveBeenCalled();
});

it("fetches a hidden screen's read after the member's own write, and draws it when shown", async () => {
  const { queryFn, setInView } = await mount(true);
  await setInView(false);
  await act(() => reads.renew(eventRoutes.list.follows));
  await pass(20);
  expect(screen.getByTestId('count')).toHaveTextContent('1');
  await setInView(true);
  expect(screen.getByTestId('count')).toHaveTextContent('2');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
