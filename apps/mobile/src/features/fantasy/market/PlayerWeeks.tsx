import { totalPoints, type Outing } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { Breakdown } from '../parts/Breakdown';
import { WeekBars } from '../parts/WeekBars';
import { counted } from '../wording';

export function PlayerWeeks({ played, total }: { played: Outing[]; total: number }) {
  const [chosen, choose] = useState<number>();
  const weeks = [...new Set(played.flatMap(({ week }) => week ?? []))].map((week) => {
    const outings = played.filter((outing) => outing.week === week);
    return { week, outings, points: totalPoints(outings) };
  });
  const shown = weeks.find(({ week }) => week === chosen) ?? weeks.at(-1);
  return (
    <>
      <SectionHeading title="Points by week" aside={`${counted(total, 'point')} in all`} />
      <Card>
        {shown ? (
          <>
            <WeekBars weeks={weeks} selected={shown.week} onSelect={choose} />
            {shown.outings.map((outing) => (
              <View key={outing.matchId} className="border-t border-raised p-3">
                <Breakdown outing={outing} />
              </View>
            ))}
          </>
        ) : (
          <Text variant="label" tone="secondary" className="p-3">
            Points show here from the first match.
          </Text>
        )}
      </Card>
    </>
  );
}
