import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { PASSWORD } from '../support/league';
import { CORRECTIONS } from './corrections';
import { differences } from './differences';
import { answersIn, sessions, test } from './fixtures';

test('every read answers as 0.1.0 did, but for the values that are corrected', async ({
  upgradeAndServe,
}) => {
  const ask = await upgradeAndServe();
  const found = [];
  for (const { path, as, answer } of answersIn('answers.jsonl')) {
    // Two callers stand for all who got the same answer.
    const [first, last] = await Promise.all([as[0], as.at(-1)].map((caller) => ask(caller, 'GET', path)));
    expect(differences(answer, last), path).toEqual(differences(answer, first));
    found.push(...differences(answer, first).map((line) => `${as[0]}: ${path} ${line}`));
  }
  expect(found.sort()).toEqual(Object.values(CORRECTIONS).flat().sort());
});

test('the closed season reads as it did on its last day', async ({ upgradeAndServe }) => {
  const ask = await upgradeAndServe();
  const { seasons } = await ask('Ada', 'GET', '/seasons');
  expect(seasons).toMatchObject([
    { name: 'Spring 26', state: 'current', amendedAt: null },
    { name: 'Winter 25', state: 'closed', amendedAt: expect.any(String) },
  ]);
  for (const { path, answer } of answersIn('season-end.jsonl')) {
    const archived = await ask('Ada', 'GET', `${path}?season=${seasons[1].id}`);
    expect(differences(answer, archived), path).toEqual([]);
  }
  expect((await ask('Ada', 'GET', '/matches/<Old3A>')).calledOff).toMatchObject({ kind: 'cancelled' });
  expect((await ask('Ada', 'GET', '/players/<Col>/career')).seasons).toMatchObject([
    { clubs: [{ name: 'Cedar' }], totals: { appearances: 1, goals: 0 } },
    { clubs: [{ name: 'Dale' }, { name: 'Cedar' }], totals: { appearances: 2, goals: 1, assists: 1 } },
  ]);
  const award = { homeGoals: 0, awayGoals: 9, reason: 'Too late' };
  expect(await ask('Admin', 'PUT', '/admin/matches/<Old1A>/award', award)).toBe('409 season_over');
});

test('members and the admin carry on where they left off', async ({ upgradeAndServe }) => {
  const ask = await upgradeAndServe();
  const signedIn = { member: { id: '<Abe>', clubId: '<Birch>' } };
  expect(await ask(null, 'POST', '/auth/refresh', sessions.Abe)).toMatchObject(signedIn);
  const login = { email: 'abe@example.com', password: PASSWORD };
  expect(await ask(null, 'POST', '/auth/login', login)).toMatchObject(signedIn);

  // A write that 0.1.0 took is still known as a repeat, and Ben's place is free.
  const rsvp = (body) => ask('Abe', 'PUT', '/events/<gala>/rsvp', { answer: 'going', ...body });
  expect(await rsvp({ writeId: '<sent-rsvp>' })).toMatchObject({ myAnswer: 'maybe', going: 1 });
  expect(await rsvp({})).toMatchObject({ myAnswer: 'going', going: 2 });

  const swap = { offId: '<Cy>', onId: '<Col>' };
  await ask('Cat', 'PUT', `/matches/<W5B>/substitutions/${randomUUID()}`, swap);
  const goal = { type: 'goal', clubId: '<Cedar>', playerId: '<Amy>' };
  await ask('Bob', 'PUT', `/admin/matches/<W5B>/events/${randomUUID()}`, goal);
  await ask('Bob', 'POST', '/admin/matches/<W5B>/status', { status: 'fulltime' });
  for (const captain of ['Bea', 'Cat']) {
    await ask(captain, 'PUT', '/matches/<W5B>/signoff', {
      decision: 'confirmed',
      homeGoals: 1,
      awayGoals: 1,
    });
  }
  expect((await ask('Ada', 'GET', '/players/<Col>')).totals.appearances).toBe(2);
  expect((await ask('Ada', 'GET', '/players/<Amy>')).gameweeks).toMatchObject([
    { week: 5, clubId: '<Cedar>', goals: 1 },
    { week: 3, clubId: '<Ash>' },
    { week: 1, clubId: '<Ash>' },
  ]);

  const profileOf = (name) => ask('Ada', 'GET', `/players/<${name}>`);
  expect(await profileOf('Ben')).toMatchObject({ hasLeft: true, totals: { appearances: 2, goals: 3 } });
  expect(await profileOf('Dot')).toMatchObject({
    hasLeft: true,
    clubId: '<Dale>',
    totals: { appearances: 1 },
  });
  expect((await ask('Bea', 'GET', '/matches/<W6A>/dugout')).lineup.gaps).toEqual([2]);
  for (const name of ['Ben', 'Cia']) {
    await ask('Admin', 'PUT', `/admin/members/<${name}>/status`, { status: 'approved' });
    expect(await profileOf(name)).toHaveProperty('name', name);
    expect(await profileOf(name)).not.toHaveProperty('hasLeft');
  }

  await ask('Admin', 'POST', '/admin/seasons', { season: 'Autumn 26', draft: true });
  const { seasons } = await ask('Admin', 'GET', '/seasons');
  expect(seasons.map(({ name }) => name)).toEqual(['Autumn 26', 'Spring 26', 'Winter 25']);
});

