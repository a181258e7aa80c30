import type { Club } from '@floodlit/league/clubs';
import { sendingsOff, type MatchEvent } from '@floodlit/league/matches';
import { View } from 'react-native';
import { IncidentIcon } from '@/shared/football';

/** A red card for each player whom a club has had sent off. */
export function RedCards({ club, events }: { club: Club; events: MatchEvent[] }) {
  const cards = [...sendingsOff(events).values()].filter(({ clubId }) => clubId === club.id);
  if (cards.length === 0) return null;
  return (
    <View accessible role="img" aria-label={`${club.name}: ${cards.length} sent off`} className="flex-row">
      {cards.map(({ id }) => (
        <IncidentIcon key={id} incident="red" size={14} />
      ))}
    </View>
  );
}
