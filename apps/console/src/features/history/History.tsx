import { dayLabel } from '@floodlit/league/calendar';
import { historyRoutes } from '@floodlit/league/office';
import { useInfiniteQuery } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';
import { IoTimeOutline } from 'react-icons/io5';
import { Button, Empty, IconDisc, Loaded, MenuRow, Callout, RecordsPage, Section, Sheet } from '@/shared/ui';
import { api, useTimeZone } from '@/state';
import { Entries } from './Entries';

interface Subject {
  /** Without it, the whole league's history. */
  subjectId?: string;
  /** What the sentences call the record, in place of its name. */
  subjectName?: string;
}

function History({ subjectId, subjectName }: Subject) {
  const timeZone = useTimeZone();
  const history = useInfiniteQuery({
    queryKey: ['history', subjectId],
    meta: { route: historyRoutes.list },
    queryFn: ({ pageParam }) => api.call(historyRoutes.list, { query: { subjectId, before: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ next }) => next,
    // The feed doesn't say when it is stale, so each visit starts afresh.
    gcTime: 0,
  });
  return (
    <Loaded answer={history}>
      {({ pages }) => {
        const rows = pages.flatMap(({ entries, names }) =>
          entries.map((entry) => ({ entry, names, subjectName })),
        );
        const days = groupBy(rows, ({ entry }) => dayLabel(entry.at, timeZone, 'EEE d MMM yyyy'));
        return (
          <>
            {rows.length === 0 && (
              <Empty icon={IoTimeOutline} title="No changes yet">
                Each change will be listed here, with who made it and when.
              </Empty>
            )}
            {Object.entries(days).map(([day, ofDay]) => (
              <Section key={day} title={day}>
                <Entries rows={ofDay} />
              </Section>
            ))}
            {history.isFetchNextPageError && <Callout>{history.error.message}</Callout>}
            {history.hasNextPage && (
              <Button kind="link" busy={history.isFetchingNextPage} onClick={() => history.fetchNextPage()}>
                Show earlier changes
              </Button>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export const HistoryRow = (opens: { href: string } | { onClick: () => void }) => (
  <MenuRow
    lead={<IconDisc icon={IoTimeOutline} tone="secondary" />}
    title="History"
    detail="Who changed what, and when"
    {...opens}
  />
);

export const HistorySheet = ({
  detail,
  onClose,
  ...subject
}: Subject & { detail: string; onClose: () => void }) => (
  <Sheet title="History" detail={detail} onClose={onClose}>
    <History {...subject} />
  </Sheet>
);

export const HistoryPage = () => (
  <RecordsPage allSeasons title="History" detail="Newest first">
    <History />
  </RecordsPage>
);
