import { isRefusedWith } from '@floodlit/client/http';
import { dayLabel } from '@floodlit/league/calendar';
import { kickoffOf, type Snapshot } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { IoSearchOutline } from 'react-icons/io5';
import { Redirect } from 'wouter';
import { useRunsLeague } from '@/shared/football';
import { Empty, Loaded, Page, Section } from '@/shared/ui';
import {
  seasonPath,
  together,
  useArenaName,
  useRead,
  useSeason,
  useSeasonClubs,
  useSnapshot,
  useTimeZone,
} from '@/state';
import { MatchPanel, PanelSkeleton } from '../recording/MatchPanel';
import { Scoreboard } from '../recording/Scoreboard';
import { Arrangements } from './Arrangements';
import { MatchNotes } from './MatchNotes';
import { ResultNotes } from './ResultNotes';
import { Signatures } from './Signatures';
import { Teams } from './Teams';
import { Timeline } from './Timeline';

function OpenSignatures({ id }: { id: string }) {
  const result = useRead(inboxRoutes.openResults).data?.results.find(({ match }) => match.id === id);
  if (!result) return null;
  return (
    <Section title="Signatures">
      <div className="card">
        <Signatures {...result} />
      </div>
    </Section>
  );
}

/** On a wide screen the lineups go under the shorter column. */
function Columns({ match }: { match: Snapshot }) {
  const runsLeague = useRunsLeague();
  const season = useSeason();
  const hasTimeline = Boolean(match.actualKickoff);
  return (
    <div
      className={clsx(
        'grid grid-cols-1 items-start gap-6',
        runsLeague && 'md:grid-cols-2 md:grid-rows-[auto_1fr]',
      )}
    >
      <div className={clsx('flex flex-col gap-6', runsLeague && hasTimeline && 'md:row-span-2')}>
        {season.state === 'current' ? (
          <MatchPanel match={match} />
        ) : (
          <div className="card">
            <Scoreboard match={match} />
          </div>
        )}
        <MatchNotes match={match} />
        {runsLeague && <OpenSignatures id={match.id} />}
        {runsLeague && <ResultNotes id={match.id} />}
        <Timeline match={match} />
      </div>
      {runsLeague && (
        <div className={clsx('flex flex-col gap-6', !hasTimeline && 'md:row-span-2')}>
          <Arrangements match={match} />
        </div>
      )}
      {runsLeague && season.state !== 'draft' && <Teams match={match} />}
    </div>
  );
}

export function MatchPage({ id }: { id: string }) {
  const arenaName = useArenaName();
  const answer = together(useSnapshot(id), useSeasonClubs());
  const runsLeague = useRunsLeague();
  const timeZone = useTimeZone();
  const season = useSeason();
  const { data } = answer;
  if (data?.seasonId && data.seasonId !== season.id) {
    return <Redirect to={seasonPath(data.seasonId, `/matches/${id}`)} replace />;
  }
  return (
    <Page
      wide={runsLeague}
      title={data ? arenaName(data.arena) : 'Match'}
      detail={
        data &&
        `Week ${data.week} · ${data.calledOff?.kind === 'postponed' ? 'No date' : dayLabel(kickoffOf(data), timeZone)}`
      }
      back={{ href: data ? `/matches?week=${data.week}` : '/matches', label: 'Matches' }}
    >
      {isRefusedWith(answer.error, 400, 404) ? (
        <Empty icon={IoSearchOutline} title="Match not found">
          Go back to Matches, and find it by its week.
        </Empty>
      ) : (
        <Loaded answer={answer} skeleton={<PanelSkeleton />}>
          {(match) => <Columns match={match} />}
        </Loaded>
      )}
    </Page>
  );
}
