import { figureOf, signedFigureOf } from '@floodlit/client/wording';
import { goalDifference, type TableRow } from '@floodlit/league/table';

interface Column {
  heading: string;
  /** Its share of the room that the figures have. */
  flex: number;
  of: (row: TableRow) => number | string;
}

export const POINTS: Column = { heading: 'Pts', flex: 1.5, of: ({ points }) => figureOf(points) };

export const RECORD: (Column & { spoken: string })[] = [
  { heading: 'P', spoken: 'Played', flex: 1, of: ({ played }) => played },
  { heading: 'W', spoken: 'won', flex: 1, of: ({ won }) => won },
  { heading: 'D', spoken: 'drawn', flex: 1, of: ({ drawn }) => drawn },
  { heading: 'L', spoken: 'lost', flex: 1, of: ({ lost }) => lost },
  { heading: 'GD', spoken: 'goal difference', flex: 1.65, of: (row) => signedFigureOf(goalDifference(row)) },
];
