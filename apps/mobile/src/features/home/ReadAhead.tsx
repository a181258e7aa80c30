import { matchRoutes } from '@floodlit/league/matches';
import { seasonRoutes } from '@floodlit/league/seasons';
import { tableRoutes } from '@floodlit/league/table';
import { useHasPainted } from '@/shared/useHasPainted';
import { useRead } from '@/state';

function Reads() {
  useRead(tableRoutes.table);
  useRead(matchRoutes.list);
  useRead(seasonRoutes.list);
  return null;
}

/**
 * Once Home has painted, follows the table, the fixtures and the seasons. They are then there offline
 * though never opened, and as new as "last synced" says.
 */
export function ReadAhead() {
  return useHasPainted() && <Reads />;
}
