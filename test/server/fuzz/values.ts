import fc from 'fast-check';
import { z } from 'zod';
import { seedsFor } from '../support/engine';

type Schema = z.core.JSONSchema.JSONSchema;

/** Values that mean something to the league, by the name of the field or of its list. */
export type Known = (field: string) => unknown[];

const TIMES = [
  '2000-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999999Z',
  '2000-01-01T00:00:00+23:59',
  '2026-06-01T00:00:00-23:59',
];
const TEXTS = [
  "'); drop table members; --",
  '%_\\',
  '<b>',
  '=1+1',
  'a\0b',
  '\ud83d',
  'İß\u202e',
  '__proto__',
  '{a,"b"}',
  ' ',
];
const MISFITS = [
  ...[null, undefined, true, '', 'x'.repeat(5_000), [], {}, [null], [[]], { length: 1e9 }],
  ...[-1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, '1', ...TEXTS, ...TIMES],
];

export const mostly = <Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 9, arbitrary: usual }, { weight: 1, arbitrary: rare });

function ofType(schema: Schema, field: string, known: Known): fc.Arbitrary<unknown> {
  const within = (part: unknown, name = field) => fitting(part as Schema, name, known);
  const { type, format, minimum = 0, maximum = 1_000, maxLength = 100, maxItems = 20 } = schema;
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => ofType(option, field, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (format === 'uuid') return fc.uuid();
  if (format === 'uri') return fc.webPath().map((path) => `https://example.com${path}`);
  if (format === 'date-time') {
    const near = fc
      .integer({ min: -30, max: 10 })
      .map((minutes) => new Date(Date.now() + minutes * 60_000).toISOString());
    return fc.oneof(near, near, fc.constantFrom(...TIMES));
  }
  switch (type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, part]) => [
        name,
        schema.required?.includes(name)
          ? within(part, name)
          : fc.option(within(part, name), { nil: undefined, freq: 2 }),
      ]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    case 'array': {
      const item = within(schema.items, `${field} item`);
      const atTheLimit = fc.tuple(item, fc.nat(1)).map(([value, over]) => Array(maxItems + over).fill(value));
      return mostly(fc.array(item, { maxLength: 3 }), atTheLimit);
    }
    case 'integer':
    case 'number':
      return mostly(
        fc.nat(3).map((above) => Math.max(minimum, 0) + above),
        fc.constantFrom(minimum - 1, minimum, maximum, maximum + 1),
      );
    case 'string':
      return fc.oneof(
        fc.lorem({ maxCount: 2 }),
        fc.string({ unit: 'binary' }),
        fc.constantFrom(...TEXTS, 'é'.repeat(maxLength), 'é'.repeat(maxLength + 1)),
      );
    default:
      return fc.boolean();
  }
}

function fitting(schema: Schema, field: string, known: Known) {
  const [real, invented] = [known(field), ofType(schema, field, known)];
  return real.length > 0 ? mostly(fc.constantFrom(...real), invented) : invented;
}

/** Puts `misfit` in place of the value, or of the part of it that `path` leads to. */
function replaced(value: unknown, [step, ...path]: number[], misfit: unknown): unknown {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return misfit;
  const key = keys[step % keys.length];
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaced(copy[key], path, misfit) });
}

/** Values of a contract's shape, some at or just past its limits. One in four is mangled. */
export function valuesFor(shape: z.ZodType, known: Known) {
  const whole = fitting(z.toJSONSchema(shape, { io: 'input', unrepresentable: 'any' }), '', known);
  const mangled = fc
    .tuple(whole, fc.array(fc.nat(), { maxLength: 4 }), fc.constantFrom<unknown>(...MISFITS))
    .map((parts) => replaced(...parts));
  return fc.oneof(whole, whole, whole, mangled);
}

/** The text, now and then cut short or with junk spliced in. */
export const damaged = (texts: fc.Arbitrary<string>) =>
  mostly(
    texts,
    fc
      .tuple(texts, fc.nat(), fc.nat(40), fc.constantFrom('', '"', ',', '\n', '['.repeat(5_000), ...TEXTS))
      .map(
        ([text, at, cut, junk]) =>
          text.slice(0, at % text.length) + junk + text.slice((at % text.length) + cut),
      ),
  );

/** The same value for the same seed. */
export const draw = <Value>(values: fc.Arbitrary<Value>, seed: number) =>
  fc.sample(values, { seed, numRuns: 1, unbiased: true })[0];

/** `FUZZ_SEEDS=200` makes a long run. */
export const SEEDS = seedsFor('FUZZ_SEEDS').map((seed) => seed + 1);