test.for([
  {
    name: 'was locked with no kick-off reopens',
    stored: `insert into fantasy_locks values ('Spring 26', 6, '2026-04-30T19:30Z', null)`,
    deadline: { week: 6, at: '2026-05-07T19:00:00.000Z' },
  },
  {
    name: 'is postponed passes its transfers on',
    stored: `update matches set scheduled_kickoff = '2026-05-28T19:00Z' where week = 6`,
    deadline: { week: 7, at: '2026-05-14T19:00:00.000Z' },
  },
])('a fantasy week that $name', async ({ stored, deadline }, { database, upgradeAndServe }) => {
  await database.run(stored);
  const ask = await upgradeAndServe();
  expect(await ask('Bea', 'GET', '/fantasy/team')).toMatchObject({
    deadline,
    team: { players: ['<Ben>', '<Cleo>', '<Bud>'], freeTransfers: 0 },
  });
});

test.for(['Same FC', '\u200b'])(
  'fantasy teams that were all named %j keep the name, and can be managed',
  async (name, { database, upgradeAndServe }) => {
    await database.run(`update fantasy_teams set name = '${name}'`);
    const ask = await upgradeAndServe();
    async function change(fields) {
      const { week, version } = (await ask('Bea', 'GET', '/fantasy/team')).team;
      return ask('Bea', 'PATCH', '/fantasy/team', { week, version, ...fields });
    }
    expect(await change({ captainId: '<Cleo>' })).toMatchObject({ name, captainId: '<Cleo>' });
    await change({ name: 'Own FC' });
    const { rows } = await ask('Ada', 'GET', '/fantasy/standings');
    expect(rows.map((row) => row.name).sort()).toEqual(['Own FC', name, name]);
  },
);

test('imported results, and awards of the score that was played, become ordinary results', async ({
  database,
  upgradeAndServe,
}) => {
  await database.run(
    `update matches set award_reason = 'No reply' where status = 'signed' and award_reason is null`,
  );
  await database.run(
    `update matches set status = 'signed', home_goals = 2, award_reason = 'Imported result' where week = 6`,
  );
  const ask = await upgradeAndServe();
  const ordinary = { status: 'signed', accepted: true, awardReason: null, awardedAt: null };
  expect(await ask('Ada', 'GET', '/matches/<W1A>')).toMatchObject({ ...ordinary, resultNote: 'No reply' });
  expect(await ask('Ada', 'GET', '/matches/<W6A>')).toMatchObject({
    ...ordinary,
    homeGoals: 2,
    resultNote: null,
  });
  const { matches } = await ask('Ada', 'GET', '/matches');
  expect(matches.find(({ awardReason }) => awardReason)).toMatchObject({
    accepted: false,
    awardedAt: expect.any(String),
  });
});
