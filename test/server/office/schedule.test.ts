import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { scheduleRoutes } from '@floodlit/league/schedule';
import { pick } from 'es-toolkit';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { together } from '../support';
import { inSeason, test as base } from './fixtures';

const { generate, setHome, swapSlots } = scheduleRoutes;
const body = { firstDate: '2090-03-02', times: ['18:00'], legs: 2, skipDates: [] };
const preview = { query: { preview: true }, body };

const at = (time, day = '07') => ({ scheduledKickoff: `2090-09-${day}T${time}:00.000Z` });
const slotOf = (match) => pick(match, ['scheduledKickoff', 'arena']);
const swapping = (params, other) => ({ params, body: { otherId: other.id, ...slotOf(other) } });

const test = base.extend(
  'programme',
  ({ admin }) =>
    async (season?) =>
      (await admin.call(matchRoutes.list, inSeason(season))).matches,
);

test('what was previewed is saved, once, in place of the fixtures that it named', async ({
  admin,
  programme,
}) => {
  const before = await programme();
  const { matches, replaced, digest } = await admin.call(generate, preview);
  expect(matches).toHaveLength(12);
  expect(idsOf(replaced).sort()).toEqual(idsOf(before).sort());
  expect(await programme()).toEqual(before);

  await together(2, () => admin.call(generate, { body: { ...body, digest } }));
  const saved = await programme();
  expect(saved).toMatchObject(matches);
  expect(await admin.call(generate, { body })).toMatchObject({ matches, replaced: [] });
  expect(await programme()).toEqual(saved);

  await admin.call(deskRoutes.move, { params: saved[0], body: at('12:00') });
  expect(idsOf((await admin.call(generate, { body })).replaced)).toEqual([saved[0].id]);
  expect(await programme()).toMatchObject(matches);
});

test('a save is refused if it would delete a match added since its preview', async ({
  admin,
  office,
  league,
  programme,
}) => {
  const { digest } = await admin.call(generate, preview);
  await office.addMatch(league.home, league.away, 5);
  expect(await admin.refusal(generate, { body: { ...body, digest } })).toMatchObject({
    code: 'changed_meanwhile',
  });
  expect(await programme()).toHaveLength(3);
});

test('a season under way keeps its matches, while its draft gets new ones', async ({
  admin,
  office,
  league,
  programme,
}) => {
  await office.play(league.matchA);
  const before = await programme();
  for (const input of [preview, { body }]) {
    expect(await admin.refusal(generate, input)).toMatchObject({ status: 409, code: 'wrong_status' });
  }
  const draft = await office.startSeason({ draft: true });
  await admin.call(generate, { ...inSeason(draft), body });
  expect(await programme(draft)).toHaveLength(12);
  expect(await programme()).toEqual(before);
});

test('too few times or clubs are refused with the number needed', async ({ admin, office, league }) => {
  expect(await admin.refusal(generate, { body: { ...body, times: [] } })).toMatchObject({
    status: 400,
    message: expect.stringContaining('takes 1 kick-off time'),
  });
  await office.withdraw(league.home, 'void');
  expect((await admin.refusal(generate, { body })).message).toContain('4 to 32 clubs. This season has 3.');
});

test('home and away swap once however often it is sent, and only before kick-off', async ({
  admin,
  office,
  league: { matchA, matchB },
}) => {
  const { homeId, awayId } = matchA;
  const putAtHome = (id) => ({ params: matchA, body: { homeId: id } });
  await together(2, () => admin.call(setHome, putAtHome(awayId)));
  expect(await office.match(matchA)).toMatchObject({ homeId: awayId, awayId: homeId });
  expect(await admin.refusal(setHome, putAtHome(matchB.homeId))).toMatchObject({ status: 400 });
  await office.play(matchA);
  expect(await admin.refusal(setHome, putAtHome(homeId))).toMatchObject({ code: 'wrong_status' });
});

test('two matches swap slots once, unless that makes a clash or the other has moved', async ({
  admin,
  office,
  league,
}) => {
  const [a, b, c, d] = league.clubs;
  const first = await office.addMatch(a, b, 2, at('18:00'));
  const second = await office.addMatch(c, d, 2, { ...at('19:00'), arena: 'B' });
  await together(2, () => admin.call(swapSlots, swapping(first, second)));
  expect(await office.match(first)).toMatchObject(slotOf(second));
  expect(await office.match(second)).toMatchObject(slotOf(first));

  const later = await office.addMatch(b, d, 3, at('18:00', '14'));
  await office.addMatch(a, c, 3, { ...at('18:00', '14'), arena: 'B' });
  expect(await admin.refusal(swapSlots, swapping(first, later))).toMatchObject({
    code: 'clash',
    message: expect.stringContaining(`${a.name} v ${c.name}`),
  });
  expect(await admin.refusal(swapSlots, swapping(later, second))).toMatchObject({
    code: 'changed_meanwhile',
  });
  expect(await office.match(later)).toMatchObject(slotOf(later));
});

test('longer halves put back the kick-offs that they would run into', async ({
  office,
  league,
  programme,
}) => {
  await office.changeRules({ periodMinutes: 25 });
  for (const time of ['18:00', '19:00', '20:00', '22:00'])
    await office.addMatch(league.home, league.away, 2, at(time));
  await office.changeRules({ periodMinutes: 34 });
  expect((await programme()).filter(({ week }) => week === 2)).toMatchObject(
    ['18:00', '19:10', '20:20', '22:00'].map((time) => ({ ...at(time), periodMinutes: 34 })),
  );
});
