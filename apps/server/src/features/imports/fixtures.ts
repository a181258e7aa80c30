import { randomUUID } from 'node:crypto';
import { dayAndTime } from '@floodlit/league/calendar';
import { arenaNamer } from '@floodlit/league/identity';
import type { Match, Score } from '@floodlit/league/matches';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { forEachPaced } from '../../platform/pacing';
import { readClubs } from '../../records/clubs/reading';
import type { MatchChange, MatchEdit } from '../../records/matches/editing';
import { fixtureProblems, newFixture, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, selectMatches, withPlainEvents, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { inWorker } from '../../worker/inWorker';
import { differences } from './findings';
import { matchFixtures } from './fixtureMatching';
import type { ListedFixture } from './fixtureRows';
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

/** The season's matches, with the weeks that they have had. Those yet to start are locked. */
async function lockProgramme(db: Database, seasonId: string) {
  const ofSeason = eq(matches.seasonId, seasonId);
  const unstarted = await lockMatches(db, and(ofSeason, isNull(matches.actualKickoff)));
  const started = await withPlainEvents(
    db,
    await selectMatches(db, and(ofSeason, isNotNull(matches.actualKickoff))),
  );
  const moves = await db
    .select({ id: matches.id, movedByAdmin: matches.movedByAdmin, week: formerWeeks.week })
    .from(matches)
    .leftJoin(formerWeeks, eq(formerWeeks.matchId, matches.id))
    .where(ofSeason);
  const movesOf = groupBy(moves, ({ id }) => id);
  return [...unstarted, ...started].map((match) => ({
    match,
    movedByAdmin: movesOf[match.id]?.[0]?.movedByAdmin ?? false,
    formerWeeks: compact(movesOf[match.id]?.map(({ week }) => week) ?? []),
  }));
}

export const importFixtures: Importer = async ({ season, rows, findings, timeZone }, writing) => {
  const { db } = writing;
  const clubs = await readClubs(db, season.id);
  const { arenas } = await readLeagueSettings(db);
  const arenaName = arenaNamer({ arenas });
  const { choices } = findings;
  const { listed, found } = await inWorker('readFixtures', { rows, choices, timeZone, clubs, arenas });
  findings.add(found);
  const programme = await lockProgramme(db, season.id);
  const added: StoredMatch[] = [];
  const edits: MatchEdit[] = [];
  const rowOf = new Map<string, number>();
  const clubNames = new Map(clubs.map(({ id, name }) => [id, name]));
  const shown = (match: Match) => ({
    week: match.week,
    clubs: `${clubNames.get(match.homeId)} v ${clubNames.get(match.awayId)}`,
    'kick-off': dayAndTime(match.scheduledKickoff, timeZone, 'EEE d MMM yyyy'),
    arena: match.arena,
    score: match.status === 'scheduled' ? null : `${match.homeGoals}–${match.awayGoals}`,
  });
  const matched = await matchFixtures(
    listed,
    programme,
    findings,
    (match) => `${shown(match).clubs} in week ${match.week} (${shown(match)['kick-off']})`,
  );

  /** For a row that would change something. One that repeats the record, as an export does, is never in doubt. */
  function checkDate({ row, fixture, score, yearProblem }: ListedFixture) {
    if (yearProblem) findings.problem(row, 'date', yearProblem);
    else if (score && Date.parse(fixture.scheduledKickoff) > Date.now()) {
      findings.problem(row, 'home_goals', "This match hasn't been played. Leave its goals empty.");
    }
  }

  await forEachPaced(listed, (entry) => {
    const { row, label, fixture, score } = entry;
    const known = matched.get(row);
    if (!known) {
      const match = { ...newFixture(season, randomUUID(), fixture), ...asResult(score) };
      const { 'kick-off': kickoff, score: result } = shown(match);
      checkDate(entry);
      findings.outcome(row, label, 'added', compact([kickoff, arenaName(match.arena), result]).join(' · '));
      added.push(match);
      rowOf.set(match.id, row);
      return;
    }
    const { match: before, movedByAdmin } = known;
    // Each club keeps its goals when home and away change places.
    const swapped = before.homeId !== fixture.homeId && {
      homeGoals: before.awayGoals,
      awayGoals: before.homeGoals,
    };
    const patch = { ...fixture, ...swapped, ...asResult(score) };
    const note = differences(shown(before), shown({ ...before, ...patch }));
    const reason = reasonToKeep(before, movedByAdmin);
    if (!note) findings.outcome(row, label, 'unchanged');
    else if (reason) findings.outcome(row, label, 'kept', reason);
    else {
      checkDate(entry);
      findings.outcome(row, label, 'changed', note);
      edits.push({ before, patch });
      rowOf.set(before.id, row);
    }
  });
  // A faulty row would be reported again as a clash.
  if (!findings.hasProblems()) {
    for (const { id, message } of await fixtureProblems(db, season, { added, edits })) {
      findings.problem(rowOf.get(id) ?? null, null, message);
    }
  }

  return () => saveFixtures(writing, season, { added, edits });
};
