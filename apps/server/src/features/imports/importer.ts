import type { DateOrder } from '@floodlit/league/imports';
import type { Writing } from '../../platform/changes/changes';
import type { Findings } from './findings';
import type { SheetRow } from './sheet';

export interface Upload {
  rows: SheetRow[];
  findings: Findings;
  dateOrder: DateOrder | undefined;
  timeZone: string;
}

/** Sets a file's rows against the league's records, and gives the step that would save the difference. */
export type Importer = (upload: Upload, writing: Writing) => Promise<() => Promise<void>>;
