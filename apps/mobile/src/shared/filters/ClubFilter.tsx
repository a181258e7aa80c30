import { clubRoutes } from '@floodlit/league/clubs';
import { useRead } from '@/state';
import { Crest } from '../football';
import { ChoiceChip } from '../ui/ChoiceChip';
import { ChoiceGroup } from '../ui/ChoiceGroup';

interface Props {
  /** Undefined is every club. */
  value: string | undefined;
  onChange: (clubId: string | undefined) => void;
}

export function ClubFilter({ value, onChange }: Props) {
  const clubs = useRead(clubRoutes.list).data?.clubs ?? [];
  return (
    <ChoiceGroup title="Club" aside={clubs.find(({ id }) => id === value)?.name}>
      <ChoiceChip
        label="All clubs"
        selected={!value}
        onPress={() => onChange(undefined)}
        className="w-full"
      />
      {clubs.map((club) => (
        <ChoiceChip
          key={club.id}
          label={club.shortName}
          spoken={club.name}
          leading={<Crest club={club} size={18} />}
          selected={club.id === value}
          onPress={() => onChange(club.id)}
          className="min-w-[80px] grow"
        />
      ))}
    </ChoiceGroup>
  );
}
