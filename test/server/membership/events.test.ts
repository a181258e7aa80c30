import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@floodlit/league/events';
import { sessions } from '@floodlit/server/records/members/loginTables';
import { createTokens } from '@floodlit/server/platform/sessions/tokens';
import { readSettings } from '@floodlit/server/platform/settings';
import { expect } from 'vitest';
import { ago, callerAt, statusCounts, test, together } from '../support';
import { ENVIRONMENT } from '../support/environment';

const details = (fields?) => ({
  type: 'csr',
  title: 'Litter pick',
  startsAt: ago({ days: -7 }),
  venue: 'The towpath',
  ...fields,
});
const addEvent = (admin, fields?) =>
  admin.call(eventRoutes.save, { params: { id: randomUUID() }, body: details(fields) });
const answering = ({ id }, answer, writeId?) => [
  eventRoutes.rsvp,
  { params: { id }, body: { answer, writeId } },
];

test('50 members who answer Going at once get exactly the 10 places', async ({
  server,
  admin,
  league,
  db,
}) => {
  const event = await addEvent(admin, { capacity: 10 });
  const crowd = await league.addMembers(...Array(50).fill({ clubId: league.home.id }));
  const opened = await db
    .insert(sessions)
    .values(crowd.map(({ id }) => ({ memberId: id })))
    .returning();
  const { issue } = createTokens(readSettings(ENVIRONMENT));
  const tokens = await together(50, (index) => issue({ sessionId: opened[index].id, generation: 0 }));

  const answers = await together(50, (index) =>
    callerAt(server.url, tokens[index].accessToken).send(...answering(event, 'going')),
  );
  expect(statusCounts(answers)).toEqual({ 200: 10, 409: 40 });
  expect((await admin.call(eventRoutes.guests, { params: event })).rsvps).toHaveLength(10);
});

test('a full event keeps its guests, refuses others, and has room again when one drops out', async ({
  server,
  admin,
  member,
  league,
}) => {
  const event = await addEvent(admin, { capacity: 1 });
  const rival = await server.as(league.rival);
  await member.call(...answering(event, 'going'));
  expect(await member.call(...answering(event, 'going'))).toMatchObject({ going: 1, myAnswer: 'going' });
  expect(await rival.refusal(...answering(event, 'going'))).toMatchObject({ status: 409, code: 'full' });
  expect(await rival.call(eventRoutes.list)).toMatchObject({ events: [{ going: 1, myAnswer: null }] });

  const socket = await rival.watch();
  await member.call(...answering(event, 'maybe'));
  expect(await socket.next('league.changed')).toMatchObject({ stale: ['events'], news: { going: 0 } });
  expect(await rival.call(...answering(event, 'going'))).toMatchObject({ going: 1, myAnswer: 'going' });
});

test('a queued answer that arrives again does not undo a later one', async ({ admin, member }) => {
  const event = await addEvent(admin);
  const queued = answering(event, 'going', randomUUID());
  await together(2, () => member.call(...queued));
  await member.call(...answering(event, 'not_going'));
  expect(await member.call(...queued)).toMatchObject({ going: 0, myAnswer: 'not_going' });
});

test('members see upcoming events, and a cancelled one only if they meant to go', async ({
  admin,
  member,
}) => {
  const titles = async (caller, route) => (await caller.call(route)).events.map(({ title }) => title);
  await addEvent(admin, { title: 'Past', startsAt: ago({ days: 1 }) });
  const cancelled = await addEvent(admin, { title: 'Off' });
  const started = await addEvent(admin, { title: 'Started', startsAt: ago({ hours: 1 }) });
  await member.call(...answering(cancelled, 'going'));
  await admin.call(eventRoutes.cancel, { params: cancelled });

  expect(await titles(member, eventRoutes.list)).toEqual(['Started', 'Off']);
  expect(await titles(admin, eventRoutes.list)).toEqual(['Started']);
  expect(await titles(admin, eventRoutes.all)).toEqual(['Past', 'Started', 'Off']);
  expect(await member.refusal(...answering(cancelled, 'maybe'))).toMatchObject({ code: 'cancelled' });
  expect(await member.refusal(...answering(started, 'going'))).toMatchObject({ code: 'closed' });
  expect(await member.refusal(...answering({ id: randomUUID() }, 'going'))).toMatchObject({ status: 404 });
});

test('an edit keeps the answers, and a bad one changes nothing', async ({ admin, member }) => {
  const event = await addEvent(admin, { capacity: 5 });
  const editing = (fields) => [eventRoutes.save, { params: event, body: details(fields) }];
  await together(2, (index) => [admin, member][index].call(...answering(event, 'going')));
  const edited = await admin.call(...editing({ title: ' Towpath tidy ' }));
  expect(edited).toMatchObject({ title: 'Towpath tidy', capacity: null, going: 2 });

  expect(await admin.refusal(...editing({ capacity: 1 }))).toMatchObject({ code: 'too_few_places' });
  for (const bad of [{ title: ' ' }, { capacity: 0 }, { type: 'party' }, { startsAt: 'Friday' }]) {
    expect(await admin.refusal(...editing(bad))).toMatchObject({ status: 400 });
  }
  expect(await admin.call(eventRoutes.all)).toEqual({ events: [edited] });
});

test.for([
  ['changed', 'maybe'],
  ['given again', 'going'],
])(
  'a queued Not going gives way to an answer since %s on a second phone',
  async ([, seen], { admin, member }) => {
    const event = await addEvent(admin);
    const rsvp = (body) => [eventRoutes.rsvp, { params: { id: event.id }, body }];
    await member.call(...rsvp({ answer: seen, seen: null, savedAt: ago({ hours: 2 }) }));
    await member.call(...rsvp({ answer: 'going', seen }));
    expect(
      await member.refusal(...rsvp({ answer: 'not_going', seen, savedAt: ago({ hours: 1 }) })),
    ).toMatchObject({
      code: 'changed_meanwhile',
      message: 'You answered Going on another device meanwhile, so that stays.',
    });
    expect((await member.call(eventRoutes.list)).events).toMatchObject([{ myAnswer: 'going', going: 1 }]);
  },
);
