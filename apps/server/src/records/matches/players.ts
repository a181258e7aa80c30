import type { SquadPlayer } from '@floodlit/league/desk';
import { involves, isOver } from '@floodlit/league/matches';
import { withDistinctNames } from '@floodlit/league/timeline';
import { and, eq, isNotNull, isNull, notExists, or, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { byName } from '../../platform/database/sorting';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { invalid } from '../../platform/http/refusal';
import { readClub } from '../clubs/reading';
import type { MemberChange } from '../members/planning';
import { asPlayer, readRegistrationsThrough, registrationAt } from '../members/players';
import { members, registrations } from '../members/tables';
import { CURRENT_SEASON } from '../seasons/reading';
import type { LeagueWriting } from '../writing';
import type { MatchChange } from './editing';
import { registrationIn } from './namesakes';
import { playedBy, lockMatches, THIS_SEASON, type StoredMatch } from './reading';
import { lineups, matches, matchEvents, matchPlayers, substitutions } from './tables';

declare module '../writing' {
  interface FollowedChanges {
    /** The places in unplayed lineups that leavers have lost. */
    placesLost: (typeof matchPlayers.$inferSelect)[];
  }
}

/** Everyone whom a match names, in the order of their places. */
export const readNamed = prepared((db, matchId: Given<string>) =>
  db.select().from(matchPlayers).where(eq(matchPlayers.matchId, matchId)).orderBy(matchPlayers.slot),
);

/** Everyone who has been at either club this season, by name, with their position at kick-off and the shirt worn. */
export async function readMatchSquads(db: Database, match: StoredMatch): Promise<SquadPlayer[]> {
  const { id, seasonId, homeId, awayId, actualKickoff } = match;
  const registered = await readRegistrationsThrough(db, seasonId, [homeId, awayId]);
  const rowOf = keyBy(await readNamed(db, id), ({ memberId }) => memberId);

  const squads = Object.values(groupBy(registered, (player) => player.id)).flatMap((own) => {
    const today = own.find(({ endedAt }) => !endedAt);
    const atKickoff = actualKickoff ? registrationAt(own, actualKickoff) : today;
    const lastAtEachClub = Object.values(keyBy(own, ({ clubId }) => clubId));
    return lastAtEachClub
      .filter(({ clubId }) => involves(match, clubId))
      .map((last): SquadPlayer => {
        const row = rowOf[last.id];
        const isNamed = row?.clubId === last.clubId;
        // A transfer that is entered late can still count while the match is being played.
        const wasAtClub = atKickoff?.clubId === last.clubId || (last === today && !isOver(match));
        const { position } = (actualKickoff && row) || atKickoff || last;
        const { shirtNumber } =
          registrationIn(
            match,
            own.filter(({ clubId }) => clubId === last.clubId),
          ) ?? last;
        return { isNamed, mayBeNamed: row ? isNamed : wasAtClub, ...asPlayer(last), position, shirtNumber };
      });
  });
  return withDistinctNames(squads).sort((a, b) => byName(a, b) || a.id.localeCompare(b.id));
}

const findSideOf = prepared((db, memberId: Given<string>, matchId: Given<string>) =>
  db
    .select({ name: members.name, clubId: matchPlayers.clubId })
    .from(members)
    .leftJoin(matchPlayers, and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.memberId, members.id)))
    .where(eq(members.id, memberId)),
);

/** Has a match name a player on this club's side. Refuses someone who didn't play for it. */
export async function namePlayer(db: Database, match: StoredMatch, clubId: string, memberId: string) {
  const [known] = await findSideOf(db, memberId, match.id);
  if (!known) throw invalid('There is no such player.');
  if (known.clubId === clubId) return;

  const player = (await readMatchSquads(db, match)).find(
    (each) => each.id === memberId && each.clubId === clubId,
  );
  if (!player?.mayBeNamed) {
    throw invalid(`${known.name} doesn't play for ${(await readClub(db, match.seasonId, clubId)).name}.`);
  }
  await db.insert(matchPlayers).values({ matchId: match.id, memberId, clubId, position: player.position });
}

/** Deletes the rows of those whom no lineup, swap or event names any more. */
export const forgetUnnamed = prepared((db, matchId: Given<string>) => {
  const { memberId } = matchPlayers;
  const events = db
    .select()
    .from(matchEvents)
    .where(
      and(
        eq(matchEvents.matchId, matchId),
        isNull(matchEvents.deletedAt),
        or(eq(matchEvents.playerId, memberId), eq(matchEvents.assistId, memberId)),
      ),
    );
  const swaps = db
    .select({ id: substitutions.id })
    .from(substitutions)
    .innerJoin(lineups, eq(lineups.id, substitutions.lineupId))
    .where(
      and(eq(lineups.matchId, matchId), isNull(substitutions.undoneAt), eq(substitutions.onId, memberId)),
    );
  return db
    .delete(matchPlayers)
    .where(
      and(eq(matchPlayers.matchId, matchId), isNull(matchPlayers.place), notExists(events), notExists(swaps)),
    );
});

const STILL_AT_CLUB = and(
  eq(registrations.seasonId, CURRENT_SEASON),
  eq(registrations.memberId, matchPlayers.memberId),
  eq(registrations.clubId, matchPlayers.clubId),
  isNotNull(registrations.startedAt),
  isNull(registrations.endedAt),
);

async function dropLeavers({ db, announce, followUp }: LeagueWriting, matchIds: string[]) {
  const dropped = await db
    .delete(matchPlayers)
    .where(
      and(
        isAmong(matchPlayers.matchId, matchIds),
        notExists(db.select().from(registrations).where(STILL_AT_CLUB)),
      ),
    )
    .returning();
  if (dropped.length === 0) return;
  announce('stale', { topics: ['team'], clubIds: uniq(dropped.map(({ clubId }) => clubId)) });
  announce('stale', { topics: ['lineups'] });
  await followUp('placesLost', dropped);
}

/** Takes those who have left a club, or lost approval, out of its unplayed lineups. */
export async function leaveUnplayedLineups(changes: MemberChange[], writing: LeagueWriting) {
  const clubIds = changes.flatMap(({ before, after }) =>
    before?.clubId && (before.clubId !== after.clubId || after.status !== 'approved') ? before.clubId : [],
  );
  if (clubIds.length === 0) return;
  const isTheirs = playedBy(clubIds);
  // The lock waits for a lineup that is being submitted, and holds off the next.
  const unplayed = await lockMatches(writing.db, and(THIS_SEASON, isNull(matches.actualKickoff), isTheirs));
  await dropLeavers(
    writing,
    unplayed.map(({ id }) => id),
  );
}

/** A kick-off fixes each player's position. Undoing it makes the lineups unplayed again. */
export async function fixPlayersAtKickoff({ before, after }: MatchChange, writing: LeagueWriting) {
  if (!before.actualKickoff && after.actualKickoff) {
    await writing.db
      .update(matchPlayers)
      .set({ position: sql`${registrations.position}` })
      .from(registrations)
      .where(and(eq(matchPlayers.matchId, after.id), STILL_AT_CLUB));
  } else if (before.actualKickoff && !after.actualKickoff) {
    await forgetUnnamed(writing.db, after.id);
    await dropLeavers(writing, [after.id]);
  }
}
