import fc from 'fast-check';
import { expect } from 'vitest';
import { together } from '../support';
import { FIXTURES, MEMBERS, test } from './support';

const HEADINGS = { clubs: 'name,short_name,crest_url', members: MEMBERS, fixtures: FIXTURES };

// Few values for each column, so that later files meet the records of earlier ones.
const CELLS = {
  clubs: ['Ashby|ASHBY|Elm|Fir|Malmö|malmö|Oak', 'AA|bbb|CCC|', '|https://example.com/a b.png'],
  members: [
    ...[
      'Ann|Zoë  Berg|Bo',
      'a@x.org|A@X.org|b@x.org|c@x.org|member1@example.com',
      'F|m',
      'Ashby|birch',
      'GK|mid|',
    ],
    ...['|captain|admin', '|pending|approved', '|||7|8', '|https://example.com', '|4|9.5'],
  ],
  fixtures: [
    '1|2|3',
    '2026-09-03|22/10/2026',
    '19:00|8pm',
    'A|b',
    'Ashby|Cedar',
    'Birch|Dover',
    ',|,|0,0|2,1',
  ],
};

const cellOf = (values) =>
  fc.oneof(
    { weight: 40, arbitrary: fc.constantFrom(...values.split('|')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );

test.for(Object.keys(CELLS))(
  'a preview, a refusal and a second import of %s change nothing',
  async (kind, { imports, fingerprint }) => {
    const rows = fc.array(fc.tuple(...CELLS[kind].map(cellOf)).map(String), { minLength: 1, maxLength: 3 });
    const statuses = new Set();
    const property = fc.asyncProperty(rows, async (lines) => {
      const file = [HEADINGS[kind], ...lines];
      const before = await fingerprint();
      const preview = await imports.preview(kind, file);
      expect(await fingerprint()).toEqual(before);

      const { status, body } = await imports.send(kind, file);
      const after = await fingerprint();
      statuses.add(status);
      expect(status).toBe(preview.problemCount > 0 ? 400 : 200);
      if (status === 400) return void expect(after).toEqual(before);

      expect(body).toEqual({ ...preview, applied: true });
      expect((await imports.apply(kind, file)).counts).toMatchObject({ added: 0, changed: 0 });
      expect(await fingerprint()).toEqual(after);
    });
    await fc.assert(property, { seed: 8, numRuns: 20 });
    expect(statuses).toEqual(new Set([200, 400]));
  },
);

test('imports sent together add each record once', async ({ imports }) => {
  for (const [kind, row] of [
    ['clubs', 'Elm,ELM'],
    ['members', 'Ann,ann@example.com,F,Elm,GK'],
    ['fixtures', '2,2026-09-03,19:00,A,Elm,Ashby'],
  ]) {
    const reports = await together(5, () => imports.apply(kind, [HEADINGS[kind], row]));
    expect(reports.map(({ counts }) => counts.added).sort()).toEqual([0, 0, 0, 0, 1]);
  }
});
