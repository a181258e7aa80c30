import { join } from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import release from '../../package.json' with { type: 'json' };

const BASE = '/app/';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

const inApp = (path: string) => join(import.meta.dirname, path);

/** Has the page download the first screens beside the script that imports them, and not after it. */
const preloadScreens: Plugin = {
  name: 'preload-screens',
  transformIndexHtml: (_html, { bundle = {}, chunk: entry }) =>
    Object.values(bundle)
      .flatMap((file) =>
        file.type === 'chunk' && file.name === 'mount' ? [file.fileName, ...file.imports] : [],
      )
      .filter((name) => name !== entry?.fileName)
      .map((name) => ({ tag: 'link', attrs: { rel: 'modulepreload', href: BASE + name }, injectTo: 'head' })),
};

export default defineConfig({
  root: import.meta.dirname,
  base: BASE,
  plugins: [preloadScreens],
  // React Native's libraries expect the first three of their bundler.
  define: {
    __DEV__: false,
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
    'process.env.APP_VERSION': JSON.stringify(release.version),
  },
  resolve: {
    alias: { '@': inApp('src'), 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  oxc: { jsx: { importSource: '@/web' } },
  css: { postcss: { plugins: [tailwind(inApp('tailwind.config.js'))] } },
  build: {
    outDir: 'dist/web',
    chunkSizeWarningLimit: 800,
    reportCompressedSize: false,
    rolldownOptions: {
      // Expo's packages ship JSX in .js files, and import types as if they were values.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      checks: { eval: false, moduleLevelDirective: false, pluginTimings: false },
    },
  },
});
