import {
  currentStoppage,
  isInPlay,
  nextWhistles,
  WHISTLES,
  type Match,
  type Whistle,
} from '@floodlit/league/matches';
import type { ComponentProps } from 'react';
import { IoAdd, IoFootball, IoPlay } from 'react-icons/io5';
import { useMatchState, useRunsLeague } from '@/shared/football';
import { Button, type OpenSheet } from '@/shared/ui';
import { useSides } from '@/state';
import { RecordSheet } from './RecordSheet';
import { AbandonSheet, ResumePlaySheet, StopPlaySheet } from './stoppageSheets';
import { WHISTLE_LOOKS, WhistleSheet } from './WhistleSheet';
import { WhoSheet } from './WhoSheet';

const SmallButton = (button: ComponentProps<typeof Button>) => (
  <Button small kind="secondary" className="flex-auto !gap-0.5 !px-2 max-[374px]:basis-2/5" {...button} />
);

/** The buttons for whatever can happen next in a match. */
export function Controls({ match, open }: { match: Match; open: OpenSheet }) {
  const { home, away } = useSides(match);
  const state = useMatchState(match);
  const stoppage = currentStoppage(match);
  const abandon = useRunsLeague() ? () => open(AbandonSheet, { match }) : undefined;
  const blow = (whistle: Whistle) => () => open(WhistleSheet, { match, whistle });
  const isPlaying = isInPlay(match) && state !== 'awaitingResult';
  const whistles = nextWhistles(match);
  const mainWhistle = state === 'awaitingResult' ? 'fulltime' : whistles.find((next) => next === 'kickoff');

  return (
    <>
      {isPlaying && (
        <div className="grid w-full grid-cols-2 gap-2">
          {[home, away].map(({ id, shortName }) => (
            <Button
              key={id}
              kind={stoppage ? 'secondary' : 'primary'}
              icon={IoFootball}
              className="!gap-1 whitespace-nowrap !px-0 max-[359px]:*:hidden"
              onClick={() => open(WhoSheet, { match, happening: { type: 'goal', clubId: id } })}
            >
              Goal {shortName}
            </Button>
          ))}
        </div>
      )}
      {isPlaying && stoppage && (
        <Button
          icon={IoPlay}
          className="w-full [&~button]:basis-2/5"
          onClick={() => open(ResumePlaySheet, { match, stoppage })}
        >
          Resume play
        </Button>
      )}
      {mainWhistle && (
        <Button icon={WHISTLE_LOOKS[mainWhistle].icon} className="w-full" onClick={blow(mainWhistle)}>
          {WHISTLES[mainWhistle].label}
        </Button>
      )}
      {match.actualKickoff && (
        <SmallButton icon={IoAdd} aria-label="Add event" onClick={() => open(RecordSheet, { match })}>
          {isPlaying ? 'Event' : 'Add event'}
        </SmallButton>
      )}
      {state === 'live' && (
        <SmallButton
          aria-label="Stop play"
          onClick={() => open(StopPlaySheet, { match, onAbandon: abandon })}
        >
          Stop
        </SmallButton>
      )}
      {isInPlay(match) && state !== 'live' && abandon && <SmallButton onClick={abandon}>Abandon</SmallButton>}
      {isPlaying &&
        whistles.map((whistle) => (
          <SmallButton key={whistle} onClick={blow(whistle)}>
            {WHISTLES[whistle].label}
          </SmallButton>
        ))}
    </>
  );
}
