import { sendingsOff, type MatchEvent } from '../matches';
import { nounFor } from '../plurals';
import type { Ban } from './contract';

/** 0 turns a rule off. */
interface BanRules {
  sendingOffBan: number;
  yellowsPerBan: number;
}

/** One player's facts. Times are in UTC, so they compare as text. */
export interface Conduct {
  memberId: string;
  /** The matches in which they were shown a card, earliest first, each with the rules that it started under. */
  bookings: (BanRules & {
    matchId: string;
    seasonId: string;
    kickoff: string;
    cards: Pick<MatchEvent, 'id' | 'type' | 'playerId'>[];
  })[];
  /** The admin's bans, and without `startsAt` their changes to a card's. */
  rulings: {
    id: string;
    startsAt: string | null;
    matchCount: number;
    reason: string;
    liftedAt: string | null;
  }[];
}

/** A match of the player's club that they have no part in. A coming one has no `kickoff`. */
export interface Absence {
  matchId: string;
  kickoff: string | null;
  isOver: boolean;
}

type Incurred = Omit<Ban, 'matchesLeft' | 'isLifted'> & { liftedAt: string | null };

function bansFromCards({ memberId, bookings }: Conduct) {
  const earned: Incurred[] = [];
  const yellowsIn = new Map<string, number>();
  for (const { matchId, seasonId, kickoff, cards, sendingOffBan, yellowsPerBan } of bookings) {
    const earn = (id: string, cause: Ban['cause'], matchCount: number) =>
      earned.push({
        id,
        memberId,
        cause,
        matchId,
        startsAt: kickoff,
        matchCount,
        reason: null,
        liftedAt: null,
      });
    const sendingOff = sendingsOff(cards).get(memberId);
    const yellow = cards.find(({ type }) => type === 'yellow');
    // Two yellows are punished once, as a sending-off.
    if (yellow && sendingOff?.type !== 'yellow') {
      const yellows = (yellowsIn.get(seasonId) ?? 0) + 1;
      const earnsBan = yellowsPerBan > 0 && yellows >= yellowsPerBan;
      yellowsIn.set(seasonId, earnsBan ? 0 : yellows);
      if (earnsBan) earn(yellow.id, 'yellows', 1);
    }
    if (sendingOff && sendingOffBan > 0) earn(sendingOff.id, 'sending_off', sendingOffBan);
  }
  return earned;
}

/** Every ban that a player has been given, earliest first. */
export function incurredBans(conduct: Conduct): Incurred[] {
  const { memberId, rulings } = conduct;
  const earned = bansFromCards(conduct).map((ban) => {
    const { matchCount, reason, liftedAt } =
      rulings.find(({ id, startsAt }) => id === ban.id && !startsAt) ?? ban;
    return { ...ban, matchCount, reason, liftedAt };
  });
  const given = rulings.flatMap(({ startsAt, ...ruling }): Incurred[] =>
    startsAt ? [{ ...ruling, memberId, startsAt, cause: 'admin', matchId: null }] : [],
  );
  return [...earned, ...given].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

/** Serves one player's bans one after another, by absences in the order of play. `matchIds` are the matches covered. */
export function withMatchesServed(incurred: readonly Incurred[], absences: readonly Absence[]) {
  const taken = new Set<Absence>();
  return incurred.map(({ liftedAt, ...ban }): Ban & { matchIds: string[] } => {
    const covers = ({ kickoff, isOver }: Absence) =>
      kickoff ? kickoff > ban.startsAt && (!liftedAt || (isOver && kickoff < liftedAt)) : !liftedAt;
    const covered = absences
      .filter((absence) => !taken.has(absence) && covers(absence))
      .slice(0, ban.matchCount);
    for (const absence of covered) taken.add(absence);
    return {
      ...ban,
      isLifted: liftedAt !== null,
      matchesLeft: liftedAt ? 0 : ban.matchCount - covered.filter(({ isOver }) => isOver).length,
      matchIds: covered.map(({ matchId }) => matchId),
    };
  });
}

export const matchesLeftLabel = (count: number) => `${count} ${nounFor(count, 'match', 'matches')} to serve`;
