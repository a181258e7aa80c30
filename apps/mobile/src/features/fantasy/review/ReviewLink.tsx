import { useOpen } from '@/shared/football';
import { ListRow } from '@/shared/ui/ListRow';

/** The last row of a Card. */
export function ReviewLink({ week }: { week: number }) {
  const open = useOpen();
  return (
    <ListRow
      divided
      icon="trophy-outline"
      title={`Best of week ${week}`}
      detail="Average, winner and top players"
      onPress={() => open.fantasyWeek(week)}
    />
  );
}
