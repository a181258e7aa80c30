import { counted, figureOf } from '@floodlit/client/wording';
import { dayAndTime } from '@floodlit/league/calendar';
import type { PlayerMatch } from '@floodlit/league/fantasy';
import { isInPlay, isProvisional } from '@floodlit/league/matches';
import { View } from 'react-native';
import { Crest, LiveLabel, useClubLookup, useOpen } from '@/shared/football';
import { Icon, Pill, Text, Touchable } from '@/shared/ui';
import { useLeague } from '@/state';
import { usePlayerMatchState } from '../data/usePlayerMatchState';
import { ACTION_NAMES } from '../wording';

export function PointsRow({ label, points, strong }: { label: string; points: number; strong?: boolean }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${counted(points, 'point')}`}
      className="flex-row items-center gap-3"
    >
      <Text
        variant="label"
        weight={strong ? 'bold' : 'regular'}
        tone={strong ? 'white' : 'secondary'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'section' : 'label'}
        weight="bold"
        tone={points < 0 ? 'redText' : strong ? 'lime' : 'white'}
      >
        {figureOf(points)}
      </Text>
    </View>
  );
}

/** How a player's points in one match came about. `onLeave` runs before the match opens. */
export function Breakdown({ match, onLeave }: { match: PlayerMatch; onLeave?: () => void }) {
  const { opponentId, status, kickoff, scored, conceded, lines } = match;
  const { timeZone } = useLeague();
  const opponent = useClubLookup()(opponentId);
  const isToCome = status === 'scheduled';
  const absence = isInPlay(match) ? "Hasn't played yet" : "Didn't play";
  const title = `${isToCome ? '' : `${scored}–${conceded} `}v ${opponent.name}`;
  const open = useOpen();
  const stateOf = usePlayerMatchState();

  function openMatch() {
    onLeave?.();
    open.match(match.matchId);
  }

  return (
    <View className="gap-2">
      <Touchable
        label={title}
        onPress={openMatch}
        className="-my-2 flex-row flex-wrap content-center items-center gap-2"
      >
        <Crest club={opponent} size={22} />
        <Text variant="label" weight="semibold" numberOfLines={2} className="min-w-24 flex-1">
          {title}
        </Text>
        {isInPlay(match) && <LiveLabel state={stateOf(match)} />}
        {isProvisional(match) && <Pill tone="yellow" label="Provisional" />}
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </Touchable>
      {lines.map(({ deed, count, points }) => (
        <PointsRow key={deed} label={ACTION_NAMES[deed] + (count > 1 ? ` × ${count}` : '')} points={points} />
      ))}
      {lines.length === 0 && (
        <Text variant="label" tone="secondary">
          {isToCome ? `Kicks off ${dayAndTime(kickoff, timeZone)}` : absence}
        </Text>
      )}
    </View>
  );
}
