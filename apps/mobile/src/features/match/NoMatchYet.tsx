import { isRefusedWith } from '@floodlit/client/http';
import { FaceOffSkeleton } from '@/shared/football';
import { Header, Screen } from '@/shared/frame';
import { EmptyState, QueryView, Skeleton } from '@/shared/ui';
import type { Read } from '@/state';

const skeleton = (
  <>
    <FaceOffSkeleton />
    <Skeleton className="mt-4 h-11" />
    <Skeleton className="h-72 rounded-2xl" />
  </>
);

/** Match while it loads, or when it can't. */
export function NoMatchYet({ read }: { read: Read<unknown> }) {
  return (
    <Screen header={<Header back centered title="Match" />}>
      {isRefusedWith(read.error, 400, 404) ? (
        <EmptyState
          icon="search-outline"
          title="Match not found"
          message="The league may have removed it, or the link may be incomplete. Go back to see the other matches."
        />
      ) : (
        <QueryView query={read} skeleton={skeleton}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
