import { Redirect, Route, Switch } from 'wouter';
import { AnnouncementsPage } from '@/features/announcements';
import { BansPage } from '@/features/bans';
import { ClubsPage, TablePage } from '@/features/clubs';
import { DeskPage, MatchesPage, MatchPage, ScorerMatchesPage } from '@/features/desk';
import { EventsPage } from '@/features/events';
import { ExportPage } from '@/features/export';
import { HistoryPage } from '@/features/history';
import { ImportPage } from '@/features/import';
import { InboxPage } from '@/features/inbox';
import { LeaguePage, ScorerAccountPage } from '@/features/league';
import { MailPage } from '@/features/mail';
import { MembersPage } from '@/features/members';
import { GENERATE_PATH, GeneratePage } from '@/features/schedule';
import { OpeningPage, OtherSeason, ReturningPage, SeasonPage, SeasonsPage } from '@/features/seasons';
import { useRunsLeague } from '@/shared/football';
import { useSeason } from '@/state';

const matchPage = ({ id }: { id: string }) => <MatchPage key={id} id={id.toLowerCase()} />;

function SeasonRoutes() {
  const { id: seasonId, state } = useSeason();
  return (
    // Keyed, so that a form opened in one season can't be saved into the next.
    <Switch key={seasonId}>
      <Route path="/matches" component={MatchesPage} />
      {state !== 'closed' && <Route path={GENERATE_PATH} component={GeneratePage} />}
      <Route path="/matches/:id">{matchPage}</Route>
      <Route path="/league/members" component={MembersPage} />
      <Route path="/league/clubs" component={ClubsPage} />
      <Route path="/league/export" component={ExportPage} />
      {state !== 'draft' && <Route path="/league/table" component={TablePage} />}
      {state !== 'closed' && <Route path="/league/import" component={ImportPage} />}
      {state === 'draft' && (
        <>
          <Route path="/league/returning" component={ReturningPage} />
          <Route path="/league/opening" component={OpeningPage} />
        </>
      )}
      {state === 'current' ? (
        <>
          <Route path="/" component={DeskPage} />
          <Route path="/inbox" component={InboxPage} />
          <Route path="/league" component={LeaguePage} />
          <Route path="/league/announcements" component={AnnouncementsPage} />
          <Route path="/league/bans" component={BansPage} />
          <Route path="/league/events" component={EventsPage} />
          <Route path="/league/seasons" component={SeasonsPage} />
          <Route path="/league/mail" component={MailPage} />
          <Route path="/league/history" component={HistoryPage} />
        </>
      ) : (
        <Route path="/league" component={SeasonPage} />
      )}
      <Route path="/league/*">
        <Redirect to="/league" replace />
      </Route>
      <Redirect to={state === 'current' ? '/' : '/league'} replace />
    </Switch>
  );
}

/** Another season has the same addresses under /seasons/ID, so a link within a page stays in its season. */
const AdminRoutes = () => (
  <Switch>
    <Route path="/seasons/:seasonId" nest>
      {({ seasonId }) => (
        <OtherSeason id={seasonId}>
          <SeasonRoutes />
        </OtherSeason>
      )}
    </Route>
    <Route component={SeasonRoutes} />
  </Switch>
);

const ScorerRoutes = () => (
  <Switch>
    <Route path="/" component={DeskPage} />
    <Route path="/matches" component={ScorerMatchesPage} />
    <Route path="/matches/:id">{matchPage}</Route>
    <Route path="/account" component={ScorerAccountPage} />
    <Redirect to="/" replace />
  </Switch>
);

export const Routes = () => (useRunsLeague() ? <AdminRoutes /> : <ScorerRoutes />);
