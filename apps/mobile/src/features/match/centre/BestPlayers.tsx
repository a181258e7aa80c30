import { counted } from '@floodlit/client/wording';
import type { Report } from '@floodlit/league/centre';
import { isProvisional, type Match } from '@floodlit/league/matches';
import { nounFor } from '@floodlit/league/plurals';
import { useClubLookup, useOpen } from '@/shared/football';
import { ClubLine } from '@/shared/football/ClubLine';
import { Avatar, Card, Pill, SectionHeading, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';

const MOST_ROWS = 3;

export function BestPlayers({ players, match }: { players: Report['bestPlayers']; match: Match }) {
  const clubOf = useClubLookup();
  const open = useOpen();
  if (players.length === 0) return null;
  const others = players.slice(MOST_ROWS).map(({ name }) => name);
  return (
    <>
      <SectionHeading
        title={`Best fantasy ${nounFor(players.length, 'scorer')}`}
        aside={isProvisional(match) ? 'May still change' : undefined}
      />
      <Card>
        {players.slice(0, MOST_ROWS).map(({ id, name, photoUrl, clubId, points }, index) => (
          <ListRow
            key={id}
            title={name}
            label={`${name}, ${clubOf(clubId).name}, ${points} fantasy ${nounFor(points, 'point')}`}
            detail={<ClubLine club={clubOf(clubId)} />}
            leading={<Avatar name={name} photoUrl={photoUrl} ring="lime" />}
            trailing={<Pill solid tone="lime" label={counted(points, 'pt')} />}
            divided={index > 0}
            onPress={() => open.player(id)}
          />
        ))}
        {others.length > 0 && (
          <Text variant="caption" tone="secondary" className="border-t border-raised p-3">
            {`Level with them: ${others.join(', ')}`}
          </Text>
        )}
      </Card>
    </>
  );
}
