import type { Match } from '@floodlit/league/matches';
import { scorerProblem } from '@floodlit/league/scorers';
import { IoCalendarOutline } from 'react-icons/io5';
import { ArenaLists } from '@/shared/football';
import { Empty, Loaded, Page } from '@/shared/ui';
import { feed, useAdmin, useSeasonMatches } from '@/state';

function OpenMatches({ season }: { season: Match[] }) {
  const { admin: scorer } = useAdmin();
  const matches = season.filter((match) => !scorerProblem(scorer, match, feed.clock.now()));
  if (matches.length === 0) {
    return (
      <Empty icon={IoCalendarOutline} title="No match to score">
        A match is listed here from a day before its kick-off, until a day after or until it is signed.
      </Empty>
    );
  }
  return (
    <div className="grid grid-cols-1 gap-6 md:grid-cols-2">
      <ArenaLists matches={matches} />
    </div>
  );
}

/** The matches that a scorer may record or correct now. */
export const ScorerMatchesPage = () => (
  <Page title="Matches" detail="Yours to score" wide>
    <Loaded answer={useSeasonMatches()}>{(season) => <OpenMatches season={season} />}</Loaded>
  </Page>
);
