import { replyRoutes } from '@floodlit/league/replies';
import { inboxRoutes } from '@floodlit/league/team';
import { ago, button, expect, field, loseAnswer, says, setVisibility, socketIsLive } from '../support';
import { alert, choice, onPitch, tapSwap, test, touchlineAt } from './support';

const NOT_SAVED = 'No connection — not saved';

test('availability saved offline outlasts a restart, and arrives in order', async ({
  open,
  api,
  live,
  next,
}) => {
  const { man } = live;
  const page = await open('captain', `/app/team/${next.id}/availability`);
  await page.route('**/matches/*/availability', (route) => route.abort());
  await choice(page, man, 'Injured').click();
  await button(page, `${man.name}: Add note`).click();
  await field(page, `Private note about ${man.name}`).fill('Bruised heel');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save availability').click();
  await expect(button(page, `${man.name}: Waiting to send`)).toBeVisible();
  await choice(page, man, 'Unsure').click();
  await button(page, 'Save availability').click();
  await expect(button(page, 'Save availability')).toBeDisabled();

  await page.reload();
  await expect(button(page, `${man.name}: Waiting to send`)).toBeVisible();
  await expect(choice(page, man, 'Unsure')).toBeChecked();
  await page.unrouteAll();
  await touchlineAt(api('vice'), next.id).mark([live.woman], 'injured');
  await expect(choice(page, live.woman, 'Injured')).toBeChecked();
  await expect(button(page, `${man.name}: Note sent`)).toBeVisible();
  const { players } = await api('admin')(inboxRoutes.availability, { params: next.params });
  expect(players).toContainEqual(
    expect.objectContaining({ memberId: man.id, state: 'unsure', note: 'Bruised heel' }),
  );
});

test("a lineup is kept when it can't be sent, and gives way to the vice's newer one", async ({
  open,
  api,
  live,
  next,
  standIn,
}) => {
  const { vice } = standIn.league.accounts;
  await api('vice')(replyRoutes.save, { params: next.params, body: { answer: 'out' } });
  const page = await open('captain', `/app/team/${next.id}/lineup`);
  await expect(says(page, 'Picked to start, but replied Out')).toContainText(vice.name);
  await expect(onPitch(page, vice)).toHaveAccessibleName(/Replied Out/);
  // The match is a week away.
  await expect(says(page, 'Late arrivals')).toHaveCount(0);
  await tapSwap(page, live.man, live.benchMan);
  await page.route('**/matches/*/lineup', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit lineup').click();
  await expect(alert(page)).toContainText(NOT_SAVED);
  await expect(onPitch(page, live.benchMan)).toBeVisible();

  await page.route('**/matches/*/lineup', async (route) => {
    await touchlineAt(api('vice'), next.id).submit(
      live.starters.map((player) => (player === live.woman ? live.benchWoman : player)),
    );
    await route.continue();
  });
  await button(page, 'Submit lineup').click();
  await expect(alert(page)).toContainText('A newer lineup was submitted');
  await expect(onPitch(page, live.benchWoman)).toBeVisible();

  await tapSwap(page, live.man, live.benchMan);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Run the bench')).toBeVisible();
});

test("the bench shows the vice's swaps, and what the server holds after a lost answer", async ({
  open,
  api,
  link,
  live,
  arenaA,
}) => {
  await arenaA.kickedOff(ago({ minutes: 20 }));
  await arenaA.whistle('halftime');
  const page = await open('captain', `/app/team/${live.id}/bench`, { link });
  const log = page.getByTestId('substitution');
  await socketIsLive(page);
  await touchlineAt(api('vice'), live.id).swap(live.woman, live.benchWoman, undefined, 20);
  await expect(log).toContainText(["20'"]);

  // The second tap would go back past the vice's swap.
  await button(page, 'A minute earlier').dblclick();
  await tapSwap(page, live.man, live.benchMan);
  await expect(log).toContainText(["20'", "20'"]);
  await expect(page.getByTestId('swap-minute')).toHaveText("21'");
  await button(page, 'Undo the last swap').click();
  await expect(log).toHaveCount(1);

  await page.route('**/substitutions/*', loseAnswer, { times: 1 });
  await tapSwap(page, live.man, live.benchMan);
  await expect(onPitch(page, live.benchMan)).toBeEnabled();
  await expect(alert(page)).toHaveCount(0);

  link.cut();
  await tapSwap(page, live.benchMan, live.man);
  await expect(says(page, NOT_SAVED)).toBeVisible();
  expect((await live.dugout()).substitutions).toHaveLength(2);

  // Of two that failed, the vice makes one. Retry makes only the other, at the minute when it was tapped.
  await tapSwap(page, live.benchWoman, live.woman);
  await expect(alert(page)).toContainText(/ for .* for /);
  await touchlineAt(api('vice'), live.id).swap(live.benchMan, live.man);
  await arenaA.kickedOff(ago({ minutes: 24 }));
  link.restore();
  await setVisibility(page, 'visible');
  await expect(log).toHaveCount(3);
  await expect(page.getByTestId('swap-minute')).not.toHaveText("21'");
  await page.route('**/substitutions/*', loseAnswer, { times: 1 });
  await button(page, 'Retry').dblclick();
  await expect(log).toHaveCount(4);
  await expect(alert(page)).toHaveCount(0);
  await expect
    .poll(async () => (await live.dugout()).substitutions.slice(2))
    .toMatchObject([{ onId: live.man.id }, { onId: live.woman.id, minute: 21 }]);
});

test('a dispute of a score that was just corrected is refused, and keeps its reason', async ({
  open,
  arenaA,
}) => {
  await arenaA.whistle('fulltime');
  const page = await open('vice', '/app/team');
  await page.getByRole('button', { name: 'Your turn' }).click();
  await button(page, 'Dispute result').click();
  await field(page, 'Reason').fill('We scored twice');
  await page.route('**/matches/*/signoff', (route) => arenaA.goal('home').then(() => route.continue()));
  await button(page, 'Send dispute').click();
  await expect(alert(page)).toContainText('The score has been corrected to 1–0.');
  await expect(field(page, 'Reason')).toHaveValue('We scored twice');
});
