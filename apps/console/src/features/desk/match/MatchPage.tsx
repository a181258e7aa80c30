import { isRefusedWith } from '@floodlit/client/http';
import { dayLabel } from '@floodlit/league/calendar';
import { clubRoutes } from '@floodlit/league/clubs';
import { kickoffOf } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { IoSearchOutline } from 'react-icons/io5';
import { Empty, Loaded, Page, Section } from '@/shared/ui';
import { together, useAnswer, useSnapshot, useTimeZone } from '@/state';
import { MatchPanel, PanelSkeleton } from '../recording/MatchPanel';
import { Arrangements } from './Arrangements';
import { Signatures } from './Signatures';
import { Teams } from './Teams';
import { Timeline } from './Timeline';

export function MatchPage({ id }: { id: string }) {
  const answer = together(useSnapshot(id), useAnswer(clubRoutes.list));
  const result = useAnswer(inboxRoutes.openResults).data?.results.find(({ match }) => match.id === id);
  const timeZone = useTimeZone();
  const { data } = answer;
  return (
    <Page
      wide
      title={data ? `Arena ${data.arena}` : 'Match'}
      detail={data && `Week ${data.week} · ${dayLabel(kickoffOf(data), timeZone)}`}
      back={{ href: data ? `/matches?week=${data.week}` : '/matches', label: 'Matches' }}
    >
      {isRefusedWith(answer.error, 400, 404) ? (
        <Empty icon={IoSearchOutline} title="Match not found">
          Go back to Matches, and find it by its week.
        </Empty>
      ) : (
        <Loaded answer={answer} skeleton={<PanelSkeleton />}>
          {(match) => (
            <div className="grid grid-cols-1 items-start gap-6 *:flex *:flex-col *:gap-6 md:grid-cols-2">
              <div>
                <MatchPanel match={match} />
                {result && (
                  <Section title="Signatures">
                    <div className="card">
                      <Signatures {...result} />
                    </div>
                  </Section>
                )}
                <Timeline match={match} />
              </div>
              <div>
                <Arrangements match={match} />
                <Teams match={match} />
              </div>
            </div>
          )}
        </Loaded>
      )}
    </Page>
  );
}
