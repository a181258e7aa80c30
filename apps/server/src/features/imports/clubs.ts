import { randomUUID } from 'node:crypto';
import { WebUrl } from '@floodlit/league/api';
import type { Club } from '@floodlit/league/clubs';
import { ClubEntry } from '@floodlit/league/office';
import { freshKit } from '../../records/clubs/kits';
import { nameKey } from '../../records/clubs/names';
import { clubs } from '../../records/clubs/tables';
import { insertMany, updateMany } from '../../platform/database/bulk';
import { EMPTY, readCells } from './cells';
import { differences } from './findings';
import type { Importer } from './importer';

const CELLS = {
  name: ClubEntry.shape.name,
  short_name: ClubEntry.shape.shortName.optional(),
  crest_url: WebUrl.optional(),
};

const shown = ({ shortName, crestUrl }: Club) => ({ 'short name': shortName, crest: crestUrl });

export const importClubs: Importer = async ({ rows, findings }, { db, announce }) => {
  const known = await db.select().from(clubs);
  const added: Club[] = [];
  const changed: Club[] = [];
  const onlyOnce = findings.onlyOnce('name');

  for (const { row, name, short_name, crest_url } of readCells(rows, CELLS, findings)) {
    onlyOnce(row, nameKey(name), name);
    const before = known.find((club) => nameKey(club.name) === nameKey(name));
    if (before) {
      const after = {
        ...before,
        shortName: short_name ?? before.shortName,
        crestUrl: crest_url ?? before.crestUrl,
      };
      const note = differences(shown(before), shown(after));
      findings.outcome(row, before.name, note ? 'changed' : 'unchanged', note);
      if (note) changed.push(after);
    } else if (short_name) {
      const kit = freshKit([...known, ...added].map((club) => club.kit));
      added.push({ id: randomUUID(), name, shortName: short_name, crestUrl: crest_url ?? null, kit });
      findings.outcome(row, name, 'added', short_name);
    } else {
      findings.problem(row, 'short_name', EMPTY);
    }
  }

  return async () => {
    await insertMany(db, clubs, added);
    await updateMany(db, clubs, changed);
    announce('stale', { topics: ['clubs'] });
  };
};
