import type { ColorName } from '@floodlit/client/theme';
import { counted } from '@floodlit/client/wording';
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

function availabilityStanding(fixture: Preparation): Standing {
  const { match, available, unmarked, womenShort, hasEnoughPlayers } = fixture;
  const { newReplies, lapsedMarks } = isInPlay(match) ? { newReplies: 0, lapsedMarks: 0 } : fixture;
  const detail = [
    `${available} can play`,
    available > 0 && womenShort > 0 && `${counted(womenShort, 'woman', 'women')} short`,
    lapsedMarks > 0 && `${lapsedMarks} marked for the old day`,
    unmarked > 0 && `${unmarked} not marked`,
    newReplies > 0 && `${newReplies} new ${nounFor(newReplies, 'reply', 'replies')}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const hasSide = hasEnoughPlayers && womenShort === 0;
  if (unmarked + newReplies + lapsedMarks > 0)
    return { detail, badge: hasSide ? { label: 'Started', tone: 'cyan' } : TO_DO };
  return {
    detail,
    badge: hasSide ? { label: 'Done', tone: 'green' } : { label: 'Too few', tone: 'redText' },
  };
}

function whyOutdated({ gaps, dropouts }: Preparation) {
  if (gaps) return gapsLabel(gaps);
  return dropouts > 0 ? `${counted(dropouts, 'starter')} replied Out` : 'It no longer meets the rules';
}

function lineupStanding(fixture: Preparation): Standing {
  const { match, lineup } = fixture;
  if (isInPlay(match)) {
    return lineup === 'missing'
      ? { detail: 'Ask the league admin to enter it', badge: { label: 'Missing', tone: 'redText' } }
      : { detail: 'Fixed at kick-off', badge: { label: 'Locked', tone: 'green' } };
  }
  if (lineup === 'missing') return { detail: 'Due by kick-off', badge: TO_DO };
  return lineup === 'outdated'
    ? {
        detail: whyOutdated(fixture),
        badge: { label: 'Change', tone: 'redText' },
      }
    : { detail: 'Open until kick-off', badge: { label: 'Submitted', tone: 'green' } };
}

function benchStanding({ match, swaps }: Preparation): Standing {
  if (!isInPlay(match)) return { detail: 'Check-ins and swaps on match day' };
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
