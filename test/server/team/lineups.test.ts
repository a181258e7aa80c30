import { deskRoutes } from '@floodlit/league/desk';
import { dueRoutes } from '@floodlit/league/due';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { seasons } from '@floodlit/server/records/seasons/tables';
import { addDays } from 'date-fns/addDays';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { refused, test } from './fixtures';

test("a lineup that breaks a rule is refused, by the season's own counts", async ({
  captain,
  side,
  league,
  db,
}) => {
  const { seven, ivo, hana } = side;
  expect(await captain.submit(seven)).toMatchObject(refused('not_eligible'));
  await captain.mark([...seven, ivo], 'unsure');
  await captain.mark([hana], 'injured');
  expect(await captain.submit(seven.with(0, ivo))).toMatchObject(refused('quota'));
  expect(await captain.submit(seven.slice(0, 6))).toMatchObject(refused('starters_count'));
  expect(await captain.submit(seven, [side.ada])).toMatchObject(refused('duplicate_player'));
  expect(await captain.submit(seven, [hana])).toMatchObject(refused('not_eligible'));
  expect(await captain.submit(seven, [league.rival])).toMatchObject(refused('not_eligible'));
  expect((await captain.dugout()).lineup).toBeNull();

  await db.update(seasons).set({ startersCount: 5, minWomenOnPitch: 3 });
  expect(await captain.submit(seven.slice(0, 5))).toMatchObject(refused('quota'));
  await captain.checkIn(hana);
  expect(await captain.submit([...seven.slice(0, 4), hana])).toMatchObject({ version: 1 });
});

test('a lineup is replaced only by one based on it, and locks at kick-off', async ({
  captain,
  vice,
  member,
  side,
  desk,
}) => {
  const changed = side.seven.with(1, side.ivo);
  await captain.mark(side.all, 'confirmed');
  await captain.submit(side.seven);
  expect(await vice.submit(changed)).toMatchObject(refused('stale_lineup'));
  expect(await vice.submit(changed, [], 1)).toMatchObject({ version: 2, locked: false });
  expect(await captain.submit(side.seven, [], 1)).toMatchObject(refused('stale_lineup'));

  await desk.whistle('live');
  expect(await captain.submit(side.seven, [], 2)).toMatchObject(refused('lineup_locked'));
  const { lineups } = await member.call(matchRoutes.lineups, { params: captain.params });
  expect(lineups).toMatchObject([{ starters: idsOf(changed), locked: true }]);
});

test("a submitted lineup's bench follows later marks and check-ins, for everyone and into the match", async ({
  captain,
  member,
  side,
  desk,
}) => {
  const lineup = async () => (await member.call(matchRoutes.lineups, { params: captain.params })).lineups[0];
  await captain.mark(side.seven, 'confirmed');
  await captain.submit(side.seven);
  expect((await captain.checkIn(side.hana)).lineup.bench).toEqual([side.hana.id]);
  await captain.mark([side.ivo], 'confirmed');
  expect(await lineup()).toMatchObject({ bench: [side.hana.id, side.ivo.id], version: 1 });
  await captain.mark([side.hana], 'injured');

  await desk.whistle('live');
  expect((await captain.swap(side.cal, side.ivo)).substitutions).toHaveLength(1);
  expect(await captain.swap(side.ada, side.hana)).toMatchObject(refused('not_eligible'));
  await captain.mark([side.hana], 'confirmed');
  expect((await captain.swap(side.ada, side.hana)).substitutions).toHaveLength(2);
  expect(await lineup()).toMatchObject({ starters: idsOf(side.seven), bench: [side.ivo.id] });
});

test('check-ins end when their match moves to another day, and close when it is called off', async ({
  captain,
  admin,
  side,
  league,
  desk,
}) => {
  await captain.mark(side.seven, 'confirmed');
  await captain.submit(side.seven);
  await captain.checkIn(side.ivo);
  const scheduledKickoff = addDays(league.matchA.scheduledKickoff, 3).toISOString();
  await admin.call(deskRoutes.move, { params: captain.params, body: { scheduledKickoff } });
  expect(await captain.dugout()).toMatchObject({ checkIns: [], lineup: { bench: [] } });
  await desk.callOff('postponed', 'Frost');
  expect(await captain.checkIn(side.ivo)).toMatchObject(refused('called_off'));
});

test('the admin enters a missing lineup after kick-off, and the bench then works', async ({
  captain,
  admin,
  side,
  desk,
  league,
}) => {
  const enter = async (starters, club = league.home) =>
    (
      await admin.send(inboxRoutes.enterLineup, {
        params: { id: desk.id, clubId: club.id },
        body: { starters: idsOf(starters), bench: [side.hana.id] },
      })
    ).body;
  await desk.whistle('live');
  expect(await captain.swap(side.ben, side.hana)).toMatchObject(refused('no_lineup'));
  expect(await enter(side.seven.with(0, side.ivo))).toMatchObject({ code: 'quota' });
  expect(await enter(side.seven, league.away)).toMatchObject({ code: 'not_eligible' });
  expect(await enter(side.seven, league.clubs[2])).toMatchObject({ code: 'invalid' });
  expect(await enter(side.seven)).toMatchObject({ locked: true });
  expect(await enter(side.seven)).toMatchObject({ code: 'has_lineup' });
  expect((await captain.swap(side.ben, side.hana)).substitutions).toHaveLength(1);
});

test('what is due follows the match, and the next one starts from its lineup', async ({
  captain,
  side,
  desk,
  league,
  admin,
}) => {
  const next = await league.addMatch({ week: 2 });
  const tasks = [];
  for (const step of [
    () => {},
    () => captain.mark(side.all, 'confirmed'),
    () => captain.submit(side.seven.with(2, side.ivo)),
    () =>
      admin.call(officeRoutes.saveMember, {
        params: side.ivo,
        body: { ...side.ivo, clubId: league.away.id },
      }),
    () => captain.submit(side.seven, [], 1),
    () => desk.whistle('live'),
    () => desk.whistle('fulltime'),
    () => captain.confirm(),
  ]) {
    await step();
    tasks.push((await captain.call(dueRoutes.now)).due?.task ?? 'nothing');
  }
  expect(tasks.join(' ')).toBe('availability lineup nothing lineup nothing bench signoff availability');
  const { lastStarters } = await captain.call(teamRoutes.dugout, { params: { id: next.id } });
  expect(lastStarters).toEqual(idsOf(side.seven));
});
