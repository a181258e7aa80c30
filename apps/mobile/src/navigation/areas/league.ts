import { defineScreen, type ScreenDefinition } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface TabParams {
    Fixtures: undefined;
    Table: undefined;
  }
  interface ScreenParams {
    Club: { id: string };
  }
}

export const fixturesScreen = defineScreen({
  name: 'Fixtures',
  path: 'fixtures',
  title: 'Fixtures',
  component: later('FixturesScreen'),
});

export const tableScreen = defineScreen({
  name: 'Table',
  path: 'table',
  title: 'Table',
  component: later('TableScreen'),
});

export const leagueScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Club', path: 'club/:id', title: 'Club', component: later('ClubScreen') }),
];
