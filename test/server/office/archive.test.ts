import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { guidedImportRoutes } from '@floodlit/league/imports';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { seasonRoutes } from '@floodlit/league/seasons';
import { expect } from 'vitest';
import { crestFile } from '../../support/pictures';
import { FIXTURES, MEMBERS } from '../imports/support';
import { ago, SEASON } from '../support';
import { nameOf, ROUTES } from '../support/routes';
import { inSeason, test } from './fixtures';

test('every write that can name a closed season or its match is refused', async ({
  office,
  captain,
  league,
  side,
  fingerprint,
}) => {
  const { season, home, away, matchA } = league;
  const { events } = await office.play(matchA, side.cal);
  const adjustment = await office.adjust(home, -1);
  await office.edit(league.captain, { role: 'admin' });
  const rules = await office.startSeason();
  const ids = { matches: matchA, members: side.cal, clubs: home, adjustments: adjustment, seasons: season };
  // Fit for every route, since a body is checked before its season is.
  const fitting = {
    ...{
      ...rules,
      ...side.cal,
      shortName: 'ASH',
      results: 'void',
      points: -9,
      kind: 'cancelled',
      reason: 'Late',
    },
    ...{
      type: 'goal',
      at: ago({ days: 1 }),
      streamUrl: null,
      homeGoals: 0,
      awayGoals: 9,
      decision: 'confirmed',
    },
    ...{ week: 9, arena: 'A', scheduledKickoff: ago({ days: -1 }), homeId: home.id, awayId: away.id },
    ...{ firstDate: '2090-09-07', times: ['19:00'], legs: 1, skipDates: [], otherId: league.matchB.id },
    ...{ answer: 'in', action: 'approve', memberIds: [side.cal.id] },
    ...{ players: [], starters: [], bench: [], offId: side.cal.id, onId: side.ivo.id },
  };
  const files = {
    crest: await crestFile(),
    clubs: 'name,short_name\nElm,ELM',
    members: `${MEMBERS}\n,${side.cal.email},F`,
    fixtures: `${FIXTURES}\n9,2090-09-07,19:00,A,Ashby,Birch`,
  };
  const unusual = new Map<unknown, object>([
    [deskRoutes.setStatus, { status: 'live' }],
    [guidedImportRoutes.run, { kind: 'clubs', file: btoa(files.clubs), answers: {} }],
  ]);
  const writes = ROUTES.filter(
    ({ method, path, query }) =>
      method !== 'GET' && (query?.shape.season || /(matches|seasons)\/:id/.test(path)),
  );
  expect(writes).toEqual(
    expect.arrayContaining([deskRoutes.award, deskRoutes.deleteEvent, officeRoutes.saveRules]),
  );

  const before = await fingerprint();
  for (const route of writes) {
    const named = /(\w+)\/:id/.exec(route.path)?.[1];
    const params = {
      id: ids[named]?.id,
      eventId: events[0].id,
      subId: randomUUID(),
      stoppageId: randomUUID(),
      noteId: randomUUID(),
      memberId: side.cal.id,
      clubId: home.id,
      whistle: 'fulltime',
    };
    const json = unusual.get(route) ?? fitting;
    const body = route.fileType ? files[route.path.split('/').at(-1)] : route.body && json;
    // A match or an adjustment is refused for its own season, whichever the query names.
    const query = inSeason(['matches', 'adjustments'].includes(named) ? undefined : season);
    expect(await captain.refusal(route, { params, body, ...query }), nameOf(route)).toMatchObject({
      status: 409,
      code: named === 'seasons' && route !== officeRoutes.openSeason ? 'not_a_draft' : 'season_over',
    });
  }
  expect(await fingerprint()).toEqual(before);
});

test("a closed season's match can be watched, and takes a corrected name", async ({
  office,
  member,
  league,
  side,
}) => {
  const { id } = await office.play(league.matchA, side.dee);
  await office.startSeason();
  const amendedAt = async () => (await member.call(seasonRoutes.list)).seasons[1].amendedAt;
  const topScorers = async () => (await member.call(playerRoutes.honours)).seasons[0].topScorers;
  const [closedAt] = await Promise.all([amendedAt(), topScorers()]);
  const socket = await member.watch();
  socket.send({ type: 'subscribe', matchIds: [id] });
  expect(await socket.next('match.update')).toMatchObject({ id, season: SEASON, homeGoals: 1 });

  await office.edit(side.dee, { name: 'Dee Newname' });
  await expect.poll(() => socket.latest(id)?.events[0].playerName).toBe('Dee Newname');
  expect(await amendedAt()).not.toBe(closedAt);
  expect(await topScorers()).toMatchObject([{ name: 'Dee Newname' }]);
});

test('careers and honours add up the seasons, also for someone who has gone', async ({
  office,
  admin,
  league,
  side,
  recordOf,
}) => {
  const { home, away, matchA } = league;
  await office.play(matchA, side.cal, side.cal, side.dee, side.ada);
  await office.edit(side.cal, { clubId: away.id });
  expect((await admin.call(playerRoutes.honours)).seasons).toEqual([]);
  const second = await office.startSeason();
  await office.play(await office.addMatch(away, home, 1), side.cal);
  await office.adjust(away, -1);
  await office.startSeason({ season: 'Never played', memberIds: [] });
  await office.startSeason({ season: '2029/30' });

  expect(await admin.call(playerRoutes.career, { params: side.cal })).toMatchObject({
    seasons: [
      { season: { id: second.id }, clubs: [{ name: 'Birch' }], totals: { goals: 1 } },
      { season: { name: SEASON }, clubs: [{ name: 'Ashby' }, { name: 'Birch' }], totals: { goals: 2 } },
    ],
    totals: { appearances: 2, goals: 3 },
  });
  expect(await recordOf(side.cal)).toMatchObject({ seasonId: second.id, totals: { goals: 1 } });
  expect(await recordOf(side.cal, league.season)).toMatchObject({ season: SEASON, totals: { goals: 2 } });
  expect((await admin.call(playerRoutes.honours)).seasons).toMatchObject([
    { champion: null, topScorers: [] },
    { champion: { name: 'Birch', points: 2 }, topScorers: [{ id: side.cal.id, total: 1 }] },
    {
      champion: { name: 'Ashby', points: 3 },
      topScorers: [side.cal, side.ada, side.dee].map(({ id }) => ({ id })),
    },
  ]);
});
