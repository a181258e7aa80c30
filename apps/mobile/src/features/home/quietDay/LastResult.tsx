import { isGoal, resultDateOf, type Match } from '@floodlit/league/matches';
import { resultFor } from '@floodlit/league/table';
import { View } from 'react-native';
import {
  FaceOff,
  OUTCOMES,
  Scoreline,
  StatePill,
  useMatchLink,
  useMatchState,
  useNearDay,
  useOpponents,
} from '@/shared/football';
import { Card, Pill, Text } from '@/shared/ui';
import { useMatch } from '@/state';
import { Scorers } from '../Scorers';
import { Section } from '../Section';

/** The score comes with the matchday, so it shows even when the scorers can't be fetched. */
export function LastResult({ match, clubId }: { match: Match; clubId: string }) {
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const state = useMatchState(match, clubs);
  const day = useNearDay(resultDateOf(match));
  const snapshot = useMatch(match.id).data;
  const { name, tone } = OUTCOMES[resultFor(match, clubId).outcome];
  // An awarded score isn't made of the goals played.
  const hasScorers = match.awardReason === null && snapshot?.events.some(isGoal);
  return (
    <Section title="Last result" aside={`Week ${match.week}`}>
      <Card {...link} testID="last-result" className={hasScorers ? undefined : 'pb-3'}>
        <View className="flex-row flex-wrap items-center gap-2 px-3 pb-1.5 pt-3">
          {state !== 'void' && <Pill label={name} tone={tone} />}
          <Text variant="caption" tone="secondary" className="grow">
            {day}
          </Text>
          {state !== 'signed' && <StatePill state={state} />}
        </View>
        <FaceOff clubs={clubs} crestSize={46}>
          <Scoreline match={match} clubs={clubs} />
        </FaceOff>
        {snapshot && hasScorers && <Scorers match={snapshot} />}
      </Card>
    </Section>
  );
}
