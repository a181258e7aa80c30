import { dayLabel } from '@floodlit/league/calendar';
import { Arena, type Match } from '@floodlit/league/matches';
import { IoMoonOutline } from 'react-icons/io5';
import { MatchList, useRunsLeague } from '@/shared/football';
import { Empty, Loaded, Page, Section } from '@/shared/ui';
import { feed, useArenaName, useAtServerTime, useSeasonMatches, useSnapshot, useTimeZone } from '@/state';
import { FirstSteps } from '@/features/import';
import { InviteStep } from '@/features/invitations';
import { programmeOf } from './programme';
import { MatchPanel, PanelSkeleton } from './recording/MatchPanel';

const COLUMNS = 'grid grid-cols-1 gap-6 md:grid-cols-2';

function CurrentMatch({ listed }: { listed: Match }) {
  const { data } = useSnapshot(listed.id);
  return <MatchPanel match={data ?? listed} linked />;
}

function Arenas({ season }: { season: Match[] }) {
  const arenaName = useArenaName();
  const timeZone = useTimeZone();
  const programmes = Arena.options.map((arena) => {
    const matches = season.filter((match) => match.arena === arena);
    return { name: arenaName(arena), ...programmeOf(matches, feed.clock.now(), timeZone) };
  });
  return (
    <div className={COLUMNS}>
      {programmes.map(({ name, current }) => (
        <Section key={name} title={name} detail={current && `Week ${current.week}`}>
          {current ? (
            <CurrentMatch key={current.id} listed={current} />
          ) : (
            <div className="card">
              <Empty icon={IoMoonOutline} title="Lights out">
                No match is left to play here this season.
              </Empty>
            </div>
          )}
        </Section>
      ))}
      {programmes.map(({ name, others }) => (
        <div key={name} className="max-md:empty:hidden">
          <MatchList title={`Also in ${name}`} matches={others} />
        </div>
      ))}
    </div>
  );
}

export function DeskPage() {
  const runsLeague = useRunsLeague();
  const timeZone = useTimeZone();
  const today = useAtServerTime((now) => dayLabel(now, timeZone));
  const skeleton = (
    <div className={COLUMNS}>
      <PanelSkeleton />
      <PanelSkeleton />
    </div>
  );
  return (
    <Page title="Match desk" detail={today} wide>
      <Loaded answer={useSeasonMatches()} skeleton={skeleton}>
        {(season) =>
          season.length > 0 || !runsLeague ? (
            <>
              {runsLeague && season.every(({ status }) => status === 'scheduled') && <InviteStep />}
              <Arenas season={season} />
            </>
          ) : (
            <FirstSteps />
          )
        }
      </Loaded>
    </Page>
  );
}
