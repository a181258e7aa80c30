import type { Player } from '@floodlit/league/accounts';
import { opponentOf, sendingsOff, type MatchEvent, type Sides } from '@floodlit/league/matches';
import type { Chance } from './chance';
import { FORMER_CLUB, SAMPLE_CLUBS } from './clubs';

type Incident = Pick<MatchEvent, 'type' | 'clubId' | 'playerId' | 'assistId'>;

/** A match so far: its sides, the players of both, and its events in order. */
interface Play extends Sides {
  players: readonly Player[];
  events: readonly Incident[];
}

const SCORING = { GK: 0, DEF: 1, MID: 3, FWD: 8 };
const ASSISTING = { GK: 1, DEF: 3, MID: 8, FWD: 5 };
const FOULING = { GK: 1, DEF: 6, MID: 4, FWD: 2 };

const STRONGEST_FIRST = [...SAMPLE_CLUBS, FORMER_CLUB].map(({ id }) => id);
const strengthOf = (clubId: string) => 24 - STRONGEST_FIRST.indexOf(clubId);

function stillPlaying({ players, events }: Play) {
  const sentOff = sendingsOff(events);
  return players.filter(({ id }) => !sentOff.has(id));
}

export function inventGoal(play: Play, chance: Chance): Incident {
  const players = stillPlaying(play);
  if (chance.percent(4)) {
    const unlucky = chance.pick(players, ({ position }) => FOULING[position]);
    return {
      type: 'own_goal',
      clubId: opponentOf(play, unlucky.clubId),
      playerId: unlucky.id,
      assistId: null,
    };
  }
  const scorer = chance.pick(players, ({ position, clubId }) => SCORING[position] * strengthOf(clubId));
  const teammates = players.filter(({ id, clubId }) => clubId === scorer.clubId && id !== scorer.id);
  const assistId = chance.percent(70)
    ? chance.pick(teammates, ({ position }) => ASSISTING[position]).id
    : null;
  return { type: 'goal', clubId: scorer.clubId, playerId: scorer.id, assistId };
}

export function inventCard(play: Play, chance: Chance): Incident {
  const { id, clubId } = chance.pick(stillPlaying(play), ({ position }) => FOULING[position]);
  return { type: chance.percent(9) ? 'red' : 'yellow', clubId, playerId: id, assistId: null };
}
