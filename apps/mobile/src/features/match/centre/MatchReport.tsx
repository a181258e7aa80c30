import { centreRoutes } from '@floodlit/league/centre';
import { involves, isOver, type Match } from '@floodlit/league/matches';
import { FixtureList, isOff } from '@/shared/football';
import { QueryView, SectionHeading, Skeleton } from '@/shared/ui';
import { useMatchday, usePastSeason, useSeasonRead } from '@/state';
import { BestPlayers } from './BestPlayers';
import { ShareButton } from './ShareButton';
import type { ShownMatch } from './shownMatch';
import { Signatures } from './Signatures';

function BestAndSigned({ match, clubs, state }: ShownMatch) {
  const report = useSeasonRead(centreRoutes.report, { params: { id: match.id } });
  return (
    <QueryView query={report} skeleton={<Skeleton className="h-44 rounded-2xl" />}>
      {({ bestPlayers, signatures }) => (
        <>
          <BestPlayers players={bestPlayers} match={match} />
          {state !== 'void' && <Signatures signatures={signatures} match={match} clubs={clubs} />}
        </>
      )}
    </QueryView>
  );
}

function NextMatches({ match }: { match: Match }) {
  const upcoming = useMatchday().data?.upcoming ?? [];
  const next = [match.homeId, match.awayId].map((clubId) => upcoming.find((each) => involves(each, clubId)));
  const matches = upcoming.filter((each) => next.includes(each));
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeading title="Up next" />
      <FixtureList matches={matches} />
    </>
  );
}

/** What follows the timeline. */
export function MatchReport(shown: ShownMatch) {
  const { match, snapshot, state, clubs } = shown;
  const past = usePastSeason();
  if (!snapshot || isOff(state)) return null;
  return (
    <>
      {isOver(match) && <BestAndSigned {...shown} />}
      {isOver(match) && !past && <NextMatches match={match} />}
      <ShareButton match={snapshot} state={state} clubs={clubs} />
    </>
  );
}
