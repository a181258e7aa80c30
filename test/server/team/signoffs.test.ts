import { deskRoutes } from '@floodlit/league/desk';
import { historyRoutes } from '@floodlit/league/office';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { refused, test } from './fixtures';

const REASON = 'Our second goal is missing';
const statusAt = async (desk) => (await desk.snapshot()).status;

test('a result is signed by both clubs, after full time, for the score that each saw', async ({
  captain,
  vice,
  rival,
  desk,
  kickOff,
}) => {
  await kickOff();
  expect(await captain.confirm()).toMatchObject(refused('wrong_status'));
  await desk.goal('home');
  await desk.whistle('fulltime');
  await captain.confirm();
  expect((await vice.confirm()).signoffs).toHaveLength(1);
  const body = { decision: 'confirmed', homeGoals: 0, awayGoals: 0 };
  expect(await rival.refusal(teamRoutes.signOff, { params: rival.params, body })).toMatchObject(
    refused('score_changed'),
  );
  expect(await statusAt(desk)).toBe('fulltime');

  await rival.confirm();
  expect(await statusAt(desk)).toBe('signed');
  expect(await captain.dispute(REASON)).toMatchObject(refused('wrong_status'));
  expect(await captain.mark(desk.home.squad, 'injured')).toMatchObject(refused('wrong_status'));
});

test('each club can give a reason for a dispute, which goes to the admin, who alone can end it', async ({
  captain,
  rival,
  admin,
  desk,
  kickOff,
}) => {
  await kickOff();
  await desk.whistle('fulltime');
  await captain.confirm();
  for (const blank of [undefined, '  '])
    expect(await rival.dispute(blank)).toMatchObject(refused('invalid', 400));
  await rival.dispute(REASON);
  expect(await rival.confirm()).toMatchObject(refused('wrong_status'));
  expect(JSON.stringify([await captain.dugout(), await captain.call(teamRoutes.duties)])).not.toContain(
    REASON,
  );
  expect((await admin.call(inboxRoutes.openResults)).results).toMatchObject([
    {
      match: { status: 'disputed' },
      signoffs: [{ decision: 'confirmed' }, { reason: REASON, signedByName: 'Ada Birch' }],
    },
  ]);

  await captain.dispute('It was offside');
  expect(await rival.dispute('Another reason')).toMatchObject(refused('wrong_status'));
  expect((await admin.call(inboxRoutes.openResults)).results).toMatchObject([
    { match: { status: 'disputed' }, signoffs: [{ reason: REASON }, { reason: 'It was offside' }] },
  ]);

  const { params } = captain;
  await admin.call(deskRoutes.award, {
    params,
    body: { homeGoals: 0, awayGoals: 0, reason: 'The score stands' },
  });
  expect((await admin.call(inboxRoutes.openResults)).results).toEqual([]);
  await admin.call(deskRoutes.withdrawAward, { params });
  expect((await admin.call(inboxRoutes.openResults)).results).toMatchObject([{ signoffs: [] }]);
  const { entries } = await admin.call(historyRoutes.list, { query: { subjectId: params.id } });
  expect(entries.flatMap(({ after }) => (after?.decision && after.reason) || [])).toEqual([
    'It was offside',
    REASON,
  ]);
});

test('signatures go when the score changes or full time is undone, but not for a card', async ({
  captain,
  rival,
  admin,
  side,
  desk,
  kickOff,
}) => {
  const signatures = async () => (await captain.dugout()).signoffs.length;
  await kickOff();
  await desk.whistle('fulltime');
  await captain.confirm();
  await admin.call(deskRoutes.undoWhistle, { params: { id: desk.id, whistle: 'fulltime' } });
  expect(await signatures()).toBe(0);

  await desk.whistle('fulltime');
  await captain.confirm();
  await rival.confirm();
  await desk.record({ type: 'yellow', clubId: desk.home.id, playerId: side.cal.id });
  expect([await statusAt(desk), await signatures()]).toEqual(['signed', 2]);
  await desk.goal('away');
  expect([await statusAt(desk), await signatures()]).toEqual(['fulltime', 0]);
});
