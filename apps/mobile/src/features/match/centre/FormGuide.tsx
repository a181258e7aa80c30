import { counted } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import type { TableRow } from '@floodlit/league/table';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, FormDots, ordinal, spokenForm, spokenStanding, type Opponents } from '@/shared/football';
import { Card, SectionHeading, Text } from '@/shared/ui';

type Ranked = TableRow & { club: Club };

const BARS = [
  { name: 'Goals for', stat: 'goalsFor' },
  { name: 'Goals against', stat: 'goalsAgainst' },
] as const;

function Standing({ row }: { row: Ranked }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${row.club.name}. ${spokenStanding(row)}. ${spokenForm(row.form)}`}
      className="flex-1 items-center gap-1.5 px-2 py-3"
    >
      <View className="flex-row items-center gap-2">
        <Crest club={row.club} size={24} />
        <Text variant="figure">{ordinal(row.position)}</Text>
      </View>
      <Text variant="caption" tone="secondary" className="text-center">
        {`${counted(row.points, 'pt')} from ${row.played}`}
      </Text>
      <FormDots form={row.form} size={12} />
    </View>
  );
}

/** Two bars that grow apart from the middle, each in its club's colour. */
function FacingBars({ name, stat, sides }: (typeof BARS)[number] & { sides: [Ranked, Ranked] }) {
  const most = Math.max(1, ...sides.map((row) => row[stat]));
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${sides.map((row) => `${row.club.name} ${row[stat]}`).join(', ')}`}
      className="gap-1"
    >
      <View className="flex-row items-center justify-between">
        <Text weight="bold">{sides[0][stat]}</Text>
        <Text variant="label" tone="secondary">
          {name}
        </Text>
        <Text weight="bold">{sides[1][stat]}</Text>
      </View>
      <View className="flex-row gap-1">
        {sides.map((row, side) => (
          <View
            key={row.clubId}
            className={clsx('h-2 flex-1 rounded-full bg-raised', side === 0 && 'items-end')}
          >
            {row[stat] > 0 && (
              // The outline keeps a dark kit visible.
              <View
                className="h-2 rounded-full border border-white/25"
                style={{ width: `${(100 * row[stat]) / most}%`, backgroundColor: row.club.kit.primary }}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function FormGuide({ rows, clubs }: { rows: TableRow[]; clubs: Opponents }) {
  const [home, away] = [clubs.home, clubs.away].flatMap((club) =>
    rows.filter(({ clubId }) => clubId === club.id).map((row) => ({ ...row, club })),
  );
  if (!home || !away) return null;
  return (
    <>
      <SectionHeading title="Form" aside="Signed results" />
      <Card>
        <View className="flex-row">
          <Standing row={home} />
          <View className="w-px bg-raised" />
          <Standing row={away} />
        </View>
        <View className="gap-3 border-t border-raised px-4 pb-4 pt-3">
          {BARS.map((bar) => (
            <FacingBars key={bar.stat} {...bar} sides={[home, away]} />
          ))}
        </View>
      </Card>
    </>
  );
}
