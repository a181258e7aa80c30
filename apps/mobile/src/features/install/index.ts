export { InstallHint } from './InstallHint';
