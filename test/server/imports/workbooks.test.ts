import { readFile } from 'node:fs/promises';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { signUpWorkbook, workbookOf } from '../../support/workbooks';
import { test } from './support';

const SHEET = 'xl/worksheets/sheet1.xml';

/** A workbook of one club, with more rows in its sheet's XML. */
async function clubsWith(rows: string) {
  const parts = unzipSync(await workbookOf({ Clubs: [['Club'], ['Elm']] }));
  const sheet = strFromU8(parts[SHEET]).replace('</sheetData>', `${rows}</sheetData>`);
  return Buffer.from(zipSync({ ...parts, [SHEET]: strToU8(sheet) }, { level: 1 }));
}

test("a sign-up form's workbook imports as it is, under its own content type", async ({
  server,
  admin,
  imports,
}) => {
  const { bytes, members } = await signUpWorkbook(['Ashby', 'Birch', 'Cedar']);
  const type = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  const headers = { ...admin.headers, 'content-type': type };
  const answer = await fetch(`${server.url}/admin/import/members`, { method: 'POST', headers, body: bytes });
  expect((await answer.json()).rows).toMatchObject(
    members.map(({ name }) => ({ label: name, outcome: 'added' })),
  );
  expect((await imports.apply('members', bytes)).counts.unchanged).toBe(300);
});

test('each sheet of a workbook that LibreOffice saved imports, with its dates, times and formulas', async ({
  imports,
}) => {
  const file = await readFile(new URL('libreoffice.xlsx', import.meta.url));
  const imported = async (kind) =>
    (await imports.apply(kind, file)).rows.map(({ row, label, note }) => `${row} ${label}: ${note}`);
  expect(await imported('clubs')).toEqual(['2 Elm Park: ELM', '3 Malmö Exiles: MAL']);
  expect(await imported('members')).toEqual([
    '2 Zoë Müller: zoe@example.org · Elm Park · GK · member · approved · 7.5',
    '3 Łukasz O’Neill: lukasz@example.org · Malmö Exiles · FWD · member · approved · 7.6',
  ]);
  expect(await imported('fixtures')).toEqual([
    '4 Week 2: Elm Park v Malmö Exiles: Thu 3 Sep 2026, 19:30 · Arena A · 2–0',
    '5 Week 3: Malmö Exiles v Elm Park: Thu 10 Sep 2026, 20:20 · Arena B',
  ]);
});

test('of two sheets that fit, the admin chooses one', async ({ imports }) => {
  const file = await workbookOf({
    Notes: [['Fees are due']],
    Spring: [['Club'], ['Elm']],
    Autumn: [['Club'], ['Fir']],
  });
  expect((await imports.send('clubs', file)).body.message).toContain('Choose a sheet: “Spring” or “Autumn”.');
  expect((await imports.send('clubs', file, { sheet: 'Autumn' })).body.rows).toMatchObject([
    { label: 'Fir' },
  ]);
});

test("a formula's error, a workbook past the limits and a cut one are refused, with the reason", async ({
  imports,
}) => {
  for (const [file, reason] of [
    [
      await clubsWith('<row r="3"><c r="A3" t="e"><f>B9</f><v>#REF!</v></c></row>'),
      "“#REF!” is a formula's error",
    ],
    [await clubsWith(' '.repeat(31 * 2 ** 20)), 'at most 30 MB once unpacked'],
    [await clubsWith('<row r="9999"><c r="XFD9999"><v>1</v></c></row>'), 'at most 2,000,000 cells'],
    [(await clubsWith('')).subarray(0, 900), "This workbook can't be read."],
  ] as const) {
    expect((await imports.send('clubs', file)).body.message).toContain(reason);
  }
  const formattedToTheEnd = await clubsWith('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
  expect((await imports.apply('clubs', formattedToTheEnd)).counts.added).toBe(1);
});
