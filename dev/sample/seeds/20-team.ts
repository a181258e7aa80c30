import type { Player } from '@floodlit/league/accounts';
import { involves } from '@floodlit/league/matches';
import type { AvailabilityState } from '@floodlit/league/team';
import type { Database } from '@floodlit/server/platform/database/store';
import { availability, signoffs } from '@floodlit/server/features/team/tables';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { createChance } from '../chance';
import { insertRows } from '../insert';
import type { SampleLeague } from '../league';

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
  const saved = { matchId, clubId, updatedBy: captain.id, updatedAt: at };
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
      const noted = note ? { note, notedBy: captain.id, notedAt: at } : {};
      return absent.slice(index, index + 1).map(({ id }) => ({ ...saved, ...noted, memberId: id, state }));
    }),
  ];
}

export default async function seedCaptainsWork(db: Database, league: SampleLeague) {
  const { matches, lineups, live, accounts } = league;
  const captains = league.players.filter(({ role }) => role === 'captain');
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
  await insertRows(db, availability, marked);

  // A result that is still provisional has the home club's signature only.
  const signed = matches.flatMap(({ id, status, homeId, awayId, fulltimeAt }) =>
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
  await insertRows(db, signoffs, signed);
}
