import type { Due } from '@floodlit/league/due';
import type { IconName } from '../ui';

export const CAPTAIN_TASKS = {
  availability: { screen: 'Availability', icon: 'people-outline', call: 'Mark who can play' },
  lineup: { screen: 'LineupBuilder', icon: 'shirt-outline', call: 'Pick your lineup' },
  bench: { screen: 'LiveBench', icon: 'swap-vertical-outline', call: 'Run the bench' },
  signoff: { screen: 'ResultSignoff', icon: 'create-outline', call: 'Sign the result' },
} as const satisfies Record<Due['task'], { screen: string; icon: IconName; call: string }>;

export const gapsLabel = (count: number) => `You are ${count > 1 ? `${count} starters` : 'a starter'} short`;
