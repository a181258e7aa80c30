export { AlertSettings } from './AlertSettings';
export { AlertsOffer } from './AlertsOffer';
export { PushTokenKeeper } from './registration';
