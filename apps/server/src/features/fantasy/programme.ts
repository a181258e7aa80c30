import { scoreMatch, scoringWeekAmong, type FantasyWeek, type ScoredMatch } from '@floodlit/league/fantasy';
import type { Scoring } from '@floodlit/league/seasons';
import { and, eq, isNull } from 'drizzle-orm';
import { groupBy, isEqual } from 'es-toolkit';
import type { SeasonMatch } from '../../records/matches/seasonMatches';
import { matches } from '../../records/matches/tables';

/** A called-off match counts for nothing. */
export const countsIn = (seasonId: string) => and(eq(matches.seasonId, seasonId), isNull(matches.calledOff));

export type ProgrammeMatch = ScoredMatch & Pick<SeasonMatch, 'match'>;

export interface Programme {
  scoring: Scoring;
  weeks: FantasyWeek[];
  /** In the order of play. */
  matches: ProgrammeMatch[];
  scoringWeekOf: ReturnType<typeof scoringWeekAmong>;
  matchesIn: (week: number) => ProgrammeMatch[];
}

/** A season's weeks and scored matches. A match that hasn't changed since `outdated` stays the same object. */
export function programmeOf(
  weeks: FantasyWeek[],
  all: SeasonMatch[],
  scoring: Scoring,
  outdated?: Programme,
): Programme {
  const reusable = outdated && isEqual(outdated.scoring, scoring) ? outdated.matches : [];
  const known = new Map(reusable.map((scored) => [scored.match, scored]));
  const inOrder = all
    .filter(({ match }) => !match.calledOff)
    .map(
      ({ match, statsByPlayer }) =>
        known.get(match) ?? { ...scoreMatch(match, statsByPlayer, scoring), match },
    )
    .sort((a, b) => a.kickoff - b.kickoff);
  const scoringWeekOf = scoringWeekAmong(weeks);
  const byWeek = groupBy(inOrder, ({ match }) => scoringWeekOf(match) ?? 0);
  return { scoring, weeks, matches: inOrder, scoringWeekOf, matchesIn: (week) => byWeek[week] ?? [] };
}
