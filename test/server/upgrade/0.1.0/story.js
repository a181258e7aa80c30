import { randomUUID } from 'node:crypto';

// Name, gender, position, and then any role, status and price. A player's initial is their first club's.
const SQUADS = {
  Ash: ['Ali,M,MID,captain', 'Abe,M,FWD,,,12.0', 'Amy,F,DEF', 'Ada,F,GK,captain', 'Ava,F,MID', 'Art,M,DEF'],
  Birch: ['Bea,F,GK,captain', 'Ben,M,FWD', 'Bia,F,DEF,vice', 'Bob,M,MID,admin', 'Bud,M,DEF'],
  Cedar: ['Cat,F,GK,captain', 'Cal,M,DEF', 'Cleo,F,MID', 'Cy,M,FWD', 'Col,M,MID', 'Cia,F,FWD,,pending'],
  Dale: ['Dan,M,GK,captain', 'Dot,F,DEF', 'Dee,F,MID', 'Di,F,FWD', 'Dex,M,MID'],
  Elm: ['Eve,F,MID'],
  Fir: ['Fay,F,GK'],
};
const CAPTAINS = { Ash: 'Ada', Birch: 'Bea', Cedar: 'Cat', Dale: 'Dan' };
const RULES = { startersCount: 3, minWomenOnPitch: 1, periodMinutes: 25, fantasyBudget: 35, squadSize: 3 };

const idsOf = (names) => names.match(/\w+/g)?.map((name) => `<${name}>`) ?? [];

