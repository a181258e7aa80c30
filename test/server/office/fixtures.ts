import { randomUUID } from 'node:crypto';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { importRoutes } from '@floodlit/league/imports';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { idsOf } from '../../support/touchline';
import { ago, openDesk } from '../support';
import { fingerprinter } from '../support/fingerprint';
import { test as base } from '../team/fixtures';

export { refused } from '../team/fixtures';

/** The query for a season, or without one for the current season. */
export const inSeason = (season?) => ({ query: { season: season?.id } });

/** What the admin does, through the server's own routes. */
function officeOf({ call }) {
  const award = (params, homeGoals, awayGoals) =>
    call(deskRoutes.award, { params, body: { homeGoals, awayGoals, reason: 'Agreed' } });
  const member = async ({ id }, season?) =>
    (await call(officeRoutes.members, inSeason(season))).members.find((each) => each.id === id);

  return {
    award,
    member,
    match: (params) => call(matchRoutes.one, { params }),
    squadOf: async (params, season?) => (await call(clubRoutes.one, { params, ...inSeason(season) })).squad,
    edit: async (params, fields, season?) =>
      call(officeRoutes.saveMember, {
        params,
        ...inSeason(season),
        body: { ...(await member(params, season)), ...fields },
      }),
    changeRules: async (rules, season?) =>
      call(officeRoutes.saveRules, {
        ...inSeason(season),
        body: { ...(await call(officeRoutes.rules, inSeason(season))), ...rules },
      }),
    startSeason: (fields?) => call(officeRoutes.startSeason, { body: { season: '2027/28', ...fields } }),
    open: (params) => call(officeRoutes.openSeason, { params }),
    withdraw: (params, results) => call(officeRoutes.withdrawClub, { params, body: { results } }),
    putBack: (params) => call(officeRoutes.undoWithdrawal, { params }),
    adjust: ({ id: clubId }, points, id = randomUUID()) =>
      call(officeRoutes.saveAdjustment, { params: { id }, body: { clubId, points, reason: 'Unpaid fees' } }),
    import: (kind, lines, season?) =>
      call(importRoutes[kind], { ...inSeason(season), body: Buffer.from(lines.join('\n')) }),
    addMatch: (home, away, week, fields?) =>
      call(deskRoutes.add, {
        params: { id: randomUUID() },
        body: {
          week,
          arena: 'A',
          homeId: home.id,
          awayId: away.id,
          scheduledKickoff: ago({ weeks: -week }),
          ...fields,
        },
      }),

    /** Plays and signs a match in which these home players score. */
    async play({ id }, ...scorers) {
      const desk = await openDesk(call, id);
      await desk.whistle('live');
      for (const scorer of scorers) await desk.goal('home', { playerId: scorer.id });
      return award({ id }, scorers.length, 0);
    },
  };
}

export const test = base
  .extend('office', ({ admin }) => officeOf(admin))
  .extend('fingerprint', ({ db }) => fingerprinter(db))
  .extend(
    'recordOf',
    ({ admin }) =>
      (params, season?) =>
        admin.call(playerRoutes.one, { params, ...inSeason(season) }),
  )
  // All nine of Ashby, and Birch's two defenders.
  .extend('pickTeam', ({ member, league: { home, away } }) => () => {
    const players = idsOf([...home.squad, away.squad[1], away.squad[5]]);
    return member.call(fantasyRoutes.enter, { body: { players, captainId: players[0] } });
  });
