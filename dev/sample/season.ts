import type { Club } from '@floodlit/league/clubs';
import type { adjustments } from '@floodlit/server/records/clubs/tables';
import { subWeeks } from 'date-fns/subWeeks';
import { sampleId } from './chance';
import type { SampleMatch } from './fixtures';
import type { SamplePlayer } from './members';
import type { recordsOf } from './results';

export const FULL_SEASON = {
  seating: 'GAS ORC COP DUN LAR ASH JUN BRK HIG IRO MAR SAL ELM FER NOR KIL'.split(' '),
  weeks: 30,
};

export interface SampleSeason extends ReturnType<typeof recordsOf> {
  seasonId: string;
  /** Its name. */
  season: string;
  closedAt: string | null;
  /** The week being played, or a closed season's last. */
  thisWeek: number;
  clubs: Club[];
  /** The squads as they stand, or as the season ended. */
  players: SamplePlayer[];
  registrations: ReturnType<typeof register>[];
  adjustments: (typeof adjustments.$inferInsert)[];
}

export function theOne<Row>(rows: Row[], isWanted: (row: Row) => boolean, what: string) {
  const row = rows.find(isWanted);
  if (!row) throw new Error(`The sample league has no ${what}.`);
  return row;
}

export const startOfWeek = (fixtures: SampleMatch[], week: number) =>
  theOne(fixtures, (fixture) => fixture.week === week, `week ${week}`).scheduledKickoff;

export const registrationDay = (fixtures: SampleMatch[]) =>
  subWeeks(startOfWeek(fixtures, 1), 2).toISOString();

export const register = (
  seasonId: string,
  { id: memberId, clubId, position, shirtNumber, gender, role }: SamplePlayer,
  startedAt: string | null,
  endedAt: string | null = null,
) => ({
  id: sampleId('registration', seasonId, memberId, clubId),
  ...{ seasonId, memberId, clubId, position, shirtNumber, gender, role, startedAt, endedAt },
});
