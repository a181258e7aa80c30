import type { Due } from '@floodlit/league/due';
import { CAPTAIN_TASKS } from '@/shared/football/captainTasks';
import { Button } from '@/shared/ui';
import { useOpenTask } from './useOpenTask';

export function TaskButton({ task, match, kind }: Due & { kind?: 'secondary' }) {
  const open = useOpenTask(match);
  const { icon, call } = CAPTAIN_TASKS[task];
  return <Button kind={kind} icon={icon} label={call} onPress={() => open(task)} />;
}
