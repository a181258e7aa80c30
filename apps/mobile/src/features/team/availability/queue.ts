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

/** `over` applies this phone's unsent availability marks to a club's records. */
export function useQueuedMarks() {
  const authorId = useMember().id;
  const queued = useQueuedWrites(teamRoutes.saveAvailability);
  const savesFor = (matchId: string) =>
    queued.filter(({ params }) => params.id === matchId).map(({ body }) => AvailabilitySave.parse(body));
  return {
    hasAny: (matchId: string) => savesFor(matchId).length > 0,
    over: (dugout: Dugout) => withMarks(dugout, savesFor(dugout.matchId), { authorId, now: serverNow() }),
  };
}

/** The club's records with this phone's queued marks and withdrawals laid over them. */
export function useWithQueued(dugout: Dugout | undefined) {
  const marks = useQueuedMarks();
  const withdrawn = useQueuedWrites(teamRoutes.withdrawNote).map(({ params }) => params.noteId);
  return (
    dugout && {
      ...marks.over(dugout),
      notes: dugout.notes.filter(({ noteId }) => !withdrawn.includes(noteId)),
    }
  );
}
