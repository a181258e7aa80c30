import { defineScreen, type ScreenDefinition, type SeasonParam } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface ScreenParams {
    Fantasy: SeasonParam | undefined;
    FantasyTransfers: undefined;
    FantasyHistory: undefined;
    FantasyRules: undefined;
    FantasyPlayer: { id: string };
    FantasyManager: { id: string; week?: string } & SeasonParam;
    FantasyWeek: { week: string } & SeasonParam;
  }
}

export const fantasyScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Fantasy', path: 'fantasy', title: 'Fantasy', component: later('FantasyScreen') }),
  defineScreen({
    name: 'FantasyTransfers',
    path: 'fantasy/transfers',
    title: 'Fantasy squad',
    component: later('FantasyTransfersScreen'),
  }),
  defineScreen({
    name: 'FantasyHistory',
    path: 'fantasy/history',
    title: 'Transfer history',
    component: later('FantasyHistoryScreen'),
  }),
  defineScreen({
    name: 'FantasyRules',
    path: 'fantasy/rules',
    title: 'How to play',
    component: later('FantasyRulesScreen'),
  }),
  defineScreen({
    name: 'FantasyPlayer',
    path: 'fantasy/player/:id',
    title: 'Fantasy player',
    component: later('FantasyPlayerScreen'),
  }),
  defineScreen({
    name: 'FantasyManager',
    path: 'fantasy/team/:id',
    title: 'Fantasy team',
    component: later('FantasyManagerScreen'),
  }),
  defineScreen({
    name: 'FantasyWeek',
    path: 'fantasy/week/:week',
    title: 'Best of the week',
    component: later('FantasyWeekScreen'),
  }),
];
