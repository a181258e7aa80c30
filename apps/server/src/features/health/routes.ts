import { healthRoutes } from '@floodlit/league/health';
import type { Context } from '../../context';
import { Refusal } from '../../platform/http/refusal';

export function serveHealth({ serve, changes }: Context) {
  serve(healthRoutes.check, () => {
    if (!changes.isHearing()) throw new Refusal(503, 'unavailable', "The server can't reach its database.");
    return { ok: true as const };
  });
}
