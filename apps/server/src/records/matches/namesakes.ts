import { isInPlay, playerClubOf, type Match, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { namesakeKey, withDistinctNames } from '@floodlit/league/timeline';
import { groupBy, omit, uniq } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { readRegistrations, registrationAt, type Registration } from '../members/players';
import { registrations } from '../members/tables';
import type { SeasonId } from '../seasons/reading';

/** Of a player's registrations at one club, the one whose shirt they wore. A number given during play counts. */
export function registrationIn(match: Match, atClub: Registration[]) {
  const endedAt = isInPlay(match) ? null : (match.fulltimeAt ?? match.actualKickoff);
  return (endedAt && registrationAt(atClub, endedAt)) || atClub.at(-1);
}

/** By `namesakeKey`, the registrations of each player who shares a surname with a clubmate this season. */
export async function readNamesakes(db: Database, seasonId: SeasonId, clubIds: string[]) {
  const registered = await readRegistrations(db, seasonId, isAmong(registrations.clubId, uniq(clubIds)));
  const namesakes = new Map<string, Registration[][]>();
  for (const [key, alike] of Object.entries(groupBy(registered, namesakeKey))) {
    const players = Object.values(groupBy(alike, ({ id }) => id));
    if (players.length > 1) namesakes.set(key, players);
  }
  return namesakes;
}

export const DISTINCT_NAMES = ['playerDistinctName', 'assistDistinctName'] as const;

/** A match's events and goals ruled out, with the distinct names of the namesakes in them. */
export function tellNamesakesApart(match: Snapshot, namesakes: Map<string, Registration[][]>) {
  function named(event: MatchEvent): MatchEvent {
    function distinctNameOf(id: string | null, name: string | null) {
      const alike = name && namesakes.get(namesakeKey({ name, clubId: playerClubOf(match, event) }));
      if (!alike) return undefined;
      const players = withDistinctNames(alike.flatMap((own) => registrationIn(match, own) ?? []));
      return players.find((player) => player.id === id)?.distinctName;
    }
    const playerDistinctName = distinctNameOf(event.playerId, event.playerName);
    const assistDistinctName = distinctNameOf(event.assistId, event.assistName);
    return {
      ...omit(event, DISTINCT_NAMES),
      ...(playerDistinctName && { playerDistinctName }),
      ...(assistDistinctName && { assistDistinctName }),
    };
  }
  return {
    events: match.events.map(named),
    ruledOut: match.ruledOut.map((goal) => ({ ...named(goal), ruledOutAt: goal.ruledOutAt })),
  };
}
