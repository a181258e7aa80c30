import { button, expect, expectAccessible, says } from '../browser/support';
import { alert, tapSwap, test } from '../browser/team/support';

test('Acceptance 4: seven starters with one woman are blocked, with the quota message', async ({
  open,
  live,
  next,
}) => {
  const page = await open('captain', `/app/team/${next.id}/lineup`);
  await expect(says(page, 'Women on pitch 2/2 required')).toBeVisible();
  await tapSwap(page, live.woman, live.benchMan);
  await expect(says(page, 'Starters 7/7')).toBeVisible();
  await expect(says(page, 'Women on pitch 1/2 required')).toBeVisible();

  await button(page, 'Submit lineup').click();

  await expect(alert(page)).toContainText('At least 2 women must be on the pitch. This lineup has 1.');
  await expectAccessible(page);
  expect((await next.dugout()).lineup).toBeNull();
});
