import { randomUUID } from 'node:crypto';
import { WebUrl } from '@floodlit/league/api';
import type { Club } from '@floodlit/league/clubs';
import { ClubEntry } from '@floodlit/league/office';
import { paced } from '../../platform/pacing';
import { freshKit } from '../../records/clubs/kits';
import { nameKey } from '../../records/clubs/names';
import { saveClubs } from '../../records/clubs/editing';
import { readAllClubs, readClubs } from '../../records/clubs/reading';
import { EMPTY, readCells } from './cells';
import { differences } from './findings';
import type { Importer } from './importer';

const CELLS = {
  name: ClubEntry.shape.name,
  short_name: ClubEntry.shape.shortName.optional(),
  crest_url: WebUrl.optional(),
};

const shown = ({ shortName, crestUrl }: Club) => ({ 'short name': shortName, crest: crestUrl });

export const importClubs: Importer = async ({ season, rows, findings }, writing) => {
  const inSeason = await readClubs(writing.db, season.id);
  const former = (await readAllClubs(writing.db)).filter(
    ({ id }) => !inSeason.some((club) => club.id === id),
  );
  const saved: Club[] = [];
  const onlyOnce = findings.onlyOnce('name');

  for await (const { row, name, short_name, crest_url } of paced(await readCells(rows, CELLS, findings))) {
    onlyOnce(row, nameKey(name), name);
    const known = [...inSeason, ...former].find((club) => nameKey(club.name) === nameKey(name));
    if (known) {
      const after = {
        ...known,
        shortName: short_name ?? known.shortName,
        crestUrl: crest_url ?? known.crestUrl,
      };
      const isBack = former.includes(known);
      const note = isBack ? 'Returns from another season' : differences(shown(known), shown(after));
      findings.outcome(row, known.name, isBack ? 'added' : note ? 'changed' : 'unchanged', note);
      if (note) saved.push(after);
    } else if (short_name) {
      const kit = freshKit([...inSeason, ...saved].map((club) => club.kit));
      saved.push({
        id: randomUUID(),
        name,
        shortName: short_name,
        crestUrl: crest_url ?? null,
        kit,
        withdrawal: null,
      });
      findings.outcome(row, name, 'added', short_name);
    } else {
      findings.problem(row, 'short_name', EMPTY);
    }
  }

  return () => saveClubs(writing, season.id, saved);
};
