import { playerRoutes, type PlayerRecord } from '@floodlit/league/players';
import { nounFor } from '@floodlit/league/plurals';
import type { Totals } from '@floodlit/league/stats';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { ClubLine } from '@/shared/football/ClubLine';
import { Card, Callout, SectionHeading, Text, Touchable } from '@/shared/ui';
import { ColumnHeadings } from '@/shared/ui/ColumnHeadings';
import { useRead } from '@/state';

const FIGURE = 'min-w-[1.75rem] text-center';
const ROW = 'flex-row items-center gap-1 p-2';

const COLUMNS = [
  { heading: 'Apps', stat: 'appearances', unit: 'appearance', className: 'min-w-[2.25rem] text-center' },
  { heading: 'G', stat: 'goals', unit: 'goal', className: FIGURE },
  { heading: 'A', stat: 'assists', unit: 'assist', className: FIGURE },
  { heading: 'CS', stat: 'cleanSheets', unit: 'clean sheet', className: FIGURE },
] as const;

const HEADINGS = {
  Season: 'flex-1 pl-1',
  ...Object.fromEntries(COLUMNS.map(({ heading, className }) => [heading, className])),
};

const spokenTotals = (totals: Totals) =>
  COLUMNS.map(({ stat, unit }) => `${totals[stat]} ${nounFor(totals[stat], unit)}`).join(', ');

const useCareer = ({ id }: PlayerRecord) => useRead(playerRoutes.career, { params: { id } });

const Figures = ({ totals, isSum }: { totals: Totals; isSum?: boolean }) =>
  COLUMNS.map(({ stat, className }) => (
    <Text
      key={stat}
      variant="label"
      weight={isSum ? 'bold' : 'regular'}
      tone={totals[stat] > 0 ? 'white' : 'secondary'}
      className={className}
    >
      {totals[stat]}
    </Text>
  ));

/** A player's totals in each season and in all, once they have had two. A row shows that season. */
export function Career({ player }: { player: PlayerRecord }) {
  const navigation = useNavigation();
  const { data } = useCareer(player);
  if (!data || data.seasons.length < 2) return null;
  return (
    <>
      <SectionHeading title="Career" aside={`${data.seasons.length} seasons`} />
      <Card className="mb-1">
        <ColumnHeadings columns={HEADINGS} />
        {data.seasons.map(({ season: { id, name, state }, clubs, totals }) => (
          <Touchable
            key={id}
            label={`Season ${name}, ${clubs.map((club) => club.name).join(' and ')}. ${spokenTotals(totals)}`}
            onPress={() =>
              navigation.dispatch(CommonActions.setParams({ season: state === 'current' ? undefined : id }))
            }
            className={clsx(ROW, 'border-b border-raised', id === player.seasonId && 'bg-lime/13')}
          >
            <View className="flex-1 pl-1">
              <Text variant="label" weight="semibold" tone={id === player.seasonId ? 'lime' : 'white'}>
                {name}
              </Text>
              {clubs.map((club) => (
                <ClubLine key={club.id} club={club} />
              ))}
            </View>
            <Figures totals={totals} />
          </Touchable>
        ))}
        <View
          accessible
          role="group"
          aria-label={`Career: ${spokenTotals(data.totals)}`}
          className={clsx(ROW, 'min-h-11')}
        >
          <Text variant="label" weight="bold" className="flex-1 pl-1">
            Total
          </Text>
          <Figures totals={data.totals} isSum />
        </View>
      </Card>
    </>
  );
}

export function DepartureNote({ player }: { player: PlayerRecord }) {
  const last = useCareer(player).data?.seasons[0]?.season;
  const message =
    last?.state === 'closed'
      ? `No longer in the league. Their last season was ${last.name}.`
      : player.hasLeft && `Left the league during ${player.season}.`;
  return message ? <Callout tone="secondary" icon="exit-outline" message={message} /> : null;
}
