import { fromRoot } from '@floodlit/dev/paths';
import { execa } from 'execa';

/** These tests start dozens of servers, and the release's bundle starts far quicker than the source. */
export async function setup() {
  await execa({ cwd: fromRoot('.') })`npm run build:server`;
}
