import { timeLabel } from '@floodlit/league/calendar';
import type { AuditEntry } from '@floodlit/league/office';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { Button, Pill } from '@/shared/ui';
import { describeEntry } from '@/shared/wording';
import { useCurrentSeason, useTimeZone } from '@/state';

interface Row {
  entry: AuditEntry;
  names: Record<string, string>;
  subjectName?: string;
}

const SHOWN_OF_BATCH = 3;

function Entry({ entry, names, subjectName }: Row) {
  const timeZone = useTimeZone();
  const { author, action, details } = describeEntry(entry, names, timeZone, subjectName);
  const otherSeasonId =
    entry.seasonId !== useCurrentSeason().id && entry.subject !== 'season' && entry.seasonId;
  return (
    <li className="flex gap-3 px-4 py-3 text-sm">
      <time dateTime={entry.at} className="shrink-0 tabular-nums text-secondary">
        {timeLabel(entry.at, timeZone)}
      </time>
      <div className="grid min-w-0 justify-items-start gap-1">
        <p>
          <b className="font-semibold">{author}</b> {action}.
        </p>
        {details.map((detail) => (
          <p key={detail} className="text-secondary">
            {detail}
          </p>
        ))}
        {otherSeasonId && <Pill tone="secondary">{names[otherSeasonId] ?? 'A discarded draft'}</Pill>}
      </div>
    </li>
  );
}

/** An import or a new season writes hundreds of entries at once, which would bury the rest. */
function Batch({ rows }: { rows: Row[] }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = isUnfolded ? rows : rows.slice(0, SHOWN_OF_BATCH);
  return (
    <>
      {shown.map((row) => (
        <Entry key={row.entry.id} {...row} />
      ))}
      {shown.length < rows.length && (
        <li className="grid">
          <Button kind="link" onClick={() => setIsUnfolded(true)}>
            Show {rows.length - shown.length} more like these
          </Button>
        </li>
      )}
    </>
  );
}

export function Entries({ rows }: { rows: Row[] }) {
  const batches = groupBy(rows, ({ entry }) => `${entry.at} ${entry.authorId} ${entry.subject}`);
  return (
    <ul className="rows">
      {Object.entries(batches).map(([key, batch]) => (
        <Batch key={key} rows={batch} />
      ))}
    </ul>
  );
}
