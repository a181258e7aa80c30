import { z } from 'zod';
import { toTenths } from './money';
import type { FantasyPlayer, FantasyTeam } from './records';

/** Changes that a manager has staged. A first pick is a draft on a team with no players and the whole budget. */
export const Draft = z.object({
  outIds: z.array(z.string()),
  inIds: z.array(z.string()),
  captainId: z.string().nullable(),
});
export type Draft = z.infer<typeof Draft>;

export const NO_DRAFT: Draft = { outIds: [], inIds: [], captainId: null };

type Holding = Pick<FantasyTeam, 'players' | 'bank' | 'sellingPrices'> & { captainId: string | null };

type Listing = ReadonlyMap<string, Pick<FantasyPlayer, 'price' | 'position'>>;

export const emptyHolding = (bank: number): Holding => ({
  players: [],
  bank,
  sellingPrices: {},
  captainId: null,
});

/** Like for like where it can, which is how a manager thinks of them. */
function pairUp(outIds: string[], inIds: string[], market: Listing) {
  const unpaired = new Set(inIds);
  const pairs = new Map<string, string>();
  const isAlike = (a: string, b: string) => market.get(a)?.position === market.get(b)?.position;
  for (const suits of [isAlike, () => true]) {
    for (const outId of outIds.filter((id) => !pairs.has(id))) {
      const inId = [...unpaired].find((id) => suits(outId, id));
      if (inId && unpaired.delete(inId)) pairs.set(outId, inId);
    }
  }
  return [...pairs].map(([outId, inId]) => ({ outId, inId }));
}

/** The team that a draft would make. Whatever the team or the market has since overtaken drops out. */
export function previewDraft(team: Holding, draft: Draft, market: Listing) {
  const outIds = draft.outIds.filter((id) => team.players.includes(id));
  const inIds = draft.inIds.filter((id) => market.has(id) && !team.players.includes(id));
  const players = [...team.players.filter((id) => !outIds.includes(id)), ...inIds];
  const priceOf = (id: string) => team.sellingPrices[id] ?? market.get(id)?.price ?? 0;
  const worth = (ids: string[]) => ids.reduce((sum, id) => sum + toTenths(priceOf(id)), 0);
  return {
    outIds,
    inIds,
    players,
    priceOf,
    captainId: [draft.captainId, team.captainId].find((id) => id && players.includes(id)) ?? null,
    bankTenths: toTenths(team.bank) + worth(outIds) - worth(inIds),
    transfers: pairUp(outIds, inIds, market),
  };
}

/** Takes a player out of the drafted squad, or puts them in. Taking back a sale is no transfer. */
export function toggleInDraft(team: Holding, draft: Draft, id: string): Draft {
  const list = team.players.includes(id) ? 'outIds' : 'inIds';
  const others = draft[list].filter((other) => other !== id);
  return { ...draft, [list]: draft[list].includes(id) ? others : [...others, id] };
}
