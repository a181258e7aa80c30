import { defineScreen, type ScreenDefinition, type SeasonParam } from '@/shared/routing';
import { later } from '../later';

declare module '@/shared/routing' {
  interface TabParams {
    Fixtures: SeasonParam | undefined;
    Table: SeasonParam | undefined;
  }
  interface ScreenParams {
    Club: { id: string } & SeasonParam;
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
