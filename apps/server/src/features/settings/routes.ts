import { settingsRoutes } from '@floodlit/league/settings';
import { omit } from 'es-toolkit';
import type { Context } from '../../context';
import { refuseIfChanged } from '../../platform/http/refusal';
import { readLeagueSettings, saveLeagueSettings } from '../../records/settings/leagueSettings';

export function serveSettings({ serve, db, writeInTurn }: Context) {
  serve(settingsRoutes.privacy, async () => ({ privacyUrl: (await readLeagueSettings(db)).privacyUrl }));

  serve(settingsRoutes.read, () => readLeagueSettings(db));

  serve(settingsRoutes.save, ({ member, body }) =>
    writeInTurn(member, async (writing) => {
      const before = await readLeagueSettings(writing.db);
      refuseIfChanged(before, body);
      return saveLeagueSettings(writing, { ...before, ...omit(body, ['seen']) });
    }),
  );
}
