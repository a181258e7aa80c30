import type { ColorName } from '@floodlit/client/theme';
import type { Due } from '@floodlit/league/due';
import { isInPlay } from '@floodlit/league/matches';
import { nounFor } from '@floodlit/league/plurals';
import type { Preparation } from '@floodlit/league/team';
import { gapsLabel } from '@/shared/football/captainTasks';

interface Standing {
  detail: string;
  /** None while the step's time hasn't come. */
  badge?: { label: string; tone: ColorName };
}

const TO_DO = { label: 'To do', tone: 'yellow' } as const;

function availabilityStanding({ available, unmarked, hasEnoughPlayers }: Preparation): Standing {
  const detail = `${available} can play${unmarked > 0 ? ` · ${unmarked} not marked` : ''}`;
  if (unmarked > 0) return { detail, badge: hasEnoughPlayers ? { label: 'Started', tone: 'cyan' } : TO_DO };
  return {
    detail,
    badge: hasEnoughPlayers ? { label: 'Done', tone: 'green' } : { label: 'Too few', tone: 'redText' },
  };
}

function lineupStanding({ match, lineup, gaps }: Preparation): Standing {
  if (isInPlay(match)) {
    return lineup === 'missing'
      ? { detail: 'Ask the league admin to enter it', badge: { label: 'Missing', tone: 'redText' } }
      : { detail: 'Fixed at kick-off', badge: { label: 'Locked', tone: 'green' } };
  }
  if (lineup === 'missing') return { detail: 'Due by kick-off', badge: TO_DO };
  return lineup === 'outdated'
    ? {
        detail: gaps ? gapsLabel(gaps) : 'It no longer meets the rules',
        badge: { label: 'Change', tone: 'redText' },
      }
    : { detail: 'Open until kick-off', badge: { label: 'Submitted', tone: 'green' } };
}

function benchStanding({ match, swaps }: Preparation): Standing {
  if (!isInPlay(match)) return { detail: 'Check-ins now, swaps from kick-off' };
  return {
    detail: `${swaps || 'No'} ${nounFor(swaps, 'swap')} so far`,
    badge: { label: 'Open', tone: 'lime' },
  };
}

export const stepsOf = (fixture: Preparation): (Standing & { task: Due['task']; title: string })[] => [
  { task: 'availability', title: 'Availability', ...availabilityStanding(fixture) },
  { task: 'lineup', title: 'Lineup Builder', ...lineupStanding(fixture) },
  { task: 'bench', title: 'Live Bench', ...benchStanding(fixture) },
  { task: 'signoff', title: 'Result Sign-off', detail: 'Opens at full time' },
];