/** A small league's first season and a half, with each thing that 0.1.0 stored in a way of its own. */
export async function playTwoSeasons({ call, signUp, waitUntil, name, saveSeasonEnd }) {
  const admin = (method, path, body) => call('Admin', method, `/admin${path}`, body);
  const upload = (kind, headings, rows) => admin('POST', `/import/${kind}`, [headings, ...rows].join('\n'));

  async function addClubs(...clubs) {
    const rows = clubs.map((club) => `${club},${club.slice(0, 3)}`);
    await upload('clubs', 'name,short_name', rows);
    const players = clubs.flatMap((club) =>
      SQUADS[club].map((row) =>
        [club, `${row.split(',')[0]}@example.com`, ...`${row},,,`.split(',', 6)].join(),
      ),
    );
    await upload('members', 'club,email,name,gender,position,role,status,price', players);
    for (const club of (await call('Admin', 'GET', '/clubs')).clubs) name(club.name, club.id);
    for (const member of (await admin('GET', '/members')).members) name(member.name, member.id);
  }

  /** Each match is named by the prefix, its week and its arena. */
  async function addFixtures(prefix, weeks) {
    const rows = Object.entries(weeks).flatMap(([date, pairs], week) =>
      pairs.map((pair, arena) => `${week + 1},${date},19:00,${'AB'[arena]},${pair}`),
    );
    await upload('fixtures', 'week,date,time,arena,home,away', rows);
    const { matches } = await call('Admin', 'GET', '/matches');
    for (const { week, arena, id } of matches) name(prefix + week + arena, id);
  }

  async function edit(who, changes) {
    const member = (await admin('GET', '/members')).members.find((each) => each.name === who);
    await admin('PUT', `/members/${member.id}`, { ...member, ...changes });
  }

  async function lineUp(match, club, starters, bench = '') {
    const players = idsOf(`${starters} ${bench}`).map((memberId) => ({ memberId, state: 'confirmed' }));
    await call(CAPTAINS[club], 'PUT', `/matches/<${match}>/availability`, { players });
    const selection = { starters: idsOf(starters), bench: idsOf(bench) };
    name(`${club}-${match}`, (await call(CAPTAINS[club], 'PUT', `/matches/<${match}>/lineup`, selection)).id);
  }

  const whistle = (match, status) => admin('POST', `/matches/<${match}>/status`, { status });

  function record(match, minute, type, names, id = randomUUID()) {
    const [clubId, playerId, assistId] = idsOf(names);
    return admin('PUT', `/matches/<${match}>/events/${id}`, { type, minute, clubId, playerId, assistId });
  }

  function swap(match, club, names, id = randomUUID()) {
    const [offId, onId] = idsOf(names);
    return call(CAPTAINS[club], 'PUT', `/matches/<${match}>/substitutions/${id}`, {
      offId,
      onId,
      minute: 20,
    });
  }

  async function sign(match, club, verdict = { decision: 'confirmed' }) {
    const { homeGoals, awayGoals } = await call('Admin', 'GET', `/matches/<${match}>`);
    await call(CAPTAINS[club], 'PUT', `/matches/<${match}>/signoff`, { ...verdict, homeGoals, awayGoals });
  }

  /** `lineups` has each match's starters and bench, by club. */
  async function kickOff(date, lineups) {
    await waitUntil(`${date}T18:00`);
    for (const [match, sides] of Object.entries(lineups)) {
      for (const [club, side] of Object.entries(sides)) await lineUp(match, club, ...side.split('|'));
    }
    await waitUntil(`${date}T19:00`);
    for (const match of Object.keys(lineups)) await whistle(match, 'live');
    await waitUntil(`${date}T19:45`);
  }

  async function finish(match, ...clubs) {
    await whistle(match, 'fulltime');
    for (const club of clubs) await sign(match, club);
  }

  async function pick(manager, team, names) {
    const players = idsOf(names);
    name(team, (await call(manager, 'PUT', '/fantasy/team', { players, captainId: players[0] })).id);
  }

  async function manage(manager, trades, chip) {
    const { week, version } = (await call(manager, 'GET', '/fantasy/team')).team;
    const transfers = trades.map(idsOf).map(([outId, inId]) => ({ outId, inId }));
    await call(manager, 'PATCH', '/fantasy/team', { week, version, transfers, chip });
  }

  // The first season, whose name sorts after the second's. Its third week is never played.
  await signUp('Admin');
  await admin('PUT', '/rules', { ...RULES, season: 'Winter 25' });
  await addClubs('Ash', 'Birch', 'Cedar', 'Dale');
  for (const member of ['Ada', 'Ali', 'Abe', 'Bea', 'Ben', 'Bob', 'Cat', 'Cia', 'Dan']) await signUp(member);
  await addFixtures('Old', {
    '2025-10-02': ['Ash,Birch', 'Cedar,Dale'],
    '2025-10-09': ['Ash,Cedar'],
    '2025-10-16': ['Birch,Dale'],
  });
  await edit('Col', { clubId: '<Dale>' });
  await pick('Ada', 'Ada-old-team', 'Abe Ben Dan');
  await pick('Bea', 'Bea-old-team', 'Cy Col Bud');
  await kickOff('2025-10-02', {
    Old1A: { Ash: 'Ada Amy Abe', Birch: 'Bea Bia Ben' },
    Old1B: { Cedar: 'Cat Cal Cy', Dale: 'Dan Dee Col' },
  });
  await record('Old1A', 5, 'goal', 'Ash Abe Amy');
  await record('Old1A', 9, 'goal', 'Birch Ben');
  await record('Old1B', 30, 'goal', 'Dale Col');
  await finish('Old1A', 'Ash', 'Birch');
  await finish('Old1B', 'Cedar', 'Dale');
  await edit('Col', { clubId: '<Cedar>' });
  await manage('Bea', ['Bud Cal'], 'triple_captain');
  await kickOff('2025-10-09', { Old2A: { Ash: 'Ada Amy Abe', Cedar: 'Cat Col Cy' } });
  await record('Old2A', 12, 'goal', 'Cedar Cy Col');
  await finish('Old2A', 'Ash', 'Cedar');
  await lineUp('Old3A', 'Birch', 'Bea Bia Ben');
  await saveSeasonEnd([
    ...['/table', '/leaderboards', '/clubs', '/fantasy/standings', '/players/<Col>', '/players/<Ben>'],
    ...['/players/<Abe>', '/fantasy/teams/<Bea-old-team>', '/fantasy/teams/<Bea-old-team>/weeks/2'],
  ]);

  await waitUntil('2026-03-01T12:00');
  await admin('POST', '/seasons', { season: 'Spring 26' });
  await addClubs('Elm', 'Fir');
  await addFixtures('W', {
    '2026-04-02': ['Ash,Birch', 'Cedar,Dale'],
    '2026-04-09': ['Ash,Cedar', 'Elm,Fir'],
    '2026-04-16': ['Birch,Ash', 'Dale,Cedar'],
    '2026-04-23': ['Birch,Dale'],
    '2026-04-30': ['Ash,Dale', 'Birch,Cedar'],
    '2026-05-07': ['Ash,Birch'],
    '2026-05-14': ['Cedar,Elm'],
  });
  await pick('Ada', 'Ada-team', 'Abe Ben Dan');
  await pick('Bea', 'Bea-team', 'Ben Dot Bud');
  await pick('Ben', 'Ben-team', 'Cy Cat Art');

  // Week 1 has a deleted goal, an own goal, a second yellow, and a swap that is undone.
  await kickOff('2026-04-02', {
    W1A: { Ash: 'Ada Amy Abe | Ali Ava', Birch: 'Bea Bob Ben' },
    W1B: { Cedar: 'Cat Cal Cy', Dale: 'Dan Dot Dex' },
  });
  await record('W1A', 3, 'goal', 'Birch Ben Bob');
  await record('W1A', 8, 'goal', 'Birch Ben');
  await record('W1A', 11, 'goal', 'Ash Abe');
  await record('W1A', 14, 'goal', 'Ash Art', '<deleted-goal>');
  await admin('DELETE', '/matches/<W1A>/events/<deleted-goal>');
  await swap('W1A', 'Ash', 'Amy Ava', '<undone-swap>');
  await call('Ada', 'DELETE', '/matches/<W1A>/substitutions/<undone-swap>');
  await swap('W1A', 'Ash', 'Abe Ali');
  await record('W1B', 6, 'own_goal', 'Dale Col');
  await record('W1B', 15, 'yellow', 'Cedar Cy');
  await record('W1B', 25, 'yellow', 'Cedar Cy');
  await finish('W1A', 'Ash', 'Birch');
  await finish('W1B', 'Cedar', 'Dale');

  // In week 2, Cedar send no lineup and Elm get a walkover. Then Abe moves, and the rules change.
  await manage('Ada', ['Dan Cat', 'Ben Cy']);
  await manage('Bea', [], 'triple_captain');
  await kickOff('2026-04-09', { W2A: { Ash: 'Ada Art Abe' } });
  await record('W2A', 10, 'goal', 'Ash Abe');
  await record('W2A', 40, 'red', 'Cedar Cleo');
  await finish('W2A', 'Ash', 'Cedar');
  await admin('PUT', '/matches/<W2B>/award', { homeGoals: 3, awayGoals: 0, reason: 'Fir had no team' });
  await edit('Abe', { clubId: '<Birch>' });
  await admin('PUT', '/rules', { ...RULES, season: 'Spring 26', startersCount: 4, minWomenOnPitch: 2 });

  // Cal moves after Cedar name him for week 3, and so is in both of its lineups.
  await manage('Ada', ['Cy Ben', 'Cat Bea'], 'wildcard');
  await manage('Bea', ['Dot Amy', 'Bud Abe'], 'free_hit');
  await lineUp('W3B', 'Cedar', 'Cat Cal Cleo Cy');
  await edit('Cal', { clubId: '<Dale>' });
  await kickOff('2026-04-16', {
    W3A: { Birch: 'Bea Bia Abe Ben', Ash: 'Ada Amy Ali Art' },
    W3B: { Dale: 'Dan Cal Dee Di' },
  });
  await call('Ada', 'PUT', '/matches/<W3A>/check-ins/<Ava>');
  await swap('W3A', 'Ash', 'Art Ava');
  await record('W3A', 22, 'goal', 'Birch Ben Abe');
  await record('W3B', 33, 'goal', 'Dale Di');
  await finish('W3A', 'Birch', 'Ash');
  await finish('W3B', 'Dale', 'Cedar');

  // Week 4 is postponed whole, after a manager has paid for a transfer and played a chip in it.
  await manage('Ada', ['Bea Dan', 'Ben Di'], 'triple_captain');
  await admin('PATCH', '/matches/<W4A>', { scheduledKickoff: '2026-05-21T19:00:00Z' });

  // Ben has a note, a place in a lineup and the last place at an event when he is rejected.
  const event = { type: 'networking', venue: 'The clubhouse', capacity: 2 };
  await admin('PUT', '/events/<quiz>', { ...event, title: 'Quiz', startsAt: '2026-04-20T19:00:00Z' });
  // The migration reads the database's clock, which a test can't stop.
  await admin('PUT', '/events/<gala>', { ...event, title: 'Gala', startsAt: '2099-06-01T19:00:00Z' });
  for (const guest of ['Ada', 'Ben']) {
    for (const id of idsOf('quiz gala')) await call(guest, 'PUT', `/events/${id}/rsvp`, { answer: 'going' });
  }
  await call('Abe', 'PUT', '/events/<gala>/rsvp', { answer: 'maybe', writeId: '<sent-rsvp>' });
  await lineUp('W6A', 'Ash', 'Ada Amy Ava Ali');
  await lineUp('W6A', 'Birch', 'Bea Bia Ben Abe');
  await call('Bea', 'PUT', '/matches/<W6A>/availability', {
    players: [
      { memberId: '<Ben>', state: 'unsure', note: 'May be moving away' },
      { memberId: '<Bob>', state: 'injured', note: "It's his knee; out for a month" },
    ],
  });
  await waitUntil('2026-04-25T12:00');
  for (const id of idsOf('Ben Bud')) await admin('PUT', `/members/${id}/status`, { status: 'rejected' });
  await edit('Amy', { clubId: '<Cedar>' });
  await edit('Dot', { role: 'admin', clubId: null, gender: null, position: null });

  // Week 5 is under way: one result is disputed, and the other match is in play.
  await call('Ada', 'PUT', '/me/alerts', { goalFor: true, kickoff: true, pushToken: 'the-phone-of-ada' });
  await admin('PUT', '/matches/<W5A>/stream', { streamUrl: 'https://example.com/stream' });
  await kickOff('2026-04-30', {
    W5A: { Ash: 'Ada Ava Ali Art', Dale: 'Dan Cal Dee Di' },
    W5B: { Birch: 'Bea Bia Bob Abe', Cedar: 'Cat Amy Cleo Cy | Col' },
  });
  await record('W5A', 17, 'goal', 'Ash Ali Ava');
  await record('W5B', 28, 'goal', 'Birch Abe');
  await finish('W5A', 'Ash');
  await sign('W5A', 'Dale', { decision: 'disputed', reason: 'It never crossed the line' });
  await manage('Bea', ['Dot Cleo']);
}
