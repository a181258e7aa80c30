import type { Topic } from '@floodlit/league/api';
import {
  isInPlay,
  isOver,
  isSameScore,
  scoreOf,
  type MatchEvent,
  type Snapshot,
} from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { brokenConstraint } from '../../platform/database/errors';
import type { Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { lockMatch } from './reading';
import { NEXT_REV } from './revs';
import { matches, ONE_MATCH_IN_PLAY } from './tables';

/** The fields to change. `events` is the whole new list, whose rows the edit has itself written. */
export type MatchPatch = Partial<Omit<Snapshot, 'id' | 'rev'>> & { movedByAdmin?: true };

/** Gives null when there is nothing to change. */
type MatchEdit = (match: Snapshot, writing: Writing) => Promise<MatchPatch | null> | MatchPatch | null;

export interface MatchChange {
  before: Snapshot;
  after: Snapshot;
  newEvent: MatchEvent | undefined;
}

type Reaction = (change: MatchChange, writing: Writing) => Promise<void> | void;

function withDerivedScore(before: Snapshot, patch: MatchPatch): MatchPatch {
  if (!patch.events || before.awardReason) return patch;
  const score = scoreOf(before, patch.events);
  // The clubs signed, or disputed, another score than this one.
  const reopens = isOver(before) && !isSameScore(before, score);
  return { ...patch, ...score, ...(reopens && { status: 'fulltime' }) };
}

async function save(db: Database, before: Snapshot, patch: MatchPatch): Promise<Snapshot> {
  const { events = before.events, movedByAdmin, ...fields } = withDerivedScore(before, patch);
  try {
    const saved = await db
      .update(matches)
      .set({ ...fields, movedByAdmin, rev: NEXT_REV })
      .where(eq(matches.id, before.id))
      .returning({ rev: matches.rev });
    return { ...before, ...fields, ...found(saved, 'match'), events };
  } catch (error) {
    if (brokenConstraint(error) !== ONE_MATCH_IN_PLAY) throw error;
    throw conflict('arena_busy', `Arena ${before.arena} already has a match in play. End that one first.`);
  }
}

function staleTopics({ before, after }: MatchChange) {
  const topics: Topic[] = [];
  // Every app subscribes to the matches in play, so a goal need not make them all refetch their lists.
  if (!isInPlay(before) || !isInPlay(after)) topics.push('fixtures');
  if (before.status === 'signed' || after.status === 'signed') topics.push('table');
  if (!before.actualKickoff !== !after.actualKickoff) topics.push('lineups');
  return topics;
}

export function createMatchEditor(changes: Changes) {
  const reactions: Reaction[] = [];
  return {
    /** Adds work to the transaction of every change to a match. */
    onMatchChange(reaction: Reaction) {
      reactions.push(reaction);
    },

    /** The one way to change a match: locked, scored from its events, given a new `rev`, and broadcast. */
    editMatch: (id: string, edit: MatchEdit) =>
      changes.write(async (writing) => {
        const before = await lockMatch(writing.db, id);
        const patch = await edit(before, writing);
        if (!patch) return before;
        const after = await save(writing.db, before, patch);
        const known = new Set(before.events.map((event) => event.id));
        const change = { before, after, newEvent: after.events.find((event) => !known.has(event.id)) };
        writing.announce('match', { id, newEventId: change.newEvent?.id, local: after });
        const topics = staleTopics(change);
        if (topics.length > 0) writing.announce('stale', { topics });
        for (const react of reactions) await react(change, writing);
        return after;
      }),
  };
}
