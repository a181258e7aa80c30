import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Settings } from '@floodlit/server/platform/settings';
import { pickBy } from 'es-toolkit';
import { fromRoot } from './paths';
import { SAMPLE_TIME_ZONE } from './sample/league';

export type Environment = Partial<Record<keyof Settings, string>>;

/** Every setting but the mail server's. Stand-ins of one process share a secret, as a league's instances do. */
export const SAMPLE_ENVIRONMENT = {
  // The settings require one, but a stand-in is handed its store and never dials this.
  DATABASE_URL: 'postgres://stand-in.invalid',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  MAIL_FROM: 'Floodlit <league@example.com>',
  TIME_ZONE: SAMPLE_TIME_ZONE,
  WEBSITE_URL: 'https://example.com/floodlit',
  LOG_LEVEL: 'silent',
} satisfies Environment;

const SITES = { app: fromRoot('dev/app/dist/web'), console: fromRoot('apps/console/dist') };

export const builtSites = () => pickBy(SITES, (folder) => existsSync(folder));
