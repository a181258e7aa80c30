import { matchRoutes } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { useEffect, useState } from 'react';
import { useRead } from '../../state';

const SETTLE_MS = 300;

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
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled && <Reads />;
}
