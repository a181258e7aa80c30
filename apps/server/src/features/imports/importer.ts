import type { DateOrder } from '@floodlit/league/imports';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import type { Findings } from './findings';
import type { SheetRow } from './sheet';

export interface Upload {
  season: SeasonRow;
  rows: SheetRow[];
  findings: Findings;
  dateOrder: DateOrder | undefined;
  timeZone: string;
}

/** Sets a file's rows against the league's records, and gives the step that would save the difference. */
export type Importer = (upload: Upload, writing: LeagueWriting) => Promise<() => Promise<void>>;
