import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { exportRoutes } from '@floodlit/league/exports';
import { importRoutes } from '@floodlit/league/imports';
import { ClubEntry, officeRoutes } from '@floodlit/league/office';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { inSeason, test } from '../office/fixtures';
import { ago } from '../support';

const linesOf = (bytes) => new TextDecoder().decode(bytes).trimEnd().split('\r\n');

async function expectUnchanged(admin, kind, season?) {
  const body = await admin.call(exportRoutes[kind], inSeason(season));
  const { counts } = await admin.call(importRoutes[kind], { body, ...inSeason(season) });
  expect(counts).toEqual({ added: 0, changed: 0, kept: 0, unchanged: linesOf(body).length - 1 });
  return body;
}

const PIECES = [
  ...['=1+1', '+44', '-', '@SUM(A1)', '＝A1', "'", '"', '"Ace"', ',', ';', '|', ' ', '\u200b', '\u200f'],
  ...[
    'N/A',
    'Null',
    '#REF!',
    '007',
    '1E5',
    '26-04',
    'Zoë',
    'Łukasz',
    '李',
    '⚽',
    "'t Hart",
    'name',
    'BM',
    'Total',
  ],
];
const awkward = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 })
  .map((pieces) => pieces.join(''))
  .filter((name) => ClubEntry.shape.name.safeParse(name).success && /[^\s\p{Cf}]/u.test(name));

test('whatever the names, no cell is a formula, and an export imports as unchanged', async ({
  admin,
  office,
  league,
}) => {
  const property = fc.asyncProperty(awkward, async (name) => {
    await admin.call(officeRoutes.saveClub, { params: league.home, body: { name, shortName: '007' } });
    await office.edit(league.member, { name, memberNo: name });
    for (const kind of ['clubs', 'members', 'fixtures']) {
      const cells = Papa.parse(linesOf(await expectUnchanged(admin, kind)).join('\n'), {
        delimiter: ',',
      }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(String(cell)))).toEqual([]);
    }
  });
  const examples = ['-', 'Null', '"Ace"', "'=1", '#REF!', 'Total', '\u200b=1'].map((name): [string] => [
    name,
  ]);
  await fc.assert(property, { seed: 17, numRuns: 20, examples });
});

test('fixtures in every state import as unchanged', async ({ admin, office, league, live }) => {
  const { home, away, clubs, matchB } = league;
  await live.goal('home');
  await expectUnchanged(admin, 'fixtures');
  await admin.call(deskRoutes.callOff, { params: live, body: { kind: 'abandoned', reason: 'Fog' } });
  await office.award(matchB, 3, 0);
  const postponed = await office.addMatch(home, clubs[2], 3);
  await admin.call(deskRoutes.callOff, { params: postponed, body: { kind: 'postponed', reason: 'Snow' } });
  await office.addMatch(away, home, 4, { scheduledKickoff: '2090-07-06T06:30:00Z' });

  const lines = linesOf(await expectUnchanged(admin, 'fixtures'));
  expect(lines.at(-1)).toBe('4,2090-07-06,07:30,A,Birch,Ashby,,,scheduled');
  expect(
    lines
      .slice(1, -1)
      .map((line) => line.split(',').slice(4).join())
      .sort(),
  ).toEqual(['Ashby,Birch,,,postponed', 'Ashby,Cedar,,,postponed', 'Cedar,Dover,3,0,awarded']);
});

test("the table and the stats are their season's, in UTF-8 that Excel recognises", async ({
  admin,
  office,
  league,
  server,
}) => {
  await office.play(league.matchA, league.member, league.member);
  await office.adjust(league.away, -2);
  await office.edit(league.vice, { clubId: null });
  await expectUnchanged(admin, 'members');
  const draft = await office.startSeason({ draft: true });
  await expectUnchanged(admin, 'members', draft);
  await office.open(draft);

  const lines = async (file, season?) =>
    linesOf(await admin.call(exportRoutes[file], inSeason(season) as never));
  const table = await lines('table', league.season);
  expect([table[1], table[4]]).toEqual(['1,Ashby,1,1,0,0,2,0,2,0,3,', '4,Birch,1,0,0,1,0,2,-2,-2,-2,']);
  expect(await lines('stats', league.season)).toContainEqual(
    expect.stringMatching(/^Cal Ashby,Ashby,\w,\w+,1,2,0,/),
  );
  expect(await lines('stats')).toContainEqual(expect.stringMatching(/^Cal Ashby,Ashby,\w,\w+,0,0,0,/));

  const answer = await fetch(`${server.url}/admin/export/table`, { headers: admin.headers });
  expect(answer.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(Buffer.from(await answer.arrayBuffer()).toString()).toMatch(/^\ufeffposition,club,/);
});

test("an event's guests are listed by their answer", async ({ admin, member, league }) => {
  const params = { id: randomUUID() };
  const body = {
    type: 'networking',
    title: 'Quiz',
    startsAt: ago({ days: -9 }),
    venue: 'Bar',
    capacity: null,
  } as const;
  await admin.call(eventRoutes.save, { params, body });
  await admin.call(eventRoutes.rsvp, { params, body: { answer: 'maybe' } });
  await member.call(eventRoutes.rsvp, { params, body: { answer: 'going' } });
  expect(linesOf(await admin.call(exportRoutes.guests, { params }))).toEqual([
    'name,email,club,member_no,answer',
    `Cal Ashby,${league.member.email},Ashby,${league.member.memberNo},Going`,
    expect.stringMatching(/,Maybe$/),
  ]);
});
