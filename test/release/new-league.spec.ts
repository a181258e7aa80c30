import { createApi, memoryTokens } from '@floodlit/client/http';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { importRoutes } from '@floodlit/league/imports';
import { matchRoutes } from '@floodlit/league/matches';
import { expect } from '@playwright/test';
import { addDays } from 'date-fns';
import {
  blowWhistle,
  deskOf,
  generateSeason,
  goTo,
  importFile,
  recordGoal,
  setPasswordByCode,
} from '../browser/support/console';
import { acceptInvitation, inviteMembers, nameLeague, openNextSeason } from '../browser/support/newLeague';
import { banner, button, field, score, timeline } from '../browser/support/page';
import { newPhone, socketIsLive, watchForFaults } from '../browser/support/phone';
import { crestFile } from '../support/pictures';
import { signUpWorkbook } from '../support/workbooks';
import { test } from './fixtures';

const password = 'our first season';
const ADMIN = { email: 'secretary@league.test', password };

const PLACES = 'Weir Moor Dale Fell Glen Holt Isle Knoll Lea Nook Orchard Pike Quay Ridge Tarn Vale';
const CLUBS = PLACES.split(' ').map((place) => `${place} Athletic`);

const seasonStartingIn = (days: number) => ({
  firstDate: addDays(new Date(), days).toISOString().slice(0, 10),
  times: ['18:00', '19:00', '20:00', '21:00'],
  legs: 1 as const,
});

test('a new league goes from an empty database to a signed result, through a restore, to a second season', async ({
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
  async function joinUninvited(email: string, path: string) {
    const page = await open(path);
    await field(page, 'E-mail').fill(email);
    await button(page, 'First time here?').click();
    await button(page, 'Send code').click();
    await field(page, 'Code').fill(await host.mail.nextCode(email));
    await field(page, 'New password').fill(password);
    await button(page, 'Save and sign in').click();
    return page;
  }
  const signUps = await signUpWorkbook(CLUBS, 300);

  const admin =
    await test.step('the first admin imports a sign-up sheet and generates a season', async () => {
      await host.start();
      expect(await host.command('admin', ADMIN.email)).toMatchObject({ exitCode: 0 });
      const page = await open('/console/');
      await setPasswordByCode(page, ADMIN, host.mail.nextCode);
      // The logo makes the server load sharp.
      await nameLeague(page, 'Weir Sevens', await crestFile());
      await importFile(page, 'clubs', ['Club Name', ...CLUBS].join('\n'));
      await importFile(page, 'members', signUps.bytes);
      await goTo(page, 'Desk');
      await generateSeason(page, seasonStartingIn(2));
      expect(host.mail.emails.map(({ to }) => to)).toEqual([ADMIN.email]);
      return page;
    });

  const api = createApi({ baseUrl: host.url, tokens: memoryTokens() });
  await api.signIn(ADMIN);
  const { id, homeId, awayId } = (await api.call(matchRoutes.list)).matches.find(
    ({ arena }) => arena === 'A',
  );
  const [home, away] = await Promise.all(
    [homeId, awayId].map((club) => api.call(clubRoutes.one, { params: { id: club } })),
  );
  const player = signUps.members.find(({ club }) => club === home.name);

  const member =
    await test.step('all are invited, and one follows the link and opens the first match', async () => {
      const links = await inviteMembers(admin, 300, host.mail.emails);
      const page = await open(links[player.email]);
      await expect(page.getByTestId('league-mark').locator('img')).toHaveJSProperty('naturalWidth', 320);
      await acceptInvitation(page, password);
      await page
        .getByRole('button', { name: `${home.name} v ${away.name}` })
        .first()
        .click();
      await socketIsLive(page);
      return page;
    });

  await test.step('a script imports the captains', async () => {
    const captains = `name,email,gender,club,position,role
Wren Müller,wren@league.test,F,${home.name},FWD,captain
Mona Ferris,mona@league.test,F,${away.name},MID,captain`;
    // As Excel saves it, which makes the server load its decoders.
    await api.call(importRoutes.members, { body: Buffer.from(captains, 'latin1') });
  });

  await test.step('the member watches the match live', async () => {
    const desk = await deskOf(admin, 'A');
    await blowWhistle(desk, 'Kick-off');
    await expect(score(member)).toHaveText('0–0');
    await recordGoal(desk, home.shortName, player.name);
    await expect(score(member)).toHaveText('1–0');
    await expect(timeline(member)).toContainText(player.last);
    await blowWhistle(desk, 'Full time');
  });

  await test.step('both captains sign, and the result counts', async () => {
    const provisional = member.getByText('Provisional').filter({ visible: true });
    for (const captain of ['wren@league.test', 'mona@league.test']) {
      await expect(provisional.first()).toBeVisible();
      await button(await joinUninvited(captain, `/app/team/${id}/signoff`), 'Confirm 1–0').click();
    }
    await expect(provisional).toHaveCount(0);
    await member.goto('/app/table');
    await expect(member.getByTestId('table-row').first()).toHaveAccessibleName(
      new RegExp(`${home.name}.* 3 points`),
    );
    await member.goBack();
  });

  await test.step("the manual's restore gives the same data, and the open app converges on it", async () => {
    await installed.followManual('Back up');
    const backedUp = await host.everyRow();
    await api.call(deskRoutes.award, {
      params: { id },
      body: { homeGoals: 0, awayGoals: 3, reason: 'A slip' },
    });
    await expect(score(member)).toHaveText('0–3');

    expect(await host.stop()).toMatchObject({ exitCode: 0 });
    await installed.followManual('Restore');
    expect(await host.everyRow()).toEqual(backedUp);
    expect(backedUp['public.members']).toHaveLength(303);
    await host.start();
    await expect(score(member)).toHaveText('1–0', { timeout: 60_000 });
    await expect(banner(member)).toBeHidden();
  });

  await test.step('a second season opens, and the Pass moves on to it', async () => {
    await openNextSeason(admin, 'Second', seasonStartingIn(200));
    await member.goto('/app/pass');
    await expect(member.getByText('Second', { exact: true })).toBeVisible();
    await expect(member.getByTestId('pass-holder')).toContainText(home.name);
  });

  expect(faults, 'warnings and errors in the browser').toEqual([]);
});
