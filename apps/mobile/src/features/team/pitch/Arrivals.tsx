import type { Player } from '@floodlit/league/accounts';
import { timeLabel } from '@floodlit/league/calendar';
import { availabilityOf, checkInOf, currentSquad, isBanned, type Dugout } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Card, Notice, SectionHeading, Text } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { useLeague } from '@/state';
import { PlayerLine } from '../PlayerLine';
import { RowButton } from '../RowButton';
import { inSquadOrder } from '../squadOrder';
import { STATES } from '../states';
import { setCheckIn } from '../touchlineWrites';
import { useScreenfulFirst } from '../useScreenfulFirst';

interface Props {
  dugout: Dugout;
}

function Arrival({ player, dugout }: Props & { player: Player }) {
  const { timeZone } = useLeague();
  const arrival = checkInOf(dugout, player.id);
  const state = availabilityOf(dugout, player.id);
  const marked = state ? STATES[state].label : 'Not marked';
  const banned = isBanned(dugout, player.id);
  const toggle = useAction(() => setCheckIn(dugout.matchId, player, !arrival));

  return (
    <>
      <View className="flex-row items-center gap-2">
        <PlayerLine player={player} isBanned={banned}>
          {!banned && (
            <Text variant="caption" tone={arrival ? 'green' : 'secondary'}>
              {arrival ? `Checked in ${timeLabel(arrival.at, timeZone)}` : marked}
            </Text>
          )}
        </PlayerLine>
        {!banned && (
          <RowButton
            text={toggle.busy ? 'Saving…' : arrival ? 'Undo' : 'Check in'}
            label={arrival ? `Undo check-in of ${player.name}` : `Check in ${player.name}`}
            isMain={!arrival}
            disabled={toggle.busy}
            onPress={toggle.run}
          />
        )}
      </View>
      {toggle.failure && <Notice message={toggle.failure} />}
    </>
  );
}

/** Those who can't play until they are checked in, and those who have been. */
export function Arrivals({ presentIds, dugout }: Props & { presentIds: readonly string[] }) {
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
            className={clsx('gap-2 py-2 pl-3 pr-2', index > 0 && 'border-t border-raised')}
          >
            {/* A failure is forgotten once the row has changed, whoever changed it. */}
            <Arrival key={checkInOf(dugout, player.id)?.at} player={player} dugout={dugout} />
          </View>
        ))}
      </Card>
    </View>
  );
}
