import { arenaNamer, UNNAMED_ARENAS } from '@floodlit/league/identity';
import type { LeagueSettings } from '@floodlit/league/settings';
import { omit } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { prepared } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { leagueSettings } from './tables';

const UNSET: LeagueSettings = {
  address: null,
  privacyUrl: null,
  name: null,
  logoUrl: null,
  arenas: UNNAMED_ARENAS,
};

const findSettings = prepared((db) => db.select().from(leagueSettings));

export async function readLeagueSettings(db: Database): Promise<LeagueSettings> {
  const [saved] = await findSettings(db);
  return saved ? omit(saved, ['id']) : UNSET;
}

export const readArenaNames = async (db: Database) => arenaNamer(await readLeagueSettings(db));

export async function saveLeagueSettings({ db, announce }: Writing, settings: LeagueSettings) {
  await db
    .insert(leagueSettings)
    .values(settings)
    .onConflictDoUpdate({ target: leagueSettings.id, set: settings });
  announce('stale', { topics: ['settings'] });
  return settings;
}
