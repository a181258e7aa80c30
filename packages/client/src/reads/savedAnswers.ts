import type { Route } from '@floodlit/league/api';

/** Rows kept between launches, a read's under its path. Saving undefined deletes one. */
export interface SavedAnswers {
  get(key: string): unknown;
  keys(): string[];
  /** By the device's clock. */
  savedAt(key: string): number | undefined;
  save(rows: Record<string, unknown>): void;
}

/** The only routes whose answers reach the disk. A match is saved from the feed's book, whichever way it came. */
const SAVED_ROUTES = {
  member: [
    '/about',
    '/clubs',
    '/clubs/:id',
    '/events',
    '/fantasy/outlook',
    '/fantasy/players',
    '/fantasy/players/:id',
    '/fantasy/standings',
    '/fantasy/summary',
    '/fantasy/team',
    '/fantasy/teams/:id',
    '/fantasy/teams/:id/weeks/:week',
    '/fantasy/transfers',
    '/fantasy/weeks/:week',
    '/honours',
    '/leaderboards',
    '/matchday',
    '/matches',
    '/matches/:id/lineups',
    '/matches/:id/preview',
    '/matches/:id/report',
    '/me/alerts',
    '/me/emails',
    '/me/replies',
    '/notices',
    '/players',
    '/players/:id',
    '/players/:id/career',
    '/privacy',
    '/seasons',
    '/table',
  ],
  /** Erased when the member stops leading that club. */
  captain: ['/matches/:id/dugout', '/team/due', '/team/duties'],
  /** The console saves these and no others, since its other answers hold addresses and private notes. */
  desk: ['/admin/matches/:id/squads', '/clubs', '/matches', '/me'],
};

export const isSavedRoute = ({ access, path }: Route) =>
  SAVED_ROUTES[access === 'captain' ? 'captain' : 'member'].includes(path);

export const isDeskRoute = ({ path }: Route) => SAVED_ROUTES.desk.includes(path);

export const isCaptainsRow = (key: string) =>
  SAVED_ROUTES.captain.some((path) => new RegExp(`${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(key));
