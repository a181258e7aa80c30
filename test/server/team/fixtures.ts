import { touchlineAt } from '../../support/touchline';
import { ago, openDesk, test as base } from '../support';

/** Its calls give the answer, or for a refusal `{ status, code, message }`. */
async function touchlineOf(server, account, match) {
  const caller = await server.as(account);
  async function attempt(route, input) {
    const { status, body } = await caller.send(route, input);
    return status === 200 ? route.answer.parse(body) : { status, ...body };
  }
  return { ...caller, ...touchlineAt(attempt, match.id) };
}

export const refused = (code, status = 409) => ({ status, code });

/** Arena A's match, still to come, with those who run it. */
export const test = base
  .extend('desk', ({ admin, league }) => openDesk(admin.call, league.matchA.id))
  .extend('captain', ({ server, league }) => touchlineOf(server, league.captain, league.matchA))
  .extend('vice', ({ server, league }) => touchlineOf(server, league.vice, league.matchA))
  .extend('rival', ({ server, league }) => touchlineOf(server, league.rival, league.matchA))
  // The home players by first name. Ada, Dee and Hana are women; Hana and Ivo don't start.
  .extend('side', ({ league: { home } }) => ({
    ...Object.fromEntries(home.squad.map((player) => [player.name.split(' ')[0].toLowerCase(), player])),
    all: home.squad,
    seven: home.squad.slice(0, 7),
  }))
  .extend('kickOff', ({ league, desk }) => async () => {
    await league.addLineup(league.matchA, league.home);
    await desk.whistle('live', ago({ minutes: 12 }));
  });
