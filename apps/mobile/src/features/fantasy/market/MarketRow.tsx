import { counted } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import { decimalLabel, fromTenths, type FantasyPlayer, type MarketOrder } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { Icon, Text, Touchable } from '@/shared/ui';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';
import { useIsNarrow } from '@/shared/useIsNarrow';
import type { Outlook } from '../data/useOutlook';
import { measureFigure, playerFigures } from '../parts/figures';
import { NameTag } from '../parts/NameTag';
import { OutlookLine, spokenOutlook } from '../parts/OutlookLine';

type Measure = MarketOrder['by'];

/** Below this, a name needs the room that its shirt would take. */
const ROOM_FOR_SHIRTS = 280;

const COLUMNS: Record<Measure, [heading: string, className: string]> = {
  price: ['Price', 'min-w-[2.125rem] text-right'],
  form: ['Form', 'min-w-[2.125rem] text-right'],
  points: ['Pts', 'min-w-[1.75rem] text-right'],
  selectedPct: ['Sel.', 'min-w-[3.125rem] text-right'],
};

export function MarketHeadings({
  count,
  measures,
  hasToggle,
}: {
  count: number;
  measures: readonly Measure[];
  hasToggle: boolean;
}) {
  const figures = Object.fromEntries(measures.map((measure) => COLUMNS[measure]));
  return (
    <ColumnHeadings
      columns={{ [counted(count, 'player')]: 'flex-1 pl-1', ...figures, '': hasToggle ? 'w-9' : '-ml-1' }}
    />
  );
}

interface Props {
  player: FantasyPlayer;
  club: Club;
  outlook: Outlook;
  /** What the bank lacks to buy this player. */
  shortTenths: number;
  measures: readonly Measure[];
  sortedBy: Measure;
  isOwned: boolean;
  onToggle?: (id: string) => void;
}

export function MarketRow({
  player,
  club,
  outlook,
  shortTenths,
  measures,
  sortedBy,
  isOwned,
  onToggle,
}: Props) {
  const navigation = useNavigation();
  const { memberId: id, name, position } = player;
  const figures = playerFigures(player).map(({ label, value }) => `${label} ${value}`);
  const hasShirt = !useIsNarrow(ROOM_FOR_SHIRTS);
  const isDimmed = shortTenths > 0;
  const shortfall = `${decimalLabel(fromTenths(shortTenths))} short`;
  const remarks = [spokenOutlook(outlook), isDimmed && shortfall, isOwned && 'in your squad'].filter(Boolean);
  return (
    <View className={clsx('flex-row', isDimmed && 'bg-page/60')}>
      {isOwned && <View className="absolute inset-y-2 left-0 w-[3px] rounded-r-full bg-lime" />}
      <Touchable
        testID="market-row"
        label={[name, POSITIONS[position].name, club.name, ...figures, ...remarks].join(', ')}
        onPress={() => navigation.navigate('FantasyPlayer', { id })}
        className={clsx('flex-1 gap-0.5 py-2 pl-3', onToggle ? 'pr-1' : 'pr-3')}
      >
        <View className="flex-row items-center gap-2">
          <NameTag
            footballer={{ id, name, club, listing: player }}
            short
            isDimmed={isDimmed}
            hasShirt={hasShirt}
          />
          {measures.map((measure) => (
            <Text
              key={measure}
              variant="label"
              weight={measure === sortedBy ? 'bold' : 'regular'}
              tone={isDimmed ? 'quiet' : measure === sortedBy ? 'white' : 'secondary'}
              className={COLUMNS[measure][1]}
            >
              {measureFigure(player, measure).value}
            </Text>
          ))}
        </View>
        <View className={hasShirt ? 'pl-[38px]' : undefined}>
          <OutlookLine {...outlook}>
            {!measures.includes('points') && (
              <Text variant="caption" tone="secondary">
                {counted(player.points, 'pt')}
              </Text>
            )}
            {isDimmed && (
              <Text variant="caption" weight="semibold" tone="redText" className="ml-auto">
                {shortfall}
              </Text>
            )}
          </OutlookLine>
        </View>
      </Touchable>
      {onToggle && (
        <Touchable
          label={`${isOwned ? 'Remove' : 'Add'} ${name}`}
          onPress={() => onToggle(id)}
          className="w-12 items-center justify-center"
        >
          <View className={clsx('rounded-full p-1.5', isOwned ? 'bg-lime' : 'bg-raised')}>
            <Icon
              name={isOwned ? 'checkmark' : 'add'}
              size={18}
              tone={isOwned ? 'page' : isDimmed ? 'quiet' : 'lime'}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}
