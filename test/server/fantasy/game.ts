import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { importRoutes } from '@floodlit/league/imports';
import { officeRoutes } from '@floodlit/league/office';
import { addWeeks } from 'date-fns/addWeeks';
import { openDesk, test as base } from '../support';

export const inWeeks = (weeks) => ({ scheduledKickoff: addWeeks(new Date(), weeks).toISOString() });

/** Four weeks of Ashby v Birch, and a manager about to pick all nine of Ashby and Birch's two defenders: 97.5. */
export const test = base.extend('game', async ({ league, admin, member }) => {
  const { home, away, matchA } = league;
  const addFixture = (week) =>
    admin.call(deskRoutes.add, {
      params: { id: randomUUID() },
      body: { ...inWeeks(week), week, arena: 'A', homeId: home.id, awayId: away.id },
    });
  const fixtures = [matchA, ...(await Promise.all([2, 3, 4].map(addFixture)))];
  const named = (club, name) => club.squad.find((player) => player.name.startsWith(name)).id;
  const pick = {
    players: [...home.squad.map(({ id }) => id), named(away, 'Ben'), named(away, 'Fin')],
    captainId: named(home, 'Cal'),
  };

  function managerOf(caller) {
    const team = async () => (await caller.call(fantasyRoutes.mine)).team;
    async function asSeen(change) {
      const { week, version } = await team();
      return { body: { week, version, ...change } };
    }
    return {
      team,
      asSeen,
      enter: (fields?) => caller.call(fantasyRoutes.enter, { body: { ...pick, ...fields } }),
      change: async (change) => caller.call(fantasyRoutes.change, await asSeen(change)),
      refusalOf: async (change) => caller.refusal(fantasyRoutes.change, await asSeen(change)),
      season: async () => caller.call(fantasyRoutes.season, { params: await team() }),
      squadIn: async (week) =>
        (await caller.call(fantasyRoutes.week, { params: { id: (await team()).id, week } })).squad,
    };
  }

  async function kickOff(week, match = fixtures[week - 1]) {
    const desk = await openDesk(admin.call, match.id);
    await desk.whistle('live');
    return desk;
  }

  return {
    ...managerOf(member),
    ...{ managerOf, pick, fixtures, addFixture, kickOff },
    ashby: (name) => named(home, name),
    birch: (name) => named(away, name),
    /** Ashby's player of this name for Birch's, who starts at the same price. */
    swap: (name, forName = name) => ({ outId: named(home, name), inId: named(away, forName) }),
    play: async (week) => (await kickOff(week)).whistle('fulltime'),
    move: ({ id }, body) => admin.call(deskRoutes.move, { params: { id }, body }),
    sign: ({ id, homeGoals, awayGoals }) =>
      admin.call(deskRoutes.award, { params: { id }, body: { homeGoals, awayGoals, reason: 'Agreed' } }),
    edit: (player, fields) =>
      admin.call(officeRoutes.saveMember, { params: player, body: { ...player, ...fields } }),
    upload: (kind, lines, query = {}) =>
      admin.send(importRoutes[kind], { query, body: Buffer.from(lines.join('\n')) }),
    costs: async () =>
      (await member.call(fantasyRoutes.transfers)).transfers.map(({ week, cost }) => `${week}: ${cost}`),
    listing: async (id) =>
      (await member.call(fantasyRoutes.market)).players.find(({ memberId }) => memberId === id),
  };
});
