import { matchRoutes } from '@floodlit/league/matches';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { MATCH } from '../__mocks__';
import { parseKnown } from './parseKnown';
import { request } from './request';
import { serverIsNewer } from './serverIsNewer';

const Kind = z.enum(['a', 'b']);
const Row = z.object({ kind: Kind, tags: z.array(Kind).optional() });
const Shape = z
  .object({
    rows: z.array(Row),
    kind: Kind,
    by: z.record(Kind, z.int()),
    some: z.partialRecord(Kind, z.int()),
  })
  .partial();

test.each([
  [{ rows: [{ kind: 'x', tags: ['x'] }, { kind: 'a' }, { kind: 'y' }] }, { rows: [{ kind: 'a' }] }],
  [{ rows: [{ kind: 'a', tags: ['x', 'b'] }] }, { rows: [{ kind: 'a', tags: ['b'] }] }],
  [{ by: { a: 1, b: 2, x: 3 } }, { by: { a: 1, b: 2 } }],
  [{ some: { a: 1, x: 3 } }, { some: { a: 1 } }],
  [{ kind: 'x' }, undefined],
])('%j is read as %j', (value, data) => {
  const before = structuredClone(value);
  const parsed = parseKnown(Shape, value);
  expect([parsed.data, parsed.hasUnknown, value]).toEqual([data, true, before]);
});

test.each([{ rows: [{}] }, { rows: [{ kind: 7 }] }, null])('%j is broken, not newer', (value) => {
  expect(parseKnown(Shape, value)).toMatchObject({ success: false, hasUnknown: false });
});

test.each([
  [{ ...MATCH, status: 'abandoned' }, 200],
  [{ code: 'app_too_old', message: 'Update.' }, 426],
])('an app too old for the server says so (%#)', async (body, status) => {
  const fetch = async () => Response.json(body, { status });
  await expect(request({ baseUrl: '', fetch }, matchRoutes.one)).rejects.toThrow('Floodlit needs an update');
  expect(serverIsNewer.get()).toBe(true);
});
