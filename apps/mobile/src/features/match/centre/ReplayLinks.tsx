import type { Match } from '@floodlit/league/matches';
import { useOpen } from '@/shared/football';
import { Card } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';

/** From an abandoned match to its replay, and back. */
export function ReplayLinks({ match }: { match: Match }) {
  const open = useOpen();
  return [
    { id: match.replayId, title: 'See the replay', detail: 'It starts again from 0–0' },
    { id: match.replayOfId, title: 'See the abandoned match', detail: 'This is its replay' },
  ].map(
    ({ id, ...words }) =>
      id && (
        <Card key={id}>
          <ListRow {...words} icon="calendar-outline" onPress={() => open.match(id)} />
        </Card>
      ),
  );
}
