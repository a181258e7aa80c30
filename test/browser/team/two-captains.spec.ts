import { inboxRoutes } from '@floodlit/league/team';
import { button, expect, field, says, setVisibility, socketIsLive } from '../support';
import { choice, onPitch, test, touchlineAt } from './support';

test("a captain's edits, online and queued, leave the vice's marks and notes standing", async ({
  open,
  api,
  link,
  live,
  next,
  standIn,
}) => {
  const vice = touchlineAt(api('vice'), next.id);
  const viceName = standIn.league.accounts.vice.name;
  const [keeper, noted, edited, queued] = live.starters;
  const seenByAdmin = () => api('admin')(inboxRoutes.availability, { params: next.params });
  const notes = async () =>
    (await seenByAdmin()).notes.flatMap(({ memberId, note }) => (memberId === noted.id ? note : []));
  const page = await open('captain', `/app/team/${next.id}/availability`, { link });
  await socketIsLive(page);

  await button(page, `${noted.name}: Add note`).click();
  await field(page, `Private note about ${noted.name}`).fill('Limping');
  await choice(page, edited, 'Unsure').click();
  await vice.mark([edited], 'injured');
  await expect(says(page, `${viceName} marked ${edited.name} injured meanwhile`)).toBeVisible();
  await expect(choice(page, edited, 'Injured')).toBeChecked();

  link.cut();
  await vice.mark([noted], 'injured', 'Out for a month');
  await vice.mark([queued], 'injured');
  await choice(page, keeper, 'Injured').click();
  await choice(page, queued, 'Unsure').click();
  await button(page, 'Save availability').click();
  await expect(button(page, `${keeper.name}: Waiting to send`)).toBeVisible();
  await page.getByRole('button', { name: /lineup/ }).click();
  await expect(says(page, `Starters ${live.starters.length - 2}/`)).toBeVisible();
  await expect(onPitch(page, keeper)).toHaveCount(0);
  await button(page, 'Back').click();

  link.restore();
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('refusal-banner')).toContainText(`marked ${queued.name} injured meanwhile`);
  await button(page, 'Dismiss').click();
  const { players } = await seenByAdmin();
  for (const { id } of [keeper, noted, edited, queued])
    expect(players).toContainEqual(expect.objectContaining({ memberId: id, state: 'injured' }));
  expect((await notes()).sort()).toEqual(['Limping', 'Out for a month']);

  await button(page, `${noted.name}: Note sent`).click();
  await expect(says(page, `Note from ${viceName}`)).toBeVisible();
  await page.getByRole('button', { name: /^Withdraw your note/ }).click();
  await button(page, 'Withdraw note').click();
  await expect.poll(notes).toEqual(['Out for a month']);
});

test('a queued note that is refused opens in its form, with its text', async ({
  open,
  api,
  link,
  live,
  arenaA,
}) => {
  const page = await open('captain', `/app/team/${live.id}/availability`, { link });
  const note = field(page, `Private note about ${live.man.name}`);
  await button(page, `${live.man.name}: Add note`).click();
  link.cut();
  await note.fill('Took a knock');
  await button(page, 'Save availability').click();
  await expect(note).toBeHidden();
  await button(page, 'Back').click();

  await arenaA.whistle('fulltime');
  for (const leader of ['vice', 'rival']) await touchlineAt(api(leader), live.id).confirm();
  link.restore();
  await setVisibility(page, 'visible');
  await page.getByTestId('refusal-banner').getByText('This match is signed').click();
  await expect(note).toHaveValue('Took a knock');
});
