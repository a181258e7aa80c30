import { expect, expectAccessible, says } from '../browser/support';
import { alert, onPitch, tapSwap, test } from '../browser/team/support';

test('Acceptance 5: with exactly two women on the pitch, swapping one for a man is refused', async ({
  open,
  live,
}) => {
  const page = await open('captain', `/app/team/${live.id}/bench`);
  await expect(says(page, 'Women on pitch 2/2 required')).toBeVisible();

  await tapSwap(page, live.woman, live.benchMan);

  await expect(alert(page)).toContainText('At least 2 women must be on the pitch. This swap would leave 1.');
  await expect(onPitch(page, live.woman)).toBeVisible();
  await expectAccessible(page);
  expect((await live.dugout()).substitutions).toEqual([]);
});
