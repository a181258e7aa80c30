import type { Player } from '@floodlit/league/accounts';
import type { Club } from '@floodlit/league/clubs';
import { memo } from 'react';
import { POSITIONS, useOpen } from '@/shared/football';
import { ClubLine } from '@/shared/football/ClubLine';
import { CAPTAIN_TITLES } from '@/shared/football/captainTitles';
import { Avatar, Pill } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useIsNarrow } from '@/shared/useIsNarrow';

export const DirectoryRow = memo(function DirectoryRow({ player, club }: { player: Player; club: Club }) {
  const open = useOpen();
  const isNarrow = useIsNarrow();
  const position = POSITIONS[player.position];
  const office = CAPTAIN_TITLES[player.role];
  return (
    <ListRow
      testID="directory-row"
      title={player.name}
      label={[player.name, club.name, position.name, office].filter(Boolean).join(', ')}
      detail={<ClubLine club={club} />}
      leading={<Avatar name={player.name} photoUrl={player.photoUrl} size={40} />}
      trailing={
        <>
          {office && !isNarrow && <Pill label={player.role === 'captain' ? 'C' : 'VC'} />}
          <Pill label={player.position} tone={position.tone} />
        </>
      }
      onPress={() => open.player(player.id)}
    />
  );
});
