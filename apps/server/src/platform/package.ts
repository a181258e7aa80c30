import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const inPackage = (path: string) => fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

export const MANIFEST = z
  .object({ description: z.string(), version: z.string() })
  .parse(JSON.parse(readFileSync(inPackage('package.json'), 'utf8')));

export const MIGRATIONS_FOLDER = inPackage('apps/server/migrations');

export const RELEASE_SITES = {
  app: inPackage('apps/mobile/dist/web'),
  console: inPackage('apps/console/dist'),
};
