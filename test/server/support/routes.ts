/// <reference types="vite/client" />
import type { Route } from '@floodlit/league/api';

const areas = import.meta.glob<Record<string, Record<string, Route>>>(
  '../../../packages/league/src/*/index.ts',
  { eager: true },
);

/** Found, not listed, so that every new route is held to the same tests. */
export const ROUTES = Object.values(areas)
  .flatMap((area) => Object.entries(area))
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []));

export const nameOf = ({ method, path }: Route) => `${method} ${path}`;
