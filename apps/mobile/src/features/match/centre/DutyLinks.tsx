import type { MatchState } from '@floodlit/client/wording';
import { permissionsOf } from '@floodlit/league/accounts';
import type { Due } from '@floodlit/league/due';
import { involves } from '@floodlit/league/matches';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { showsClock } from '@/shared/football';
import { CAPTAIN_TASKS } from '@/shared/football/captainTasks';
import { Card, Icon, Text } from '@/shared/ui';
import { useMember, usePastSeason } from '@/state';
import type { ShownMatch } from './shownMatch';

const NAMES = {
  availability: 'Availability',
  lineup: 'Your lineup',
  bench: 'Your bench',
  signoff: 'Your sign-off',
};

function tasksIn(state: MatchState): Due['task'][] {
  if (state === 'scheduled') return ['availability', 'lineup'];
  if (showsClock(state)) return ['bench'];
  return state === 'fulltime' || state === 'disputed' ? ['signoff'] : [];
}

/** Takes a captain of either club to their duties for this match. */
export function DutyLinks({ match, state }: ShownMatch) {
  const navigation = useNavigation();
  const member = useMember();
  const isCaptain = !usePastSeason() && permissionsOf(member).leadClub && involves(match, member.clubId);
  const tasks = tasksIn(state);
  if (!isCaptain || tasks.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {tasks.map((task) => (
        <Card
          key={task}
          highlighted
          label={NAMES[task]}
          onPress={() => navigation.navigate(CAPTAIN_TASKS[task].screen, { id: match.id })}
          className="grow flex-row items-center gap-2 py-2 pl-3 pr-2"
        >
          <Icon name={CAPTAIN_TASKS[task].icon} size={18} tone="lime" />
          <Text variant="label" weight="semibold" className="grow">
            {NAMES[task]}
          </Text>
          <Icon name="chevron-forward" size={16} tone="quiet" />
        </Card>
      ))}
    </View>
  );
}
