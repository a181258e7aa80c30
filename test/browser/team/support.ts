import { involves } from '@floodlit/league/matches';
import { touchlineOf } from '@floodlit/league/team';
import { touchlineAt } from '../../support/touchline';
import { test as base } from '../support';

export { touchlineAt };

export const test = base.extend({
  // The captain's match in play, with some of its players by where they are.
  async live({ api, standIn }, use) {
    const { id } = standIn.league.live.A;
    const captain = touchlineAt(api('captain'), id);
    const dugout = await captain.dugout();
    const { onPitch, bench } = touchlineOf(dugout, []);
    const starters = onPitch.map((playerId) => dugout.players.find((player) => player.id === playerId));
    const first = (players, gender) => players.find((player) => player.gender === gender);
    await use({
      ...captain,
      id,
      starters,
      man: first(starters, 'M'),
      woman: first(starters, 'F'),
      benchMan: first(bench, 'M'),
      benchWoman: first(bench, 'F'),
    });
  },
  // Their next one, for which the same players are available.
  async next({ api, standIn: { league } }, use) {
    const { id } = league.matches.find(
      (match) => match.status === 'scheduled' && involves(match, league.accounts.captain.clubId),
    );
    await use({ ...touchlineAt(api('captain'), id), id });
  },
});

const playerAt =
  (place) =>
  (page, { name }) =>
    page.getByRole('button', { name: new RegExp(`^${name}, .*${place}`) });
export const onPitch = playerAt('on the pitch');
export const onBench = playerAt('on the bench');
export const sentOff = playerAt('sent off');

export async function tapSwap(page, off, on) {
  await onPitch(page, off).click();
  await onBench(page, on).click();
}

export const alert = (page) => page.getByRole('alert');
export const choice = (page, { name }, state) => page.getByRole('radio', { name: `${name}: ${state}` });
