import { logFailure } from '@floodlit/client/log';
import { clubRoutes } from '@floodlit/league/clubs';
import { photoIdIn } from '@floodlit/league/pictures';
import { useEffect, useState } from 'react';
import { keepPicture, useIsOffline, useLeague, useMember, useRead } from '@/state';
import { absoluteUrl } from '@/state/pictures';
import { forgetOldPhoto, keepOwnPhoto } from './ownPhoto';

const keep = (url: string) => (photoIdIn(url) ? keepOwnPhoto(url) : keepPicture(absoluteUrl(url)));

/** The address of the picture's copy on this phone once there is one, and until then its own. */
function useKeptPicture(url: string | null) {
  const [kept, setKept] = useState<{ url: string; copy: string }>();
  // A download that failed is tried again when the connection returns.
  const isOffline = useIsOffline();
  useEffect(() => {
    if (url) keep(url).then((copy) => setKept({ url, copy }), logFailure('Keeping a picture', 'info'));
  }, [url, isOffline]);
  return kept && kept.url === url ? kept.copy : url;
}

/** The member, their club and the league, with pictures that need no connection. */
export function usePass() {
  const member = useMember();
  const club = useRead(clubRoutes.list).data?.clubs.find(({ id }) => id === member.clubId);
  const photoUrl = useKeptPicture(member.photoUrl);
  const crestUrl = useKeptPicture(club?.crestUrl ?? null);
  const league = useLeague();
  const logoUrl = useKeptPicture(league.logoUrl);
  useEffect(() => forgetOldPhoto(member.photoUrl), [member.photoUrl]);
  return {
    league: { name: league.name, logoUrl },
    member: { ...member, photoUrl },
    club: club && { ...club, crestUrl },
  };
}

export type PassDetails = ReturnType<typeof usePass>;

/** Stores the Pass's pictures, so that it is whole offline even if it was never opened. */
export function PassKeeper() {
  usePass();
  return null;
}
