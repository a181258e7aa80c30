import type { Player } from '@floodlit/league/accounts';
import { timeLabel } from '@floodlit/league/calendar';
import { availabilityOf, checkInOf, currentSquad, teamRoutes, type Dugout } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { api, useLeague } from '@/state';
import { PlayerLine } from '../PlayerLine';
import { RowButton } from '../RowButton';
import { inSquadOrder } from '../squadOrder';
import { STATES } from '../states';
import { useScreenfulFirst } from '../useScreenfulFirst';
import type { TouchlineWrite } from '../useTouchlineWrite';

interface Props {
  dugout: Dugout;
  write: TouchlineWrite;
}

function Arrival({ player, dugout, write }: Props & { player: Player }) {
  const { timeZone } = useLeague();
  const arrival = checkInOf(dugout, player.id);
  const state = availabilityOf(dugout, player.id);
  const marked = state ? STATES[state].label : 'Not marked';
  const params = { id: dugout.matchId, memberId: player.id };
  const toggle = () =>
    write.run({
      send: () => api.call(teamRoutes[arrival ? 'undoCheckIn' : 'checkIn'], { params }),
      isIn: (later) => !checkInOf(later, player.id) !== !arrival,
    });

  return (
    <>
      <PlayerLine player={player}>
        <Text variant="caption" tone={arrival ? 'green' : 'secondary'}>
          {arrival ? `Checked in ${timeLabel(arrival.at, timeZone)}` : marked}
        </Text>
      </PlayerLine>
      <RowButton
        text={arrival ? 'Undo' : 'Check in'}
        label={arrival ? `Undo check-in of ${player.name}` : `Check in ${player.name}`}
        isMain={!arrival}
        onPress={toggle}
      />
    </>
  );
}

/** Those who can't play until they are checked in, and those who have been. */
export function Arrivals({ presentIds, dugout, write }: Props & { presentIds: readonly string[] }) {
  const players = currentSquad(dugout).filter(({ id }) => !presentIds.includes(id) || checkInOf(dugout, id));
  const shown = useScreenfulFirst(inSquadOrder(players));
  if (players.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="Late arrivals" aside="Once checked in, they can play" />
      <Card>
        {shown.map((player, index) => (
          <View
            key={player.id}
            className={clsx(
              'flex-row items-center gap-2 py-2 pl-3 pr-2',
              index > 0 && 'border-t border-raised',
            )}
          >
            <Arrival player={player} dugout={dugout} write={write} />
          </View>
        ))}
      </Card>
    </View>
  );
}
