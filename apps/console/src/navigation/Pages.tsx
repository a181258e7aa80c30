import { useLayoutEffect } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Redirect, Route, Switch, useLocation } from 'wouter';
import { ClubsPage } from '@/features/clubs';
import { DeskPage, MatchesPage, MatchPage, Unsaved } from '@/features/desk';
import { EventsPage } from '@/features/events';
import { ImportPage } from '@/features/import';
import { InboxPage } from '@/features/inbox';
import { LeaguePage } from '@/features/league';
import { MembersPage } from '@/features/members';
import { CrashGuard, Toast } from '@/shared/ui';
import { useIsCutOff } from '@/state';
import { Menu } from './Menu';

function CutOffBanner() {
  if (!useIsCutOff()) return null;
  return (
    <p
      role="status"
      data-testid="offline-banner"
      className="flex items-center justify-center gap-2 bg-yellow/13 px-4 py-1.5 text-sm font-semibold text-yellow"
    >
      <IoCloudOfflineOutline aria-hidden size={18} />
      Offline · reconnecting
    </p>
  );
}

export function Pages() {
  const [path] = useLocation();
  useLayoutEffect(() => {
    scrollTo(0, 0);
  }, [path]);

  return (
    <>
      <Menu />
      <main className="pb-[calc(5rem+env(safe-area-inset-bottom))] lg:pb-0 lg:pl-60">
        <div className="sticky top-0 z-10 max-h-[45dvh] overflow-y-auto bg-page">
          <CutOffBanner />
          <Unsaved />
        </div>
        <CrashGuard key={path}>
          <Switch>
            <Route path="/" component={DeskPage} />
            <Route path="/matches" component={MatchesPage} />
            <Route path="/matches/:id">{({ id }) => <MatchPage key={id} id={id.toLowerCase()} />}</Route>
            <Route path="/inbox" component={InboxPage} />
            <Route path="/league" component={LeaguePage} />
            <Route path="/league/members" component={MembersPage} />
            <Route path="/league/clubs" component={ClubsPage} />
            <Route path="/league/events" component={EventsPage} />
            <Route path="/league/import" component={ImportPage} />
            <Redirect to="/" replace />
          </Switch>
        </CrashGuard>
        <Toast />
      </main>
    </>
  );
}
