import type { Player } from '@floodlit/league/accounts';
import { scoreOf, type MatchEvent } from '@floodlit/league/matches';
import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import { createChance, sampleId } from './chance';
import type { SampleMatch } from './fixtures';
import { inventCard, inventGoal } from './incidents';
import { selectSide } from './selection';

export const BREAK_MINUTES = 5;
const PERCENT_A_MINUTE = { goal: 9, card: 3 };

interface Progress {
  status: 'live' | 'fulltime' | 'signed';
  kickedOffAt: Date;
  /** The whole match, unless given. */
  minutesPlayed?: number;
}

/** Plays a fixture as far as `progress` says, and gives the match, both lineups, their players and the events. */
export function playFixture(fixture: SampleMatch, everyone: Player[], progress: Progress) {
  const { id: matchId, homeId, awayId, periodMinutes } = fixture;
  const { status, kickedOffAt, minutesPlayed = 2 * periodMinutes } = progress;
  const chance = createChance(matchId);
  const after = (minutes: number) => addMinutes(kickedOffAt, minutes).toISOString();
  const timeOf = (minute: number) => after(minute > periodMinutes ? minute + BREAK_MINUTES : minute);

  const sides = [homeId, awayId].map((clubId) => {
    const squad = everyone.filter((player) => player.clubId === clubId);
    return { clubId, ...selectSide(squad, chance) };
  });
  const lineups = sides.map(({ clubId, starters, bench }) => ({
    id: sampleId('lineup', matchId, clubId),
    matchId,
    clubId,
    starters: starters.map(({ id }) => id),
    bench: bench.map(({ id }) => id),
    submittedAt: after(-chance.between(20, 240)),
  }));
  const matchPlayers = sides.flatMap(({ clubId, starters, bench }) => {
    const named = (place: 'starter' | 'bench', players: Player[]) =>
      players.map(({ id, position }, slot) => ({ matchId, memberId: id, clubId, position, place, slot }));
    return [...named('starter', starters), ...named('bench', bench)];
  });

  const events: Omit<MatchEvent, 'playerName' | 'assistName'>[] = [];
  const play = { homeId, awayId, events, players: sides.flatMap(({ starters }) => starters) };
  for (const minute of range(1, minutesPlayed + 1)) {
    const isGoal = chance.percent(PERCENT_A_MINUTE.goal);
    if (!isGoal && !chance.percent(PERCENT_A_MINUTE.card)) continue;
    const incident = (isGoal ? inventGoal : inventCard)(play, chance);
    events.push({
      ...incident,
      id: sampleId('event', matchId, minute),
      matchId,
      minute,
      half: null,
      recordedAt: timeOf(minute - 0.5),
    });
  }

  const isPastBreak = minutesPlayed > periodMinutes;
  const match: SampleMatch = {
    ...fixture,
    ...scoreOf(fixture, events),
    status,
    actualKickoff: after(0),
    halftimeAt: isPastBreak ? after(periodMinutes) : null,
    resumedAt: isPastBreak ? after(periodMinutes + BREAK_MINUTES) : null,
    fulltimeAt: status === 'live' ? null : timeOf(minutesPlayed),
  };
  return { match, lineups, matchPlayers, events };
}

type Played = ReturnType<typeof playFixture>;

export const leaveUnplayed = (match: SampleMatch): Played => ({
  match,
  lineups: [],
  matchPlayers: [],
  events: [],
});

export const recordsOf = (played: Played[]) => ({
  matches: played.map(({ match }) => match),
  lineups: played.flatMap(({ lineups }) => lineups),
  matchPlayers: played.flatMap(({ matchPlayers }) => matchPlayers),
  events: played.flatMap(({ events }) => events),
});
