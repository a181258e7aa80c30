import { readdirSync } from 'node:fs';
import { fromRoot } from '@floodlit/dev/paths';
import type { Route } from '@floodlit/league/api';

const areas: Record<string, Record<string, Route>>[] = await Promise.all(
  readdirSync(fromRoot('packages/league/src'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => import(`@floodlit/league/${name}`)),
);

/** Found, not listed, so that every new route is held to the same tests. */
export const ROUTES = areas
  .flatMap((area) => Object.entries(area))
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []));

export const nameOf = ({ method, path }: Route) => `${method} ${path}`;
