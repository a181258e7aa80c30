import { createApi, memoryTokens } from '@floodlit/client/http';
import { deskRoutes } from '@floodlit/league/desk';
import { expect } from '@playwright/test';
import { addMinutes } from 'date-fns';
import { blowWhistle, deskOf, importFile, recordGoal, setPasswordByCode } from '../browser/support/console';
import { banner, button, field, score, timeline } from '../browser/support/page';
import { newPhone, socketIsLive, watchForFaults } from '../browser/support/phone';
import { test } from './fixtures';

const password = 'our first season';
const ADMIN = { email: 'secretary@league.test', password };

const CLUBS = 'name,short_name\nWeir Athletic,WEI\nMoor Wanderers,MOO';
const MEMBERS = `name,email,gender,club,position,role
Wren Adeyemi,wren@league.test,F,Weir Athletic,FWD,captain
Will Müller,will@league.test,M,Weir Athletic,GK,
Mona Ferris,mona@league.test,F,Moor Wanderers,MID,captain`;

function fixturesFile() {
  const [date, time] = addMinutes(new Date(), 5).toISOString().slice(0, 16).split('T');
  return `week,date,time,arena,home,away\n1,${date},${time},A,Weir Athletic,Moor Wanderers`;
}

test('a new league goes from an empty database to a signed result, and back to it from a backup', async ({
  browser,
  installed,
  host,
}) => {
  const faults: string[] = [];
  async function open(path: string) {
    const page = await newPhone(browser, host.url, null);
    watchForFaults(page.context(), (fault) => faults.push(fault));
    await page.goto(path);
    return page;
  }
  async function join(email: string, path = '/') {
    const page = await open(path);
    await field(page, 'E-mail').fill(email);
    await button(page, 'Forgot password?').click();
    await button(page, 'Send code').click();
    await field(page, 'Code').fill(await host.mail.nextCode(email));
    await field(page, 'New password').fill(password);
    await button(page, 'Save and sign in').click();
    return page;
  }

  const admin = await test.step('the first admin sets a password and imports the league', async () => {
    await host.start();
    expect(await host.command('admin', ADMIN.email)).toMatchObject({ exitCode: 0 });
    const page = await open('/console/');
    await setPasswordByCode(page, ADMIN, host.mail.nextCode);
    await importFile(page, 'clubs', CLUBS);
    // As Excel saves it, which makes the server load its decoders.
    await importFile(page, 'members', Buffer.from(MEMBERS, 'latin1'));
    await importFile(page, 'fixtures', fixturesFile());
    return page;
  });

  const member = await test.step('a member sets a password and opens the next match', async () => {
    const page = await join('will@league.test');
    await page.getByRole('button', { name: /Weir Athletic.*Moor Wanderers/ }).click();
    await socketIsLive(page);
    return page;
  });
  const id = member.url().split('/').at(-1);

  await test.step('the member watches the match live', async () => {
    const desk = await deskOf(admin, 'A');
    await blowWhistle(desk, 'Kick-off');
    await expect(score(member)).toHaveText('0–0');
    await recordGoal(desk, 'WEI', 'Will Müller');
    await expect(score(member)).toHaveText('1–0');
    await expect(timeline(member)).toContainText('Müller');
    await blowWhistle(desk, 'Full time');
  });

  await test.step('both captains sign, and the result counts', async () => {
    const provisional = member.getByText('Provisional').filter({ visible: true });
    for (const captain of ['wren@league.test', 'mona@league.test']) {
      await expect(provisional.first()).toBeVisible();
      await button(await join(captain, `/app/team/${id}/signoff`), 'Confirm 1–0').click();
    }
    await expect(provisional).toHaveCount(0);
    await member.goto('/app/table');
    await expect(member.getByTestId('table-row').first()).toHaveAccessibleName(/Weir Athletic.* 3 points/);
    await member.goBack();
  });

  await test.step("the manual's restore gives the same data, and the open app converges on it", async () => {
    await installed.followManual('Back up');
    const backedUp = await host.everyRow();
    const api = createApi({ baseUrl: host.url, tokens: memoryTokens() });
    await api.signIn(ADMIN);
    await api.call(deskRoutes.award, {
      params: { id },
      body: { homeGoals: 0, awayGoals: 3, reason: 'A slip' },
    });
    await expect(score(member)).toHaveText('0–3');

    expect(await host.stop()).toMatchObject({ exitCode: 0 });
    await installed.followManual('Restore');
    expect(await host.everyRow()).toEqual(backedUp);
    expect(backedUp['public.members']).toHaveLength(4);
    await host.start();
    await expect(score(member)).toHaveText('1–0', { timeout: 60_000 });
    await expect(banner(member)).toBeHidden();
  });

  expect(faults, 'warnings and errors in the browser').toEqual([]);
});
