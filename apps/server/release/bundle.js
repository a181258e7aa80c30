// Bundles the server with its libraries, at the versions that the lockfile names and the tests ran on.
import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import listLicences from 'esbuild-plugin-license';

// As deep as src/platform/package.ts, whose paths to the package's other files therefore hold.
const outdir = 'apps/server/dist/bin';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

const noticeOf = ({ packageJson: { name, version, license }, licenseText }) =>
  `${name} ${version} (${license})\n\n${licenseText}`;

// This entry point has a package.json of its own, whose name listLicences can't read. Its other files list the library.
const loadWorkbookReader = {
  name: 'load-workbook-reader',
  setup: ({ onLoad }) =>
    onLoad({ filter: /read-excel-file.universal.index/ }, ({ path }) => ({ contents: readFileSync(path) })),
};

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: { floodlit: 'apps/server/src/main.ts', worker: 'apps/server/src/worker/tasks.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Node keeps a script's text in memory, so it is kept short. Names stay, for stack traces.
  splitting: true,
  minifySyntax: true,
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  external: Object.keys(dependencies),
  // The CommonJS libraries inside require Node's own modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  plugins: [
    loadWorkbookReader,
    listLicences({
      banner: '// <%= pkg.name %> <%= pkg.version %>. The licences of its libraries are in licences.txt.',
      thirdParty: { output: { file: 'licences.txt', template: (all) => all.map(noticeOf).join('\n\n') } },
    }),
  ],
});
