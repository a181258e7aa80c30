import type { ColorName } from '@floodlit/client/theme';
import { permissionsOf, type Member } from '@floodlit/league/accounts';
import type { ScreenParams } from '@/shared/routing';
import type { IconName } from '@/shared/ui';

interface Entry {
  screen: keyof ScreenParams;
  title: string;
  detail: string;
  icon: IconName;
  tone: ColorName;
}

const FOR_CAPTAINS: Entry[] = [
  {
    screen: 'TeamAdmin',
    title: 'Team Admin',
    detail: 'Availability, lineup, bench and sign-off',
    icon: 'clipboard-outline',
    tone: 'lime',
  },
];

const AROUND_THE_LEAGUE: Entry[] = [
  {
    screen: 'Fantasy',
    title: 'Fantasy',
    detail: 'Your squad, transfers and chips',
    icon: 'shirt-outline',
    tone: 'green',
  },
  {
    screen: 'Leaderboards',
    title: 'Leaderboards',
    detail: 'Goals, assists, clean sheets and cards',
    icon: 'trophy-outline',
    tone: 'yellow',
  },
  {
    screen: 'Honours',
    title: 'Honours',
    detail: 'Past champions and top scorers',
    icon: 'ribbon-outline',
    tone: 'lime',
  },
  {
    screen: 'Directory',
    title: 'Directory',
    detail: 'Find anyone in the league',
    icon: 'people-outline',
    tone: 'cyan',
  },
  {
    screen: 'Events',
    title: 'Events',
    detail: 'Networking and CSR activities',
    icon: 'ticket-outline',
    tone: 'redText',
  },
];

const OWN_ACCOUNT: Entry[] = [
  {
    screen: 'Settings',
    title: 'Settings',
    detail: 'Alerts, e-mails and your account',
    icon: 'settings-outline',
    tone: 'secondary',
  },
];

/** The menu's groups, top to bottom. */
export const menuFor = (member: Member, hasPastSeason: boolean) => [
  ...(permissionsOf(member).leadClub ? [FOR_CAPTAINS] : []),
  AROUND_THE_LEAGUE.filter(({ screen }) => screen !== 'Honours' || hasPastSeason),
  OWN_ACCOUNT,
];
