import type { Match } from '@floodlit/league/matches';
import { View } from 'react-native';
import { useNewest } from '@/state';
import { Pop } from '../motion';
import { Text } from '../ui';
import type { Opponents } from './clubs';
import { spokenScore } from './spoken';
import { useGoalCheer } from './useGoalCheer';

interface Props {
  match: Match;
  clubs: Opponents;
  testID?: string;
}

/** The big score, which shows a new goal ahead of the rest of its screen, and celebrates it. */
export function Scoreline({ match: drawn, clubs, testID }: Props) {
  const match = useNewest(drawn);
  const goalId = useGoalCheer(match, clubs);
  return (
    <Pop trigger={goalId}>
      <View
        accessible
        role="group"
        aria-label={spokenScore(match, clubs)}
        testID={testID}
        className="flex-row gap-2"
      >
        <Text variant="score">{match.homeGoals}</Text>
        <Text variant="score" tone="quiet" weight="medium">
          –
        </Text>
        <Text variant="score">{match.awayGoals}</Text>
      </View>
    </Pop>
  );
}
