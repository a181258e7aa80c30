import type { Problem } from '../api';
import { nounFor } from '../plurals';
import { fromTenths, decimalLabel } from './money';

interface Selection {
  players: readonly string[];
  captainId: string | null;
  viceCaptainId?: string | null;
  bankTenths: number;
}

const morePlayers = (count: number) => `${count} more ${nounFor(count, 'player')}`;

export function selectionProblem(
  { players, captainId, viceCaptainId, bankTenths }: Selection,
  squadSize: number,
): Problem | null {
  const missing = squadSize - players.length;
  if (new Set(players).size < players.length) {
    return { code: 'duplicate_player', message: 'A player is in the squad twice. Pick each one once.' };
  }
  if (missing !== 0) {
    const advice = missing > 0 ? `Pick ${morePlayers(missing)}` : `Remove ${-missing}`;
    return { code: 'squad_size', message: `A squad has ${squadSize} players. ${advice}.` };
  }
  if (bankTenths < 0) {
    const excess = decimalLabel(fromTenths(-bankTenths));
    return { code: 'over_budget', message: `${excess} over budget. Pick a cheaper player.` };
  }
  if (!captainId || !players.includes(captainId)) {
    return { code: 'no_captain', message: 'Choose a captain from your squad.' };
  }
  if (viceCaptainId && (viceCaptainId === captainId || !players.includes(viceCaptainId))) {
    return { code: 'bad_vice_captain', message: 'Choose a vice-captain from the rest of your squad.' };
  }
  return null;
}
