export { DirectoryScreen } from './DirectoryScreen';
export { prefetchDirectory } from './useDirectory';
