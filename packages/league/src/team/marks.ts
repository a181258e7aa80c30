import { madeAt } from '../api';
import type { AvailabilitySave } from './entries';
import type { Availability, Dugout, SkippedMark } from './records';
import { nameAmong } from './selection';

type Squad = Pick<Dugout, 'matchId' | 'players' | 'availability'>;

export function overtakenMessage({ players }: Squad, { memberId, state, updatedBy }: Availability) {
  const [author, player] = [updatedBy, memberId].map((id) => nameAmong(players, id));
  return `${author} marked ${player} ${state.replace('_', ' ')} meanwhile, so that stays.`;
}

/**
 * Sorts a save's marks into those to store and those to skip. A mark is skipped if its player has left, or if the
 * stored one isn't what its author saw, was made later, or is a captain's own that a reply would replace. `leavers`
 * gives the names of those no longer in the squad.
 */
export function planMarks(
  squad: Squad,
  { players, savedAt }: AvailabilitySave,
  { authorId, now, leavers = [] }: { authorId: string; now: number; leavers?: Dugout['players'] },
) {
  const at = madeAt(savedAt, now);
  const marks: Omit<Availability, 'hasNote'>[] = [];
  const skipped: SkippedMark[] = [];
  for (const { memberId, state, seen, isFromReply } of players) {
    if (!state) continue;
    const held = squad.availability.find((mark) => mark.memberId === memberId);
    // One member's saves arrive in order, even if their phone's clock has been put back between them.
    const isNewer = held && held.updatedAt > at && held.updatedBy !== authorId;
    const mustStay = isNewer || (isFromReply && held && !held.isFromReply);
    const isUnseen = seen !== undefined && seen !== held?.state;
    if (!squad.players.some(({ id }) => id === memberId)) {
      skipped.push({ memberId, code: 'left', message: `${nameAmong(leavers, memberId)} has left the club.` });
    } else if (held && held.state !== state && (mustStay || isUnseen)) {
      skipped.push({ memberId, code: 'changed_meanwhile', message: overtakenMessage(squad, held) });
    } else if (!mustStay) {
      marks.push({
        matchId: squad.matchId,
        memberId,
        state,
        isFromReply,
        updatedBy: authorId,
        updatedAt: at,
      });
    }
  }
  return { marks, skipped };
}

/** The club's records as they will be once these saves have arrived. */
export const withMarks = (
  dugout: Dugout,
  saves: AvailabilitySave[],
  author: { authorId: string; now: number },
) =>
  saves.reduce((before, save): Dugout => {
    const { marks } = planMarks(before, save, author);
    const hasNote = (id: string) => before.availability.some((mark) => mark.memberId === id && mark.hasNote);
    return {
      ...before,
      availability: [
        ...before.availability.filter(({ memberId }) => !marks.some((mark) => mark.memberId === memberId)),
        ...marks.map((mark) => ({ ...mark, hasNote: hasNote(mark.memberId) })),
      ],
    };
  }, dugout);
