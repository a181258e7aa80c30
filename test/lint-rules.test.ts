import { copyFile, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '..');
const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

const ALIASES = JSON.stringify({ compilerOptions: { paths: { '@/*': ['./src/*'] } } });
const ZONE = 'zones(no-restricted-paths)';
const COLOUR = 'js(no-restricted-syntax)';
const PHONE = 'js(no-restricted-syntax)';
const SILENCE = 'js(no-restricted-syntax)';
const ENV = 'js(no-restricted-syntax)';
const uses = (path) => `export { value } from '${path}';`;
const holds = (expression) => `export const value = ${expression};`;

const modules = [
  'dev/value.ts',
  'test/value.ts',
  'apps/server/src/value.ts',
  `${SERVER}/features/desk/value.ts`,
  `${SERVER}/records/matches/value.ts`,
  'apps/console/src/features/desk/inner.ts',
  'packages/client/src/value.ts',
  'packages/league/src/value.ts',
  `${APP}/navigation/value.ts`,
  `${APP}/features/match/index.ts`,
  `${APP}/features/match/inner.tsx`,
  `${APP}/features/match/twin.native.ts`,
  `${APP}/shared/value.ts`,
];

const refused = [
  [ZONE, 'packages/league/src/uses-client.ts', uses('@floodlit/client/src/value')],
  [ZONE, 'packages/client/src/uses-app.ts', uses('../../../apps/server/src/value')],
  [ZONE, 'apps/server/src/uses-dev.ts', uses('../../../dev/value')],
  [ZONE, 'apps/server/src/uses-test.test.ts', uses('../../../test/value')],
  [ZONE, `${SERVER}/platform/uses-records.ts`, uses('../records/matches/value')],
  [ZONE, `${SERVER}/records/uses-feature.ts`, uses('../features/desk/value')],
  [ZONE, `${SERVER}/records/seasons/uses-matches.ts`, uses('../matches/value')],
  [ZONE, `${SERVER}/features/team/uses-desk.ts`, uses('../desk/value')],
  [ZONE, `${APP}/shared/uses-feature-by-alias.ts`, uses('@/features/match')],
  [ZONE, 'apps/console/src/features/inbox/skips-index-by-alias.ts', uses('@/features/desk/inner')],
  [ZONE, `${APP}/uses-server.ts`, uses('../../server/src/value')],
  [ZONE, `${APP}/features/home/uses-navigation.ts`, uses('../../navigation/value')],
  [ZONE, `${APP}/features/home/skips-index.ts`, uses('../match/inner')],
  [ZONE, `${APP}/features/home/skips-index-to-twin.ts`, uses('../match/twin')],
  [ZONE, `${APP}/shared/uses-feature.ts`, uses('../features/match')],
  [ZONE, `${APP}/state/uses-feature.ts`, uses('../features/match')],
  [ZONE, 'apps/console/src/features/inbox/skips-index.ts', uses('../desk/inner')],
  ['import(no-cycle)', 'packages/league/src/chicken.ts', uses('./egg')],
  ['import(no-cycle)', 'packages/league/src/egg.ts', uses('./chicken')],
  ['import(no-cycle)', `${APP}/shared/Chicken.tsx`, uses('./Egg')],
  ['import(no-cycle)', `${APP}/shared/Egg.tsx`, uses('./Chicken')],
  ['import(no-cycle)', `${APP}/shared/hen.ts`, uses('@/shared/nest')],
  ['import(no-cycle)', `${APP}/shared/nest.ts`, uses('@/shared/hen')],
  ['eslint(no-restricted-imports)', 'packages/client/src/uses-react.ts', uses('react')],
  ['eslint(no-restricted-imports)', 'packages/client/src/uses-hooks.ts', uses('@tanstack/react-query')],
  [SILENCE, `${APP}/noop.web.ts`, holds('(job, noop) => job.catch(noop)')],
  [SILENCE, `${APP}/then.ts`, holds('(job) => job.then(String, () => null)')],
  [SILENCE, 'apps/console/src/arrow.ts', holds('(job) => job.catch(() => null)')],
  [
    SILENCE,
    'packages/client/src/bare.ts',
    holds('(job) => { try { return job(); } catch { return null; } }'),
  ],
  [COLOUR, `${APP}/hex.ts`, holds("'#C4F135'")],
  [COLOUR, `${APP}/rgba.ts`, holds('(alpha: number) => `rgba(0, 0, 0, ${alpha})`')],
  [COLOUR, `${APP}/arbitrary-class.tsx`, holds('<p className="p-4 bg-[tomato]" />')],
  [COLOUR, `${APP}/stock-class.tsx`, holds('<p className="text-red-500" />')],
  [COLOUR, `${APP}/named-prop.tsx`, holds('<path fill="white" />')],
  [COLOUR, `${APP}/named-style.ts`, holds("{ borderColor: 'red' }")],
  [ENV, `${APP}/any-setting.ts`, holds('(name: string) => process.env[name]')],
  [ENV, `${APP}/settings.ts`, 'export const { EXPO_PUBLIC_SERVER_URL } = process.env;'],
  [PHONE, 'packages/league/src/sorts.ts', holds('[2, 1].toSorted()')],
  [PHONE, `${APP}/bare-text.tsx`, `import { View } from 'views'; ${holds("<View>{' '}</View>")}`],
  [PHONE, `${APP}/plural.ts`, holds('new Intl.PluralRules()')],
  [PHONE, `${APP}/bare-clip.tsx`, `import { ClipPath } from 'svg'; ${holds('<ClipPath />')}`],
  ['react-hooks(rules-of-hooks)', `${APP}/hook.ts`, 'export const useIt = (on: boolean) => on && useId();'],
  [
    'react-hooks(exhaustive-deps)',
    `${APP}/effect.ts`,
    'export const useIt = (id: string) => useEffect(() => watch(id), []);',
  ],
  [
    'react(refs)',
    `${APP}/Peek.tsx`,
    "import { useRef } from 'react'; export function Peek() { const ref = useRef(1); return <p>{ref.current}</p>; }",
  ],
  ['typescript(no-floating-promises)', `${APP}/floats.ts`, 'Promise.resolve();'],
  ['typescript(no-floating-promises)', 'apps/server/src/floats.ts', 'Promise.resolve();'],
  ['typescript(no-explicit-any)', 'apps/server/src/untyped.ts', holds('1 as any')],
  ['playwright(missing-playwright-await)', 'test/browser/hasty.spec.ts', 'expect(score).toBeVisible();'],
];

