import { idOf, MATCH, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { NoticeKind } from '@floodlit/league/notices';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { button, open, press, server, settle } from '../jest/app';

const notice = (number, fields) => ({
  id: idOf(number),
  kind: 'matchMoved',
  title: `Notice ${number}`,
  body: 'Its words.',
  link: '/fixtures',
  createdAt: '2026-10-22T12:00:00.000Z',
  isRead: false,
  isOutdated: false,
  ...fields,
});

function list(...notices) {
  const answer = { notices, unread: notices.length, pinned: [] };
  server.answer({ '/notices': answer, '/notices/read': answer });
}

test('a new notice is counted on the bell and spoken, and all can be marked as read without a signal', async () => {
  list(notice(1, { createdAt: '2026-10-21T12:00:00.000Z' }));
  await open('');
  await settle(300);
  expect(await button('Notices, 1 unread')).toBeOnTheScreen();

  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  list(notice(2), notice(1, { createdAt: '2026-10-21T12:00:00.000Z' }));
  await act(async () =>
    server.socket.deliver({ type: 'league.changed', stale: ['notices'], at: Date.now() }),
  );
  await settle(300);
  expect(speak).toHaveBeenLastCalledWith('Unread notice: Notice 2', { queue: true });

  server.network = 'down';
  await press('Notices, 2 unread');
  for (const name of ['Today', 'Yesterday']) expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  await press('Mark all as read');
  await press('Back');
  expect(await button('Notices')).toBeOnTheScreen();
});

test('a notice about a deleted match, a lost captaincy or an unknown screen still opens something', async () => {
  const endings = {
    [`/match/${idOf(99)}`]: 'Match not found',
    [`/team/${MATCH.id}/lineup`]: 'Not your match to run',
    '/from-a-newer-server': 'Notice 2',
    [`/team/${idOf(99)}/signoff`]: 'Not found',
  };
  list(...Object.keys(endings).map((link, number) => notice(number, { link })));
  server.scripted.set(`/matches/${MATCH.id}/dugout`, refusal(403, 'forbidden'));
  await open('notices');
  for (const [number, name] of Object.values(endings).entries()) {
    await press(new RegExp(`Notice ${number}`));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    await press('Back');
  }
});

test('a notice opens a tab, and is marked as read', async () => {
  list(notice(1));
  await open('notices');
  await press(/^Unread. Notice 1/);
  expect(screen.getByRole('heading', { name: 'Fixtures' })).toBeOnTheScreen();
  expect(server.bodiesOf('PUT /notices/read')).toEqual([{ ids: [idOf(1)] }]);
});

test('an open announcement is marked as read once, even if the server refuses', async () => {
  list(notice(1, { kind: 'announcement' }));
  server.scripted.set('/notices/read', refusal(400, 'invalid'));
  await open(`notices/${idOf(1)}`);
  await settle(300);
  expect(server.bodiesOf('PUT /notices/read')).toHaveLength(1);
});

test("an e-mail's link marks its notices as read, but none that is newer or about something else", async () => {
  const link = `/match/${MATCH.id}`;
  list(notice(4, { link }), notice(3, { link }), notice(2), notice(1, { link }));
  await open(`match/${MATCH.id}?notice=${idOf(3)}`);
  await settle(300);
  expect(screen.getByTestId('match-score')).toBeOnTheScreen();
  expect(server.bodiesOf('PUT /notices/read')).toEqual([{ ids: [idOf(3), idOf(1)] }]);
});

test('Home shows the newest pinned announcement, and Notices the others', async () => {
  const pinned = [2, 1].map((number) => notice(number, { pinnedUntil: '2026-11-01T00:00:00.000Z' }));
  server.answer({ '/notices': { notices: [], unread: 0, pinned } });
  await open('');
  await settle(300);
  expect(await button(/^Pinned announcement/)).toHaveTextContent(/Notice 2/);
  await press('Notices');
  await press('Pinned announcement: Notice 1');
  expect(await screen.findByRole('heading', { name: 'Notice 1' })).toBeOnTheScreen();
});

test('a captain also has the captains’ kinds of e-mail', async () => {
  server.member = { ...MEMBER, role: 'captain' };
  server.answer({ '/me/emails': Object.fromEntries(NoticeKind.options.map((kind) => [kind, true])) });
  await open('settings/emails');
  expect(await screen.findAllByRole('switch')).toHaveLength(NoticeKind.options.length);
});
