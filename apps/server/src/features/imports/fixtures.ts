import { randomUUID } from 'node:crypto';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Match, Score } from '@floodlit/league/matches';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { paced } from '../../platform/pacing';
import { readClubs } from '../../records/clubs/reading';
import type { MatchChange, MatchEdit } from '../../records/matches/editing';
import { fixtureProblems, newFixture, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, selectMatches, withEvents, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { inWorker } from '../../worker/inWorker';
import { differences } from './findings';
import { fixtureKey } from './fixtureKey';
import type { Importer } from './importer';
import { formerWeeks } from './tables';

const asResult = (score: Score | undefined) =>
  score && ({ ...score, status: 'signed', accepted: true } as const);

function reasonToKeep({ actualKickoff, awardReason, calledOff }: Match, movedByAdmin: boolean) {
  if (actualKickoff) return 'This match has started.';
  if (calledOff) return `This match is ${calledOff.kind}.`;
  if (awardReason) return 'The admin awarded this match.';
  return movedByAdmin ? 'The admin moved this match.' : undefined;
}

export async function rememberFormerWeek({ before, after }: MatchChange, { db }: Writing) {
  if (before.week === after.week) return;
  await db.insert(formerWeeks).values({ matchId: before.id, week: before.week }).onConflictDoNothing();
}

/** The season's matches under every week that they have had. Those yet to start are locked. */
async function lockProgramme(db: Database, seasonId: string) {
  const ofSeason = eq(matches.seasonId, seasonId);
  const unstarted = await lockMatches(db, and(ofSeason, isNull(matches.actualKickoff)));
  const started = await withEvents(
    db,
    await selectMatches(db, and(ofSeason, isNotNull(matches.actualKickoff))),
  );
  const byId = keyBy([...unstarted, ...started], ({ id }) => id);
  const rows = await db
    .select({ id: matches.id, movedByAdmin: matches.movedByAdmin, formerWeek: formerWeeks.week })
    .from(matches)
    .leftJoin(formerWeeks, eq(formerWeeks.matchId, matches.id))
    .where(ofSeason)
    .orderBy(desc(matches.movedByAdmin), matches.id);
  // Where two matches share a key, the later one here wins: the one that has always had it.
  return new Map(
    rows.flatMap(({ id, movedByAdmin, formerWeek }) => {
      const match = byId[id];
      if (!match) return [];
      return [formerWeek ?? match.week, match.week].map((week) => [
        fixtureKey(week, match),
        { match, movedByAdmin },
      ]);
    }),
  );
}

export const importFixtures: Importer = async (upload, writing) => {
  const { db } = writing;
  const { season, rows, findings, dateOrder, timeZone } = upload;
  const clubs = await readClubs(db, season.id);
  const { listed, problems, ambiguousDate } = await inWorker('readFixtures', {
    rows,
    dateOrder,
    timeZone,
    clubs,
  });
  findings.problems.push(...problems);
  findings.ambiguousDate = ambiguousDate;
  const programme = await lockProgramme(db, season.id);
  const added: StoredMatch[] = [];
  const edits: MatchEdit[] = [];
  const rowOf = new Map<string, number>();
  const shown = (match: Match) => ({
    'kick-off': `${dayLabel(match.scheduledKickoff, timeZone, 'EEE d MMM yyyy')}, ${timeLabel(match.scheduledKickoff, timeZone)}`,
    arena: match.arena,
    score: match.status === 'scheduled' ? null : `${match.homeGoals}–${match.awayGoals}`,
  });

  for await (const { row, label, fixture, score } of paced(listed)) {
    const known = programme.get(fixtureKey(fixture.week, fixture));
    if (!known) {
      const match = { ...newFixture(season, randomUUID(), fixture), ...asResult(score) };
      const summary = { ...shown(match), arena: `Arena ${match.arena}` };
      findings.outcome(row, label, 'added', Object.values(summary).filter(Boolean).join(' · '));
      added.push(match);
      rowOf.set(match.id, row);
      continue;
    }
    const { match: before, movedByAdmin } = known;
    const patch = { ...fixture, ...asResult(score) };
    const note = differences(shown(before), shown({ ...before, ...patch }));
    const reason = reasonToKeep(before, movedByAdmin);
    if (!note) findings.outcome(row, label, 'unchanged');
    else if (reason) findings.outcome(row, label, 'kept', reason);
    else {
      findings.outcome(row, label, 'changed', note);
      edits.push({ before, patch });
      rowOf.set(before.id, row);
    }
  }
  // A faulty row would be reported again as a clash.
  if (!findings.hasProblems()) {
    for (const { id, message } of await fixtureProblems(db, season, { added, edits })) {
      findings.problem(rowOf.get(id) ?? null, null, message);
    }
  }

  return () => saveFixtures(writing, season, { added, edits });
};
