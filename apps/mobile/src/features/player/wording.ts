import { counted } from '@floodlit/client/wording';
import type { Club } from '@floodlit/league/clubs';
import type { Appearance } from '@floodlit/league/stats';
import { OUTCOMES } from '@/shared/football';

const tally = (count: number, thing: string) => count > 0 && counted(count, thing);

export const spokenAppearance = (appearance: Appearance, opponent: Club) =>
  [
    `Week ${appearance.week} against ${opponent.name}`,
    `${OUTCOMES[appearance.outcome].name} ${appearance.scored}–${appearance.conceded}`,
    tally(appearance.goals, 'goal'),
    tally(appearance.assists, 'assist'),
    tally(appearance.yellows, 'yellow card'),
    appearance.red && 'Sent off',
  ]
    .filter(Boolean)
    .join('. ');

/** What the table has no column for. */
export const noteOn = ({ minutes, awarded, cleanSheet, ownGoals }: Appearance, formerClub?: Club) =>
  [
    minutes !== null && `${minutes} min`,
    formerClub && `For ${formerClub.shortName}`,
    awarded && 'Awarded',
    cleanSheet && 'Clean sheet',
    tally(ownGoals, 'own goal'),
  ]
    .filter(Boolean)
    .join(', ');
