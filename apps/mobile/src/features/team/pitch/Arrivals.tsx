import { useAction } from '@floodlit/hooks/writes';
import type { Player } from '@floodlit/league/accounts';
import { timeLabel } from '@floodlit/league/calendar';
import {
  availabilityOf,
  checkInOf,
  currentSquad,
  eligiblePlayers,
  hasPlayed,
  isBanned,
  type Dugout,
} from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card, Callout, SectionHeading, Text } from '@/shared/ui';
import { useLeague } from '@/state';
import type { DugoutProps } from '../dugoutScreen';
import { PlayerLine } from '../PlayerLine';
import { RowButton } from '../RowButton';
import { inSquadOrder } from '../squadOrder';
import { STATES } from '../states';
import { setCheckIn } from '../touchlineWrites';
import { useScreenfulFirst } from '../useScreenfulFirst';
import { useIsMatchDay } from './useIsMatchDay';

function Arrival({ player, dugout }: { player: Player; dugout: Dugout }) {
  const { timeZone } = useLeague();
  const arrival = checkInOf(dugout, player.id);
  const state = availabilityOf(dugout, player.id);
  const marked = state ? STATES[state].label : 'Not marked';
  const standing = arrival ? `Checked in ${timeLabel(arrival.at, timeZone)}` : marked;
  const banned = isBanned(dugout, player.id);
  const isSettled = dugout.lineup?.locked && hasPlayed(dugout, player.id);
  const toggle = useAction(() => setCheckIn(dugout.matchId, player, !arrival));

  return (
    <>
      <View className="flex-row items-center gap-2">
        <PlayerLine player={player} isBanned={banned} spoken={standing}>
          {!banned && (
            <Text variant="caption" tone={arrival ? 'green' : 'secondary'}>
              {standing}
            </Text>
          )}
        </PlayerLine>
        {!banned && !isSettled && (
          <RowButton
            text={toggle.busy ? 'Saving…' : arrival ? 'Undo' : 'Check in'}
            label={arrival ? `Undo check-in of ${player.name}` : `Check in ${player.name}`}
            isMain={!arrival}
            disabled={toggle.busy}
            onPress={toggle.run}
          />
        )}
      </View>
      {toggle.failure && <Callout message={toggle.failure} />}
    </>
  );
}

/** Those who can't play until they are checked in, and those who have been. */
export const checkInListOf = (dugout: Dugout, presentIds: readonly string[]) =>
  inSquadOrder(currentSquad(dugout).filter(({ id }) => !presentIds.includes(id) || checkInOf(dugout, id)));

export function ArrivalRows({ players, dugout }: { players: Player[]; dugout: Dugout }) {
  return (
    <View>
      {useScreenfulFirst(players).map((player, index) => (
        <View key={player.id} className={clsx('gap-2 py-2', index > 0 && 'border-t border-raised')}>
          {/* A failure is forgotten once the row has changed, whoever changed it. */}
          <Arrival key={checkInOf(dugout, player.id)?.at} player={player} dugout={dugout} />
        </View>
      ))}
    </View>
  );
}

/** Check-in before kick-off. Ahead of match day it lists only a check-in that was made early, to be undone. */
export function Arrivals({ match, dugout }: DugoutProps) {
  const isMatchDay = useIsMatchDay(match);
  const presentIds = eligiblePlayers(dugout).map(({ id }) => id);
  const players = checkInListOf(dugout, presentIds).filter(({ id }) => isMatchDay || checkInOf(dugout, id));
  if (players.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="Late arrivals" aside="Once checked in, they can play" />
      <Card className="pl-3 pr-2">
        <ArrivalRows players={players} dugout={dugout} />
      </Card>
    </View>
  );
}
