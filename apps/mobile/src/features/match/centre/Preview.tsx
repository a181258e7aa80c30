import { centreRoutes } from '@floodlit/league/centre';
import { involves } from '@floodlit/league/matches';
import { hasResults, tableRoutes } from '@floodlit/league/table';
import { CanYouPlay } from '@/features/replies';
import { Card, EmptyState, QueryView, Skeleton } from '@/shared/ui';
import { refetchOpenReads, useMember, useSeasonRead } from '@/state';
import { ArenaAddress } from './ArenaAddress';
import { FormGuide } from './FormGuide';
import { Meetings } from './Meetings';
import type { ShownMatch } from './shownMatch';
import { TopScorers } from './TopScorers';

const skeleton = (
  <>
    <Skeleton className="h-6 w-32" />
    <Skeleton className="h-56 rounded-2xl" />
  </>
);

const noForm = (
  <Card>
    <EmptyState
      icon="podium-outline"
      title="No form yet"
      message="Positions, form and top scorers appear once the season's first result is signed."
    />
  </Card>
);

export function Preview({ match, clubs, state }: ShownMatch) {
  const { clubId, season } = useMember();
  const isAsked = state === 'scheduled' && match.season === season && involves(match, clubId);
  const table = useSeasonRead(tableRoutes.table);
  const preview = useSeasonRead(centreRoutes.preview, { params: { id: match.id } });
  return (
    <>
      {isAsked && (
        <Card>
          <CanYouPlay match={match} />
        </Card>
      )}
      <QueryView query={{ ...table, refetch: refetchOpenReads }} skeleton={skeleton}>
        {({ rows }) => (
          <>
            {hasResults(rows) ? <FormGuide rows={rows} clubs={clubs} /> : noForm}
            <QueryView query={preview} skeleton={skeleton}>
              {({ meetings, topScorers }) => (
                <>
                  <Meetings meetings={meetings} clubs={clubs} />
                  {topScorers.length > 0 && <TopScorers scorers={topScorers} clubs={clubs} />}
                </>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
      <ArenaAddress arena={match.arena} />
    </>
  );
}
