import { currentStoppage, type MatchEvent } from '@floodlit/league/matches';
import { omit, pick, uniq } from 'es-toolkit';
import type { AuditedChange } from '../history/audit';
import type { StoredMatch, StoredSnapshot } from './reading';

export const aboutMatch = ({ id, seasonId }: StoredMatch) =>
  ({ subject: 'match', subjectId: id, seasonId }) as const;

export function matchFields(match: StoredMatch & { events?: unknown; ruledOut?: unknown }) {
  // A score that follows the events is told by their entries.
  const score = match.awardReason || match.accepted ? [] : (['homeGoals', 'awayGoals'] as const);
  const unshown = ['id', 'rev', 'season', 'seasonId', 'events', 'ruledOut', 'stoppages'] as const;
  const implied = ['abandonedAt', 'replayId', 'replayOfId', 'awardedAt', 'goalsStand', 'accepted'] as const;
  return {
    stoppage: currentStoppage(match)?.reason ?? null,
    accepted: match.accepted || null,
    goalsStand: match.goalsStand && null,
    ...omit(match, [...unshown, ...implied, ...score]),
  };
}

const eventFields = (event?: MatchEvent) =>
  event && pick(event, ['type', 'clubId', 'playerId', 'assistId', 'minute', 'half']);

/** A change to a match as the audit trail holds it: its events, then its own fields. */
export const auditedChanges = (before: StoredSnapshot, after: StoredSnapshot): AuditedChange[] => [
  ...uniq([...before.events, ...after.events].map(({ id }) => id)).map((id) => ({
    ...aboutMatch(after),
    item: 'matchEvent' as const,
    identifiedBy: ['type', 'clubId', 'playerId', 'minute'],
    before: eventFields(before.events.find((event) => event.id === id)),
    after: eventFields(after.events.find((event) => event.id === id)),
  })),
  {
    ...aboutMatch(after),
    identifiedBy: ['homeGoals', 'awayGoals'],
    before: matchFields(before),
    after: matchFields(after),
  },
];
