import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Match, Score } from '@floodlit/league/matches';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { clubs } from '../../records/clubs/tables';
import { insertMany, updateMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { keepLocks } from '../fantasy/locks';
import type { MatchChange } from '../../records/matches/editing';
import { NEXT_REV } from '../../records/matches/revs';
import { matches } from '../../records/matches/tables';
import { readRules } from '../../records/seasons/reading';
import { differences } from './findings';
import { fixtureKey, readFixtures } from './fixtureRows';
import type { Importer } from './importer';
import { formerWeeks } from './tables';

type StoredMatch = typeof matches.$inferSelect;

const IMPORTED = 'Imported result';
const UNPLAYED = { status: 'scheduled', homeGoals: 0, awayGoals: 0, awardReason: null } as const;

const asResult = (score: Score | undefined) =>
  score && ({ ...score, status: 'signed', awardReason: IMPORTED } as const);

function reasonToKeep({ actualKickoff, status, awardReason, movedByAdmin }: StoredMatch) {
  if (actualKickoff) return 'This match has started.';
  if (status !== 'scheduled' && awardReason !== IMPORTED) return 'The admin awarded this match.';
  return movedByAdmin ? 'The admin moved this match.' : undefined;
}

export async function rememberFormerWeek({ before, after }: MatchChange, { db }: Writing) {
  if (before.week === after.week) return;
  await db.insert(formerWeeks).values({ matchId: before.id, week: before.week }).onConflictDoNothing();
}

/** The season's matches under every week that they have had. Those yet to start are locked. */
async function lockProgramme(db: Database, season: string) {
  const ofSeason = eq(matches.season, season);
  await db
    .select({ id: matches.id })
    .from(matches)
    .where(and(ofSeason, isNull(matches.actualKickoff)))
    .orderBy(matches.id)
    .for('no key update');
  const rows = await db
    .select({ match: matches, formerWeek: formerWeeks.week })
    .from(matches)
    .leftJoin(formerWeeks, eq(formerWeeks.matchId, matches.id))
    .where(ofSeason)
    .orderBy(desc(matches.movedByAdmin), matches.id);
  // Where two matches share a key, the later one here wins: the one that has always had it.
  return new Map(
    rows.flatMap(({ match, formerWeek }) =>
      [formerWeek ?? match.week, match.week].map((week) => [fixtureKey(week, match), match]),
    ),
  );
}

export const importFixtures: Importer = async (upload, { db, announce }) => {
  const { findings, timeZone } = upload;
  const { season, periodMinutes } = await readRules(db);
  const listed = readFixtures(upload, await db.select().from(clubs));
  const programme = await lockProgramme(db, season);
  const added: (typeof matches.$inferInsert)[] = [];
  const changed: StoredMatch[] = [];
  const shown = (match: Pick<Match, 'scheduledKickoff' | 'arena' | 'status' | keyof Score>) => ({
    'kick-off': `${dayLabel(match.scheduledKickoff, timeZone, 'EEE d MMM yyyy')}, ${timeLabel(match.scheduledKickoff, timeZone)}`,
    arena: match.arena,
    score: match.status === 'scheduled' ? null : `${match.homeGoals}–${match.awayGoals}`,
  });

  for (const { row, label, fixture, score } of listed) {
    const before = programme.get(fixtureKey(fixture.week, fixture));
    if (!before) {
      const match = { ...fixture, ...(asResult(score) ?? UNPLAYED), season, periodMinutes };
      const summary = { ...shown(match), arena: `Arena ${match.arena}` };
      findings.outcome(row, label, 'added', Object.values(summary).filter(Boolean).join(' · '));
      added.push(match);
      continue;
    }
    const after = { ...before, ...fixture, ...asResult(score) };
    const note = differences(shown(before), shown(after));
    const reason = reasonToKeep(before);
    if (!note) findings.outcome(row, label, 'unchanged');
    else if (reason) findings.outcome(row, label, 'kept', reason);
    else {
      findings.outcome(row, label, 'changed', note);
      changed.push(after);
    }
  }

  return async () => {
    await keepLocks(db);
    await insertMany(db, matches, added);
    await updateMany(db, matches, changed);
    await db
      .update(matches)
      .set({ rev: NEXT_REV })
      .where(
        isAmong(
          matches.id,
          changed.map(({ id }) => id),
        ),
      );
    announce('everything', null);
  };
};
