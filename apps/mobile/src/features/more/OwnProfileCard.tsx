import { kitGlow } from '@floodlit/client/drawing';
import { withAlpha } from '@floodlit/client/theme';
import { clubRoutes } from '@floodlit/league/clubs';
import { useOpen } from '@/shared/football';
import { Card, Gradient, Icon, Touchable } from '@/shared/ui';
import { useMember, useRead } from '@/state';
import { ClubLink, PlayerIdentity } from '@/features/player';

export function OwnProfileCard() {
  const member = useMember();
  const open = useOpen();
  const club = useRead(clubRoutes.list).data?.clubs.find(({ id }) => id === member.clubId);
  if (!club) {
    return (
      <Card className="p-4">
        <PlayerIdentity player={member} />
      </Card>
    );
  }
  return (
    <Card>
      <Touchable label={`Your profile, ${member.name}`} onPress={() => open.player(member.id)}>
        <Gradient
          direction="across"
          colors={[kitGlow(club.kit), withAlpha(club.kit.primary, 0)]}
          className="flex-row items-center gap-1 py-4 pl-3 pr-2"
        >
          <PlayerIdentity player={member} />
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Gradient>
      </Touchable>
      <ClubLink club={club} divided />
    </Card>
  );
}
