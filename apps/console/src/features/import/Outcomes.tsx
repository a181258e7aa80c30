import { colors, type ColorName } from '@floodlit/client/theme';
import type { ImportReport, RowOutcome } from '@floodlit/league/imports';
import type { ReactNode } from 'react';
import { counted, Paged, Pill, Section, TwoLines } from '@/shared/ui';

/** Those that most deserve a look come first. */
const OUTCOMES: { outcome: RowOutcome['outcome']; name: string; tone: ColorName }[] = [
  { outcome: 'changed', name: 'Changed', tone: 'cyan' },
  { outcome: 'kept', name: 'Left alone', tone: 'yellow' },
  { outcome: 'added', name: 'New', tone: 'lime' },
  { outcome: 'unchanged', name: 'Same', tone: 'white' },
];

export function Outcomes({ report, children }: { report: ImportReport; children: ReactNode }) {
  const rows = OUTCOMES.flatMap((look) =>
    report.rows.filter(({ outcome }) => outcome === look.outcome).map((row) => ({ ...row, ...look })),
  );
  return (
    <Section title={report.applied ? 'Imported' : 'Preview'} detail={counted(rows.length, 'row')}>
      <dl className="flex flex-wrap gap-2">
        {OUTCOMES.map(({ outcome, name, tone }) => (
          <div key={outcome} className="card flex min-w-fit flex-1 flex-col-reverse items-center px-1 py-2">
            <dt className="text-xs text-secondary">{name}</dt>
            <dd
              className="text-xl font-extrabold tabular-nums"
              style={{ color: colors[report.counts[outcome] > 0 ? tone : 'quiet'] }}
            >
              {report.counts[outcome].toLocaleString('en-GB')}
            </dd>
          </div>
        ))}
      </dl>
      {children}
      <Paged items={rows} step={20}>
        {({ row, label, note, name, tone }) => (
          <li key={row} className="row">
            <TwoLines title={label} detail={note ? `Row ${row} · ${note}` : `Row ${row}`} />
            <Pill tone={tone}>{name}</Pill>
          </li>
        )}
      </Paged>
    </Section>
  );
}
