import { setInterval as every } from 'node:timers/promises';
import { isRefusedWith } from '@floodlit/client/http';
import { signInAs } from '../sign-in';
import type { StandIn } from '../stand-in';
import { createScript } from './script';

const STEP_MS = 2_000;

/** Keeps both arenas playing until the process ends. */
export async function runMatchDay({ url, server }: StandIn) {
  const script = createScript(await signInAs('admin', url));
  server.server.on('upgrade', script.welcomeNewcomer);
  for await (const step of every(STEP_MS, script.step)) {
    try {
      await step();
    } catch (error) {
      if (isRefusedWith(error, 401, 403))
        return console.log("The script has stopped: the admin's session ended.");
      console.error(`The script skipped a step. ${String(error)}`);
    }
  }
}
