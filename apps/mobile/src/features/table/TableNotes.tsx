import type { Club, Withdrawal } from '@floodlit/league/clubs';
import { nounFor } from '@floodlit/league/plurals';
import type { Adjustment, TableRow } from '@floodlit/league/table';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Crest, useClubLookup } from '@/shared/football';
import { Card, Pill, Text } from '@/shared/ui';

const WITHDRAWALS: Record<Withdrawal, string> = {
  void: 'All its matches are void, and count for no club.',
  award: 'Its results stand, and its unplayed matches are awarded 3–0.',
};

/** "8 points deducted" */
export const adjustmentLabel = (points: number) =>
  `${Math.abs(points)} ${nounFor(points, 'point')} ${points < 0 ? 'deducted' : 'added'}`;

function Note({ club, reason, ...pill }: { club: Club; reason: string } & ComponentProps<typeof Pill>) {
  return (
    <View accessible testID="table-note" className="flex-row gap-2">
      <Crest club={club} size={26} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" weight="semibold" className="shrink">
            {club.name}
          </Text>
          <Pill {...pill} />
        </View>
        <Text variant="caption" tone="secondary">
          {reason}
        </Text>
      </View>
    </View>
  );
}

/** Why the points aren't simply those won on the pitch. */
export function TableNotes({ rows, adjustments }: { rows: TableRow[]; adjustments: Adjustment[] }) {
  const clubOf = useClubLookup();
  if (adjustments.length === 0 && !rows.some(({ withdrawn }) => withdrawn)) return null;
  return (
    <Card className="gap-4 p-3">
      {adjustments.map(({ id, clubId, points, reason }) => (
        <Note
          key={id}
          club={clubOf(clubId)}
          label={adjustmentLabel(points)}
          tone={points < 0 ? 'redText' : 'green'}
          reason={reason}
        />
      ))}
      {rows
        .map(({ clubId }) => clubOf(clubId))
        .map(
          (club) =>
            club.withdrawal && (
              <Note
                key={club.id}
                club={club}
                label="Withdrawn"
                tone="yellow"
                reason={WITHDRAWALS[club.withdrawal]}
              />
            ),
        )}
    </Card>
  );
}
