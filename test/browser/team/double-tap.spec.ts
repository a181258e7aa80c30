import { doubleTap } from '../../support/taps';
import { ago, button, expect, sheet, socketIsLive } from '../support';
import { test } from './support';

test('a double tap undoes one swap, checks a player in, and opens a result without disputing it', async ({
  open,
  live,
  arenaA,
}) => {
  await arenaA.kickedOff(ago({ minutes: 20 }));
  await arenaA.whistle('halftime');
  await live.swap(live.woman, live.benchWoman, undefined, 5);
  await live.swap(live.man, live.benchMan, undefined, 6);
  const page = await open('captain', `/app/team/${live.id}/bench`, {
    // Tall enough not to scroll, so that the next Undo takes the place of the last.
    viewport: { width: 390, height: 1800 },
  });
  const log = page.getByTestId('substitution');
  await socketIsLive(page);

  await button(page, 'A minute earlier').dblclick();
  await expect(page.getByTestId('swap-minute')).toHaveText("19'");

  await doubleTap(button(page, 'Undo the last swap'), () => expect(log).toHaveCount(1));

  await button(page, 'Check in').click();
  const checkIn = page.getByRole('button', { name: /^Check in / }).first();
  const undoCheckIn = page.getByRole('button', { name: /^Undo check-in/ });
  await doubleTap(checkIn, () => expect(undoCheckIn).toBeEnabled());
  await checkIn.click();
  await expect(undoCheckIn).toHaveCount(2);
  await button(page, 'Done').click();

  await arenaA.whistle('live');
  await arenaA.whistle('fulltime');
  const dispute = button(page, 'Dispute result');
  await doubleTap(button(page, 'Sign the result'), () => expect(dispute).toBeVisible());
  expect((await live.dugout()).substitutions).toHaveLength(1);
  expect(await sheet(page).count()).toBe(0);

  // A key is never a second tap.
  await dispute.press('Enter');
  await expect(sheet(page)).toBeVisible();
});
