import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { FIXTURES, test as base } from './support';

// Files as organisers really make them.

const MEMBERS = 'name,email,gender,club,position';
const CLUBS_FILE = ['name,short_name', 'Elm Park,ELM'];
const NOW = { preview: false };

const test = base.extend('ola', { auto: true }, async ({ imports, admin }) => {
  await imports.apply('clubs', CLUBS_FILE);
  await imports.apply('members', [MEMBERS, 'Ola Berg,berg@example.org,M,Elm Park,MID']);
  return (await bergsOf(admin))[0];
});

const bergsOf = async (admin) =>
  (await admin.call(officeRoutes.members)).members.filter(({ name }) => name.endsWith(' Berg'));
const labelsOf = (items) => items.map(({ label }) => label);
const notesOf = ({ rows }) => rows.map(({ note }) => note);
const choosing = ({ id, options }, label) => ({
  [id]: options.find((each) => each.label.includes(label)).value,
});

test("a form's own headings need no mapping, and names in parts are joined", async ({ imports }) => {
  for (const file of [
    [
      'Timestamp,First name,Last name,Email Address,Gender,Team,Preferred position',
      '1/8/2026 9:15,Eva,de Wit,eva@example.org,Female,Elm Park,Defender',
    ],
    [
      'ID,Email,Name,Given name,Family name,Your e-mail,Sex (M/F),Which team do you play for?,Position(s)',
      '1,anonymous,,Eva,de Wit,eva@example.org,F,elm,DEF',
    ],
    ['Surname,Name,E-mail,Gender,Club,Pos', 'de Wit,Eva,eva@example.org,F,Elm Park,DEF'],
    ['Full name,Surname,E-mail,Gender,Club,Pos', 'Eva de Wit,de Wit,eva@example.org,F,Elm Park,DEF'],
    ...['BMW staff league', 'MZ Motors', 'ID3 tags', 'PK Rovers'].map((title) => [
      title,
      MEMBERS,
      'Eva de Wit,eva@example.org,F,Elm Park,DEF',
    ]),
  ]) {
    expect((await imports.preview('members', file)).rows, file[0]).toMatchObject([
      { label: 'Eva de Wit', note: 'eva@example.org · Elm Park · DEF · member · approved' },
    ]);
  }
});

test('other headings, or none, are mapped by hand', async ({ imports }) => {
  const file = ['Lag;Navn;Epost;Kjønn;Plass', 'Elm Park;Eva Li;eva@example.org;F;GK'];
  const unmapped = await imports.guided('members', file);
  expect(unmapped.needsColumns).toBe(true);
  expect(unmapped.fileColumns[1]).toEqual({ heading: 'Navn', example: 'Eva Li', column: null });
  const columns = ['club', 'name', 'email', 'gender', 'position'];
  expect(labelsOf((await imports.guided('members', file, { columns })).rows)).toEqual(['Eva Li']);
  const { rows } = await imports.guided('members', file.slice(1), { columns, hasNoHeadings: true });
  expect(rows).toMatchObject([{ row: 1, label: 'Eva Li' }]);
});

test('clubs without short names are given different ones, once', async ({ imports }) => {
  const file = ['Club Name', 'Elm Town', 'Elmwood', 'FC Oak', 'X', '★'];
  expect(notesOf(await imports.apply('clubs', file))).toEqual(['ELT', 'ELW', 'OAK', 'X1', 'C1']);
  expect((await imports.apply('clubs', file)).counts.unchanged).toBe(5);
});

test('a total or a note under the clubs is no club, and half a name renames nobody', async ({ imports }) => {
  for (const file of [
    ['Club', 'Oak', 'Total: 1'],
    ['name,short_name', 'Oak,OAK', 'Fir,FIR', 'Updated on Monday'],
  ]) {
    expect(await imports.problems('clubs', file)).toEqual([expect.stringContaining('a total or a note')]);
  }
  expect(
    await imports.problems('members', ['First,Last,email,gender,club,position', 'Ola,,berg@example.org,,,']),
  ).toEqual(['2 This row has only a first or a last name.']);
});

test('a known name at an unknown address is a question', async ({ imports, admin, ola }) => {
  const file = [MEMBERS, 'Ola Berg,ola.new@example.org,M,Elm Park,MID'];
  expect((await imports.send('members', file)).body.message).toContain('a new address or another person');
  expect((await imports.guided('members', [...file, ',berg@example.org'])).counts.added).toBe(1);
  expect(
    (await imports.guided('members', [MEMBERS, '"BERG, Óla",o@example.org,M,Ashby,GK'])).questions,
  ).toHaveLength(1);

  const [question] = (await imports.guided('members', file)).questions;
  expect(
    (await imports.guided('members', file, { choices: choosing(question, 'Another') })).counts.added,
  ).toBe(1);
  await imports.guided('members', file, { choices: choosing(question, 'A new address') }, NOW);
  expect(await bergsOf(admin)).toEqual([{ ...ola, email: 'ola.new@example.org' }]);
});

