import { erasureRoutes } from '@floodlit/league/erasure';
import { isInPlay, isToBePlayed } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { counted, Empty, Loaded, Page } from '@/shared/ui';
import { together, useRead, useSeasonMembers } from '@/state';
import { Applicants } from './Applicants';
import { ErasureRequests } from './ErasureRequests';
import { Notes } from './Notes';
import { Results } from './Results';
import { AwaitingResult, NotPlayed, Postponed } from './Unfinished';

/** What waits for the admin to decide or to read. A postponed match may wait, so it doesn't count. */
function useWaiting() {
  const { data, error } = together(
    together(useSeasonMembers(), useRead(inboxRoutes.notes)),
    together(useRead(inboxRoutes.openResults), useRead(erasureRoutes.requests)),
  );
  const applicants = data?.members.filter(({ status }) => status === 'pending') ?? [];
  return {
    data: data && {
      applicants,
      results: data.results,
      overdue: data.overdue,
      requests: data.requests,
      notes: data.notes,
      unread: data.notes.filter(({ readAt }) => !readAt).length,
      count: applicants.length + data.results.length + data.overdue.length + data.requests.length,
    },
    error,
  };
}

export function InboxCount() {
  const { data } = useWaiting();
  const count = data && data.count + data.unread;
  if (!count) return null;
  return (
    <span className="block min-w-5 whitespace-nowrap rounded-full bg-lime px-1.5 text-center text-xs/5 font-bold text-page">
      {count > 99 ? '99+' : count}
      <span className="sr-only"> waiting</span>
    </span>
  );
}

export function InboxPage() {
  const inbox = useWaiting();
  const unread = inbox.data?.unread ? ` · ${counted(inbox.data.unread, 'unread note')}` : '';
  return (
    <Page title="Inbox" detail={inbox.data && `${inbox.data.count || 'Nothing'} to decide${unread}`}>
      <Loaded answer={inbox}>
        {({ count, applicants, results, overdue, requests, notes }) => (
          <div className="flex flex-col gap-6">
            {count === 0 && !unread && (
              <Empty icon={IoCheckmarkDoneOutline} title="All clear">
                Accounts to approve or erase, disputes, unfinished matches, unsigned results and captains’
                private notes arrive here.
              </Empty>
            )}
            <Results
              title="Disputes to settle"
              results={results.filter(({ match }) => match.status === 'disputed')}
            />
            <AwaitingResult matches={overdue.filter(isInPlay)} />
            <NotPlayed matches={overdue.filter(isToBePlayed)} />
            <Applicants applicants={applicants} />
            <ErasureRequests requests={requests} />
            <Results
              title="Unsigned results"
              results={results.filter(({ match }) => match.status !== 'disputed')}
            />
            <Postponed />
            <Notes notes={notes} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}
