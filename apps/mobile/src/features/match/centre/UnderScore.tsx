import { countdownOf, scorerLines } from '@floodlit/league/centre';
import { isOver, MINUTE_MS, type Snapshot } from '@floodlit/league/matches';
import { useCallback } from 'react';
import { View } from 'react-native';
import { isOff, type Opponents } from '@/shared/football';
import { useTicking } from '@/shared/football/ticking';
import { Icon, Pill, Text } from '@/shared/ui';
import { usePastSeason } from '@/state';
import { OtherArena } from './OtherArena';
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

function Scorers({ match, clubs }: { match: Snapshot; clubs: Opponents }) {
  const lines = { home: scorerLines(match, match.homeId), away: scorerLines(match, match.awayId) };
  if (lines.home.length + lines.away.length === 0) return null;
  const column = (side: keyof Opponents, align: string) => (
    <View
      accessible
      role="group"
      aria-label={`Scorers for ${clubs[side].name}: ${lines[side].join(', ') || 'none'}`}
      className="flex-1 gap-0.5"
    >
      {lines[side].map((line, index) => (
        <Text key={index} variant="caption" weight="medium" className={align}>
          {line}
        </Text>
      ))}
    </View>
  );
  return (
    <View className="flex-row gap-3 px-4">
      {column('home', 'text-right')}
      <Icon name="football" size={16} tone="secondary" />
      {column('away', 'text-left')}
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
