import { counted } from '@floodlit/client/wording';
import { hasResults, tableRoutes, type TableRow } from '@floodlit/league/table';
import { enUS } from 'date-fns/locale/en-US';
import { useSeasonRead } from '@/state';

/** A club's row of the table and how many clubs it has. There is none until a result has been signed. */
export function useStanding(clubId: string | null) {
  const rows = useSeasonRead(tableRoutes.table).data?.rows ?? [];
  const row = rows.find((ranked) => ranked.clubId === clubId);
  return row && hasResults(rows) ? { ...row, clubCount: rows.length } : undefined;
}

/** "3rd" */
export const ordinal = (position: number) => enUS.localize.ordinalNumber(position);

/** "3rd · 16 pts" */
export const standingLabel = ({ position, points, withdrawn }: TableRow) =>
  withdrawn ? 'Withdrawn' : `${ordinal(position)} · ${counted(points, 'pt')}`;

export const spokenStanding = ({ position, points, withdrawn }: TableRow) =>
  `${withdrawn ? 'Withdrawn' : ordinal(position)}, ${counted(points, 'point')}`;
