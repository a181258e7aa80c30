export { OfflineKeeper } from './OfflineKeeper';
