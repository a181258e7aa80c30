import { banRoutes, matchesLeftLabel } from '@floodlit/league/bans';
import { Callout } from '@/shared/ui';
import { usePastSeason, useRead } from '@/state';

export function BanNote({ playerId }: { playerId: string }) {
  const ban = useRead(banRoutes.standing).data?.banned.find(({ memberId }) => memberId === playerId);
  const isPast = usePastSeason();
  if (!ban || isPast) return null;
  return (
    <Callout tone="yellow" icon="ban-outline" message={`Banned: ${matchesLeftLabel(ban.matchesLeft)}.`} />
  );
}
