import { createCipheriv } from 'node:crypto';
import { clubRoutes } from '@floodlit/league/clubs';
import { importRoutes, importTemplate, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@floodlit/league/imports';
import { expect } from 'vitest';
import { test } from './support';

const PLAIN = 'name,short_name\nMalmö FF,MFF\n"Zoë, Ann & Co",ZOË\n';
const SEMICOLONS = 'name;short_name\r\nMalmö FF;MFF\r\nZoë, Ann & Co;ZOË\r\n';
const BOM = '\ufeff';

const SAVINGS = {
  'UTF-8 with a BOM': Buffer.from(BOM + PLAIN),
  'Windows-1252': Buffer.from(PLAIN, 'latin1'),
  'Windows-1252 with semicolons': Buffer.from(SEMICOLONS, 'latin1'),
  'UTF-16 with tabs': Buffer.from(BOM + SEMICOLONS.replaceAll(';', '\t'), 'utf16le'),
  'UTF-16, big end first': Buffer.from(BOM + PLAIN, 'utf16le').swap16(),
  'decomposed accents': Buffer.from(PLAIN.normalize('NFD')),
  'old Mac line ends': Buffer.from(PLAIN.replaceAll('\n', '\r')),
  'a title': Buffer.from(`Clubs, by name\n\n${SEMICOLONS}`),
  "Excel's separator line": Buffer.from(`sep=;\n${SEMICOLONS}`),
  'repeated headings': Buffer.from(`${PLAIN}name,short_name\n`),
  'empty rows': Buffer.from(SEMICOLONS.replaceAll('\r\n', '\r\n\r\n;\r\n')),
  'other headings, order, case and spaces': Buffer.from(
    'Short Name ,NAME,,\n "mff" ,Malmö\u00a0 FF ,,\nzoë,"Zoë,\nAnn & Co",,',
  ),
};

test('a file gives the same clubs however a spreadsheet saved it', async ({ imports }) => {
  for (const [saving, bytes] of Object.entries(SAVINGS)) {
    const { rows } = await imports.preview('clubs', bytes);
    expect(
      rows.map(({ label, note }) => `${label}/${note}`),
      saving,
    ).toEqual(['Malmö FF/MFF', 'Zoë, Ann & Co/ZOË']);
  }
});

test('an accent far into a file is read rightly', async ({ imports }) => {
  const text = `name,short_name,notes\nElm,ELM,${`\n${' '.repeat(99)}`.repeat(5_000)}\nMalmö FF,MFF,`;
  for (const encoding of ['latin1', 'utf8']) {
    expect(await imports.preview('clubs', Buffer.from(text, encoding))).toMatchObject({
      rows: [{ label: 'Elm' }, { label: 'Malmö FF' }],
      ignoredColumns: ['notes'],
    });
  }
});

test('clubs match on name, keep what a row leaves out, and get kits of their own', async ({
  imports,
  member,
}) => {
  await imports.apply('clubs', [
    'name,short_name,crest_url',
    "St John's,STJ,https://example.com/j.png",
    'Elm,ELM',
  ]);
  const again = await imports.apply('clubs', ['name,short_name,crest_url', 'ST JOHN’S,SJO,', 'elm,,']);
  expect(again.rows).toMatchObject([{ note: 'short name: STJ → SJO' }, { outcome: 'unchanged' }]);

  const [elm, stJohns] = (await member.call(clubRoutes.list)).clubs.slice(4);
  expect(stJohns).toMatchObject({
    name: "St John's",
    shortName: 'SJO',
    crestUrl: 'https://example.com/j.png',
  });
  expect(elm.kit.primary).not.toBe(stJohns.kit.primary);
});

test("a problem's row is the one that a spreadsheet shows", async ({ imports }) => {
  const file = [
    'Our clubs',
    '',
    'name,short_name,notes',
    'Elm,ELM,"two',
    'lines',
    '"',
    '',
    ',,',
    'Fir,FIRS',
    'elm,ELM',
  ];
  expect(await imports.send('clubs', file)).toEqual({
    status: 400,
    body: {
      code: 'invalid_file',
      message:
        "Nothing was imported. Row 7, column short_name: “FIRS” can't be used. The short name must be two or three letters or digits. Row 8, column name: “elm” is also in row 4.",
    },
  });
});

test('what is not a table of the right kind is refused, with the reason', async ({
  imports,
  fingerprint,
}) => {
  const noise = (bytes) =>
    createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(bytes));
  const workbook = Buffer.concat([
    Buffer.from('PK\x03\x04\x14\0\x06\0\x08\0[Content_Types].xml'),
    noise(5_000),
  ]);
  const before = await fingerprint();
  for (const [file, reason] of [
    [[' '], 'This file is empty.'],
    [workbook, 'choose Save As, then CSV'],
    [noise(MAX_IMPORT_BYTES), "This isn't a CSV file."],
    [Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 'The limit is 2 MB.'],
    [['Elm,ELM'], 'No row of headings was found. A clubs file has the headings name.'],
    [['short_name', 'ELM'], 'Row 1: There is no heading for name.'],
    [Buffer.from(importTemplate('members')), 'This looks like a file of members, not of clubs.'],
    [['name,short_name,Name', 'a,bb,c'], 'column name: Two headings'],
    [['name,short_name'], 'There are no rows'],
    [['name,short_name', '"Elm,ELM', 'Fir,FIR'], 'Row 2: A cell opens with a quotation mark'],
    [['name,short_name', 'Elm, FC,ELM'], 'Row 2: “ELM” is past the last heading.'],
    [['name,short_name', '#REF!,ELM'], "is a formula's error"],
    [['name,short_name', ...Array(MAX_IMPORT_ROWS.clubs + 1).fill('Elm,ELM')], 'at most 200 rows'],
    [['name,short_name', '"'.repeat(20_001)], 'at most 20,000 characters in a line'],
    [['name,short_name', '\n'.repeat(100_000)], 'at most 100,000 lines'],
    [['name,short_name', `"${'Elm\n'.repeat(6_000)}",ELM`], 'is too long'],
  ]) {
    expect((await imports.send('clubs', file)).body.message).toContain(reason);
  }
  expect(await fingerprint()).toEqual(before);
});

test('the templates import as they stand, and a misspelt preview does not', async ({ imports, admin }) => {
  for (const [kind, route] of Object.entries(importRoutes)) {
    const body = Buffer.from(importTemplate(kind));
    expect(await admin.refusal(route, { query: { preveiw: true }, body })).toMatchObject({ status: 400 });
    expect(await imports.apply(kind, body)).toMatchObject({ applied: true, counts: { added: 2 } });
  }
});
