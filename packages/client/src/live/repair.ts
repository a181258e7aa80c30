import { matchRoutes } from '@floodlit/league/matches';
import { isRefusedWith, type Api } from '../http';
import type { MatchBook } from './matchBook';

/** Fetches each match on which a pong disagrees with the book. A fetch that fails is left to the next pong. */
export function createRepair(api: Api, book: MatchBook) {
  const fetching = new Set<string>();

  async function refetch(id: string) {
    if (fetching.has(id)) return;
    fetching.add(id);
    try {
      await api.call(matchRoutes.one, { params: { id } });
    } catch (error) {
      // A restored backup may never have had this match.
      if (isRefusedWith(error, 404)) book.forget([id]);
    } finally {
      fetching.delete(id);
    }
  }

  return (ids: string[]) => {
    for (const id of ids) void refetch(id);
  };
}
