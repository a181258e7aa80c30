export { AlertSettings } from './AlertSettings';
export { PushTokenKeeper } from './registration';
