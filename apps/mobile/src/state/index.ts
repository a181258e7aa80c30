export { account } from './account';
export { api } from './client';
export { serverNow, useClockOffset, useIsOffline, useLastSynced } from './connection';
export { DataProvider } from './DataProvider';
export { useMatch, useMatchday, useMatchEvent, useNewest } from './matches';
export { queueWrite, useQueuedWrites, useRefusedWrite, useUnsentLabels } from './outbox';
export { useAccountPhase, useLeague, useMember, useSessionExpired } from './profile';
export { prefetchRead, refetchOpenReads, useRead, type Read } from './reads';
