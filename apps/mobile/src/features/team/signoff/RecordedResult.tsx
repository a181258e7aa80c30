import { isProvisional, type Snapshot } from '@floodlit/league/matches';
import { View } from 'react-native';
import { FaceOff, KitGradient, Scoreline, useMatchLink, useOpponents } from '@/shared/football';
import { Card, Pill, Text, Touchable } from '@/shared/ui';
import { Incidents } from './Incidents';

export function RecordedResult({ match }: { match: Snapshot }) {
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  return (
    <Card>
      <Touchable {...link}>
        <KitGradient clubs={clubs} className="gap-2 pb-5">
          <View className="flex-row items-center justify-between px-4 pt-3">
            <Text variant="caption" weight="bold" className="uppercase tracking-[0.7px]">
              Full time
            </Text>
            {isProvisional(match) ? (
              <Pill tone="yellow" label="Provisional" />
            ) : (
              <Pill tone="green" icon="checkmark-circle" label={match.awardReason ? 'Awarded' : 'Signed'} />
            )}
          </View>
          <FaceOff clubs={clubs} crestSize={66}>
            <Scoreline match={match} clubs={clubs} testID="recorded-score" />
          </FaceOff>
        </KitGradient>
      </Touchable>
      <Incidents match={match} />
    </Card>
  );
}
