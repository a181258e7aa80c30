import type { Read } from '@/state';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

/** Holds the place of a card whose read has no answer. A failure takes one row, since the rest of the screen works. */
export function NotLoaded({ read, subject }: { read: Read<unknown>; subject: string }) {
  return read.error ? (
    <Card>
      <ListRow
        icon="refresh-outline"
        tone="secondary"
        title={`Couldn’t load ${subject}`}
        detail="Tap to try again"
        onPress={read.refetch}
      />
    </Card>
  ) : (
    <QueryView
      query={read}
      skeleton={
        <>
          <Skeleton className="h-5 w-32" />
          <Skeleton className="h-24 rounded-2xl" />
        </>
      }
    >
      {() => null}
    </QueryView>
  );
}
