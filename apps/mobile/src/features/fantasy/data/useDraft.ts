import {
  costOfTransfers,
  Draft,
  emptyHolding,
  NO_DRAFT,
  previewDraft,
  selectionProblem,
  toggleInDraft,
  type FantasyTeam,
} from '@floodlit/league/fantasy';
import { create } from 'zustand';
import { useLeague } from '@/state';
import { diskCache } from '@/state/diskCache';
import { useRoster } from './roster';

// The draft lives in the account's cache, to outlast the screen and the app. This only tells of edits.
const useEdits = create(() => ({}));

/** Staged changes to `team`, or a first pick, and the squad that they would make. */
export function useDraft(team: FantasyTeam | null) {
  const { season, fantasyBudget, squadSize } = useLeague();
  const { market } = useRoster();
  const key = `fantasyDraft:${team?.id ?? season}`;
  const stored = Draft.safeParse(useEdits(() => diskCache.get(key))).data ?? NO_DRAFT;

  const holding = team ?? emptyHolding(fantasyBudget);
  const preview = previewDraft(holding, stored, market);
  const { outIds, inIds } = preview;
  const draft = { ...stored, outIds, inIds };

  function keep(edited: Draft | undefined) {
    diskCache.save({ [key]: edited });
    useEdits.setState({});
  }

  return {
    ...preview,
    squadSize,
    isStarted: outIds.length + inIds.length > 0,
    cost: team ? costOfTransfers(Math.max(outIds.length, inIds.length), team) : 0,
    problem: selectionProblem(preview, squadSize),
    toggle: (id: string) => keep(toggleInDraft(holding, draft, id)),
    appoint: (captainId: string) => keep({ ...draft, captainId }),
    discard: () => keep(undefined),
  };
}

export type Drafting = ReturnType<typeof useDraft>;
