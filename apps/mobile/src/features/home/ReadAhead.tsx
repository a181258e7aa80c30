import { matchRoutes } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { useHasPainted } from '@/shared/useHasPainted';
import { useRead } from '@/state';

function Reads() {
  useRead(tableRoutes.table);
  useRead(matchRoutes.list, { query: {} });
  return null;
}

/**
 * Once Home has painted, follows the table and the fixtures. They are then there offline though never
 * opened, and as new as "last synced" says.
 */
export function ReadAhead() {
  return useHasPainted() && <Reads />;
}
