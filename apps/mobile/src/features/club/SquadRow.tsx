import type { Player } from '@floodlit/league/accounts';
import { memo } from 'react';
import { POSITIONS, useOpen } from '@/shared/football';
import { CAPTAIN_TITLES } from '@/shared/football/captainTitles';
import { Avatar, Pill } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useMember } from '@/state';

export const SquadRow = memo(function SquadRow({ player }: { player: Player }) {
  const open = useOpen();
  const isSelf = useMember().id === player.id;
  const position = POSITIONS[player.position];
  const office = CAPTAIN_TITLES[player.role];
  return (
    <ListRow
      title={player.name}
      detail={office}
      label={[player.name, position.name, office].filter(Boolean).join(', ')}
      leading={<Avatar name={player.name} photoUrl={player.photoUrl} ring={position.tone} />}
      trailing={isSelf && <Pill tone="lime" label="You" />}
      onPress={() => open.player(player.id)}
    />
  );
});
