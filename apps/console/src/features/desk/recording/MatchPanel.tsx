import { isInPlay, nextWhistles, WHISTLES, type Match, type Snapshot } from '@floodlit/league/matches';
import { IoAdd, IoFootball } from 'react-icons/io5';
import { Link } from 'wouter';
import { Bone, Button, Chevron, useSheets } from '@/shared/ui';
import { useSides } from '@/state';
import { useUnsentEntries } from './entries';
import { Latest } from './Latest';
import { RecordSheet, WhoSheet } from './RecordSheet';
import { Scoreboard } from './Scoreboard';
import { useSquad } from './squads';
import { WHISTLE_LOOKS, WhistleSheet } from './WhistleSheet';

export const PanelSkeleton = () => (
  <div className="card grid grid-cols-2 gap-2 p-3">
    <Bone className="col-span-2 h-20" />
    <Bone className="h-13" />
    <Bone className="h-13" />
    <Bone className="col-span-2 h-11" />
  </div>
);

/** A match's score, with everything that can happen to it next. `linked` makes the score open its page. */
export function MatchPanel({ match, linked }: { match: Match | Snapshot; linked?: boolean }) {
  const { home, away } = useSides(match);
  const { sheet, open } = useSheets();
  const sending = useUnsentEntries().findLast(
    ({ record, state }) => record === match.id && state === 'sending',
  );
  // Read now, so that the players are at hand for a goal even if the signal has gone by then.
  useSquad(match.id, home.id);
  useSquad(match.id, away.id);

  return (
    <div className="card">
      {linked ? (
        <Link href={`/matches/${match.id}`} className="relative block rounded-t-2xl">
          <Scoreboard match={match} />
          <span className="absolute right-2.5 top-7">
            <Chevron />
          </span>
        </Link>
      ) : (
        <Scoreboard match={match} />
      )}
      <div className="flex flex-wrap gap-2 p-3 empty:hidden">
        {isInPlay(match) && (
          <div className="grid w-full grid-cols-2 gap-2">
            {[home, away].map(({ id, shortName }) => (
              <Button
                key={id}
                icon={IoFootball}
                className="!gap-1 whitespace-nowrap !px-0"
                onClick={() => open(WhoSheet, { match, happening: { type: 'goal', clubId: id } })}
              >
                Goal {shortName}
              </Button>
            ))}
          </div>
        )}
        {match.actualKickoff && (
          <Button
            small
            kind="secondary"
            icon={IoAdd}
            aria-label="Add event"
            className="flex-auto !px-2"
            onClick={() => open(RecordSheet, { match })}
          >
            {isInPlay(match) ? 'Event' : 'Add event'}
          </Button>
        )}
        {nextWhistles(match).map((whistle) => (
          <Button
            key={whistle}
            small={isInPlay(match)}
            kind={isInPlay(match) ? 'secondary' : 'primary'}
            icon={match.status === 'live' ? undefined : WHISTLE_LOOKS[whistle].icon}
            className="flex-auto !px-2"
            onClick={() => open(WhistleSheet, { match, whistle })}
          >
            {WHISTLES[whistle].label}
          </Button>
        ))}
      </div>
      <div className="flex min-h-[45px] items-center gap-x-3 border-t border-raised px-3 text-sm empty:hidden">
        {sending ? (
          <p role="status" className="truncate text-yellow">
            Saving: {sending.label}
          </p>
        ) : (
          'events' in match && <Latest match={match} open={open} />
        )}
      </div>
      {sheet}
    </div>
  );
}
