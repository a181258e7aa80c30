import { countdownOf } from '@floodlit/league/centre';
import { isOver, MINUTE_MS } from '@floodlit/league/matches';
import { useCallback } from 'react';
import { View } from 'react-native';
import { isOff } from '@/shared/football';
import { useTicking } from '@/shared/football/ticking';
import { Pill } from '@/shared/ui';
import { usePastSeason } from '@/state';
import { OtherArena } from './OtherArena';
import { Scorers } from './Scorers';
import type { ShownMatch } from './shownMatch';
import { StreamButton } from './StreamButton';

function Countdown({ due }: { due: number }) {
  const left = useTicking(
    (now) => countdownOf(due - now),
    useCallback((now: number) => (now < due ? (due - now) % MINUTE_MS || MINUTE_MS : null), [due]),
  );
  return (
    <View className="items-center">
      <Pill
        icon="stopwatch-outline"
        label={left ? `Kick-off in ${left}` : 'Waiting for kick-off'}
        testID="countdown"
      />
    </View>
  );
}

export function UnderScore({ match, snapshot, state, clubs }: ShownMatch) {
  const past = usePastSeason();
  return (
    <>
      {state === 'scheduled' && !past && <Countdown due={Date.parse(match.scheduledKickoff)} />}
      {snapshot && isOver(match) && <Scorers match={snapshot} clubs={clubs} />}
      {!isOff(state) && <StreamButton url={match.streamUrl} />}
      {match.actualKickoff && !past && <OtherArena arena={match.arena} />}
    </>
  );
}
