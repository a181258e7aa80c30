import type { ColorName } from '@floodlit/client/theme';
import type { MatchAlert } from '@floodlit/league/alerts';
import type { IconName } from '@/shared/ui';

export const ALERT_KINDS: Record<MatchAlert['kind'], { name: string; icon: IconName; tone: ColorName }> = {
  t10: { name: '10 minutes before kick-off', icon: 'alarm-outline', tone: 'cyan' },
  kickoff: { name: 'Kick-off', icon: 'play-outline', tone: 'green' },
  goalFor: { name: 'Goal scored', icon: 'football-outline', tone: 'lime' },
  goalAgainst: { name: 'Goal conceded', icon: 'shield-outline', tone: 'redText' },
  cards: { name: 'Yellow or red card', icon: 'copy-outline', tone: 'yellow' },
  fullTime: { name: 'Full time', icon: 'flag-outline', tone: 'white' },
  correction: { name: 'Correction', icon: 'close-circle-outline', tone: 'secondary' },
};
