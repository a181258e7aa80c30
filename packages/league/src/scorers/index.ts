import { permissionsOf, type Member } from '../accounts';
import { kickoffOf, type Match } from '../matches';

const SCORING_WINDOW_MS = 24 * 60 * 60_000;

/** Why this scorer can't record or correct anything in a match, or null. An admin always can. */
export function scorerProblem(scorer: Member, match: Match, now: number) {
  if (permissionsOf(scorer).runLeague) return null;
  if (match.status === 'signed') return 'This result is signed, so only the league admin can change it.';
  if (match.calledOff)
    return `This match is ${match.calledOff.kind}, so only the league admin can change it.`;
  if (Math.abs(now - Date.parse(kickoffOf(match))) > SCORING_WINDOW_MS) {
    return 'A scorer can record a match only within a day of its kick-off.';
  }
  return null;
}
