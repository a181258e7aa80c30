import type { Due } from '@floodlit/league/due';
import { useNavigation } from '@react-navigation/native';
import { CAPTAIN_TASKS } from '@/shared/football/captainTasks';

/** Opens a task's screen, or goes back to it if it is already open underneath. */
export function useOpenTask({ id }: { id: string }) {
  const navigation = useNavigation();
  return (task: Due['task']) => navigation.navigate(CAPTAIN_TASKS[task].screen, { id }, { pop: true });
}
