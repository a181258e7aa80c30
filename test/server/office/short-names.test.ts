import { clubRoutes } from '@floodlit/league/clubs';
import { officeRoutes } from '@floodlit/league/office';
import { seasonClubs } from '@floodlit/server/records/clubs/tables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './fixtures';

test("neither a form nor a file can give a club another's short name", async ({ admin, office, league }) => {
  expect(
    await admin.refusal(officeRoutes.saveClub, {
      params: league.away,
      body: { name: 'Birch', shortName: 'ash' },
    }),
  ).toEqual({ status: 409, code: 'already_taken', message: 'Ashby has the short name ASH.' });
  await expect(office.import('clubs', ['name,short_name', 'Birch,ASH'])).rejects.toThrow(
    'Row 2, column short_name: “ASH” is also the short name of Ashby.',
  );
  expect((await office.import('clubs', ['name,short_name', 'Birch,ASH', 'Ashby,BIR'])).counts.changed).toBe(
    2,
  );
});

test('two clubs that already share a short name keep it until the next season', async ({
  admin,
  office,
  league,
  db,
}) => {
  await db.update(seasonClubs).set({ shortName: 'ASH' }).where(eq(seasonClubs.clubId, league.away.id));
  await admin.call(officeRoutes.saveClub, {
    params: league.away,
    body: { name: 'Ashford', shortName: 'ASH' },
  });
  expect(
    (await office.import('clubs', ['name,short_name', 'Ashford,ASH', 'Ashby,ASH'])).counts.unchanged,
  ).toBe(2);
  await office.startSeason();
  const { clubs } = await admin.call(clubRoutes.list);
  expect(new Set(clubs.map(({ shortName }) => shortName)).size).toBe(4);
});
