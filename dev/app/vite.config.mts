import { join } from 'node:path';
import { mergeConfig } from 'vite';
import app from '../../apps/mobile/vite.config.mjs';

export default mergeConfig(app, {
  resolve: { alias: { '/index.web.ts': join(import.meta.dirname, 'index.web.ts') } },
  build: { outDir: join(import.meta.dirname, 'dist/web'), emptyOutDir: true },
});
