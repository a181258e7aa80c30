import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A folder's modules in the order of their names. `load` gives a module's default export. */
export const modulesIn = <Exported>(folder: string) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .sort()
    .map((file) => ({
      name: basename(file, '.ts'),
      load: async () =>
        ((await import(pathToFileURL(join(folder, file)).href)) as { default: Exported }).default,
    }));
