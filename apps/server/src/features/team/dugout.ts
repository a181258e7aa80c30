import { checkInOf, type Dugout } from '@floodlit/league/team';
import { and, desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { preparedAtOnce, selectRows } from '../../platform/database/json';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { readBannedIds } from '../../records/bans/reading';
import { readLineups, readSubstitutions } from '../../records/matches/lineups';
import { readMatchSquads } from '../../records/matches/players';
import { readPitchRules, type StoredMatch } from '../../records/matches/reading';
import { lineups, matches, matchPlayers } from '../../records/matches/tables';
import { readRemindedAt, readReplies } from './replies/reading';
import { ofSide } from './sides';
import { asSeenBy, readSignoffs } from './signoffs';
import { availability, checkIns, notes } from './tables';

const NOTE = { noteId: notes.id, ...pick(getTableColumns(notes), ['memberId', 'notedBy', 'notedAt']) };
const MARK = pick(getTableColumns(availability), [
  'matchId',
  'memberId',
  'state',
  'isFromReply',
  'updatedBy',
  'updatedAt',
]);

const readLastStarters = prepared((db, clubId: Given<string>) => {
  const lastMatch = db
    .select({ id: matches.id })
    .from(lineups)
    .innerJoin(matches, eq(matches.id, lineups.matchId))
    .where(and(eq(lineups.clubId, clubId), isNotNull(matches.actualKickoff)))
    .orderBy(desc(matches.actualKickoff))
    .limit(1);
  return db
    .select({ id: matchPlayers.memberId })
    .from(matchPlayers)
    .where(
      and(
        eq(matchPlayers.matchId, lastMatch),
        eq(matchPlayers.clubId, clubId),
        eq(matchPlayers.place, 'starter'),
      ),
    )
    .orderBy(matchPlayers.slot);
});

const findAttendance = preparedAtOnce((db, matchId: Given<string>, clubId: Given<string>) => {
  const side = { matchId, clubId };
  return {
    sent: selectRows(db, NOTE).from(notes).where(ofSide(notes, side)).orderBy(notes.notedAt, notes.id),
    marks: selectRows(db, MARK)
      .from(availability)
      .where(ofSide(availability, side))
      .orderBy(availability.memberId),
    arrivals: selectRows(db, getTableColumns(checkIns))
      .from(checkIns)
      .where(ofSide(checkIns, side))
      .orderBy(checkIns.at),
  };
});

/** A leaver's rows stay stored, but are not read. Nor is a note's text. */
export async function readAttendance(
  db: Database,
  { matchId, clubId }: Pick<Dugout, 'matchId' | 'clubId'>,
  players: Dugout['players'],
) {
  const isInSquad = ({ memberId }: { memberId: string | null }) => players.some(({ id }) => id === memberId);
  const { sent, marks, arrivals } = await findAttendance(db, matchId, clubId);
  const held = {
    availability: marks
      .filter(isInSquad)
      .map((mark) => ({ ...mark, hasNote: sent.some(({ memberId }) => memberId === mark.memberId) })),
    checkIns: arrivals.filter(isInSquad),
    notes: sent.filter((note) => note.memberId === null || isInSquad(note)),
  };
  return { ...held, checkIns: held.checkIns.filter(({ memberId }) => checkInOf(held, memberId)) };
}

/** Needs the match locked or `readTogether`, so that all of it comes from one moment. */
export async function readDugout(db: Database, match: StoredMatch, clubId: string): Promise<Dugout> {
  const side = { matchId: match.id, clubId };
  const players = (await readMatchSquads(db, match)).filter(
    (player) => player.clubId === clubId && player.mayBeNamed,
  );
  const playerIds = players.map(({ id }) => id);
  const limits = {
    bannedIds: await readBannedIds(db, match, playerIds),
    rules: await readPitchRules(db, match.id),
  };
  const own = (await readLineups(db, match, limits)).filter((lineup) => lineup.clubId === clubId);
  const [lineup = null] = own;
  return {
    ...side,
    ...limits,
    lineup,
    players,
    substitutions: await readSubstitutions(db, own),
    ...(await readAttendance(db, side, players)),
    ...(await readReplies(db, match, players)),
    remindedAt: await readRemindedAt(db, match, clubId),
    lastStarters: lineup ? [] : (await readLastStarters(db, clubId)).map(({ id }) => id),
    signoffs: asSeenBy(clubId, await readSignoffs(db, [match.id])),
  };
}
