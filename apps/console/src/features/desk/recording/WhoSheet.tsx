import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { EntryRefused, type NewEvent } from '@floodlit/league/desk';
import {
  defaultMinute,
  halfOfMinute,
  halftimeMinute,
  isGoal,
  Minute,
  missingWhistle,
  type Match,
  type MatchEvent,
} from '@floodlit/league/matches';
import { useState } from 'react';
import { IoStopwatchOutline } from 'react-icons/io5';
import { typedNumber, useRecordId } from '@/shared/forms';
import { Button, ButtonPair, Callout, Sheet } from '@/shared/ui';
import { asShown, feed, ownEventIds, queueEntry, useClubs } from '@/state';
import { signingWarning } from '../corrections/signing';
import { restartTimeOf } from './missedWhistles';
import { PlayerTiles } from './PlayerTiles';
import { useWhistle } from './WhistleSheet';

export type Happening = Pick<MatchEvent, 'type' | 'clubId'>;

type Answers = Pick<NewEvent, 'playerId' | 'half' | 'keepBoth'>;

interface Question {
  about: 'half' | 'duplicate';
  text: string;
  answers: Answers;
}

/** What to ask when the whistles and the minute don't settle the half. */
function halfQuestion(match: Match, minute: number) {
  if (halfOfMinute(match, minute) && !missingWhistle(match, minute)) return null;
  const halftime = `Half-time came at ${halftimeMinute(match)}'`;
  return match.status === 'halftime'
    ? `${halftime}, and nobody has started the second half. Choosing it starts the clock again.`
    : `${halftime}, so both halves have a part of that minute.`;
}

/** The last step of a goal or a card: a tap on a player records it, unless that raises a question. */
export function WhoSheet({
  match,
  happening,
  onClose,
}: {
  match: Match;
  happening: Happening;
  onClose: () => void;
}) {
  const { clubOf } = useClubs();
  const eventId = useRecordId();
  const blowAtHalftime = useWhistle({ ...match, status: 'halftime' });
  const [typed, setTyped] = useState(() => String(defaultMinute(match, feed.clock.now())));
  const [question, setQuestion] = useState<Question>();
  const { data: minute, error } = Minute.safeParse(typedNumber(typed));
  const what = `${INCIDENT_NAMES[happening.type]} for ${clubOf(happening.clubId).name}`;
  const warning = isGoal(happening) && signingWarning(match);

  const { run, failure } = useAction(async (answers: Answers) => {
    if (!minute) return;
    const shown = asShown(match);
    const text = !answers.half && halfQuestion(shown, minute);
    if (text) return setQuestion({ about: 'half', text, answers });
    try {
      const entry = { ...happening, ...answers, eventId, minute, seenEventIds: ownEventIds(shown) };
      await queueEntry(match, { action: 'recordEvent', ...entry }, `${what}, ${minute}'`);
    } catch (refusal) {
      if (refusal instanceof EntryRefused && refusal.code === 'possible_duplicate')
        return setQuestion({ about: 'duplicate', text: refusal.message, answers });
      setQuestion(undefined);
      throw refusal;
    }
    if (answers.half === 2 && shown.status === 'halftime')
      await blowAtHalftime('resume', restartTimeOf(shown, minute, feed.clock.now()));
    onClose();
  });

  if (question) {
    const { about, text, answers } = question;
    return (
      <Sheet
        key={about}
        title={about === 'half' ? 'Which half?' : 'Already recorded?'}
        detail={`${what}, ${minute}'`}
        onClose={onClose}
      >
        <p className="text-secondary">{text}</p>
        {about === 'half' ? (
          <ButtonPair>
            <Button kind="secondary" onClick={() => run({ ...answers, half: 1 })}>
              First half
            </Button>
            <Button kind="secondary" onClick={() => run({ ...answers, half: 2 })}>
              Second half
            </Button>
          </ButtonPair>
        ) : (
          <ButtonPair>
            <Button kind="secondary" onClick={onClose}>
              Discard mine
            </Button>
            <Button kind="secondary" onClick={() => run({ ...answers, keepBoth: true })}>
              Keep both
            </Button>
          </ButtonPair>
        )}
      </Sheet>
    );
  }

  const problem = error?.issues[0]?.message ?? failure;
  const footer = (problem ?? isGoal(happening)) && (
    <>
      {problem && <Callout>{problem}</Callout>}
      {isGoal(happening) && <Button onClick={() => run({ playerId: null })}>Record now, scorer later</Button>}
    </>
  );
  return (
    <Sheet
      title={isGoal(happening) ? 'Who scored?' : 'Who got the card?'}
      detail={what}
      footer={footer}
      onClose={onClose}
    >
      <label className="well text-sm font-semibold">
        <IoStopwatchOutline aria-hidden size={20} />
        Minute
        <input
          inputMode="numeric"
          aria-invalid={!minute}
          value={typed}
          onFocus={({ target }) => target.select()}
          onChange={({ target }) => setTyped(target.value)}
        />
      </label>
      {warning && <Callout tone="yellow">{warning}</Callout>}
      <PlayerTiles match={match} event={happening} onPick={(playerId) => run({ playerId })} />
    </Sheet>
  );
}
