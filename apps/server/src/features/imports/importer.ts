import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import type { Findings, SheetRow } from './findings';

export interface Upload {
  season: SeasonRow;
  rows: SheetRow[];
  findings: Findings;
  timeZone: string;
}

/** Sets a file's rows against the league's records, and gives the step that would save the difference. */
export type Importer = (upload: Upload, writing: LeagueWriting) => Promise<() => Promise<void>>;
