import { timeLabel } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { members } from '@floodlit/server/records/members/tables';
import { seasonClubs } from '@floodlit/server/records/clubs/tables';
import { eq } from 'drizzle-orm';
import { touchlineAt } from '../support/touchline';
import { button, clock, expect, liveCard, saysExactly, score, test, timeline } from './support';

test('a match goes from its scheduled time through kick-off to a provisional result', async ({
  open,
  api,
  arenaA,
  arenaB,
  deskFor,
  standIn,
}) => {
  await Promise.all([arenaA.whistle('fulltime'), arenaB.whistle('fulltime')]);
  const [next] = (await api('member')(matchRoutes.matchday)).upcoming;
  const desk = await deskFor(next.id);
  const page = await open('member', desk.path);
  await expect(clock(page)).toHaveText(timeLabel(next.scheduledKickoff, standIn.settings.TIME_ZONE));
  await expect(page.getByTestId('countdown')).toBeVisible();
  await expect(score(page)).toHaveCount(0);

  await desk.whistle('live');
  await expect(clock(page)).toHaveText("1'");
  await expect(score(page)).toHaveText('0–0');

  await desk.whistle('halftime');
  await expect(saysExactly(page, 'Half-time')).toBeVisible();

  await desk.whistle('live');
  await desk.whistle('fulltime');
  await expect(clock(page)).toHaveText('Full time');
  await expect(saysExactly(page, 'Provisional')).toBeVisible();
});

test('a result says when it is signed, disputed or awarded', async ({ open, api, arenaA }) => {
  const [captain, rival] = (['captain', 'rival'] as const).map((login) => touchlineAt(api(login), arenaA.id));
  await arenaA.whistle('fulltime');
  const page = await open('member', arenaA.path);
  const standing = saysExactly(page, /Signed|Provisional|Disputed|Awarded|Walkover/);
  await Promise.all([captain.confirm(), rival.confirm()]);
  await expect(standing).toHaveText(['Signed']);

  await arenaA.goal('home');
  await rival.dispute('That goal came after the whistle');
  await expect(standing).toHaveText(['Provisional', /^Disputed\./]);

  await arenaA.award(3, 0, 'Walkover');
  await expect(standing).toHaveText(['Awarded', /: Walkover$/, 'Awarded 3–0']);
});

test('the stream button comes and goes with its link, and lineups show the starters with their goals', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const setStream = (streamUrl: string | null) =>
    api('admin')(deskRoutes.setStream, { params: { id: arenaA.id }, body: { streamUrl } });
  const page = await open('member', arenaA.path);
  await expect(score(page)).toBeVisible();

  await setStream(`${standIn.url}/health`);
  const [stream] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Watch stream').click(),
  ]);
  await expect(stream).toHaveURL(`${standIn.url}/health`);

  await setStream(null);
  await expect(button(page, 'Watch stream')).toHaveCount(0);
  await expect(score(page)).toBeVisible();

  await page.getByRole('tab', { name: 'Lineups' }).click();
  for (const { name } of [arenaA.home, arenaA.away]) {
    await expect(page.getByRole('group', { name: `${name} starters` }).getByRole('button')).toHaveCount(7);
  }

  const playerId = standIn.league.accounts.captain.id;
  await arenaA.goal('home', { playerId });
  await arenaA.goal('home', { playerId });
  await expect(
    page.getByRole('button', { name: 'Nadia Brooks, Midfielder, Captain, 2 goals' }),
  ).toBeVisible();
});

test('13–0 and 40-letter names fit a screen 320 wide', async ({ open, deskFor, standIn }) => {
  const { db } = standIn.store;
  const { id, homeId } = standIn.league.live.A;
  const name = 'Wolverhamptonshire Featherstonehaugh-Lee';
  await db.update(seasonClubs).set({ name }).where(eq(seasonClubs.clubId, homeId));
  await db.update(members).set({ name });
  const desk = await deskFor(id);
  for (let minute = 1; minute <= 13; minute++) await desk.goal('home', { minute });

  const page = await open('member', '/app/', { viewport: { width: 320, height: 568 } });
  const misfits = () =>
    page.locator('div[dir=auto]:visible').evaluateAll((texts) => {
      const boxes = texts.map((text) => text.getBoundingClientRect());
      const overlap = (a: DOMRect, b: DOMRect) =>
        a !== b && a.left < b.right - 1 && b.left < a.right - 1 && a.top === b.top;
      return texts
        .filter(
          (_, at) =>
            boxes[at].left < 0 || boxes[at].right > 320 || boxes.some((box) => overlap(box, boxes[at])),
        )
        .map((text) => text.textContent);
    });
  await expect(liveCard(page, desk, '13–0')).toContainText(/(\d+'.*){13}/);
  expect(await misfits()).toEqual([]);

  await liveCard(page, desk, '13–0').click();
  await expect(timeline(page)).toHaveCount(13);
  expect(await misfits()).toEqual([]);
});
