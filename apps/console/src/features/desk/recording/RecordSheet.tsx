import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { EventKind, playerClubOf, scoreText, type Match } from '@floodlit/league/matches';
import { clsx } from 'clsx';
import { useState } from 'react';
import { Crest, IncidentIcon } from '@/shared/football';
import { Sheet } from '@/shared/ui';
import { useArenaName, useSides } from '@/state';
import { WhoSheet, type Happening } from './WhoSheet';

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
