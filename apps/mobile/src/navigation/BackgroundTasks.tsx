import { later } from './later';

const OfflineKeeper = later('OfflineKeeper');
const PassKeeper = later('PassKeeper');
const PushTokenKeeper = later('PushTokenKeeper');

/** What the app does for screens that the member may never open. It draws nothing. */
export function BackgroundTasks() {
  return (
    <>
      <OfflineKeeper />
      <PassKeeper />
      <PushTokenKeeper />
    </>
  );
}
