import { savedAtAfter } from '../api';
import type { AvailabilitySave } from './entries';
import { overtakenMessage } from './marks';
import type { Dugout } from './records';
import { checkInOf, isAway } from './selection';

export type MarkEdit = Omit<AvailabilitySave['players'][number], 'memberId'>;

/**
 * The save that a captain's edits, by player id, come to. A mark that the other captain has changed since it
 * was edited is left out, and `overtaken` says so.
 */
export function saveOf(dugout: Dugout, edits: Record<string, MarkEdit>, now: number) {
  const players: AvailabilitySave['players'] = [];
  const overtaken: string[] = [];
  for (const [memberId, { state, seen, isFromReply, note: typed }] of Object.entries(edits)) {
    const held = dugout.availability.find((mark) => mark.memberId === memberId);
    const note = typed?.trim() || undefined;
    // Marking a player the same again ends a check-in made since, or makes a filled mark the captain's own.
    const endsCheckIn = state && isAway(state) && Boolean(checkInOf(dugout, memberId));
    let isMarked = state && (state !== held?.state || (!isFromReply && (endsCheckIn || held.isFromReply)));
    if (isMarked && held && seen !== undefined && seen !== held.state) {
      overtaken.push(overtakenMessage(dugout, held));
      isMarked = false;
    }
    if (isMarked || note) players.push({ memberId, note, ...(isMarked && { state, seen, isFromReply }) });
  }
  const savedAt = savedAtAfter(
    dugout.availability.map(({ updatedAt }) => updatedAt),
    now,
  );
  return { save: { players, savedAt }, overtaken };
}
