import { logFailure } from '@floodlit/client/log';
import { clubRoutes } from '@floodlit/league/clubs';
import { useEffect, useState } from 'react';
import { keepPicture, useIsOffline, useMember, useRead } from '@/state';

/** The address of the picture's copy on this phone once there is one, and until then its own. */
function useKeptPicture(url: string | null) {
  const [kept, setKept] = useState<{ url: string; copy: string }>();
  // A download that failed is tried again when the connection returns.
  const isOffline = useIsOffline();
  useEffect(() => {
    if (url) keepPicture(url).then((copy) => setKept({ url, copy }), logFailure('Keeping a picture', 'info'));
  }, [url, isOffline]);
  return kept && kept.url === url ? kept.copy : url;
}

/** The member and their club, with pictures that need no connection. */
export function usePass() {
  const member = useMember();
  const club = useRead(clubRoutes.list).data?.clubs.find(({ id }) => id === member.clubId);
  const photoUrl = useKeptPicture(member.photoUrl);
  const crestUrl = useKeptPicture(club?.crestUrl ?? null);
  return { member: { ...member, photoUrl }, club: club && { ...club, crestUrl } };
}

export type PassDetails = ReturnType<typeof usePass>;

/** Stores the Pass's pictures, so that it is whole offline even if it was never opened. */
export function PassKeeper() {
  usePass();
  return null;
}
