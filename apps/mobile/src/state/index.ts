export { account } from './account';
export { alertInbox, useAlertBanners } from './alertInbox';
export { api } from './client';
export { serverNow, useClockOffset, useIsOffline, useServerIsNewer, useTrouble } from './connection';
export { DataProvider } from './DataProvider';
export { keepPicture } from './keptPictures';
export { useAllNewest, useMatch, useMatchday, useMatchEvent, useNewest } from './matches';
export {
  queueWrite,
  sendWrite,
  useChecking,
  useQueuedWrites,
  useRefusedWrite,
  useRefusedWrites,
  useUnsentLabels,
} from './outbox';
export {
  useAccountPhase,
  useArenaName,
  useLeague,
  useMember,
  useSeasonsOpened,
  useSessionExpired,
} from './profile';
export { heldRead, prefetchRead, refetchOpenReads, useLastSynced, useRead, type Read } from './reads';
export { InSeason, usePastSeason, useSeasonRead } from './seasons';
