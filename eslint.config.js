import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import playwright from 'eslint-plugin-playwright';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;
const FRONT_ENDS = ['apps/mobile/src', 'apps/console/src'];
const SERVER = 'apps/server/src';
const RECORDS = ['matches', 'members', 'clubs', 'seasons', 'history', 'pictures'];
const TESTS = ['**/*.{test,spec}.*', '**/__mocks__/**', 'test/**', 'apps/mobile/jest/**'];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.native.ts', '.native.tsx', '.json'];

const foldersIn = (parent) =>
  readdirSync(`${root}/${parent}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${parent}/${name}`);

/** Each layer may import only those listed after it. */
const oneWay = (...layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: `Imports point one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`,
  }));

const apart = (folders, zone) =>
  folders.flatMap((target) =>
    folders.filter((from) => from !== target).map((from) => ({ target, from, ...zone })),
  );

const zones = [
  ...oneWay(['dev', 'test', 'bench'], ['apps'], ['packages/hooks'], ['packages/client'], ['packages/league']),
  ...apart(foldersIn('apps'), { message: 'Apps share code only through packages/.' }),
  ...oneWay([`${SERVER}/features`], [`${SERVER}/context.ts`], [`${SERVER}/records`], [`${SERVER}/platform`]),
  ...oneWay(...RECORDS.map((record) => [`${SERVER}/records/${record}`])),
  ...apart(foldersIn(`${SERVER}/features`), {
    except: ['./tables.ts'],
    message: "A feature may read another's tables. Shared work belongs in records/ or followUps.ts.",
  }),
  ...FRONT_ENDS.flatMap((src) => [
    ...oneWay([`${src}/navigation`], [`${src}/features`], [`${src}/shared`, `${src}/state`]),
    ...apart(foldersIn(`${src}/features`), {
      except: ['./index.ts'],
      message: 'A feature uses another only through its index.',
    }),
  ]),
];

const COLOUR = [
  String.raw`#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b`,
  String.raw`\b(rgb|hsl)a?\(`,
  String.raw`\b(bg|text|border(-[trblxy])?|fill|stroke|from|via|to|shadow|ring|outline|caret|decoration)-(\[(color:|[a-z]+\])|(?!opacity)[a-z]{3,}-(50|[1-9]00|950)\b)`,
].join('|');
const COLOUR_PROP = '/^(color|colors|fill|stroke)$|Color$/';
const COLOUR_NAME = '/^(black|white|red|green|blue|yellow|orange|purple|pink|gr[ae]y|lime|cyan)$/';

const colourBans = [
  `Literal[value=/${COLOUR}/i]`,
  `TemplateElement[value.raw=/${COLOUR}/i]`,
  `JSXAttribute[name.name=${COLOUR_PROP}] > Literal[value=${COLOUR_NAME}]`,
  `Property[key.name=${COLOUR_PROP}] > Literal[value=${COLOUR_NAME}]`,
].map((selector) => ({ selector, message: 'Name this colour by its role in packages/client/src/theme.' }));

// Each of these passes the type check, Jest and Chromium. See docs/phones.md.
const phoneBans = Object.entries({
  'MemberExpression[property.name=toSorted]': 'Hermes has no toSorted. Sort a copy.',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]':
    "Hermes's Intl has only Collator, DateTimeFormat and NumberFormat.",
  'MemberExpression[property.name=formatToParts]': "Hermes's formatToParts is incomplete on iOS.",
  'JSXElement[openingElement.name.name=ClipPath]:not(JSXElement[openingElement.name.name=Defs] > *)':
    'iOS paints a ClipPath black unless it is inside Defs.',
  'JSXAttribute[name.name=adjustsFontSizeToFit]':
    'With a line height, iOS may shrink the text to 4 points. Use maxFontSizeMultiplier.',
}).map(([selector, message]) => ({ selector, message }));

const IGNORES_ERROR =
  ':matches(Identifier[name=noop], :function[params.length=0], :function[params.0.name=/^_/])';

const silenceBans = [
  'CatchClause[param=null]',
  `CallExpression[callee.property.name=catch] > ${IGNORES_ERROR}`,
  `CallExpression[callee.property.name=then] > ${IGNORES_ERROR}:nth-child(2)`,
].map((selector) => ({ selector, message: 'Handle this error, or log it through @floodlit/client/log.' }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    '**/test-results',
    'apps/mobile/{android,ios}',
    'dev/app/public',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['{apps/mobile,apps/console/src,dev/app}/**/*.{js,ts}', '**/*.tsx'], extends: [expo] },
  {
    plugins: { import: importPlugin.flatConfigs.recommended.plugins.import },
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': { typescript: { extensions: EXTENSIONS } },
      'import/extensions': EXTENSIONS,
      'import/ignore': ['node_modules', String.raw`\.json$`],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: root, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // Playwright reads a fixture's dependencies from its parameter pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      // TypeScript checks these, and much faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // `@/` is each front end's own src folder.
  ...FRONT_ENDS.map((src) => ({
    files: [`${src}/**`],
    settings: {
      'import/resolver': {
        typescript: { extensions: EXTENSIONS, project: `${root}/${src}/../tsconfig.json` },
      },
    },
  })),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: ['{apps,packages}/**/*.{js,ts,tsx}'],
    ignores: [...TESTS, 'packages/client/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...colourBans] },
  },
  {
    files: FRONT_ENDS.map((src) => `${src}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...colourBans, ...silenceBans] },
  },
  {
    files: ['packages/league/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...colourBans, ...phoneBans] },
  },
  {
    files: ['{apps/mobile/src,packages/client,packages/hooks}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'packages/client/src/theme/**', '**/*.web.*'],
    rules: { 'no-restricted-syntax': ['error', ...colourBans, ...phoneBans, ...silenceBans] },
  },
  {
    files: ['packages/{client,league}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: String.raw`^(@|@[\w-]+/)?(react|expo|nativewind)\b`,
              message: 'These packages also run on the server, so they hold no React.',
            },
          ],
        },
      ],
    },
  },
  {
    // Metro, Babel and Tailwind load their configs as CommonJS, and jest.mock factories can't import.
    files: ['**/*.config.{js,cjs}', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/jest/**', '**/__mocks__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['test/**/*.spec.ts'],
    plugins: { playwright },
    rules: {
      'playwright/missing-playwright-await': 'error',
      'playwright/no-focused-test': 'error',
      'playwright/no-wait-for-timeout': 'error',
      'playwright/valid-expect': 'error',
    },
  },
);
