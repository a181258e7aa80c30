import type { Club } from '@floodlit/league/clubs';
import { Crest, spokenStanding, standingLabel, useOpen, useStanding } from '@/shared/football';
import { Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useIsNarrow } from '@/shared/useIsNarrow';

export function ClubLink({ club, divided }: { club: Club; divided?: boolean }) {
  const open = useOpen();
  const isNarrow = useIsNarrow();
  const standing = useStanding(club.id);
  return (
    <ListRow
      title={club.name}
      label={standing && `${club.name}, ${spokenStanding(standing)}`}
      leading={<Crest club={club} size={36} />}
      detail={isNarrow && standing && standingLabel(standing)}
      trailing={
        !isNarrow &&
        standing && (
          <Text variant="label" tone="secondary">
            {standingLabel(standing)}
          </Text>
        )
      }
      divided={divided}
      onPress={() => open.club(club.id)}
    />
  );
}
