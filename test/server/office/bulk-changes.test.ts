import { randomUUID } from 'node:crypto';
import { officeRoutes } from '@floodlit/league/office';
import { inboxRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { inSeason, refused, test } from './fixtures';

const change = (action, chosen, clubId?) => ({ body: { action, memberIds: idsOf(chosen), clubId } });

test('members are approved and moved together, with all that follows a transfer', async ({
  admin,
  office,
  league,
  side,
  captain,
}) => {
  const { pending, rejected, home, away } = league;
  await league.addLineup(league.matchA, home);
  await admin.call(officeRoutes.changeMembers, change('approve', [pending, rejected, side.cal]));
  expect(await office.squadOf(home)).toHaveLength(11);
  await admin.call(officeRoutes.changeMembers, change('move', [side.ben, side.cal, league.rival], away.id));
  expect(await office.member(side.ben)).toMatchObject({ clubId: away.id, role: 'member' });
  expect(await office.member(league.rival)).toMatchObject({ role: 'captain' });
  expect((await captain.dugout()).lineup.gaps).toEqual([1, 2]);
});

test('renewing is for all or for none', async ({ admin, office, league, side, fingerprint }) => {
  const draft = await office.startSeason({ draft: true, clubIds: [league.home.id], memberIds: [] });
  const attempt = (input) => admin.refusal(officeRoutes.changeMembers, { ...input, ...inSeason(draft) });
  const before = await fingerprint();
  expect(await attempt(change('renew', [side.cal, league.rival]))).toEqual({
    ...refused('not_for_all'),
    message: "Ada Birch's last club isn't in this season, so move them to another. Nobody was changed.",
  });
  expect(await attempt(change('move', [side.cal, league.admin], league.home.id))).toMatchObject({
    status: 409,
  });
  expect(await attempt(change('move', [side.cal], league.away.id))).toMatchObject({ status: 404 });
  expect(await attempt(change('renew', [side.cal, { id: randomUUID() }]))).toMatchObject({ status: 404 });
  expect(await fingerprint()).toEqual(before);

  await admin.call(officeRoutes.changeMembers, {
    ...change('renew', [side.cal, side.dee]),
    ...inSeason(draft),
  });
  expect(idsOf(await office.squadOf(league.home, draft))).toEqual(idsOf([side.cal, side.dee]));
});

test('marking notes as read leaves a newer one unread', async ({ admin, captain, side }) => {
  const notes = async () => (await admin.call(inboxRoutes.notes)).notes;
  await captain.mark([side.cal, side.dee], 'injured', 'Collided');
  const noteIds = (await notes()).map(({ noteId }) => noteId);
  await captain.mark([side.cal], 'injured', 'Out for a month');
  await admin.call(inboxRoutes.markNotesRead, { body: { noteIds } });
  expect((await notes()).filter(({ readAt }) => !readAt)).toMatchObject([{ note: 'Out for a month' }]);
});
