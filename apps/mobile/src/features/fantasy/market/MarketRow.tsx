import type { Club } from '@floodlit/league/clubs';
import type { FantasyPlayer, MarketOrder } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { Icon, Text, Touchable } from '@/shared/ui';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';
import { measureFigure, playerFigures } from '../parts/figures';
import { NameTag } from '../parts/NameTag';
import { counted } from '../wording';

type Measure = MarketOrder['by'];

const COLUMNS: Record<Measure, [heading: string, className: string]> = {
  price: ['Price', 'min-w-[2.125rem] text-right'],
  form: ['Form', 'min-w-[2.125rem] text-right'],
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
  measures: readonly Measure[];
  sortedBy: Measure;
  isOwned: boolean;
  onToggle?: (id: string) => void;
}

export function MarketRow({ player, club, measures, sortedBy, isOwned, onToggle }: Props) {
  const navigation = useNavigation();
  const { memberId: id, name, position } = player;
  const figures = playerFigures(player).map(({ label, value }) => `${label} ${value}`);
  return (
    <View className="flex-row">
      {isOwned && <View className="absolute inset-y-2 left-0 w-[3px] rounded-r-full bg-lime" />}
      <Touchable
        testID="market-row"
        label={[
          name,
          POSITIONS[position].name,
          club.name,
          ...figures,
          ...(isOwned ? ['in your squad'] : []),
        ].join(', ')}
        onPress={() => navigation.navigate('FantasyPlayer', { id })}
        className={clsx('flex-1 flex-row items-center gap-2 py-2.5 pl-3', onToggle ? 'pr-1' : 'pr-3')}
      >
        <NameTag footballer={{ id, name, club, listing: player }} short />
        {measures.map((measure) => (
          <Text
            key={measure}
            variant="label"
            weight={measure === sortedBy ? 'bold' : 'regular'}
            tone={measure === sortedBy ? 'white' : 'secondary'}
            className={COLUMNS[measure][1]}
          >
            {measureFigure(player, measure).value}
          </Text>
        ))}
      </Touchable>
      {onToggle && (
        <Touchable
          label={`${isOwned ? 'Remove' : 'Add'} ${name}`}
          onPress={() => onToggle(id)}
          className="w-12 items-center justify-center"
        >
          <View className={clsx('rounded-full p-1.5', isOwned ? 'bg-lime' : 'bg-raised')}>
            <Icon name={isOwned ? 'checkmark' : 'add'} size={18} tone={isOwned ? 'page' : 'lime'} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
