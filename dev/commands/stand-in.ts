import { Option, program } from 'commander';
import { portOption, presentStandIn, runCommand, USUAL_PORT } from './terminal';

program
  .name('npm run stand-in --')
  .description('Runs the server on loopback with the sample league in memory, and plays a match day.')
  .addOption(portOption(USUAL_PORT))
  .addOption(new Option('--still', 'a match just kicked off in each arena, and nothing scripted'))
  .addOption(new Option('--empty', "only the admin's account").conflicts('still'))
  .action(async ({ port, still, empty }: { port: number; still?: true; empty?: true }) => {
    await presentStandIn({ port, mode: still ? 'still' : empty ? 'empty' : 'playing' });
  });

await runCommand(program);
