export { PassScreen } from './PassScreen';
export { PassKeeper } from './usePass';
