import { permissionsOf } from '@floodlit/league/accounts';
import { CLOSE_CODES } from '@floodlit/league/live';
import type { LiveContext } from './context';
import { readCallers } from '../../records/members/access';
import type { Viewer } from './viewer';

// Apps ping at least every 25 s. A socket quiet for longer is asked whether anyone is still there.
const SWEEP_MS = 60_000;

/** Closes the sockets whose session has ended or whose member may no longer see the league. */
function recheck({ db, inBackground }: LiveContext, viewers: Viewer[]) {
  if (viewers.length === 0) return;
  inBackground(async () => {
    const callers = await readCallers(
      db,
      viewers.map(({ sessionId }) => sessionId),
    );
    const memberOf = new Map(callers.map(({ sessionId, member }) => [sessionId, member]));
    for (const viewer of viewers) {
      const member = memberOf.get(viewer.sessionId);
      if (!member) viewer.socket.close(CLOSE_CODES.sessionEnded);
      else if (!permissionsOf(member).seeLeague) viewer.socket.close(CLOSE_CODES.notApproved);
      else viewer.clubId = member.clubId;
    }
  });
}

export function evictViewers(context: LiveContext) {
  const { app, changes, audience } = context;
  changes.on('account', ({ memberId }) => recheck(context, [...audience.devicesOf(memberId)]));
  changes.on('everything', () => recheck(context, [...audience.everyone]));

  const sweep = setInterval(() => {
    for (const { socket, lastHeardAt } of audience.everyone) {
      const quietMs = Date.now() - lastHeardAt;
      if (quietMs > 3 * SWEEP_MS) socket.terminate();
      else if (quietMs > SWEEP_MS) socket.ping();
    }
  }, SWEEP_MS);
  app.addHook('onClose', async () => clearInterval(sweep));
}
