import { deskRoutes } from '@floodlit/league/desk';
import { noticeRoutes } from '@floodlit/league/notices';
import { availability } from '@floodlit/server/features/team/tables';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { button, expect, says, setVisibility } from '../support';
import { choice, test } from './support';

const answer = (page, name) => page.getByRole('radio', { name, exact: true });

test('a player replies offline and on a second phone; the captain fills, reminds and picks; the match moves', async ({
  open,
  api,
  link,
  live,
  next,
  standIn,
}) => {
  const { member: player } = standIn.league.accounts;
  await standIn.store.db.delete(availability).where(eq(availability.matchId, next.id));
  const home = await open('member', '/app/', { link });
  const match = await open('member', `/app/match/${next.id}`);
  const captain = await open('captain', '/app/team', { link });
  const availabilityRow = captain.getByRole('button', { name: /^Availability/ }).last();
  const replied = (name) => captain.getByRole('group', { name: `${player.name}: ${name}` });
  async function reconnect() {
    link.restore();
    for (const page of [home, captain]) await setVisibility(page, 'visible');
  }

  await test.step("an offline reply gives way to the other phone's later one", async () => {
    await availabilityRow.click();
    await expect(replied('No reply')).toBeVisible();
    await expect(answer(home, 'Out')).toBeVisible();
    link.cut();
    await answer(home, 'Out').click();
    await expect(says(home, 'Waiting to send')).toBeVisible();
    await answer(match, 'Maybe').click();
    await expect
      .poll(async () => (await next.dugout()).replies)
      .toContainEqual(expect.objectContaining({ memberId: player.id }));
    await reconnect();
    await expect(home.getByTestId('refusal-banner')).toContainText('You answered Maybe on another device');
    await button(home, 'Dismiss').click();
    await expect(answer(home, 'Maybe')).toBeChecked();
    await expect(replied('Replied Maybe')).toBeVisible();
  });

  await test.step('a fill outlasts a look at a player, and Team Admin counts it while it waits', async () => {
    await expect(says(captain, /^0 women confirmed · 2\srequired/)).toBeVisible();
    await captain.getByRole('button', { name: /^Fill \d+ from replies/ }).click();
    await captain.getByRole('button', { name: `Profile of ${player.name}` }).click();
    await expect(captain).toHaveURL(new RegExp(`/player/${player.id}`));
    await button(captain, 'Back').click();
    await expect(choice(captain, player, 'Unsure')).toBeChecked();
    const canPlay = await captain.getByRole('radio', { name: /Confirmed|Unsure/, checked: true }).count();
    link.cut();
    await button(captain, 'Save availability').click();
    await expect(button(captain, `${player.name}: Waiting to send`)).toBeVisible();
    await button(captain, 'Back').click();
    await expect(availabilityRow).toHaveAccessibleName(new RegExp(` ${canPlay} can play`));
  });

  await test.step('an offline reply arrives, and the next fill follows it', async () => {
    await answer(home, 'In').click();
    await reconnect();
    await expect(answer(match, 'In')).toBeChecked();
    await expect(availabilityRow).toContainText('1 new reply');
    await availabilityRow.click();
    await button(captain, 'Fill 1 from replies').click();
    await button(captain, 'Save availability').click();
    await expect(choice(captain, player, 'Confirmed')).toBeChecked();
  });

  await test.step('the silent are reminded once', async () => {
    await captain.getByRole('button', { name: /^Remind \d+ player/ }).click();
    await expect(captain.getByRole('button', { name: /^Reminded at/ })).toBeDisabled();
    expect((await api('vice')(noticeRoutes.list)).notices[0].kind).toBe('replyWanted');
  });

  await test.step('a starter drops out, and is asked again for a new day', async () => {
    await next.mark(
      live.starters.filter(({ id }) => id !== player.id),
      'confirmed',
    );
    await next.submit(live.starters);
    await expect(home.getByTestId('can-you-play')).toContainText("You're starting");
    await answer(home, 'Out').click();
    await expect(says(match, "You've dropped out")).toBeVisible();
    await expect(replied('Replied Out')).toBeVisible();

    const { scheduledKickoff } = standIn.league.matches.find(({ id }) => id === next.id);
    const body = { scheduledKickoff: addDays(scheduledKickoff, 2).toISOString() };
    await api('admin')(deskRoutes.move, { params: next.params, body });
    await expect(says(home, 'The match has moved, so reply again.')).toBeVisible();
    await expect(answer(home, 'Out')).not.toBeChecked();
    await expect(replied('For the old day')).toBeVisible();
  });
});
