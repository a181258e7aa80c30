import { isInPlay, type Arena } from '@floodlit/league/matches';
import { subMinutes } from 'date-fns/subMinutes';
import { subMonths } from 'date-fns/subMonths';
import { mapValues } from 'es-toolkit';
import logins from '../logins.json' with { type: 'json' };
import { SAMPLE_CLUBS } from './clubs';
import { drawFixtures, type SampleMatch } from './fixtures';
import { inventMembers } from './members';
import { playFixture } from './results';

export const SAMPLE_TIME_ZONE = 'Europe/London';
const SEASON_WEEKS = 30;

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
  timeZone?: string;
  now?: Date;
}

function seasonAt(now: Date) {
  const year = subMonths(now, 6).getUTCFullYear();
  return `${year}/${String(year + 1).slice(2)}`;
}

function theOne<Row>(rows: Row[], isWanted: (row: Row) => boolean, what: string) {
  const row = rows.find(isWanted);
  if (!row) throw new Error(`The sample league has no ${what}.`);
  return row;
}

/** The sample league as rows. Only its dates differ from one run to the next. */
export function inventLeague(options: LeagueOptions = {}) {
  const {
    mode = 'still',
    scale = 1,
    playedWeeks = 7,
    timeZone = SAMPLE_TIME_ZONE,
    now = new Date(),
  } = options;
  const { finishedToday, minutesPlayed, streams } = TODAY[mode];
  const season = seasonAt(now);
  const thisWeek = playedWeeks + 1;
  const kickedOffAt = mapValues(minutesPlayed, (minutes) => subMinutes(now, minutes));
  const { players, others } = inventMembers(season, scale);

  function playUntilNow(fixture: SampleMatch) {
    const { week, arena, scheduledKickoff } = fixture;
    const due = new Date(scheduledKickoff);
    if (due > now) return { match: fixture, lineups: [], events: [] };
    if (due < subMinutes(now, 60)) {
      const status = week === thisWeek && arena === 'B' ? 'fulltime' : 'signed';
      return playFixture(fixture, players, { status, kickedOffAt: due });
    }
    return playFixture({ ...fixture, streamUrl: streams[arena] }, players, {
      status: 'live',
      kickedOffAt: kickedOffAt[arena],
      minutesPlayed: minutesPlayed[arena],
    });
  }

  const weeks = SEASON_WEEKS * scale;
  const played = drawFixtures({ season, weeks, thisWeek, timeZone, kickedOffAt, finishedToday }).map(
    playUntilNow,
  );
  const matches = played.map(({ match }) => match);
  const members = [...players, ...others];
  const liveIn = (arena: Arena) =>
    theOne(matches, (match) => match.arena === arena && isInPlay(match), `week ${thisWeek}`);

  return {
    now,
    timeZone,
    scale,
    season,
    thisWeek,
    clubs: SAMPLE_CLUBS,
    members,
    /** The approved members of clubs. */
    players,
    matches,
    lineups: played.flatMap(({ lineups }) => lineups),
    events: played.flatMap(({ events }) => events),
    live: { A: liveIn('A'), B: liveIn('B') },
    accounts: mapValues(logins, ({ email }) => theOne(members, (member) => member.email === email, email)),
  };
}

export type SampleLeague = ReturnType<typeof inventLeague>;
