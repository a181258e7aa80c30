import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { builtSites } from '../environment';
import logins from '../logins.json' with { type: 'json' };
import { runMatchDay } from '../match-day/run';
import { startStandIn, type StandInOptions } from '../stand-in';

export const wholeNumberFrom = (min: number, max: number) => (text: string) => {
  const { data } = z.coerce.number().int().min(min).max(max).safeParse(text);
  if (data === undefined) throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  return data;
};

export const portOption = (byDefault: number) =>
  new Option('--port <number>', 'the port to listen on; 0 takes any free one')
    .argParser(wholeNumberFrom(0, 65_535))
    .default(byDefault);

export const USUAL_PORT = 3000;

/** Runs a command, and reports a failure without a stack trace. */
export const runCommand = (program: Command) =>
  program.parseAsync().catch((error: NodeJS.ErrnoException) => {
    program.error(
      error.code === 'EADDRINUSE' ? 'That port is in use. Add `-- --port N` for another.' : error.message,
    );
  });

/** Starts a stand-in for a person: in their time zone, printing its address, the logins and any mail. */
export async function presentStandIn({ env, ...options }: StandInOptions) {
  const standIn = await startStandIn({
    ...options,
    env: { TIME_ZONE: new Intl.DateTimeFormat().resolvedOptions().timeZone, LOG_LEVEL: 'warn', ...env },
    onEmail: ({ to, subject, code }) => console.log(`Mail to ${to}: ${code ? `code ${code}` : subject}`),
  });
  const { url } = standIn;
  const sites = Object.keys(builtSites());
  console.log(`\nFloodlit's stand-in is ready at ${url}\n`);
  for (const site of sites) console.log(`  ${site.padEnd(10)}${url}/${site}/`);
  if (sites.length === 0) console.log('  Only the API is served. `npm run build` adds the app.');
  console.log('\nTest logins\n');
  for (const [login, { email, password }] of Object.entries(logins)) {
    if (options.mode !== 'empty' || login === 'admin')
      console.log(`  ${login.padEnd(10)}${email.padEnd(28)}${password}`);
  }
  console.log('\nReset codes appear here. Nothing is kept once you stop it with Ctrl+C.\n');
  if (options.mode === 'playing') void runMatchDay(standIn);
  return standIn;
}
