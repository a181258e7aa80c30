import { isUnsent, type Write } from '@floodlit/client/writes';
import { omit } from 'es-toolkit';
import { entryOf, isEntry, useWrites, writes } from '@/state';

/** Every entry that the server doesn't have, waiting or refused. */
export const useUnsentEntries = () =>
  useWrites().filter((write) => isEntry(write) && (isUnsent(write) || write.refusal));

export const isNewEvent = (write: Write) => entryOf(write).action === 'recordEvent';

export const isPossibleDuplicate = ({ refusal }: Write) => refusal?.code === 'possible_duplicate';

/** Whether `later` corrects or deletes the goal or card that `first` records, and so means nothing without it. */
export const dependsOn = (later: Write, first: Write) =>
  later.id !== first.id && isNewEvent(first) && later.params?.eventId === first.params?.eventId;

const dependantsOf = (write: Write) => writes.list().filter((later) => dependsOn(later, write));

export async function discardEntry(write: Write) {
  for (const { id } of [...dependantsOf(write), write]) await writes.dismiss(id);
}

/** Sends a refused entry again. A goal or a card takes with it the corrections that were refused for lack of it. */
export async function resendEntry(write: Write, changes?: Write['body']) {
  const refused = dependantsOf(write).filter(({ refusal }) => refusal);
  const corrections = refused.map(({ body = {} }) => omit(body, ['tappedAt']));
  // `seen` is dropped, since the refusal has shown its author the newer value.
  await writes.resend(write, Object.assign({}, ...corrections, changes, { seen: undefined }));
  for (const later of refused) await (later.body ? writes.dismiss(later.id) : writes.resend(later));
}
