import type { Player } from '@floodlit/league/accounts';
import { involves } from '@floodlit/league/matches';
import type { AvailabilityState } from '@floodlit/league/team';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { availability, notes, signoffs } from '@floodlit/server/features/team/tables';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { omit } from 'es-toolkit';
import { createChance, sampleId } from '../chance';
import { seasonsOf, type SampleLeague } from '../league';
import type { SampleSeason } from '../season';

type Lineup = SampleLeague['lineups'][number];

const ABSENCES: { state: AvailabilityState; notes: (string | null)[] }[] = [
  {
    state: 'injured',
    notes: [
      'Sprained ankle, should be back in a fortnight.',
      'Tight hamstring. Seeing the physio on Monday.',
      'Took a knock on the knee at training.',
    ],
  },
  { state: 'not_coming', notes: [null, 'Working late, but may make the second half.'] },
  { state: 'not_coming', notes: [null] },
];

/** What would have led to this lineup: the starters confirmed, one substitute unsure, and the rest away. */
function availabilityBehind(
  { clubId, starters, bench }: Lineup,
  matchId: string,
  captain: Player,
  league: SampleLeague,
) {
  const chance = createChance(`availability ${matchId} ${clubId}`);
  const at = subMinutes(league.now, chance.between(300, 1_500)).toISOString();
  const saved = { matchId, clubId, updatedBy: captain.id, updatedAt: at, note: null };
  const named = [...starters, ...bench];
  const absent = league.players.filter((player) => player.clubId === clubId && !named.includes(player.id));
  return [
    ...named.map((memberId) => ({
      ...saved,
      memberId,
      state: memberId === bench[0] ? ('unsure' as const) : ('confirmed' as const),
    })),
    ...ABSENCES.flatMap(({ state, notes }, index) => {
      const note = chance.pick(notes);
      return absent.slice(index, index + 1).map(({ id }) => ({ ...saved, note, memberId: id, state }));
    }),
  ];
}

const isCaptain = ({ role }: Player) => role === 'captain';

/** A result that is still provisional has the home club's signature only. */
function signaturesIn({ matches, players }: SampleSeason) {
  const captains = players.filter(isCaptain);
  return matches.flatMap(({ id, status, homeId, awayId, fulltimeAt }) =>
    captains
      .filter(({ clubId }) => clubId === homeId || (clubId === awayId && status === 'signed'))
      .flatMap((captain, turn) =>
        fulltimeAt
          ? {
              matchId: id,
              clubId: captain.clubId,
              decision: 'confirmed' as const,
              signedBy: captain.id,
              at: addMinutes(fulltimeAt, 1 + turn).toISOString(),
            }
          : [],
      ),
  );
}

export default async function seedCaptainsWork(db: Database, league: SampleLeague) {
  const { matches, lineups, live, accounts } = league;
  const captains = league.players.filter(isCaptain);
  const next = matches.find(
    (match) => match.status === 'scheduled' && involves(match, accounts.captain.clubId),
  );

  const marked = captains.flatMap((captain) => {
    const today = lineups.find(
      ({ matchId, clubId }) => clubId === captain.clubId && [live.A.id, live.B.id].includes(matchId),
    );
    if (!today) return [];
    const matchIds = next && captain.id === accounts.captain.id ? [today.matchId, next.id] : [today.matchId];
    return matchIds.flatMap((matchId) => availabilityBehind(today, matchId, captain, league));
  });
  await insertMany(
    db,
    availability,
    marked.map((mark) => omit(mark, ['note'])),
  );
  const written = marked.flatMap(
    ({ matchId, clubId, memberId, note, updatedBy: notedBy, updatedAt: notedAt }) =>
      note
        ? { id: sampleId('note', matchId, memberId), matchId, clubId, memberId, note, notedBy, notedAt }
        : [],
  );
  await insertMany(db, notes, written);
  await insertMany(db, signoffs, seasonsOf(league).flatMap(signaturesIn));
}
