import type { Write } from '@floodlit/client/writes';
import { useAction } from '@floodlit/hooks/writes';
import { timeLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { IoCheckmarkCircleOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, ConfirmSheet, IconButton, Callout, Sheet, useSheets, type OpenSheet } from '@/shared/ui';
import { entryOf, feed, useTimeZone } from '@/state';
import { PlayerTiles } from '../recording/PlayerTiles';
import {
  dependsOn,
  discardEntry,
  isNewEvent,
  isPossibleDuplicate,
  resendEntry,
  useUnsentEntries,
} from './entries';

/** The refused entries that need a decision. Their corrections follow it. */
export function useRefusedEntries() {
  const refused = useUnsentEntries().filter(({ refusal }) => refusal);
  return refused.filter((write) => !refused.some((first) => dependsOn(write, first)));
}

function OtherPlayerSheet({ match, write, onClose }: { match: Match; write: Write; onClose: () => void }) {
  const entry = entryOf(write);
  const { run, failure } = useAction((playerId: string) =>
    resendEntry(write, { playerId, assistId: null }).then(onClose),
  );
  return (
    <Sheet
      title="Who was it?"
      detail={write.label}
      footer={failure && <Callout>{failure}</Callout>}
      onClose={onClose}
    >
      {entry.action === 'recordEvent' && <PlayerTiles match={match} event={entry} onPick={run} />}
    </Sheet>
  );
}

function EntryRow({ write, open }: { write: Write; open: OpenSheet }) {
  const { label, refusal, params } = write;
  const match = feed.matches.row(String(params?.id));
  const askToDiscard = () =>
    open(ConfirmSheet, {
      title: 'Discard this?',
      detail: label,
      children: refusal
        ? 'It won’t be recorded.'
        : 'It won’t be sent again. If it has arrived already, you will find it in the match’s timeline.',
      action: 'Discard',
      done: 'Discarded',
      onConfirm: () => discardEntry(write),
    });
  return (
    <li className="row pr-2">
      <span className="shrink-0 text-sm tabular-nums text-secondary">
        {timeLabel(entryOf(write).tappedAt ?? write.order + feed.clock.offset(), useTimeZone())}
      </span>
      <div className="min-w-0 flex-1 text-sm">
        <p className="font-semibold">{label}</p>
        {refusal && <p className="text-redText">{refusal.message}</p>}
        {refusal && match && isNewEvent(write) && (
          <Button kind="link" onClick={() => open(OtherPlayerSheet, { match, write })}>
            Choose another player
          </Button>
        )}
      </div>
      <IconButton
        icon={IoTrashOutline}
        label={`Discard ${label}`}
        className="text-secondary"
        onClick={askToDiscard}
      />
    </li>
  );
}

/** The entries that the server doesn't have, in the order in which they were tapped. */
export function EntriesSheet({ onClose }: { onClose: () => void }) {
  const { sheet, open } = useSheets();
  const entries = useUnsentEntries();
  const refused = useRefusedEntries().filter((write) => !isPossibleDuplicate(write));
  const { run, busy, failure } = useAction(async () => {
    for (const write of refused) await resendEntry(write);
    onClose();
  });
  const footer = refused.length > 0 && (
    <>
      {failure && <Callout>{failure}</Callout>}
      <Button busy={busy} onClick={() => run()}>
        Send again
      </Button>
    </>
  );
  return (
    sheet ?? (
      <Sheet
        title="Unsent entries"
        detail="Kept on this device with their times, even if you close the console."
        footer={footer}
        onClose={onClose}
      >
        {entries.length === 0 ? (
          <Callout tone="green" icon={IoCheckmarkCircleOutline}>
            Nothing is left to send.
          </Callout>
        ) : (
          <ul className="sheet-rows">
            {entries.map((write) => (
              <EntryRow key={write.id} write={write} open={open} />
            ))}
          </ul>
        )}
      </Sheet>
    )
  );
}
