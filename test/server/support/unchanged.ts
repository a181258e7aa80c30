import { matchRoutes } from '@floodlit/league/matches';
import { expect } from 'vitest';
import type { callerAt } from './caller';

/** Gives what `action` gives, having checked that it left the match as it was and told no socket anything. */
export async function leavingUnchanged<Result>(
  caller: ReturnType<typeof callerAt>,
  { id }: { id: string },
  action: () => Promise<Result>,
) {
  const read = () => caller.call(matchRoutes.one, { params: { id } });
  const [before, socket] = await Promise.all([read(), caller.watch()]);
  // A match that a test inserted itself is read on demand, and so arrives after any pong.
  socket.send({ type: 'subscribe', matchIds: [id] });
  await socket.next('match.update');
  const result = await action();
  expect(await read()).toEqual(before);
  expect(await socket.drain()).toEqual([]);
  return result;
}
