import { seasonNameAt } from '@floodlit/league/seasons';
import { addDays } from 'date-fns/addDays';
import { subWeeks } from 'date-fns/subWeeks';
import { subYears } from 'date-fns/subYears';
import { rangeRight } from 'es-toolkit';
import { sampleId } from './chance';
import { FORMER_CLUB, SAMPLE_CLUBS, sampleClubId } from './clubs';
import { drawFixtures, eveningOf } from './fixtures';
import type { People, SamplePlayer } from './members';
import { playFixture, recordsOf } from './results';
import { FULL_SEASON, register, registrationDay, startOfWeek, type SampleSeason } from './season';

/** Small, because every stand-in stores it. */
const SHORT_SEASON = { seating: 'GAS ORC COP DUN LAR ASH FER KIL'.split(' '), weeks: 7 };
/** Less than a year, so that thirty seasons fit after 2000, the contract's earliest year. */
const WEEKS_APART = 40;
/** The club that took the former club's seat. */
const SUCCESSOR = 'ORC';
const DEDUCTION = {
  clubId: sampleClubId('KIL'),
  points: -3,
  reason: 'Fielded an unregistered player in week 3.',
};

interface History {
  now: Date;
  timeZone: string;
  fullSeasons: number | undefined;
}

/** The closed seasons, oldest first. `returned` are the players who began the current one. */
export function inventPastSeasons({ formerSquad }: People, returned: SamplePlayer[], history: History) {
  const { now, timeZone, fullSeasons } = history;
  const { weeks, seating: seats } = fullSeasons === undefined ? SHORT_SEASON : FULL_SEASON;
  const seating = seats.map((seat) => (seat === SUCCESSOR ? FORMER_CLUB.shortName : seat));
  const clubs = [...SAMPLE_CLUBS, FORMER_CLUB].filter(({ shortName }) => seating.includes(shortName));
  const players = [...returned, ...formerSquad].filter(({ clubId }) => clubs.some(({ id }) => id === clubId));

  return rangeRight(1, (fullSeasons ?? 1) + 1).map((yearsAgo): SampleSeason => {
    const lastDay = subWeeks(subYears(now, 1), WEEKS_APART * (yearsAgo - 1));
    const season = seasonNameAt(subYears(now, yearsAgo));
    const seasonId = sampleId('season', yearsAgo);
    const fixtures = drawFixtures({
      ...{ season, seasonId, seating, weeks, timeZone },
      thisWeek: weeks,
      kickedOffAt: eveningOf(lastDay, timeZone),
      finishedToday: 0,
      matchIdOf: (week, pair) => sampleId('match', seasonId, week, pair),
    });
    const played = fixtures.map((fixture) =>
      playFixture(fixture, players, { status: 'signed', kickedOffAt: new Date(fixture.scheduledKickoff) }),
    );
    const openedAt = registrationDay(fixtures);
    return {
      ...{ seasonId, season, clubs, players },
      ...recordsOf(played),
      thisWeek: weeks,
      closedAt: addDays(lastDay, 7).toISOString(),
      registrations: players.map((player) => register(seasonId, player, openedAt)),
      adjustments: [
        { ...DEDUCTION, id: sampleId('deduction', seasonId), seasonId, createdAt: startOfWeek(fixtures, 4) },
      ],
    };
  });
}
