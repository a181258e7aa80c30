import type { Store } from '@floodlit/server/platform/database/store';
import { leagueSettings } from '@floodlit/server/records/settings/tables';
import { createServer } from '@floodlit/server/server';
import { readSettings } from '@floodlit/server/platform/settings';
import { builtSites, SAMPLE_ENVIRONMENT, type Environment } from './environment';
import { startMailCatcher, type EmailMessage } from './mail-catcher';
import { openPglite } from './pglite';
import { SAMPLE_IDENTITY } from './sample/identity';
import { seedLeague, type SeedOptions } from './sample/seed';

export interface StandInOptions extends Omit<SeedOptions, 'timeZone'> {
  /** Any free one, unless given. */
  port?: number;
  /** A fresh PGlite, unless given. A given store is seeded only if it has no members, and stays open. */
  store?: Store;
  /** Replaces the sample's settings. */
  env?: Environment;
  onEmail?: (message: EmailMessage) => void;
}

/** Starts the real server on the sample league, with a mail catcher for its SMTP server. */
export async function startStandIn({ port = 0, store: given, env, onEmail, ...sample }: StandInOptions = {}) {
  const store = given ?? (await openPglite());
  const mail = await startMailCatcher(onEmail);
  const release = () => Promise.all([mail.close(), given ? undefined : store.close()]);

  try {
    const settings = readSettings({ ...SAMPLE_ENVIRONMENT, SMTP_URL: mail.url, PORT: String(port), ...env });
    const league = await seedLeague(store.db, { ...sample, timeZone: settings.TIME_ZONE });
    const serveOn = async (onPort: number) => {
      const server = await createServer({ store, settings, sites: builtSites() });
      try {
        return { server, url: await server.listen({ host: settings.HOST, port: onPort }) };
      } catch (error) {
        await server.close();
        throw error;
      }
    };

    const standIn = {
      ...(await serveOn(settings.PORT)),
      store,
      settings,
      league,
      mail,
      /** Replaces the server with a new one on the same port and data, running `meanwhile` in the gap. */
      async restart(meanwhile?: () => Promise<unknown>) {
        await standIn.server.close();
        await meanwhile?.();
        standIn.server = (await serveOn(Number(new URL(standIn.url).port))).server;
      },
      async close() {
        await standIn.server.close();
        await release();
      },
    };
    if (sample.mode !== 'empty') {
      await store.db
        .insert(leagueSettings)
        .values({ ...SAMPLE_IDENTITY, address: standIn.url })
        .onConflictDoNothing();
    }
    return standIn;
  } catch (error) {
    await release();
    throw error;
  }
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
