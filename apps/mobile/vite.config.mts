import { join } from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import release from '../../package.json' with { type: 'json' };
import { classicScripts } from './vite/classicScripts.mjs';
import { splitReactNative } from './vite/splitReactNative.mjs';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

const inApp = (path: string) => join(import.meta.dirname, path);

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [splitReactNative, classicScripts()],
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
    reportCompressedSize: false,
    // SystemJS fetches a part's scripts, and no styles.
    modulePreload: false,
    cssCodeSplit: false,
    rolldownOptions: {
      // Expo's packages ship JSX in .js files, and import types as if they were values.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      onLog: (level, log, print) => (log.code === 'SHIMMED_EXPORT' ? undefined : print(level, log)),
      checks: { eval: false, moduleLevelDirective: false, pluginTimings: false },
    },
  },
});
