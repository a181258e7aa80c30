// Builds the release whenever npm makes a package of this folder. An install from git runs `prepare` and
// never `prepack`; but so does a clone's own `npm install` or `npm ci`, which needs no build.
import { execSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import process from 'node:process';

// The outer command's flags must not reach the build's own npm commands.
const { npm_config_global, npm_config_location, npm_config_dry_run, ...env } = process.env;

const isGlobal = npm_config_global === 'true' || npm_config_location === 'global';
const isInstallHere =
  env.npm_config_local_prefix === process.cwd() && !['pack', 'publish'].includes(env.npm_command);
const isNpmsOwnClone = basename(process.cwd()).startsWith('git-clone');

function npm(...args) {
  // All output goes to stderr, which leaves stdout for the file name that `npm pack` prints.
  process.exitCode = spawnSync('npm', args, { env, stdio: ['ignore', 2, 2] }).status ?? 1;
}

/**
 * `npm install --global git+URL` passes --global on to the install in its temporary clone. That puts a link
 * to the clone in place of the folder into which npm then unpacks, and deleting the clone deletes the package.
 */
function putGlobalFolderBack() {
  const folder = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), env.npm_package_name);
  if (!existsSync(folder) || realpathSync(folder) !== process.cwd()) return;
  unlinkSync(folder);
  // The dependencies that npm had already unpacked went with the folder.
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const wanted = Object.entries(dependencies).map(([name, range]) => `${name}@${range}`);
  npm('install', '--no-save', '--prefix', folder, ...wanted);
}

if (isInstallHere && isGlobal && isNpmsOwnClone) putGlobalFolderBack();
else if (isGlobal || !isInstallHere) npm('run', 'build:release');
