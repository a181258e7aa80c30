import type { WeekScore } from '@floodlit/league/fantasy';
import { LiveLabel } from '@/shared/football';
import { Pill } from '@/shared/ui';

export function WeekState({ state }: Pick<WeekScore, 'state'>) {
  if (state === 'live') return <LiveLabel state="live" />;
  return state === 'final' ? <Pill tone="green" label="Final" /> : <Pill tone="yellow" label="Provisional" />;
}
