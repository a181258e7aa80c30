import { scheduleRoutes } from '@floodlit/league/schedule';
import type { Context } from '../../context';
import { planSeason, replaceProgramme } from './generating';
import { setHome, swapSlots } from './swaps';

export function serveSchedule({ serve, db, writeInTurn, settings }: Context) {
  serve(scheduleRoutes.generate, async ({ member, body, query: { season, preview = false } }) => {
    // Planned before the turn is taken, so that other writes don't wait for the search.
    const plan = await planSeason(db, season, body, settings.TIME_ZONE);
    return writeInTurn(member, (writing) => replaceProgramme(writing, plan, { preview, seen: body.digest }));
  });

  serve(scheduleRoutes.setHome, ({ member, params, body }) =>
    writeInTurn(member, (writing) => setHome(writing, params.id, body.homeId)),
  );

  serve(scheduleRoutes.swapSlots, ({ member, params, body }) =>
    writeInTurn(member, (writing) => swapSlots(writing, params.id, body)),
  );
}
