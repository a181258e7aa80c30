// What the readers of CSV files and of workbooks have in common.

export const MAX_LINES = 100_000;
export const MAX_LINE_LENGTH = 20_000;
export const MAX_COLUMNS = 250;

export interface FileRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** From the left. */
  cells: string[];
  isMisquoted?: boolean;
}

/** Thrown while a file is read, when none of it can be used. */
export class UnreadableFile extends Error {}

export const overLimit = (most: number, of: string) =>
  new UnreadableFile(`This file can have at most ${most.toLocaleString('en')} ${of}.`);
