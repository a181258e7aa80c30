/** The whole contract. It is found, not listed, so that every new route is held to the same rules. */
export const ROUTES = Object.values(
  import.meta.glob('../../../packages/league/src/*/index.ts', { eager: true }),
)
  .flatMap((area) => Object.entries(area))
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []));
