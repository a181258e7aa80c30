import { dayLabel } from '@floodlit/league/calendar';
import { involves } from '@floodlit/league/matches';
import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';
import { addDays } from 'date-fns/addDays';
import { lateIn } from '../support/desk';
import { test } from './console/fixtures';
import {
  appIsSaved,
  banner,
  button,
  expect,
  field,
  logins,
  loseAnswer,
  relaunchOffline,
  setVisibility,
  sheet,
  socketIsLive,
  typeLogin,
} from './support';
import { choose, finishSheet, goTo, press } from './support/console';
import { toggle } from './support/membership';

const TITLE = 'The car park is closed';
const MESSAGE = `${'Please allow ten minutes for the walk. '.repeat(12)}\n\nSee https://example.org/map.`;

const pinned = (page) => page.getByRole('button', { name: 'Pinned announcement' });
const notices = (page) => page.getByTestId('notice');

test('an announcement reaches the bell and Home, is read offline, and then counts as read on a second phone', async ({
  open,
  openConsole,
  api,
  link,
  standIn,
}) => {
  const phone = await open('member', '/app/', { link, serviceWorkers: 'allow' });
  const tablet = await open('member');
  await socketIsLive(phone);

  const office = await openConsole('league/announcements');
  const { audiences } = await api('admin')(announcementRoutes.list);
  await press(office, 'Write an announcement');
  await expect(sheet(office)).toContainText(`It will reach ${audiences.everyone} members.`);
  await choose(office, 'A club');
  await sheet(office).getByLabel('Club', { exact: true }).selectOption('Larkhill Rovers');
  const squadSize = audiences.clubs[standIn.league.accounts.member.clubId];
  await expect(sheet(office)).toContainText(`It will reach ${squadSize} members.`);
  await field(office, 'Title').fill(TITLE);
  await field(office, 'Message').fill(MESSAGE);
  await office.getByLabel('Pin on Home').check();
  await office.getByLabel('Pinned until').fill('2020-01-01');
  await press(office, 'Send announcement');
  await expect(sheet(office)).toContainText('Choose today or a later day.');
  await office
    .getByLabel('Pinned until')
    .fill(dayLabel(addDays(new Date(), 3).getTime(), 'UTC', 'yyyy-MM-dd'));
  await office.route('**/admin/announcements/*', loseAnswer, {
    times: 1,
  });
  await button(office, 'Send announcement').dblclick();
  await expect(office.getByRole('main').getByRole('listitem')).toHaveText([
    new RegExp(`^Pinned until .*Larkhill Rovers · ${squadSize} members`, 's'),
  ]);

  for (const page of [phone, tablet]) {
    await expect(pinned(page)).toContainText(TITLE);
    await expect(button(page, 'Notices, 1 unread')).toContainText('1');
  }

  await appIsSaved(phone);
  link.cut();
  await phone.goto('/app/notices');
  await expect(banner(phone)).toBeVisible();
  await expect(notices(phone)).toHaveAccessibleName(new RegExp(`^Unread. ${TITLE}`));
  await notices(phone).click();
  await expect(phone.getByRole('link')).toHaveText('https://example.org/map');
  await button(phone, 'Back').click();
  await expect(phone.getByText('Nothing unread')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('Nothing unread')).toBeVisible();
  await expect(button(tablet, 'Notices, 1 unread')).toBeVisible();

  link.restore();
  await setVisibility(phone, 'visible');
  await expect(button(tablet, 'Notices')).toBeVisible();

  await press(office, `Edit ${TITLE}`);
  await finishSheet(office, 'Save changes', { Title: 'Use Mill Lane' });
  await expect(pinned(tablet)).toContainText('Use Mill Lane');
  await expect(button(tablet, 'Notices')).toBeVisible();

  await relaunchOffline(tablet, '/app/', () => tablet.clock.install());
  await expect(pinned(tablet)).toBeVisible();
  await tablet.clock.fastForward(5 * 24 * 60 * 60_000);
  await expect(pinned(tablet)).toBeHidden();

  await notices(phone).click();
  await press(office, 'Unpin Use Mill Lane');
  await finishSheet(office, 'Unpin');
  await expect(office.getByText('Pinned until')).toBeHidden();
  await press(office, 'Withdraw Use Mill Lane');
  await finishSheet(office, 'Withdraw');
  await expect(phone.getByRole('heading', { name: 'No longer here' })).toBeVisible();

  await goTo(office, 'League', 'History');
  await expect(office.getByRole('main')).toContainText(
    /withdrew the announcement.*unpinned.*changed.*announced “.*” to Larkhill Rovers/s,
  );
});

test('an e-mail’s link waits through sign-in, a notice opens what it is about, and a kind of e-mail can be turned off', async ({
  open,
  api,
  deskFor,
  standIn,
}) => {
  const { matches, accounts, thisWeek } = standIn.league;
  const next = matches.find(
    (match) => match.week === thisWeek + 1 && involves(match, accounts.member.clubId),
  );
  await (await deskFor(next.id)).move(lateIn(matches, thisWeek + 2));
  const { id } = await api('admin')(announcementRoutes.save, {
    params: { id: crypto.randomUUID() },
    body: { title: TITLE, body: MESSAGE },
  });

  const page = await open(null, `/app/notices/${id}`);
  await typeLogin(page, logins.member);
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Notices, 1 unread').click();
  await page.getByRole('button', { name: /^Unread/ }).click();
  await expect(page).toHaveURL(`/app/match/${next.id}`);
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing unread')).toBeVisible();

  await button(page, 'Alerts and e-mails').click();
  await expect(page.getByRole('switch')).toHaveCount(6);
  await button(page, 'Choose your e-mails').click();
  await toggle(page, 'Announcements').click();
  await expect(toggle(page, 'A starter drops out')).toBeHidden();
  await expect
    .poll(() => api('member')(noticeRoutes.emailPrefs))
    .toMatchObject({ announcement: false, matchMoved: true });
});
