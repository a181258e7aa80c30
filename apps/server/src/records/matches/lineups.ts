import type { Player } from '@floodlit/league/accounts';
import type { Lineup, Match, Substitution } from '@floodlit/league/matches';
import type { Dugout, Selection } from '@floodlit/league/team';
import { and, eq, isNull } from 'drizzle-orm';
import { difference, pick, range } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { readBannedIds } from '../bans/reading';
import { audit } from '../history/audit';
import type { LeagueWriting } from '../writing';
import { aboutMatch } from './auditing';
import { forgetUnnamed, readNamed } from './players';
import { readPitchRules, type StoredMatch } from './reading';
import { lineups, matchPlayers, substitutions } from './tables';

declare module '../writing' {
  interface FollowedChanges {
    lineup: LineupChange;
  }
}

export interface LineupChange {
  match: StoredMatch;
  /** With any banned players, whom the lineup only hid. */
  before: Pick<Lineup, 'starters' | 'bench'>;
  after: Lineup;
}

const { id, lineupId, offId, onId, minute } = substitutions;

const findLineups = prepared((db, matchId: Given<string>) =>
  db.select().from(lineups).where(eq(lineups.matchId, matchId)).orderBy(lineups.clubId),
);

const findSubstitutions = prepared((db, lineupIds: Given<string[]>) =>
  db
    .select({ id, lineupId, offId, onId, minute })
    .from(substitutions)
    .where(and(isAmong(lineupId, lineupIds), isNull(substitutions.undoneAt)))
    .orderBy(substitutions.sequence),
);

/** Spares two reads for a caller that has a club's dugout. The other club's bans are then ignored. */
type Known = Pick<Dugout, 'bannedIds' | 'rules'>;

/** A ban leaves a gap in a lineup that is still to be played. */
async function readAllowed(db: Database, match: Match, known?: Known) {
  const named = await readNamed(db, match.id);
  if (match.status !== 'scheduled') return named;
  const namedIds = named.map(({ memberId }) => memberId);
  const bannedIds = known?.bannedIds ?? (await readBannedIds(db, match, namedIds));
  return named.filter(({ memberId }) => !bannedIds.includes(memberId));
}

export async function readLineups(db: Database, match: Match, known?: Known): Promise<Lineup[]> {
  const rows = await findLineups(db, match.id);
  if (rows.length === 0) return [];
  const named = await readAllowed(db, match, known);
  const { startersCount } = known?.rules ?? (await readPitchRules(db, match.id));
  return rows.map((row) => {
    const placed = (wanted: string) =>
      named.filter(({ clubId, place }) => clubId === row.clubId && place === wanted);
    const slots = placed('starter').map(({ slot }) => slot ?? 0);
    return {
      ...row,
      starters: placed('starter').map(({ memberId }) => memberId),
      gaps: difference(range(Math.max(startersCount, ...slots)), slots),
      bench: placed('bench').map(({ memberId }) => memberId),
      locked: match.status !== 'scheduled',
    };
  });
}

/** In the order made, without those undone. */
export const readSubstitutions = (db: Database, of: Lineup[]): Promise<Substitution[]> =>
  findSubstitutions(
    db,
    of.map((lineup) => lineup.id),
  );

/** The one way to store a lineup, once its rules are checked. `squad` gives the position of each of the club's players. */
export async function saveLineup(
  writing: LeagueWriting,
  match: StoredMatch,
  dugout: Dugout,
  { starters, bench }: Selection,
  squad: Player[],
) {
  const { db, announce } = writing;
  const { clubId } = dugout;
  const before = dugout.lineup ?? undefined;
  await forgetUnnamed(db, match.id);
  const named = new Map((await readNamed(db, match.id)).map((row) => [row.memberId, row]));
  const picked = [...starters, ...bench];
  const side = squad.filter(
    (player) => picked.includes(player.id) || named.get(player.id)?.clubId === clubId,
  );
  const opponent = side.find((player) => (named.get(player.id)?.clubId ?? clubId) !== clubId);
  if (opponent) throw conflict('on_other_side', `${opponent.name} is on the other side in this match.`);

  function placeOf(playerId: string) {
    if (starters.includes(playerId)) return { place: 'starter', slot: starters.indexOf(playerId) } as const;
    return bench.includes(playerId)
      ? ({ place: 'bench', slot: bench.indexOf(playerId) } as const)
      : { place: null, slot: null };
  }
  await db
    .delete(matchPlayers)
    .where(and(eq(matchPlayers.matchId, match.id), eq(matchPlayers.clubId, clubId)));
  await insertMany(
    db,
    matchPlayers,
    side.map((player) => ({
      matchId: match.id,
      memberId: player.id,
      clubId,
      position: player.position,
      ...placeOf(player.id),
    })),
  );
  await forgetUnnamed(db, match.id);
  const stamp = { submittedAt: new Date().toISOString(), version: (before?.version ?? 0) + 1 };
  await db
    .insert(lineups)
    .values({ ...stamp, matchId: match.id, clubId })
    .onConflictDoUpdate({ target: [lineups.matchId, lineups.clubId], set: stamp });

  const corrected = side.filter(
    (player) => match.actualKickoff && (named.get(player.id) ?? player).position !== player.position,
  );
  const positions = (of: (player: Player) => unknown) =>
    corrected.length > 0 && {
      positions: Object.fromEntries(corrected.map((player) => [player.id, of(player)])),
    };
  await audit(writing, [
    {
      ...aboutMatch(match),
      item: 'lineup',
      identifiedBy: ['clubId'],
      before: before && {
        ...pick(before, ['clubId', 'starters', 'bench']),
        ...positions((player) => named.get(player.id)?.position),
      },
      after: { clubId, starters, bench, ...positions((player) => player.position) },
    },
  ]);
  // A signed match's lineup counts toward appearances and clean sheets.
  announce('stale', {
    topics: match.status === 'signed' ? ['lineups', 'table'] : ['lineups'],
    // Who took part decides which later match a ban covers, so a correction can change other lineups.
    news: match.actualKickoff ? undefined : { about: 'match', id: match.id },
  });
  const own = (await readLineups(db, match, dugout)).filter((lineup) => lineup.clubId === clubId);
  const after = found(own, 'lineup');
  const were = (wanted: string) =>
    [...named.values()].flatMap((row) => (row.clubId === clubId && row.place === wanted ? row.memberId : []));
  await writing.followUp('lineup', {
    match,
    before: { starters: were('starter'), bench: were('bench') },
    after,
  });
  return after;
}