const allowed = [
  ['dev/uses-server.ts', uses('../apps/server/src/value')],
  ['apps/server/src/uses-client.ts', uses('@floodlit/client/src/value')],
  ['packages/client/src/uses-league.ts', uses('../../league/src/value')],
  [`${APP}/navigation/uses-feature.ts`, uses('../features/match')],
  [`${APP}/features/home/uses-index.ts`, uses('../match')],
  [`${APP}/features/match/uses-own.ts`, uses('./inner')],
  [`${APP}/features/match/uses-shared.ts`, uses('../../shared/value')],
  [`${APP}/role-classes.tsx`, holds('<p className="bg-lime/40 text-[13px] border-t-2" />')],
  ['packages/client/src/theme/colours.ts', holds("'#C4F135'")],
  ['apps/server/src/sorts.ts', holds('[2, 1].toSorted()')],
  ['dev/kits.ts', holds("'#C4F135'")],
];

let project;
let findings;

// The real configs, in a small project of the same shape.
beforeAll(async () => {
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  project = await mkdtemp(join(ROOT, '.cache/lint-'));
  const files = [
    ...modules.map((path) => [path, holds(1)]),
    ...refused.map((row) => row.slice(1)),
    ...allowed,
  ];
  for (const [path, code] of [
    ...files,
    ['apps/mobile/tsconfig.json', ALIASES],
    ['apps/console/tsconfig.json', ALIASES],
  ]) {
    await mkdir(dirname(join(project, path)), { recursive: true });
    await writeFile(join(project, path), code);
  }
  for (const config of ['oxlint.config.js', 'package.json', 'tsconfig.json', 'tsconfig.base.json']) {
    await copyFile(join(ROOT, config), join(project, config));
  }
  await mkdir(join(project, 'node_modules'));
  await symlink(join(project, 'packages'), join(project, 'node_modules/@floodlit'), 'junction');

  // A repository of its own, since the linter skips what this one ignores.
  await mkdir(join(project, '.git'));
  const run = execa({ cwd: project, preferLocal: true, reject: false });
  const { stdout } = await run`oxlint --config oxlint.config.js --format json`;
  findings = JSON.parse(stdout).diagnostics;
});

const rulesBrokenBy = (path) =>
  findings.filter(({ filename }) => filename === path).map(({ code, message }) => code ?? message);

afterAll(() => rm(project, { recursive: true }));

test.each(refused)('%s refuses %s', (rule, path) => {
  expect(rulesBrokenBy(path)).toEqual([rule]);
});

test.each(allowed)('the linter allows %s', (path) => {
  expect(rulesBrokenBy(path)).toEqual([]);
});
