import { defineScreen, type SeasonParam } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface TabParams {
    More: undefined;
  }
  interface ScreenParams {
    Player: { id: string } & SeasonParam;
    Leaderboards: SeasonParam | undefined;
    Honours: undefined;
    Directory: undefined;
  }
}

export const moreScreen = defineScreen({
  name: 'More',
  path: 'more',
  title: 'More',
  component: later('MoreScreen'),
});

export const playerScreen = defineScreen({
  name: 'Player',
  path: 'player/:id',
  title: 'Player',
  component: later('PlayerScreen'),
});

export const leaderboardsScreen = defineScreen({
  name: 'Leaderboards',
  path: 'leaderboards',
  title: 'Leaderboards',
  component: later('LeaderboardsScreen'),
});

export const honoursScreen = defineScreen({
  name: 'Honours',
  path: 'honours',
  title: 'Honours',
  component: later('HonoursScreen'),
});

export const directoryScreen = defineScreen({
  name: 'Directory',
  path: 'directory',
  title: 'Directory',
  component: later('DirectoryScreen'),
});
