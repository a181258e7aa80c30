import { absenceOf, hasRepliedOut, type Dugout } from '@floodlit/league/team';
import { STATES } from '../states';

/** Why a player on the pitch or the bench perhaps shouldn't be. */
export function warningAbout(dugout: Dugout, id: string) {
  const absence = absenceOf(dugout, id);
  if (absence) return STATES[absence].label;
  return !dugout.lineup?.locked && hasRepliedOut(dugout, id) ? 'Replied Out' : undefined;
}