test("someone who shares a member's mailbox doesn't take their record", async ({ imports, admin, ola }) => {
  for (const row of [
    'Kari Berg,berg@example.org,F,Elm Park,GK',
    'Per Berg,berg@example.org',
    'Ola Berg Jr,berg@example.org',
  ]) {
    expect((await imports.send('members', [MEMBERS, row])).body.message).toContain('is Ola Berg’s address');
  }
  expect(await bergsOf(admin)).toEqual([ola]);
  const renaming = [`${MEMBERS},member_no`, `Olav Berg,berg@example.org,,,,${ola.memberNo}`];
  expect(notesOf(await imports.apply('members', renaming))).toEqual(['name: Ola Berg → Olav Berg']);
});

test('a club that was renamed in the console is still the club in the first file', async ({
  imports,
  admin,
  ola,
}) => {
  await admin.call(officeRoutes.saveClub, {
    params: { id: ola.clubId },
    body: { name: 'Elm Rovers', shortName: 'ELM' },
  });
  const before = await admin.call(clubRoutes.list);
  for (const file of [CLUBS_FILE, ['Team', 'Elm Park']]) {
    expect((await imports.apply('clubs', file)).rows).toMatchObject([
      { label: 'Elm Rovers', outcome: 'unchanged' },
    ]);
  }
  expect(await admin.call(clubRoutes.list)).toEqual(before);

  const answering = async (lookalikes?) =>
    (await imports.send('clubs', ['name,short_name', 'Elmwood,ELM'], { preview: true, lookalikes })).body;
  expect((await answering()).questions).toMatchObject([{ title: 'Is Elmwood the same club as Elm Rovers?' }]);
  expect(notesOf(await answering('same'))).toEqual(['name: Elm Rovers → Elmwood']);
  expect(notesOf(await answering('different'))).toEqual(['ELW']);
});

test('a corrected week, or home and away, changes the match', async ({ imports, admin }) => {
  const count = async () => (await admin.call(matchRoutes.list)).matches.length;
  const file = (row) => [FIXTURES, row, '5,2020-09-03,19:00,B,Cedar,Birch'];
  await imports.apply('fixtures', file('5,2020-09-03,19:00,A,Ashby,Elm Park,2,1'));
  const before = await count();
  for (const [row, note] of [
    ['6,2020-09-03,19:00,A,Ashby,Elm Park', 'week: 5 → 6'],
    ['6,2020-09-03,19:00,A,Elm Park,Ashby', 'clubs: Ashby v Elm Park → Elm Park v Ashby; score: 2–1 → 1–2'],
    ['5,2020-09-03,19:00,A,Ashby,Elm Park,2,1', expect.stringMatching(/^week: 6 → 5; clubs/)],
  ]) {
    expect(notesOf(await imports.apply('fixtures', file(row)))).toEqual([note, null]);
  }
  // With another kick-off too, it may be a second meeting.
  for (const row of ['5,2020-09-03,20:00,A,Elm Park,Ashby', '8,2020-09-24,19:00,A,Elm Park,Ashby']) {
    expect((await imports.send('fixtures', file(row))).body.message).toContain(
      'corrects it or is another match',
    );
    expect((await imports.send('fixtures', file(row), { lookalikes: 'same' })).body.counts.changed).toBe(1);
  }
  expect(await count()).toBe(before);
});

test("a match that is yet to be played can't have a result", async ({ imports }) => {
  const day = new Date(Date.now() + 28 * 86_400_000).toISOString().slice(0, 10);
  expect(await imports.problems('fixtures', [FIXTURES, `5,${day},19:00,A,Ashby,Elm Park,0,0`])).toEqual([
    "2 home_goals This match hasn't been played. Leave its goals empty.",
  ]);
});

