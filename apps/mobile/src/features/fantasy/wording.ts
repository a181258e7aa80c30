import type { ScoringAction, FantasyChip } from '@floodlit/league/fantasy';
import type { IconName } from '@/shared/ui';

export const ACTION_NAMES: Record<ScoringAction, string> = {
  appearance: 'Appearance',
  goal: 'Goal',
  assist: 'Assist',
  cleanSheet: 'Clean sheet',
  yellow: 'Yellow card',
  red: 'Red card',
  ownGoal: 'Own goal',
};

export const CHIP_LOOKS: Record<FantasyChip, { icon: IconName; effect: string }> = {
  wildcard: {
    icon: 'shuffle-outline',
    effect:
      "All of the week's transfers are free, including any you have already made. You keep the new squad.",
  },
  free_hit: {
    icon: 'flash-outline',
    effect:
      "All of the week's transfers are free, and last for that week only. Your earlier squad and bank then return.",
  },
  triple_captain: {
    icon: 'star-outline',
    effect: 'Your captain scores triple instead of double for the week.',
  },
};
