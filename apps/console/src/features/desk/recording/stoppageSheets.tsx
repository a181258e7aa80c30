import { deskRoutes } from '@floodlit/league/desk';
import { currentStoppage, scoreText, type Match, type Stoppage } from '@floodlit/league/matches';
import { useState } from 'react';
import { IoPlay } from 'react-icons/io5';
import { ChoiceField, FormSheet, useRecordId } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { feed, queueEntry, useSides } from '@/state';
import { ReasonField } from '../match/ReasonField';
import { WhenSheet } from './WhenSheet';

interface Props {
  match: Match;
  onClose: () => void;
}

const USUAL_REASONS = Object.fromEntries(
  ['Injury', 'Weather', 'Floodlights'].map((reason) => [reason, reason]),
);

const ReasonFields = () => (
  <>
    <ChoiceField name="reason" label="What happened?" options={USUAL_REASONS} />
    <ReasonField />
  </>
);

/** `onAbandon` is for those who may abandon a match. */
export function StopPlaySheet({ match, onAbandon, onClose }: Props & { onAbandon?: () => void }) {
  const { title } = useSides(match);
  const stoppageId = useRecordId();
  // Play stopped when the sheet opened, however long the reason takes to type.
  const [tappedAt] = useState(() => new Date(feed.clock.now()).toISOString());
  return (
    <FormSheet
      title="Stop play"
      detail={title}
      action="Stop the clock"
      done="Play stopped"
      schema={deskRoutes.stopPlay.body}
      initial={{ reason: '' }}
      onSubmit={({ reason }) =>
        queueEntry(match, { action: 'stopPlay', stoppageId, reason, tappedAt }, `Play stopped in ${title}`)
      }
      onClose={onClose}
    >
      <ReasonFields />
      {onAbandon && (
        <Button small kind="danger" onClick={onAbandon}>
          Abandon the match
        </Button>
      )}
    </FormSheet>
  );
}

export function ResumePlaySheet({ match, stoppage, onClose }: Props & { stoppage: Stoppage }) {
  const { title } = useSides(match);
  return (
    <WhenSheet
      title="Resume play"
      detail={title}
      icon={IoPlay}
      nowAction="Resume play now"
      onRecord={(at) =>
        queueEntry(match, { action: 'resumePlay', stoppageId: stoppage.id, at }, `Play resumed in ${title}`)
      }
      onClose={onClose}
    >
      <p className="text-secondary">The clock runs on from where it stopped.</p>
    </WhenSheet>
  );
}

export function AbandonSheet({ match, onClose }: Props) {
  const { title } = useSides(match);
  return (
    <FormSheet
      danger
      title="Abandon this match?"
      detail={title}
      action="Abandon"
      done="Match abandoned"
      schema={deskRoutes.callOff.body}
      initial={{ kind: 'abandoned', reason: currentStoppage(match)?.reason ?? '' }}
      onSubmit={({ reason }) =>
        queueEntry(match, { action: 'callOff', kind: 'abandoned', reason }, `Abandoning ${title}`)
      }
      onClose={onClose}
    >
      <p className="text-secondary">
        Its score won’t count, and a replay waits in the Inbox for a date. If {scoreText(match)} is to stand,
        blow full time instead.
      </p>
      <ReasonFields />
    </FormSheet>
  );
}
