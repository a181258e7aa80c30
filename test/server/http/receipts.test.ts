import { randomUUID } from 'node:crypto';
import { alertRoutes } from '@floodlit/league/alerts';
import { receiptRoutes, WRITE_ID_HEADER } from '@floodlit/league/receipts';
import { teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { callerAt, test } from '../support';
import { race, ROUNDS } from '../support/race';

const under = (server, { accessToken }, writeId) =>
  callerAt(server.url, accessToken, { [WRITE_ID_HEADER]: writeId });
const receiptOf = async (caller, writeId) =>
  (await caller.call(receiptRoutes.settle, { body: { writeIds: [writeId] } })).receipts[0];
const cards = (isOn, rest?) => [alertRoutes.setPrefs, { body: { cards: isOn, ...rest } }];

test('a write is applied once under its id, and only its author has its receipt', async ({
  server,
  league,
  admin,
}) => {
  const [member, writeId] = [await server.as(league.member), randomUUID()];
  await under(server, member, writeId).call(...cards(true, { writeId }));
  expect(await member.call(alertRoutes.prefs)).toMatchObject({ cards: true });
  await member.call(...cards(false));
  expect(await under(server, member, writeId).refusal(...cards(true))).toMatchObject({
    status: 409,
    code: 'already_settled',
  });
  expect(await member.call(alertRoutes.prefs)).toMatchObject({ cards: false });
  expect(await receiptOf(admin, writeId)).toEqual({ writeId, isSaved: false, skipped: [] });
  expect(await receiptOf(member, writeId)).toEqual({ writeId, isSaved: true, skipped: [] });
  expect(await under(server, member, 'one').refusal(...cards(true))).toMatchObject({ status: 400 });
});

test('a receipt that races its write says what is stored, for good', async ({ server, league }) => {
  const member = await server.as(league.member);
  for (let round = 0; round < ROUNDS; round++) {
    await member.call(...cards(false));
    const writeId = randomUUID();
    const write = () => under(server, member, writeId).send(...cards(true));
    let receipt;
    await race(round, write, async () => (receipt = await receiptOf(member, writeId)));
    await write();
    expect(await member.call(alertRoutes.prefs)).toMatchObject({ cards: receipt.isSaved });
  }
});

test('a receipt keeps what its write skipped', async ({ server, league }) => {
  const [captain, writeId] = [await server.as(league.captain), randomUUID()];
  const mark = (caller, state) =>
    caller.call(teamRoutes.saveAvailability, {
      params: { id: league.matchA.id },
      body: { players: [{ memberId: league.captain.id, state, seen: null }] },
    });
  await mark(await server.as(league.vice), 'injured');
  const { skipped } = await mark(under(server, captain, writeId), 'confirmed');
  expect(skipped).toHaveLength(1);
  expect(await receiptOf(captain, writeId)).toEqual({ writeId, isSaved: true, skipped });
});
