import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fromRoot } from '@floodlit/dev/paths';
import { execa } from 'execa';

export const LAST_RELEASE = { version: '0.1.0', commit: '81482d0' };

/** Gives a folder that holds the last release, installed and built. The first call on a machine takes minutes. */
export async function installLastRelease() {
  // Inside this checkout, it would resolve some imports to today's packages.
  const folder = join(homedir(), '.cache', 'floodlit', LAST_RELEASE.commit);
  const finished = join(folder, '.built');
  if (existsSync(finished)) return folder;

  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const run = execa({ cwd: folder });
  await execa({ cwd: fromRoot(''), buffer: false })`git archive ${LAST_RELEASE.commit}`.pipe(run`tar -x`);
  await run`npm ci --include=dev --no-audit --no-fund`;
  await run`npm run build`;
  await writeFile(finished, '');
  return folder;
}
