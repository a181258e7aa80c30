import { counted } from '@floodlit/client/wording';
import { totalPoints, type PlayerMatch } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, SectionHeading, Text } from '@/shared/ui';
import { Breakdown } from '../parts/Breakdown';
import { WeekBars } from '../parts/WeekBars';

export function PlayerWeeks({ played, total }: { played: PlayerMatch[]; total: number }) {
  const [chosen, choose] = useState<number>();
  const weeks = [...new Set(played.flatMap(({ week }) => week ?? []))].map((week) => {
    const matches = played.filter((match) => match.week === week);
    return { week, matches, points: totalPoints(matches) };
  });
  const shown = weeks.find(({ week }) => week === chosen) ?? weeks.at(-1);
  return (
    <>
      <SectionHeading title="Points by week" aside={`${counted(total, 'point')} in all`} />
      <Card>
        {shown ? (
          <>
            <WeekBars weeks={weeks} selected={shown.week} onSelect={choose} />
            {shown.matches.map((match) => (
              <View key={match.matchId} className="border-t border-raised p-3">
                <Breakdown match={match} />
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
