import type { Player } from '@floodlit/league/accounts';
import { AvailabilitySave, currentSquad, teamRoutes, type AvailabilityState } from '@floodlit/league/team';
import { useFormik } from 'formik';
import { useAction } from '@/shared/useAction';
import { queueWrite, serverNow, useQueuedWrites } from '@/state';
import type { DugoutProps } from '../dugoutScreen';
import { inSquadOrder } from '../squadOrder';

export interface RowEdit {
  state?: AvailabilityState;
  /** Undefined while the note's field is closed. */
  note?: string;
}

export interface SquadRow extends RowEdit {
  player: Player;
  isChanged: boolean;
  isWaiting: boolean;
  hasSentNote: boolean;
}

/** Each player's row: what the server holds, under the saves still on their way, under what isn't saved yet. */
export function useAvailabilityForm({ match, dugout }: DugoutProps) {
  const queued = useQueuedWrites(teamRoutes.saveAvailability)
    .filter(({ params }) => params.id === match.id)
    .flatMap(({ body, isWaiting }) => body.players.map((row) => ({ ...row, isWaiting })));

  const rowsWith = (edits: Record<string, RowEdit>) =>
    inSquadOrder(currentSquad(dugout)).map((player): SquadRow => {
      const held = dugout.availability.find(({ memberId }) => memberId === player.id);
      const unsent = queued.filter(({ memberId }) => memberId === player.id);
      const saved = unsent.at(-1)?.state ?? held?.state;
      const { state = saved, note } = edits[player.id] ?? {};
      return {
        player,
        state,
        note,
        isChanged: state !== saved || Boolean(note?.trim()),
        isWaiting: unsent.some(({ isWaiting }) => isWaiting),
        hasSentNote: Boolean(held?.hasNote) || unsent.some((row) => row.note),
      };
    });

  const form = useFormik<Record<string, RowEdit>>({
    initialValues: {},
    onSubmit: (edits, { resetForm }) =>
      saving.run(
        rowsWith(edits).filter((row) => row.isChanged),
        resetForm,
      ),
  });

  const saving = useAction(async (changed: SquadRow[], onQueued: () => void) => {
    const unmarked = changed.find(({ state }) => !state);
    if (unmarked) throw new Error(`Choose ${unmarked.player.name}'s availability to send the note.`);
    const { data: body, error } = AvailabilitySave.safeParse({
      players: changed.map(({ player, state, note }) => ({ memberId: player.id, state, note })),
      savedAt: new Date(serverNow()).toISOString(),
    });
    if (error) throw new Error(error.issues[0]?.message);
    const about = { label: `Availability for week ${match.week}`, refreshes: ['team' as const] };
    await queueWrite(teamRoutes.saveAvailability, { params: { id: match.id }, body }, about);
    onQueued();
  });

  const rows = rowsWith(form.values);
  return {
    rows,
    isChanged: rows.some((row) => row.isChanged),
    isWaiting: rows.some((row) => row.isWaiting),
    busy: saving.busy || queued.some(({ isWaiting }) => !isWaiting),
    failure: saving.failure,
    submit: () => void form.submitForm(),
    edit: (players: Player[], change: RowEdit) =>
      void form.setValues((edits) => ({
        ...edits,
        ...Object.fromEntries(players.map(({ id }) => [id, { ...edits[id], ...change }])),
      })),
  };
}
