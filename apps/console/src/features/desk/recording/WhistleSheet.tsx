import { useAction } from '@floodlit/hooks/writes';
import { daysUntil } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import { WHISTLES, type Match, type Whistle } from '@floodlit/league/matches';
import { useState } from 'react';
import type { IconType } from 'react-icons';
import { IoFlag, IoPause, IoPlay } from 'react-icons/io5';
import { dayAndTime } from '@/shared/football';
import { FormSheet, TimeField, useLeagueTime } from '@/shared/forms';
import { Button, Notice, Sheet } from '@/shared/ui';
import { feed, save, useSides, useTimeZone } from '@/state';
import { recordWhistle } from './entries';

export const WHISTLE_LOOKS: Record<Whistle, { icon: IconType; effect: string }> = {
  kickoff: { icon: IoPlay, effect: 'The clock starts on every member’s phone, and the lineups lock.' },
  halftime: { icon: IoPause, effect: 'The clock stops until you start the second half.' },
  resume: { icon: IoPlay, effect: 'The clock runs on from where it stopped.' },
  fulltime: { icon: IoFlag, effect: 'The match ends, and both captains are asked to sign the result.' },
};

/** Asks before a whistle, since one from a pocket would reach every member. It can also be back-dated. */
export function WhistleSheet({
  match,
  whistle,
  onClose,
}: {
  match: Match;
  whistle: Whistle;
  onClose: () => void;
}) {
  const { label, status } = WHISTLES[whistle];
  const { icon, effect } = WHISTLE_LOOKS[whistle];
  const { title } = useSides(match);
  const { toText, toInstant } = useLeagueTime();
  const [isEarlier, setIsEarlier] = useState(false);
  const timeZone = useTimeZone();
  const isWrongDay =
    whistle === 'kickoff' && daysUntil(match.scheduledKickoff, timeZone, feed.clock.now()) !== 0;
  const sheet = { title: label, detail: title, onClose };

  const blowNow = useAction(() => recordWhistle(match, whistle, `${label} in ${title}`).then(onClose));

  if (isEarlier) {
    return (
      <FormSheet
        {...sheet}
        action="Record at this time"
        done={`${label} recorded`}
        schema={deskRoutes.correctWhistle.body}
        initial={{ at: toText(feed.clock.now()) }}
        read={({ at }) => ({ at: toInstant(at) })}
        onSubmit={({ at }) =>
          save(
            deskRoutes.setStatus,
            { params: { id: match.id }, body: { status, from: match.status, at } },
            label,
          )
        }
      >
        <TimeField name="at" label="When the whistle went" />
      </FormSheet>
    );
  }
  return (
    <Sheet {...sheet}>
      <p className="text-secondary">{effect}</p>
      {isWrongDay && (
        <Notice tone="yellow">
          This match is set for {dayAndTime(match.scheduledKickoff, timeZone)}, not for today.
        </Notice>
      )}
      {blowNow.failure && <Notice>{blowNow.failure}</Notice>}
      <div className="grid gap-2">
        <Button kind="secondary" onClick={() => setIsEarlier(true)}>
          It was earlier
        </Button>
        <Button icon={icon} onClick={() => blowNow.run()}>
          {label} now
        </Button>
      </div>
    </Sheet>
  );
}
