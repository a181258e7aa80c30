import { counted } from '@floodlit/client/wording';
import { DOUBT_LABELS, type TeamSummary } from '@floodlit/league/fantasy';
import { shortNameOf } from '@floodlit/league/timeline';
import type { IconName } from '@/shared/ui';

const MOST_NAMED = 3;

export interface Concern {
  icon: IconName;
  title: string;
  detail: string;
}

type Doubts = TeamSummary['doubts'];

function aboutDoubts([first, ...rest]: Doubts): Concern[] {
  if (!first) return [];
  const icon = 'warning-outline';
  if (rest.length === 0) {
    const title = `${first.isCaptain ? 'Captain ' : ''}${shortNameOf(first)} is a doubt`;
    return [{ icon, title, detail: DOUBT_LABELS[first.doubt] }];
  }
  const names = [first, ...rest].map(shortNameOf);
  const more = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '';
  return [
    {
      icon,
      title: `${names.length} players are doubts`,
      detail: names.slice(0, MOST_NAMED).join(', ') + more,
    },
  ];
}

/** What a manager should see to before the deadline, most pressing first. */
export function concernsOf(doubts: Doubts, waitingTransfers: number): Concern[] {
  const unconfirmed: Concern = {
    icon: 'swap-horizontal-outline',
    title: `${counted(waitingTransfers, 'transfer')} waiting`,
    detail: 'Confirm before the deadline',
  };
  return [
    ...(waitingTransfers > 0 ? [unconfirmed] : []),
    ...aboutDoubts(doubts.filter(({ isCaptain }) => isCaptain)),
    ...aboutDoubts(doubts.filter(({ isCaptain }) => !isCaptain)),
  ];
}
