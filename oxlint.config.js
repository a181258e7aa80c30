import { readdirSync } from 'node:fs';
import { defineConfig } from 'oxlint';

const root = import.meta.dirname;
const FRONT_ENDS = ['apps/mobile/src', 'apps/console/src'];
const SERVER = 'apps/server/src';
const RECORDS = ['matches', 'members', 'clubs', 'seasons', 'history', 'pictures'];
const TESTS = ['**/*.{test,spec}.*', '**/__mocks__/**', 'test/**', 'apps/mobile/jest/**'];
const NOT_ON_PHONES = 'packages/league/src/{notice-causes,schedule}/**';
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
  folders.map((target) => ({ target, from: folders.filter((from) => from !== target), ...zone }));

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
  'ImportDeclaration[source.value=/^(es-toolkit|date-fns)$/]':
    'Metro would put the whole library in the app. Import the one function by its path.',
  'JSXElement[openingElement.name.name=/^(View|ScrollView|Card|Touchable|Screen|Sheet)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=type(string)])':
    'A phone draws text, even a space, only inside Text.',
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

const envBans = [
  'MemberExpression[computed=true][object.object.name=process][object.property.name=env]',
  'VariableDeclarator[id.type=ObjectPattern][init.object.name=process][init.property.name=env]',
].map((selector) => ({ selector, message: 'A build fills in only `process.env.NAME`, written out.' }));

const banning = (...bans) => ({ 'js/no-restricted-syntax': ['error', ...bans.flat()] });
const errors = (...rules) => Object.fromEntries(rules.map((rule) => [rule, 'error']));
const off = (...rules) => Object.fromEntries(rules.map((rule) => [rule, 'off']));

export default defineConfig({
  ignorePatterns: [
    '**/dist',
    '**/.cache',
    '**/.expo',
    '**/test-results',
    'apps/mobile/{android,ios}',
    'dev/app/public',
  ],
  options: { typeAware: true },
  plugins: ['typescript', 'import', 'react'],
  jsPlugins: [
    { name: 'js', specifier: 'oxlint-plugin-eslint' },
    { name: 'zones', specifier: 'eslint-plugin-import' },
    'eslint-plugin-playwright',
  ],
  env: { node: true },
  settings: {
    'import/resolver': {
      // `@/` is each front end's own src folder.
      typescript: {
        extensions: EXTENSIONS,
        project: FRONT_ENDS.map((src) => `${root}/${src}/../tsconfig.json`),
      },
    },
  },
  categories: { correctness: 'error' },
  rules: {
    'zones/no-restricted-paths': ['error', { basePath: root, zones }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    // Playwright reads a fixture's dependencies from its parameter pattern.
    'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    eqeqeq: ['error', 'smart'],
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'typescript/no-misused-promises': ['error', { checksVoidReturn: false }],
    ...errors('no-case-declarations', 'no-empty', 'no-fallthrough', 'no-prototype-builtins'),
    ...errors('no-regex-spaces', 'no-unexpected-multiline', 'no-array-constructor', 'no-extend-native'),
    ...errors('no-extra-bind', 'no-useless-constructor', 'no-var', 'unicode-bom', 'import/no-duplicates'),
    ...errors('prefer-const', 'prefer-rest-params', 'prefer-spread', 'typescript/ban-ts-comment'),
    ...errors('typescript/no-empty-object-type', 'typescript/no-explicit-any', 'typescript/no-namespace'),
    ...errors('typescript/no-require-imports', 'typescript/no-unnecessary-type-constraint'),
    ...errors('typescript/no-unsafe-function-type', 'typescript/consistent-type-assertions'),
    // TypeScript checks these.
    ...off('import/default', 'import/namespace'),
    // These refuse plain code, such as sorting strings or passing on a closure's method.
    ...off(
      'typescript/unbound-method',
      'typescript/require-array-sort-compare',
      'typescript/no-misused-spread',
    ),
    ...off(
      'typescript/restrict-template-expressions',
      'typescript/no-base-to-string',
      'typescript/no-implied-eval',
    ),
    ...off('typescript/no-useless-default-assignment', 'typescript/no-meaningless-void-operator'),
  },
  overrides: [
    { files: ['**/*.{js,cjs,mjs}'], rules: errors('no-undef') },
    {
      files: ['{apps/mobile,apps/console/src,dev/app}/**/*.{js,ts}', '**/*.tsx'],
      env: { browser: true },
      rules: {
        ...errors('react/rules-of-hooks', 'react/unsupported-syntax', 'react/display-name'),
        ...errors(
          'react/jsx-no-comment-textnodes',
          'react/no-unescaped-entities',
          'react/no-unknown-property',
        ),
        ...errors('react/require-render-return', 'import/first', 'typescript/array-type'),
        // Metro takes a picture or a font through require().
        'typescript/no-require-imports': ['error', { allow: [String.raw`\.(json|png|svg|ttf|webp)$`] }],
      },
    },
    {
      files: ['{apps,packages}/**/*.{js,ts,tsx}'],
      excludeFiles: [...TESTS, 'packages/client/src/theme/**'],
      rules: banning(colourBans),
    },
    {
      files: FRONT_ENDS.map((src) => `${src}/**/*.{ts,tsx}`),
      excludeFiles: TESTS,
      rules: banning(colourBans, silenceBans, envBans),
    },
    {
      files: ['packages/league/**/*.ts'],
      excludeFiles: [...TESTS, NOT_ON_PHONES],
      rules: banning(colourBans, phoneBans),
    },
    {
      files: ['{apps/mobile/src,packages/client,packages/hooks}/**/*.{ts,tsx}'],
      excludeFiles: [...TESTS, 'packages/client/src/theme/**', '**/*.web.*'],
      rules: banning(colourBans, phoneBans, silenceBans, envBans),
    },
    { files: ['dev/app/*.{ts,tsx}'], excludeFiles: TESTS, rules: banning(envBans) },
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
      rules: off('typescript/no-require-imports'),
    },
    {
      // These files are not type-checked.
      files: ['**/*.{js,cjs,mjs}', ...TESTS],
      rules: off(
        'typescript/await-thenable',
        'typescript/no-floating-promises',
        'typescript/no-misused-promises',
      ),
    },
    { files: ['apps/mobile/jest/**', '**/__mocks__/**'], env: { jest: true } },
    {
      files: ['test/**/*.spec.ts'],
      rules: {
        ...errors('playwright/missing-playwright-await', 'playwright/no-focused-test'),
        ...errors('playwright/no-wait-for-timeout', 'playwright/valid-expect'),
      },
    },
  ],
});
