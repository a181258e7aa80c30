// A worker thread can't load TypeScript by itself. The release bundles tasks.ts under this file's name.
import { tsImport } from 'tsx/esm/api';

const { default: runTask } = await tsImport('./tasks.ts', import.meta.url);
export default runTask;
