import { randomUUID } from 'node:crypto';
import { WebUrl } from '@floodlit/league/api';
import type { Club } from '@floodlit/league/clubs';
import { ClubEntry } from '@floodlit/league/office';
import { compact } from 'es-toolkit';
import { saveClubs } from '../../records/clubs/editing';
import { freshKit } from '../../records/clubs/kits';
import { freshShortName } from '../../records/clubs/names';
import { readClubs } from '../../records/clubs/reading';
import { forEachPaced } from '../../platform/pacing';
import { readCells } from './cells';
import { matchClubs } from './clubMatching';
import { differences, quoted } from './findings';
import type { Importer } from './importer';

const CELLS = {
  name: ClubEntry.shape.name,
  short_name: ClubEntry.shape.shortName.optional(),
  crest_url: WebUrl.optional(),
};

/** A totals row, which in a bare list of names would be taken for a club. */
const TOTALS = /^(grand )?totals?\b([\s:\d]|clubs|teams)*$/i;

const shown = ({ name, shortName, crestUrl }: Club) => ({ name, 'short name': shortName, crest: crestUrl });

export const importClubs: Importer = async ({ season, rows, findings }, writing) => {
  const inSeason = await readClubs(writing.db, season.id);
  const entries = await matchClubs(writing.db, await readCells(rows, CELLS, findings), inSeason, findings);
  const afterwards = new Map(inSeason.map((club) => [club.id, club]));
  const asked = compact(entries.map(({ short_name }) => short_name));
  const saved: Club[] = [];
  const newShortNames: { row: number; club: Club }[] = [];

  await forEachPaced(entries, ({ row, name, short_name, crest_url, known, isRenamed }) => {
    const isOddLastRow =
      row === entries.at(-1)?.row && asked.length > 1 && asked.length === entries.length - 1;
    const isFootnote = isOddLastRow && !rows.at(-1)?.cells.short_name;
    if (!known && (isFootnote || TOTALS.test(`${name} ${short_name ?? ''}`))) {
      findings.problem(
        row,
        'short_name',
        'This looks like a total or a note. If it is a club, give it a short name.',
      );
    }
    const others = [...afterwards.values()];
    const before = inSeason.find(({ id }) => id === known?.id);
    const taken = [...asked, ...others.map(({ shortName }) => shortName)];
    const ownShortName = known && (before || !taken.includes(known.shortName)) ? known.shortName : undefined;
    const club: Club = {
      ...(known ?? { id: randomUUID(), kit: freshKit(others.map(({ kit }) => kit)), withdrawal: null }),
      name: known && !isRenamed ? known.name : name,
      shortName: short_name ?? ownShortName ?? freshShortName(name, taken),
      crestUrl: crest_url ?? known?.crestUrl ?? null,
    };
    const note = before
      ? differences(shown(before), shown(club))
      : compact([
          known && 'Returns from another season',
          known?.shortName !== club.shortName && club.shortName,
        ]).join(' as ');
    findings.outcome(row, club.name, before ? (note ? 'changed' : 'unchanged') : 'added', note);
    afterwards.set(club.id, club);
    if (note) saved.push(club);
    if (club.shortName !== before?.shortName) newShortNames.push({ row, club });
  });

  for (const { row, club } of newShortNames) {
    const holder = [...afterwards.values()].find(
      (other) => other !== club && other.shortName === club.shortName,
    );
    if (holder)
      findings.problem(
        row,
        'short_name',
        `${quoted(club.shortName)} is also the short name of ${holder.name}.`,
      );
  }

  return () => saveClubs(writing, season.id, saved);
};
