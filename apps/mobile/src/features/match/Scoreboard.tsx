import type { MatchState } from '@floodlit/client/wording';
import { isInPlay, isOver, type Match, type Snapshot } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ClockPill,
  FaceOff,
  isOff,
  KickoffTime,
  LiveLabel,
  Scoreline,
  showsClock,
  StatePill,
  useOpen,
  type Opponents,
} from '@/shared/football';
import { Pill, type IconName } from '@/shared/ui';
import { HalvesBar } from './HalvesBar';
import { RedCards } from './RedCards';

const ICONS: Partial<Record<MatchState, IconName>> = {
  awarded: 'ribbon-outline',
  signed: 'checkmark-circle',
};

function Standing({ state }: { state: MatchState }) {
  return showsClock(state) ? <LiveLabel state={state} /> : <StatePill state={state} icon={ICONS[state]} />;
}

function Clock({ match }: { match: Match }) {
  if (isInPlay(match)) return <ClockPill match={match} keepsMinute testID="match-clock" />;
  return isOver(match) && <Pill size="large" label="Full time" testID="match-clock" />;
}

interface Props {
  match: Match;
  snapshot: Snapshot | undefined;
  state: MatchState;
  clubs: Opponents;
  children: ReactNode;
}

export function Scoreboard({ match, snapshot, state, clubs, children }: Props) {
  const open = useOpen();
  return (
    <View className="gap-3 pb-1 pt-2">
      <FaceOff
        clubs={clubs}
        crestSize={66}
        below={<Clock match={match} />}
        markOf={(club) => snapshot && <RedCards club={club} events={snapshot.events} />}
        onOpenClub={open.club}
      >
        {state === 'scheduled' || isOff(state) ? (
          <KickoffTime match={match} testID="match-clock" />
        ) : (
          <>
            {state !== 'awaitingResult' && <Standing state={state} />}
            <Scoreline match={match} clubs={clubs} testID="match-score" />
          </>
        )}
      </FaceOff>
      {showsClock(state) && <HalvesBar match={match} />}
      {children}
    </View>
  );
}
