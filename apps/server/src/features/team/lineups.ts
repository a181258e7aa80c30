import { isOver, type Lineup, type Substitution } from '@floodlit/league/matches';
import {
  banProblem,
  eligiblePlayers,
  lineupProblem,
  swapsAfterCorrection,
  type Dugout,
  type LineupCorrection,
  type Selection,
} from '@floodlit/league/team';
import { eq } from 'drizzle-orm';
import { isEqual, xor } from 'es-toolkit';
import { conflict, refuseIf } from '../../platform/http/refusal';
import { saveLineup } from '../../records/matches/lineups';
import { readMatchSquads } from '../../records/matches/players';
import type { StoredMatch } from '../../records/matches/reading';
import { substitutions } from '../../records/matches/tables';
import type { LeagueWriting } from '../../records/writing';
import { tellClubsAndAdmins } from './sides';
import { auditSwap } from './swaps';

function refuseIfStale({ lineup }: Dugout, { version }: Selection) {
  if (lineup && lineup.version !== version) {
    throw conflict('stale_lineup', 'A newer lineup was submitted meanwhile. Check it before changing it.');
  }
}

export async function submitLineup(
  writing: LeagueWriting,
  match: StoredMatch,
  dugout: Dugout,
  selection: Selection,
) {
  if (match.status !== 'scheduled') {
    throw conflict(
      'lineup_locked',
      'The lineup locked at kick-off. Only substitutions can change the side now.',
    );
  }
  if (match.calledOff?.kind === 'cancelled') throw conflict('called_off', 'This match is cancelled.');
  refuseIfStale(dugout, selection);
  refuseIf(banProblem(dugout, [...selection.starters, ...selection.bench]));
  refuseIf(lineupProblem(selection, eligiblePlayers(dugout), dugout.rules));
  await tellClubsAndAdmins(writing, [dugout.clubId]);
  return saveLineup(writing, match, dugout, selection, dugout.players);
}

async function correctSwaps(
  writing: LeagueWriting,
  match: StoredMatch,
  lineup: Lineup,
  made: Substitution[],
  starters: string[],
) {
  const kept = swapsAfterCorrection(made, lineup.starters, starters);
  for (const before of made) {
    const after = kept.find(({ id }) => id === before.id);
    if (isEqual(before, after)) continue;
    await writing.db
      .update(substitutions)
      .set(after ?? { undoneAt: new Date().toISOString() })
      .where(eq(substitutions.id, before.id));
    await auditSwap(writing, match, lineup.clubId, { before, after });
  }
}

/**
 * The admin's lineup needs no availability, which a club that sent none has seldom marked. After kick-off it may
 * name anyone who has been at the club this season.
 */
export async function correctLineup(
  writing: LeagueWriting,
  match: StoredMatch,
  dugout: Dugout,
  correction: LineupCorrection,
) {
  const { clubId, lineup } = dugout;
  const { starters, positions } = correction;
  if (lineup && !correction.version)
    throw conflict('has_lineup', 'This club already has a lineup for this match.');
  refuseIfStale(dugout, correction);
  // After the match, the record says who did play, banned or not.
  if (!isOver(match)) refuseIf(banProblem(dugout, [...starters, ...correction.bench]));
  const squad = (await readMatchSquads(writing.db, match))
    .filter((player) => player.clubId === clubId && (match.actualKickoff || player.mayBeNamed))
    .map((player) => ({ ...player, position: positions?.[player.id] ?? player.position }));

  // Starters who have played are not judged again, as one's gender may have been corrected since.
  const keepsStarters = match.actualKickoff && lineup && xor(lineup.starters, starters).length === 0;
  const rules = keepsStarters ? { startersCount: starters.length, minWomenOnPitch: 0 } : dugout.rules;
  refuseIf(lineupProblem(correction, squad, rules));
  if (lineup) await correctSwaps(writing, match, lineup, dugout.substitutions, starters);
  await tellClubsAndAdmins(writing, [clubId]);
  return saveLineup(writing, match, dugout, correction, squad);
}
