import { pathOf } from '@floodlit/client/http';
import type { Match } from '@floodlit/league/matches';
import { AvailabilitySave, teamRoutes, withMarks, type Dugout } from '@floodlit/league/team';
import { queueWrite, serverNow, useMember, useQueuedWrites } from '@/state';

/** Saves and withdrawals share a record, so that they arrive in the order made. */
const about = ({ id }: Match, label: string) => ({
  label,
  record: pathOf(teamRoutes.saveAvailability, { params: { id } }),
  refreshes: ['team'] as const,
  form: `/team/${id}/availability`,
});

export const queueSave = (match: Match, body: AvailabilitySave) =>
  queueWrite(
    teamRoutes.saveAvailability,
    { params: { id: match.id }, body },
    about(match, `Availability for week ${match.week}`),
  );

export const queueWithdrawal = (match: Match, noteId: string) =>
  queueWrite(
    teamRoutes.withdrawNote,
    { params: { id: match.id, noteId } },
    about(match, 'Withdrawal of a note'),
  );

/** The club's records with this phone's queued marks and withdrawals laid over them. */
export function useWithQueued(dugout: Dugout | undefined) {
  const authorId = useMember().id;
  const saves = useQueuedWrites(teamRoutes.saveAvailability).filter(
    ({ params }) => params.id === dugout?.matchId,
  );
  const withdrawn = useQueuedWrites(teamRoutes.withdrawNote).map(({ params }) => params.noteId);
  return (
    dugout && {
      ...withMarks(
        dugout,
        saves.map(({ body }) => AvailabilitySave.parse(body)),
        { authorId, now: serverNow() },
      ),
      notes: dugout.notes.filter(({ noteId }) => !withdrawn.includes(noteId)),
    }
  );
}
