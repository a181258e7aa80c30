import { inboxRoutes } from '@floodlit/league/team';
import { button, expect, expectAccessible, field, says } from '../browser/support';
import { choice, test } from '../browser/team/support';

const NOTE = 'Cracked a rib on Sunday';

test("Acceptance 8: the admin sees an injured player's note, and another member doesn't", async ({
  open,
  api,
  next,
  standIn,
}) => {
  const player = standIn.league.accounts.vice;
  const captain = await open('captain', `/app/team/${next.id}/availability`);
  await choice(captain, player, 'Injured').click();
  await button(captain, `${player.name}: Add note`).click();
  await field(captain, `Private note about ${player.name}`).fill(NOTE);
  await expectAccessible(captain);
  await button(captain, 'Save availability').click();
  await expect(button(captain, `${player.name}: Note sent`)).toBeVisible();

  await expect
    .poll(async () => (await api('admin')(inboxRoutes.availability, { params: next.params })).players)
    .toContainEqual(expect.objectContaining({ memberId: player.id, state: 'injured', note: NOTE }));
  const member = await open('member', `/app/player/${player.id}`);
  for (const text of [player.name, 'Season totals']) await expect(says(member, text)).toBeVisible();
  for (const page of [member, captain]) expect(await page.content()).not.toContain(NOTE);
});
