import type { ImportProblem, ImportReport } from '@floodlit/league/imports';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { FormSheet, TextField } from '@/shared/forms';
import { Button, counted, Callout, Paged, Section, TwoLines, useSheets } from '@/shared/ui';
import type { OnAnswer } from './answers';
import { columnName } from './kinds';

interface FaultyRow {
  row: number;
  problems: ImportProblem[];
  /** Undefined if the row can only be mended in the file. */
  cells: Record<string, string> | undefined;
}

function faultyRowsOf({ problems, faultyCells, fileColumns }: ImportReport): FaultyRow[] {
  const unasked = problems.filter(({ questionId }) => !questionId);
  const inFile = fileColumns.map(({ column }) => column?.replace(/^(first|last)_name$/, 'name'));
  return uniq(compact(unasked.map(({ row }) => row))).map((row) => {
    const own = unasked.filter((problem) => problem.row === row);
    const columns = uniq(compact([...inFile, ...own.map(({ column }) => column)]));
    const read = faultyCells[row];
    return {
      row,
      problems: own,
      cells: read && Object.fromEntries(columns.map((column) => [column, read[column] ?? ''])),
    };
  });
}

const inOneLine = (cells: FaultyRow['cells'] = {}) => compact(Object.values(cells)).join(' · ');

function FixSheet({
  row,
  problems,
  cells = {},
  onAnswer,
  onClose,
}: FaultyRow & { onAnswer: OnAnswer; onClose: () => void }) {
  const causeIn = (column: string | null) => problems.find((problem) => problem.column === column)?.cause;
  return (
    <FormSheet
      title={`Fix row ${row}`}
      detail="Your file itself stays as it is"
      action="Use this row"
      done={`Row ${row} changed`}
      schema={z.record(z.string(), z.string())}
      initial={cells}
      onSubmit={(fix) =>
        onAnswer({ title: `Row ${row}`, detail: `Fixed: ${inOneLine(fix)}`, fixes: { [row]: fix } })
      }
      onClose={onClose}
    >
      {causeIn(null) && <Callout>{causeIn(null)}</Callout>}
      {Object.keys(cells).map((column) => (
        <div key={column} className="grid grid-cols-1 gap-2">
          <TextField name={column} label={columnName(column)} />
          {causeIn(column) && <Callout>{causeIn(column)}</Callout>}
        </div>
      ))}
    </FormSheet>
  );
}

/** The problems that no question would settle, each with its row, to fix or to skip. */
export function Problems({ report, onAnswer }: { report: ImportReport; onAnswer: OnAnswer }) {
  const { sheet, open } = useSheets();
  const ofFile = report.problems.filter(({ row, questionId }) => row === null && !questionId);
  const rows = faultyRowsOf(report);
  const skippable = rows.flatMap(({ row, cells }) => (cells ? row : []));
  return (
    <>
      {ofFile.map(({ cause }) => (
        <Callout key={cause}>{cause}</Callout>
      ))}
      {rows.length > 0 && (
        <Section
          title={`${counted(rows.length, 'row')} to fix or skip`}
          detail={report.problemCount > report.problems.length && 'More follow these'}
        >
          <Paged items={rows} step={20}>
            {({ row, problems, cells }) => (
              <li key={row} className="row flex-col items-stretch gap-2 py-3 sm:flex-row sm:items-center">
                <div className="grid min-w-0 flex-1 grid-cols-1 gap-1">
                  <TwoLines
                    title={`Row ${row}`}
                    detail={cells ? inOneLine(cells) : 'Mend the file, then choose it again.'}
                  />
                  {problems.map(({ column, cause }, index) => (
                    <p key={index} className="text-sm text-redText">
                      {column && <b className="font-semibold">{columnName(column)}: </b>}
                      {cause}
                    </p>
                  ))}
                </div>
                {cells && (
                  <div className="grid shrink-0 grid-cols-2 gap-2 sm:w-40">
                    <Button
                      small
                      kind="secondary"
                      aria-label={`Fix row ${row}`}
                      onClick={() => open(FixSheet, { row, problems, cells, onAnswer })}
                    >
                      Fix
                    </Button>
                    <Button
                      small
                      kind="secondary"
                      aria-label={`Skip row ${row}`}
                      onClick={() =>
                        onAnswer({
                          title: `Row ${row}`,
                          detail: `Skipped: ${inOneLine(cells)}`,
                          skippedRows: [row],
                        })
                      }
                    >
                      Skip
                    </Button>
                  </div>
                )}
              </li>
            )}
          </Paged>
          {skippable.length > 2 && (
            <Button
              kind="link"
              onClick={() =>
                onAnswer({ title: `Rows ${skippable.join(', ')}`, detail: 'Skipped', skippedRows: skippable })
              }
            >
              Skip these {skippable.length} rows
            </Button>
          )}
        </Section>
      )}
      {sheet}
    </>
  );
}
