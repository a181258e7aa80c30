import { subDays } from 'date-fns/subDays';
import { sampleClubId } from './clubs';
import type { SampleMatch } from './fixtures';
import type { People, SamplePlayer } from './members';
import { register, registrationDay, startOfWeek, theOne } from './season';

const FIRST_WEEK_AFTER = 5;

/**
 * The current season's comings and goings. A Saltmarsh forward leaves, one of Northbank's is transferred into
 * his place, and a newcomer fills that gap, so every squad keeps its size.
 */
export function inventMoves(people: People, seasonId: string, fixtures: SampleMatch[], playedWeeks: number) {
  const { players, applicants, leaver } = people;
  const counterpartAt = (clubId: string) =>
    theOne(
      players.filter((player) => player.clubId === clubId),
      ({ role, position, gender }) =>
        role === 'member' && position === leaver.position && gender === leaver.gender,
      'player to move',
    );
  const transferred = counterpartAt(leaver.clubId);
  const newcomer = counterpartAt(sampleClubId('NOR'));
  const replaced = new Map<SamplePlayer, SamplePlayer>([
    [transferred, leaver],
    [newcomer, { ...transferred, clubId: newcomer.clubId, shirtNumber: newcomer.shirtNumber }],
  ]);
  const earlierSquads = players.map((player) => replaced.get(player) ?? player);

  const firstWeekAfter = Math.min(FIRST_WEEK_AFTER, playedWeeks + 1);
  const movedAt = subDays(startOfWeek(fixtures, firstWeekAfter), 3).toISOString();
  const openedAt = registrationDay(fixtures);
  return {
    transfer: { player: transferred, fromId: newcomer.clubId },
    /** Week 0 is before the season. */
    squadsIn: (week: number) => (week < firstWeekAfter ? earlierSquads : players),
    registrations: [
      ...[...replaced.values()].map((player) => register(seasonId, player, openedAt, movedAt)),
      ...players.map((player) => register(seasonId, player, replaced.has(player) ? movedAt : openedAt)),
      ...applicants.map((applicant) => register(seasonId, applicant, null)),
    ],
  };
}
