import { fantasyRoutes } from '@floodlit/league/fantasy';
import { button, expect, sheet } from './support';

export const shirts = (page) => page.getByTestId('fantasy-shirt').filter({ visible: true });
export const rows = (page) => page.getByTestId('market-row').filter({ visible: true });
export const figure = (scope, name) => scope.getByRole('group', { name, exact: true });
export const tap = (page, name, role = 'button') => page.getByRole(role, { name }).first().click();
export const shirtOf = (page, { name }) => shirts(page).and(page.getByLabel(name));

export async function confirm(page, name) {
  await tap(sheet(page), name);
  await expect(sheet(page)).toBeHidden();
}

/** The member's players but for the captain, and the cheapest of everyone else. */
export async function tradeLists(call) {
  const [{ team }, { players }] = await Promise.all([call(fantasyRoutes.mine), call(fantasyRoutes.market)]);
  const others = players
    .filter(({ memberId }) => memberId !== team?.captainId)
    .sort((a, b) => a.price - b.price);
  const isOwned = ({ memberId }) => team?.players.includes(memberId);
  return { team, owned: others.filter(isOwned), cheap: others.filter((player) => !isOwned(player)) };
}

export async function stage(page, sold, bought) {
  await shirtOf(page, sold).click();
  await confirm(page, 'Transfer out');
  await page.getByRole('searchbox').fill(bought.name);
  await button(page, `Add ${bought.name}`).click();
}

/** Ends Arena A's match, and kicks off one of a later week there. */
export async function lockWeek({ standIn, deskFor }, inPlay, week) {
  await inPlay.whistle('fulltime');
  const desk = await deskFor(
    standIn.league.matches.find((match) => match.week === week && match.arena === 'A').id,
  );
  await desk.whistle('live');
  return desk;
}

export const onEachChange = (page, fault) =>
  page.route('**/fantasy/team', (route) =>
    route.request().method() === 'GET' ? route.fallback() : fault(route),
  );
