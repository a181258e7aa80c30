import type { Member } from '@floodlit/league/accounts';
import { isInPlay, type Arena } from '@floodlit/league/matches';
import { seasonNameAt } from '@floodlit/league/seasons';
import { subMinutes } from 'date-fns/subMinutes';
import { mapValues } from 'es-toolkit';
import logins from '../logins.json' with { type: 'json' };
import { sampleId } from './chance';
import { SAMPLE_CLUBS } from './clubs';
import { drawFixtures, type SampleMatch } from './fixtures';
import { inventMembers } from './members';
import { inventMoves } from './moves';
import { inventPastSeasons } from './past';
import { leaveUnplayed, playFixture, recordsOf } from './results';
import { FULL_SEASON, theOne, type SampleSeason } from './season';

export const SAMPLE_TIME_ZONE = 'Europe/London';

/** How far today's programme has come. */
const TODAY = {
  still: { finishedToday: 0, minutesPlayed: { A: 0, B: 0 }, streams: { A: null, B: null } },
  playing: {
    finishedToday: 1,
    minutesPlayed: { A: 16, B: 6 },
    streams: { A: 'https://example.com/floodlit/arena-a', B: null },
  },
};

export interface LeagueOptions {
  mode?: keyof typeof TODAY;
  /** Multiplies the weeks and each club's players. */
  scale?: number;
  /** The weeks already played and signed. The next one is today's. */
  playedWeeks?: number;
  /** This many closed seasons of full size, in place of the one short one. */
  fullSeasons?: number;
  timeZone?: string;
  now?: Date;
}

const asFormer = (member: Member, season: string): Member => ({
  ...member,
  season,
  clubId: null,
  formerClubId: member.clubId,
  role: 'member',
});

/** The sample league as rows: the current season's at the top, and the others in `past`. Only its dates differ from one run to the next. */
export function inventLeague(options: LeagueOptions = {}) {
  const {
    mode = 'still',
    scale = 1,
    playedWeeks = 7,
    fullSeasons,
    timeZone = SAMPLE_TIME_ZONE,
    now = new Date(),
  } = options;
  const { finishedToday, minutesPlayed, streams } = TODAY[mode];
  const season = seasonNameAt(now);
  const thisWeek = playedWeeks + 1;
  const kickedOffAt = mapValues(minutesPlayed, (minutes) => subMinutes(now, minutes));
  const people = inventMembers(season, scale);
  const { players } = people;

  function playUntilNow(fixture: SampleMatch) {
    const { week, arena, scheduledKickoff } = fixture;
    const due = new Date(scheduledKickoff);
    if (due > now) return leaveUnplayed(fixture);
    if (due < subMinutes(now, 60)) {
      const status = week === thisWeek && arena === 'B' ? 'fulltime' : 'signed';
      return playFixture(fixture, moves.squadsIn(week), { status, kickedOffAt: due });
    }
    return playFixture({ ...fixture, streamUrl: streams[arena] }, players, {
      status: 'live',
      kickedOffAt: kickedOffAt[arena],
      minutesPlayed: minutesPlayed[arena],
    });
  }

  const seasonId = sampleId('season', 0);
  const fixtures = drawFixtures({
    ...{ season, seasonId, thisWeek, timeZone, kickedOffAt, finishedToday },
    seating: FULL_SEASON.seating,
    weeks: FULL_SEASON.weeks * scale,
    matchIdOf: (week, pair) => sampleId('match', week, pair),
  });
  const moves = inventMoves(people, seasonId, fixtures, playedWeeks);
  const current: SampleSeason = {
    ...{ seasonId, season, thisWeek, players },
    ...recordsOf(fixtures.map(playUntilNow)),
    closedAt: null,
    clubs: SAMPLE_CLUBS,
    registrations: moves.registrations,
    adjustments: [],
  };
  const past = inventPastSeasons(people, moves.squadsIn(0), { now, timeZone, fullSeasons });

  const members = [
    ...players,
    people.admin,
    people.scorer,
    ...people.applicants,
    asFormer(people.leaver, season),
    ...past.slice(-1).flatMap((last) => people.formerSquad.map((player) => asFormer(player, last.season))),
  ];
  const liveIn = (arena: Arena) =>
    theOne(current.matches, (match) => match.arena === arena && isInPlay(match), `week ${thisWeek}`);

  return {
    ...current,
    mode,
    now,
    timeZone,
    scale,
    /** The closed seasons, oldest first. */
    past,
    members,
    leaver: people.leaver,
    transfer: moves.transfer,
    live: { A: liveIn('A'), B: liveIn('B') },
    accounts: mapValues(logins, ({ email }) => theOne(members, (member) => member.email === email, email)),
  };
}

export type SampleLeague = ReturnType<typeof inventLeague>;

/** Oldest first. */
export const seasonsOf = (league: SampleLeague): SampleSeason[] => [...league.past, league];
