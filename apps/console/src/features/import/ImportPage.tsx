import { IMPORT_COLUMNS, importTemplate } from '@floodlit/league/imports';
import { IoDownloadOutline } from 'react-icons/io5';
import { useSearchParams } from 'wouter';
import { buttonLook, Pill, RecordsPage, Section } from '@/shared/ui';
import { KINDS } from './kinds';
import { Upload } from './Upload';

export function ImportPage() {
  const [search, setSearch] = useSearchParams();
  const { kind, matchedBy } = KINDS.find((each) => each.kind === search.get('kind')) ?? KINDS[0];
  const { required, optional } = IMPORT_COLUMNS[kind];
  return (
    <RecordsPage title="Import">
      <div role="radiogroup" aria-label="What to import" className="flex gap-2">
        {KINDS.map((each) => (
          <label key={each.kind} className="option flex-auto">
            <input
              type="radio"
              name="kind"
              checked={each.kind === kind}
              onChange={() => setSearch({ kind: each.kind }, { replace: true })}
            />
            {each.title}
          </label>
        ))}
      </div>
      <Upload key={kind} kind={kind} />
      <Section title="Columns">
        <div className="card grid gap-3 p-4 text-sm text-secondary">
          {Object.entries({ Required: required, Optional: optional }).map(([need, columns]) => (
            <div key={need} className="flex flex-wrap gap-1.5">
              <h3 className="w-full text-xs font-semibold">{need}</h3>
              {columns.map((column) => (
                <Pill key={column} tone={columns === required ? 'lime' : 'white'}>
                  {column}
                </Pill>
              ))}
            </div>
          ))}
          <p>
            Your own headings will do. Rows are matched by {matchedBy}, so importing again never duplicates.
            An empty cell changes nothing.
          </p>
          <a
            download={`${kind}.csv`}
            href={`data:text/csv;charset=utf-8,${encodeURIComponent(importTemplate(kind))}`}
            className={buttonLook('secondary', true)}
          >
            <IoDownloadOutline aria-hidden size={20} />
            Download the template
          </a>
        </div>
      </Section>
    </RecordsPage>
  );
}
