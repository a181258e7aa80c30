import { createApi, memoryTokens } from '@floodlit/client/http';
import { dayLabel } from '@floodlit/league/calendar';
import { mailRoutes } from '@floodlit/league/mail';
import { involves } from '@floodlit/league/matches';
import { noticeRoutes } from '@floodlit/league/notices';
import { replyRoutes } from '@floodlit/league/replies';
import { availability } from '@floodlit/server/features/team/tables';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { matches } from '@floodlit/server/records/matches/tables';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { members } from '@floodlit/server/records/members/tables';
import { noticeRecipients, notices } from '@floodlit/server/records/notices/tables';
import { addDays } from 'date-fns/addDays';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { differenceBy, groupBy, mapValues } from 'es-toolkit';
import { idsOf } from '../../support/touchline';
import { button, expect, logins, typeLogin } from '../support';
import { finishSheet, press } from '../support/console';
import { test } from './support';

const except = (players, ...others) => differenceBy(players, others.flat(), ({ id }) => id);

/** Each address's titles, in order. */
const byPerson = (rows) =>
  mapValues(
    groupBy(rows, ({ to }) => to),
    (own) => own.map(({ subject }) => subject),
  );

const readAllNotices = (db) =>
  db
    .select({ to: members.email, subject: notices.title })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .innerJoin(members, eq(members.id, noticeRecipients.memberId))
    .orderBy(notices.position);

/** Only the test logins have a password, so the player borrows one. */
async function replyAs({ store: { db }, url }, { id, email }, params, answer) {
  const [{ hash }] = await db.select().from(passwords).limit(1);
  await db.insert(passwords).values({ memberId: id, hash }).onConflictDoNothing();
  const api = createApi({ baseUrl: url, tokens: memoryTokens() });
  await api.signIn({ ...logins.member, email });
  await api.call(replyRoutes.save, { params, body: { answer } });
}

test('through a week, each person gets exactly the notices and e-mails that concern them', async ({
  open,
  api,
  live,
  next,
  standIn,
}) => {
  const {
    league,
    mail,
    store: { db },
  } = standIn;
  const { accounts, timeZone } = league;
  const match = league.matches.find(({ id }) => id === next.id);
  const squad = league.players.filter(({ clubId }) => clubId === accounts.captain.clubId);
  // A night of two matches, so that twelve clubs have no part in it.
  const night = [match, league.matches.find(({ id, week }) => week === match.week && id !== match.id)];
  await db
    .delete(matches)
    .where(
      and(
        eq(matches.seasonId, match.seasonId),
        eq(matches.week, match.week),
        notInArray(matches.id, idsOf(night)),
      ),
    );
  await db.delete(availability).where(eq(availability.matchId, match.id));
  const newDay = addDays(match.scheduledKickoff, 2).getTime();

  const expected = [];
  const tell = (players, subject) => expected.push(...players.map(({ email }) => ({ to: email, subject })));
  const nameOf = (clubId) => league.clubs.find(({ id }) => id === clubId).name;
  function tellTheNight(outcome) {
    for (const each of night) {
      const players = league.players.filter(({ clubId }) => involves(each, clubId));
      tell(players, `${nameOf(each.homeId)} v ${nameOf(each.awayId)} ${outcome}`);
    }
  }
  async function expectExactlyThose() {
    expect(byPerson(await readAllNotices(db))).toEqual(byPerson(expected));
    await api('admin')(mailRoutes.sendNow);
    await expect.poll(async () => db.$count(jobs, isNull(jobs.completedOn)), { timeout: 30_000 }).toBe(0);
    expect(byPerson(mail.emails)).toEqual(byPerson(expected));
  }

  const player = await open('member', '/app/');
  const answer = (name) => player.getByRole('radio', { name, exact: true });

  await test.step('the night is postponed and re-dated', async () => {
    const office = await open(null, `/console/matches?week=${match.week}`);
    await typeLogin(office, logins.admin);
    await press(office, 'Postpone all');
    await finishSheet(office, 'Postpone', { Reason: 'Waterlogged pitches' });
    await expect(button(player, 'Notices, 1 unread')).toBeVisible();
    tellTheNight('is postponed');
    await expectExactlyThose();

    await press(office, 'Move all');
    await finishSheet(office, 'Move', { 'New date': dayLabel(newDay, timeZone, 'yyyy-MM-dd') });
    tellTheNight('has a new date');
    await expectExactlyThose();
  });

  const captain = await open('captain', `/app/team/${match.id}/availability`);

  await test.step('players reply, and the captain reminds the rest', async () => {
    await answer('In').click();
    for (const starter of except(
      squad.filter(({ id }) => idsOf(live.starters).includes(id)),
      accounts.member,
    ))
      await replyAs(standIn, starter, next.params, 'in');
    const [unsure, away] = [live.benchMan, live.benchWoman].map((each) =>
      squad.find(({ id }) => id === each.id),
    );
    await replyAs(standIn, unsure, next.params, 'maybe');
    await replyAs(standIn, away, next.params, 'out');
    await button(captain, 'Fill 9 from replies').click();
    await captain.getByRole('button', { name: /^Remind \d+ player/ }).click();
    await expect(captain.getByRole('button', { name: /^Reminded at/ })).toBeDisabled();
    tell(
      except(squad, live.starters, unsure, away, accounts.captain),
      `Can you play on ${dayLabel(newDay, timeZone)}?`,
    );
    await expectExactlyThose();
  });

  await test.step('the captain picks', async () => {
    await button(captain, 'Save availability').click();
    await button(captain, 'Pick your lineup').click();
    await next.mark([live.benchWoman], 'not_coming', 'A private matter');
    await button(captain, 'Submit lineup').click();
    await expect(player.getByTestId('can-you-play')).toContainText("You're starting");
    const picked = (players) => squad.filter(({ id }) => idsOf(players).includes(id));
    tell(except(picked(live.starters), accounts.captain), "You're starting");
    tell(picked([live.benchMan]), "You're on the bench");
    await expectExactlyThose();
  });

  await test.step("a starter drops out, and the captains' e-mail links to the lineup", async () => {
    await answer('Out').click();
    const droppedOut = `${accounts.member.name} can't play`;
    await expect.poll(async () => (await api('vice')(noticeRoutes.list)).notices[0].title).toBe(droppedOut);
    tell([accounts.captain, accounts.vice], droppedOut);
    await expectExactlyThose();
    await expect(captain).toHaveURL(mail.emails.at(-1).link.split('?notice=')[0]);
  });

  await button(player, 'Notices, 2 unread').click();
  await expect(player.getByTestId('notice')).toHaveText([
    /You're starting/,
    /has a new date/,
    /Waterlogged pitches/,
  ]);
  await player.getByTestId('notice').first().click();
  await expect(player).toHaveURL(new RegExp(`/match/${match.id}`));
  expect(JSON.stringify(mail.emails)).not.toContain('A private matter');
});
