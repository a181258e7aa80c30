import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import {
  defaultMinute,
  EventKind,
  isGoal,
  Minute,
  playerClubOf,
  scoreText,
  type Match,
  type MatchEvent,
} from '@floodlit/league/matches';
import { clsx } from 'clsx';
import { useState } from 'react';
import { IoStopwatchOutline } from 'react-icons/io5';
import { Crest, IncidentIcon } from '@/shared/football';
import { typedNumber, useRecordId } from '@/shared/forms';
import { Button, Notice, Sheet } from '@/shared/ui';
import { feed, useArenaName, useClubs, useSides } from '@/state';
import { signingWarning } from '../corrections/signing';
import { recordEvent } from './entries';
import { PlayerTiles } from './PlayerTiles';

type Happening = Pick<MatchEvent, 'type' | 'clubId'>;

interface Props {
  match: Match;
  onClose: () => void;
}

const TILE_BORDERS: Record<EventKind, string> = {
  goal: 'border-lime/40',
  own_goal: 'border-muted',
  yellow: 'border-yellow/40',
  red: 'border-red/40',
};

/** The last step of a goal or a card: a tap on a player records it. */
export function WhoSheet({ match, happening, onClose }: Props & { happening: Happening }) {
  const { clubOf } = useClubs();
  const id = useRecordId();
  const [typed, setTyped] = useState(() => String(defaultMinute(match, feed.clock.now())));
  const { data: minute, error } = Minute.safeParse(typedNumber(typed));
  const what = `${INCIDENT_NAMES[happening.type]} for ${clubOf(happening.clubId).name}`;
  const warning = isGoal(happening) && signingWarning(match);

  const { run: finish, failure } = useAction(async (playerId: string | null) => {
    if (!minute) return;
    await recordEvent(match, id, { ...happening, playerId, minute }, `${what}, ${minute}'`);
    onClose();
  });

  const problem = error?.issues[0]?.message ?? failure;
  const footer = problem ? (
    <Notice>{problem}</Notice>
  ) : (
    isGoal(happening) && <Button onClick={() => finish(null)}>Record now, scorer later</Button>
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
      {warning && <Notice tone="yellow">{warning}</Notice>}
      <PlayerTiles match={match} event={happening} onPick={finish} />
    </Sheet>
  );
}

/** Big tiles, a column for each club, so that one tap says both what happened and whose player did it. */
export function RecordSheet({ match, onClose }: Props) {
  const arenaName = useArenaName();
  const { home, away } = useSides(match);
  const [happening, setHappening] = useState<Happening>();
  if (happening) return <WhoSheet match={match} happening={happening} onClose={onClose} />;

  function choose(type: EventKind, clubId: string) {
    // An own goal by a club's player is credited to the other club.
    setHappening({ type, clubId: playerClubOf(match, { type, clubId }) });
  }

  return (
    <Sheet
      title="What happened?"
      detail={`${arenaName(match.arena)} · ${home.shortName} ${scoreText(match)} ${away.shortName}`}
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-3">
        {[home, away].map((club) => (
          <div key={club.id} role="group" aria-label={club.name} className="grid grid-cols-1 gap-2">
            <h3 className="flex items-center gap-1.5 text-sm font-semibold">
              <Crest club={club} size={24} />
              <span className="truncate">{club.name}</span>
            </h3>
            {EventKind.options.map((type) => (
              <button
                key={type}
                type="button"
                className={clsx(
                  'flex min-h-21 flex-col justify-between rounded-2xl border bg-raised p-3 text-left font-bold',
                  TILE_BORDERS[type],
                )}
                onClick={() => choose(type, club.id)}
              >
                <span className="flex w-full items-start justify-between text-lime">
                  <IncidentIcon incident={type} size={26} />
                  <span aria-hidden className="text-xs font-semibold text-secondary">
                    {type === 'own_goal' && 'by '}
                    {club.shortName}
                  </span>
                </span>
                {INCIDENT_NAMES[type]}
              </button>
            ))}
          </div>
        ))}
      </div>
    </Sheet>
  );
}
