import { useArenaName } from '@/state';
import { ChoiceField } from './choices';

export function ArenaField() {
  const arenaName = useArenaName();
  return <ChoiceField name="arena" label="Arena" options={{ A: arenaName('A'), B: arenaName('B') }} />;
}
