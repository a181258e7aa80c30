#!/usr/bin/env node
import { program } from 'commander';
import { describeFailure } from './commands/failure';
import { serve } from './commands/serve';
import { MANIFEST } from './platform/package';
import { readSettings, SETTING_NAMES } from './platform/settings';

const SETTINGS_HELP = [
  "\nSettings, from the environment (see this package's docs/running-a-league.md):",
  ...SETTING_NAMES,
].join('\n  ');

function settings() {
  const { settings: file } = program.opts<{ settings?: string }>();
  if (file) process.loadEnvFile(file);
  return readSettings(process.env);
}

program
  .name('floodlit')
  .description(MANIFEST.description)
  .version(MANIFEST.version)
  .option('--settings <file>', 'read NAME=value lines; the environment overrides them')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve')
  .description('migrate the database, then serve the API, the web app and the console')
  .action(() => serve(settings()));

program
  .command('admin')
  .description('make an address a league admin, creating its account if need be')
  .argument('<email>', 'where the code to set a password will be sent')
  .option('--name <name>', "a new account's name", 'League admin')
  .action(async (email: string, { name }: { name: string }) => {
    const { appointAdmin } = await import('./commands/admin');
    await appointAdmin(settings(), { email, name });
  });

await program.parseAsync().catch((error: unknown) => program.error(describeFailure(error)));
