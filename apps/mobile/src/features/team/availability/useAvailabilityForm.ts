import { useAction } from '@floodlit/hooks/writes';
import type { Player } from '@floodlit/league/accounts';
import {
  availabilityOf,
  AvailabilitySave,
  checkInOf,
  currentSquad,
  marksFromReplies,
  saveOf,
  teamRoutes,
  type AvailabilityState,
  type MarkEdit,
} from '@floodlit/league/team';
import { useFormik } from 'formik';
import { serverNow, useQueuedWrites, useRefusedWrites } from '@/state';
import type { DugoutProps } from '../dugoutScreen';
import { inSquadOrder } from '../squadOrder';
import { queueSave } from './queue';

type Edits = Record<string, MarkEdit>;

export interface SquadRow {
  player: Player;
  state: AvailabilityState | undefined;
  /** Undefined while the note's field is closed. */
  note: string | undefined;
  isWaiting: boolean;
  isCheckedIn: boolean;
  hasSentNote: boolean;
}

/** The edits that made these saves, with every note's text. */
function editsBehind(saves: AvailabilitySave[]) {
  const edits: Edits = {};
  for (const { memberId, state, seen, isFromReply, note } of saves.flatMap(({ players }) => players)) {
    const earlier = edits[memberId] ?? {};
    edits[memberId] = {
      state: state ?? earlier.state,
      seen: earlier.state ? earlier.seen : seen,
      isFromReply: state ? isFromReply : earlier.isFromReply,
      note: [earlier.note, note].filter(Boolean).join('\n') || undefined,
    };
  }
  return edits;
}

/** A row shows the current edit, else a save that was refused, else what is queued or saved. */
export function useAvailabilityForm({ match, dugout }: DugoutProps) {
  const isOurs = ({ params }: { params: { id: string } }) => params.id === match.id;
  const queued = useQueuedWrites(teamRoutes.saveAvailability).filter(isOurs);
  const withdrawals = useQueuedWrites(teamRoutes.withdrawNote).filter(isOurs);
  const refused = useRefusedWrites(teamRoutes.saveAvailability).filter(
    (write) => isOurs(write) && !write.refusal.skipped,
  );
  const restored = editsBehind(refused.map(({ body }) => AvailabilitySave.parse(body)));
  const form = useFormik<Edits>({ initialValues: {}, onSubmit: (): Promise<void> => saving.run() });
  const edits = { ...restored, ...form.values };
  const { save, overtaken } = saveOf(dugout, edits, serverNow());

  const saving = useAction(async () => {
    const { data: body, error } = AvailabilitySave.safeParse(saveOf(dugout, edits, serverNow()).save);
    if (error) throw new Error(error.issues[0]?.message);
    await queueSave(match, body);
    form.resetForm();
    await Promise.all(refused.map(({ dismiss }) => dismiss()));
  });

  const rows = inSquadOrder(currentSquad(dugout)).map((player): SquadRow => {
    const isTheirs = ({ memberId }: { memberId: string | null }) => memberId === player.id;
    return {
      player,
      state: save.players.find(isTheirs)?.state ?? availabilityOf(dugout, player.id),
      note: edits[player.id]?.note,
      isWaiting: queued.some(({ isWaiting, body }) => isWaiting && body.players.some(isTheirs)),
      isCheckedIn: Boolean(checkInOf(dugout, player.id)),
      hasSentNote:
        dugout.notes.some(isTheirs) || queued.some(({ body }) => body.players.find(isTheirs)?.note),
    };
  });

  function edit(changes: (MarkEdit & { player: Player })[]) {
    // A picked state is the captain's own, even in a row that was filled.
    const markOf = (id: string, { state, isFromReply }: MarkEdit) =>
      state && { seen: availabilityOf(dugout, id) ?? null, isFromReply };
    void form.setValues((typed) => ({
      ...typed,
      ...Object.fromEntries(
        changes.map(({ player: { id }, ...change }) => [
          id,
          { ...(typed[id] ?? restored[id]), ...change, ...markOf(id, change) },
        ]),
      ),
    }));
  }

  const toFill = marksFromReplies(dugout).filter(({ player, state }) => {
    const edited = edits[player.id];
    return !edited?.state || (edited.isFromReply && edited.state !== state);
  });

  return {
    rows,
    edit,
    toFill: toFill.length,
    fill: () => edit(toFill.map((mark) => ({ ...mark, isFromReply: true }))),
    overtaken,
    isChanged: save.players.length > 0,
    progress: [...queued, ...withdrawals].find(({ isWaiting }) => isWaiting)?.progress,
    busy: saving.busy || queued.some(({ state }) => state === 'sending'),
    failure: saving.failure,
    submit: () => void form.submitForm(),
  };
}
