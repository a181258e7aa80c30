import { timeLabel } from '@floodlit/league/calendar';
import { addMinutes } from 'date-fns/addMinutes';
import { ago, banner, clock, expect, socketIsLive, test } from './support';

// These kick-offs are whole minutes ago, which leaves each check a minute before the clock moves on.

test('on a phone that is 10 minutes slow, in another time zone, the clock is right, follows a correction and runs offline', async ({
  open,
  link,
  arenaA,
  standIn,
}) => {
  const kickoff = ago({ minutes: 12 });
  await arenaA.kickedOff(kickoff);
  const page = await open('member', arenaA.path, {
    link,
    clock: addMinutes(new Date(), -10),
    timezoneId: 'Pacific/Auckland',
  });
  await expect(clock(page)).toHaveText("13'");
  await expect(page.getByText(`Kick-off ${timeLabel(kickoff, standIn.settings.TIME_ZONE)}`)).toBeVisible();

  await socketIsLive(page);
  await arenaA.kickedOff(ago({ minutes: 7 }));
  await expect(clock(page)).toHaveText("8'");
  await arenaA.kickedOff(ago({ minutes: 19, seconds: 58 }));
  await expect(clock(page), 'it turns over by itself').toHaveText("21'");

  link.cut();
  await expect(banner(page)).toBeVisible();
  await page.clock.fastForward('03:00');
  await expect(clock(page)).toHaveText("24'");
});

test('someone who opens the match in the break sees the frozen minute, and the clock resumes from it', async ({
  open,
  arenaA,
}) => {
  await arenaA.kickedOff(ago({ minutes: 35, seconds: 1 }));
  await arenaA.whistle('halftime', ago({ minutes: 10 }));
  const page = await open('member', arenaA.path);
  await expect(clock(page)).toHaveText("26'");
  await expect(page.getByRole('progressbar', { name: '2nd half' })).toHaveAttribute('aria-valuenow', '0');

  await arenaA.whistle('live', ago({ minutes: 3 }));
  await expect(clock(page)).toHaveText("29'");
});
