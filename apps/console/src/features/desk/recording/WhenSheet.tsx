import { useAction } from '@floodlit/hooks/writes';
import { timeLabel } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import { useState } from 'react';
import type { IconType } from 'react-icons';
import { FormSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button, Callout, Sheet, type SheetProps } from '@/shared/ui';
import { feed, useTimeZone } from '@/state';

interface Props extends SheetProps {
  icon: IconType;
  /** The button that records it now, unless it is too late for that. */
  nowAction?: string;
  /** When it should have happened, if it seems to have been forgotten. */
  dueAt?: string;
  /** Without `at`, it happened now. */
  onRecord: (at?: string) => Promise<unknown>;
}

/** Asks before the clock starts or stops, since a tap from a pocket would reach every member. It can be back-dated. */
export function WhenSheet({ icon, nowAction, dueAt, onRecord, children, ...sheet }: Props) {
  const timeZone = useTimeZone();
  const { toText, toInstant } = useLeagueTime();
  const [suggested, setSuggested] = useState<string>();
  const { run, failure } = useAction((at?: string) => onRecord(at).then(sheet.onClose));

  if (suggested) {
    return (
      <FormSheet
        {...sheet}
        action="Record at this time"
        done="Time recorded"
        schema={deskRoutes.correctWhistle.body}
        initial={{ at: toText(suggested) }}
        read={({ at }) => ({ at: toInstant(at, suggested) })}
        onSubmit={({ at }) => onRecord(at)}
      >
        <TimeField name="at" label="When the whistle went" />
      </FormSheet>
    );
  }
  return (
    <Sheet {...sheet}>
      {children}
      {failure && <Callout>{failure}</Callout>}
      <div className="grid gap-2">
        <Button
          kind="secondary"
          onClick={() => setSuggested(dueAt ?? new Date(feed.clock.now()).toISOString())}
        >
          {dueAt ? 'At another time' : 'It was earlier'}
        </Button>
        {nowAction && (
          <Button
            kind={dueAt ? 'secondary' : 'primary'}
            icon={dueAt ? undefined : icon}
            onClick={() => run()}
          >
            {nowAction}
          </Button>
        )}
        {dueAt && (
          <Button icon={icon} onClick={() => run(dueAt)}>
            {sheet.title} at {timeLabel(dueAt, timeZone)}
          </Button>
        )}
      </div>
    </Sheet>
  );
}
