import { ago, clock, expect, test } from '../browser/support';

test("Acceptance 3: 12 min 30 s after the actual kick-off, the clock shows 13'", async ({ open, arenaA }) => {
  await arenaA.kickedOff(ago({ minutes: 12, seconds: 30 }));

  const page = await open('member', arenaA.path);

  await expect(clock(page)).toHaveText("13'");
});
