import { isInPlay, playerClubOf, type Match, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { namesakeKey, withDistinctNames } from '@floodlit/league/timeline';
import { groupBy, memoize, uniq } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { readShirtsAt, registrationAt } from '../members/players';

type Shirt = Awaited<ReturnType<typeof readShirtsAt>>[number]['row'];

/** Of a player's registrations at one club, the one whose shirt they wore. A number given during play counts. */
export function registrationIn(match: Match, atClub: Shirt[]) {
  const endedAt = isInPlay(match) ? null : (match.fulltimeAt ?? match.actualKickoff);
  return (endedAt && registrationAt(atClub, endedAt)) || atClub.at(-1);
}

/** Takes each namesake's registrations. Most matches find the same ones standing, and so share their names. */
function distinctNamesAmong(players: Shirt[][]) {
  const named = memoize(withDistinctNames<Shirt>, {
    getCacheKey: (held) => held.map(({ position, shirtNumber }) => `${position} ${shirtNumber}`).join(),
  });
  return (match: Match) => named(players.flatMap((own) => registrationIn(match, own) ?? []));
}

/** By `namesakeKey`, the clubmates who share a surname this season, as they were in a match. */
type Namesakes = Map<string, ReturnType<typeof distinctNamesAmong>>;

export async function readNamesakes(db: Database, seasonId: string, clubIds: string[]) {
  const registered = (await readShirtsAt(db, seasonId, uniq(clubIds))).map(({ row }) => row);
  const namesakes: Namesakes = new Map();
  for (const [key, alike] of Object.entries(groupBy(registered, namesakeKey))) {
    if (alike.some(({ id }) => id !== alike[0]?.id))
      namesakes.set(key, distinctNamesAmong(Object.values(groupBy(alike, ({ id }) => id))));
  }
  return namesakes;
}

/** A match's events and goals ruled out, with the distinct names of the namesakes in them. */
function tellNamesakesApart(match: Snapshot, namesakes: Namesakes) {
  function named<Event extends MatchEvent>(event: Event): Event {
    function distinctNameOf(id: string | null, name: string | null) {
      const alike = name && namesakes.get(namesakeKey({ name, clubId: playerClubOf(match, event) }));
      return alike ? alike(match).find((player) => player.id === id)?.distinctName : undefined;
    }
    const playerDistinctName = distinctNameOf(event.playerId, event.playerName);
    const assistDistinctName = distinctNameOf(event.assistId, event.assistName);
    return {
      ...event,
      ...(playerDistinctName && { playerDistinctName }),
      ...(assistDistinctName && { assistDistinctName }),
    };
  }
  return {
    events: match.events.map(named),
    ruledOut: match.ruledOut.map(named),
  };
}

/** Replaces each match's plain events with ones that tell namesakes apart. */
export async function addDistinctNames(db: Database, snapshots: (Snapshot & { seasonId: string })[]) {
  const eventful = snapshots.filter(({ events, ruledOut }) => events.length + ruledOut.length > 0);
  for (const [seasonId, played] of Object.entries(groupBy(eventful, (match) => match.seasonId))) {
    const clubIds = played.flatMap(({ homeId, awayId }) => [homeId, awayId]);
    const namesakes = await readNamesakes(db, seasonId, clubIds);
    for (const match of played) Object.assign(match, tellNamesakesApart(match, namesakes));
  }
}
