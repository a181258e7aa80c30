import {
  columnProblems,
  readableColumns,
  type FileColumn,
  type ImportKind,
  type ImportReport,
} from '@floodlit/league/imports';
import { z } from 'zod';
import { CheckField, FormSheet, SelectField } from '@/shared/forms';
import { Button, counted, Callout, TwoLines, useSheets } from '@/shared/ui';
import type { OnAnswer } from './answers';
import { columnName } from './kinds';

interface Props {
  kind: ImportKind;
  hasNoHeadings: boolean;
  onAnswer: OnAnswer;
}

const Mapping = z.object({ columns: z.array(z.string()), hasNoHeadings: z.boolean() });

function ColumnsSheet({
  kind,
  fileColumns,
  hasNoHeadings,
  onAnswer,
  onClose,
}: Props & { fileColumns: FileColumn[]; onClose: () => void }) {
  const options = {
    '': 'Don’t read it',
    ...Object.fromEntries(readableColumns(kind).map((column) => [column, columnName(column)])),
  };
  function submit(mapping: z.infer<typeof Mapping>) {
    const { missing, repeated } = columnProblems(kind, mapping.columns);
    if (repeated) throw new Error(`Only one column can be read as ${columnName(repeated)}.`);
    if (missing.length > 0) throw new Error(`Choose the column for ${missing.map(columnName).join(', ')}.`);
    onAnswer({
      title: 'Columns',
      detail: mapping.columns.filter(Boolean).map(columnName).join(', '),
      ...mapping,
    });
  }
  return (
    <FormSheet
      title="Match the columns"
      detail="Say what each of the file’s columns holds"
      action="Use these columns"
      done="Columns matched"
      schema={Mapping}
      initial={{ columns: fileColumns.map(({ column }) => column ?? ''), hasNoHeadings }}
      onSubmit={submit}
      onClose={onClose}
    >
      {fileColumns.map(({ heading, example }, index) => (
        <SelectField
          key={index}
          name={`columns.${index}`}
          label={heading || `Column ${index + 1}`}
          hint={example ? `Such as “${example}”` : 'Its cells are empty'}
          options={options}
        />
      ))}
      <CheckField name="hasNoHeadings">
        <span className="flex-1">The file has no headings: import its first row too</span>
      </CheckField>
    </FormSheet>
  );
}

/** Which of the file's columns are read, and the way to change that. */
export function Columns({ report, ...props }: Props & { report: ImportReport }) {
  const { fileColumns, ignoredColumns, needsColumns, problems } = report;
  const { sheet, open } = useSheets();
  const match = () => open(ColumnsSheet, { ...props, fileColumns });
  if (fileColumns.length === 0) return null;
  return (
    <>
      {needsColumns ? (
        <>
          <Callout tone="yellow">{problems[0]?.cause}</Callout>
          <Button onClick={match}>Match the columns</Button>
        </>
      ) : (
        <div className="card row">
          <TwoLines
            title={`${fileColumns.filter(({ column }) => column).length} of ${counted(fileColumns.length, 'column')} read`}
            detail={ignoredColumns.length > 0 && `Not read: ${ignoredColumns.join(', ')}`}
          />
          <Button kind="link" aria-label="Change the columns" onClick={match}>
            Change
          </Button>
        </div>
      )}
      {sheet}
    </>
  );
}
