import { defineScreen, type ScreenDefinition } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface ScreenParams {
    TeamAdmin: undefined;
    Availability: { id: string };
    LineupBuilder: { id: string };
    LiveBench: { id: string };
    ResultSignoff: { id: string };
  }
}

export const teamScreens: ScreenDefinition[] = [
  defineScreen({ name: 'TeamAdmin', path: 'team', title: 'Team Admin', component: later('TeamAdminScreen') }),
  defineScreen({
    name: 'Availability',
    path: 'team/:id/availability',
    title: 'Availability',
    component: later('AvailabilityScreen'),
  }),
  defineScreen({
    name: 'LineupBuilder',
    path: 'team/:id/lineup',
    title: 'Lineup Builder',
    component: later('LineupBuilderScreen'),
  }),
  defineScreen({
    name: 'LiveBench',
    path: 'team/:id/bench',
    title: 'Live Bench',
    component: later('LiveBenchScreen'),
  }),
  defineScreen({
    name: 'ResultSignoff',
    path: 'team/:id/signoff',
    title: 'Result Sign-off',
    component: later('ResultSignoffScreen'),
  }),
];