test('a time that may be in the evening is a question', async ({ imports }) => {
  const at = (...times) => [
    FIXTURES,
    ...times.map((time, n) => `${n + 2},2090-09-1${n},${time},A,Ashby,Elm Park`),
  ];
  const asked = async (...times) =>
    (await imports.guided('fixtures', at(...times))).questions.map(({ title }) => title);
  expect(await asked('18:30', '7:30', '8.30', '7:30')).toEqual(['When is 7:30?', 'When is 8.30?']);
  expect(await asked('11:00', '12:00', '1:00')).toEqual(['When is 1:00?']);
  expect(await asked('9:30', '10:30', '12:30')).toEqual([]);
  expect(await asked('07:30', '10:00', '19:30')).toEqual([]);
  expect((await imports.send('fixtures', at('7:30'))).body.message).toContain(
    '“7:30” may be 07:30 or 19:30.',
  );
  expect(notesOf((await imports.send('fixtures', at('7:30'), { bareTimes: 'pm' })).body)[0]).toContain(
    '19:30',
  );
});

test("last year's date is refused, and a long postponement is not", async ({ imports }) => {
  const on = (...days) =>
    imports.problems('fixtures', [
      FIXTURES,
      ...days.map((day, n) => `${n + 2},${day},19:00,A,Ashby,Elm Park`),
    ]);
  expect(await on('2027-01-07', '2027-01-14', '2027-01-21', '2026-01-28')).toEqual([
    '5 date “2026-01-28” reads as 28 January 2026, far from the other fixtures. Check the year, 2026.',
  ]);
  expect(await on('2090-12-07', '2090-12-14', '2090-12-21', '2090-01-04', '2090-01-11')).toHaveLength(2);
  expect(await on('2091-04-26', '2090-09-07', '2090-09-14', '2090-09-21')).toEqual([]);
});

test('names in an 8-bit file are right after one question', async ({ imports }) => {
  for (const [encoding, ...names] of [
    ['macintosh', 'Zoë Müller'],
    ['macintosh', 'María Muñoz', 'Björn Ek'],
    ['windows-1250', 'Łukasz Nowak'],
    ['windows-1250', 'Zoë Müller', 'Jiří Šimek'],
    ['windows-1251', 'Иван Петров'],
  ]) {
    const rows = names.map((name, n) => `${name},p${n}@example.org,F,Elm Park,GK`);
    const file = Buffer.from(iconv.encode([MEMBERS, ...rows].join('\r'), encoding));
    expect((await imports.send('members', file)).body.message).toContain('Choose its encoding.');
    const { questions } = await imports.guided('members', file);
    const right = questions[0].options.filter(({ label }) =>
      label.split(', ').every((name) => names.includes(name)),
    );
    expect([questions.length, right.length]).toEqual([1, 1]);
    const report = await imports.guided('members', file, { choices: { encoding: right[0].value } });
    expect(labelsOf(report.rows)).toEqual(names);
  }
  const readAlike = Buffer.from('name\nMalmö', 'latin1');
  const { body } = await imports.send('clubs', readAlike, { encoding: 'windows-1250' });
  expect(labelsOf(body.rows)).toEqual(['Malmö']);
});

test('an unknown value is settled once, and a bad row is fixed or skipped', async ({ imports }) => {
  const file = [
    MEMBERS,
    'Al One,al@example.org,M,Elm Pk,Winger',
    'Bo Two,bo@example.org,M,Elm Park,winger',
    'Cy Three,cy.example.org,M,Elm Park,Winger',
    'Di Four,di@example.org,F,Elm Park,Coach',
    'Five, Ed,ed@example.org,M,Elm Park,GK',
    'Total,5,,,5',
  ];
  const { questions, faultyCells } = await imports.guided('members', file);
  expect(questions.map(({ title }) => title.toLowerCase())).toEqual([
    'which club is “elm pk”?',
    'which position is “winger”?',
    'which position is “coach”?',
  ]);
  expect(faultyCells[7]).toEqual({ name: 'Total', email: '5', position: '5' });
  const answers = {
    choices: Object.assign(
      {},
      ...['Elm Park', 'Forward', 'Skip'].map((label, n) => choosing(questions[n], label)),
    ),
    fixes: {
      4: { email: 'cy@example.org' },
      6: { name: 'Ed Five', email: 'ed@example.org', gender: 'M', club: 'ELM', position: 'GK' },
    },
  };
  await expect(imports.guided('members', file, answers, NOW)).rejects.toThrow('Row 7, column email');
  const { rows } = await imports.guided('members', file, { ...answers, skippedRows: [7] }, NOW);
  expect(rows.map(({ label, note }) => [label, ...note.split(' · ').slice(1, 3)].join())).toEqual([
    'Al One,Elm Park,FWD',
    'Bo Two,Elm Park,FWD',
    'Cy Three,Elm Park,FWD',
    'Ed Five,Elm Park,GK',
  ]);
});
