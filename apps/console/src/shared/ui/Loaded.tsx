import { troubleOf } from '@floodlit/client/http';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline, IoRefresh, IoWarningOutline } from 'react-icons/io5';
import { reads, type Answer } from '@/state';
import { Button } from './Button';
import { Empty } from './Empty';

export const Skeleton = ({ className }: { className: string }) => (
  <div className={clsx('rounded-xl bg-raised motion-safe:animate-pulse', className)} />
);

const ROWS = (
  <div className="rows">
    {[1, 2, 3, 4].map((row) => (
      <div key={row} className="row">
        <Skeleton className="size-9" />
        <div className="grid flex-1 gap-2">
          <Skeleton className="h-3.5 w-1/2" />
          <Skeleton className="h-3 w-1/3" />
        </div>
      </div>
    ))}
  </div>
);

interface Props<Data> {
  answer: Answer<Data>;
  /** A list's, unless given. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data if there is any, else the error with a retry, else a skeleton. */
export function Loaded<Data>({ answer: { data, error }, skeleton = ROWS, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  if (!error)
    return (
      <div role="status" aria-label="Loading">
        {skeleton}
      </div>
    );
  const retry = (
    <Button kind="secondary" icon={IoRefresh} onClick={() => reads.refetch()}>
      Try again
    </Button>
  );
  const icon = troubleOf(error) === 'no_connection' ? IoCloudOfflineOutline : IoWarningOutline;
  return (
    <Empty icon={icon} tone="yellow" title="This didn't load" action={retry}>
      {error.message}
    </Empty>
  );
}
