import { playerRoutes } from '@floodlit/league/players';
import { expect } from 'vitest';
import { test } from '../support';

const { directory, one } = playerRoutes;

test('the directory searches plain text, filters, and pages through namesakes', async ({
  league,
  member,
}) => {
  const names = ["Zoë O'Neill", 'Max 100% Effort', ...Array(5).fill('Sam Smith')];
  await league.addMembers(...names.map((name) => ({ name, clubId: league.away.id })));
  const find = async (query) => (await member.call(directory, { query })).players.map(({ name }) => name);

  expect(await find({ search: 'zoe' })).toEqual(["Zoë O'Neill"]);
  expect(await find({ search: "'" })).toEqual(["Zoë O'Neill"]);
  expect(await find({ search: '%' })).toEqual(['Max 100% Effort']);
  expect(await find({ search: '\0' })).toEqual([]);
  expect(await find({ clubId: league.home.id, position: 'FWD' })).toEqual(['Cal Ashby', 'Dee Ashby']);

  const ids = [];
  for (let after; after !== null;) {
    const page = await member.call(directory, { query: { search: 'smith', limit: 2, after } });
    expect(page.total).toBe(5);
    ids.push(...page.players.map(({ id }) => id));
    after = page.next;
  }
  expect([ids.length, new Set(ids).size]).toEqual([5, 5]);
});

test('members see approved players only, and nothing private of them', async ({ league, member }) => {
  const { body: page } = await member.send(directory);
  expect(page.total).toBe(36);
  for (const { id } of [league.pending, league.rejected, league.admin]) {
    expect(await member.refusal(one, { params: { id } })).toMatchObject({ status: 404 });
  }
  const { body: record } = await member.send(one, { params: { id: league.captain.id } });
  expect(record.name).toBe(league.captain.name);
  expect(JSON.stringify([page, record])).not.toMatch(/email|@|memberNo|authId/);
});

test('a query past its limits is refused in words', async ({ member }) => {
  for (const [query, message] of [
    [{ search: 'a'.repeat(81) }, 'at most 80 characters'],
    [{ limit: 501 }, 'from 1 to 500'],
    [{ limit: 'all' }, 'must be a number'],
    [{ position: 'Sweeper' }, 'GK, DEF, MID or FWD'],
  ]) {
    expect(await member.refusal(directory, { query })).toMatchObject({
      status: 400,
      message: expect.stringContaining(message),
    });
  }
});
