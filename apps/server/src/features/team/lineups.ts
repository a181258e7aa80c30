import type { Player } from '@floodlit/league/accounts';
import type { Match } from '@floodlit/league/matches';
import {
  currentSquad,
  eligiblePlayers,
  lineupProblem,
  type Dugout,
  type Selection,
} from '@floodlit/league/team';
import type { Writing } from '../../platform/changes/changes';
import { conflict, found } from '../../platform/http/refusal';
import { refuseIf, tellClubsAndAdmins } from './sides';
import { withLock } from '../../records/matches/lineups';
import { lineups } from '../../records/matches/lineupTables';

async function store(
  writing: Writing,
  match: Match,
  dugout: Dugout,
  { starters, bench }: Selection,
  eligible: Player[],
) {
  const { clubId, lineup, rules } = dugout;
  refuseIf(lineupProblem({ starters, bench }, eligible, rules));
  const sheet = {
    starters,
    bench,
    submittedAt: new Date().toISOString(),
    version: (lineup?.version ?? 0) + 1,
  };
  const saved = await writing.db
    .insert(lineups)
    .values({ ...sheet, matchId: match.id, clubId })
    .onConflictDoUpdate({ target: [lineups.matchId, lineups.clubId], set: sheet })
    .returning();
  await tellClubsAndAdmins(writing, [clubId]);
  // A signed match's lineup counts toward appearances and clean sheets.
  writing.announce('stale', { topics: match.status === 'signed' ? ['lineups', 'table'] : ['lineups'] });
  return withLock(match, found(saved, 'lineup'));
}

export function submitLineup(writing: Writing, match: Match, dugout: Dugout, selection: Selection) {
  if (match.status !== 'scheduled') {
    throw conflict(
      'lineup_locked',
      'The lineup locked at kick-off. Only substitutions can change the side now.',
    );
  }
  if (dugout.lineup && dugout.lineup.version !== selection.version) {
    throw conflict('stale_lineup', 'A newer lineup was submitted meanwhile. Check it before changing it.');
  }
  return store(writing, match, dugout, selection, eligiblePlayers(dugout));
}

/** A club that sent no lineup has often marked no availability either, so any of its players may be named. */
export function enterMissingLineup(writing: Writing, match: Match, dugout: Dugout, selection: Selection) {
  if (dugout.lineup) throw conflict('has_lineup', 'This club already has a lineup for this match.');
  return store(writing, match, dugout, selection, currentSquad(dugout));
}
