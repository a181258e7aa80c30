import {
  appointInDraft,
  costOfTransfers,
  Draft,
  draftAfterChange,
  emptyHolding,
  NO_DRAFT,
  previewDraft,
  reopenDraft,
  selectionProblem,
  toggleInDraft,
  transferCount,
  waitingTransfers,
  type Captains,
  type FantasyTeam,
} from '@floodlit/league/fantasy';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useLeague } from '@/state';
import { diskCache } from '@/state/diskCache';
import { useRoster } from './roster';

// The draft lives in the account's cache, to outlast the screen and the app. This store only redraws its readers.
const useEdits = create(() => ({}));

function store(key: string, draft: Draft) {
  diskCache.save({ [key]: draft === NO_DRAFT ? undefined : draft });
  diskCache.flush();
  useEdits.setState({});
}

function useStored(teamOrSeason: string) {
  const key = `fantasyDraft:${teamOrSeason}`;
  return { key, stored: Draft.safeParse(useEdits(() => diskCache.get(key))).data ?? NO_DRAFT };
}

/** How many transfers wait to be confirmed. Unlike `useDraft`, it needs neither the squad nor the market. */
export function useWaitingTransfers(team: Pick<FantasyTeam, 'id' | 'week' | 'version'>) {
  return waitingTransfers(team, useStored(team.id).stored);
}

/** Staged changes to `team`, or a first pick, and the squad that they would make. */
export function useDraft(team: FantasyTeam | null) {
  const { season, fantasyBudget, squadSize } = useLeague();
  const { market } = useRoster();
  const { key, stored } = useStored(team?.id ?? season);

  const holding = team ?? emptyHolding(fantasyBudget);
  const { draft: reopened, hasLapsed } = reopenDraft(holding, stored);
  const preview = previewDraft(holding, reopened, market);
  const draft = { ...reopened, inIds: preview.inIds };

  const overtaken = draftAfterChange(holding, stored);
  useEffect(() => {
    if (overtaken) store(key, overtaken);
  }, [key, overtaken]);

  /** Stores `sentVersion` first, so that an app closed before the answer can tell later whether the draft was saved. */
  async function confirm(save: () => Promise<void>) {
    const sent = { ...reopened, sentVersion: holding.version };
    const settleAs = (left: Draft) => diskCache.get(key) === sent && store(key, left);
    store(key, sent);
    try {
      await save();
      settleAs(NO_DRAFT);
    } catch (error) {
      settleAs({ ...sent, sentVersion: null });
      throw error;
    }
  }

  return {
    ...preview,
    squadSize,
    isStarted: transferCount(preview) > 0,
    /** Transfers that went unconfirmed until their week had gone. It stays until the next edit or `discard`. */
    lapsed: hasLapsed ? { week: stored.week } : null,
    cost: team ? costOfTransfers(transferCount(preview), team) : 0,
    problem: selectionProblem(preview, squadSize),
    toggle: (id: string) => store(key, toggleInDraft(holding, draft, id)),
    appoint: (captains: Captains) => store(key, appointInDraft(holding, draft, captains)),
    fill(ids: string[], captains?: Captains) {
      const filled = ids.reduce((soFar, id) => toggleInDraft(holding, soFar, id), draft);
      store(key, captains ? appointInDraft(holding, filled, captains) : filled);
    },
    confirm,
    discard: () => store(key, NO_DRAFT),
  };
}

export type Drafting = ReturnType<typeof useDraft>;
