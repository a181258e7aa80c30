import { counted } from '@floodlit/client/wording';
import { autoPick, type FantasyPlayer } from '@floodlit/league/fantasy';
import { announce } from '@/shared/senses';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { useOutlook } from '../data/useOutlook';

/** Fills a draft's empty places, and names captains if it has none. It throws if the bank can't pay. */
export function useAutoPick(draft: Drafting, isFirstPick: boolean) {
  const { market } = useRoster();
  const outlookOf = useOutlook();
  const isAvoided = (listing: FantasyPlayer) =>
    draft.outIds.includes(listing.memberId) || outlookOf({ listing }).doubt !== undefined;

  function captainsAmong(ids: string[]) {
    const [captain, vice] = ids
      .flatMap((id) => market.get(id) ?? [])
      .sort((a, b) => Number(isAvoided(a)) - Number(isAvoided(b)) || b.form - a.form || b.price - a.price);
    return { captainId: captain?.memberId ?? null, viceCaptainId: vice?.memberId ?? null };
  }

  return () => {
    const picks = autoPick(draft, [...market.values()], { isAvoided, random: Math.random });
    if (!picks) {
      throw new Error(
        market.size < draft.squadSize
          ? 'The league has too few players for a squad yet.'
          : "The bank can't fill the empty places. Take out a dear player first.",
      );
    }
    draft.fill(
      picks,
      isFirstPick && !draft.captainId ? captainsAmong([...draft.players, ...picks]) : undefined,
    );
    announce(`Picked ${counted(picks.length, 'player')}`);
  };
}
