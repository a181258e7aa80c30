import { once } from 'node:events';
import { resolve } from 'node:path';
import { scoreText } from '@floodlit/league/matches';
import { Option, program } from 'commander';
import { readRecordings, type Recording } from '../replay/recordings';
import { replay } from '../replay/replay';
import { seatSpectator } from '../replay/spectator';
import { signInAs } from '../sign-in';
import { startStandIn } from '../stand-in';
import { portOption, presentStandIn, runCommand, wholeNumberFrom } from './terminal';

interface Flags {
  port: number;
  watch?: number;
  only?: string[];
}

const choose = (all: Recording[], numbers: string[] | undefined) =>
  numbers?.map((number) => {
    const recording = all[Number(number) - 1];
    if (!recording) throw new Error(`--only takes numbers from 1 to ${all.length}, not "${number}".`);
    return recording;
  }) ?? all;

async function replayFile(file: string, { port, watch, only }: Flags) {
  // npm runs scripts in the project's root, and says in INIT_CWD where the person typed the path.
  const all = await readRecordings(resolve(process.env.INIT_CWD ?? '', file));
  const recordings = choose(all, only);
  const standIn = await (watch ? presentStandIn : startStandIn)({ port });
  const spectator = await seatSpectator(standIn.url);
  if (watch) {
    console.log('The replay begins when you have signed in to the app.\n');
    await once(standIn.server.server, 'upgrade');
  }

  let right = 0;
  let events = 0;
  const admin = await signInAs('admin', standIn.url);
  for await (const { recording, seen, problems } of replay(recordings, admin, spectator, watch)) {
    const number = String(all.indexOf(recording) + 1).padStart(3);
    const result = `${recording.home} ${scoreText(seen)} ${recording.away}`.padEnd(36);
    console.log(
      `${number}  Arena ${seen.arena}  ${result} ${problems.length ? `WRONG: ${problems.join('; ')}` : 'ok'}`,
    );
    if (problems.length === 0) right++;
    events += seen.events.length;
  }
  console.log(
    `\n${right} of ${recordings.length} matches reached a subscribed client as published (${events} events).`,
  );
  if (right < recordings.length) process.exitCode = 1;
  spectator.leave();
  if (!watch) await standIn.close();
}

program
  .name('npm run replay --')
  .description(
    'Plays recorded matches through the admin routes of a stand-in, and checks what a client gets.',
  )
  .argument('<file>', 'matches as JSON, like dev/replay/example.json')
  .addOption(
    new Option('--watch [ms]', 'play slowly, at this many milliseconds a minute, to watch in the app')
      .argParser(wholeNumberFrom(1, 60_000))
      .preset('1000'),
  )
  .option('--only <numbers...>', 'only these matches of the file, counting from 1')
  .addOption(portOption(0))
  .action(replayFile);

await runCommand(program);
