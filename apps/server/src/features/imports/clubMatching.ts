import type { Club } from '@floodlit/league/clubs';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { nameKey } from '../../records/clubs/names';
import { readAllClubs } from '../../records/clubs/reading';
import { auditEntries } from '../../records/history/tables';
import { quoted, type Findings } from './findings';

interface Entry {
  row: number;
  name: string;
  short_name?: string;
}

const readFormerNames = (db: Database) =>
  db
    .selectDistinct({
      id: auditEntries.subjectId,
      name: sql<string | null>`${auditEntries.before} ->> 'name'`,
    })
    .from(auditEntries)
    .where(eq(auditEntries.subject, 'club'));

function askIfRenamed({ row, name }: Entry, holder: Club, findings: Findings) {
  const detail = `${quoted(holder.shortName)} is the short name of ${holder.name}.`;
  return findings.ask(
    {
      id: `lookalikes:${nameKey(name)}`,
      title: `Is ${name} the same club as ${holder.name}?`,
      detail,
      options: [
        { value: 'same', label: `The same: rename it ${name}` },
        { value: 'different', label: 'Another club: give it another short name' },
      ],
    },
    { row, column: 'short_name', cause: `${detail} Say whether ${name} is its new name or another club.` },
  );
}

/** Gives each entry the club that it is about, if the league has had it: by its name, a former name or its short name. */
export async function matchClubs<Listed extends Entry>(
  db: Database,
  listed: Listed[],
  inSeason: Club[],
  findings: Findings,
): Promise<(Listed & { known?: Club; isRenamed?: boolean })[]> {
  const onlyOnce = findings.onlyOnce('name');
  const entries = listed.filter(({ row, name }) => onlyOnce(row, nameKey(name), name));
  const elsewhere = (await readAllClubs(db)).filter(({ id }) => !inSeason.some((club) => club.id === id));
  const formerNames = await readFormerNames(db);
  const byName = new Map([...elsewhere, ...inSeason].map((club) => [nameKey(club.name), club]));
  const named = entries.map(({ name }) => byName.get(nameKey(name)));
  const unlisted = new Set([...inSeason, ...elsewhere].filter((club) => !named.includes(club)));

  return entries.flatMap((entry) => {
    const key = nameKey(entry.name);
    const hadName = ({ id }: Club) =>
      formerNames.some((had) => had.id === id && nameKey(had.name ?? '') === key);
    const known = byName.get(key) ?? [...unlisted].find(hadName);
    if (known) {
      unlisted.delete(known);
      // A row under a former name is out of date, so it doesn't bring the former short name back.
      return { ...entry, known, ...(!byName.has(key) && { short_name: undefined }) };
    }
    const holder = inSeason.find((club) => unlisted.has(club) && club.shortName === entry.short_name);
    if (!holder) return entry;
    const answer = askIfRenamed(entry, holder, findings);
    if (answer !== 'same') return answer ? { ...entry, short_name: undefined } : [];
    unlisted.delete(holder);
    return { ...entry, known: holder, isRenamed: true };
  });
}
