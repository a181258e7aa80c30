import { keepOfflineCopy } from '@floodlit/client/offline';
import { useEffect } from 'react';
import { useMember } from '@/state';
import { feed, reads } from '@/state/client';

/** Keeps the screens that a member needs offline up to date, though they are never opened. */
export function OfflineKeeper() {
  const member = useMember();
  useEffect(() => keepOfflineCopy(reads, feed, member), [member]);
  return null;
}
